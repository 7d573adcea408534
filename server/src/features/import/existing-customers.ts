import { foldText } from '@core/customer-text';
import type { View } from '../../scope';
import type { Details } from '../customers/save-customers';
import type { ListedCustomer } from './list/read-customer';

export type Existing = Details & {
  /** Has a reading, a bill or a payment, or was erased, so a list no longer changes them. */
  isSettled: boolean;
};

export function isSameName(first: { name: string }, second: { name: string }): boolean {
  return foldText(first.name) === foldText(second.name);
}

/** A CSV file that is opened and saved again has 12 where it had 0012. */
const withoutZeros = (customerNo: string): string => foldText(customerNo).replace(/^0+(?=\d+$)/, '');

/** Finds who a row is about: by number or, if only leading zeros differ, by number and name. */
export async function existingFinder(
  { db }: View,
  listed: ListedCustomer[],
): Promise<(customer: ListedCustomer) => Existing | undefined> {
  const rows = await db
    .selectFrom('customers')
    .select(['id', 'customerNo', 'name', 'whatsapp', 'address', 'meterNo', 'tariffId', 'status'])
    .select(['initialReading', 'meterDigits', 'openingBalance'])
    .select((eb) => {
      const histories = (['readings', 'bills', 'payments', 'entries'] as const).map((table) =>
        eb.exists(eb.selectFrom(table).select('customerId').whereRef('customerId', '=', 'customers.id')),
      );
      return eb.or([eb('erasedAt', 'is not', null), ...histories]).as('isSettled');
    })
    .where('customerKey', 'is not', null)
    .execute();
  if (rows.length === 0) return () => undefined;

  const all = rows.map((row): Existing => ({ ...row, isSettled: Boolean(row.isSettled) }));
  const byNumber = new Map(all.map((customer) => [foldText(customer.customerNo), customer]));
  const listedNumbers = new Set(listed.map(({ customerNo }) => foldText(customerNo)));
  const looseKey = ({ customerNo, name }: { customerNo: string; name: string }): string =>
    `${withoutZeros(customerNo)}\t${foldText(name)}`;
  const unlisted = new Map(
    all
      .filter(({ customerNo }) => !listedNumbers.has(foldText(customerNo)))
      .map((customer) => [looseKey(customer), customer]),
  );
  return (customer) => byNumber.get(foldText(customer.customerNo)) ?? unlisted.get(looseKey(customer));
}
