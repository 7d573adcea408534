import { WINDOW_CLOSED } from '../../gateways/whatsapp/errors';
import type { OutgoingMessage } from '../../gateways/whatsapp/gateway';
import type { Tx, View } from '../../scope';
import type { SendingAccount } from '../channels/credentials';
import { DAY_MS, MINUTE_MS, shifted } from '../channels/time';
import { loadSubjects, wordBill, wordReceipt, type Subjects } from './compose';
import { openAllowance } from './daily-limit';
import { whyUnreachable } from './enqueue';
import { STATUS_WAIT_MS } from './outcome';
import { attemptIdOf, replacedAmong, saveProgress, type Changes, type Message } from './progress';
import { wordReply } from './replies';
import type { Wording } from './templates';

/** A little under WhatsApp's 24 hours, so that the window does not close on a message in flight. */
const WINDOW_MS = DAY_MS - 10 * MINUTE_MS;

/** Which of these numbers have written lately, and so may be sent free text. */
export async function openWindows({ db, now }: View, numbers: string[]): Promise<Set<string>> {
  if (numbers.length === 0) return new Set();
  const rows = await db
    .selectFrom('inbound')
    .select('fromNumber')
    .distinct()
    .where('fromNumber', 'in', numbers)
    .where('receivedAt', '>', shifted(now, -WINDOW_MS))
    .execute();
  return new Set(rows.map(({ fromNumber }) => fromNumber));
}

type Draft = Wording & { to: string };

/** Null if there is no longer anyone to tell, or anything to tell them. */
function draftOf(
  tx: Tx,
  site: string | null,
  message: Message,
  subjects: Subjects,
  isReplaced: boolean,
): Draft | null {
  const { kind, reply, toNumber } = message;
  const utilityName = tx.utility.name;
  if (kind === 'reply') return reply && toNumber ? { to: toNumber, ...wordReply(reply, utilityName) } : null;

  const customer = subjects.customers.get(message.customerId);
  if (!customer || whyUnreachable(tx, customer)) return null;
  const letterhead = { utilityName, site, customer };
  if (kind === 'receipt') {
    const payment = subjects.payments.get(message.paymentId);
    return payment && !payment.reversedAt
      ? { to: customer.whatsapp, ...wordReceipt(letterhead, payment) }
      : null;
  }

  // While a bill waits, it may be paid, voided or sent anew. Sending it then would only confuse.
  const bill = subjects.bills.get(message.billId);
  const hasWaited = message.createdAt < shifted(tx.now, -MINUTE_MS);
  const isSettled = kind === 'bill' && (customer.balance <= 0 || bill?.status === 'void');
  if (!bill || (hasWaited && (isReplaced || isSettled))) return null;
  return {
    to: customer.whatsapp,
    ...wordBill(letterhead, kind, bill, subjects.readings.get(bill.readingId)),
  };
}

/**
 * Takes the next messages that are due, words them, and marks them as on their way. If their outcome is never
 * recorded, as after a crash, they come due again only once WhatsApp has had time to post their status.
 */
export async function claimMessages(
  tx: Tx,
  account: SendingAccount | null,
  site: string | null,
  limit: number,
): Promise<OutgoingMessage[]> {
  const due = await tx.db
    .selectFrom('messages')
    .selectAll()
    .where('status', '=', 'queued')
    .where('nextAttemptAt', '<=', tx.now)
    .orderBy('nextAttemptAt')
    .orderBy('id')
    .limit(limit)
    .execute();
  if (due.length === 0) return [];

  const subjects = await loadSubjects(tx, due);
  const replaced = await replacedAmong(tx, due);
  const drafts = due.map(
    (message) => account && draftOf(tx, site, message, subjects, replaced.has(message.id)),
  );
  const windows = await openWindows(
    tx,
    drafts.flatMap((draft) => draft?.to ?? []),
  );
  const allowance = await openAllowance(
    tx,
    account?.dailyLimit ?? 0,
    due.map(({ customerId }) => customerId),
  );

  const outgoing: OutgoingMessage[] = [];
  const changesFor = (message: Message, draft: Draft | null | undefined): Changes => {
    const isFreeText = draft && windows.has(draft.to) && message.problemCode !== WINDOW_CLOSED;
    if (!draft || (!isFreeText && !draft.template))
      return { status: 'not_sent', problem: null, problemCode: null };
    if (!isFreeText && !allowance.take(message.customerId)) {
      return { problem: 'daily_limit', problemCode: null, nextAttemptAt: allowance.renewsAt };
    }
    outgoing.push({ ...draft, attemptId: attemptIdOf(message), ...(isFreeText && { template: undefined }) });
    return {
      attempts: message.attempts + 1,
      problem: null,
      problemCode: null,
      nextAttemptAt: shifted(tx.now, STATUS_WAIT_MS),
      ...(!isFreeText && { templateAt: tx.now }),
    };
  };
  await saveProgress(
    tx,
    due.map((message, index) => [message, changesFor(message, drafts[index])]),
  );
  return outgoing;
}
