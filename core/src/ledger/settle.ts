import { sum } from '../money';
import { periodOf, type Day } from '../period';
import { afterBill, afterCharge, afterCredit, allocate, openAccount, ownCharge } from './account';
import type { Account, BillFacts, Debt, Penalty } from './account';
import { billFigures, VOID_FIGURES, type BillFigures } from './bill-figures';

export interface LedgerBill extends BillFacts {
  isVoid: boolean;
}

export interface LedgerPayment {
  id: string;
  seq: number;
  amount: number;
  paidOn: Day;
}

/** A manager's dated entry. Its amount is what it adds to the balance, so forgiveness is negative. */
export interface LedgerEntry {
  seq: number;
  kind: 'adjustment' | 'reversal' | 'refund';
  amount: number;
  day: Day;
  /** The payment that a reversal undoes. */
  paymentId: string | null;
  /** The bill whose penalty an adjustment waives. */
  billId: string | null;
}

/** Everything that ever moved one customer's balance. */
export interface Ledger {
  openingBalance: number;
  bills: readonly LedgerBill[];
  payments: readonly LedgerPayment[];
  entries: readonly LedgerEntry[];
}

export interface Settled {
  account: Account;
  /** By bill id. `penalties` has lost those that turned out not to be owed. */
  bills: Map<string, BillFigures & { penalties: Penalty[] }>;
}

function chargeOf({ seq, day }: LedgerEntry, amount: number): Debt {
  return { seq, kind: 'adjustment', billId: null, period: periodOf(day), amount };
}

/**
 * A refund takes back money that was credit at the time. If a charge has since been raised or cash reversed,
 * the replay has already spent that money on the newest charges, and they are unpaid again.
 */
function afterRefund(account: Account, refund: LedgerEntry, charges: Debt[], bills: BillFacts[]): Account {
  const balance = account.balance + refund.amount;
  const cover = account.cover - refund.amount;
  const spent = sum(charges, ({ amount }) => amount) - balance;
  if (spent < 0) charges.push(chargeOf(refund, -spent));

  const unmet = account.unmet.filter(({ dueDate }) => dueDate < refund.day);
  const penalised = new Set(bills.flatMap(({ penalties }) => penalties.map(({ period }) => period)));
  for (const [index, { period, dueDate }] of bills.entries()) {
    if (dueDate < refund.day || penalised.has(period)) continue;
    const short = -cover - sum(bills.slice(index + 1), ownCharge);
    if (short > 0) unmet.push({ period, dueDate, short });
  }
  return { ...account, balance, cover, unmet, debts: allocate(charges, Math.max(0, spent)).left };
}

/** A penalty falls away when money that was paid in time is recorded late, or the overdue bill is lowered. */
function penaltiesOwed(bill: LedgerBill, account: Account, payments: readonly LedgerPayment[]): Penalty[] {
  return bill.penalties.filter(({ period, dueDate }) => {
    const short = account.unmet.find((late) => late.period === period)?.short ?? 0;
    return (
      short > sum(payments, ({ seq, paidOn, amount }) => (seq > bill.seq && paidOn <= dueDate ? amount : 0))
    );
  });
}

/** Replays a ledger in the order it was written, giving the account and every bill's figures. */
export function settle(ledger: Ledger): Settled {
  // Reversed cash never paid anything, so it and its reversal drop out together.
  const reversed = new Set(ledger.entries.map((entry) => entry.paymentId));
  const payments = ledger.payments.filter((payment) => !reversed.has(payment.id));
  // A waived penalty stays on its bill: taking it back as well would forgive it twice.
  const waived = new Set(ledger.entries.map((entry) => entry.billId));
  // Raising a bill gives a new week to pay, but a penalty is still judged by the date that was missed.
  const missedDates = new Map(
    ledger.bills
      .flatMap(({ isVoid, penalties }) => (isVoid ? [] : penalties))
      .map((late) => [late.period, late.dueDate]),
  );
  const lines = [...ledger.bills, ...payments, ...ledger.entries].sort((a, b) => a.seq - b.seq);

  let account = openAccount(ledger.openingBalance);
  const charges = [...account.debts];
  const issued: { bill: LedgerBill; balanceAtIssue: number }[] = [];
  const bills: Settled['bills'] = new Map();
  for (const line of lines) {
    if ('paidOn' in line) {
      account = afterCredit(account, line.amount, line.paidOn);
    } else if ('kind' in line) {
      if (line.kind === 'refund') {
        account = afterRefund(
          account,
          line,
          charges,
          issued.map(({ bill }) => bill),
        );
      } else if (line.amount < 0) {
        account = afterCredit(account, -line.amount, null);
      } else if (line.kind === 'adjustment') {
        const charge = chargeOf(line, line.amount);
        charges.push(charge);
        account = afterCharge(account, charge);
      }
    } else if (line.isVoid) {
      bills.set(line.id, { ...VOID_FIGURES, penalties: [] });
    } else {
      const penalties = waived.has(line.id) ? line.penalties : penaltiesOwed(line, account, payments);
      const bill = { ...line, penalties, dueDate: missedDates.get(line.period) ?? line.dueDate };
      issued.push({ bill, balanceAtIssue: account.balance });
      charges.push({
        seq: bill.seq,
        kind: 'bill',
        billId: bill.id,
        period: bill.period,
        amount: ownCharge(bill),
      });
      account = afterBill(account, bill);
    }
  }

  for (const { bill, balanceAtIssue } of issued) {
    bills.set(bill.id, { ...billFigures(bill, balanceAtIssue, account.debts), penalties: bill.penalties });
  }
  const billedThrough =
    ledger.bills
      .map((bill) => bill.period)
      .sort()
      .at(-1) ?? null;
  return { account: { ...account, seq: lines.at(-1)?.seq ?? 0, billedThrough }, bills };
}
