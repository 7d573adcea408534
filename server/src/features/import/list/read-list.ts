import { LIST_LIMITS, type ListColumn } from '@core/customer-list';
import { foldText } from '@core/customer-text';
import { readCsv } from '../file/read-csv';
import { readWorkbook } from '../file/read-workbook';
import { brief, columnLetter, filledCells, type Row, type Sheet, UnusableFile } from '../file/sheet';
import { inTurns } from '../in-turns';
import { checkDebts, checkTotal } from './check-debts';
import { Findings } from './findings';
import type { Column } from './header';
import { COUNTER } from './headings';
import { chooseLayout, describe, fieldsByColumn, type Layout } from './layout';
import { customerReader, type ListedCustomer } from './read-customer';
import { sortRows, type SortedRows } from './sort-rows';
import { findTables, firstHeader, type Table } from './tables';

export interface CustomerList {
  customers: ListedCustomer[];
  columns: ListColumn[];
  /** The workbook's sheets that hold a list of customers, whether or not they were read. */
  sheets: string[];
  findings: Findings;
}

type ReadTable = Table & SortedRows & { layout: Layout };

/** Reads a treasurer's CSV or xlsx file, or only its sheet `onlySheet`. It knows nothing of the utility. */
export async function readList(bytes: Buffer, onlySheet?: string): Promise<CustomerList> {
  const list: CustomerList = { customers: [], columns: [], sheets: [], findings: new Findings() };
  try {
    const sheets = await readSheets(bytes);
    const found = sheets.flatMap(findTables);
    if (found.length === 0) throw new UnusableFile({ code: 'no_header' });
    const tables = found.map(understand).filter(({ customers }) => customers.length > 0);
    list.sheets = [...new Set(tables.flatMap(({ sheet }) => sheet.name ?? []))];
    const chosen =
      onlySheet === undefined
        ? withoutSideLists(tables)
        : tables.filter(({ sheet }) => sheet.name === onlySheet);
    const count = chosen.reduce((sum, { customers }) => sum + customers.length, 0);
    if (count === 0) throw new UnusableFile({ code: 'no_customers' });
    if (count > LIST_LIMITS.rows) throw new UnusableFile({ code: 'too_many_rows' });

    const used = new Set(chosen.map(({ sheet }) => sheet));
    for (const sheet of sheets) {
      if (sheet.rows.length > 0 && !used.has(sheet))
        list.findings.notice({ code: 'sheet_skipped', sheet: sheet.name });
    }
    const seenHeadings = new Set<string>();
    for (const table of chosen) await readTable(table, list, seenHeadings);
    refuseRepeatedNumbers(list);
    checkDebts(list.customers, list.findings);
    const unread = list.customers.filter(({ initialReading }) => initialReading === undefined).length;
    if (unread > 0) list.findings.notice({ code: 'no_reading', amount: unread });
  } catch (error) {
    if (!(error instanceof UnusableFile)) throw error;
    list.findings.refuse(error.problem);
  }
  return list;
}

async function readSheets(bytes: Buffer): Promise<Sheet[]> {
  const signature = bytes.toString('hex', 0, 4);
  if (signature === '504b0304') return readWorkbook(bytes);
  // Both the xls of Excel 97 and a workbook with a password start this way.
  if (signature === 'd0cf11e0') throw new UnusableFile({ code: 'old_workbook' });
  return [readCsv(bytes, (rows) => firstHeader(rows)?.header.score ?? 0)];
}

function understand(table: Table): ReadTable {
  const layout = chooseLayout(table.header.columns, table.rows);
  return { ...table, layout, ...sortRows(table, layout) };
}

/** A workbook has a sheet for each hamlet, but also lists of staff or payments, which have no readings. */
function withoutSideLists(tables: ReadTable[]): ReadTable[] {
  const weight = ({ layout: { readings, single } }: ReadTable): number =>
    (readings.length > 0 ? 2 : 0) + ((single.customerNo?.meaning?.rank ?? 0) > COUNTER ? 1 : 0);
  const heaviest = tables.reduce((most, table) => Math.max(most, weight(table)), 0);
  const sheets = new Set(
    tables.filter((table) => weight(table) >= Math.min(heaviest, 2)).map(({ sheet }) => sheet),
  );
  return tables.filter(({ sheet }) => sheets.has(sheet));
}

async function readTable(table: ReadTable, list: CustomerList, seenHeadings: Set<string>): Promise<void> {
  const { header, layout, customers, skipped, statedDebt } = table;
  const { findings } = list;
  const sheet = table.sheet.name;
  const fields = fieldsByColumn(layout);
  for (const column of withUnheaded(table)) {
    const field = fields.get(column) ?? null;
    const key = `${field}:${column.heading || column.index}`;
    if (seenHeadings.has(key)) continue;
    seenHeadings.add(key);
    const example = customers.find(({ cells }) => cells[column.index])?.cells[column.index]?.text ?? '';
    list.columns.push({
      letter: columnLetter(column.index),
      heading: brief(column.heading),
      field,
      example: brief(example),
    });
    if (layout.charges.includes(column)) findings.notice({ code: 'charge_ignored', ...describe(column) });
    if (field === 'customerNo' && column.meaning?.rank === COUNTER)
      findings.notice({ code: 'counter_as_number', ...describe(column) });
  }
  for (const problem of layout.problems) findings.refuse({ ...problem, sheet, row: header.row.number });
  if (layout.problems.length > 0) return;

  const read: ListedCustomer[] = [];
  const readCustomer = customerReader(table, layout, findings.refuse);
  for await (const rows of inTurns(customers)) read.push(...rows.map(readCustomer));
  for (const customer of read) list.customers.push(customer);
  for (const row of skipped)
    findings.notice({ code: 'row_skipped', sheet, row: row.number, value: summary(row) });
  if (statedDebt !== undefined) checkTotal(read, statedDebt, findings);
}

/** A column that has values and no heading is ignored too, and the preview should say so. */
function withUnheaded({ header: { columns }, customers }: ReadTable): Column[] {
  const indexes = new Set(columns.map(({ index }) => index));
  for (const { cells } of customers) cells.forEach((cell, index) => cell && indexes.add(index));
  return [...indexes]
    .sort((a, b) => a - b)
    .map((index) => columns.find((column) => column.index === index) ?? { index, heading: '' });
}

function refuseRepeatedNumbers({ customers, findings }: CustomerList): void {
  const firsts = new Map<string, ListedCustomer>();
  for (const customer of customers.filter(({ customerNo }) => customerNo !== '')) {
    const key = foldText(customer.customerNo);
    const first = firsts.get(key)?.placeOf('customerNo');
    if (!first) {
      firsts.set(key, customer);
      continue;
    }
    const place = customer.placeOf('customerNo');
    const isSameSheet = first.sheet === place.sheet;
    findings.refuse({
      code: isSameSheet ? 'repeated_number' : 'sheets_repeat',
      field: 'customerNo',
      ...place,
      value: brief(customer.customerNo),
      other: isSameSheet ? String(first.row) : first.sheet,
    });
    // With a sheet for each month every customer repeats, and one message says it all.
    if (!isSameSheet) return;
  }
}

const summary = (row: Row): string =>
  brief(
    filledCells(row)
      .map(({ text }) => text)
      .join(' '),
  );
