import type { Tx } from '../../scope';
import { enqueueReply, type ReplyKind } from '../messages/replies';
import { resend } from '../messages/resend';
import { recordDeletionRequest } from '../privacy/deletion-requests';
import { erase } from '../privacy/erasures';
import type { Inbound } from './intake';
import { customersWithNumber } from './records';

async function setOptOut(tx: Tx, number: string, optedOutAt: string | null): Promise<{ id: string }[]> {
  return tx.db
    .updateTable('customers')
    .set({ optedOutAt })
    .where('whatsapp', '=', number)
    .where('optedOutAt', optedOutAt ? 'is' : 'is not', null)
    .returning('id')
    .execute();
}

/** They missed whatever was issued meanwhile, so they get their newest bill if it is unpaid. */
async function resume(tx: Tx, number: string): Promise<void> {
  const resumed = await setOptOut(tx, number, null);
  if (!(await enqueueReply(tx, number, 'resumed')) || !tx.utility.hasWhatsapp) return;
  for (const { id } of resumed) {
    const newest = await tx.db
      .selectFrom('bills')
      .select(['id', 'remaining', 'sendStatus'])
      .where('customerId', '=', id)
      .where('status', '<>', 'void')
      .orderBy('period', 'desc')
      .executeTakeFirst();
    if (newest && newest.remaining > 0 && newest.sendStatus === 'not_sent') await resend(tx, newest.id);
  }
}

/** A customer's request goes to the manager. What a stranger left in the Inbox has no books behind it, and just goes. */
async function askToErase(tx: Tx, number: string): Promise<void> {
  const customers = await customersWithNumber(tx, number);
  for (const { id } of customers) await recordDeletionRequest(tx, id, 'whatsapp');
  if (customers.length > 0) {
    await enqueueReply(tx, number, 'erasure_requested');
    return;
  }

  const items = await tx.db
    .selectFrom('inbound')
    .select('id')
    .where('fromNumber', '=', number)
    .where('intent', '=', 'photo')
    .where('customerId', 'is', null)
    .execute();
  for (const { id } of items) await erase(tx, 'inbox_item', id);
  tx.wake('erasures');
  await enqueueReply(tx, number, 'erased_stranger');
}

/** Any other text may be the customer number that the sender was asked for. */
async function takeAnswer(tx: Tx, { fromNumber, suggestedCustomerId }: Inbound): Promise<ReplyKind> {
  const waiting = await tx.db
    .selectFrom('inbound')
    .select(['id', 'suggestedCustomerId'])
    .where('fromNumber', '=', fromNumber)
    .where('state', '=', 'new')
    .orderBy('id', 'desc')
    .execute();
  // Someone with two meters sends a photo and its number, then the next; a second answer mends the first.
  const answered = waiting.find((photo) => photo.suggestedCustomerId === null) ?? waiting[0];
  if (!answered) return 'help';
  if (suggestedCustomerId) {
    await tx.db.updateTable('inbound').set({ suggestedCustomerId }).where('id', '=', answered.id).execute();
  }
  return 'customer_no_noted';
}

/** Acts on anything that is not a photo. */
export async function answerText(tx: Tx, message: Inbound): Promise<void> {
  const { intent, fromNumber } = message;
  if (intent === 'erase') return askToErase(tx, fromNumber);
  if (intent === 'resume') {
    await resume(tx, fromNumber);
  } else if (intent === 'stop') {
    await setOptOut(tx, fromNumber, tx.now);
    await enqueueReply(tx, fromNumber, 'stopped');
  } else {
    await enqueueReply(tx, fromNumber, intent === 'text' ? await takeAnswer(tx, message) : 'unsupported');
  }
}
