import { formatDay, formatPeriods } from '@core/date-words';
import { formatRupiah } from '@core/money';
import { receiptNumber } from '@core/receipt-number';
import type { Row } from '../../db/tables';
import type { View } from '../../scope';
import { balanceInWords, billLines, usageInWords, type MeterFigures } from './bill-lines';
import { fillTemplate, type Wording } from './templates';

export type Addressee = Row<'customers'> & { balance: number };

/** The records that some messages refer to, as they stand now. */
export interface Subjects {
  customers: Map<string | null, Addressee>;
  bills: Map<string | null, Row<'bills'>>;
  readings: Map<string | null, MeterFigures>;
  payments: Map<string | null, Row<'payments'>>;
}

type References = Partial<Pick<Row<'messages'>, 'customerId' | 'billId' | 'paymentId'>>;

async function byId<Found extends { id: string }>(
  references: (string | null | undefined)[],
  find: (ids: string[]) => { execute(): Promise<Found[]> },
): Promise<Map<string | null, Found>> {
  const ids = references.filter((id) => typeof id === 'string');
  const rows = ids.length > 0 ? await find(ids).execute() : [];
  return new Map(rows.map((row) => [row.id, row]));
}

export async function loadSubjects({ db }: View, messages: readonly References[]): Promise<Subjects> {
  const customers = await byId(
    messages.map(({ customerId }) => customerId),
    (ids) =>
      db
        .selectFrom('customers')
        .innerJoin('standings', 'standings.customerId', 'customers.id')
        .selectAll('customers')
        .select('standings.balance')
        .where('customers.id', 'in', ids),
  );
  const bills = await byId(
    messages.map(({ billId }) => billId),
    (ids) => db.selectFrom('bills').selectAll().where('id', 'in', ids),
  );
  const readings = await byId(
    [...bills.values()].map(({ readingId }) => readingId),
    (ids) =>
      db.selectFrom('readings').select(['id', 'previousValue', 'value', 'carriedM3']).where('id', 'in', ids),
  );
  const payments = await byId(
    messages.map(({ paymentId }) => paymentId),
    (ids) => db.selectFrom('payments').selectAll().where('id', 'in', ids),
  );
  return { customers, bills, readings, payments };
}

export interface Letterhead {
  utilityName: string;
  site: string | null;
  customer: Addressee;
}

export function wordBill(
  { utilityName, site, customer }: Letterhead,
  kind: 'bill' | 'correction',
  bill: Row<'bills'>,
  reading: MeterFigures | undefined,
): Wording {
  const lines = billLines(bill, customer.balance).map(
    ({ label, amount }) => `${label}: ${formatRupiah(amount)}`,
  );
  const isVoid = bill.status === 'void';
  const values = [
    balanceInWords(customer.balance),
    utilityName,
    `${customer.name} (${customer.customerNo})`,
    formatPeriods(bill.coversFrom, bill.period, 'id'),
    isVoid ? '' : usageInWords(bill, reading),
    isVoid ? 'tagihan bulan ini dibatalkan' : lines.join('; '),
    isVoid ? '' : formatDay(bill.dueDate, 'id'),
  ];
  const template = kind === 'bill' ? 'tagihan_air' : 'koreksi_tagihan_air';
  return fillTemplate(template, values, { site, token: customer.payToken });
}

export function methodInWords({ method, wallet }: Pick<Row<'payments'>, 'method' | 'wallet'>): string {
  if (method === 'cash') return 'tunai';
  return wallet ? `QRIS, ${wallet}` : 'QRIS';
}

export function wordReceipt({ utilityName, site, customer }: Letterhead, payment: Row<'payments'>): Wording {
  const values = [
    balanceInWords(customer.balance),
    `${formatRupiah(payment.amount)} (${methodInWords(payment)})`,
    utilityName,
    `${customer.name} (${customer.customerNo})`,
    receiptNumber(payment.id),
    payment.paidOn ? formatDay(payment.paidOn, 'id') : '',
  ];
  return fillTemplate('struk_air', values, { site, token: customer.payToken });
}
