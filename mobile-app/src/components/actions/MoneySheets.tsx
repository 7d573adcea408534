import type { Customer } from '@core/api/customers';
import { adjustBalance, type Payment, refundCredit, reverseCash, takeCash } from '@core/api/payments';
import { formatRupiah } from '@core/money';
import { addDays, BACKDATE_DAYS } from '@core/period';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { DateField, MoneyField, Pills, Select } from '@/components/ui';
import { typedNumber } from '@/hooks/useForm';
import { useFormat } from '@/hooks/useFormat';
import { useLedgerAction } from '@/hooks/useLedgerAction';
import { newId } from '@/lib/id';
import { joinFacts } from '@/lib/join-facts';
import { now } from '@/services/server-store';

import { ActionSheet, ReasonField } from './ActionSheet';

type SheetProps = { customer: Customer; onClose: () => void };

const DIRECTIONS = ['down', 'up'] as const;

export function AdjustSheet({ customer, onClose }: SheetProps): ReactElement {
  const { t } = useTranslation();
  const action = useLedgerAction({
    endpoint: adjustBalance,
    params: { id: customer.id },
    initial: {
      id: newId(),
      direction: 'down',
      amount: typedNumber(null),
      reason: '',
    },
    // The choice gives the sign, so a typed minus cannot turn "lower it" into a charge.
    toInput: ({ direction, amount, ...rest }) => ({
      ...rest,
      amount: amount && Math.abs(amount) * (direction === 'down' ? -1 : 1),
    }),
    onDone: onClose,
  });
  const { field } = action.form;
  return (
    <ActionSheet name="adjust" action={action} onClose={onClose}>
      <Pills
        label={t('actions.adjust.direction')}
        options={DIRECTIONS.map((value) => ({ value, label: t(`actions.adjust.${value}`) }))}
        {...field('direction')}
      />
      <MoneyField label={t('actions.amount')} {...field('amount')} />
      <ReasonField {...field('reason')} />
    </ActionSheet>
  );
}

export function PaperCashSheet({ customer, onClose }: SheetProps): ReactElement {
  const { t } = useTranslation();
  const today = useFormat().today();
  const action = useLedgerAction({
    endpoint: takeCash,
    initial: {
      id: newId(),
      customerId: customer.id,
      method: 'cash',
      paidAt: now().toISOString(),
      amount: typedNumber(null),
      paidOn: today,
    },
    onDone: onClose,
  });
  const { field } = action.form;
  return (
    <ActionSheet name="paperCash" action={action} onClose={onClose}>
      <MoneyField label={t('actions.amount')} {...field('amount')} />
      <DateField
        label={t('actions.paperCash.paidOn')}
        min={addDays(today, -BACKDATE_DAYS)}
        max={today}
        {...field('paidOn')}
      />
    </ActionSheet>
  );
}

export function RefundSheet({ customer, onClose }: SheetProps): ReactElement {
  const { t } = useTranslation();
  const action = useLedgerAction({
    endpoint: refundCredit,
    params: { id: customer.id },
    initial: { id: newId(), amount: typedNumber(-customer.balance), reason: '' },
    onDone: onClose,
  });
  return (
    <ActionSheet name="refund" action={action} onClose={onClose}>
      <MoneyField label={t('actions.amount')} {...action.form.field('amount')} />
      <ReasonField {...action.form.field('reason')} />
    </ActionSheet>
  );
}

/** `payments` are those that can be reversed, newest first. */
export function ReverseSheet({
  payments,
  onClose,
}: {
  payments: Payment[];
  onClose: () => void;
}): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const [paymentId, setPaymentId] = useState(payments[0]?.id ?? '');
  const action = useLedgerAction({
    endpoint: reverseCash,
    params: { id: paymentId },
    initial: { id: newId(), reason: '' },
    onDone: onClose,
  });
  return (
    <ActionSheet danger name="reverse" action={action} onClose={onClose}>
      <Select
        label={t('actions.reverse.payment')}
        options={payments.map(({ id, amount, paidAt, receiptNo }) => ({
          value: id,
          label: joinFacts(formatRupiah(amount), receiptNo, paidAt && format.instant(paidAt)),
        }))}
        value={paymentId}
        onChange={setPaymentId}
      />
      <ReasonField {...action.form.field('reason')} />
    </ActionSheet>
  );
}
