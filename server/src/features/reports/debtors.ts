import type { ArrearsAge } from '@core/api/reports';
import { type Arrears, arrearsOf } from '@core/ledger/arrears';
import { sum } from '@core/money';
import type { View } from '../../scope';
import { owingAccounts } from '../ledger/totals';

export interface Owing {
  customerId: string;
  arrears: Arrears;
}

/** Everyone with arrears of that age today, largest first. */
export async function debtors(view: View, age: ArrearsAge): Promise<Owing[]> {
  return (await owingAccounts(view))
    .map(({ customerId, debts }) => ({ customerId, arrears: arrearsOf(debts, view.thisMonth) }))
    .filter(({ arrears }) => arrears[age] > 0)
    .sort((a, b) => b.arrears[age] - a.arrears[age] || (a.customerId < b.customerId ? -1 : 1));
}

export function totalArrears(owing: Owing[]): Arrears {
  const total = (age: ArrearsAge): number => sum(owing, ({ arrears }) => arrears[age]);
  return {
    oneMonth: total('oneMonth'),
    twoMonths: total('twoMonths'),
    threeOrMore: total('threeOrMore'),
    total: total('total'),
  };
}
