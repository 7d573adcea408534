import { monthsBetween, type Period } from '../period';
import type { Debt } from './account';

export interface Arrears {
  oneMonth: number;
  twoMonths: number;
  threeOrMore: number;
  total: number;
}

/** Unpaid charges of months before this one, by age. An opening balance counts as the oldest. */
export function arrearsOf(debts: readonly Debt[], thisMonth: Period): Arrears {
  const arrears: Arrears = { oneMonth: 0, twoMonths: 0, threeOrMore: 0, total: 0 };
  for (const { period, amount } of debts) {
    const age = period === null ? Infinity : monthsBetween(period, thisMonth);
    if (age < 1) continue;
    arrears[age === 1 ? 'oneMonth' : age === 2 ? 'twoMonths' : 'threeOrMore'] += amount;
    arrears.total += amount;
  }
  return arrears;
}
