import type { Reading, SavedReading } from '@core/api/readings';
import type { ReviewReason } from '@core/meter/review';
import type { Sighting } from '@core/meter/usage';
import { dayOf } from '@core/period';
import type { Row } from '../../db/tables';
import { found } from '../../http/errors';
import type { View } from '../../scope';

export type ReadingRow = Omit<Row<'readings'>, 'utilityId'>;

export function reasonsOf(row: Pick<ReadingRow, 'reviewReasons'>): ReviewReason[] {
  return JSON.parse(row.reviewReasons) as ReviewReason[];
}

/** A resident's photo that waits for next month's run, not for a person. */
export function isHeld(row: Pick<ReadingRow, 'reviewReasons'>): boolean {
  return reasonsOf(row).includes('held');
}

export function sightingOf({ value, takenAt, rollover }: ReadingRow, timezone: string): Sighting {
  return { value, takenAt, takenOn: dayOf(takenAt, timezone), rollover: rollover === 1 };
}

export function toReading(row: ReadingRow): Reading {
  return { ...row, rollover: row.rollover === 1, reviewReasons: reasonsOf(row) };
}

export async function findReading({ db }: View, id: string): Promise<ReadingRow> {
  return found(await db.selectFrom('readings').selectAll().where('id', '=', id).executeTakeFirst());
}

export async function findSavedReading({ db }: View, id: string): Promise<SavedReading> {
  const row = await db
    .selectFrom('readings')
    .innerJoin('standings', 'standings.customerId', 'readings.customerId')
    .leftJoin('bills', (join) =>
      join
        .onRef('bills.customerId', '=', 'readings.customerId')
        .onRef('bills.period', '=', 'readings.period')
        .onRef('bills.readingId', '=', 'readings.id'),
    )
    .selectAll('readings')
    .select(['balance', 'bills.id as billId'])
    .where('readings.id', '=', id)
    .executeTakeFirst();
  const { balance, billId, ...reading } = found(row);
  return { ...toReading(reading), balance, billId };
}
