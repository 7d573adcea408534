import { formatRupiah } from '@core/money';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Card, KeyValue, MoneyField, Pills } from '@/components/ui';
import { likelyTenders } from '@/lib/cash-change';

type TenderProps = {
  amount: number;
  value: number | null;
  onChange: (value: number | null) => void;
  error?: string;
};

/** Works out the change. What was handed over is not recorded: only the amount paid is. */
export function Tender({ amount, value, onChange, error }: TenderProps): ReactElement {
  const { t } = useTranslation();
  const options = [
    { value: String(amount), label: t('round.collect.exact') },
    ...likelyTenders(amount).map((sum) => ({ value: String(sum), label: formatRupiah(sum) })),
  ];
  return (
    <Card>
      <MoneyField label={t('round.collect.tendered')} value={value} onChange={onChange} error={error} />
      <Pills
        label={t('round.collect.tenders')}
        options={options}
        value={String(value)}
        onChange={(sum) => onChange(Number(sum))}
      />
      {value !== null && value >= amount && (
        <KeyValue
          strong
          testID="change"
          tone="teal"
          label={t('round.collect.change')}
          value={formatRupiah(value - amount)}
        />
      )}
    </Card>
  );
}
