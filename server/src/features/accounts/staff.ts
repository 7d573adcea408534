import type { OutputOf } from '@core/api/endpoint';
import type { updateUser } from '@core/api/staff';
import { Refusal } from '@core/refusal';
import type { Row } from '../../db/tables';
import type { SharedTables } from '../../db/tables/accounts';
import { flag } from '../../db/tables/columns';
import { found } from '../../http/errors';
import type { Tx, View } from '../../scope';
import type { Db } from './secrets';
import { endSessions } from './sessions';

/** The same transaction, for sessions and passkeys, which belong to a user and not to a utility. */
export function acrossUtilities(tx: Tx): Db {
  return tx.db.withoutPlugins().withTables<Pick<SharedTables, keyof SharedTables>>();
}

export async function findUser({ db }: View, id: string): Promise<Row<'users'>> {
  return found(await db.selectFrom('users').selectAll().where('id', '=', id).executeTakeFirst());
}

/** Someone who is only invited may never sign in, so they do not count as a manager yet. */
export async function isLastManager({ db }: View, id: string): Promise<boolean> {
  const managers = await db
    .selectFrom('users')
    .select('id')
    .where('role', '=', 'manager')
    .where('active', '=', 1)
    .where('email', 'is not', null)
    .execute();
  return managers.length === 1 && managers[0]?.id === id;
}

export async function changeUser(
  tx: Tx,
  id: string,
  changes: OutputOf<typeof updateUser, 'body'>,
): Promise<Row<'users'>> {
  const before = await findUser(tx, id);
  if (before.erasedAt) throw new Refusal('not_found');
  const { name = before.name, role = before.role, active = before.active === 1 } = changes;
  if ((role !== 'manager' || !active) && (await isLastManager(tx, id))) throw new Refusal('last_manager');

  const after = { name, role, active: flag(active) };
  await tx.db.updateTable('users').set(after).where('id', '=', id).execute();
  if (!active) await endSessions(acrossUtilities(tx), id);
  return { ...before, ...after };
}
