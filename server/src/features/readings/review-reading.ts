import type { OutputOf } from '@core/api/endpoint';
import type { confirmReading, SavedReading } from '@core/api/readings';
import { Refusal } from '@core/refusal';
import { judgeReading } from '@core/standing';
import type { Tx } from '../../scope';
import { settleCustomer } from '../ledger/settle-customer';
import { isManager } from '../ledger/staff';
import { findUnerasedCustomer } from '../ledger/standings';
import { findReading, findSavedReading, reasonsOf, sightingOf, type ReadingRow } from './records';
import { saveReading } from './save-reading';

type Confirmation = OutputOf<typeof confirmReading, 'body'>;

/** Only the officer who stood at the meter, only when the photo alone is in doubt, and only by typing the digits. */
function assertOfficerMayConfirm(tx: Tx, reading: ReadingRow, { value, rollover }: Confirmation): void {
  const isOnlyUnsure = reasonsOf(reading).every((reason) => reason === 'low_confidence');
  if (!isOnlyUnsure || rollover || reading.takenBy !== tx.user?.id) throw new Refusal('forbidden');
  if (value === undefined) throw new Refusal('forbidden', { field: 'value' });
}

/** Usage is worked out again, since an earlier month may have been confirmed meanwhile. */
export async function confirmPending(tx: Tx, id: string, confirmation: Confirmation): Promise<SavedReading> {
  const reading = await findReading(tx, id);
  const { value = reading.value, rollover = reading.rollover === 1 } = confirmation;
  // A repeat, after a double tap or a lost reply.
  if (reading.state === 'confirmed' && reading.value === value) return findSavedReading(tx, id);
  if (reading.state !== 'pending_review') throw new Refusal('not_pending');
  if (!isManager(tx)) assertOfficerMayConfirm(tx, reading, confirmation);
  if (reading.period > tx.thisMonth) throw new Refusal('reading_held');

  const customer = await findUnerasedCustomer(tx, reading.customerId);
  const sighting = { ...sightingOf(reading, tx.utility.timezone), value, rollover };
  const judged = judgeReading(customer, tx.utility, { ...reading, ...sighting });
  const reviewReasons = isManager(tx)
    ? []
    : judged.reviewReasons.filter((reason) => reason !== 'low_confidence');
  const reviewed = { ...reading, value, reviewedBy: tx.user?.id ?? null, reviewedAt: tx.now };
  return saveReading(tx, customer, reviewed, { usage: judged.usage, reviewReasons });
}

export async function rejectPending(tx: Tx, id: string): Promise<SavedReading> {
  const reading = await findReading(tx, id);
  if (reading.state === 'confirmed') throw new Refusal('not_pending');
  await tx.db
    .updateTable('readings')
    .set({ state: 'rejected', reviewedBy: tx.user?.id, reviewedAt: tx.now })
    .where('id', '=', id)
    .where('state', '=', 'pending_review')
    .execute();
  await settleCustomer(tx, reading.customerId);
  return findSavedReading(tx, id);
}
