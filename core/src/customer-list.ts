import { z } from 'zod';

/** Far above any village's book; past them a file is refused before it is read in full. */
export const LIST_LIMITS = { bytes: 10 * 1024 * 1024, rows: 50_000, unpackedBytes: 100 * 1024 * 1024 };

const listFieldSchema = z.enum([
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

/** Every reason to refuse a list, with its English message. The app words each with its remedy. */
export const LIST_PROBLEMS = {
  too_many_rows: 'The file has over 50,000 rows.',
  workbook_too_large: 'The workbook unpacks to over 100 MB.',
  old_workbook: 'The file is an old xls workbook, or has a password.',
  unreadable_file: 'The file is not CSV or xlsx, or is damaged.',
  not_utf8: 'The text is not UTF-8.',
  broken_quote: 'A quotation mark is not closed where it should be.',
  no_header: 'No row has the headings of a customer number and a name.',
  no_customers: 'There are no customers under the headings.',
  missing_column: 'A required column is missing.',
  two_columns: 'Two columns read as the same field.',
  unclear_column: 'The heading does not make clear what the column holds.',
  sheets_repeat: 'Another sheet has this customer number too.',
  extra_cells: 'The row has more values than there are headings.',
  missing_value: 'A required value is empty.',
  too_long: 'The text is too long.',
  formula_error: 'The formula failed or was never worked out.',
  scientific_number: 'A spreadsheet rounded the number to scientific notation and lost its digits.',
  became_date: 'A spreadsheet turned the value into a date.',
  not_whole_number: 'The value is not a whole number.',
  out_of_range: 'The number is outside what is possible.',
  reading_too_long: 'The reading has more digits than the meter.',
  end_below_start: 'The end reading is below the start reading.',
  debt_too_small: 'The debts are too small to be rupiah.',
  debt_negative: 'The debts are stored as negative, which would make them credit.',
  bad_phone: 'The value is not one complete phone number.',
  unknown_status: 'The status is unknown.',
  unknown_tariff: 'The tariff is unknown or no longer in use.',
  no_tariff: 'Rows name no tariff, and no tariffId was given.',
  repeated_number: 'The customer number is repeated.',
};
export type ListProblemCode = keyof typeof LIST_PROBLEMS;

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
  code: z.enum(Object.keys(LIST_PROBLEMS) as ListProblemCode[]),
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
