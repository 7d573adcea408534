import type { Column } from './strip';

/** One way to read the columns as black wheels followed, perhaps, by red ones. */
export interface Spelling {
  black: { digit: number; column: Column }[];
  /** Red digits are no part of the reading, but the first one drives the last black wheel. */
  firstRed?: Column;
  probability: number;
}

/** A spelling so far, with its probability split by whether the latest column was between wheels. */
interface Prefix extends Omit<Spelling, 'probability'> {
  key: string;
  betweenWheels: number;
  onWheel: number;
}

const BEAM_WIDTH = 12;
const NEGLIGIBLE = 1e-3;
const FEWEST_BLACK_WHEELS = 4;
const MOST_BLACK_WHEELS = 6;

function total(prefix: Prefix): number {
  return prefix.betweenWheels + prefix.onWheel;
}

export function redShare(column: Column): number {
  return column.red.reduce((sum, share) => sum + share, 0);
}

function continuations(prefix: Prefix, column: Column): Prefix[] {
  const { key, black, firstRed } = prefix;
  const red = redShare(column);
  if (firstRed) return [{ ...prefix, betweenWheels: total(prefix) * (column.blank + red), onWheel: 0 }];

  const latest = black.at(-1)?.digit;
  const stillOnWheel = latest === undefined ? 0 : prefix.onWheel * column.black[latest]!;
  const next: Prefix[] = [
    { ...prefix, betweenWheels: total(prefix) * column.blank, onWheel: stillOnWheel },
    { key: `${key}.`, black, firstRed: column, betweenWheels: total(prefix) * red, onWheel: 0 },
  ];
  column.black.forEach((share, digit) => {
    if (share < NEGLIGIBLE) return;
    // The same digit again is a new wheel only after a gap.
    const onWheel = share * (digit === latest ? prefix.betweenWheels : total(prefix));
    next.push({ key: `${key}${digit}`, black: [...black, { digit, column }], betweenWheels: 0, onWheel });
  });
  return next;
}

function likeliestFirst(prefixes: Prefix[]): Prefix[] {
  return prefixes.sort((a, b) => total(b) - total(a));
}

/** Sums the prefixes that spell the same thing, keeping the columns of the likeliest. */
function merged(prefixes: Prefix[]): Prefix[] {
  const byKey = new Map<string, Prefix>();
  for (const prefix of likeliestFirst(prefixes)) {
    const twin = byKey.get(prefix.key);
    if (twin) {
      twin.betweenWheels += prefix.betweenWheels;
      twin.onWheel += prefix.onWheel;
    } else {
      byKey.set(prefix.key, prefix);
    }
  }
  return [...byKey.values()];
}

/**
 * A CTC prefix beam search. Spellings that no counter could show are dropped without sharing out their
 * probability, so a strip that mostly reads as nonsense stays unsure.
 */
export function spellWheels(columns: Column[]): Spelling[] {
  let beam: Prefix[] = [{ key: '', black: [], betweenWheels: 1, onWheel: 0 }];
  for (const column of columns) {
    const grown = beam.flatMap((prefix) => continuations(prefix, column));
    beam = likeliestFirst(merged(grown)).slice(0, BEAM_WIDTH);
  }
  return beam
    .filter(
      (prefix) => prefix.black.length >= FEWEST_BLACK_WHEELS && prefix.black.length <= MOST_BLACK_WHEELS,
    )
    .filter((prefix) => total(prefix) > 0)
    .map((prefix) => ({ black: prefix.black, firstRed: prefix.firstRed, probability: total(prefix) }));
}
