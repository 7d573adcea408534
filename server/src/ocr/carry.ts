import { redShare, type Spelling } from './spell-wheels';
import type { Column } from './strip';

export interface Possibility {
  value: number;
  probability: number;
}

/** The wheels settled so far, from the right, and what the leftmost of them is doing to its neighbour. */
interface Settled extends Possibility {
  /** The chance that it is read as a 9 on its way out, so that its neighbour has not turned yet. */
  aboutToCarry: number;
  /** The chance that it is read as a 0 on its way in, so that its neighbour has turned. */
  justCarried: number;
}

const NEGLIGIBLE = 1e-4;

function drivenBy(firstRed: Column | undefined): Pick<Settled, 'aboutToCarry' | 'justCarried'> {
  if (!firstRed) return { aboutToCarry: 0, justCarried: 0 };
  const red = redShare(firstRed);
  return {
    aboutToCarry: (firstRed.red[9]! / red) * firstRed.leaving[9]!,
    justCarried: (firstRed.red[0]! / red) * firstRed.arriving[0]!,
  };
}

function settle(driver: Settled, seen: number, column: Column, place: number): Settled[] {
  const leaving = column.leaving[seen]!;
  const arriving = column.arriving[seen]!;
  const ahead = arriving * driver.aboutToCarry;
  const behind = leaving * driver.justCarried;
  const option = (digit: number, share: number, isLeaving: number, isArriving: number): Settled => ({
    value: driver.value + digit * 10 ** place,
    probability: driver.probability * share,
    aboutToCarry: digit === 9 ? isLeaving : 0,
    justCarried: digit === 0 ? isArriving : 0,
  });
  return [
    option(seen, 1 - ahead - behind, leaving, arriving),
    option((seen + 9) % 10, ahead, 1, 0),
    option((seen + 1) % 10, behind, 0, 1),
  ].filter(({ probability }) => probability > NEGLIGIBLE);
}

/**
 * The values that a spelling can stand for. Wheels that roll together must be read on the same side of
 * the turn: half-way from 39 to 40 may be read as either, and never as 49 or 30.
 */
export function respectCarry(spelling: Spelling): Possibility[] {
  let options: Settled[] = [{ value: 0, probability: spelling.probability, ...drivenBy(spelling.firstRed) }];
  [...spelling.black].reverse().forEach(({ digit, column }, place) => {
    options = options.flatMap((driver) => settle(driver, digit, column, place));
  });
  return options;
}
