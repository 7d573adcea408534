import { meterValue } from '@core/api/fields';
import type { RoundCustomer } from '@core/api/round';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { Card, NumberField, Submit, Text } from '@/components/ui';
import { useForm } from '@/hooks/useForm';
import { newId } from '@/lib/id';
import { visitTo } from '@/services/round/device';
import { draftReading, entryOf } from '@/services/round/drafts';
import type { Draft, ReadingItem } from '@/services/round/sync-item';

const Fields = z.object({ value: meterValue });

type SettleReadingProps = {
  customer: RoundCustomer;
  pending: ReadingItem;
  onSave: (draft: Draft<ReadingItem>) => Promise<void>;
  /** The photo. */
  children: ReactNode;
};

/** The field starts empty on purpose: the digits must come from the meter, not from the unsure guess. */
export function SettleReading({ customer, pending, onSave, children }: SettleReadingProps): ReactElement {
  const { t } = useTranslation();
  const form = useForm({
    schema: Fields,
    initial: { value: null as number | null },
    onSubmit: ({ value }) => {
      const entry = { ...entryOf(pending), value, source: 'manual', photo: null } as const;
      return onSave(draftReading(newId(), visitTo(customer), entry, pending.id));
    },
  });
  return (
    <Card>
      <Text variant="heading">{t('round.saved.settle')}</Text>
      <Text variant="small" tone="slate">
        {t('round.saved.settleHint')}
      </Text>
      <NumberField large suffix="m³" label={t('round.saved.settleValue')} {...form.field('value')} />
      <Submit form={form} submitLabel={t('round.saved.settleConfirm')} />
      {children}
    </Card>
  );
}
