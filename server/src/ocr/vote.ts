import { respectCarry } from './carry';
import { spellWheels, type Spelling } from './spell-wheels';
import type { Column } from './strip';

export interface Verdict {
  value: number;
  probability: number;
  /** The place of each black wheel along the window, in the first view that shows this value. */
  blackWheels: number[];
}

/**
 * With no red wheels, a last wheel caught half-way may fairly be read as either digit, and the next
 * reading makes up the difference. This is how far a spelling, `step` away, supports a value in that way.
 */
function halfWaySupport({ black, firstRed }: Spelling, step: number): number {
  const { digit, column } = black.at(-1)!;
  if (firstRed || Math.abs(step) !== 1) return 0;
  return step === 1 ? column.leaving[digit]! : column.arriving[digit]!;
}

/** The likeliest value over several views of one counter; null when none shows a possible reading. */
export function vote(views: Column[][]): Verdict | null {
  const ballots = views
    .flatMap(spellWheels)
    .flatMap((spelling) => respectCarry(spelling).map((possibility) => ({ ...possibility, spelling })));
  const totals = new Map<number, number>();
  for (const { value, probability } of ballots) totals.set(value, (totals.get(value) ?? 0) + probability);
  const highest = Math.max(...totals.values());
  const winner = ballots.find(({ value }) => totals.get(value) === highest);
  if (!winner) return null;

  const halfWay = ballots.reduce(
    (sum, { value, probability, spelling }) =>
      sum + probability * halfWaySupport(spelling, winner.value - value),
    0,
  );
  return {
    value: winner.value,
    probability: (highest + halfWay) / views.length,
    blackWheels: winner.spelling.black.map(({ column }) => column.place),
  };
}
