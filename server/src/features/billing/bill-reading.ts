import type { BillBasis } from '@core/ledger/account';
import { billDrafter } from '@core/ledger/draft-bills';
import { v7 as newId } from 'uuid';
import type { Tx } from '../../scope';
import type { StandingCustomer } from '../ledger/standings';
import type { ReadingRow } from '../readings/records';
import { issueBills } from './issue-bills';
import { reworkBill } from './rework-bill';

/** Gives a confirmed reading its month's bill: a new one, or the one that is there, filled or corrected. */
export async function billReading(
  tx: Tx,
  customer: StandingCustomer,
  { id: readingId, period, usageM3 }: ReadingRow,
  basis: BillBasis,
): Promise<void> {
  const existing = await tx.db
    .selectFrom('bills')
    .selectAll()
    .where('customerId', '=', customer.id)
    .where('period', '=', period)
    .executeTakeFirst();
  if (existing && existing.status !== 'void') {
    const kind = existing.readingId === readingId ? 'corrected' : 'filled';
    return reworkBill(tx, customer, existing, { kind, usageM3, basis, readingId });
  }

  // A void bill is issued afresh under its old id, which keeps its history and one bill to the month.
  if (existing) await tx.db.deleteFrom('bills').where('id', '=', existing.id).execute();
  const draft = billDrafter(tx.utility, tx.today, () => existing?.id ?? newId());
  const { bills } = draft({ ...customer, account: customer.standing.account }, { period, basis, usageM3 });
  await issueBills(tx, [{ to: customer, bills, readingId, shouldSend: true }]);
}
