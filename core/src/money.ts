import { Refusal } from './refusal';

/** The largest single amount. Thousands of these still add up exactly in a JavaScript number. */
export const MAX_RUPIAH = 1_000_000_000_000;

/** Lets a computed amount through only if it is whole and small enough to stay exact. */
export function exactRupiah(amount: number): number {
  if (!Number.isInteger(amount) || Math.abs(amount) > MAX_RUPIAH) throw new Refusal('amount_too_large');
  return amount;
}

export function sum<Item>(items: readonly Item[], amountOf: (item: Item) => number): number {
  return items.reduce((total, item) => total + amountOf(item), 0);
}

/** 1250 becomes `1.250`. */
export function formatWhole(value: number): string {
  return String(value).replace(/\B(?=(\d{3})+$)/g, '.');
}

/** 40000 becomes `Rp40.000`, in both languages. */
export function formatRupiah(amount: number): string {
  return `${amount < 0 ? '-' : ''}Rp${formatWhole(Math.abs(amount))}`;
}

const WHOLE_NUMBER = /^(\d+|[1-9]\d{0,2}([., ])\d{3}(?:\2\d{3})*)(?:([.,])(?:0{1,2}|-+))?$/;

/**
 * Reads a whole number as people type it: `1.250`, `40,000`, `Rp 40.000,-`, `40000.00`.
 * A real fraction, or anything else, is null: it is never rounded or guessed.
 */
export function parseWhole(text: string): number | null {
  const tidy = text.replace(/\s+/g, ' ').trim();
  const [, sign, rest = ''] = /^(-)? ?(?:(?:rp|idr)\.? ?)?(.*)$/i.exec(tidy) ?? [];
  const [, digits, grouping, point] = WHOLE_NUMBER.exec(rest) ?? [];
  if (digits === undefined || (point !== undefined && point === grouping && !rest.endsWith('-'))) return null;
  const value = Number(digits.replace(/\D/g, ''));
  if (!Number.isSafeInteger(value)) return null;
  return sign && value > 0 ? -value : value;
}
