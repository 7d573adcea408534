import type { repriceBills } from '@core/api/bills';
import type { Effect, OutputOf } from '@core/api/endpoint';
import { sum } from '@core/money';
import { Refusal } from '@core/refusal';
import type { Prices } from '@core/tariff';
import { setImmediate as nextTurn } from 'node:timers/promises';
import { effectOf } from '../../effect';
import { found } from '../../http/errors';
import type { Scope, Tx, View } from '../../scope';
import { settleCustomer } from '../ledger/settle-customer';
import { findCustomer } from '../ledger/standings';
import { pricesByTariff } from '../tariffs/records';
import { reworkBill } from './rework-bill';

type Repricing = OutputOf<typeof repriceBills, 'body'>;

const BILLS_AT_ONCE = 20;
const UNPAID = ['issued', 'partially_paid'] as const;

function isPricedBy(keptTariff: string, { adminFee, blocks }: Prices): boolean {
  const kept = JSON.parse(keptTariff) as Prices;
  return kept.adminFee === adminFee && JSON.stringify(kept.blocks) === JSON.stringify(blocks);
}

async function outdatedBillIds(view: View, { period, tariffId, customerId }: Repricing): Promise<string[]> {
  const tariffs = await pricesByTariff(view);
  if (tariffId && !tariffs.has(tariffId)) throw new Refusal('not_found', { field: 'tariffId' });
  if (customerId) await findCustomer(view, customerId);
  const bills = await view.db
    .selectFrom('bills')
    .innerJoin('customers', 'customers.id', 'bills.customerId')
    .select(['bills.id', 'tariff', 'tariffId'])
    .where((eb) => eb.and({ period, tariffId, customerId }))
    .where('bills.status', 'in', UNPAID)
    .execute();
  return bills
    .filter((bill) => !isPricedBy(bill.tariff, found(tariffs.get(bill.tariffId))))
    .map(({ id }) => id);
}

/** Looks at each bill again, since it may have been paid or repriced since it was listed. Says how many changed. */
async function repriceSome(tx: Tx, ids: string[]): Promise<number> {
  const bills = await tx.db
    .selectFrom('bills')
    .selectAll()
    .where('id', 'in', ids)
    .where('status', 'in', UNPAID)
    .execute();
  let count = 0;
  for (const bill of bills) {
    const customer = await findCustomer(tx, bill.customerId);
    if (isPricedBy(bill.tariff, customer.tariff)) continue;
    await reworkBill(tx, customer, bill, { kind: 'repriced', tariff: customer.tariff });
    await settleCustomer(tx, customer.id);
    count++;
  }
  return count;
}

/** A few bills to a transaction, so that cashiers are served meanwhile. If it is cut short, asking again ends it. */
async function inChunks<Result>(
  scope: Scope,
  request: Repricing,
  work: (ids: string[]) => Promise<Result>,
): Promise<Result[]> {
  const ids = await outdatedBillIds(scope, request);
  const results: Result[] = [];
  for (let start = 0; start < ids.length; start += BILLS_AT_ONCE) {
    await nextTurn();
    results.push(await work(ids.slice(start, start + BILLS_AT_ONCE)));
  }
  return results;
}

/** Gives a month's bills that are not yet paid their customer's tariff as it is now. Says how many changed. */
export async function repriceUnpaid(scope: Scope, request: Repricing): Promise<number> {
  const counts = await inChunks(scope, request, (ids) => scope.write((tx) => repriceSome(tx, ids)));
  return sum(counts, (count) => count);
}

export async function previewRepricing(scope: Scope, request: Repricing): Promise<Effect> {
  const effects = await inChunks(scope, request, (ids) => effectOf(scope, (tx) => repriceSome(tx, ids)));
  return {
    customers: sum(effects, (effect) => effect.customers),
    balanceBefore: sum(effects, (effect) => effect.balanceBefore),
    balanceAfter: sum(effects, (effect) => effect.balanceAfter),
  };
}
