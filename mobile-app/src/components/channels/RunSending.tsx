import { getOutbox, retryFailedSends } from '@core/api/messages';
import type { BillingRun } from '@core/api/runs';
import { dayOf } from '@core/period';
import { router } from 'expo-router';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, Notice } from '@/components/ui';
import { useApiQuery } from '@/hooks/useApiQuery';
import { useFormat } from '@/hooks/useFormat';
import { useSession } from '@/hooks/useSession';
import { toast } from '@/lib/toast';
import { mutate } from '@/services/queries';

const POLL_MS = 5000;

/** Why some of a month's bills have not gone, when they will, and the way to send the failed ones again. */
export function RunSending({ run }: { run: BillingRun }): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const { utility } = useSession();
  const { period, sends, failedSends } = run;
  const isWaiting = sends.queued > 0;
  const { data } = useApiQuery(getOutbox, { query: { period } }, { enabled: isWaiting, pollMs: POLL_MS });
  const { deferred, paused } = (isWaiting && data) || {};

  const retry = async (): Promise<void> => {
    const { queued } = await mutate(retryFailedSends, { body: { period } });
    toast(t('channels.run.retried', { count: queued }));
  };
  const openSetUp = (
    <Button
      compact
      variant="quiet"
      label={t('channels.run.openSetUp')}
      onPress={() => router.push('/settings/whatsapp')}
    />
  );
  return (
    <>
      {!utility.hasWhatsapp && sends.not_sent > 0 && (
        <Notice message={t('channels.run.off')}>{openSetUp}</Notice>
      )}
      {deferred && (
        <Notice
          message={t('channels.run.deferred', {
            bills: deferred.count,
            next: format.instant(deferred.nextAt),
            last: format.day(dayOf(deferred.lastAt, utility.timezone)),
          })}
        />
      )}
      {paused && (
        <Notice
          tone="warning"
          message={t('channels.run.paused', {
            bills: paused.count,
            code: paused.code,
            next: format.instant(paused.nextAt),
          })}
        >
          {openSetUp}
        </Notice>
      )}
      {failedSends > 0 && utility.hasWhatsapp && (
        <Button icon={RefreshCw} label={t('channels.run.retry')} onPress={retry} />
      )}
    </>
  );
}
