import type { SelectQueryBuilder } from 'kysely';
import type { Row, UtilityTables } from '../../db/tables';
import type { View } from '../../scope';

export const CHECK_JOB = 'check-qris';

export type QrPayment = Row<'qrCodes'> &
  Pick<Row<'payments'>, 'customerId' | 'amount' | 'status' | 'createdAt'>;

export function qrPayments({
  db,
}: View): SelectQueryBuilder<UtilityTables, 'qrCodes' | 'payments', QrPayment> {
  return db
    .selectFrom('qrCodes')
    .innerJoin('payments', 'payments.id', 'qrCodes.paymentId')
    .selectAll('qrCodes')
    .select(['customerId', 'amount', 'status', 'createdAt']);
}
