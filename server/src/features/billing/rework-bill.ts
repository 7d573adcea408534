import type { BillChange } from '@core/api/bills';
import { ownCharge } from '@core/ledger/account';
import { repriced } from '@core/ledger/draft-bills';
import type { Prices } from '@core/tariff';
import type { Row } from '../../db/tables';
import type { Tx } from '../../scope';
import { enqueueMessages, sendStatusFor, type Recipient } from '../messages/enqueue';
import { logBillChange } from './log-bill-change';
import { toLedgerBill } from './records';

interface Rework extends Partial<Pick<Row<'bills'>, 'usageM3' | 'basis' | 'readingId'>> {
  kind: BillChange['kind'];
  /** Left out, the bill keeps its own copy. */
  tariff?: Prices;
}

/** Prices an issued bill again, records who did it, and sends it as a correction. Settle the customer after. */
export async function reworkBill(tx: Tx, to: Recipient, row: Row<'bills'>, rework: Rework): Promise<void> {
  const before = toLedgerBill(row);
  const after = repriced(before, rework.usageM3 ?? before.usageM3, rework.tariff ?? before.tariff, tx.today);
  const { usageM3, usageAmount, adminFee, dueDate } = after;
  const charge = ownCharge(after);
  await tx.db
    .updateTable('bills')
    .set({
      usageM3,
      usageAmount,
      adminFee,
      charge,
      dueDate,
      tariff: JSON.stringify(after.tariff),
      basis: rework.basis,
      readingId: rework.readingId,
      sendStatus: sendStatusFor(tx, to),
    })
    .where('id', '=', row.id)
    .execute();
  await logBillChange(tx, row, rework.kind, charge);
  await enqueueMessages(tx, [{ kind: 'correction', to, billId: row.id }]);
}
