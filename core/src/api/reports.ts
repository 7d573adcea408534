import { z } from 'zod';
import { CustomerLabel } from './customers';
import { endpoint } from './endpoint';
import { day, pageOf, paging } from './fields';
import { PaymentMethod } from './payments';

/** Decides an export's headings and its column separator. */
export const exportLanguage = z.enum(['id', 'en']).default('id');

const reportDay = day.regex(/^20/);

/** Days in the utility's time zone, both included. */
const span = z
  .object({ from: reportDay, to: reportDay, by: z.enum(['day', 'month']).default('day') })
  .refine(({ from, to }) => from <= to, { path: ['to'], error: 'invalid' });
export type ReportSpan = z.output<typeof span>;

const Arrears = z.object({ oneMonth: z.int(), twoMonths: z.int(), threeOrMore: z.int(), total: z.int() });
export const ArrearsAge = Arrears.keyof();
export type ArrearsAge = z.infer<typeof ArrearsAge>;

const Takings = z.object({ count: z.int(), amount: z.int() });

export const Report = z.object({
  billed: z.int(),
  received: z.int(),
  /** Cash that was reversed, which is already taken off `received`. */
  reversals: z.int(),
  /** What adjustments added to balances; forgiveness is negative. Neither billed nor received. */
  adjustments: z.int(),
  /** Credit that was handed back. */
  refunds: z.int(),
  /** One for each day or month of the span, `YYYY-MM-DD` or `YYYY-MM`. */
  series: z.array(z.object({ when: z.string(), billed: z.int(), received: z.int() })),
  byMethod: z.array(Takings.extend({ method: PaymentMethod })),
  /** `name` is null for a former officer. */
  cashByStaff: z.array(Takings.extend({ userId: z.string().nullable(), name: z.string().nullable() })),
  /** As of today, whatever the span. */
  arrears: Arrears,
});
export type Report = z.infer<typeof Report>;

export const getReport = endpoint({
  method: 'GET',
  path: '/reports',
  access: 'manager',
  summary: 'What was billed and received between two days, and the arrears today',
  query: span,
  response: Report,
});

export const Debtor = CustomerLabel.extend({ arrears: Arrears });
export type Debtor = z.infer<typeof Debtor>;

export const listArrears = endpoint({
  method: 'GET',
  path: '/reports/arrears',
  access: 'manager',
  summary: 'Customers with arrears of that age, largest first',
  query: paging.extend({ age: ArrearsAge.default('total') }),
  response: pageOf(Debtor),
});

export const getMyCash = endpoint({
  method: 'GET',
  path: '/me/cash',
  access: 'staff',
  summary: 'The cash that the caller took today and this month',
  response: z.object({ today: Takings, thisMonth: Takings }),
});

export const ReportTable = z.enum(['summary', 'payments', 'bills', 'arrears']);
export type ReportTable = z.infer<typeof ReportTable>;

export const exportReport = endpoint({
  method: 'GET',
  path: '/reports/export',
  access: 'manager',
  summary: 'One table of a report as a CSV file',
  query: span.safeExtend({ table: ReportTable, language: exportLanguage }),
  produces: 'text/csv; charset=utf-8',
});

export const exportBooks = endpoint({
  method: 'GET',
  path: '/reports/books',
  access: 'manager',
  summary: "The utility's whole books, as a zip of CSV files",
  query: z.object({ language: exportLanguage }),
  produces: 'application/zip',
});
