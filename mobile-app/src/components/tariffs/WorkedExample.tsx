import { meterValue } from '@core/api/fields';
import { TariffForm } from '@core/api/tariffs';
import { formatRupiah, MAX_RUPIAH, sum } from '@core/money';
import { priceLines } from '@core/tariff';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Card, Divider, KeyValue, NumberField, Text } from '@/components/ui';

import { PriceLines } from './PriceLines';

const TypedPrices = TariffForm.omit({ name: true });

/** The bill that the prices typed so far would make, so a slipped zero shows before it is saved. */
export function WorkedExample({ typed }: { typed: unknown }): ReactElement {
  const { t } = useTranslation();
  const [usage, setUsage] = useState<number | null>(15);
  const prices = TypedPrices.safeParse(typed).data;
  const usageM3 = meterValue.safeParse(usage ?? 0).data;
  const total =
    prices && sum(priceLines(prices.blocks, usageM3 ?? 0), ({ amount }) => amount) + prices.adminFee;
  return (
    <Card testID="worked-example">
      <Text variant="heading">{t('tariffs.example.title')}</Text>
      <NumberField
        label={t('tariffs.example.usage')}
        suffix="m³"
        value={usage}
        onChange={setUsage}
        error={usageM3 === undefined ? t('fields.not_whole') : undefined}
      />
      {total === undefined && <Text tone="hint">{t('tariffs.example.waiting')}</Text>}
      {total !== undefined && total > MAX_RUPIAH && <Text tone="red">{t('errors.amount_too_large')}</Text>}
      {prices && usageM3 !== undefined && total !== undefined && total <= MAX_RUPIAH && (
        <>
          <PriceLines prices={prices} usageM3={usageM3} />
          <Divider />
          <KeyValue strong tone="teal" label={t('tariffs.example.total')} value={formatRupiah(total)} />
        </>
      )}
    </Card>
  );
}
