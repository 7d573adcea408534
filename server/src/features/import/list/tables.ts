import { filledCells, type Row, type Sheet } from '../file/sheet';
import { type Header, headerAt } from './header';

/** A header and the rows under it. */
export interface Table {
  sheet: Sheet;
  header: Header;
  rows: Row[];
}

/** Titles and letterheads end well before this many filled rows. */
const MAX_TITLE_ROWS = 40;

export function firstHeader(rows: Row[]): { header: Header; at: number } | undefined {
  for (let at = 0; at < Math.min(rows.length, MAX_TITLE_ROWS); at += 1) {
    const header = headerAt(rows, at);
    if (header) return { header, at };
  }
  return undefined;
}

/** A sheet's tables. A book repeats its header on each page or hamlet, not always in the same order. */
export function findTables(sheet: Sheet): Table[] {
  const tables: Table[] = [];
  const first = firstHeader(sheet.rows);
  for (let at = first?.at ?? Infinity; at < sheet.rows.length; at += 1) {
    const row = sheet.rows[at];
    if (!row) continue;
    const table = tables.at(-1);
    const header = !table || mayRepeat(table.header, row) ? headerAt(sheet.rows, at) : undefined;
    if (header) {
      tables.push({ sheet, header, rows: [] });
      at += header.linesBelow;
    } else if (table && (table.rows.length > 0 || !numbersTheColumns(row))) {
      table.rows.push(row);
    }
  }
  return tables;
}

/** Spares nearly every row the full search for a header. */
function mayRepeat({ nameHeading }: Header, row: Row): boolean {
  return row.cells.some((cell) => cell && (cell.text === nameHeading || /^n ?a ?m ?[ae]\b/i.test(cell.text)));
}

/** Office tables put "1 2 3 4" or "(1) (2) (3)" under their headings. */
function numbersTheColumns(row: Row): boolean {
  const cells = filledCells(row);
  return (
    cells.length >= 3 &&
    cells.every(({ text }, at) => /^[(-]?(\d+) ?(\)|=.*|\(.*)?$/.exec(text)?.[1] === String(at + 1))
  );
}
