import type { AlertSource } from '../dashboard/alert-source';
import { isHeld, reasonsOf } from './records';

/** Oldest month first, since confirming a later one closes those before it. */
export const readingsToReview: AlertSource = {
  isForOfficers: true,
  async find({ db }) {
    const readings = await db
      .selectFrom('readings')
      .select(['id', 'customerId', 'period', 'reviewReasons', 'takenAt as since'])
      .where('state', '=', 'pending_review')
      .orderBy('period')
      .orderBy('takenAt')
      .orderBy('id')
      .execute();
    return readings
      .filter((reading) => !isHeld(reading))
      .map((reading) => ({
        ...reading,
        kind: 'reading_review',
        readingId: reading.id,
        reviewReasons: reasonsOf(reading),
      }));
  },
};
