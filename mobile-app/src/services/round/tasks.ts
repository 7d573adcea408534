import type { RoundCustomer } from '@core/api/round';
import { foldText, searchTextOf, searchWords, walkingKeyOf } from '@core/customer-text';
import type { BillingTerms } from '@core/ledger/draft-bills';
import { addMonths, type Day, isLastMonthOffered, type Period, periodOf } from '@core/period';
import { closedReason } from '@core/standing';

/** Folding text is slow on a cheap phone, so each customer's is folded once. */
function once(textOf: (customer: RoundCustomer) => string): (customer: RoundCustomer) => string {
  const texts = new WeakMap<RoundCustomer, string>();
  return (customer) => {
    const text = texts.get(customer) ?? textOf(customer);
    texts.set(customer, text);
    return text;
  };
}

const walkingKey = once(walkingKeyOf);
const searchText = once(searchTextOf);
const addressText = once(({ address }) => foldText(address).replace(/\b0+(?=\d)/g, ''));

function sortedBy(
  customers: Iterable<RoundCustomer>,
  keyOf: (customer: RoundCustomer) => string,
): RoundCustomer[] {
  return Array.from(customers, (customer) => ({ customer, key: keyOf(customer) }))
    .sort((first, second) => (first.key < second.key ? -1 : first.key > second.key ? 1 : 0))
    .map(({ customer }) => customer);
}

export function inWalkingOrder(customers: Iterable<RoundCustomer>): RoundCustomer[] {
  return sortedBy(customers, walkingKey);
}

export function inNameOrder(customers: Iterable<RoundCustomer>): RoundCustomer[] {
  return sortedBy(customers, searchText);
}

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
      words.every((word) => searchText(customer).includes(word)),
  );
}

/** `rt 1` finds RT 01 and RT 001, and not RT 10. */
export function atAddress(customers: RoundCustomer[], address: string): RoundCustomer[] {
  const wanted = foldText(address).replace(/\b0+(?=\d)/g, '');
  if (wanted === '') return customers;
  const escaped = wanted.replace(/[.*+?^${}()|[\]\\]/g, '\\$&');
  const pattern = new RegExp(
    `${/^\d/.test(wanted) ? '(^|\\D)' : ''}${escaped}${/\d$/.test(wanted) ? '(?!\\d)' : ''}`,
  );
  return customers.filter((customer) => pattern.test(addressText(customer)));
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

/** A reading that waits for review has been taken, so its meter is not visited again. */
export function progressIn(customers: RoundCustomer[], terms: BillingTerms, period: Period): Progress {
  const progress: Progress = { period, toRead: [], doneCount: 0 };
  for (const customer of customers) {
    if (customer.status !== 'active' || customer.activeSince > period) continue;
    const reason = closedReason(customer, terms, period);
    if (reason === 'already_read' || (reason === null && pendingIn(customer, period)))
      progress.doneCount += 1;
    else if (reason === null) progress.toRead.push(customer);
  }
  return progress;
}

/** The months for which this customer can be read today, the one to offer first. */
export function readablePeriods(customer: RoundCustomer, terms: BillingTerms, today: Day): Period[] {
  const open = roundPeriods(today).filter((period) => closedReason(customer, terms, period) === null);
  const isLastMonthTaken = open[0] !== undefined && open.length > 1 && pendingIn(customer, open[0]) !== null;
  return isLastMonthTaken ? open.reverse() : open;
}

/** The next door along from this one. After the last, the first that was passed by. */
export function nextAfter(
  toRead: RoundCustomer[],
  customer: RoundCustomer | undefined,
): RoundCustomer | null {
  const others = toRead.filter(({ id }) => id !== customer?.id);
  return (customer && others.find((other) => walkingKey(other) > walkingKey(customer))) ?? others[0] ?? null;
}
