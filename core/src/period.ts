import { TZDate } from '@date-fns/tz';
import { lightFormat } from 'date-fns/lightFormat';

/** A billing month, `YYYY-MM`. Periods sort and compare as text. */
export type Period = string;
/** A calendar day in the utility's zone, `YYYY-MM-DD`. Days sort and compare as text. */
export type Day = string;
export type Language = 'id' | 'en';

const DAY_MS = 86_400_000;

/** How far back a phone's clock or a paper receipt is believed. */
export const BACKDATE_DAYS = 60;

export function dayOf(instant: Date | string, timezone: string): Day {
  return lightFormat(new TZDate(new Date(instant), timezone), 'yyyy-MM-dd');
}

export function periodOf(day: Day): Period {
  return day.slice(0, 7);
}

/** The instant at which a wall clock in that zone shows that day and time. */
export function instantOf(day: Day, timezone: string, hour = 0, minute = 0): Date {
  const date = new Date(day);
  return new Date(
    +new TZDate(date.getUTCFullYear(), date.getUTCMonth(), date.getUTCDate(), hour, minute, timezone),
  );
}

function monthNumber(period: Period): number {
  return Number(period.slice(0, 4)) * 12 + Number(period.slice(5, 7)) - 1;
}

export function addMonths(period: Period, months: number): Period {
  const month = monthNumber(period) + months;
  return `${Math.floor(month / 12)}-${String((month % 12) + 1).padStart(2, '0')}`;
}

export function monthsBetween(from: Period, to: Period): number {
  return monthNumber(to) - monthNumber(from);
}

/** Every period from one to the other, both included. Empty if `to` is the earlier. */
export function periodRange(from: Period, to: Period): Period[] {
  return Array.from({ length: Math.max(0, monthsBetween(from, to) + 1) }, (_, index) =>
    addMonths(from, index),
  );
}

export function addDays(day: Day, days: number): Day {
  return new Date(Date.parse(day) + days * DAY_MS).toISOString().slice(0, 10);
}

/** The later of two periods, or of two days. */
export function later(first: string, second: string): string {
  return first > second ? first : second;
}

/** A month's run is due at 00:05 on the 1st of the month after. */
export function runDueAt(period: Period, timezone: string): Date {
  return instantOf(`${addMonths(period, 1)}-01`, timezone, 0, 5);
}

/** A phone's time counts unless it is in the future or implausibly old. */
export function believedTime(claimed: Date | string, now: Date): Date {
  const age = now.getTime() - new Date(claimed).getTime();
  return age >= 0 && age <= BACKDATE_DAYS * DAY_MS ? new Date(claimed) : now;
}

/** Rounds run over the month's end, so until the 10th last month is still offered. */
export function isLastMonthOffered(today: Day): boolean {
  return Number(today.slice(8)) <= 10;
}

export function isTimezone(name: string): boolean {
  try {
    new Intl.DateTimeFormat('en', { timeZone: name });
    return true;
  } catch {
    return false;
  }
}
