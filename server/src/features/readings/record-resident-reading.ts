import type { SavedReading } from '@core/api/readings';
import type { ReviewReason } from '@core/meter/review';
import { addMonths, dayOf, periodOf } from '@core/period';
import { closedReason, judgeReading } from '@core/standing';
import type { Tx } from '../../scope';
import { findUnerasedCustomer } from '../ledger/standings';
import { attachPhoto } from './attach-photo';
import { findPhoto } from '../media/records';
import { saveReading } from './save-reading';

export interface ResidentReading {
  id: string;
  customerId: string;
  value: number;
  photoKey: string;
  /** When the photo arrived. */
  takenAt: string;
  /** Reasons for review that only the inbox knows of. */
  doubts?: ReviewReason[];
  /** The manager has looked at the photo, so it needs no further review. */
  isVouched?: boolean;
}

/**
 * A reading from a resident's photo. If its month is already read, it is held for the next and bills nothing now.
 * One that cannot be right is refused before anything is written.
 */
export async function recordResidentReading(tx: Tx, reading: ResidentReading): Promise<SavedReading> {
  const { id, customerId, value, photoKey, takenAt, doubts = [], isVouched = false } = reading;
  const customer = await findUnerasedCustomer(tx, customerId);
  const takenOn = dayOf(takenAt, tx.utility.timezone);
  const isHeld = closedReason(customer, tx.utility, periodOf(takenOn)) === 'already_read';
  const { ocrValue = null, ocrConfidence = null } = (await findPhoto(tx, photoKey)) ?? {};
  const observation = {
    id,
    customerId,
    value,
    photoKey,
    ocrValue,
    ocrConfidence,
    takenAt,
    source: 'whatsapp' as const,
    period: addMonths(periodOf(takenOn), isHeld ? 1 : 0),
    note: '',
    takenBy: null,
    reviewedBy: isVouched ? (tx.user?.id ?? null) : null,
    reviewedAt: isVouched ? tx.now : null,
  };
  const judged = judgeReading(customer, tx.utility, { ...observation, takenOn, rollover: false });
  const reviewReasons = isVouched ? [] : [...judged.reviewReasons, ...doubts];
  if (isHeld) reviewReasons.push('held');
  await attachPhoto(tx, customerId, photoKey);
  return saveReading(tx, customer, observation, { usage: judged.usage, reviewReasons });
}
