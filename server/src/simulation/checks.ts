import { getDashboard } from '@core/api/dashboard';
import type { ResponseOf } from '@core/api/endpoint';
import { getCustomerHistory } from '@core/api/history';
import assert from 'node:assert/strict';
import { monthOf } from './calendar';
import { sum } from './tally/account-book';
import type { House, World } from './world';

type History = ResponseOf<typeof getCustomerHistory>;

function same(what: string, server: unknown, tally: unknown): void {
  try {
    assert.deepEqual(server, tally);
  } catch (error) {
    throw new Error(`${what} (+ the server, - the tally)\n${String(error)}`, { cause: error });
  }
}

function checkWater({ book: { meter } }: House, history: History): void {
  const billed = sum(history.bills, (bill) => bill.usageM3);
  same('Each m³ is billed once', billed, meter.waterThrough());
  same(
    'The confirmed readings',
    history.readings
      .filter(({ state }) => state === 'confirmed')
      .map(({ period, value, usageM3 }) => ({ period, value, usageM3 }))
      .reverse(),
    meter.confirmed.map(({ period, value, usageM3 }) => ({ period, value, usageM3 })),
  );
  same('The value that the next reading starts from', history.meterValue, meter.lastValue);
}

function checkMoney({ book: { account } }: House, { statement, customer, debts }: History): void {
  same(
    'Each rupiah received is counted once',
    statement
      .filter(({ kind }) => kind === 'payment')
      .map(({ id, amount, day }) => ({ id, amount: -amount, day }))
      .reverse(),
    account.payments.map(({ id, amount, day }) => ({ id, amount, day })),
  );
  same('The balance', customer.balance, account.balance);
  same(
    'The sum of the statement',
    sum(statement, ({ amount }) => amount),
    account.balance,
  );
  same("The statement's last balance", statement[0]?.balance ?? 0, account.balance);
  same(
    'The sum of the debts',
    sum(debts, ({ amount }) => amount),
    Math.max(0, account.balance),
  );
}

function checkBills({ book: { account } }: House, history: History): void {
  const bills = history.bills.filter(({ status }) => status !== 'void').reverse();
  same(
    'The months billed',
    bills.map(({ period }) => period),
    account.standingBills.map(({ period }) => period),
  );
  for (const [index, bill] of account.standingBills.entries()) {
    const figures = account.figuresOf(bill);
    const shown = Object.entries(bills[index] ?? {}).filter(([name]) => name in figures);
    same(`The bill for ${bill.period}`, Object.fromEntries(shown), figures);
  }
}

async function checkDashboard({ village, houses, terms }: World): Promise<void> {
  const month = monthOf(terms.today);
  const { activeCustomers, billedTotal, paidTotal, arrearsTotal } = await village.manager.call(getDashboard);
  same(
    'The dashboard',
    { activeCustomers, billedTotal, paidTotal, arrearsTotal },
    {
      activeCustomers: houses.filter(({ book }) => book.activeSince).length,
      billedTotal: sum(houses, ({ book }) => book.account.billedIn(month)),
      paidTotal: sum(houses, ({ book }) => book.account.receivedIn(month)),
      arrearsTotal: sum(houses, ({ book }) => book.account.arrearsBefore(month)),
    },
  );
}

function alertsDue({ name, book }: House): string[] {
  const newest = book.account.standingBills.at(-1);
  return [
    ...[...book.waiting.values()]
      .filter(({ isHeld }) => !isHeld)
      .map(({ period }) => `reading_review ${period}`),
    ...(book.activeSince && newest && newest.basis !== 'read' ? [`${newest.basis} ${newest.period}`] : []),
    ...(book.account.balance < 0 ? [`credit ${-book.account.balance}`] : []),
  ].map((alert) => `${name} ${alert}`);
}

async function checkAlerts({ village, houses }: World): Promise<void> {
  const shown = (await village.alerts()).map(
    ({ customer, kind, period, amount }) => `${customer?.name} ${kind} ${period ?? amount}`,
  );
  same('The alerts', shown.sort(), houses.flatMap(alertsDue).sort());
}

/** Holds the server's books beside the tally: the whole village's totals, and these houses line by line. */
export async function checkBooks(world: World, houses: Iterable<House>): Promise<void> {
  for (const house of houses) {
    const history = await world.village.manager.call(getCustomerHistory, { params: { id: house.id } });
    try {
      checkWater(house, history);
      checkMoney(house, history);
      checkBills(house, history);
    } catch (error) {
      throw new Error(`${house.name}: ${(error as Error).message}`, { cause: error });
    }
  }
  await checkDashboard(world);
  await checkAlerts(world);
}
