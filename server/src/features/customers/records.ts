import type { Customer, CustomerLabel } from '@core/api/customers';
import type { View } from '../../scope';
import type { StandingCustomer } from '../ledger/standings';

export function toCustomer(customer: StandingCustomer): Customer {
  return { ...customer, balance: customer.standing.account.balance };
}

/** Gives each item its customer's name, number and address. */
export async function withLabels<Item extends { customerId?: string }>(
  { db }: View,
  items: readonly Item[],
): Promise<
  (Item & { customer: Item['customerId'] extends string ? CustomerLabel : CustomerLabel | undefined })[]
> {
  const ids = [...new Set(items.flatMap((item) => item.customerId ?? []))];
  const query = db
    .selectFrom('customers')
    .select(['id', 'customerNo', 'name', 'address'])
    .where('id', 'in', ids);
  const labels = new Map((ids.length > 0 ? await query.execute() : []).map((label) => [label.id, label]));
  return items.map((item) => ({ ...item, customer: labels.get(item.customerId ?? '') as CustomerLabel }));
}
