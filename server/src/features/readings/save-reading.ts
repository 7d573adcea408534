import type { SavedReading } from '@core/api/readings';
import type { BillBasis } from '@core/ledger/account';
import type { ReviewReason } from '@core/meter/review';
import type { Usage } from '@core/meter/usage';
import { flag } from '../../db/tables/columns';
import type { Tx } from '../../scope';
import { billReading } from '../billing/bill-reading';
import { settleCustomer } from '../ledger/settle-customer';
import type { StandingCustomer } from '../ledger/standings';
import { findSavedReading, isHeld, type ReadingRow } from './records';

/** What was seen, by whom and when. The rest of a reading is the verdict on it. */
export type Observation = Omit<ReadingRow, keyof Usage | 'state' | 'reviewReasons' | 'rollover'>;

export interface Verdict {
  usage: Usage;
  /** With none, the reading is confirmed. */
  reviewReasons: ReviewReason[];
}

/** Rejects what this reading takes the place of: any other of its month, and photos held for earlier months. */
async function rejectReplaced(tx: Tx, reading: Observation, isConfirmed: boolean): Promise<void> {
  const others = await tx.db
    .selectFrom('readings')
    .select(['id', 'period', 'state', 'reviewReasons'])
    .where('customerId', '=', reading.customerId)
    .where('id', '!=', reading.id)
    .where('state', '!=', 'rejected')
    .where((eb) => eb('period', '=', reading.period).or('state', '=', 'pending_review'))
    .execute();
  // The only confirmed reading that can be here is a held photo that the run used.
  const ids = others
    .filter((other) =>
      other.period === reading.period
        ? isConfirmed || other.state === 'pending_review'
        : isConfirmed && other.period < reading.period && isHeld(other),
    )
    .map((other) => other.id);
  if (ids.length > 0)
    await tx.db.updateTable('readings').set({ state: 'rejected' }).where('id', 'in', ids).execute();
}

/** Stores a judged reading, new or not, and bills it if it is confirmed. Every reading ends up here. */
export async function saveReading(
  tx: Tx,
  customer: StandingCustomer,
  observation: Observation,
  { usage, reviewReasons }: Verdict,
  basis: Exclude<BillBasis, 'not_read'> = 'read',
): Promise<SavedReading> {
  const isConfirmed = reviewReasons.length === 0;
  const { id, customerId, period, value, photoKey, source, ocrValue, ocrConfidence } = observation;
  const { note, takenBy, takenAt, reviewedBy, reviewedAt } = observation;
  const row: ReadingRow = {
    ...{ id, customerId, period, value, photoKey, source, ocrValue, ocrConfidence },
    ...{ note, takenBy, takenAt, reviewedBy, reviewedAt },
    ...usage,
    rollover: flag(value < usage.previousValue && usage.usageM3 > usage.carriedM3),
    state: isConfirmed ? 'confirmed' : 'pending_review',
    reviewReasons: JSON.stringify(reviewReasons),
  };
  await rejectReplaced(tx, observation, isConfirmed);
  await tx.insertMany('readings', [row], { key: 'id', action: 'replace' });
  if (isConfirmed) await billReading(tx, customer, row, basis);
  await settleCustomer(tx, customerId);
  return findSavedReading(tx, id);
}
