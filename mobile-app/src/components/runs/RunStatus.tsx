import type { BillingRun } from '@core/api/runs';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Badge, ProgressBar, type StatusTone, Text } from '@/components/ui';

const TONES: Record<BillingRun['status'] | 'missed', StatusTone> = {
  scheduled: 'neutral',
  running: 'info',
  done: 'good',
  error: 'danger',
  missed: 'danger',
};

export function RunBadge({ run }: { run: BillingRun }): ReactElement {
  const { t } = useTranslation();
  const status = run.status === 'scheduled' && run.isMissed ? 'missed' : run.status;
  return <Badge tone={TONES[status]} label={t(`runs.status.${status}`)} />;
}

export function RunProgress({ run }: { run: BillingRun }): ReactElement {
  const { t } = useTranslation();
  const figures = { done: run.customersDone, total: run.customersTotal };
  return (
    <View className="w-full gap-1">
      <ProgressBar label={t('runs.status.running')} {...figures} />
      <Text variant="small" tone="slate">
        {t('runs.progress', figures)}
      </Text>
    </View>
  );
}

/** Often while a run or its sends are under way, and otherwise just often enough to see one begin. */
export function runPollMs(runs: readonly BillingRun[]): number {
  if (runs.some(({ status }) => status === 'running')) return 1000;
  return runs.some(({ sends }) => sends.queued > 0) ? 3000 : 15_000;
}
