import type { Payment } from '@core/api/payments';
import type { Debt } from '@core/ledger/account';
import { receiptNumber } from '@core/receipt-number';
import type { Row } from '../../db/tables';
import { found } from '../../http/errors';
import type { View } from '../../scope';

export function toPayment(row: Row<'payments'>): Payment {
  return { ...row, receiptNo: receiptNumber(row.id), covered: JSON.parse(row.covered) as Debt[] };
}

export async function findPayment({ db }: View, id: string): Promise<Row<'payments'>> {
  return found(await db.selectFrom('payments').selectAll().where('id', '=', id).executeTakeFirst());
}
