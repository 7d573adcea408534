import { addDays, addMonths, later, periodRange, type Day, type Period } from '../period';
import { priceUsage, type Prices } from '../tariff';
import { afterBill, type Account, type BillBasis, type BillFacts } from './account';
import { billFigures, type BillFigures } from './bill-figures';

/** The utility's side of a bill. */
export interface BillingTerms {
  latePenalty: number;
  dueDay: number;
  firstPeriod: Period;
}

/** The customer's side of a bill. */
export interface Billable {
  status: string;
  /** The month in which they were added, or last became active again. */
  activeSince: Period;
  tariff: Prices;
  account: Account;
}

export interface BillOrder {
  period: Period;
  basis: BillBasis;
  usageM3: number;
}

export interface DraftBill {
  facts: BillFacts;
  figures: BillFigures;
}

export interface Drafted {
  bills: DraftBill[];
  account: Account;
}

const DAYS_TO_PAY = 7;

/** The due day of the month after, but always with a week to pay. */
function dueDateOf(period: Period, dueDay: number, today: Day): Day {
  return later(`${addMonths(period, 1)}-${String(dueDay).padStart(2, '0')}`, addDays(today, DAYS_TO_PAY));
}

/** The months up to `through` for which the customer should have a bill and has none. */
function missingPeriods(customer: Billable, terms: BillingTerms, through: Period): Period[] {
  if (customer.status !== 'active') return [];
  const { billedThrough } = customer.account;
  const first = later(terms.firstPeriod, customer.activeSince);
  return periodRange(billedThrough ? later(first, addMonths(billedThrough, 1)) : first, through);
}

/**
 * The one way in which bills are made, for the day `today`. Months still missing come first, as "not read",
 * so that a customer's bills are always in order. A "not read" order for a month that needs no bill gives none.
 */
export function billDrafter(
  terms: BillingTerms,
  today: Day,
  newId: () => string,
): (customer: Billable, order: BillOrder) => Drafted {
  const dueDates = new Map<Period, Day>();

  function draft({ tariff }: Billable, account: Account, { period, basis, usageM3 }: BillOrder): BillFacts {
    const dueDate = dueDates.get(period) ?? dueDateOf(period, terms.dueDay, today);
    dueDates.set(period, dueDate);
    return {
      id: newId(),
      seq: account.seq + 1,
      period,
      coversFrom: account.fillable?.basis === 'not_read' ? account.fillable.coversFrom : period,
      basis,
      tariff,
      usageM3,
      usageAmount: priceUsage(tariff.blocks, usageM3),
      adminFee: tariff.adminFee,
      penalties: account.unmet
        .filter((bill) => bill.dueDate < today)
        .map((bill) => ({ period: bill.period, dueDate: bill.dueDate, amount: terms.latePenalty })),
      dueDate,
    };
  }

  return (customer, order) => {
    const isRead = order.basis !== 'not_read';
    const orders = missingPeriods(customer, terms, isRead ? addMonths(order.period, -1) : order.period).map(
      (period): BillOrder => ({ period, basis: 'not_read', usageM3: 0 }),
    );
    if (isRead) orders.push(order);

    let { account } = customer;
    const bills = orders.map((next) => {
      const facts = draft(customer, account, next);
      const balanceAtIssue = account.balance;
      account = afterBill(account, facts);
      return { facts, figures: billFigures(facts, balanceAtIssue, account.debts) };
    });
    return { bills, account };
  };
}

/** An issued bill with another usage or tariff. If that raises it, there is again a week to pay. */
export function repriced<Bill extends BillFacts>(
  bill: Bill,
  usageM3: number,
  tariff: Prices,
  today: Day,
): Bill {
  const usageAmount = priceUsage(tariff.blocks, usageM3);
  const isRaised = usageAmount + tariff.adminFee > bill.usageAmount + bill.adminFee;
  const dueDate = isRaised ? later(bill.dueDate, addDays(today, DAYS_TO_PAY)) : bill.dueDate;
  return { ...bill, tariff, usageM3, usageAmount, adminFee: tariff.adminFee, dueDate };
}
