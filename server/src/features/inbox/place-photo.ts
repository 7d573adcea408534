import type { SavedReading } from '@core/api/readings';
import type { Refusal } from '@core/refusal';
import { v7 as newId } from 'uuid';
import type { Row } from '../../db/tables';
import type { Tx } from '../../scope';
import { HOUR_MS, shifted } from '../channels/time';
import { enqueueReply, type ReplyKind } from '../messages/replies';
import { recordResidentReading } from '../readings/record-resident-reading';
import type { Inbound } from './intake';
import { customersWithNumber, updateInbound } from './records';
import { isSecondCopy } from './repeats';

type Placing = Partial<
  Pick<Inbound, 'state' | 'reason' | 'refusalCode' | 'readingId' | 'suggestedCustomerId'>
> & {
  reply: ReplyKind | null;
};

/** What the sender is told of a reading. When its bill goes to them, that is answer enough. */
export function replyTo(reading: SavedReading, customer: Row<'customers'>, sender: string): ReplyKind | null {
  if (reading.reviewReasons.includes('held')) return 'held';
  if (reading.state !== 'confirmed') return 'in_review';
  if (customer.whatsapp !== sender) return 'recorded';
  return customer.optedOutAt ? 'recorded_stopped' : null;
}

async function placeUnmatched(tx: Tx, message: Inbound, isShared: boolean): Promise<Placing> {
  const saidBefore = await tx.db
    .selectFrom('inbound')
    .select('suggestedCustomerId')
    .where('fromNumber', '=', message.fromNumber)
    .where('id', '<', message.id)
    .where('receivedAt', '>', shifted(message.receivedAt, -HOUR_MS))
    .where('intent', '=', 'text')
    .orderBy('id', 'desc')
    .executeTakeFirst();
  // The reply is the same whether or not a number they gave exists, so a stranger learns nothing by guessing.
  return {
    state: 'new',
    reason: isShared ? 'shared_number' : 'unknown_sender',
    suggestedCustomerId: message.suggestedCustomerId ?? saidBefore?.suggestedCustomerId ?? null,
    reply: 'ask_customer_no',
  };
}

async function placeMatched(
  tx: Tx,
  message: Inbound,
  customer: Row<'customers'>,
  photo: Row<'photos'>,
  isOldPhoto: boolean,
): Promise<Placing> {
  const { receivedAt: takenAt, fromNumber } = message;
  if (photo.ocrValue === null) return { state: 'matched', reason: 'unreadable', reply: 'unreadable' };
  if (customer.status !== 'active') return { state: 'matched', reason: 'inactive', reply: 'in_review' };
  if (await isSecondCopy(tx, photo, takenAt))
    return { state: 'rejected', reason: 'replaced', reply: 'repeated' };

  const reading = await recordResidentReading(tx, {
    id: newId(),
    customerId: customer.id,
    value: photo.ocrValue,
    photoKey: photo.id,
    takenAt,
    doubts: isOldPhoto ? ['repeated_photo'] : [],
  });
  await closeEarlierTries(tx, message, customer.id);
  const state = reading.state === 'confirmed' ? 'converted' : 'matched';
  return { state, readingId: reading.id, reply: replyTo(reading, customer, fromNumber) };
}

/** The blurred tries that came before a usable photo no longer need the manager. */
async function closeEarlierTries(tx: Tx, message: Inbound, customerId: string): Promise<void> {
  await tx.db
    .updateTable('inbound')
    .set({ state: 'rejected', reason: 'replaced' })
    .where('customerId', '=', customerId)
    .where('state', '=', 'matched')
    .where('reason', 'in', ['unreadable', 'refused'])
    .where('id', '<', message.id)
    .execute();
}

interface Judged {
  photo: Row<'photos'>;
  isOldPhoto: boolean;
  /** The ledger's answer to an earlier try, which was rolled back. */
  refusal?: Refusal;
}

/** Puts a stored photo in the Inbox, makes it a reading if it can be one, and tells the sender what happens next. */
export async function placePhoto(
  tx: Tx,
  message: Inbound,
  { photo, isOldPhoto, refusal }: Judged,
): Promise<void> {
  const customers = await customersWithNumber(tx, message.fromNumber);
  const customer = customers.length === 1 ? customers.find(({ id }) => id === photo.customerId) : undefined;
  let placing: Placing;
  if (!customer) placing = await placeUnmatched(tx, message, customers.length > 1);
  else if (refusal)
    placing = { state: 'matched', reason: 'refused', refusalCode: refusal.code, reply: 'in_review' };
  else placing = await placeMatched(tx, message, customer, photo, isOldPhoto);

  const { reply, ...changes } = placing;
  await updateInbound(tx, message.id, { ...changes, photoKey: photo.id, customerId: customer?.id ?? null });
  if (reply) await enqueueReply(tx, message.fromNumber, reply);
}
