import type { OutputOf } from '@core/api/endpoint';
import type { getRound, RoundEntry, RoundPage } from '@core/api/round';
import { addDays, BACKDATE_DAYS } from '@core/period';
import { receiptNumber } from '@core/receipt-number';
import { v7 } from 'uuid';
import type { Scope, Tx, View } from '../../scope';
import { toStanding } from '../ledger/standings';

type Changes = Pick<RoundPage, 'items' | 'removed' | 'next' | 'mark' | 'isWhole'>;
type Position = { revision: number; customerId?: string };

/** A phone that stays away for longer fetches the whole round again. */
const MARK_DAYS = 45;

async function receiptsByCustomer(
  { db, today }: View,
  customerIds: string[],
): Promise<Map<string, string[]>> {
  const receipts = new Map(customerIds.map((id): [string, string[]] => [id, []]));
  if (customerIds.length === 0) return receipts;
  const payments = await db
    .selectFrom('payments')
    .select(['id', 'customerId'])
    .where('customerId', 'in', customerIds)
    .where('createdAt', '>=', addDays(today, -BACKDATE_DAYS))
    .execute();
  for (const { id, customerId } of payments) receipts.get(customerId)?.push(receiptNumber(id));
  return receipts;
}

async function lastErasures({ db }: View): Promise<Map<string, string>> {
  const erasures = await db
    .selectFrom('erasures')
    .select(['subjectId', 'erasedAt'])
    .orderBy('erasedAt')
    .execute();
  return new Map(erasures.map(({ subjectId, erasedAt }) => [subjectId, erasedAt]));
}

async function newMark(tx: Tx): Promise<string> {
  const id = v7();
  await tx.db.deleteFrom('roundMarks').where('createdAt', '<', addDays(tx.today, -MARK_DAYS)).execute();
  await tx.insertMany('roundMarks', [{ id, revision: tx.utility.revision, createdAt: tx.now }]);
  return id;
}

/** In the order of change, so that a customer who changes between two pages comes again on a later one. */
async function pageAfter(tx: Tx, after: Position, limit: number): Promise<Omit<Changes, 'isWhole'>> {
  const rows = await tx.db
    .selectFrom('standings')
    .innerJoin('customers', 'customers.id', 'standings.customerId')
    .innerJoin('meters', 'meters.customerId', 'standings.customerId')
    .selectAll('customers')
    .select(['standings.revision', 'balance', 'account', 'state'])
    .where((eb) =>
      after.customerId
        ? eb(
            eb.refTuple('standings.revision', 'standings.customerId'),
            '>',
            eb.tuple(after.revision, after.customerId),
          )
        : eb('standings.revision', '>', after.revision),
    )
    .orderBy('standings.revision')
    .orderBy('standings.customerId')
    .limit(limit)
    .execute();

  const receipts = await receiptsByCustomer(
    tx,
    rows.map(({ id }) => id),
  );
  const wipes = await lastErasures(tx);
  const items: RoundEntry[] = [];
  const removed: string[] = [];
  for (const row of rows) {
    // An erased customer stays on the phone only for as long as there is a debt to collect.
    if (row.deletedAt !== null || (row.erasedAt !== null && row.balance <= 0)) removed.push(row.id);
    else
      items.push({
        ...row,
        standing: toStanding(row.account, row.state),
        receipts: receipts.get(row.id) ?? [],
        wipedAt: wipes.get(row.id) ?? null,
      });
  }
  const last = rows.length === limit ? rows.at(-1) : undefined;
  if (last) return { items, removed, next: `${last.revision}_${last.id}`, mark: null };
  return { items, removed, next: null, mark: await newMark(tx) };
}

/** The customers who changed since a mark, or all of them if this database never gave that mark out. */
export async function changesSince(
  scope: Scope,
  query: OutputOf<typeof getRound, 'query'>,
): Promise<Changes> {
  const { since = '', cursor, limit } = query;
  const mark = await scope.db
    .selectFrom('roundMarks')
    .select('revision')
    .where('id', '=', since)
    .executeTakeFirst();
  if (mark && !cursor) {
    const changed = scope.db.selectFrom('standings').select('revision').where('revision', '>', mark.revision);
    if (!(await changed.limit(1).executeTakeFirst())) {
      return { items: [], removed: [], next: null, mark: since, isWhole: false };
    }
  }
  const [revision = mark?.revision ?? -1, customerId] = cursor?.split('_') ?? [];
  // Under the lock, so that a customer's balance and the receipts said to be in it are of the same moment.
  const page = await scope.write((tx) => pageAfter(tx, { revision: Number(revision), customerId }, limit));
  return { ...page, isWhole: !mark };
}
