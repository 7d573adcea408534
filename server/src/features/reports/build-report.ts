import { PaymentMethod } from '@core/api/payments';
import type { Report, ReportSpan } from '@core/api/reports';
import { sum } from '@core/money';
import { addDays, type Day, periodOf, periodRange } from '@core/period';
import type { View } from '../../scope';
import { staffNames } from '../ledger/staff';
import { billedByDay, type DayAmount, entriesByDay, receivedByDay } from '../ledger/totals';
import { debtors, totalArrears } from './debtors';

import { added, cashOf, takingsBetween } from './takings';

export interface Point {
  when: string;
  billed: number;
  received: number;
  adjustments: number;
  refunds: number;
}

function daysOf({ from, to }: ReportSpan): Day[] {
  const days: Day[] = [];
  for (let day = from; day <= to; day = addDays(day, 1)) days.push(day);
  return days;
}

/** The span's money, one point for each of its days or months. */
export async function seriesOf(view: View, span: ReportSpan): Promise<Point[]> {
  const { from, to, by } = span;
  const whens = by === 'day' ? daysOf(span) : periodRange(periodOf(from), periodOf(to));
  const points = new Map(
    whens.map((when) => [when, { when, billed: 0, received: 0, adjustments: 0, refunds: 0 }]),
  );
  const add = (figure: Exclude<keyof Point, 'when'>, amounts: DayAmount[]): void => {
    for (const { day, amount } of amounts) {
      const point = points.get(by === 'day' ? day : periodOf(day));
      if (point) point[figure] += amount;
    }
  };
  const entries = await entriesByDay(view, from, to);
  add('billed', await billedByDay(view, from, to));
  add('received', await receivedByDay(view, from, to));
  add(
    'adjustments',
    entries.filter(({ kind }) => kind === 'adjustment'),
  );
  add(
    'refunds',
    entries.filter(({ kind }) => kind === 'refund'),
  );
  return [...points.values()];
}

export function totalsOf(series: Point[]): Omit<Point, 'when'> {
  const total = (figure: Exclude<keyof Point, 'when'>): number => sum(series, (point) => point[figure]);
  return {
    billed: total('billed'),
    received: total('received'),
    adjustments: total('adjustments'),
    refunds: total('refunds'),
  };
}

export async function buildReport(view: View, span: ReportSpan): Promise<Report> {
  const series = await seriesOf(view, span);
  const takings = await takingsBetween(view, span.from, span.to);
  const names = await staffNames(view);
  const cashiers = new Set(
    takings.filter(({ method }) => method === 'cash').map(({ receivedBy }) => receivedBy),
  );
  return {
    ...totalsOf(series),
    reversals: sum(takings, ({ amount }) => Math.max(0, -amount)),
    series: series.map(({ when, billed, received }) => ({ when, billed, received })),
    byMethod: PaymentMethod.options.map((method) => ({
      method,
      ...added(takings.filter((some) => some.method === method)),
    })),
    cashByStaff: [...cashiers]
      .map((userId) => ({ userId, name: names[userId ?? ''] || null, ...cashOf(takings, userId) }))
      .sort((a, b) => b.amount - a.amount),
    arrears: totalArrears(await debtors(view, 'total')),
  };
}
