// The tally is a treasurer's paper book: the billing rules worked the slow way, from whole lists each time.
// It must share no arithmetic with the product, or it would agree with the product's mistakes.
import { latest, monthOf, plusDays, plusMonths } from '../calendar';

export interface Prices {
  adminFee: number;
  blocks: { upToM3: number | null; pricePerM3: number }[];
}

/** What holds for the whole village just now. */
export interface Terms {
  today: string;
  latePenalty: number;
  dueDay: number;
}

export interface BookBill {
  kind: 'bill';
  period: string;
  basis: 'read' | 'not_read' | 'held_photo';
  prices: Prices;
  usageM3: number;
  /** By the month of the overdue bill. */
  penalties: Map<string, { amount: number; dueDate: string }>;
  day: string;
  dueDate: string;
  isVoid: boolean;
}

export interface BookPayment {
  kind: 'payment';
  id: string;
  amount: number;
  day: string;
  isCash: boolean;
  reversedOn?: string;
}

type Line = BookBill | BookPayment | { kind: 'adjustment' | 'refund'; amount: number; day: string };

export function sum<Item>(items: Iterable<Item>, amountOf: (item: Item) => number): number {
  return [...items].reduce((total, item) => total + amountOf(item), 0);
}

function waterPrice({ prices, usageM3 }: BookBill): number {
  let price = 0;
  for (let m3 = 1; m3 <= usageM3; m3++) {
    price += prices.blocks.find(({ upToM3 }) => upToM3 === null || m3 <= upToM3)?.pricePerM3 ?? NaN;
  }
  return price;
}

export function penaltyOf(bill: BookBill): number {
  return sum(bill.penalties.values(), ({ amount }) => amount);
}

/** What a line adds to the balance. */
function effectOf(line: Line): number {
  if (line.kind === 'bill')
    return line.isVoid ? 0 : waterPrice(line) + line.prices.adminFee + penaltyOf(line);
  if (line.kind === 'payment') return line.reversedOn ? 0 : -line.amount;
  return line.amount;
}

function isCharge(line: Line): boolean {
  return line.kind === 'bill' || (line.kind === 'adjustment' && line.amount > 0);
}

/** One customer's money, in the order in which it was recorded. */
export class AccountBook {
  /** The months of the bills whose penalty was waived. */
  readonly waived = new Set<string>();
  private lines: Line[] = [];

  constructor(private readonly opening: number) {}

  get bills(): BookBill[] {
    return this.lines.filter((line) => line.kind === 'bill');
  }

  get standingBills(): BookBill[] {
    return this.bills.filter((bill) => !bill.isVoid);
  }

  get payments(): BookPayment[] {
    return this.lines.filter((line) => line.kind === 'payment');
  }

  get balance(): number {
    return this.opening + sum(this.lines, effectOf);
  }

  /** Whether the books would show more handed back than ever came in, without this payment. */
  wasRefunded(payment: BookPayment): boolean {
    let held = Math.max(0, -this.opening);
    return this.lines.some((line) => line !== payment && !isCharge(line) && (held -= effectOf(line)) < 0);
  }

  reverse(payment: BookPayment, day: string): void {
    payment.reversedOn = day;
  }

  add(line: Exclude<Line, BookBill>): void {
    this.lines.push(line);
    this.withdrawPenalties();
  }

  issue(terms: Terms, bill: Pick<BookBill, 'period' | 'basis' | 'prices' | 'usageM3'>): void {
    this.lines = this.lines.filter((line) => line.kind !== 'bill' || line.period !== bill.period);
    const unpunished = this.standingBills
      .filter((earlier) => earlier.dueDate < terms.today && !this.wasPaidInTime(earlier))
      .filter(({ period }) => !this.standingBills.some(({ penalties }) => penalties.has(period)));
    const usualDueDate = `${plusMonths(bill.period, 1)}-${String(terms.dueDay).padStart(2, '0')}`;
    this.lines.push({
      ...bill,
      kind: 'bill',
      penalties: new Map(
        unpunished.map(({ period, dueDate }) => [period, { amount: terms.latePenalty, dueDate }]),
      ),
      day: terms.today,
      dueDate: latest(usualDueDate, plusDays(terms.today, 7)),
      isVoid: false,
    });
  }

  amend(terms: Terms, bill: BookBill, changes: Partial<BookBill>): void {
    const before = effectOf(bill);
    Object.assign(bill, changes);
    if (effectOf(bill) > before) bill.dueDate = latest(bill.dueDate, plusDays(terms.today, 7));
    this.withdrawPenalties();
  }

  /** A bill as the API should show it. */
  figuresOf(bill: BookBill): Record<string, number | string> & { status: string } {
    const owedBefore = this.opening + sum(this.lines.slice(0, this.lines.indexOf(bill)), effectOf);
    const arrearsAmount = Math.max(0, owedBefore) + penaltyOf(bill);
    const total = waterPrice(bill) + bill.prices.adminFee + arrearsAmount;
    const remaining = this.unpaidThrough(bill);
    const unpaidStatus = remaining < total ? 'partially_paid' : 'issued';
    return {
      period: bill.period,
      basis: bill.basis,
      usageM3: bill.usageM3,
      usageAmount: waterPrice(bill),
      adminFee: bill.prices.adminFee,
      penaltyAmount: penaltyOf(bill),
      charge: effectOf(bill),
      arrearsAmount,
      total,
      remaining,
      status: remaining === 0 ? 'paid' : unpaidStatus,
      dueDate: bill.dueDate,
    };
  }

  isPaid(bill: BookBill): boolean {
    return this.unpaidThrough(bill) === 0;
  }

  billedIn(month: string): number {
    return sum(this.bills, (bill) => (monthOf(bill.day) === month ? effectOf(bill) : 0));
  }

  receivedIn(month: string): number {
    const isIn = (day = ''): number => Number(monthOf(day) === month);
    return sum(this.payments, ({ amount, day, reversedOn }) => amount * (isIn(day) - isIn(reversedOn)));
  }

  /** Money goes to the oldest charge first, so what is owed sits on the newest ones. */
  arrearsBefore(month: string): number {
    let unplaced = Math.max(0, this.balance);
    let arrears = 0;
    for (const line of this.lines.filter(isCharge).reverse()) {
      const unpaid = Math.min(unplaced, effectOf(line));
      unplaced -= unpaid;
      if ((line.kind === 'bill' ? line.period : monthOf(line.day)) < month) arrears += unpaid;
    }
    return arrears + unplaced;
  }

  private unpaidThrough(bill: BookBill): number {
    const laterCharges = this.lines.slice(this.lines.indexOf(bill) + 1).filter(isCharge);
    return Math.max(0, this.balance - sum(laterCharges, effectOf));
  }

  /** Money counts by its day. Forgiveness has none, and counts if it came before the bill with the penalty. */
  private wasPaidInTime(bill: BookBill, dueDate = bill.dueDate, withPenalty?: BookBill): boolean {
    const owed = sum(this.bills, (other) => (other.period <= bill.period ? effectOf(other) : 0));
    const before = withPenalty ? this.lines.slice(0, this.lines.indexOf(withPenalty)) : this.lines;
    const cover = sum(this.lines, (line) => {
      const counts = line.kind === 'adjustment' ? before.includes(line) : line.day <= dueDate;
      return counts && !isCharge(line) ? -effectOf(line) : 0;
    });
    return cover + Math.max(0, -this.opening) >= owed;
  }

  private withdrawPenalties(): void {
    for (const bill of this.standingBills.filter(({ period }) => !this.waived.has(period))) {
      for (const [period, { dueDate }] of bill.penalties) {
        const overdue = this.standingBills.find((other) => other.period === period);
        if (!overdue || this.wasPaidInTime(overdue, dueDate, bill)) bill.penalties.delete(period);
      }
    }
  }
}
