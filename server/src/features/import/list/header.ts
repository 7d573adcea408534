import { filledCells, type Row } from '../file/sheet';
import { DOUBTFUL, type Meaning, meaningOf } from './headings';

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
  /** Whether the next row is the header's second line. */
  takesNext: boolean;
  /** How many columns were understood. */
  score: number;
}

const isUnderstood = (meaning: Meaning | undefined): boolean =>
  meaning !== undefined && (meaning.rank > DOUBTFUL || meaning.kind === 'charge');

/**
 * Reads `rows[at]` as a table's header, if it is one. Books often put a wide heading over narrow
 * ones ("Stand meter" over "Awal" and "Akhir"), so the lines above and below are tried with it.
 */
export function headerAt(rows: Row[], at: number): Header | undefined {
  const row = rows[at];
  const name = row?.cells.findIndex((cell) => cell && meaningOf(cell.text)?.kind === 'name') ?? -1;
  if (!row || name < 0) return undefined;

  const [above, below] = [rows[at - 1], rows[at + 1]];
  let best = join(undefined, row);
  let takesNext = false;
  if (above?.number === row.number - 1 && !above.cells[name]) {
    const joined = join(above, row);
    if (score(joined) > score(best)) best = joined;
  }
  if (below && isSecondLine(below, row, name)) {
    const joined = join(row, below);
    takesNext = score(joined) >= score(best);
    if (takesNext) best = joined;
  }
  const kinds = new Set(
    best.filter(({ meaning }) => isUnderstood(meaning)).map(({ meaning }) => meaning?.kind),
  );
  return kinds.size >= 2
    ? { columns: best, row, nameHeading: row.cells[name]?.text, takesNext, score: score(best) }
    : undefined;
}

function isSecondLine(row: Row, first: Row, name: number): boolean {
  const under = row.cells[name]?.text;
  const cells = filledCells(row);
  return (
    row.number === first.number + 1 &&
    cells.length >= 2 &&
    (under === undefined || meaningOf(`${first.cells[name]?.text} ${under}`)?.kind === 'name') &&
    cells.every((cell) => cell.isDate === true || /\p{L}/u.test(cell.text))
  );
}

function score(columns: Column[]): number {
  return columns.filter(({ meaning }) => isUnderstood(meaning)).length;
}

/** A wide heading is stored in its leftmost cell, and reaches as far as narrow ones stand under it. */
function join(upper: Row | undefined, lower: Row): Column[] {
  const columns: Column[] = [];
  let wide: string | undefined;
  for (let index = 0; index < Math.max(upper?.cells.length ?? 0, lower.cells.length); index += 1) {
    const own = upper?.cells[index]?.text;
    const narrow = lower.cells[index]?.text;
    wide = narrow === undefined ? undefined : (own ?? wide);
    const whole = [own ?? wide, narrow].filter(Boolean).join(' ');
    if (whole === '') continue;
    const together = meaningOf(whole);
    const alone = wide && narrow && !isUnderstood(together) ? meaningOf(narrow) : undefined;
    columns.push(
      alone && narrow
        ? { index, heading: narrow, meaning: alone }
        : { index, heading: whole, meaning: together },
    );
  }
  return columns;
}
