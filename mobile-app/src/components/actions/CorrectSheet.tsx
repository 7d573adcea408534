import { correctReading, type Reading } from '@core/api/readings';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { NumberField, TextField } from '@/components/ui';
import { typedNumber } from '@/hooks/useForm';
import { useFormat } from '@/hooks/useFormat';
import { useLedgerAction } from '@/hooks/useLedgerAction';
import { joinFacts } from '@/lib/join-facts';

import { ActionSheet } from './ActionSheet';
import { RolloverCheckbox } from './RolloverCheckbox';

type CorrectSheetProps = { reading: Reading; meterDigits: number; onClose: () => void };

export function CorrectSheet({ reading, meterDigits, onClose }: CorrectSheetProps): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const action = useLedgerAction({
    endpoint: correctReading,
    params: { id: reading.id },
    initial: { value: typedNumber(reading.value), rollover: reading.rollover, note: '' },
    onDone: onClose,
  });
  const { field, values } = action.form;
  return (
    <ActionSheet name="correct" action={action} onClose={onClose}>
      <NumberField
        large
        selectTextOnFocus
        label={t('actions.correct.value')}
        hint={joinFacts(format.period(reading.period), `${t('readings.previous')} ${reading.previousValue}`)}
        suffix="m³"
        {...field('value')}
      />
      {(values.value ?? Infinity) < reading.previousValue && (
        <RolloverCheckbox meterDigits={meterDigits} {...field('rollover')} />
      )}
      <TextField label={t('actions.note')} hint={t('actions.reasonHint')} {...field('note')} />
    </ActionSheet>
  );
}
