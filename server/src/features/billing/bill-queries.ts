import type { getBill, listBills } from '@core/api/bills';
import type { OutputOf, ResponseOf } from '@core/api/endpoint';
import { queryPage } from '../../http/paging';
import type { View } from '../../scope';
import { toCustomer } from '../customers/records';
import { staffNames } from '../ledger/staff';
import { findCustomer } from '../ledger/standings';
import { findReading, toReading } from '../readings/records';
import { findBill, toBill } from './records';

export async function billsPage(
  view: View,
  filter: OutputOf<typeof listBills, 'query'>,
): Promise<ResponseOf<typeof listBills>> {
  const { customerId, period, sendStatus } = filter;
  if (customerId) await findCustomer(view, customerId);
  const query = view.db
    .selectFrom('bills')
    .innerJoin('customers', 'customers.id', 'bills.customerId')
    .selectAll('bills')
    .select(['customerNo', 'name', 'address'])
    .where((eb) => eb.and({ customerId, period, sendStatus }))
    .orderBy('period')
    .orderBy('walkingKey')
    .orderBy('customers.id');
  return queryPage(query, filter, ({ customerNo, name, address, ...bill }) => ({
    ...toBill(bill),
    customer: { id: bill.customerId, customerNo, name, address },
  }));
}

export async function billInDetail(view: View, id: string): Promise<ResponseOf<typeof getBill>> {
  const bill = await findBill(view, id);
  const waiver = await view.db.selectFrom('entries').select('id').where('billId', '=', id).executeTakeFirst();
  return {
    ...toBill(bill),
    customer: toCustomer(await findCustomer(view, bill.customerId)),
    reading: bill.readingId ? toReading(await findReading(view, bill.readingId)) : null,
    changes: await view.db
      .selectFrom('billChanges')
      .selectAll()
      .where('customerId', '=', bill.customerId)
      .where('billId', '=', id)
      .orderBy('id')
      .execute(),
    isPenaltyWaived: waiver !== undefined,
    staff: await staffNames(view),
  };
}
