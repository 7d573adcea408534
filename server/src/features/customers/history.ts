import type { ResponseOf } from '@core/api/endpoint';
import type { getCustomerHistory, StatementLine } from '@core/api/history';
import { currentValue } from '@core/meter/meter';
import { dayOf } from '@core/period';
import type { View } from '../../scope';
import { toBill } from '../billing/records';
import { correctable, loadBooks, type Books } from '../ledger/books';
import { staffNames } from '../ledger/staff';
import { findCustomer, type StandingCustomer } from '../ledger/standings';
import { toPayment } from '../payments/records';
import { toReading } from '../readings/records';
import { toCustomer } from './records';
import { isOpeningLocked } from './save-customers';

type Movement = Pick<StatementLine, 'id' | 'kind' | 'day' | 'amount'> &
  Partial<StatementLine> & { seq: number };

/** In the order of the ledger, which is the order in which things were recorded. */
function statementOf(view: View, customer: StandingCustomer, books: Books): StatementLine[] {
  const { id, openingBalance, createdAt } = customer;
  const movements: Movement[] = books.entries.map((entry) => ({ ...entry, by: entry.createdBy }));
  if (openingBalance !== 0) {
    movements.push({
      id,
      seq: 0,
      kind: 'opening',
      day: dayOf(createdAt, view.utility.timezone),
      amount: openingBalance,
    });
  }
  for (const { id, seq, period, issuedOn, charge } of books.bills) {
    movements.push({ id, seq, kind: 'bill', day: issuedOn, period, amount: charge });
  }
  for (const { id, seq, paidOn, amount, receivedBy } of books.payments) {
    if (seq && paidOn)
      movements.push({ id, seq, kind: 'payment', day: paidOn, amount: -amount, by: receivedBy });
  }
  let balance = 0;
  return movements
    .sort((first, second) => first.seq - second.seq)
    .map((line) => ({ period: null, reason: '', by: null, ...line, balance: (balance += line.amount) }));
}

export async function historyOf(
  view: View,
  customerId: string,
): Promise<ResponseOf<typeof getCustomerHistory>> {
  const customer = await findCustomer(view, customerId);
  const books = await loadBooks(view, customerId);
  return {
    customer: toCustomer(customer),
    debts: customer.standing.account.debts,
    meterValue: currentValue(customer.standing.meter),
    correctableReadingId: correctable(books)?.reading.id ?? null,
    isOpeningLocked: isOpeningLocked(customer),
    statement: statementOf(view, customer, books).reverse(),
    bills: books.bills.map(toBill).reverse(),
    readings: books.readings.map(toReading).reverse(),
    payments: books.payments.map(toPayment).reverse(),
    events: books.events.toSorted((a, b) => b.date.localeCompare(a.date) || b.seq - a.seq),
    staff: await staffNames(view),
  };
}
