import { listBills, SendStatus } from '@core/api/bills';
import { period as periodSchema } from '@core/api/fields';
import { getRun } from '@core/api/runs';
import { formatRupiah } from '@core/money';
import { Redirect, router, useLocalSearchParams } from 'expo-router';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ActionMenu } from '@/components/actions/ActionMenu';
import { RepriceSheet } from '@/components/actions/RepriceSheet';
import { BillBadge, SendBadge } from '@/components/bills/BillBadges';
import { runPollMs } from '@/components/runs/RunStatus';
import { RunSummary } from '@/components/runs/RunSummary';
import { Badge, EmptyState, List, ListRow, Pills, Screen, Text } from '@/components/ui';
import { useApiQuery, usePagedQuery } from '@/hooks/useApiQuery';
import { useFormat } from '@/hooks/useFormat';
import { joinFacts } from '@/lib/join-facts';
import { customerName } from '@/lib/names';

/** One month's run, and each of its bills with its send status. */
export function RunScreen(): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const { period } = useLocalSearchParams<{ period: string }>();
  const [sendStatus, setSendStatus] = useState<SendStatus | ''>('');
  const [repricing, setRepricing] = useState(false);
  const run = useApiQuery(
    getRun,
    { params: { period } },
    { pollMs: (data) => runPollMs(data ? [data] : []) },
  ).data;
  const bills = usePagedQuery(
    listBills,
    { query: { period, sendStatus: sendStatus || undefined } },
    { pollMs: runPollMs(run ? [run] : []) },
  );
  if (!periodSchema.safeParse(period).success) return <Redirect href="/runs" />;

  const statuses = SendStatus.options.filter(
    (status) => status === sendStatus || (run?.sends[status] ?? 0) > 0,
  );
  const header = run && (
    <>
      <RunSummary run={run} />
      <Text role="heading" aria-level={2} variant="heading" className="mt-2">
        {t('runs.counts.bills')}
      </Text>
      {(statuses.length > 1 || sendStatus !== '') && (
        <Pills<SendStatus | ''>
          label={t('runs.sendFilter')}
          options={[
            { value: '', label: t('common.all') },
            ...statuses.map((value) => ({
              value,
              label: `${t(`bills.send.${value}`)} (${run.sends[value]})`,
            })),
          ]}
          value={sendStatus}
          onChange={setSendStatus}
        />
      )}
    </>
  );

  return (
    <Screen
      title={t('runs.one')}
      subtitle={format.period(period)}
      parent="/runs"
      scroll={false}
      action={
        <ActionMenu offered={{ reprice: (run?.billCount ?? 0) > 0 }} onChoose={() => setRepricing(true)} />
      }
    >
      <List
        query={bills}
        keyOf={({ id }) => id}
        header={header}
        filtered={sendStatus !== ''}
        empty={<EmptyState title={t('runs.noBills')} />}
        renderItem={(bill) => (
          <ListRow
            testID="bill-row"
            title={customerName(t, bill.customer)}
            subtitle={joinFacts(bill.customer.customerNo, bill.customer.address)}
            trailing={<Text variant="strong">{formatRupiah(bill.total)}</Text>}
            onPress={() => router.navigate(`/bills/${bill.id}`)}
          >
            <BillBadge status={bill.status} />
            <SendBadge status={bill.sendStatus} />
            {bill.basis === 'not_read' && <Badge label={t('bills.notRead')} />}
          </ListRow>
        )}
      />
      {repricing && <RepriceSheet period={period} onClose={() => setRepricing(false)} />}
    </Screen>
  );
}
