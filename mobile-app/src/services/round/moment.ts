import { BACKDATE_DAYS, type Day, dayOf } from '@core/period';

import type { Copy } from './copy';

const DAY_MS = 86_400_000;

export type Moment = {
  /** What an item is stamped with. */
  instant: string;
  /** The utility's day, by which the phone names months and previews bills. */
  day: Day;
  isClockWrong: boolean;
};

/**
 * The time for a reading or a payment. The copy knows one true time, its last refresh. A clock that is a little
 * before that is moved up to it. One that is far off is not believed here, and the server will replace its stamp.
 */
export function momentOf(clock: Date, { now, utility }: Pick<Copy, 'now' | 'utility'>): Moment {
  const leadMs = clock.getTime() - Date.parse(now);
  const isFarOff = Math.abs(leadMs) > BACKDATE_DAYS * DAY_MS;
  const believed = isFarOff || leadMs < 0 ? new Date(now) : clock;
  return {
    instant: (isFarOff ? clock : believed).toISOString(),
    day: dayOf(believed, utility.timezone),
    isClockWrong: isFarOff || leadMs < -DAY_MS,
  };
}
