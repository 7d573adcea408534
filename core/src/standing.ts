import { afterCharge, afterCredit, type Account } from './ledger/account';
import { billDrafter, type BillingTerms, type Billable } from './ledger/draft-bills';
import { onMeter, type Meter } from './meter/meter';
import { isUnusuallyHigh, photoDoubts, type Evidence, type ReviewReason } from './meter/review';
import { tentativeUsage, usageOf, type Sighting, type Usage } from './meter/usage';
import { addMonths, later, periodOf, type Day, type Period } from './period';
import { Refusal } from './refusal';
import { priceLines, priceUsage, type PriceLine } from './tariff';

/** The reading side of where a customer stands. */
export interface MeterStanding {
  meter: Meter;
  /** The meter without its newest reading, while that is a held photo that a late reading may replace. */
  beforeHeldPhoto: Meter | null;
  /** Readings that wait for a person. */
  pending: { id: string; period: Period }[];
}

/** All that is needed to take a customer's next reading or payment, on the server or with no signal. */
export interface Standing extends MeterStanding {
  account: Account;
}

export interface ReadCustomer extends Omit<Billable, 'account'> {
  addedIn: Period;
  meterDigits: number;
  standing: Standing;
}

export interface ReadingAttempt extends Sighting, Evidence {
  period: Period;
  /** A value below the previous one goes to review instead of being refused. */
  askManager?: boolean;
}

/** The meter that a reading for that month is measured against. */
export function meterFor({ account, meter, beforeHeldPhoto }: Standing, period: Period): Meter {
  const replacesHeldPhoto = account.fillable?.basis === 'held_photo' && account.fillable.period === period;
  return (replacesHeldPhoto && beforeHeldPhoto) || meter;
}

/** Why that month cannot be read, or null if it can. */
export function closedReason(
  { standing, addedIn }: Pick<ReadCustomer, 'standing' | 'addedIn'>,
  terms: BillingTerms,
  period: Period,
): 'already_read' | 'superseded' | 'before_first_period' | null {
  if (meterFor(standing, period).recent.some((month) => month.period === period)) return 'already_read';
  if (period < (standing.account.lastPeriod ?? period)) return 'superseded';
  return period < later(terms.firstPeriod, addedIn) ? 'before_first_period' : null;
}

function assertReadable(customer: ReadCustomer, terms: BillingTerms, period: Period): void {
  const reason = closedReason(customer, terms, period);
  if (reason) throw new Refusal(reason, { period });
}

/** A reading is for the month in which it was taken or, if someone says so, the month before. */
export function periodFor(takenOn: Day, chosen: Period | undefined): Period {
  const period = periodOf(takenOn);
  if (chosen !== undefined && chosen !== period && chosen !== addMonths(period, -1)) {
    throw new Refusal('period_not_allowed', { field: 'period' });
  }
  return chosen ?? period;
}

/** Refuses a reading that cannot be right, and otherwise gives its usage and any reasons to review it. */
export function judgeReading(
  customer: ReadCustomer,
  terms: BillingTerms,
  attempt: ReadingAttempt,
): { usage: Usage; reviewReasons: ReviewReason[] } {
  assertReadable(customer, terms, attempt.period);
  const meter = meterFor(customer.standing, attempt.period);
  // It shows a meter whose successor has been read since, so its water is billed already.
  if (attempt.takenOn < (meter.fittedOn ?? '')) throw new Refusal('superseded', { period: attempt.period });
  const tentative = tentativeUsage(meter, attempt);
  if (attempt.askManager && !attempt.rollover && attempt.value < tentative.previousValue) {
    return { usage: tentative, reviewReasons: ['below_previous'] };
  }
  const usage = usageOf(meter, customer.meterDigits, attempt);
  const reviewReasons = photoDoubts(attempt);
  if (isUnusuallyHigh(meter, attempt.period, usage.usageM3)) reviewReasons.push('high_usage');
  return { usage, reviewReasons };
}

export interface BillPreview {
  lines: PriceLine[];
  usageAmount: number;
  adminFee: number;
  penaltyAmount: number;
  /** Owed before this bill, or credit if negative. With the three amounts above it makes the new balance. */
  earlierBalance: number;
  /** Where the customer stands once the reading is confirmed. */
  standing: Standing;
}

function filledAccount(account: Account, bill: NonNullable<Account['fillable']>, usageM3: number): Account {
  const amount = priceUsage(bill.tariff.blocks, usageM3) - bill.usageAmount;
  const filled = { ...account, fillable: null };
  if (amount < 0) return afterCredit(filled, -amount, null);
  const { id: billId, period } = bill;
  const unpaid = account.debts.find((debt) => debt.billId === billId)?.amount ?? 0;
  const debts = account.debts.filter((debt) => debt.billId !== billId);
  return afterCharge(
    { ...filled, debts, balance: account.balance - unpaid, cover: account.cover - amount },
    { seq: account.seq, kind: 'bill', billId, period, amount: unpaid + amount },
  );
}

/** The bill that confirming a judged reading will make, from the functions that the server bills with. */
export function previewBill(
  customer: ReadCustomer,
  terms: BillingTerms,
  today: Day,
  { period, value, usage }: { period: Period; value: number; usage: Usage },
): BillPreview {
  const { usageM3, meterId } = usage;
  const { account: before, pending } = customer.standing;
  let account: Account;
  let tariff = customer.tariff;
  let penaltyAmount = 0;
  if (before.fillable?.period === period) {
    tariff = before.fillable.tariff;
    account = filledAccount(before, before.fillable, usageM3);
  } else {
    let count = 0;
    const draft = billDrafter(terms, today, () => `preview-${period}-${count++}`);
    const drafted = draft({ ...customer, account: before }, { period, basis: 'read', usageM3 });
    account = drafted.account;
    penaltyAmount = drafted.bills.at(-1)?.figures.penaltyAmount ?? 0;
  }

  const earlier = meterFor(customer.standing, period);
  const meter: Meter = {
    value,
    ...onMeter(earlier, meterId),
    recent: [...earlier.recent, { period, usageM3 }],
  };
  const usageAmount = priceUsage(tariff.blocks, usageM3);
  return {
    lines: priceLines(tariff.blocks, usageM3),
    usageAmount,
    adminFee: tariff.adminFee,
    penaltyAmount,
    earlierBalance: account.balance - usageAmount - tariff.adminFee - penaltyAmount,
    standing: {
      account,
      meter,
      beforeHeldPhoto: null,
      pending: pending.filter((item) => item.period !== period),
    },
  };
}
