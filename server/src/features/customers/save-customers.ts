import { CustomerForm, DEFAULT_METER_DIGITS } from '@core/api/customers';
import { foldText, searchTextOf, walkingKeyOf } from '@core/customer-text';
import { openAccount } from '@core/ledger/account';
import { currentValue, meterOf } from '@core/meter/meter';
import { assertFitsMeter } from '@core/meter/usage';
import { Refusal } from '@core/refusal';
import type { Updateable } from 'kysely';
import { randomBytes } from 'node:crypto';
import type { Row, UtilityTables } from '../../db/tables';
import type { NewRow, Tx } from '../../scope';
import { settleCustomer } from '../ledger/settle-customer';
import { findUnerasedCustomer, saveAccounts, saveMeters, type StandingCustomer } from '../ledger/standings';

type Named = Pick<CustomerForm, 'customerNo' | 'name' | 'address' | 'meterNo'>;

/** The columns that repeat a customer's details in the shapes that lookups need. */
export function derivedColumns(
  customer: Named,
): Pick<Row<'customers'>, 'customerKey' | 'searchText' | 'walkingKey'> {
  return {
    customerKey: foldText(customer.customerNo) || null,
    searchText: searchTextOf(customer),
    walkingKey: walkingKeyOf(customer),
  };
}

export function newPayToken(): string {
  return randomBytes(16).toString('base64url');
}

export async function assertNumberFree(tx: Tx, id: string, customerNo: string): Promise<void> {
  const holder = await tx.db
    .selectFrom('customers')
    .select('id')
    .where('customerKey', '=', foldText(customerNo))
    .executeTakeFirst();
  if (holder && holder.id !== id) throw new Refusal('customer_no_taken', { field: 'customerNo' });
}

export async function assertTariffInUse(tx: Pick<Tx, 'db'>, tariffId: string): Promise<void> {
  const tariff = await tx.db
    .selectFrom('tariffs')
    .select('active')
    .where('id', '=', tariffId)
    .executeTakeFirst();
  if (!tariff?.active) throw new Refusal(tariff ? 'tariff_inactive' : 'not_found', { field: 'tariffId' });
}

/** Adds customers whose numbers and tariffs the caller has checked. */
export async function addCustomers(tx: Tx, forms: readonly (CustomerForm & { id: string })[]): Promise<void> {
  const rows = forms.map((form): NewRow<'customers'> => {
    const { id, customerNo, name, address, meterNo, tariffId, initialReading } = form;
    const { whatsapp = '', status = 'active', meterDigits = DEFAULT_METER_DIGITS, openingBalance = 0 } = form;
    assertFitsMeter(initialReading, meterDigits, 'initialReading');
    return {
      ...derivedColumns(form),
      id,
      customerNo,
      name,
      whatsapp,
      address,
      meterNo,
      tariffId,
      status,
      initialReading,
      meterDigits,
      openingBalance,
      payToken: newPayToken(),
      addedIn: tx.thisMonth,
      activeSince: tx.thisMonth,
      createdAt: tx.now,
    };
  });
  await tx.insertMany('customers', rows);
  await openStandings(tx, rows);
}

/** The standings of customers to whom nothing has happened yet. */
async function openStandings(
  tx: Tx,
  rows: readonly Pick<Row<'customers'>, 'id' | 'openingBalance' | 'initialReading'>[],
): Promise<void> {
  await saveAccounts(
    tx,
    rows.map(({ id, openingBalance }) => ({ id, account: openAccount(openingBalance) })),
  );
  await saveMeters(
    tx,
    rows.map(({ id, initialReading }) => ({
      id,
      state: { meter: meterOf(initialReading, [], []), beforeHeldPhoto: null, pending: [] },
    })),
  );
}

export function isOpeningLocked(customer: StandingCustomer): boolean {
  return customer.standing.account.seq > 0;
}

export type Details = Required<CustomerForm> & { id: string };

function editedColumns(tx: Tx, before: Details, after: Details): Updateable<UtilityTables['customers']> {
  const changed = CustomerForm.keyof().options.filter((field) => after[field] !== before[field]);
  return {
    ...Object.fromEntries(changed.map((field) => [field, after[field]])),
    ...derivedColumns(after),
    // The old link is on someone else's phone now, and whoever said stop is not the new number's owner.
    ...(changed.includes('whatsapp') && { payToken: newPayToken(), optedOutAt: null }),
    // The months in which they took no water are never billed.
    ...(changed.includes('status') && after.status === 'active' && { activeSince: tx.thisMonth }),
  };
}

/** Edits many customers with no reading, replaced meter or ledger line, whose new details the caller has checked. */
export async function editNewCustomers(
  tx: Tx,
  edits: readonly { before: Details; after: Details }[],
): Promise<void> {
  for (const { before, after } of edits) {
    await tx.db
      .updateTable('customers')
      .set(editedColumns(tx, before, after))
      .where('id', '=', before.id)
      .execute();
  }
  await openStandings(
    tx,
    edits.map(({ after }) => after),
  );
}

export async function editCustomer(
  tx: Tx,
  id: string,
  changes: Partial<CustomerForm>,
): Promise<StandingCustomer> {
  const before = await findUnerasedCustomer(tx, id);
  const stated = Object.entries<unknown>(changes).filter(([, value]) => value !== undefined);
  const after: StandingCustomer = { ...before, ...Object.fromEntries(stated) };
  const isChanged = (field: keyof CustomerForm): boolean => after[field] !== before[field];

  for (const field of ['initialReading', 'openingBalance'] as const) {
    if (isChanged(field) && isOpeningLocked(before)) throw new Refusal('opening_locked', { field });
  }
  if (isChanged('customerNo')) await assertNumberFree(tx, id, after.customerNo);
  if (isChanged('tariffId')) await assertTariffInUse(tx, after.tariffId);
  if (isChanged('initialReading')) assertFitsMeter(after.initialReading, after.meterDigits, 'initialReading');

  await tx.db
    .updateTable('customers')
    .set(editedColumns(tx, before, after))
    .where('id', '=', id)
    .execute();
  const customer = await settleCustomer(tx, id);
  if (isChanged('meterDigits'))
    assertFitsMeter(currentValue(customer.standing.meter), after.meterDigits, 'meterDigits');
  return customer;
}
