import { formatRupiah } from '@core/money';
import { priceLines, type Prices } from '@core/tariff';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { KeyValue } from '@/components/ui';

/** Each block's m³ × price, and the admin fee. */
export function PriceLines({
  prices,
  usageM3,
}: {
  prices: Omit<Prices, 'name'>;
  usageM3: number;
}): ReactElement {
  const { t } = useTranslation();
  return (
    <>
      {priceLines(prices.blocks, usageM3).map(({ aboveM3, m3, pricePerM3, amount }) => (
        <KeyValue
          key={aboveM3}
          label={t('tariffs.line', { m3, price: pricePerM3 })}
          value={formatRupiah(amount)}
        />
      ))}
      <KeyValue label={t('tariffs.adminFee')} value={formatRupiah(prices.adminFee)} />
    </>
  );
}
