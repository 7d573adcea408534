import type { Account } from '@core/ledger/account';
import type { MeterStanding, Standing } from '@core/standing';
import type { Prices } from '@core/tariff';
import { Refusal } from '@core/refusal';
import type { Row } from '../../db/tables';
import { found } from '../../http/errors';
import type { NewRow, Tx, View } from '../../scope';
import { toPrices } from '../tariffs/records';

/** A customer, with all that a reading or a payment is judged by. */
export type StandingCustomer = Row<'customers'> & { standing: Standing; tariff: Prices };

export function toStanding(account: string, meterState: string): Standing {
  return { ...(JSON.parse(meterState) as MeterStanding), account: JSON.parse(account) as Account };
}

/** Finds deleted customers too. */
export async function findAnyCustomer(view: View, id: string): Promise<StandingCustomer> {
  const { account, state, tariffName, adminFee, blocks, ...customer } = found(
    await view.db
      .selectFrom('customers')
      .innerJoin('standings', 'standings.customerId', 'customers.id')
      .innerJoin('meters', 'meters.customerId', 'customers.id')
      .innerJoin('tariffs', 'tariffs.id', 'customers.tariffId')
      .selectAll('customers')
      .select(['account', 'state', 'tariffs.name as tariffName', 'adminFee', 'blocks'])
      .where('customers.id', '=', id)
      .executeTakeFirst(),
  );
  return {
    ...customer,
    standing: toStanding(account, state),
    tariff: toPrices({ name: tariffName, adminFee, blocks }),
  };
}

export async function findCustomer(view: View, id: string): Promise<StandingCustomer> {
  const customer = await findAnyCustomer(view, id);
  return found(customer.deletedAt === null ? customer : null);
}

/** For anything that would store something personal about the customer. */
export async function findUnerasedCustomer(view: View, id: string): Promise<StandingCustomer> {
  const customer = await findCustomer(view, id);
  if (customer.erasedAt !== null) throw new Refusal('customer_erased');
  return customer;
}

export async function saveAccounts(
  tx: Tx,
  accounts: readonly { id: string; account: Account }[],
): Promise<void> {
  const rows = accounts.map(({ id, account }): NewRow<'standings'> => ({
    customerId: id,
    revision: tx.utility.revision,
    balance: account.balance,
    flaggedBillId: account.fillable?.id ?? null,
    account: JSON.stringify(account),
  }));
  await tx.insertMany('standings', rows, { key: 'customerId', action: 'replace' });
}

export async function saveMeters(
  tx: Tx,
  meters: readonly { id: string; state: MeterStanding }[],
): Promise<void> {
  const rows = meters.map(({ id, state }) => ({ customerId: id, state: JSON.stringify(state) }));
  await tx.insertMany('meters', rows, { key: 'customerId', action: 'replace' });
}
