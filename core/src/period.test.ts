import { expect, test } from 'vitest';
import {
  addDays,
  addMonths,
  believedTime,
  dayOf,
  isLastMonthOffered,
  isTimezone,
  periodRange,
  runDueAt,
} from './period';

test.each([
  ['Asia/Jakarta', '2027-01-31T17:05:00.000Z'],
  ['Asia/Makassar', '2027-01-31T16:05:00.000Z'],
  ['Asia/Jayapura', '2027-01-31T15:05:00.000Z'],
])("January's run in %s is due at %s, which is 1 February there", (timezone, instant) => {
  expect(runDueAt('2027-01', timezone).toISOString()).toBe(instant);
  expect(dayOf(instant, timezone)).toBe('2027-02-01');
});

test('months and days carry over a year and a leap day', () => {
  expect([addMonths('2027-01', -1), addMonths('2027-12', 1), addDays('2028-02-25', 7)]).toEqual([
    '2026-12',
    '2028-01',
    '2028-03-03',
  ]);
  expect(periodRange('2026-12', '2027-02')).toEqual(['2026-12', '2027-01', '2027-02']);
  expect(periodRange('2027-03', '2027-01')).toEqual([]);
});

test("a phone's time is believed for 60 days, and never ahead", () => {
  const now = new Date('2027-03-02T00:00:00Z');
  expect(believedTime('2027-01-01T00:00:00Z', now)).toEqual(new Date('2027-01-01'));
  expect(believedTime('2026-12-31T23:59:59Z', now)).toBe(now);
  expect(believedTime('2027-03-02T00:00:01Z', now)).toBe(now);
});

test('last month is offered through the 10th', () => {
  expect(['2027-02-10', '2027-02-11'].map(isLastMonthOffered)).toEqual([true, false]);
});

test('an unknown time zone is told from a known one', () => {
  expect(['Asia/Makassar', 'Asia/Bandung'].map(isTimezone)).toEqual([true, false]);
});
