import type { Bill } from '@core/api/bills';
import type { Penalty } from '@core/ledger/account';
import type { LedgerBill } from '@core/ledger/settle';
import type { Prices } from '@core/tariff';
import type { Row } from '../../db/tables';
import { found } from '../../http/errors';
import type { View } from '../../scope';

export function toBill(row: Row<'bills'>): Bill {
  return {
    ...row,
    tariff: JSON.parse(row.tariff) as Prices,
    penalties: JSON.parse(row.penalties) as Penalty[],
  };
}

export function toLedgerBill(row: Row<'bills'>): LedgerBill {
  return { ...toBill(row), seq: row.seq, isVoid: row.status === 'void' };
}

export async function findBill({ db }: View, id: string): Promise<Row<'bills'>> {
  return found(await db.selectFrom('bills').selectAll().where('id', '=', id).executeTakeFirst());
}
