import type { Customer } from '@core/api/customers';
import type { Debt } from '@core/ledger/account';
import type { TFunction } from 'i18next';

export function debtLabel(t: TFunction, { kind, period }: Debt): string {
  return t(`round.debts.${kind}`, { period });
}

export function nameOf(t: TFunction, customer: Pick<Customer, 'name'> | undefined): string {
  return customer?.name || t('round.erasedCustomer');
}

/** What tells an officer that this is the right door and the right meter. */
export function whereabouts(t: TFunction, { address, meterNo }: Customer): string {
  return [address, meterNo && t('round.meterNo', { meterNo })].filter(Boolean).join(' · ');
}
