import type { DeletionRequest } from '@core/api/privacy';
import { dayOf } from '@core/period';
import { millisecondsInDay } from 'date-fns/constants';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Badge } from '@/components/ui';
import { useFormat } from '@/hooks/useFormat';
import { useSession } from '@/hooks/useSession';

function StateBadge({
  request: { state, requestedAt, closedAt },
}: {
  request: DeletionRequest;
}): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const { timezone } = useSession().utility;
  if (state === 'settling') return <Badge tone="info" label={t('accounts.privacy.requests.settling')} />;
  if (state !== 'open') {
    const when = format.day(dayOf(closedAt ?? requestedAt, timezone));
    return (
      <Badge
        tone={state === 'done' ? 'good' : 'neutral'}
        label={t(`accounts.privacy.requests.${state}`, { when })}
      />
    );
  }
  const count = (Date.parse(format.today()) - Date.parse(dayOf(requestedAt, timezone))) / millisecondsInDay;
  const age =
    count > 0 ? t('accounts.privacy.requests.age', { count }) : t('accounts.privacy.requests.today');
  return <Badge tone="warning" label={age} />;
}

/** How long a request has waited or how it ended, and where it came from. */
export function RequestBadges({ request }: { request: DeletionRequest }): ReactElement {
  const { t } = useTranslation();
  return (
    <>
      <StateBadge request={request} />
      <Badge label={t(`accounts.privacy.requests.source.${request.source}`)} />
    </>
  );
}
