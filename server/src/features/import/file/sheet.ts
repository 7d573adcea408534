import { LIST_LIMITS, type ListProblem } from '@core/customer-list';

/** One cell, as a person sees it in the spreadsheet. */
export interface Cell {
  text: string;
  /** The stored value of a workbook's numeric cell, which its format may round or pad. */
  number?: number;
  isDate?: boolean;
  /** A formula that failed, or that was never worked out. */
  isError?: boolean;
}

export interface Row {
  /** As the spreadsheet numbers it, empty rows included. */
  number: number;
  /** Empty cells are holes. */
  cells: (Cell | undefined)[];
  /** How many fields a CSV line has, empty ones included. */
  width?: number;
}

/** Cells of one column that are merged over several rows. */
interface Merge {
  column: number;
  firstRow: number;
  lastRow: number;
}

export interface Sheet {
  /** A CSV file's only sheet has none. */
  name?: string;
  /** Only the rows that hold something. */
  rows: Row[];
  merges: Merge[];
}

/** A customer's details never stand this far to the right, while stray cells do. */
export const MAX_COLUMNS = 256;

/** Room for titles, totals and signatures on top of the customers' rows. */
const SPARE_ROWS = 1_000;

/** Stops the reading of a file that cannot be used at all. */
export class UnusableFile extends Error {
  constructor(readonly problem: ListProblem) {
    super(problem.code);
  }
}

export function refuseIfTooManyRows(count: number): void {
  if (count > LIST_LIMITS.rows + SPARE_ROWS) throw new UnusableFile({ code: 'too_many_rows' });
}

/** Drops the invisible characters that come with text pasted from a phone, and evens out spaces. */
export function tidy(text: string): string {
  return text
    .replace(/(?!(?<=\p{Extended_Pictographic})\u200D)\p{Cf}/gu, '')
    .replace(/[\s\p{Cc}]+/gu, ' ')
    .trim()
    .normalize();
}

/** 0 is A, 26 is AA. */
export function columnLetter(index: number): string {
  const last = String.fromCharCode(65 + (index % 26));
  return index < 26 ? last : columnLetter(Math.floor(index / 26) - 1) + last;
}

export function filledCells(row: Row): Cell[] {
  return row.cells.filter((cell) => cell !== undefined);
}

/** Enough of a cell's text to recognise it in a message. */
export function brief(text: string): string {
  return text.slice(0, 80);
}
