import type { SendStatus } from '@core/api/bills';
import type { Unreachable } from '@core/api/messages';
import { v7 as newId } from 'uuid';
import type { Row } from '../../db/tables';
import type { Tx, View } from '../../scope';

export const SEND_JOB = 'send-messages';

export type Recipient = Pick<Row<'customers'>, 'id' | 'whatsapp' | 'optedOutAt'>;

export interface Outgoing {
  kind: 'bill' | 'correction' | 'receipt';
  to: Recipient;
  billId?: string;
  paymentId?: string;
}

export function whyUnreachable({ utility }: View, to: Recipient): Unreachable | null {
  if (to.whatsapp === '') return 'no_number';
  if (to.optedOutAt !== null) return 'opted_out';
  return utility.hasWhatsapp ? null : 'not_set_up';
}

/** The send status that a bill gets when it is handed to `enqueueMessages`. */
export function sendStatusFor(tx: Tx, to: Recipient): Extract<SendStatus, 'queued' | 'not_sent'> {
  return whyUnreachable(tx, to) ? 'not_sent' : 'queued';
}

/** Saves messages with the change that causes them. Those who cannot be reached now get none, now or later. */
export async function enqueueMessages(tx: Tx, messages: readonly Outgoing[]): Promise<void> {
  const rows = messages
    .filter(({ to }) => sendStatusFor(tx, to) === 'queued')
    .map(({ kind, to, billId, paymentId }) => ({
      id: newId(),
      kind,
      customerId: to.id,
      billId: billId ?? null,
      paymentId: paymentId ?? null,
      nextAttemptAt: tx.now,
      createdAt: tx.now,
    }));
  await tx.insertMany('messages', rows);
  if (rows.length > 0) tx.wake(SEND_JOB);
}
