import { foldText } from '@core/customer-text';
import { believedTime } from '@core/period';
import { createHash } from 'node:crypto';
import { v7 as newId } from 'uuid';
import type { Row } from '../../db/tables';
import type { InboundContent, ReceivedMessage } from '../../gateways/whatsapp/webhook';
import type { Tx } from '../../scope';

export const INBOX_JOB = 'read-inbox';

export type Inbound = Row<'inbound'>;

/** A command is the whole message, so that "air berhenti sejak pagi" stops nobody's bills. */
const COMMANDS = new Map<string, Inbound['intent']>([
  ['stop', 'stop'],
  ['berhenti', 'stop'],
  ['mulai', 'resume'],
  ['start', 'resume'],
  ['hapus data', 'erase'],
  ['hapusdata', 'erase'],
]);
const POLITE_WORDS = new Set(['tolong', 'mohon', 'saya', 'ya', 'pak', 'bu']);

function intentOf(content: InboundContent): Inbound['intent'] {
  if (content.type !== 'text') return content.type;
  const words = foldText(content.text).match(/[\p{L}\p{N}]+/gu) ?? [];
  return COMMANDS.get(words.filter((word) => !POLITE_WORDS.has(word)).join(' ')) ?? 'text';
}

const MAX_ANSWER_LENGTH = 120;
const MAX_PADDED_DIGITS = 8;

/** The customer that a short text names: by itself, as one of its words, or with its leading zeros left off. */
async function customerNamedIn({ db }: Tx, content: InboundContent): Promise<string | null> {
  if (content.type === 'unsupported') return null;
  const text = foldText(content.type === 'text' ? content.text : content.caption).replaceAll('\0', '');
  if (text === '' || text.length > MAX_ANSWER_LENGTH) return null;
  const words = text.split(/[\s:,#]+/).map((word) => word.replace(/^no\.|[.!?]+$/g, ''));
  const padded = words
    .filter((word) => /^\d+$/.test(word))
    .flatMap((word) =>
      Array.from({ length: MAX_PADDED_DIGITS }, (_, index) => word.padStart(index + 1, '0')),
    );
  const customers = await db
    .selectFrom('customers')
    .select(['id', 'customerKey'])
    .where('customerKey', 'in', [...new Set([text, ...words, ...padded])])
    .where('erasedAt', 'is', null)
    .execute();
  for (const keys of [[text], words, padded]) {
    const named = customers.filter(({ customerKey }) => keys.includes(customerKey ?? ''));
    if (named.length > 0) return named.length === 1 ? (named[0]?.id ?? null) : null;
  }
  return null;
}

/** Stores what each message asks for, and none of its words. A message that was stored before is skipped. */
export async function storeInbound(tx: Tx, messages: readonly ReceivedMessage[]): Promise<string[]> {
  const rows = [];
  for (const { id, from, sentAt, content } of messages) {
    const intent = intentOf(content);
    rows.push({
      id: newId(),
      messageHash: createHash('sha256').update(`${tx.utility.id} ${id}`).digest('base64url'),
      fromNumber: from,
      intent,
      mediaId: content.type === 'photo' ? content.mediaId : null,
      suggestedCustomerId:
        intent === 'photo' || intent === 'text' ? await customerNamedIn(tx, content) : null,
      nextAttemptAt: tx.now,
      receivedAt: believedTime(sentAt, new Date(tx.now)).toISOString(),
    });
  }
  await tx.insertMany('inbound', rows, { key: 'messageHash', action: 'skip' });
  if (rows.length > 0) tx.wake(INBOX_JOB);
  return rows.map(({ id }) => id);
}
