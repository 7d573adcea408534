import { ownCharge, penaltyAmountOf, type BillFacts, type Debt } from './account';

export type BillStatus = 'issued' | 'partially_paid' | 'paid' | 'void';

/** Everything on a bill that follows from the ledger. */
export interface BillFigures {
  penaltyAmount: number;
  /** The bill's own part of the balance. Unlike `total`, this may be added up across bills. */
  charge: number;
  arrearsAmount: number;
  total: number;
  /** What it takes to pay this bill and everything older. */
  remaining: number;
  status: BillStatus;
}

export const VOID_FIGURES: BillFigures = {
  penaltyAmount: 0,
  charge: 0,
  arrearsAmount: 0,
  total: 0,
  remaining: 0,
  status: 'void',
};

export function billFigures(bill: BillFacts, balanceAtIssue: number, debtsNow: readonly Debt[]): BillFigures {
  const penaltyAmount = penaltyAmountOf(bill);
  const arrearsAmount = Math.max(0, balanceAtIssue) + penaltyAmount;
  const total = bill.usageAmount + bill.adminFee + arrearsAmount;
  const remaining = debtsNow.reduce((left, debt) => (debt.seq <= bill.seq ? left + debt.amount : left), 0);
  const status = remaining === 0 ? 'paid' : remaining < total ? 'partially_paid' : 'issued';
  return { penaltyAmount, charge: ownCharge(bill), arrearsAmount, total, remaining, status };
}
