import { positiveRupiah, rupiah } from '@core/api/fields';
import type { RoundCustomer } from '@core/api/round';
import { formatRupiah } from '@core/money';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { z } from 'zod';

import { QrisPanel } from '@/components/channels/QrisPanel';
import { Card, Divider, KeyValue, MoneyField, Pills, Submit, Text } from '@/components/ui';
import { useForm } from '@/hooks/useForm';
import { useSession } from '@/hooks/useSession';
import { codeText } from '@/lib/error-text';

import { CopyAge } from './CopyAge';
import { Tender } from './Tender';
import { VisitScreen } from './VisitScreen';
import { debtLabel } from './words';

const Fields = z
  .object({ amount: positiveRupiah, tendered: rupiah.nullable() })
  .refine(({ amount, tendered }) => (tendered ?? amount) >= amount, {
    path: ['tendered'],
    error: 'invalid',
  });

/** Until it is edited the amount is undefined, and follows the balance as the copy is refreshed. */
type Values = { amount: number | null | undefined; tendered: number | null };

const UNTOUCHED: Values = { amount: undefined, tendered: null };

type Method = 'cash' | 'qris';

type CollectFormProps = {
  customer: RoundCustomer;
  method: Method;
  onMethod: (method: Method) => void;
  onCash: (amount: number, change: number) => Promise<void>;
  onQrisPaid: (paymentId: string) => void;
};

export function CollectForm({
  customer,
  method,
  onMethod,
  onCash,
  onQrisPaid,
}: CollectFormProps): ReactElement {
  const { t } = useTranslation();
  const { utility } = useSession();

  const { balance, debts } = customer.standing.account;
  const amountOf = ({ amount }: Values): number | null => (amount === undefined ? balance : amount);
  const form = useForm({
    schema: Fields,
    initial: UNTOUCHED,
    toInput: (values) => ({ ...values, amount: amountOf(values) }),
    onSubmit: ({ amount, tendered }) => onCash(amount, (tendered ?? amount) - amount),
  });
  // Taken off the form, which changes as a save starts, so that the fields are not drawn again then.
  const { values, set } = form;
  const typed = amountOf(values);
  const amount = typed !== null && typed > 0 && typed <= balance ? typed : null;
  const isTooMuch = typed !== null && typed > balance;
  const shortBy = (amount ?? 0) - (values.tendered ?? Infinity);
  const tenderError = form.errorAt('tendered');
  const label = amount ? t('round.collect.saveAmount', { amount }) : t('round.collect.save');

  return (
    <VisitScreen customer={customer} footer={method === 'cash' && <Submit form={form} submitLabel={label} />}>
      <Card>
        <View>
          <Text variant="label" tone="slate">
            {t('round.toPay')}
          </Text>
          <Text variant="figure">{formatRupiah(balance)}</Text>
        </View>
        <Divider />
        {debts.map((debt) => (
          <KeyValue
            key={debt.seq}
            testID="debt"
            label={debtLabel(t, debt)}
            value={formatRupiah(debt.amount)}
          />
        ))}
        <CopyAge onlyIfOld />
      </Card>
      {utility.hasQris && (
        <Pills
          label={t('round.collect.method')}
          options={(['cash', 'qris'] as const).map((value) => ({
            value,
            label: t(`common.methods.${value}`),
          }))}
          value={method}
          onChange={onMethod}
        />
      )}
      <MoneyField
        large
        selectTextOnFocus
        label={t('round.collect.amount')}
        hint={amount && amount < balance ? t('round.collect.left', { amount: balance - amount }) : undefined}
        value={typed}
        onChange={(value) => set({ amount: value })}
        error={isTooMuch ? codeText('overpayment', { balance }) : form.errorAt('amount')}
      />
      {amount !== null && method === 'qris' && (
        <QrisPanel customerId={customer.id} amount={amount} onPaid={onQrisPaid} />
      )}
      {amount !== null && method === 'cash' && (
        <Tender
          amount={amount}
          value={values.tendered}
          onChange={(tendered) => set({ tendered })}
          error={tenderError && shortBy > 0 ? t('round.collect.short', { amount: shortBy }) : tenderError}
        />
      )}
    </VisitScreen>
  );
}
