import { formatRupiah } from '@core/money';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { PriceLines } from '@/components/tariffs/PriceLines';
import { Card, Divider, KeyValue, Notice, Section, Text } from '@/components/ui';

import type { BillDetail } from './bill-detail';

/** From the blocks down to what is left to pay, in lines that a resident can add up at the door. */
export function BillBreakdown({ bill }: { bill: BillDetail }): ReactElement {
  const { t } = useTranslation();
  const earlierDebt = bill.arrearsAmount - bill.penaltyAmount;
  const paid = bill.total - bill.remaining;
  return (
    <Section title={t('bills.breakdown')} testID="breakdown">
      <Card>
        <Text variant="label" tone="hint">
          {t('tariffs.one')}: {bill.tariff.name}
        </Text>
        <PriceLines prices={{ blocks: bill.tariff.blocks, adminFee: bill.adminFee }} usageM3={bill.usageM3} />
        {bill.penalties.map(({ period, amount }) => (
          <KeyValue key={period} label={t('bills.penalty', { period })} value={formatRupiah(amount)} />
        ))}
        {earlierDebt > 0 && <KeyValue label={t('bills.earlierDebt')} value={formatRupiah(earlierDebt)} />}
        <Divider />
        <KeyValue strong label={t('bills.total')} value={formatRupiah(bill.total)} />
        {paid !== 0 && (
          <>
            <KeyValue
              label={t(paid > 0 ? 'bills.paid' : 'bills.reopened')}
              value={formatRupiah(-paid)}
              tone={paid > 0 ? 'green' : 'ink'}
            />
            <Divider />
            <KeyValue strong label={t('customers.owed.title')} value={formatRupiah(bill.remaining)} />
          </>
        )}
        <Notice message={bill.isPenaltyWaived ? t('bills.penaltyWaived') : null} />
      </Card>
    </Section>
  );
}
