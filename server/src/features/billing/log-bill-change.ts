import type { BillChange } from '@core/api/bills';
import { v7 as newId } from 'uuid';
import type { Row } from '../../db/tables';
import type { Tx } from '../../scope';

export async function logBillChange(
  tx: Tx,
  { id: billId, customerId, charge: chargeBefore }: Row<'bills'>,
  kind: BillChange['kind'],
  chargeAfter: number,
  note = '',
): Promise<void> {
  const by = { createdBy: tx.user?.id ?? null, createdAt: tx.now };
  await tx.insertMany('billChanges', [
    { id: newId(), billId, customerId, kind, chargeBefore, chargeAfter, note, ...by },
  ]);
}
