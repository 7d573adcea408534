import type { ListProblemCode } from '@core/customer-list';
import { sum } from '@core/money';
import type { Findings } from './findings';
import type { ListedCustomer } from './read-customer';

/** One or two customers may well have paid ahead. More, and most of the list, is a sign convention. */
const FEW_CREDITS = 2;

const debtOf = ({ openingBalance = 0 }: ListedCustomer): number => openingBalance;

/** Looks for what only the column as a whole gives away, since each debt in it is a valid amount. */
export function checkDebts(customers: ListedCustomer[], findings: Findings): void {
  const debtors = customers.filter((customer) => debtOf(customer) !== 0);
  const isMost = (some: ListedCustomer[]): boolean => some.length * 2 > debtors.length;

  // Debts of 3 or 40 are months, or thousands whose dot a spreadsheet took for a decimal point.
  const shrunken = debtors.filter(
    (customer) => Math.abs(debtOf(customer)) < 1000 && debtOf(customer) % 100 !== 0,
  );
  if (isMost(shrunken)) refuseFirst('debt_too_small', shrunken, findings);

  // Some books write what is owed with a minus, and LibreOffice stores "Rp 40.000,-" as -40000.
  const credits = debtors.filter((customer) => debtOf(customer) < 0);
  if (credits.length > FEW_CREDITS && isMost(credits)) refuseFirst('debt_negative', credits, findings);
  for (const customer of credits) {
    findings.notice({
      code: 'credit',
      ...customer.placeOf('openingBalance'),
      value: customer.name,
      amount: -debtOf(customer),
    });
  }
}

/** A typed total may be out of date, so a difference stops the import only when it proves a flipped sign. */
export function checkTotal(customers: ListedCustomer[], stated: number, findings: Findings): void {
  if (stated === sum(customers, debtOf)) return;
  if (stated === sum(customers, (customer) => Math.abs(debtOf(customer)))) {
    refuseFirst(
      'debt_negative',
      customers.filter((customer) => debtOf(customer) < 0),
      findings,
    );
  } else {
    findings.notice({ code: 'total_differs', sheet: customers[0]?.placeOf('name').sheet, amount: stated });
  }
}

function refuseFirst(code: ListProblemCode, [first]: ListedCustomer[], findings: Findings): void {
  if (first)
    findings.refuse({
      code,
      field: 'openingBalance',
      ...first.placeOf('openingBalance'),
      value: String(debtOf(first)),
    });
}
