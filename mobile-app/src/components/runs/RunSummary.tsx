import type { ResponseOf } from '@core/api/endpoint';
import { type getRun, startRun } from '@core/api/runs';
import { formatWhole } from '@core/money';
import { router } from 'expo-router';
import Play from 'lucide-react-native/icons/play';
import Printer from 'lucide-react-native/icons/printer';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { RunSending } from '@/components/channels/RunSending';
import { Button, Card, FigureStrip, ListRow, Notice, RowGroup, Section, Text } from '@/components/ui';
import { useFormat } from '@/hooks/useFormat';
import { codeText } from '@/lib/error-text';
import { customerName } from '@/lib/names';
import { mutate } from '@/services/queries';

import { RunBadge, RunProgress } from './RunStatus';

const RUN_TIMEOUT_MS = 120_000;

export function RunSummary({ run }: { run: ResponseOf<typeof getRun> }): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const { period, status, sends, failures } = run;
  const canRun = run.isMissed && status !== 'running';
  return (
    <>
      <Card>
        <View className="flex-row flex-wrap items-center gap-2">
          <RunBadge run={run} />
          <Text variant="small" tone="slate">
            {status === 'done' && run.finishedAt && format.instant(run.finishedAt)}
            {status === 'scheduled' &&
              !run.isMissed &&
              t('runs.startsAt', { when: format.instant(run.dueAt) })}
          </Text>
        </View>
        {status === 'running' && <RunProgress run={run} />}
        <FigureStrip
          figures={[
            { label: t('runs.counts.bills'), value: formatWhole(run.billCount) },
            { label: t('runs.counts.sent'), value: formatWhole(sends.sent + sends.delivered) },
            {
              label: t('runs.counts.failed'),
              value: formatWhole(run.failedSends),
              tone: run.failedSends > 0 ? 'red' : 'ink',
            },
          ]}
        />
        <Notice tone="warning" message={canRun ? t('runs.missed') : null} />
        <RunSending run={run} />
        <View className="gap-2 wide:flex-row">
          {canRun && (
            <Button
              icon={Play}
              label={t('runs.runNow')}
              onPress={() => mutate(startRun, { body: { period }, timeoutMs: RUN_TIMEOUT_MS })}
            />
          )}
          {run.billCount > 0 && (
            <Button
              variant="secondary"
              icon={Printer}
              label={t('runs.slips')}
              onPress={() => router.navigate(`/runs/${period}/slips`)}
            />
          )}
        </View>
      </Card>
      {failures.length > 0 && (
        <Section title={t('runs.failures')}>
          <RowGroup>
            {failures.map(({ customer, code }) => (
              <ListRow
                key={customer.id}
                title={customerName(t, customer)}
                subtitle={codeText(code)}
                onPress={() => router.navigate(`/customers/${customer.id}`)}
              />
            ))}
          </RowGroup>
        </Section>
      )}
    </>
  );
}
