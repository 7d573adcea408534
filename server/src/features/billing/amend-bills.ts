import type { Bill, repriceBills } from '@core/api/bills';
import type { OutputOf } from '@core/api/endpoint';
import { Refusal } from '@core/refusal';
import type { Tx } from '../../scope';
import { settleCustomer } from '../ledger/settle-customer';
import { findCustomer } from '../ledger/standings';
import { pricesByTariff } from '../tariffs/records';
import { logBillChange } from './log-bill-change';
import { findBill, toBill } from './records';
import { reworkBill } from './rework-bill';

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

/** Gives a month's bills that are not yet paid their customer's tariff as it is now. Says how many changed. */
export async function repriceUnpaid(
  tx: Tx,
  { period, tariffId, customerId }: OutputOf<typeof repriceBills, 'body'>,
): Promise<number> {
  const tariffs = await pricesByTariff(tx);
  if (tariffId && !tariffs.has(tariffId)) throw new Refusal('not_found', { field: 'tariffId' });
  if (customerId) await findCustomer(tx, customerId);
  const rows = await tx.db
    .selectFrom('bills')
    .innerJoin('customers', 'customers.id', 'bills.customerId')
    .selectAll('bills')
    .select(['tariffId', 'whatsapp', 'optedOutAt'])
    .where((eb) => eb.and({ period, tariffId, customerId }))
    .where('bills.status', 'in', ['issued', 'partially_paid'])
    .execute();

  let count = 0;
  for (const { tariffId, whatsapp, optedOutAt, ...bill } of rows) {
    const tariff = tariffs.get(tariffId);
    const kept = toBill(bill).tariff;
    if (JSON.stringify([tariff?.adminFee, tariff?.blocks]) === JSON.stringify([kept.adminFee, kept.blocks]))
      continue;
    await reworkBill(tx, { id: bill.customerId, whatsapp, optedOutAt }, bill, { kind: 'repriced', tariff });
    await settleCustomer(tx, bill.customerId);
    count++;
  }
  return count;
}
