import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { UnsentNotice } from '@/components/settings/UnsentNotice';
import { Button, ConfirmDialog, Sheet } from '@/components/ui';
import { toast } from '@/lib/toast';
import { deleteAccount } from '@/services/leave';

import { GoesAndStays } from './GoesAndStays';

/** Says what goes and what stays, and then asks once more. */
export function DeleteMyData({ onClose }: { onClose: () => void }): ReactElement {
  const { t } = useTranslation();
  const [asking, setAsking] = useState(false);
  if (asking) {
    return (
      <ConfirmDialog
        danger
        title={t('accounts.privacy.mine.sure')}
        message={t('accounts.privacy.forGood')}
        confirmLabel={t('accounts.privacy.mine.confirm')}
        onConfirm={() => deleteAccount().then(() => toast(t('accounts.privacy.mine.done')))}
        onClose={onClose}
      >
        <UnsentNotice />
      </ConfirmDialog>
    );
  }
  return (
    <Sheet
      title={t('accounts.privacy.mine.title')}
      onClose={onClose}
      footer={
        <Button variant="caution" label={t('accounts.privacy.mine.next')} onPress={() => setAsking(true)} />
      }
    >
      <GoesAndStays of="mine" />
      <UnsentNotice />
    </Sheet>
  );
}
