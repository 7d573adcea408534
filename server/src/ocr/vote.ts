import { respectCarry } from './carry';
import { spellWheels } from './spell-wheels';
import type { Column } from './strip';

export interface Verdict {
  value: number;
  probability: number;
  /** The place of each black wheel along the window, in the first view that shows this value. */
  blackWheels: number[];
}

/** The likeliest value over several views of one counter; null when none shows a possible reading. */
export function vote(views: Column[][]): Verdict | null {
  const spellings = views.flatMap(spellWheels);
  const verdicts = new Map<number, Verdict>();
  for (const spelling of spellings) {
    for (const { value, probability } of respectCarry(spelling)) {
      const verdict = verdicts.get(value) ?? {
        value,
        probability: 0,
        blackWheels: spelling.black.map(({ column }) => column.place),
      };
      verdict.probability += probability / views.length;
      verdicts.set(value, verdict);
    }
  }
  return [...verdicts.values()].sort((a, b) => b.probability - a.probability)[0] ?? null;
}
