import { updateMe } from '@core/api/accounts';
import UserRound from 'lucide-react-native/icons/user-round';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Badge, FormSheet, IconDisc, ListRow, RowGroup, Section, TextField } from '@/components/ui';
import { useForm } from '@/hooks/useForm';
import { useSession } from '@/hooks/useSession';
import { mutate } from '@/services/queries';

function NameSheet({ name, onClose }: { name: string; onClose: () => void }): ReactElement {
  const { t } = useTranslation();
  const form = useForm({
    schema: updateMe.body,
    initial: { name },
    onSubmit: (body) => mutate(updateMe, { body }).then(onClose),
  });
  return (
    <FormSheet title={t('accounts.settings.editName')} form={form} onClose={onClose}>
      <TextField label={t('accounts.settings.name')} autoComplete="name" {...form.field('name')} />
    </FormSheet>
  );
}

export function AccountSection(): ReactElement {
  const { t } = useTranslation();
  const { user, isManager } = useSession();
  const [editing, setEditing] = useState(false);
  return (
    <Section title={t('accounts.settings.account')}>
      <RowGroup>
        <ListRow
          leading={<IconDisc as={UserRound} large />}
          title={user.name || t('accounts.settings.editName')}
          subtitle={user.email}
          onPress={() => setEditing(true)}
        >
          <Badge tone="info" label={t(isManager ? 'common.roles.manager' : 'common.roles.officer')} />
        </ListRow>
      </RowGroup>
      {editing && <NameSheet name={user.name} onClose={() => setEditing(false)} />}
    </Section>
  );
}
