import type { OutputOf } from '@core/api/endpoint';
import type { adjustBalance, Entry, refundCredit, reverseCash } from '@core/api/payments';
import { Refusal } from '@core/refusal';
import { found } from '../../http/errors';
import { claimId } from '../../requests';
import type { Tx } from '../../scope';
import { findBill } from '../billing/records';
import { findCustomer } from '../ledger/standings';
import { addEntry } from './add-entry';
import { findPayment } from './records';

export async function reverse(
  tx: Tx,
  paymentId: string,
  body: OutputOf<typeof reverseCash, 'body'>,
): Promise<Entry> {
  const { customerId, amount, method, reversedAt } = await findPayment(tx, paymentId);
  const request = { ...body, paymentId };
  await claimId(tx, 'reversal', request, customerId);
  if (method !== 'cash' || reversedAt) throw new Refusal('not_reversible');
  await tx.db.updateTable('payments').set({ reversedAt: tx.now }).where('id', '=', paymentId).execute();
  return addEntry(tx, { ...request, kind: 'reversal', customerId, amount });
}

async function assertWaivable(tx: Tx, customerId: string, billId: string, amount: number): Promise<void> {
  const bill = await findBill(tx, billId);
  found(bill.customerId === customerId ? bill : null);
  const waiver = await tx.db
    .selectFrom('entries')
    .select('id')
    .where('billId', '=', billId)
    .executeTakeFirst();
  if (waiver || amount > 0 || -amount > bill.penaltyAmount)
    throw new Refusal('no_penalty', { field: 'amount' });
}

export async function adjust(
  tx: Tx,
  customerId: string,
  body: OutputOf<typeof adjustBalance, 'body'>,
): Promise<Entry> {
  await claimId(tx, 'adjustment', body, customerId);
  if (body.billId) await assertWaivable(tx, customerId, body.billId, body.amount);
  return addEntry(tx, { ...body, kind: 'adjustment', customerId });
}

export async function refund(
  tx: Tx,
  customerId: string,
  body: OutputOf<typeof refundCredit, 'body'>,
): Promise<Entry> {
  await claimId(tx, 'refund', body, customerId);
  const { balance } = (await findCustomer(tx, customerId)).standing.account;
  if (body.amount > -balance)
    throw new Refusal('exceeds_credit', { field: 'amount', credit: Math.max(0, -balance) });
  return addEntry(tx, { ...body, kind: 'refund', customerId });
}
