import type { ListField, ListProblem } from '@core/customer-list';
import { type Cell, columnLetter, type Row } from '../file/sheet';
import type { Column } from './header';
import { DOUBTFUL } from './headings';
import { isNothing, readStatus } from './values';

/** Which column gives which field. */
export interface Layout {
  /** Every field but the address and the readings has at most one column. */
  single: Partial<Record<ListField, Column>>;
  /** Joined into one address, left to right. */
  address: Column[];
  /** Oldest first; a customer starts from the last one that is filled in. */
  readings: Column[];
  /** Columns of money that no field takes. */
  charges: Column[];
  problems: ListProblem[];
}

const SINGLE_FIELDS = [
  'customerNo',
  'name',
  'whatsapp',
  'meterNo',
  'meterDigits',
  'tariff',
  'status',
  'openingBalance',
] as const;

export function describe(column: Column): { column: string; letter: string } {
  return { column: column.heading, letter: columnLetter(column.index) };
}

/** Decides between columns that claim the same field, and names those it cannot decide between. */
export function chooseLayout(columns: Column[], rows: Row[]): Layout {
  const problems: ListProblem[] = [];
  const valuesOf = ({ index }: Column): Cell[] =>
    rows.map((row) => row.cells[index]).filter((cell): cell is Cell => !isNothing(cell));
  const isUsed = ({ index }: Column): boolean => rows.some((row) => !isNothing(row.cells[index]));
  const claiming = (kind: string, doubtful = false): Column[] =>
    columns.filter(({ meaning }) => meaning?.kind === kind && (meaning.rank === DOUBTFUL) === doubtful);

  function best(field: ListField): Column | undefined {
    const all = claiming(field);
    const used = all.length > 1 ? all.filter(isUsed) : all;
    const [first, second] = used.toSorted((a, b) => (b.meaning?.rank ?? 0) - (a.meaning?.rank ?? 0));
    // Either of two phones reaches the customer, whereas two debts or readings differ in what is owed.
    if (first && second && first.meaning?.rank === second.meaning?.rank && field !== 'whatsapp') {
      problems.push({ code: 'two_columns', field, ...describe(second), other: first.heading });
    }
    return first ?? all[0];
  }

  const single: Layout['single'] = Object.fromEntries(SINGLE_FIELDS.map((field) => [field, best(field)]));
  // "Status" may just as well say who has paid.
  if (
    single.status &&
    isUsed(single.status) &&
    !valuesOf(single.status).some((cell) => typeof readStatus(cell) === 'string')
  ) {
    delete single.status;
  }

  const months = claiming('initialReading');
  const readings = (isRunOfMonths(months) ? months : [best('earlierReading'), best('initialReading')]).filter(
    (column) => column !== undefined,
  );

  for (const column of claiming('meter').filter(isUsed)) {
    const isNumber = single.meterNo ? false : readings.length > 0 || holdsSerialNumbers(valuesOf(column));
    if (isNumber) single.meterNo = column;
    else if (readings.length === 0 && (single.meterNo || holdsReadings(valuesOf(column))))
      readings.push(column);
    else problems.push({ code: 'unclear_column', field: 'initialReading', ...describe(column) });
  }

  const hasEndReading = readings.some(({ meaning }) => meaning?.kind !== 'earlierReading');
  const unclear = [
    ...(hasEndReading
      ? []
      : claiming('initialReading', true).filter((column) => valuesOf(column).some(isFigure))),
    ...(single.openingBalance ? [] : claiming('openingBalance', true).filter(isUsed)),
  ];
  for (const column of unclear) {
    const field = column.meaning?.kind === 'openingBalance' ? 'openingBalance' : 'initialReading';
    problems.push({ code: 'unclear_column', field, ...describe(column) });
  }
  if (!single.customerNo) problems.push({ code: 'missing_column', field: 'customerNo' });

  const charges = [
    ...claiming('charge'),
    ...claiming('openingBalance'),
    ...claiming('openingBalance', true),
  ].filter((column) => column !== single.openingBalance && isUsed(column));
  return { single, address: claiming('address'), readings, charges, problems };
}

/** "Stand Okt", "Stand Nov", "Stand Des": only then is the rightmost column surely the newest. */
function isRunOfMonths(columns: Column[]): boolean {
  const months = columns.map(({ meaning }) => meaning?.month ?? NaN);
  return months.length > 1 && months.every((month, at) => month === ((months[0] ?? NaN) + at) % 12);
}

const isFigure = (cell: Cell): boolean => /^[\d.,]+$/.test(cell.text);

function holdsSerialNumbers(cells: Cell[]): boolean {
  return cells.every(({ text }) => /^\p{L}|[-/]|\d{7}/u.test(text));
}

/** No meter's serial number is 0 or is written with a thousands separator. */
function holdsReadings(cells: Cell[]): boolean {
  return cells.some(({ text }) => /^(0|\d{1,3}[.,]\d{3})$/.test(text));
}

/** The field that each used column gives. */
export function fieldsByColumn({ single, address, readings }: Layout): Map<Column, ListField> {
  const fields = new Map<Column, ListField>();
  for (const field of SINGLE_FIELDS) if (single[field]) fields.set(single[field], field);
  for (const column of address) fields.set(column, 'address');
  for (const column of readings)
    fields.set(column, column === readings.at(-1) ? 'initialReading' : 'earlierReading');
  return fields;
}
