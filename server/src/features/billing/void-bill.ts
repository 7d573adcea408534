import type { Bill } from '@core/api/bills';
import { Refusal } from '@core/refusal';
import type { Tx } from '../../scope';
import { settleCustomer } from '../ledger/settle-customer';
import { findCustomer } from '../ledger/standings';
import { logBillChange } from './log-bill-change';
import { findBill, toBill } from './records';

/** Money already paid toward the bill becomes credit, and a penalty on it moves to the next bill. */
export async function voidNotRead(tx: Tx, id: string, reason: string): Promise<Bill> {
  const bill = await findBill(tx, id);
  if (bill.basis !== 'not_read') throw new Refusal('not_voidable');
  if (bill.status === 'void') return toBill(bill);
  const customer = await findCustomer(tx, bill.customerId);
  await tx.db.updateTable('bills').set({ status: 'void' }).where('id', '=', id).execute();
  await logBillChange(tx, bill, 'voided', 0, customer.erasedAt ? '' : reason);
  await settleCustomer(tx, customer.id);
  return toBill(await findBill(tx, id));
}
