import { closedReason, judgeReading } from '@core/standing';
import type { Tx } from '../../scope';
import { findCustomer } from '../ledger/standings';
import { reasonsOf, sightingOf, type ReadingRow } from './records';
import { saveReading } from './save-reading';

/** The month is over and nothing newer came: the held photo is billed if plausible, and otherwise goes to review. */
export async function releaseHeldPhoto(tx: Tx, reading: ReadingRow): Promise<void> {
  const customer = await findCustomer(tx, reading.customerId);
  if (closedReason(customer, tx.utility, reading.period)) return;
  const attempt = { ...reading, ...sightingOf(reading, tx.utility.timezone), askManager: true };
  const judged = judgeReading(customer, tx.utility, attempt);
  const reviewReasons = reading.reviewedAt
    ? judged.reviewReasons.filter((reason) => reason === 'below_previous')
    : [...judged.reviewReasons, ...reasonsOf(reading).filter((reason) => reason === 'repeated_photo')];
  await saveReading(tx, customer, reading, { usage: judged.usage, reviewReasons }, 'held_photo');
}
