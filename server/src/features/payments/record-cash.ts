import type { OutputOf } from '@core/api/endpoint';
import type { Payment, takeCash } from '@core/api/payments';
import { addDays, BACKDATE_DAYS, believedTime, instantOf } from '@core/period';
import { Refusal } from '@core/refusal';
import { claimId } from '../../requests';
import type { Tx } from '../../scope';
import { actorId, assertManager } from '../ledger/staff';
import { findCustomer } from '../ledger/standings';
import { receivePayment } from './receive-payment';

type Cash = OutputOf<typeof takeCash, 'body'>;

const NOON = 12;

/** The server's time, unless the cash waited in a phone's queue or comes from a paper receipt. */
function timeOf(tx: Tx, { paidOn, paidAt, queued }: Cash): string {
  if (paidOn === undefined) return queued ? believedTime(paidAt, new Date(tx.now)).toISOString() : tx.now;
  assertManager(tx, 'paidOn');
  if (paidOn > tx.today || paidOn < addDays(tx.today, -BACKDATE_DAYS)) {
    throw new Refusal('paid_on_out_of_range', { field: 'paidOn' });
  }
  return paidOn === tx.today ? tx.now : instantOf(paidOn, tx.utility.timezone, NOON).toISOString();
}

export async function recordCash(tx: Tx, cash: Cash): Promise<Payment> {
  const { id, customerId, amount, method } = cash;
  await claimId(tx, 'payment', cash, customerId);
  const paidAt = timeOf(tx, cash);
  if (!cash.queued) {
    const { balance } = (await findCustomer(tx, customerId)).standing.account;
    if (amount > balance) throw new Refusal('overpayment', { field: 'amount', balance });
  }
  return receivePayment(tx, {
    id,
    customerId,
    amount,
    method,
    paidAt,
    receivedBy: await actorId(tx, cash.onBehalfOf),
  });
}
