import type { ResponseOf } from '@core/api/endpoint';
import type { getInboxItem, InboundMessage } from '@core/api/inbox';
import { currentValue } from '@core/meter/meter';
import { Refusal } from '@core/refusal';
import { v7 as newId } from 'uuid';
import { found } from '../../http/errors';
import type { Tx, View } from '../../scope';
import { findAnyCustomer, findUnerasedCustomer } from '../ledger/standings';
import { findPhoto, toPhoto } from '../media/records';
import { enqueueReply } from '../messages/replies';
import { attachPhoto } from '../readings/attach-photo';
import { recordResidentReading } from '../readings/record-resident-reading';
import { findReading } from '../readings/records';
import { confirmPending, rejectPending } from '../readings/review-reading';
import { replyTo } from './place-photo';
import { customersWithNumber, findItem, updateInbound } from './records';

export async function describeItem(view: View, id: string): Promise<ResponseOf<typeof getInboxItem>> {
  const item = await findItem(view, id);
  const customer = item.customerId ? await findAnyCustomer(view, item.customerId) : null;
  const reading = item.reading && (await findReading(view, item.reading.id));
  return {
    ...item,
    photo: toPhoto(found(await findPhoto(view, item.mediaKey))),
    meterNo: customer?.meterNo ?? null,
    previousValue: reading?.previousValue ?? (customer && currentValue(customer.standing.meter)),
    candidates: await customersWithNumber(view, item.sender),
  };
}

/** A photo that is held for next month has billed nothing yet, so it can still be changed. */
function assertOpen({ state, reason }: InboundMessage): void {
  if (state === 'rejected' || (state === 'converted' && reason !== 'held'))
    throw new Refusal('inbox_item_done');
}

export async function matchItem(tx: Tx, id: string, customerId: string): Promise<InboundMessage> {
  const item = await findItem(tx, id);
  await findUnerasedCustomer(tx, customerId);
  if (item.customerId === customerId) return item;
  assertOpen(item);
  if (item.reading) await rejectPending(tx, item.reading.id);
  await attachPhoto(tx, customerId, item.mediaKey);
  await updateInbound(tx, id, {
    customerId,
    state: 'matched',
    reason: 'matched_by_hand',
    refusalCode: null,
    readingId: null,
  });
  return findItem(tx, id);
}

export async function acceptItem(tx: Tx, id: string, corrected: number | undefined): Promise<InboundMessage> {
  const item = await findItem(tx, id);
  const value = corrected ?? item.reading?.value ?? item.ocrValue;
  const isHeld = item.reason === 'held';
  // A repeat, after a double tap or a lost reply.
  if (item.state === 'converted' && !isHeld && item.reading?.value === value) return item;
  assertOpen(item);
  if (!item.customerId) throw new Refusal('not_matched');
  if (value === null) throw new Refusal('invalid', { field: 'value', problem: 'required' });

  const { customerId, mediaKey: photoKey, receivedAt: takenAt } = item;
  const reading =
    item.reading && !isHeld
      ? await confirmPending(tx, item.reading.id, { value })
      : await recordResidentReading(tx, {
          id: newId(),
          customerId,
          value,
          photoKey,
          takenAt,
          isVouched: true,
        });
  const state = reading.state === 'confirmed' ? 'converted' : 'matched';
  await updateInbound(tx, id, { state, readingId: reading.id, reason: null, refusalCode: null });
  const reply = replyTo(reading, await findAnyCustomer(tx, customerId), item.sender);
  if (reply && !isHeld) await enqueueReply(tx, item.sender, reply);
  return findItem(tx, id);
}

export async function rejectItem(tx: Tx, id: string): Promise<InboundMessage> {
  const item = await findItem(tx, id);
  if (item.state === 'rejected') return item;
  assertOpen(item);
  if (item.reading) await rejectPending(tx, item.reading.id);
  await updateInbound(tx, id, { state: 'rejected', reason: null, refusalCode: null });
  const hasOptedOut = (await customersWithNumber(tx, item.sender)).some(({ optedOutAt }) => optedOutAt);
  if (!hasOptedOut) await enqueueReply(tx, item.sender, 'rejected');
  return findItem(tx, id);
}
