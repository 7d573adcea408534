import { confirmReading, rejectReading } from '@core/api/readings';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { EffectSubmit } from '@/components/actions/EffectSubmit';
import { RolloverCheckbox } from '@/components/actions/RolloverCheckbox';
import { Button, ConfirmDialog, NumberField } from '@/components/ui';
import { useLedgerAction } from '@/hooks/useLedgerAction';
import { useSession } from '@/hooks/useSession';
import { mutate } from '@/services/queries';

import type { ReadingDetail } from './reading-detail';
import { ReadingFigures } from './ReadingFigures';

/** Confirms a pending reading, as it is or mended. An officer has to type the digits afresh. */
export function ReviewForm({ reading }: { reading: ReadingDetail }): ReactElement {
  const { t } = useTranslation();
  const { isManager } = useSession();
  const [rejecting, setRejecting] = useState(false);
  const { id, previousValue, carriedM3, customer } = reading;
  const action = useLedgerAction({
    endpoint: confirmReading,
    params: { id },
    initial: { value: isManager ? reading.value : null, rollover: reading.rollover },
    onDone: () => undefined,
  });
  const { field, values } = action.form;

  const value = Number.isNaN(values.value) ? null : values.value;
  const isBelow = value !== null && value < previousValue;
  const turn = isBelow ? 10 ** customer.meterDigits : 0;
  const usageM3 =
    value === null || (isBelow && !values.rollover) ? null : carriedM3 + turn + value - previousValue;

  return (
    <>
      <NumberField
        large
        selectTextOnFocus
        label={t('readings.review.value')}
        hint={isManager ? undefined : t('readings.review.typeIt')}
        suffix="m³"
        {...field('value')}
      />
      {isManager && isBelow && <RolloverCheckbox meterDigits={customer.meterDigits} {...field('rollover')} />}
      <ReadingFigures reading={{ previousValue, carriedM3, value, usageM3, rollover: false }} />
      <EffectSubmit action={action} submitLabel={t('readings.review.confirm')} />
      {isManager && (
        <Button variant="caution" label={t('readings.review.reject')} onPress={() => setRejecting(true)} />
      )}
      {rejecting && (
        <ConfirmDialog
          danger
          title={t('readings.review.reject')}
          message={t('readings.review.rejectMessage')}
          confirmLabel={t('readings.review.reject')}
          onConfirm={() => mutate(rejectReading, { params: { id } })}
          onClose={() => setRejecting(false)}
        />
      )}
    </>
  );
}
