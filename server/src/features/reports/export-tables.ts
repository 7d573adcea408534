import type { Day, Language } from '@core/period';
import { receiptNumber } from '@core/receipt-number';
import type { Row } from '../../db/tables';
import type { View } from '../../scope';
import { staffNames } from '../ledger/staff';
import { CsvDate, type CsvRow } from './csv';
import { type Word, wordsIn } from './export-words';

type Named = Pick<Row<'customers'>, 'id' | 'customerNo' | 'name' | 'address' | 'whatsapp'>;

/** What every table of one export needs. */
export interface Export {
  view: View;
  language: Language;
  say: (word: Word) => string;
  /** In the order of their numbers. */
  customers: Map<string, Named>;
  /** A customer's number and name. An erased one has only an id, which still ties their rows together. */
  who: (customerId: string) => CsvRow;
  staff: (userId: string | null) => string | null;
}

/** The rows of one day, or those of some customers. */
type Slice = { day: Day } | { customerIds: string[] };

export interface ExportTable<Of = Slice> {
  headings: Word[];
  rows: (job: Export, slice: Of) => Promise<CsvRow[]>;
}

export async function startExport(view: View, language: Language): Promise<Export> {
  const say = wordsIn(language);
  const names = await staffNames(view);
  const rows = await view.db
    .selectFrom('customers')
    .select(['id', 'customerNo', 'name', 'address', 'whatsapp'])
    .execute();
  const collator = new Intl.Collator(language, { numeric: true });
  rows.sort((a, b) => collator.compare(a.customerNo, b.customerNo));
  const customers = new Map(rows.map((row) => [row.id, row]));
  return {
    view,
    language,
    say,
    customers,
    who: (id) => [customers.get(id)?.customerNo || id, customers.get(id)?.name || say('erased')],
    staff: (id) => id && (names[id] || say('formerOfficer')),
  };
}

/** A bill's own charge is given, not its total, so that the column can be added up. */
export const BILLS: ExportTable = {
  headings: [
    'date',
    'period',
    'customerNo',
    'name',
    'usage',
    'usageAmount',
    'adminFee',
    'penalty',
    'billed',
    'dueDate',
    'status',
  ],
  async rows({ view, say, who }, slice) {
    const bills = await view.db
      .selectFrom('bills')
      .select([
        'issuedOn',
        'period',
        'customerId',
        'usageM3',
        'usageAmount',
        'adminFee',
        'penaltyAmount',
        'charge',
        'dueDate',
        'status',
      ])
      .where((eb) =>
        'day' in slice ? eb('issuedOn', '=', slice.day) : eb('customerId', 'in', slice.customerIds),
      )
      .orderBy('customerId')
      .orderBy('period')
      .execute();
    return bills.map((bill) => [
      new CsvDate(bill.issuedOn),
      bill.period,
      ...who(bill.customerId),
      ...[bill.usageM3, bill.usageAmount, bill.adminFee, bill.penaltyAmount].map((figure) =>
        bill.status === 'void' ? 0 : figure,
      ),
      bill.charge,
      new CsvDate(bill.dueDate),
      say(bill.status),
    ]);
  },
};

/** A reversal is a negative line on its own day, so that the amounts add up to cash in. */
export const PAYMENTS: ExportTable = {
  headings: ['date', 'receiptNo', 'customerNo', 'name', 'method', 'amount', 'by', 'gatewayRef', 'note'],
  async rows({ view: { db }, say, who, staff }, slice) {
    const columns = [
      'payments.id',
      'payments.customerId',
      'method',
      'payments.amount',
      'receivedBy',
      'gatewayRef',
    ] as const;
    const payments = await db
      .selectFrom('payments')
      .select((eb) => [...columns, eb.ref('paidOn').$notNull().as('day')])
      .where('status', '=', 'succeeded')
      .where((eb) =>
        'day' in slice ? eb('paidOn', '=', slice.day) : eb('customerId', 'in', slice.customerIds),
      )
      .orderBy('paidAt')
      .execute();
    const reversals = await db
      .selectFrom('entries')
      .innerJoin('payments', 'payments.id', 'entries.paymentId')
      .select([...columns, 'day', 'reason'])
      .where((eb) =>
        'day' in slice ? eb('day', '=', slice.day) : eb('entries.customerId', 'in', slice.customerIds),
      )
      .orderBy('entries.createdAt')
      .execute();
    const line = (payment: (typeof payments)[number], amount: number, note: string | null): CsvRow => [
      new CsvDate(payment.day),
      receiptNumber(payment.id),
      ...who(payment.customerId),
      say(payment.method),
      amount,
      staff(payment.receivedBy),
      payment.gatewayRef,
      note,
    ];
    return [
      ...payments.map((payment) => line(payment, payment.amount, null)),
      ...reversals.map((payment) => line(payment, -payment.amount, `${say('reversal')}: ${payment.reason}`)),
    ];
  },
};
