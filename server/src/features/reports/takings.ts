import type { PaymentMethod } from '@core/api/payments';
import { sum } from '@core/money';
import type { Day } from '@core/period';
import type { View } from '../../scope';

export interface Takings {
  method: PaymentMethod;
  receivedBy: string | null;
  count: number;
  amount: number;
}

/**
 * Money in, by method and by who took it. A reversal counts against whoever took the cash, on the day
 * of the reversal, so these add up to what the ledger calls received.
 */
export async function takingsBetween({ db }: View, from: Day, to: Day): Promise<Takings[]> {
  const payments = await db
    .selectFrom('payments')
    .select((eb) => [
      'method',
      'receivedBy',
      eb.fn.countAll<number>().as('count'),
      eb.fn.sum<number>('amount').as('amount'),
    ])
    .where((eb) => eb.between('paidOn', from, to))
    // In the index's order, which spares a sort of the whole span.
    .groupBy(['paidOn', 'method', 'receivedBy'])
    .execute();
  const reversals = await db
    .selectFrom('entries')
    .innerJoin('payments', 'payments.id', 'entries.paymentId')
    .select(['method', 'receivedBy', 'entries.amount'])
    .where((eb) => eb.between('day', from, to))
    .execute();
  return [...payments, ...reversals.map((reversal) => ({ ...reversal, count: 0, amount: -reversal.amount }))];
}

export function added(takings: Takings[]): { count: number; amount: number } {
  return { count: sum(takings, ({ count }) => count), amount: sum(takings, ({ amount }) => amount) };
}

export function cashOf(takings: Takings[], userId: string | null): { count: number; amount: number } {
  return added(takings.filter(({ method, receivedBy }) => method === 'cash' && receivedBy === userId));
}
