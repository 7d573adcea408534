import type { OutputOf } from '@core/api/endpoint';
import type { createReading, SavedReading } from '@core/api/readings';
import { believedTime, dayOf } from '@core/period';
import { Refusal } from '@core/refusal';
import { judgeReading, periodFor } from '@core/standing';
import { claimId } from '../../requests';
import type { Tx } from '../../scope';
import { actorId, assertManager } from '../ledger/staff';
import { findUnerasedCustomer } from '../ledger/standings';
import { attachPhoto } from './attach-photo';
import { saveReading } from './save-reading';

/** A reading taken by staff, at the meter or from a phone's queue. */
export async function recordReading(
  tx: Tx,
  body: OutputOf<typeof createReading, 'body'>,
): Promise<SavedReading> {
  const { id, customerId, value, source, rollover = false, askManager } = body;
  await claimId(tx, 'reading', body, customerId);
  const customer = await findUnerasedCustomer(tx, customerId);
  if (rollover) assertManager(tx, 'rollover');

  const takenAt = believedTime(body.takenAt, new Date(tx.now)).toISOString();
  const takenOn = dayOf(takenAt, tx.utility.timezone);
  const observation = {
    id,
    customerId,
    value,
    source,
    takenAt,
    period: periodFor(takenOn, body.period),
    note: body.note ?? '',
    takenBy: await actorId(tx, body.onBehalfOf),
    reviewedBy: null,
    reviewedAt: null,
    ...(await attachPhoto(tx, customerId, body.photoKey ?? null)),
  };
  const verdict = judgeReading(customer, tx.utility, { ...observation, takenOn, rollover, askManager });
  if (source === 'manual' && !observation.photoKey && !observation.note) {
    throw new Refusal('note_required', { field: 'note' });
  }
  return saveReading(tx, customer, observation, verdict);
}
