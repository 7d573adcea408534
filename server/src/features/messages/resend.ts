import type { ResponseOf } from '@core/api/endpoint';
import type { getBillMessage, getOutbox } from '@core/api/messages';
import type { Period } from '@core/period';
import { Refusal } from '@core/refusal';
import type { SelectQueryBuilder } from 'kysely';
import type { Row, UtilityTables } from '../../db/tables';
import { found } from '../../http/errors';
import type { Tx, View } from '../../scope';
import { whatsappAccountOf } from '../channels/credentials';
import { DAY_MS, shifted } from '../channels/time';
import { loadSubjects, wordBill, type Addressee } from './compose';
import { enqueueMessages, SEND_JOB, whyUnreachable, type Recipient } from './enqueue';

async function findBill(view: View, id: string): Promise<{ bill: Row<'bills'>; customer: Addressee }> {
  const bill = found(await view.db.selectFrom('bills').selectAll().where('id', '=', id).executeTakeFirst());
  const { customers } = await loadSubjects(view, [{ customerId: bill.customerId }]);
  return { bill, customer: found(customers.get(bill.customerId)) };
}

export async function billMessage(
  view: View,
  site: string | null,
  billId: string,
): Promise<ResponseOf<typeof getBillMessage>> {
  const { bill, customer } = await findBill(view, billId);
  const { readings } = await loadSubjects(view, [{ billId }]);
  const last = await view.db
    .selectFrom('messages')
    .selectAll()
    .where('customerId', '=', customer.id)
    .where('billId', '=', billId)
    .where('kind', '<>', 'receipt')
    .orderBy('id', 'desc')
    .executeTakeFirst();
  const letterhead = { utilityName: view.utility.name, site, customer };
  return {
    to: customer.whatsapp,
    text: wordBill(letterhead, 'bill', bill, readings.get(bill.readingId)).text,
    unreachable: whyUnreachable(view, customer),
    problem: last?.problem ?? null,
    problemCode: last?.problemCode ?? null,
    nextAttemptAt: last?.status === 'queued' && last.problem ? last.nextAttemptAt : null,
  };
}

/** Has messages that wait out a fault tried now. Those that may be on their way already are left alone. */
export async function hurryMessages(tx: Tx, billIds?: string[]): Promise<void> {
  await tx.db
    .updateTable('messages')
    .set({ nextAttemptAt: tx.now })
    .where('status', '=', 'queued')
    .where('problem', 'in', ['account', 'retry', 'daily_limit'])
    .$if(billIds !== undefined, (query) => query.where('billId', 'in', billIds ?? []))
    .execute();
  tx.wake(SEND_JOB);
}

export async function resend(tx: Tx, billId: string): Promise<void> {
  const { bill, customer } = await findBill(tx, billId);
  const unreachable = whyUnreachable(tx, customer);
  if (unreachable) throw new Refusal(unreachable === 'not_set_up' ? 'whatsapp_off' : unreachable);
  if (bill.status === 'void') throw new Refusal('bill_void');
  if (bill.sendStatus === 'queued') return hurryMessages(tx, [billId]);
  await enqueueMessages(tx, [{ kind: 'bill', to: customer, billId }]);
  await tx.db.updateTable('bills').set({ sendStatus: 'queued' }).where('id', '=', billId).execute();
}

/** Says how many bills were queued again. */
export async function retryFailed(tx: Tx, period: Period): Promise<number> {
  if (!tx.utility.hasWhatsapp) throw new Refusal('whatsapp_off');
  const failed = await tx.db
    .updateTable('bills')
    .set({ sendStatus: 'queued' })
    .where('period', '=', period)
    .where('sendStatus', '=', 'failed')
    .returning(['id', 'customerId', 'status'])
    .execute();
  const customers = await tx.db.selectFrom('customers').select(['id', 'whatsapp', 'optedOutAt']).execute();
  const reachable = new Map<string, Recipient>(
    customers.filter((customer) => !whyUnreachable(tx, customer)).map((customer) => [customer.id, customer]),
  );

  const outgoing = [];
  for (const { id, customerId, status } of failed) {
    const to = status === 'void' ? undefined : reachable.get(customerId);
    if (to) outgoing.push({ kind: 'bill' as const, to, billId: id });
    else await tx.db.updateTable('bills').set({ sendStatus: 'not_sent' }).where('id', '=', id).execute();
  }
  await enqueueMessages(tx, outgoing);
  await hurryMessages(tx);
  return outgoing.length;
}

/** The messages that a fault in the account, or WhatsApp's own restraint, is keeping back. */
export function pausedMessages({ db }: View): SelectQueryBuilder<UtilityTables, 'messages', object> {
  return db.selectFrom('messages').where('status', '=', 'queued').where('problem', 'in', ['account', 'hold']);
}

export async function outboxOf(view: View, period: Period): Promise<ResponseOf<typeof getOutbox>> {
  const waiting = await view.db
    .selectFrom('messages')
    .leftJoin('bills', 'bills.id', 'messages.billId')
    .select(['problem', 'problemCode', 'nextAttemptAt', 'billId', 'bills.period'])
    .where('messages.status', '=', 'queued')
    .where('problem', 'in', ['daily_limit', 'account', 'hold'])
    .orderBy('nextAttemptAt')
    .execute();
  const billCount = (rows: typeof waiting): number => new Set(rows.map(({ billId }) => billId)).size;
  const allDeferred = waiting.filter(({ problem }) => problem === 'daily_limit');
  const deferred = allDeferred.filter((row) => row.period === period);
  const paused = waiting.filter((row) => row.problem !== 'daily_limit' && row.period === period);

  const dailyLimit = (await whatsappAccountOf(view))?.dailyLimit ?? Infinity;
  const moreDays = Math.max(0, Math.ceil(billCount(allDeferred) / dailyLimit) - 1);
  const nextAt = deferred[0]?.nextAttemptAt;
  return {
    deferred: nextAt
      ? { count: billCount(deferred), nextAt, lastAt: shifted(nextAt, moreDays * DAY_MS) }
      : null,
    paused: paused[0]
      ? { count: billCount(paused), code: paused[0].problemCode ?? '', nextAt: paused[0].nextAttemptAt }
      : null,
  };
}
