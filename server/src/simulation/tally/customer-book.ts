import { latest, monthOf, plusMonths } from '../calendar';
import type { AccountBook, BookBill, Prices, Terms } from './account-book';
import type { BookReading, MeterBook } from './meter-book';

/** A reading's state, or the code of its refusal. */
type Outcome = string;

/** When a customer's readings become bills. */
export class CustomerBook {
  /** By month. */
  readonly waiting = new Map<string, BookReading & { isHeld?: boolean }>();
  /** The month from which the run bills them. Null while they are cut off. */
  activeSince: string | null;
  private readonly addedIn: string;

  constructor(
    readonly account: AccountBook,
    readonly meter: MeterBook,
    private readonly terms: Terms,
    public tariff: { id: string; prices: Prices },
  ) {
    this.activeSince = this.addedIn = monthOf(terms.today);
  }

  billFor(period: string): BookBill | undefined {
    return this.account.standingBills.find((bill) => bill.period === period);
  }

  record(reading: BookReading): Outcome {
    const usageM3 = this.judge(reading);
    if (typeof usageM3 === 'string') return usageM3;
    if (!this.needsReview(reading, usageM3)) return this.confirm(reading);
    this.waiting.set(reading.period, reading);
    return 'pending_review';
  }

  /** A resident's photo after this month's bill waits for the next month. */
  receivePhoto(reading: BookReading): void {
    if (!this.activeSince) return;
    if (!this.billFor(reading.period)) return void this.record(reading);
    const held = { ...reading, period: plusMonths(reading.period, 1), isHeld: true };
    if (typeof this.judge(held) === 'number') this.waiting.set(held.period, held);
  }

  confirm(reading: BookReading): Outcome {
    const usageM3 = this.judge(reading);
    if (typeof usageM3 === 'string') return usageM3;
    for (const [period, { isHeld }] of this.waiting) {
      if (isHeld && period < reading.period) this.waiting.delete(period);
    }
    this.billThrough(plusMonths(reading.period, -1));
    this.bill(reading, usageM3, 'read');
    return 'confirmed';
  }

  correct(reading: BookReading): Outcome {
    const bill = this.billFor(reading.period);
    if (!bill || reading.period !== this.meter.confirmed.at(-1)?.period || this.account.isPaid(bill)) {
      return 'reading_locked';
    }
    const usageM3 = this.meter.measure(reading);
    if (typeof usageM3 === 'string') return usageM3;
    this.bill(reading, usageM3, 'read');
    return 'confirmed';
  }

  /** What the monthly run does, for every month up to this one that has no bill. */
  billThrough(lastPeriod: string): void {
    if (!this.activeSince) return;
    const first = latest(this.activeSince, ...this.account.bills.map(({ period }) => plusMonths(period, 1)));
    for (let period = first; period <= lastPeriod; period = plusMonths(period, 1)) {
      const held = this.waiting.get(period);
      const usageM3 = held?.isHeld ? this.meter.measure(held) : null;
      if (held) held.isHeld = false;
      if (typeof usageM3 === 'string' && usageM3 !== 'negative_usage') this.waiting.delete(period);
      if (held && typeof usageM3 === 'number' && !this.needsReview(held, usageM3)) {
        this.bill(held, usageM3, 'held_photo');
      } else {
        this.account.issue(this.terms, { period, basis: 'not_read', prices: this.tariff.prices, usageM3: 0 });
      }
    }
  }

  private judge(reading: BookReading): number | string {
    const { basis = 'not_read' } = this.billFor(reading.period) ?? {};
    if (basis === 'read') return 'already_read';
    if (this.account.standingBills.some(({ period }) => period > reading.period)) {
      return basis === 'held_photo' ? 'already_read' : 'superseded';
    }
    if (reading.period < this.addedIn) return 'before_first_period';
    return this.meter.measure(reading);
  }

  private needsReview(reading: BookReading, usageM3: number): boolean {
    return reading.isDoubtful || this.meter.isUnusual(reading.period, usageM3);
  }

  private bill(reading: BookReading, usageM3: number, basis: BookBill['basis']): void {
    const { period } = reading;
    if (this.meter.confirmed.at(-1)?.period === period) this.meter.confirmed.pop();
    this.meter.confirmed.push({ ...reading, usageM3 });
    this.waiting.delete(period);
    const issued = this.billFor(period);
    if (issued) this.account.amend(this.terms, issued, { usageM3, basis });
    else this.account.issue(this.terms, { period, basis, prices: this.tariff.prices, usageM3 });
  }
}
