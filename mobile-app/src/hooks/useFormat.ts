import { formatDay, formatInstant, formatPeriod, formatPeriods } from '@core/date-words';
import { type Day, dayOf, type Period } from '@core/period';
import { useStore } from 'zustand';

import { useLanguage } from '@/i18n/language';
import { now } from '@/services/server-store';
import { sessionStore } from '@/services/session-store';

export type Format = {
  period: (period: Period) => string;
  periods: (from: Period, to: Period) => string;
  day: (day: Day) => string;
  instant: (instant: string) => string;
  today: () => Day;
};

/** Dates in the user's language and the utility's time zone, never the phone's. */
export function useFormat(): Format {
  const language = useLanguage();
  const timezone = useStore(sessionStore, ({ me }) => me?.utility?.timezone ?? 'Asia/Jakarta');
  return {
    period: (period) => formatPeriod(period, language),
    periods: (from, to) => formatPeriods(from, to, language),
    day: (day) => formatDay(day, language),
    instant: (instant) => formatInstant(instant, timezone, language),
    today: () => dayOf(now(), timezone),
  };
}
