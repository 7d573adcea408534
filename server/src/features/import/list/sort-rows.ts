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

/** What a row holds, as far as that tells what kind of row it is. */
interface Contents {
  name?: string;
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

/**
 * Tells customers from the other lines of a book. A row that might be a customer counts as one, so
 * that it is refused for what it lacks and never dropped.
 */
export function sortRows(table: Table, layout: Layout): SortedRows {
  const customers: Row[] = [];
  const skipped: Row[] = [];
  const totals: number[] = [];
  let debtSoFar = 0;
  for (const row of table.rows) {
    const contents = contentsOf(row, table, layout);
    const followsCustomer = row === table.rows[0] || row.number - 1 === customers.at(-1)?.number;
    const isTotal = isTotalsRow(row, contents, debtSoFar);
    if (isTotal) totals.push(contents.debt);
    if (!isTotal && isCustomerRow(row, contents, followsCustomer)) {
      customers.push(row);
      debtSoFar += contents.debt;
    } else if (!contents.isNumbered || contents.name !== undefined || isTotal) {
      // What is left out here is a ruled line that was numbered ahead and never filled in.
      skipped.push(row);
    }
  }
  return { customers, skipped, statedDebt: totals.length === 1 && totals[0] !== 0 ? totals[0] : undefined };
}

function contentsOf(row: Row, { header }: Table, { single, readings }: Layout): Contents {
  const cell = (column: Column | undefined): Cell | undefined =>
    column && !isNothing(row.cells[column.index]) ? row.cells[column.index] : undefined;
  const number = cell(single.customerNo)?.text ?? '';
  const counter = header.columns.find(({ meaning }) => meaning?.kind === 'customerNo');
  const debt = readDebt(cell(single.openingBalance));
  const isFigure = (value: unknown): boolean => typeof value === 'number' && value !== 0;
  const isLabel = (text = ''): boolean => /\p{L}/u.test(text) && !TOTAL.test(text);
  return {
    name: cell(single.name)?.text,
    isNumbered: /\d/.test(number) && !/ \p{L}{3,} /u.test(number) && !TOTAL.test(number),
    isCounted: /^\d+\.?$/.test(cell(counter)?.text ?? ''),
    hasDetails: isLabel(cell(single.tariff)?.text) || /\d/.test(cell(single.meterNo)?.text ?? ''),
    hasFigures:
      isFigure(debt) ||
      readings.some((column) => isFigure(readCount(cell(column)))) ||
      /^\+?[\d -]{9,16}$/.test(cell(single.whatsapp)?.text ?? ''),
    debt: typeof debt === 'number' ? debt : 0,
  };
}

function isTotalsRow(row: Row, contents: Contents, debtSoFar: number): boolean {
  const { name, isNumbered, hasDetails, hasFigures, debt } = contents;
  if (isNumbered && name !== undefined) return !hasDetails && /^(total|jumlah)$/i.test(name);
  if (name !== undefined && TOTAL.test(name)) return !hasDetails || /^\w+:?$/.test(name);
  if (name !== undefined && !/^\d+( \w+)?$/.test(name)) return false;
  const isLabelled = filledCells(row).some(({ text }) => TOTAL.test(text));
  return isLabelled || (!isNumbered && !hasDetails && hasFigures && debt === debtSoFar);
}

function isCustomerRow(row: Row, contents: Contents, followsCustomer: boolean): boolean {
  const { name, isNumbered, isCounted, hasDetails, hasFigures } = contents;
  if (hasFigures || (isNumbered && (name !== undefined || hasDetails))) return true;
  if (name === undefined) return false;
  if (isCounted) return true;
  const cells = filledCells(row);
  if (cells.length > 3) return true;
  return followsCustomer && !SECTION.test(name) && !cells.some(({ text }) => CLOSING.test(text));
}
