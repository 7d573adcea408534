import { z } from 'zod';
import { listColumnSchema, listNoticeSchema, listProblemSchema } from '../customer-list';
import { endpoint } from './endpoint';
import { id, text } from './fields';
import { exportLanguage } from './reports';

export const ImportResult = z.object({
  /** New customers. */
  created: z.int(),
  /** Customers with no reading, bill or payment yet whose details the file changes. */
  mended: z.int(),
  /** Customers who are there already and stay as they are. */
  kept: z.int(),
  /** The opening balances of everyone in the file, added up. */
  totalDebt: z.int(),
  /** The first month for which the new customers will be billed. */
  firstPeriod: z.string(),
  columns: z.array(listColumnSchema),
  /** The workbook's sheets that hold customers. */
  sheets: z.array(z.string()),
  notices: z.array(listNoticeSchema),
});
export type ImportResult = z.infer<typeof ImportResult>;

/** What a `list_has_problems` refusal carries. `rows` holds the first 200 problems. */
export const ImportRefusal = ImportResult.pick({ columns: true, sheets: true }).extend({
  rows: z.array(listProblemSchema.extend({ message: z.string() })),
  problemCount: z.int(),
});
export type ImportRefusal = z.infer<typeof ImportRefusal>;

export const importCustomers = endpoint({
  method: 'POST',
  path: '/customers/import',
  access: 'manager',
  summary: 'Add customers from a CSV or xlsx file, all or none. With `preview=1` nothing is saved',
  query: z.object({ preview: z.stringbool().optional() }),
  upload: z.object({
    /** For rows that name no tariff. */
    tariffId: id.optional(),
    /** Read only this sheet of a workbook. */
    sheet: text(100).optional(),
  }),
  response: ImportResult,
});

export const getImportTemplate = endpoint({
  method: 'GET',
  path: '/customers/import/template',
  access: 'manager',
  summary: 'A blank customer list to fill in',
  query: z.object({ language: exportLanguage }),
  produces: 'text/csv; charset=utf-8',
});
