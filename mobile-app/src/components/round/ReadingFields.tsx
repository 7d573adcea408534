import type { RoundCustomer } from '@core/api/round';
import type { Period } from '@core/period';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Card, Notice, NumberField, Text, TextField } from '@/components/ui';
import type { ReadingFormState } from '@/hooks/useReadingForm';
import { pendingIn } from '@/services/round/tasks';

import { BillOutlook } from './BillOutlook';
import { LowerValueChoice } from './LowerValueChoice';
import { UsageStrip } from './UsageStrip';

type ReadingFieldsProps = {
  customer: RoundCustomer;
  period: Period;
  hasPhoto: boolean;
  state: ReadingFormState;
};

export function ReadingFields({ customer, period, hasPhoto, state }: ReadingFieldsProps): ReactElement {
  const { t } = useTranslation();
  const { form, outlook, previous, valueError, offersInsisting } = state;
  const reasons = outlook?.reviewReasons ?? [];
  const carriedM3 = outlook?.usage.carriedM3 ?? 0;
  const isBelow = reasons.includes('below_previous');
  return (
    <>
      <Card>
        <NumberField
          large
          suffix="m³"
          label={t('round.read.value', { period })}
          hint={t('round.read.valueHint', { digits: customer.meterDigits })}
          {...form.field('value')}
          error={valueError}
        />
        {offersInsisting && <LowerValueChoice {...form.field('insists')} />}
        <UsageStrip
          previous={outlook?.usage.previousValue ?? previous}
          current={outlook ? (form.values.value ?? undefined) : undefined}
          usageM3={isBelow ? undefined : outlook?.usage.usageM3}
        />
        {carriedM3 > 0 && (
          <Text variant="small" tone="slate">
            {t('round.read.carried', { value: carriedM3 })}
          </Text>
        )}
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
