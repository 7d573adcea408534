import { dismissMismatch, listMismatches } from '@core/api/qris';
import { formatRupiah, formatWhole } from '@core/money';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, Card, KeyValue, Notice, Section, Text } from '@/components/ui';
import { useApiQuery } from '@/hooks/useApiQuery';
import { useFormat } from '@/hooks/useFormat';
import { joinFacts } from '@/lib/join-facts';
import { customerName } from '@/lib/names';
import { mutate } from '@/services/queries';

/** A provider can report part of a rupiah, which our own amounts never have. */
function reportedAmount(amount: number): string {
  return Number.isInteger(amount)
    ? formatRupiah(amount)
    : `Rp${formatWhole(Math.trunc(amount))},${amount.toFixed(2).slice(-2)}`;
}

/** QRIS notices that credited nothing. The oldest come first, and more follow as they are dismissed. */
export function Mismatches(): ReactElement | null {
  const { t } = useTranslation();
  const format = useFormat();
  const items = useApiQuery(listMismatches, { query: { limit: 10 } }).data?.items ?? [];
  if (items.length === 0) return null;
  return (
    <Section title={t('channels.setUp.mismatch.title')}>
      <Notice tone="warning" message={t('channels.setUp.mismatch.hint')} />
      {items.map(({ id, kind, reference, amount, expectedAmount, customer, createdAt }) => (
        <Card key={id}>
          <Text variant="strong">
            {joinFacts(t(`channels.setUp.mismatch.kinds.${kind}`), format.instant(createdAt))}
          </Text>
          <KeyValue label={t('channels.setUp.mismatch.reference')} value={reference} />
          {amount !== null && (
            <KeyValue label={t('channels.setUp.mismatch.reported')} value={reportedAmount(amount)} />
          )}
          {expectedAmount !== null && (
            <KeyValue label={t('channels.setUp.mismatch.expected')} value={formatRupiah(expectedAmount)} />
          )}
          {customer && (
            <Button
              compact
              variant="quiet"
              label={customerName(t, customer)}
              onPress={() => router.push(`/customers/${customer.id}`)}
            />
          )}
          <Button
            compact
            variant="secondary"
            label={t('channels.setUp.mismatch.dismiss')}
            onPress={() => mutate(dismissMismatch, { params: { id } })}
          />
        </Card>
      ))}
    </Section>
  );
}
