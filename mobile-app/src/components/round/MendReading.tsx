import { meterValue, note } from '@core/api/fields';
import type { RoundCustomer } from '@core/api/round';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { FormSheet, NumberField, TextField } from '@/components/ui';
import { useForm } from '@/hooks/useForm';
import { useTerms } from '@/hooks/useRound';
import { useSession } from '@/hooks/useSession';
import { currentRound } from '@/services/round/device';
import { draftReading, entryOf, insistence, momentOfItem } from '@/services/round/drafts';
import { periodOfItem, type ReadingItem } from '@/services/round/sync-item';

import { LowerValueChoice } from './LowerValueChoice';

const Fields = z.object({ value: meterValue, note, insists: z.boolean() });

type Values = { value: number | null; note: string; insists: boolean };

type MendReadingProps = { item: ReadingItem; customer: RoundCustomer; onClose: () => void };

/** The reading keeps its id, its photo and the time at which it was taken. */
export function MendReading({ item, customer, onClose }: MendReadingProps): ReactElement {
  const { t } = useTranslation();
  const { isManager } = useSession();
  const terms = useTerms();
  const form = useForm<Values, typeof Fields>({
    schema: Fields,
    initial: { value: item.payload.value, note: item.payload.note ?? '', insists: false },
    onSubmit: ({ value, note, insists }) => {
      const photo = item.hasPhoto ? { photoKey: item.payload.photoKey ?? undefined } : null;
      const entry = { ...entryOf(item), value, note, photo, ...insistence(isManager, insists) };
      const visit = { customer, terms, moment: momentOfItem(item) };
      const { payload, reviewReasons } = draftReading(item.id, visit, entry, item.confirms);
      void currentRound().resend(item, { payload, reviewReasons });
      onClose();
    },
  });
  return (
    <FormSheet title={customer.name} form={form} submitLabel={t('round.queue.resend')} onClose={onClose}>
      <NumberField
        large
        suffix="m³"
        label={t('round.read.value', { period: periodOfItem(item) })}
        {...form.field('value')}
      />
      {item.refusal?.code === 'negative_usage' && !item.confirms && (
        <LowerValueChoice meterDigits={customer.meterDigits} {...form.field('insists')} />
      )}
      <TextField
        label={t(item.hasPhoto ? 'round.read.note' : 'round.read.noteRequired')}
        maxLength={500}
        {...form.field('note')}
      />
    </FormSheet>
  );
}
