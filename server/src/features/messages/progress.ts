import type { Updateable } from 'kysely';
import type { Row, UtilityTables } from '../../db/tables';
import type { Tx, View } from '../../scope';
import { afterOutcome, type Outcome } from './outcome';

export type Message = Row<'messages'>;
export type Changes = Updateable<UtilityTables['messages']>;

export function attemptIdOf(message: Message): string {
  return `${message.id}:${message.attempts + 1}`;
}

/** The ids of those messages that a newer one about the same bill has replaced. */
export async function replacedAmong({ db }: View, messages: readonly Message[]): Promise<Set<string>> {
  const ofBills = messages.filter(({ billId, kind }) => billId !== null && kind !== 'receipt');
  if (ofBills.length === 0) return new Set();
  const newest = await db
    .selectFrom('messages')
    .select((eb) => eb.fn.max('id').as('id'))
    .where(
      'customerId',
      'in',
      ofBills.map(({ customerId }) => customerId),
    )
    .where(
      'billId',
      'in',
      ofBills.map(({ billId }) => billId),
    )
    .where('kind', '<>', 'receipt')
    .groupBy('billId')
    .execute();
  const current = new Set(newest.map(({ id }) => id));
  return new Set(ofBills.map(({ id }) => id).filter((id) => !current.has(id)));
}

/** Saves changes to messages, like ones together. A bill shows the status of its newest message. */
export async function saveProgress(tx: Tx, updates: readonly [Message, Changes][]): Promise<void> {
  const groups = new Map<string, { changes: Changes; messages: Message[] }>();
  for (const [message, changes] of updates) {
    const key = JSON.stringify(changes);
    const group = groups.get(key) ?? { changes, messages: [] };
    group.messages.push(message);
    groups.set(key, group);
  }
  for (const { changes, messages } of groups.values()) {
    await tx.db
      .updateTable('messages')
      .set(changes)
      .where(
        'id',
        'in',
        messages.map(({ id }) => id),
      )
      .execute();
    if (!changes.status) continue;
    const replaced = await replacedAmong(tx, messages);
    const billIds = messages.flatMap(({ id, kind, billId }) =>
      billId && kind !== 'receipt' && !replaced.has(id) ? [billId] : [],
    );
    if (billIds.length === 0) continue;
    await tx.db.updateTable('bills').set({ sendStatus: changes.status }).where('id', 'in', billIds).execute();
  }
}

/** Applies news of attempts, in order. News of a message that this utility never sent is ignored. */
export async function recordOutcomes(
  tx: Tx,
  news: readonly (Outcome & { attemptId: string })[],
): Promise<void> {
  const reports = news.flatMap((outcome) => {
    const [, id, attempt] = /^([\w-]{36}):(\d{1,6})$/.exec(outcome.attemptId) ?? [];
    return id ? [{ id, attempt: Number(attempt), outcome }] : [];
  });
  if (reports.length === 0) return;
  const rows = await tx.db
    .selectFrom('messages')
    .selectAll()
    .where(
      'id',
      'in',
      reports.map(({ id }) => id),
    )
    .execute();
  const updates = new Map(rows.map((row): [string, [Message, Changes]] => [row.id, [row, {}]]));
  for (const { id, attempt, outcome } of reports) {
    const [message, changes] = updates.get(id) ?? [];
    if (!message || !changes) continue;
    const change = afterOutcome(message, attempt, outcome, tx.now);
    Object.assign(message, change);
    Object.assign(changes, change);
  }
  const changed = [...updates.values()].filter(([, changes]) => changes.status);
  await saveProgress(tx, changed);
  await pauseBehind(
    tx,
    changed.map(([message]) => message),
  );
}

/** A fault in the account or in a template would fail every message like it, so they all wait with the first. */
async function pauseBehind(tx: Tx, messages: readonly Message[]): Promise<void> {
  const paused = messages.filter(({ problem }) => problem === 'account');
  for (const { kind, problem, problemCode, nextAttemptAt } of new Map(
    paused.map((m) => [m.kind, m]),
  ).values()) {
    await tx.db
      .updateTable('messages')
      .set({ problem, problemCode, nextAttemptAt })
      .where('status', '=', 'queued')
      .where('kind', '=', kind)
      .where('nextAttemptAt', '<=', tx.now)
      .execute();
  }
}
