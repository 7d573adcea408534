import { z } from 'zod';

/** Far above any village's book; past them a file is refused before it is read in full. */
export const LIST_LIMITS = { bytes: 10 * 1024 * 1024, rows: 50_000, unpackedBytes: 100 * 1024 * 1024 };

export const listFieldSchema = z.enum([
  'customerNo',
  'name',
  'address',
  'whatsapp',
  'meterNo',
  'meterDigits',
  'tariff',
  'status',
  'earlierReading',
  'initialReading',
  'openingBalance',
]);
export type ListField = z.infer<typeof listFieldSchema>;

const listProblemCodeSchema = z.enum([
  'too_many_rows',
  'workbook_too_large',
  'old_workbook',
  'unreadable_file',
  'not_utf8',
  'broken_quote',
  'no_header',
  'no_customers',
  'missing_column',
  'two_columns',
  'unclear_column',
  'sheets_repeat',
  'extra_cells',
  'missing_value',
  'too_long',
  'formula_error',
  'scientific_number',
  'became_date',
  'not_whole_number',
  'out_of_range',
  'reading_too_long',
  'end_below_start',
  'debt_too_small',
  'debt_negative',
  'bad_phone',
  'unknown_status',
  'unknown_tariff',
  'no_tariff',
  'repeated_number',
]);
export type ListProblemCode = z.infer<typeof listProblemCodeSchema>;

/** Where in the file something is, as the treasurer's spreadsheet shows it. */
const placeSchema = z.object({
  sheet: z.string().optional(),
  row: z.number().optional(),
  /** The column's heading as it is written in the file. */
  column: z.string().optional(),
  letter: z.string().optional(),
});
export type ListPlace = z.infer<typeof placeSchema>;

export const listProblemSchema = placeSchema.extend({
  code: listProblemCodeSchema,
  field: listFieldSchema.optional(),
  value: z.string().optional(),
  /** The row, heading or figure that this one clashes with. */
  other: z.string().optional(),
});
export type ListProblem = z.infer<typeof listProblemSchema>;

/** Not wrong for certain, so it stops nothing, but the manager should see it before confirming. */
export const listNoticeSchema = placeSchema.extend({
  code: z.enum([
    'row_skipped',
    'sheet_skipped',
    'no_reading',
    'counter_as_number',
    'charge_ignored',
    'total_differs',
    'credit',
    'name_differs',
    'name_replaced',
  ]),
  value: z.string().optional(),
  amount: z.number().optional(),
});
export type ListNotice = z.infer<typeof listNoticeSchema>;

/** What became of one column; `field` is null when it was ignored. */
export const listColumnSchema = z.object({
  letter: z.string(),
  heading: z.string(),
  field: listFieldSchema.nullable(),
  example: z.string(),
});
export type ListColumn = z.infer<typeof listColumnSchema>;
