import { listUsers } from '@core/api/staff';
import LogOut from 'lucide-react-native/icons/log-out';
import Power from 'lucide-react-native/icons/power';
import UserRoundX from 'lucide-react-native/icons/user-round-x';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { CloseUtilitySheet } from '@/components/privacy/CloseUtilitySheet';
import { DeleteMyData } from '@/components/privacy/DeleteMyData';
import { Button, ConfirmDialog, IconDisc, ListRow, RowGroup, Section, Sheet, Text } from '@/components/ui';
import { useApiQuery } from '@/hooks/useApiQuery';
import { useSession } from '@/hooks/useSession';
import { openSection } from '@/lib/open-section';
import { signOut } from '@/services/session';

import { UnsentNotice } from './UnsentNotice';

/** Until the staff list has loaded this says no, and the server has the last word either way. */
function useIsLastManager(): boolean {
  const { isManager } = useSession();
  const staff = useApiQuery(listUsers, { query: { limit: 500 } }, { enabled: isManager }).data?.items ?? [];
  const managers = staff.filter(({ role, active, isInvited }) => role === 'manager' && active && !isInvited);
  return isManager && managers.length === 1;
}

export function LeavingSection(): ReactElement {
  const { t } = useTranslation();
  const isLastManager = useIsLastManager();
  const [open, setOpen] = useState<'signOut' | 'delete' | 'close' | null>(null);
  const onClose = (): void => setOpen(null);
  const handOver = (): void => {
    onClose();
    openSection('/officers');
  };
  return (
    <Section title={t('accounts.settings.leaving')}>
      <RowGroup>
        <ListRow
          leading={<IconDisc as={LogOut} />}
          title={t('accounts.settings.signOut')}
          onPress={() => setOpen('signOut')}
        />
        <ListRow
          leading={<IconDisc as={UserRoundX} tone="danger" />}
          title={t('accounts.privacy.mine.title')}
          onPress={() => setOpen('delete')}
        />
        {isLastManager && (
          <ListRow
            leading={<IconDisc as={Power} tone="danger" />}
            title={t('accounts.privacy.closing.title')}
            onPress={() => setOpen('close')}
          />
        )}
      </RowGroup>
      {open === 'signOut' && (
        <ConfirmDialog
          title={t('accounts.settings.signOutTitle')}
          message={t('accounts.settings.signOutMessage')}
          confirmLabel={t('accounts.settings.signOut')}
          onConfirm={signOut}
          onClose={onClose}
        >
          <UnsentNotice />
        </ConfirmDialog>
      )}
      {open === 'delete' && !isLastManager && <DeleteMyData onClose={onClose} />}
      {open === 'delete' && isLastManager && (
        <Sheet
          title={t('accounts.privacy.mine.lastManager')}
          onClose={onClose}
          footer={
            <>
              <Button label={t('accounts.privacy.mine.handOver')} onPress={handOver} />
              <Button
                variant="caution"
                label={t('accounts.privacy.closing.title')}
                onPress={() => setOpen('close')}
              />
            </>
          }
        >
          <Text tone="slate">{t('accounts.privacy.mine.lastManagerHint')}</Text>
        </Sheet>
      )}
      {open === 'close' && <CloseUtilitySheet onClose={onClose} />}
    </Section>
  );
}
