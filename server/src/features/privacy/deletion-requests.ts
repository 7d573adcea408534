import type { DeletionRequest } from '@core/api/privacy';
import { v7 as newId } from 'uuid';
import type { Tx, View } from '../../scope';
import type { AlertSource } from '../dashboard/alert-source';
import type { Depth } from './personal-data';

export function findOpenRequest({ db }: View, customerId: string): Promise<DeletionRequest | undefined> {
  return db
    .selectFrom('deletionRequests')
    .selectAll()
    .where('customerId', '=', customerId)
    .where('state', '=', 'open')
    .executeTakeFirst();
}

/** Notes that a resident wants their data deleted. Asking again keeps the date of the first request. */
export async function recordDeletionRequest(
  tx: Tx,
  customerId: string,
  source: DeletionRequest['source'],
  id = newId(),
): Promise<DeletionRequest> {
  return (
    (await findOpenRequest(tx, customerId)) ??
    tx.db
      .insertInto('deletionRequests')
      .values({ id, customerId, source, state: 'open', requestedAt: tx.now })
      .returningAll()
      .executeTakeFirstOrThrow()
  );
}

/** Moves a customer's request on after an erasure. One that nobody noted beforehand was made at the office. */
export async function closeRequests(tx: Tx, customerId: string, depth: Depth): Promise<void> {
  const theirs = tx.db.updateTable('deletionRequests').where('customerId', '=', customerId);
  if (depth === 'records') {
    const { numUpdatedRows } = await theirs
      .set({ state: 'settling' })
      .where('state', 'in', ['open', 'settling'])
      .executeTakeFirstOrThrow();
    if (numUpdatedRows > 0n) return;
    await tx.db
      .insertInto('deletionRequests')
      .values({ id: newId(), customerId, source: 'office', state: 'settling', requestedAt: tx.now })
      .execute();
  } else {
    await theirs
      .set({ state: 'done', closedAt: tx.now })
      .where('state', 'in', depth === 'identity' ? ['open', 'settling'] : ['open'])
      .execute();
  }
}

export const deletionRequests: AlertSource = {
  isForOfficers: false,
  async find({ db }) {
    const open = await db
      .selectFrom('deletionRequests')
      .select(['id', 'customerId', 'requestedAt as since'])
      .where('state', '=', 'open')
      .orderBy('requestedAt')
      .execute();
    return open.map((request) => ({ ...request, kind: 'deletion_request' }));
  },
};
