import type { Day, Period } from '../period';
import type { Prices } from '../tariff';

/** What a bill's water figure rests on. A later reading can still fill any but `read`. */
export type BillBasis = 'read' | 'not_read' | 'held_photo';

/** The part of one charge that is still unpaid. */
export interface Debt {
  /** Its place in the customer's ledger. The opening balance is 0. */
  seq: number;
  kind: 'opening' | 'bill' | 'adjustment';
  billId: string | null;
  period: Period | null;
  amount: number;
}

/** A penalty on a bill, and the overdue bill that caused it. */
export interface Penalty {
  period: Period;
  dueDate: Day;
  amount: number;
}

/** The facts of a bill. Its arrears, total and status follow from the ledger around it. */
export interface BillFacts {
  id: string;
  seq: number;
  period: Period;
  /** The first month whose water this bill covers. */
  coversFrom: Period;
  basis: BillBasis;
  tariff: Prices;
  usageM3: number;
  usageAmount: number;
  adminFee: number;
  penalties: Penalty[];
  dueDate: Day;
}

/**
 * A customer's ledger folded down to what the next bill or payment needs. The steps below are the only
 * arithmetic on balances: the server, the monthly run and the phone all take them.
 */
export interface Account {
  /** Negative is credit. */
  balance: number;
  /** Oldest first. They add up to the balance when that is positive. */
  debts: Debt[];
  /** Money in, less bills. The opening debt is left out, so it never makes a bill overdue. */
  cover: number;
  /** Bills not covered by their due date, so far, whose penalty has not been charged. */
  unmet: { period: Period; dueDate: Day; short: number }[];
  /** The place of the newest line in the ledger. */
  seq: number;
  /** The newest month that has a bill, even a void one. */
  billedThrough: Period | null;
  /** The newest bill, while a late reading can still fill it. */
  fillable: Pick<BillFacts, 'id' | 'period' | 'coversFrom' | 'basis' | 'tariff' | 'usageAmount'> | null;
  /** The newest month that has a bill that counts. */
  lastPeriod: Period | null;
}

export function penaltyAmountOf(bill: Pick<BillFacts, 'penalties'>): number {
  return bill.penalties.reduce((total, penalty) => total + penalty.amount, 0);
}

/** What a bill adds to the balance. Earlier debt is shown on a bill, never charged again. */
export function ownCharge(bill: Pick<BillFacts, 'usageAmount' | 'adminFee' | 'penalties'>): number {
  return bill.usageAmount + bill.adminFee + penaltyAmountOf(bill);
}

export function openAccount(openingBalance: number): Account {
  const account: Account = {
    balance: 0,
    debts: [],
    cover: Math.max(0, -openingBalance),
    unmet: [],
    seq: 0,
    billedThrough: null,
    fillable: null,
    lastPeriod: null,
  };
  return afterCharge(account, {
    seq: 0,
    kind: 'opening',
    billId: null,
    period: null,
    amount: openingBalance,
  });
}

/** Credit in hand pays a new charge at once. */
export function afterCharge(account: Account, charge: Debt): Account {
  const balance = account.balance + charge.amount;
  const amount = Math.min(charge.amount, balance);
  return {
    ...account,
    balance,
    debts: amount > 0 ? [...account.debts, { ...charge, amount }] : account.debts,
  };
}

/** Where an amount goes, oldest debt first, and what is left of each. */
export function allocate(debts: readonly Debt[], amount: number): { covered: Debt[]; left: Debt[] } {
  const covered: Debt[] = [];
  const left: Debt[] = [];
  let rest = amount;
  for (const debt of debts) {
    const part = Math.min(rest, debt.amount);
    rest -= part;
    if (part > 0) covered.push({ ...debt, amount: part });
    if (part < debt.amount) left.push({ ...debt, amount: debt.amount - part });
  }
  return { covered, left };
}

/** A payment counts against bills due on or after its day. Forgiveness has no day, and counts against all. */
export function afterCredit(account: Account, amount: number, paidOn: Day | null): Account {
  return {
    ...account,
    balance: account.balance - amount,
    debts: allocate(account.debts, amount).left,
    cover: account.cover + amount,
    unmet: account.unmet
      .map((bill) =>
        paidOn === null || paidOn <= bill.dueDate ? { ...bill, short: bill.short - amount } : bill,
      )
      .filter((bill) => bill.short > 0),
  };
}

export function afterBill(account: Account, bill: BillFacts): Account {
  const { id, seq, period, dueDate, coversFrom, basis, tariff, usageAmount } = bill;
  const amount = ownCharge(bill);
  const cover = account.cover - amount;
  const unmet = account.unmet.filter(
    (late) => !bill.penalties.some((penalty) => penalty.period === late.period),
  );
  if (cover < 0) unmet.push({ period, dueDate, short: -cover });
  const { balance, debts } = afterCharge(account, { seq, kind: 'bill', billId: id, period, amount });
  return {
    balance,
    debts,
    cover,
    unmet,
    seq,
    billedThrough: period,
    lastPeriod: period,
    fillable: basis === 'read' ? null : { id, period, coversFrom, basis, tariff, usageAmount },
  };
}
