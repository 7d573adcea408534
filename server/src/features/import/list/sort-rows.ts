import { type Cell, filledCells, type Row } from '../file/sheet';
import type { Column } from './header';
import type { Layout } from './layout';
import type { Table } from './tables';
import { isNothing, readCount, readDebt } from './values';

export interface SortedRows {
  customers: Row[];
  /** Section titles, totals, notes and signatures. */
  skipped: Row[];
  /** The debt in the table's totals row, when it has exactly one. */
  statedDebt?: number;
}

const TOTAL = /^(sub|grand)?[ -]?(t ?o ?t ?a ?l|j ?u ?m ?l ?a ?h|jmlh?|sum|(di)?pindah(k?an)|rata.rata)s?\b/i;
const SECTION =
  /^(rt|rw|dusun|dsn|dukuh|blok|wilayah|kampung|kp|desa|jalur|zona|lingkungan|banjar|kelompok|golongan|daftar|data|halaman|hal)(\b|\d)/i;
const CLOSING =
  /^(mengetahui|menyetujui|diketahui|dibuat|disetujui|ketua|bendahara|sekretaris|pengelola|petugas|catatan|ket(erangan)?|nb|notes?|dicetak|printed|ttd)\b|\b20\d\d$|^[(*#]/i;
/** How sections are numbered: I, II, A, B. */
const SECTION_MARK = /^([IVX]+|[A-Z])\.?$/;

/** What a row holds, as far as that tells what kind of row it is. */
interface Contents {
  name?: string;
  number: string;
  /** Has something like a customer number, rather than a sentence in that column. */
  isNumbered: boolean;
  /** Has a number in the book's row counter. */
  isCounted: boolean;
  /** Has a tariff or a meter number; a sum under those headings is neither. */
  hasDetails: boolean;
  /** Has a phone number, or a reading or debt other than 0. */
  hasFigures: boolean;
  debt: number;
}

/** What came before a row. */
interface Setting {
  followsCustomer: boolean;
  /** Notes or signatures have begun. */
  isPastTheEnd: boolean;
}

/**
 * Tells customers from the other lines of a book. A row that might be a customer counts as one, so
 * that it is refused for what it lacks and never dropped.
 */
export function sortRows(table: Table, layout: Layout): SortedRows {
  const customers: Row[] = [];
  const skipped: Row[] = [];
  const totals: number[] = [];
  let [debtSoFar, debtAtLastTotal] = [0, 0];
  let isPastTheEnd = false;
  for (const row of table.rows) {
    const contents = contentsOf(row, table, layout);
    const followsCustomer = row === table.rows[0] || row.number - 1 === customers.at(-1)?.number;
    if (isTotalsRow(row, contents, [debtSoFar, debtSoFar - debtAtLastTotal])) {
      totals.push(contents.debt);
      debtAtLastTotal = debtSoFar;
      skipped.push(row);
    } else if (isCustomerRow(row, contents, { followsCustomer, isPastTheEnd })) {
      customers.push(row);
      debtSoFar += contents.debt;
      isPastTheEnd = false;
    } else if (contents.name !== undefined || !/^\S*\d\.?$/.test(contents.number)) {
      // A ruled line that was numbered ahead and never filled in is not worth a mention.
      skipped.push(row);
      isPastTheEnd ||= customers.length > 0 && isClosing(row);
    }
  }
  return { customers, skipped, statedDebt: totals.length === 1 && totals[0] !== 0 ? totals[0] : undefined };
}

function contentsOf(row: Row, { header }: Table, { single, readings }: Layout): Contents {
  const cell = (column: Column | undefined): Cell | undefined =>
    column && !isNothing(row.cells[column.index]) ? row.cells[column.index] : undefined;
  const textOf = (column: Column | undefined): string => cell(column)?.text ?? '';
  const isFigure = (value: unknown): boolean => typeof value === 'number' && value !== 0;
  const number = textOf(single.customerNo);
  const tariff = textOf(single.tariff);
  const debt = readDebt(cell(single.openingBalance));
  return {
    name: cell(single.name)?.text,
    number,
    isNumbered: /\d/.test(number) && !/ \p{L}{3,}( |$)/u.test(number) && !TOTAL.test(number),
    isCounted: /^\d+\.?$/.test(textOf(header.columns.find(({ meaning }) => meaning?.kind === 'customerNo'))),
    hasDetails: (/\p{L}/u.test(tariff) && !TOTAL.test(tariff)) || /^\S*\d\S*$/.test(textOf(single.meterNo)),
    hasFigures:
      isFigure(debt) ||
      readings.some((column) => isFigure(readCount(cell(column)))) ||
      /^\+?[\d -]{9,16}$/.test(textOf(single.whatsapp)),
    debt: typeof debt === 'number' ? debt : 0,
  };
}

/** A totals row says so, or has no name and a debt that is one of `sums`. */
function isTotalsRow(row: Row, contents: Contents, sums: number[]): boolean {
  const { name, isNumbered, hasDetails, hasFigures, debt } = contents;
  if (isNumbered && name !== undefined) return !hasDetails && /^(total|jumlah)$/i.test(name);
  if (name !== undefined && TOTAL.test(name)) return !hasDetails || /^\w+:?$/.test(name);
  if (name !== undefined && !/^\d+( \w+)?$/.test(name)) return false;
  const isLabelled = filledCells(row).some(({ text }) => TOTAL.test(text));
  return isLabelled || (!isNumbered && !hasDetails && hasFigures && sums.includes(debt));
}

function isClosing(row: Row): boolean {
  return filledCells(row).some(({ text }) => CLOSING.test(text));
}

function isCustomerRow(row: Row, contents: Contents, { followsCustomer, isPastTheEnd }: Setting): boolean {
  const { name, number, isNumbered, isCounted, hasDetails, hasFigures } = contents;
  if (hasFigures || (isNumbered && hasDetails)) return true;
  if (name === undefined) return false;
  const filled = filledCells(row).length;
  if (filled > 3) return true;
  if (isPastTheEnd) return filled > 2 && isNumbered;
  if (isNumbered || isCounted) return true;
  if (SECTION.test(name) || isClosing(row) || (filled === 2 && SECTION_MARK.test(number))) return false;
  return followsCustomer || /^\S+$/.test(number);
}
