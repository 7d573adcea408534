import { formatRupiah } from '@core/money';
import type { BillPreview } from '@core/standing';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Card, Divider, KeyValue } from '@/components/ui';

/** The bill that a reading will make, led by what there will be to pay. */
export function BillOutlook({ bill }: { bill: BillPreview }): ReactElement {
  const { t } = useTranslation();
  const { lines, adminFee, penaltyAmount, earlierBalance, standing } = bill;
  const { balance } = standing.account;
  return (
    <Card testID="bill-outlook">
      <KeyValue
        strong
        label={t(balance < 0 ? 'round.credit' : 'round.toPay')}
        value={formatRupiah(Math.abs(balance))}
      />
      <Divider />
      {lines.map(({ aboveM3, m3, pricePerM3, amount }) => (
        <KeyValue
          key={aboveM3}
          label={t('tariffs.line', { m3, price: pricePerM3 })}
          value={formatRupiah(amount)}
        />
      ))}
      <KeyValue label={t('tariffs.adminFee')} value={formatRupiah(adminFee)} />
      {penaltyAmount > 0 && <KeyValue label={t('round.read.penalty')} value={formatRupiah(penaltyAmount)} />}
      {earlierBalance !== 0 && (
        <KeyValue
          label={t(earlierBalance > 0 ? 'round.read.arrears' : 'round.read.paidAhead')}
          value={formatRupiah(earlierBalance)}
        />
      )}
    </Card>
  );
}
