import type { Customer, listCustomers } from '@core/api/customers';
import type { OutputOf } from '@core/api/endpoint';
import type { Page } from '@core/api/fields';
import { searchWords } from '@core/customer-text';
import { sql } from 'kysely';
import { queryPage } from '../../http/paging';
import type { View } from '../../scope';

/** By name. What the user typed is matched as text: `%` and `_` mean themselves. */
export function searchCustomers(
  { db }: View,
  filter: OutputOf<typeof listCustomers, 'query'>,
): Promise<Page<Customer>> {
  let query = db
    .selectFrom('customers')
    .selectAll('customers')
    .select((eb) =>
      eb
        .selectFrom('standings')
        .select('balance')
        .whereRef('customerId', '=', 'customers.id')
        .$asScalar()
        .as('balance'),
    )
    .where('deletedAt', 'is', null);
  for (const word of searchWords(filter.q ?? '')) {
    query = query.where(sql<boolean>`"searchText" like ${`%${word.replace(/[!%_]/g, '!$&')}%`} escape '!'`);
  }
  if (filter.status) query = query.where('status', '=', filter.status);
  if (filter.tariffId) query = query.where('tariffId', '=', filter.tariffId);
  return queryPage(query.orderBy('searchText').orderBy('id'), filter, (customer) => customer);
}
