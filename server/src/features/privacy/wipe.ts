import type { Expression, ExpressionBuilder, Kysely, SqlBool } from 'kysely';
import type { Tx } from '../../scope';
import type { Db } from '../accounts/secrets';
import { TABLE_WITH_FILES, type PersonalEntry } from './personal-data';

/** The list has checked its names against the tables, so the queries built from it need not. */
type AnyTables = Record<string, Record<string, unknown>>;
export type Rows = (eb: ExpressionBuilder<AnyTables, string>) => Expression<SqlBool>;

export const EVERY_ROW: Rows = (eb) => eb.and([]);

export function rowsOf({ by }: PersonalEntry, id: string): Rows {
  return (eb) => eb(by, '=', id);
}

/** Does to these rows what the list says. */
export async function wipe(db: Db | Tx['db'], entry: PersonalEntry, rows: Rows): Promise<void> {
  const untyped = db as unknown as Kysely<AnyTables>;
  const table: string = entry.table;
  if ('blank' in entry) await untyped.updateTable(table).set(entry.blank).where(rows).execute();
  else await untyped.deleteFrom(table).where(rows).execute();
}

/** Deletes photos' rows, and notes their files for removal once the transaction has committed. */
export async function doomPhotos(tx: Tx, rows: Rows): Promise<void> {
  const untyped = tx.db as unknown as Kysely<AnyTables>;
  const table: string = TABLE_WITH_FILES;
  const photos = await untyped
    .deleteFrom(table)
    .where(rows)
    .returning('id')
    .$castTo<{ id: string }>()
    .execute();
  await tx.insertMany('doomedPhotos', photos, { key: 'id', action: 'skip' });
}
