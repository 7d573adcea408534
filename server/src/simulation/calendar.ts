// The simulation keeps its own calendar, so that a fault in the product's cannot hide behind itself.

export const DAY_MS = 86_400_000;
const HOUR_MS = 3_600_000;

export const ZONES = [
  { name: 'Asia/Jakarta', hours: 7 },
  { name: 'Asia/Makassar', hours: 8 },
  { name: 'Asia/Jayapura', hours: 9 },
];
export type Zone = (typeof ZONES)[number];

export function localDay(instant: number, zone: Zone): string {
  return new Date(instant + zone.hours * HOUR_MS).toISOString().slice(0, 10);
}

export function localInstant(day: string, minutes: number, zone: Zone): number {
  return Date.parse(day) - zone.hours * HOUR_MS + minutes * 60_000;
}

export function plusDays(day: string, days: number): string {
  return new Date(Date.parse(day) + days * DAY_MS).toISOString().slice(0, 10);
}

export function monthOf(day: string): string {
  return day.slice(0, 7);
}

export function plusMonths(month: string, months: number): string {
  const date = new Date(`${month}-01`);
  date.setUTCMonth(date.getUTCMonth() + months);
  return monthOf(date.toISOString());
}

/** The last of some days, or of some months. */
export function latest(...dates: string[]): string {
  return dates.reduce((a, b) => (a > b ? a : b));
}
