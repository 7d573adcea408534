import type { Day, Language, Period } from './period';

const LOCALES = { id: 'id-ID', en: 'en-GB' } as const;
const formats = new Map<string, Intl.DateTimeFormat>();

/** Making a format costs far more than using one, so each is kept. */
function inWords(date: string, language: Language, options: Intl.DateTimeFormatOptions): string {
  const key = language + JSON.stringify(options);
  const format =
    formats.get(key) ?? new Intl.DateTimeFormat(LOCALES[language], { timeZone: 'UTC', ...options });
  formats.set(key, format);
  return format.format(new Date(date));
}

/** `Januari 2027` */
export function formatPeriod(period: Period, language: Language): string {
  return inWords(`${period}-01`, language, { month: 'long', year: 'numeric' });
}

/** `Januari 2027 – Maret 2027`, or just the one month. */
export function formatPeriods(from: Period, to: Period, language: Language): string {
  return [...new Set([from, to])].map((period) => formatPeriod(period, language)).join(' – ');
}

/** `20 Feb 2027` */
export function formatDay(day: Day, language: Language): string {
  return inWords(day, language, { day: 'numeric', month: 'short', year: 'numeric' });
}

/** `20 Feb 2027, 14.05`, on the utility's clock. */
export function formatInstant(instant: string, timeZone: string, language: Language): string {
  return inWords(instant, language, { dateStyle: 'medium', timeStyle: 'short', timeZone });
}
