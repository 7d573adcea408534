import { sum } from '@core/money';
import { filledCells, type Row } from '../file/sheet';
import { COUNTER, DOUBTFUL, type Meaning, meaningOf } from './headings';

export interface Column {
  index: number;
  heading: string;
  meaning?: Meaning;
}

export interface Header {
  columns: Column[];
  /** The row that holds the name's heading. */
  row: Row;
  nameHeading?: string;
  /** How many of the rows after `row` are part of the header. */
  linesBelow: number;
  /** Grows with each column that was understood. */
  score: number;
}

/** How far a header may reach above and below the line with the name's heading. */
const MAX_REACH = 2;

const isUnderstood = (meaning: Meaning | undefined): boolean =>
  meaning !== undefined && (meaning.rank > DOUBTFUL || meaning.kind === 'charge');

/** A bare "Nomor" counts half, since the line above may say whose number it is. */
function score(columns: Column[]): number {
  const understood = columns.map(({ meaning }) => meaning).filter(isUnderstood);
  return sum(understood, (meaning) => (meaning?.kind === 'customerNo' && meaning.rank === COUNTER ? 0.5 : 1));
}

/**
 * Reads `rows[at]` as a table's header, if it is one. Books often put a wide heading over narrow
 * ones ("Stand meter" over "Awal" and "Akhir"), so the lines above and below are tried with it.
 */
export function headerAt(rows: Row[], at: number): Header | undefined {
  const row = rows[at];
  const name = row?.cells.findIndex((cell) => cell && meaningOf(cell.text)?.kind === 'name') ?? -1;
  if (!row || name < 0) return undefined;
  const nameHeading = row.cells[name]?.text;

  let columns = join([row]);
  let last = at;
  for (
    let below = at + 1;
    below <= at + MAX_REACH && isLowerLine(rows[below], name, nameHeading);
    below += 1
  ) {
    const joined = join(rows.slice(at, below + 1));
    if (score(joined) >= score(columns)) [columns, last] = [joined, below];
  }
  for (let above = at - 1; above >= at - MAX_REACH; above -= 1) {
    if (rows[above]?.number !== row.number - (at - above) || rows[above]?.cells[name]) break;
    const joined = join(rows.slice(above, last + 1));
    if (score(joined) > score(columns)) columns = joined;
  }
  const kinds = new Set(
    columns.filter(({ meaning }) => isUnderstood(meaning)).map(({ meaning }) => meaning?.kind),
  );
  return kinds.size >= 2
    ? { columns, row, nameHeading, linesBelow: last - at, score: score(columns) }
    : undefined;
}

function isLowerLine(row: Row | undefined, name: number, nameHeading = ''): boolean {
  if (!row) return false;
  const under = row.cells[name]?.text;
  const cells = filledCells(row);
  return (
    cells.length >= 2 &&
    (under === undefined || meaningOf(`${nameHeading} ${under}`)?.kind === 'name') &&
    cells.every(({ text, isDate }) => isDate === true || /\p{L}|^20\d\d$/u.test(text))
  );
}

/** A wide heading is stored in its leftmost cell, and reaches as far as narrower ones stand under it. */
function join(lines: Row[]): Column[] {
  const columns: Column[] = [];
  let left: (string | undefined)[] = [];
  for (let index = 0; index < Math.max(...lines.map(({ cells }) => cells.length)); index += 1) {
    const own = lines.map(({ cells }) => cells[index]?.text);
    const top = own.findIndex(Boolean);
    left = own.map((text, line) => (line < top ? left[line] : text));
    if (top >= 0)
      columns.push(
        columnOf(
          index,
          left.filter((text) => text !== undefined),
        ),
      );
  }
  return columns;
}

/** The upper words may be only a title, so they are dropped until the rest is understood. */
function columnOf(index: number, words: string[]): Column {
  const readings = words.map((_, from) => {
    const heading = words.slice(from).join(' ');
    return { index, heading, meaning: meaningOf(heading) };
  });
  return readings.find(({ meaning }) => isUnderstood(meaning)) ?? readings[0] ?? { index, heading: '' };
}
