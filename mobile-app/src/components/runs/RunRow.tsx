import type { BillingRun } from '@core/api/runs';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Badge, ListRow, Text } from '@/components/ui';
import { useFormat } from '@/hooks/useFormat';

import { RunBadge, RunProgress } from './RunStatus';

export function RunRow({ run }: { run: BillingRun }): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const isAhead = run.status === 'scheduled' && !run.isMissed;
  return (
    <ListRow
      title={format.period(run.period)}
      subtitle={t('runs.bills', { count: run.billCount })}
      trailing={<RunBadge run={run} />}
      onPress={() => router.navigate(`/runs/${run.period}`)}
    >
      {isAhead && (
        <Text variant="small" tone="hint">
          {t('runs.startsAt', { when: format.instant(run.dueAt) })}
        </Text>
      )}
      {run.failedSends > 0 && (
        <Badge tone="danger" label={t('runs.failedSends', { count: run.failedSends })} />
      )}
      {run.status === 'running' && <RunProgress run={run} />}
    </ListRow>
  );
}
