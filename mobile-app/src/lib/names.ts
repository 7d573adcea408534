import type { CustomerLabel } from '@core/api/customers';
import type { TFunction } from 'i18next';

/** An erased customer has no name left, but their bills and payments still need a label. */
export function customerName(t: TFunction, { name }: Pick<CustomerLabel, 'name'>): string {
  return name || t('customers.erased');
}

/** Who did something. Null when nobody did: the monthly run, a resident or the bank. */
export function staffName(t: TFunction, staff: Record<string, string>, userId: string | null): string | null {
  return userId === null ? null : staff[userId] || t('common.formerOfficer');
}
