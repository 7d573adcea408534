import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, Notice } from '@/components/ui';
import { useWaitingCount } from '@/hooks/useRound';
import { syncNow } from '@/services/round/device';

/** Asks someone who is leaving to send their queue first. Draws nothing once it is empty. */
export function UnsentNotice(): ReactElement | null {
  const { t } = useTranslation();
  const count = useWaitingCount();
  if (count === 0) return null;
  return (
    <Notice
      tone="warning"
      title={t('accounts.settings.unsent', { count })}
      message={t('accounts.settings.unsentHint')}
    >
      <Button compact label={t('accounts.settings.sendNow')} onPress={syncNow} />
    </Notice>
  );
}
