import type { Entry } from '@core/api/payments';
import type { Account } from '@core/ledger/account';
import { sum } from '@core/money';
import type { Day } from '@core/period';
import type { View } from '../../scope';

export interface DayAmount {
  day: Day;
  amount: number;
}

/** Bills' own charges, by the day of issue. Both ends of the range count, here and below. */
export function billedByDay({ db }: View, from: Day, to: Day): Promise<DayAmount[]> {
  return db
    .selectFrom('bills')
    .select((eb) => ['issuedOn as day', eb.fn.sum<number>('charge').as('amount')])
    .where((eb) => eb.between('issuedOn', from, to))
    .groupBy('issuedOn')
    .execute();
}

/** Managers' entries. Each amount is what they added to balances. */
export function entriesByDay({ db }: View, from: Day, to: Day): Promise<(DayAmount & Pick<Entry, 'kind'>)[]> {
  return db
    .selectFrom('entries')
    .select((eb) => ['day', 'kind', eb.fn.sum<number>('amount').as('amount')])
    .where((eb) => eb.between('day', from, to))
    .groupBy(['day', 'kind'])
    .execute();
}

/** Payments by the day they were made, less reversals on the day those were made. A day may come twice. */
export async function receivedByDay(view: View, from: Day, to: Day): Promise<DayAmount[]> {
  const payments = await view.db
    .selectFrom('payments')
    .select((eb) => [eb.ref('paidOn').$notNull().as('day'), eb.fn.sum<number>('amount').as('amount')])
    .where((eb) => eb.between('paidOn', from, to))
    .groupBy('paidOn')
    .execute();
  const reversals = (await entriesByDay(view, from, to)).filter(({ kind }) => kind === 'reversal');
  return [...payments, ...reversals.map(({ day, amount }) => ({ day, amount: -amount }))];
}

export async function totalsBetween(
  view: View,
  from: Day,
  to: Day,
): Promise<{ billed: number; received: number }> {
  return {
    billed: sum(await billedByDay(view, from, to), ({ amount }) => amount),
    received: sum(await receivedByDay(view, from, to), ({ amount }) => amount),
  };
}

/** The unpaid charges of everyone who owes, active or not. `arrearsOf` ages them. */
export async function owingAccounts({
  db,
}: View): Promise<{ customerId: string; debts: Account['debts'] }[]> {
  const rows = await db
    .selectFrom('standings')
    .select(['customerId', 'account'])
    .where('balance', '>', 0)
    .execute();
  return rows.map(({ customerId, account }) => ({
    customerId,
    debts: (JSON.parse(account) as Account).debts,
  }));
}
