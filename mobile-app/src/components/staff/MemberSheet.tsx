import { removeUser } from '@core/api/privacy';
import { type StaffMember, updateUser } from '@core/api/staff';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, ConfirmDialog, FormSheet, Text } from '@/components/ui';
import { useForm } from '@/hooks/useForm';
import { useSession } from '@/hooks/useSession';
import { mutate } from '@/services/queries';

import { RoleChoices } from './RoleChoices';

type Step = 'deactivate' | 'withdraw' | 'erase';

export function MemberSheet({ member, onClose }: { member: StaffMember; onClose: () => void }): ReactElement {
  const { t } = useTranslation();
  const isMe = useSession().user.id === member.id;
  const [asking, setAsking] = useState(false);
  const params = { id: member.id };
  const name = member.name || member.email;
  const form = useForm({
    schema: updateUser.body,
    initial: { role: member.role },
    onSubmit: (body) => mutate(updateUser, { params, body }).then(onClose),
  });
  const setActive = (active: boolean): Promise<void> =>
    mutate(updateUser, { params, body: { active } }).then(onClose);
  // Someone who has worked here is deactivated first, so that nobody is erased by one slip.
  const step: Step = member.isInvited ? 'withdraw' : member.active ? 'deactivate' : 'erase';
  const label = t(`accounts.staff.${step}`);
  return (
    <FormSheet title={name} form={form} onClose={onClose}>
      <Text tone="slate">{member.email}</Text>
      <RoleChoices {...form.field('role')} />
      {!member.active && (
        <Button
          compact
          variant="secondary"
          label={t('accounts.staff.reactivate')}
          onPress={() => setActive(true)}
        />
      )}
      {!isMe && <Button compact variant="caution" label={label} onPress={() => setAsking(true)} />}
      {asking && (
        <ConfirmDialog
          danger
          title={`${label}?`}
          message={t(`accounts.staff.${step}Message`, { name })}
          confirmLabel={label}
          onConfirm={() =>
            step === 'deactivate' ? setActive(false) : mutate(removeUser, { params }).then(onClose)
          }
          onClose={() => setAsking(false)}
        />
      )}
    </FormSheet>
  );
}
