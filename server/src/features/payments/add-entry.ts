import type { Entry } from '@core/api/payments';
import type { Tx } from '../../scope';
import { settleCustomer } from '../ledger/settle-customer';
import { findCustomer } from '../ledger/standings';

export type NewEntry = Pick<Entry, 'id' | 'customerId' | 'kind' | 'amount' | 'reason'> &
  Partial<Pick<Entry, 'paymentId' | 'billId'>>;

/** Adds a manager's dated entry. Mistakes get new entries: nothing in a ledger is edited away. */
export async function addEntry(tx: Tx, entry: NewEntry): Promise<Entry> {
  const { standing, erasedAt } = await findCustomer(tx, entry.customerId);
  const row = await tx.db
    .insertInto('entries')
    .values({
      ...entry,
      // A reason is free text about a person, so none is kept for someone who was erased.
      reason: erasedAt ? '' : entry.reason,
      seq: standing.account.seq + 1,
      day: tx.today,
      createdBy: tx.user?.id ?? null,
      createdAt: tx.now,
    })
    .returningAll()
    .executeTakeFirstOrThrow();
  await settleCustomer(tx, entry.customerId);
  return row;
}
