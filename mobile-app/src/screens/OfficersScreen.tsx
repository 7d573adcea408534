import { listUsers, type StaffMember } from '@core/api/staff';
import UserRound from 'lucide-react-native/icons/user-round';
import UserRoundPlus from 'lucide-react-native/icons/user-round-plus';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { InviteSheet } from '@/components/staff/InviteSheet';
import { MemberSheet } from '@/components/staff/MemberSheet';
import { Badge, Button, IconDisc, List, ListRow, Screen } from '@/components/ui';
import { usePagedQuery } from '@/hooks/useApiQuery';
import { useSession } from '@/hooks/useSession';

function MemberRow({ member, onPress }: { member: StaffMember; onPress: () => void }): ReactElement {
  const { t } = useTranslation();
  const { id, name, email, role, active, isInvited } = member;
  const isMe = useSession().user.id === id;
  return (
    <ListRow
      leading={<IconDisc as={UserRound} tone={active ? undefined : 'neutral'} />}
      title={name || email}
      subtitle={name && email}
      onPress={onPress}
    >
      {role && <Badge tone={role === 'manager' ? 'info' : 'neutral'} label={t(`common.roles.${role}`)} />}
      {isMe && <Badge tone="good" label={t('accounts.staff.you')} />}
      {isInvited && <Badge tone="warning" label={t('accounts.staff.waiting')} />}
      {!active && <Badge tone="danger" label={t('accounts.staff.inactive')} />}
    </ListRow>
  );
}

export function OfficersScreen(): ReactElement {
  const { t } = useTranslation();
  const staff = usePagedQuery(listUsers, {});
  const [open, setOpen] = useState<StaffMember | 'invite' | null>(null);
  const onClose = (): void => setOpen(null);
  return (
    <Screen section="officers" title={t('common.sections.officers')} scroll={false}>
      <List
        query={staff}
        keyOf={({ id }) => id}
        header={
          <Button
            className="wide:self-start"
            icon={UserRoundPlus}
            label={t('accounts.staff.invite')}
            onPress={() => setOpen('invite')}
          />
        }
        // Whoever is looking is on it.
        empty={null}
        renderItem={(member) => <MemberRow member={member} onPress={() => setOpen(member)} />}
      />
      {open === 'invite' ? (
        <InviteSheet onClose={onClose} />
      ) : (
        open && <MemberSheet member={open} onClose={onClose} />
      )}
    </Screen>
  );
}
