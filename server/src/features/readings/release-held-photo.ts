import { Refusal } from '@core/refusal';
import { closedReason, judgeReading } from '@core/standing';
import type { Tx } from '../../scope';
import { findCustomer } from '../ledger/standings';
import { reasonsOf, sightingOf, type ReadingRow } from './records';
import { rejectPending } from './review-reading';
import { saveReading, type Verdict } from './save-reading';

/** The month is over and nothing newer came: the held photo is billed if plausible, and otherwise goes to review. */
export async function releaseHeldPhoto(tx: Tx, reading: ReadingRow): Promise<void> {
  const customer = await findCustomer(tx, reading.customerId);
  if (closedReason(customer, tx.utility, reading.period)) return;
  const attempt = { ...reading, ...sightingOf(reading, tx.utility.timezone), askManager: true };
  let judged: Verdict;
  try {
    judged = judgeReading(customer, tx.utility, attempt);
  } catch (error) {
    if (!(error instanceof Refusal)) throw error;
    // What was learnt since, such as a removed meter's final reading, shows that it cannot be right.
    await rejectPending(tx, reading.id);
    return;
  }
  const reviewReasons = reading.reviewedAt
    ? judged.reviewReasons.filter((reason) => reason === 'below_previous')
    : [...judged.reviewReasons, ...reasonsOf(reading).filter((reason) => reason === 'repeated_photo')];
  await saveReading(tx, customer, reading, { usage: judged.usage, reviewReasons }, 'held_photo');
}
