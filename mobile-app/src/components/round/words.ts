import type { Customer } from '@core/api/customers';
import type { Debt } from '@core/ledger/account';
import type { TFunction } from 'i18next';

import { joinFacts } from '@/lib/join-facts';
import { customerName } from '@/lib/names';

export function debtLabel(t: TFunction, { kind, period }: Debt): string {
  return t(`round.debts.${kind}`, { period });
}

export function nameOf(t: TFunction, customer: Pick<Customer, 'name'> | undefined): string {
  return customerName(t, customer ?? { name: '' });
}

/** What tells an officer that this is the right door and the right meter. */
export function whereabouts(t: TFunction, { address, meterNo }: Customer): string {
  return joinFacts(address, meterNo && t('round.meterNo', { meterNo }));
}
