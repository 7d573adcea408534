import type { RoundCustomer } from '@core/api/round';
import { foldText, searchWords } from '@core/customer-text';
import type { BillingTerms } from '@core/ledger/draft-bills';
import { addMonths, type Day, isLastMonthOffered, type Period, periodOf } from '@core/period';
import { closedReason } from '@core/standing';

type Customers = ReadonlyMap<string, RoundCustomer>;

/** Several screens are mounted at once, and each would otherwise work the same thing out again. */
function once<Key extends object, Value>(work: (key: Key) => Value): (key: Key) => Value {
  const known = new WeakMap<Key, Value>();
  return (key) => {
    const value = known.get(key) ?? work(key);
    known.set(key, value);
    return value;
  };
}

function sortedBy(key: 'walkingKey' | 'searchText'): (customers: Customers) => RoundCustomer[] {
  return once((customers) =>
    [...customers.values()].sort((first, second) =>
      first[key] < second[key] ? -1 : first[key] > second[key] ? 1 : 0,
    ),
  );
}

export const inWalkingOrder = sortedBy('walkingKey');
export const inNameOrder = sortedBy('searchText');

const foldAddress = (address: string): string => foldText(address).replace(/\b0+(?=\d)/g, '');
const addressText = once(({ address }: RoundCustomer) => foldAddress(address));

export type CustomerFilter = { q?: string; status?: string; tariffId?: string };

/** The same matches as the server's search. */
export function searchCustomers(
  customers: RoundCustomer[],
  { q = '', status, tariffId }: CustomerFilter,
): RoundCustomer[] {
  const words = searchWords(q);
  return customers.filter(
    (customer) =>
      (!status || customer.status === status) &&
      (!tariffId || customer.tariffId === tariffId) &&
      words.every((word) => customer.searchText.includes(word)),
  );
}

/** `rt 1` finds RT 01 and RT 001, and not RT 10. */
export function livesAt(address: string): (customer: RoundCustomer) => boolean {
  const wanted = foldAddress(address);
  const escaped = wanted.replace(/[.*+?^${}()|[\]\\]/g, '\\$&');
  const pattern = new RegExp(
    `${/^\d/.test(wanted) ? '(^|\\D)' : ''}${escaped}${/\d$/.test(wanted) ? '(?!\\d)' : ''}`,
  );
  return (customer) => wanted === '' || pattern.test(addressText(customer));
}

export function pendingIn({ standing }: RoundCustomer, period: Period): string | null {
  return standing.pending.find((reading) => reading.period === period)?.id ?? null;
}

/** The months that a round can be for today, the earlier first. */
export function roundPeriods(today: Day): Period[] {
  const thisMonth = periodOf(today);
  return isLastMonthOffered(today) ? [addMonths(thisMonth, -1), thisMonth] : [thisMonth];
}

export type Progress = { period: Period; toRead: RoundCustomer[]; doneCount: number };

/** Null if the month is not theirs to be read for. A reading that waits for review has been taken, so it is done. */
export function taskOf(
  customer: RoundCustomer,
  terms: BillingTerms,
  period: Period,
): 'toRead' | 'done' | null {
  if (customer.status !== 'active' || customer.activeSince > period) return null;
  const reason = closedReason(customer, terms, period);
  if (reason) return reason === 'already_read' ? 'done' : null;
  return pendingIn(customer, period) ? 'done' : 'toRead';
}

export function progressIn(customers: RoundCustomer[], terms: BillingTerms, period: Period): Progress {
  const tasks = customers.map((customer) => taskOf(customer, terms, period));
  return {
    period,
    toRead: customers.filter((_, place) => tasks[place] === 'toRead'),
    doneCount: tasks.filter((task) => task === 'done').length,
  };
}

/** The months for which this customer can be read today, the one to offer first. */
export function readablePeriods(customer: RoundCustomer, terms: BillingTerms, today: Day): Period[] {
  const open = roundPeriods(today).filter((period) => closedReason(customer, terms, period) === null);
  const isLastMonthTaken = open[0] !== undefined && open.length > 1 && pendingIn(customer, open[0]) !== null;
  return isLastMonthTaken ? open.reverse() : open;
}

/** The next wanted door along from this one. After the last, the first that was passed by. */
export function nextAfter(
  customers: Customers,
  id: string,
  isWanted: (customer: RoundCustomer) => boolean,
): RoundCustomer | null {
  const firstBeyond = (walkingKey: string): RoundCustomer | null => {
    let first: RoundCustomer | null = null;
    for (const other of customers.values()) {
      const isNearer = other.walkingKey > walkingKey && (!first || other.walkingKey < first.walkingKey);
      if (isNearer && other.id !== id && isWanted(other)) first = other;
    }
    return first;
  };
  return firstBeyond(customers.get(id)?.walkingKey ?? '') ?? firstBeyond('');
}
