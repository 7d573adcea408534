import type { StatementLine } from '@core/api/history';
import { formatRupiah } from '@core/money';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { BillBadge } from '@/components/bills/BillBadges';
import { Badge, ListRow, Section, Text } from '@/components/ui';
import type { CustomerHistory } from '@/hooks/useCustomerHistory';
import { useFormat } from '@/hooks/useFormat';
import { joinFacts } from '@/lib/join-facts';
import { staffName } from '@/lib/names';

import { FoldedRows } from './FoldedRows';

function Amount({ amount }: { amount: number }): ReactElement {
  return (
    <Text testID="statement-amount" variant="strong" tone={amount < 0 ? 'green' : 'ink'}>
      {formatRupiah(amount)}
    </Text>
  );
}

function Line({ line, history }: { line: StatementLine; history: CustomerHistory }): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const bill = line.kind === 'bill' ? history.bills.find(({ id }) => id === line.id) : undefined;
  const payment = line.kind === 'payment' ? history.payments.find(({ id }) => id === line.id) : undefined;
  const href = bill ? (`/bills/${bill.id}` as const) : payment && (`/receipts/${payment.id}` as const);
  const kind = line.kind === 'opening' && line.amount < 0 ? 'openingCredit' : line.kind;
  return (
    <ListRow
      title={bill ? t('bills.title', { period: bill.period }) : t(`customers.statement.kinds.${kind}`)}
      subtitle={joinFacts(
        format.day(line.day),
        bill?.basis === 'read' && t('common.m3', { value: bill.usageM3 }),
        payment && t(`common.methods.${payment.method}`),
        staffName(t, history.staff, line.by),
        line.reason,
      )}
      onPress={href && (() => router.navigate(href))}
      keepsChevronSpace
      trailing={
        <>
          <Amount amount={line.amount} />
          <Text variant="caption" tone="hint">
            {t('customers.statement.balance', { amount: line.balance })}
          </Text>
        </>
      }
    >
      {bill && <BillBadge status={bill.status} />}
      {bill?.basis === 'not_read' && <Badge label={t('bills.notRead')} />}
      {payment?.reversedAt && <Badge tone="danger" label={t('customers.statement.reversed')} />}
    </ListRow>
  );
}

/** Every movement of the balance. Folded lines are carried as one, so what is on screen always adds up. */
export function Statement({ history }: { history: CustomerHistory }): ReactElement {
  const { t } = useTranslation();
  return (
    <Section title={t('customers.statement.title')} testID="statement">
      <FoldedRows
        items={history.statement}
        first={6}
        empty={t('customers.statement.none')}
        renderItem={(line) => <Line key={line.id} line={line} history={history} />}
        renderRest={({ balance }) => (
          <ListRow
            keepsChevronSpace
            title={t('customers.statement.earlier')}
            trailing={<Amount amount={balance} />}
          />
        )}
      />
    </Section>
  );
}
