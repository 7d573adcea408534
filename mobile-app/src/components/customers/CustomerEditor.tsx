import {
  createCustomer,
  type Customer,
  CustomerForm,
  CustomerStatus,
  DEFAULT_METER_DIGITS,
  updateCustomer,
} from '@core/api/customers';
import type { Tariff } from '@core/api/tariffs';
import { router } from 'expo-router';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import {
  Card,
  Checkbox,
  Columns,
  goBack,
  LeaveGuard,
  MoneyField,
  NumberField,
  Screen,
  Select,
  Submit,
  Text,
  TextField,
} from '@/components/ui';
import { typedNumber, useForm } from '@/hooks/useForm';
import { newId } from '@/lib/id';
import { toast } from '@/lib/toast';
import { mutate } from '@/services/queries';

type CustomerEditorProps = { customer?: Customer; tariffs: Tariff[]; isOpeningLocked?: boolean };

/** Only what was edited is sent, so a save does not undo what someone else changed meanwhile. */
function changedFields(form: CustomerForm, before: Customer): Partial<CustomerForm> {
  return Object.fromEntries(
    Object.entries(form).filter(([name, value]) => value !== before[name as keyof CustomerForm]),
  );
}

export function CustomerEditor({
  customer: loaded,
  tariffs,
  isOpeningLocked = false,
}: CustomerEditorProps): ReactElement {
  const { t } = useTranslation();
  const [customer] = useState(loaded);
  const offered = tariffs.filter(({ id, active }) => active || id === customer?.tariffId);
  const form = useForm({
    schema: CustomerForm,
    initial: {
      id: customer?.id ?? newId(),
      name: customer?.name ?? '',
      customerNo: customer?.customerNo ?? '',
      whatsapp: customer?.whatsapp ?? '',
      address: customer?.address ?? '',
      tariffId: customer?.tariffId ?? (offered.length === 1 ? offered[0]?.id : undefined) ?? '',
      status: customer?.status ?? 'active',
      meterNo: customer?.meterNo ?? '',
      meterDigits: typedNumber(customer?.meterDigits ?? DEFAULT_METER_DIGITS),
      initialReading: customer?.initialReading ?? null,
      openingBalance: customer ? Math.abs(customer.openingBalance) : null,
      openingIsCredit: (customer?.openingBalance ?? 0) < 0,
    },
    // A phone's number pad has no minus sign, so credit is a tick.
    toInput: ({ openingBalance, openingIsCredit, ...rest }) => ({
      ...rest,
      openingBalance: openingIsCredit && openingBalance ? -Math.abs(openingBalance) : (openingBalance ?? 0),
    }),
    onSubmit: async (body, { id }) => {
      if (customer) {
        await mutate(updateCustomer, { params: { id }, body: changedFields(body, customer) });
        toast(t('common.saved'));
        goBack(`/customers/${id}`);
      } else {
        await mutate(createCustomer, { body: { ...body, id } });
        toast(t('customers.added'));
        router.replace(`/customers/${id}`);
      }
    },
  });
  const { field, values } = form;
  const opening = isOpeningLocked ? { disabled: true, hint: t('errors.opening_locked') } : {};

  return (
    <Screen
      title={t(customer ? 'actions.edit.title' : 'customers.add')}
      parent="/customers"
      footer={<Submit form={form} />}
    >
      <Columns
        first={
          <Card>
            <Text variant="heading">{t('customers.profile')}</Text>
            <TextField label={t('customers.name')} autoCapitalize="words" {...field('name')} />
            <TextField
              label={t('customers.customerNo')}
              autoCapitalize="characters"
              autoCorrect={false}
              {...field('customerNo')}
            />
            <TextField
              label={t('customers.whatsapp')}
              hint={t('customers.whatsappHint')}
              inputMode="tel"
              {...field('whatsapp')}
            />
            <TextField
              label={t('customers.address')}
              hint={t('customers.addressHint')}
              {...field('address')}
            />
            <Select
              label={t('tariffs.one')}
              placeholder={t('customers.chooseTariff')}
              options={offered.map(({ id, name }) => ({ value: id, label: name }))}
              {...field('tariffId')}
            />
            {customer && (
              <Select
                label={t('customers.statusLabel')}
                hint={t('customers.statusHint')}
                options={CustomerStatus.options.map((value) => ({
                  value,
                  label: t(`customers.status.${value}`),
                }))}
                {...field('status')}
              />
            )}
          </Card>
        }
        second={
          <Card>
            <Text variant="heading">{t('customers.meter')}</Text>
            <TextField
              label={t('customers.meterNo')}
              autoCapitalize="characters"
              autoCorrect={false}
              {...field('meterNo')}
            />
            <NumberField
              label={t('customers.meterDigits')}
              hint={t('customers.meterDigitsHint')}
              {...field('meterDigits')}
            />
            <NumberField
              label={t('customers.initialReading')}
              hint={t('customers.initialReadingHint')}
              suffix="m³"
              {...field('initialReading')}
              {...opening}
            />
            <MoneyField
              label={t('customers.openingBalance')}
              hint={t('customers.openingBalanceHint')}
              placeholder="0"
              {...field('openingBalance')}
              {...opening}
            />
            {Boolean(values.openingBalance) && (
              <Checkbox
                label={t('customers.openingIsCredit')}
                disabled={isOpeningLocked}
                {...field('openingIsCredit')}
              />
            )}
          </Card>
        }
      />
      <LeaveGuard {...form} />
    </Screen>
  );
}
