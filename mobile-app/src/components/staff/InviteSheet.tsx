import { inviteUser } from '@core/api/accounts';
import type { InputOf } from '@core/api/endpoint';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { FormSheet, TextField } from '@/components/ui';
import { useForm } from '@/hooks/useForm';
import { newId } from '@/lib/id';
import { toast } from '@/lib/toast';
import { mutate } from '@/services/queries';

import { RoleChoices } from './RoleChoices';

export function InviteSheet({ onClose }: { onClose: () => void }): ReactElement {
  const { t } = useTranslation();
  const initial: InputOf<typeof inviteUser, 'body'> = { id: newId(), name: '', email: '', role: 'officer' };
  const form = useForm({
    schema: inviteUser.body,
    initial,
    onSubmit: async (body) => {
      await mutate(inviteUser, { body });
      toast(t('accounts.staff.invited', { name: body.name }));
      onClose();
    },
  });
  return (
    <FormSheet
      title={t('accounts.staff.invite')}
      submitLabel={t('accounts.staff.send')}
      form={form}
      onClose={onClose}
    >
      <TextField label={t('accounts.settings.name')} {...form.field('name')} />
      <TextField
        label={t('auth.email')}
        hint={t('accounts.staff.emailHint')}
        inputMode="email"
        autoCapitalize="none"
        autoCorrect={false}
        {...form.field('email')}
      />
      <RoleChoices {...form.field('role')} />
    </FormSheet>
  );
}
