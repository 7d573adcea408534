import type { ReportSpan } from '@core/api/reports';
import { addDays, addMonths, type Day, periodOf } from '@core/period';

export const SPAN_UNITS = ['day', 'month', 'year'] as const;
export type SpanUnit = (typeof SPAN_UNITS)[number];

/** The day, month or year that lies `back` of them before today's. */
export function spanOf(unit: SpanUnit, today: Day, back: number): ReportSpan {
  if (unit === 'day') return { from: addDays(today, -back), to: addDays(today, -back), by: 'day' };
  if (unit === 'year') {
    const year = Number(today.slice(0, 4)) - back;
    return { from: `${year}-01-01`, to: `${year}-12-31`, by: 'month' };
  }
  const month = addMonths(periodOf(today), -back);
  return { from: `${month}-01`, to: addDays(`${addMonths(month, 1)}-01`, -1), by: 'day' };
}
