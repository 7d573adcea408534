import type { Payment } from '@core/api/payments';
import { allocate } from '@core/ledger/account';
import { dayOf } from '@core/period';
import type { Tx } from '../../scope';
import { settleCustomer } from '../ledger/settle-customer';
import { findAnyCustomer } from '../ledger/standings';
import { enqueueMessages } from '../messages/enqueue';
import { toPayment } from './records';

export type MoneyIn = Pick<Payment, 'id' | 'customerId' | 'amount' | 'method'> &
  Partial<Pick<Payment, 'receivedBy' | 'gatewayRef' | 'wallet'>> & { paidAt: string };

/**
 * Records money that has changed hands, in full and once. It is never refused: any excess is credit.
 * A pending, expired or failed payment with the same id becomes the succeeded one.
 */
export async function receivePayment(tx: Tx, money: MoneyIn): Promise<Payment> {
  const { id, customerId, amount, method, paidAt } = money;
  const earlier = await tx.db.selectFrom('payments').selectAll().where('id', '=', id).executeTakeFirst();
  if (earlier?.status === 'succeeded') return toPayment(earlier);

  const customer = await findAnyCustomer(tx, customerId);
  // A deleted customer who turns out to have paid comes back without a name, so that the credit shows.
  if (customer.deletedAt)
    await tx.db.updateTable('customers').set({ deletedAt: null }).where('id', '=', customerId).execute();
  const { debts, seq } = customer.standing.account;
  const { covered } = allocate(debts, amount);
  const row = {
    id,
    customerId,
    amount,
    method,
    paidAt,
    paidOn: dayOf(paidAt, tx.utility.timezone),
    seq: seq + 1,
    status: 'succeeded' as const,
    billId: covered.findLast((debt) => debt.billId)?.billId ?? null,
    covered: JSON.stringify(covered),
    receivedBy: money.receivedBy ?? null,
    gatewayRef: money.gatewayRef ?? earlier?.gatewayRef ?? null,
    wallet: money.wallet ?? null,
    createdAt: earlier?.createdAt ?? tx.now,
  };
  await tx.insertMany('payments', [row], { key: 'id', action: 'replace' });

  const { standing } = await settleCustomer(tx, customerId);
  await enqueueMessages(tx, [{ kind: 'receipt', to: customer, paymentId: id }]);
  return toPayment(
    await tx.db
      .updateTable('payments')
      .set({ balanceAfter: standing.account.balance })
      .where('id', '=', id)
      .returningAll()
      .executeTakeFirstOrThrow(),
  );
}
