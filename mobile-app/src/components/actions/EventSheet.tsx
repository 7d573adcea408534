import { addInstallationEvent, type Customer, type InstallationEvent } from '@core/api/customers';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { DateField, Notice, NumberField, TextField } from '@/components/ui';
import { typedNumber } from '@/hooks/useForm';
import { useFormat } from '@/hooks/useFormat';
import { useLedgerAction } from '@/hooks/useLedgerAction';
import { newId } from '@/lib/id';

import { ActionSheet } from './ActionSheet';

type EventSheetProps = {
  type: InstallationEvent['type'];
  customer: Customer;
  meterValue: number;
  onClose: () => void;
};

export function EventSheet({ type, customer, meterValue, onClose }: EventSheetProps): ReactElement {
  const { t } = useTranslation();
  const today = useFormat().today();
  const isReplacement = type === 'meter_replace';
  const action = useLedgerAction({
    endpoint: addInstallationEvent,
    params: { id: customer.id },
    initial: {
      id: newId(),
      date: today,
      note: '',
      oldMeterFinalReading: typedNumber(null),
      meterStartReading: typedNumber(0),
      meterNo: customer.meterNo,
      meterDigits: typedNumber(customer.meterDigits),
    },
    toInput: ({ id, date, note, ...meter }) => ({ id, type, date, note, ...(isReplacement && meter) }),
    onDone: onClose,
  });
  const { field, values } = action.form;
  const carriedM3 = (values.oldMeterFinalReading ?? 0) - meterValue;
  return (
    <ActionSheet name={type} danger={type === 'disconnect'} action={action} onClose={onClose}>
      <DateField label={t('actions.event.date')} max={today} {...field('date')} />
      {isReplacement && (
        <>
          <NumberField
            label={t('actions.event.oldFinal')}
            hint={t('actions.event.oldFinalHint', { value: meterValue })}
            suffix="m³"
            {...field('oldMeterFinalReading')}
          />
          <Notice message={carriedM3 > 0 ? t('actions.event.carried', { m3: carriedM3 }) : null} />
          <NumberField label={t('actions.event.newStart')} suffix="m³" {...field('meterStartReading')} />
          <TextField
            label={t('actions.event.newMeterNo')}
            autoCapitalize="characters"
            {...field('meterNo')}
          />
          <NumberField
            label={t('customers.meterDigits')}
            hint={t('customers.meterDigitsHint')}
            {...field('meterDigits')}
          />
        </>
      )}
      <TextField label={t('actions.note')} {...field('note')} />
    </ActionSheet>
  );
}
