import type { RoundCustomer } from '@core/api/round';
import type { Period } from '@core/period';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ReadingFigures } from '@/components/readings/ReadingFigures';
import { Card, Notice, NumberField, TextField } from '@/components/ui';
import type { ReadingFormState } from '@/hooks/useReadingForm';
import { pendingIn } from '@/services/round/tasks';

import { BillOutlook } from './BillOutlook';
import { LowerValueChoice } from './LowerValueChoice';

type ReadingFieldsProps = {
  customer: RoundCustomer;
  period: Period;
  hasPhoto: boolean;
  state: ReadingFormState;
};

export function ReadingFields({ customer, period, hasPhoto, state }: ReadingFieldsProps): ReactElement {
  const { t } = useTranslation();
  const { form, outlook, previous, valueField, offersInsisting } = state;
  const reasons = outlook?.reviewReasons ?? [];

  const isBelow = reasons.includes('below_previous');
  return (
    <>
      <Card>
        <NumberField
          large
          suffix="m³"
          label={t('round.read.value', { period })}
          hint={t('round.read.valueHint', { digits: customer.meterDigits })}
          {...valueField}
        />
        {offersInsisting && (
          <LowerValueChoice meterDigits={customer.meterDigits} {...form.field('insists')} />
        )}
        <ReadingFigures
          reading={{
            previousValue: outlook?.usage.previousValue ?? previous,
            carriedM3: outlook?.usage.carriedM3 ?? 0,
            rollover: false,
            value: outlook && valueField.value,
            usageM3: outlook && !isBelow ? outlook.usage.usageM3 : null,
          }}
        />
        {!hasPhoto && (
          <TextField
            label={t('round.read.noteRequired')}
            hint={t('round.read.noteHint')}
            maxLength={500}
            {...form.field('note')}
          />
        )}
      </Card>
      <Notice
        tone="warning"
        title={t('round.read.willWait')}
        message={reasons.map((reason) => t(`readings.reasons.${reason}`)).join(' ')}
      />
      <Notice message={pendingIn(customer, period) && t('round.read.replacesPending')} />
      {outlook && !isBelow && <BillOutlook bill={outlook.bill} />}
      {hasPhoto && <TextField label={t('round.read.note')} maxLength={500} {...form.field('note')} />}
    </>
  );
}
