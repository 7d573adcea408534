import type { RoundCustomer } from '@core/api/round';
import { allocate } from '@core/ledger/account';
import type { BillingTerms } from '@core/ledger/draft-bills';
import type { ReadingSource, ReviewReason } from '@core/meter/review';
import type { Usage } from '@core/meter/usage';
import { type Period, periodOf } from '@core/period';
import { Refusal } from '@core/refusal';
import { type BillPreview, judgeReading, previewBill } from '@core/standing';

import type { Moment } from './moment';
import { type CashItem, type Draft, periodOfItem, type ReadingItem } from './sync-item';

/** Whose meter or money it is, and when. */
export type Visit = { customer: RoundCustomer; terms: BillingTerms; moment: Pick<Moment, 'instant' | 'day'> };

export type ReadingEntry = {
  period: Period;
  value: number;
  source: Exclude<ReadingSource, 'whatsapp'>;
  note?: string;
  rollover?: boolean;
  askManager?: boolean;
  /** `photoKey` and the figures are there once the server has seen the photo. */
  photo?: { photoKey?: string; ocrValue?: number | null; ocrConfidence?: number | null } | null;
};

/** What insisting on a value below the previous one means: a manager marks a rollover, an officer asks one. */
export function insistence(
  isManager: boolean,
  insists: boolean,
): Pick<ReadingEntry, 'rollover' | 'askManager'> {
  return { rollover: insists && isManager, askManager: insists && !isManager };
}

export type Outlook = { usage: Usage; reviewReasons: ReviewReason[]; bill: BillPreview };

/** What saving would do, by the server's own rules. Throws the `Refusal` that the server would answer with. */
function outlookOf({ customer, terms, moment }: Visit, entry: ReadingEntry): Outlook {
  const { usage, reviewReasons } = judgeReading(customer, terms, {
    ...entry,
    rollover: entry.rollover ?? false,
    takenAt: moment.instant,
    takenOn: moment.day,
    ocrValue: entry.photo?.ocrValue ?? null,
    ocrConfidence: entry.photo?.ocrConfidence ?? null,
  });
  return { usage, reviewReasons, bill: previewBill(customer, terms, moment.day, { ...entry, usage }) };
}

/** For showing an outlook while the value is still being typed. */
export function outlookOrRefusal(visit: Visit, entry: ReadingEntry): Outlook | Refusal {
  try {
    return outlookOf(visit, entry);
  } catch (error) {
    if (error instanceof Refusal) return error;
    throw error;
  }
}

/** `confirms` names the pending reading whose digits are being typed again. */
export function draftReading(
  id: string,
  visit: Visit,
  entry: ReadingEntry,
  confirms: string | null = null,
): Draft<ReadingItem> {
  const { value, source, note, rollover, askManager, period, photo } = entry;
  const { reviewReasons } = outlookOf(visit, entry);
  if (!photo && !note && !confirms) throw new Refusal('note_required', { field: 'note' });
  const { instant, day } = visit.moment;
  const payload = {
    customerId: visit.customer.id,
    value,
    source,
    takenAt: instant,
    period: period === periodOf(day) ? undefined : period,
    photoKey: photo?.photoKey,
    note: note || undefined,
    rollover: rollover || undefined,
    askManager: askManager || undefined,
  };
  return { id, kind: 'reading', day, payload, confirms, hasPhoto: Boolean(photo), reviewReasons };
}

export function draftCash(id: string, { customer, moment }: Visit, amount: number): Draft<CashItem> {
  const { balance, debts } = customer.standing.account;
  if (amount > balance) throw new Refusal('overpayment', { field: 'amount', balance });
  return {
    id,
    kind: 'payment',
    day: moment.day,
    payload: { customerId: customer.id, amount, method: 'cash', paidAt: moment.instant },
    covered: allocate(debts, amount).covered,
    balanceAfter: balance - amount,
  };
}

/** A waiting reading as it was entered, to be judged again. */
export function entryOf(item: ReadingItem): ReadingEntry {
  return { ...item.payload, note: item.payload.note ?? undefined, period: periodOfItem(item) };
}

export function momentOfItem({ payload, day }: ReadingItem): Visit['moment'] {
  return { instant: payload.takenAt, day };
}
