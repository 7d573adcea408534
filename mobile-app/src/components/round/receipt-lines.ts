import { formatRupiah } from '@core/money';
import type { TFunction } from 'i18next';

import type { Format } from '@/hooks/useFormat';
import type { Receipt } from '@/hooks/useReceipt';

import { debtLabel, nameOf } from './words';

type Line = { label: string; value: string };

export type ReceiptLines = {
  facts: Line[];
  money: Line[];
  marks: { label: string; tone: 'good' | 'warning' | 'danger' }[];
};

/** The one wording of a receipt, for the screen and for sharing. */
export function receiptLines(t: TFunction, format: Format, receipt: Receipt): ReceiptLines {
  const { receiptNo, paidAt, customer, method, receivedByName, covered, reversedAt, isSynced } = receipt;
  const balance = receipt.balanceAfter ?? 0;
  const receiver = method === 'cash' ? receivedByName || t('common.formerOfficer') : '';
  const marks: ReceiptLines['marks'] = [];
  if (reversedAt) marks.push({ label: t('round.receipt.reversed'), tone: 'danger' });
  else if (balance <= 0) marks.push({ label: t('round.receipt.settled'), tone: 'good' });
  if (!isSynced) marks.push({ label: t('round.notSynced'), tone: 'warning' });
  return {
    marks,
    facts: [
      { label: t('round.receipt.number'), value: receiptNo },
      { label: t('round.receipt.time'), value: paidAt ? format.instant(paidAt) : '' },
      { label: t('round.receipt.customer'), value: nameOf(t, customer) },
      { label: t('round.receipt.customerNo'), value: customer?.customerNo ?? '' },
      { label: t('round.collect.method'), value: t(`common.methods.${method}`) },
      { label: t('round.receipt.receivedBy'), value: receiver },
    ].filter(({ value }) => value !== ''),
    money: [
      ...covered.map((debt) => ({ label: debtLabel(t, debt), value: formatRupiah(debt.amount) })),
      {
        label: t(balance < 0 ? 'round.credit' : 'round.receipt.remaining'),
        value: formatRupiah(Math.abs(balance)),
      },
    ],
  };
}

export function receiptText(
  t: TFunction,
  utilityName: string,
  amount: number,
  { facts, money, marks }: ReceiptLines,
): string {
  const written = (lines: Line[]): string[] => lines.map(({ label, value }) => `${label}: ${value}`);
  return [
    [utilityName, t('round.receipt.heading')],
    written(facts),
    written([{ label: t('round.receipt.paid'), value: formatRupiah(amount) }, ...money]),
    marks.map(({ label }) => label),
  ]
    .map((paragraph) => paragraph.join('\n'))
    .join('\n\n')
    .trim();
}
