import type { inviteUser } from '@core/api/accounts';
import type { OutputOf } from '@core/api/endpoint';
import { Refusal } from '@core/refusal';
import type { Row } from '../../db/tables';
import { claimId } from '../../requests';
import type { Tx } from '../../scope';
import type { Db } from './secrets';

/** Looks only inside the utility, so the answer cannot depend on whether the address is used elsewhere. */
export async function invite(tx: Tx, body: OutputOf<typeof inviteUser, 'body'>): Promise<Row<'users'>> {
  const { id, email, name, role } = body;
  await claimId(tx, 'user', body);
  const listed = await tx.db
    .selectFrom('users')
    .select('id')
    .where((eb) => eb('email', '=', email).or('invitedEmail', '=', email))
    .executeTakeFirst();
  if (listed) throw new Refusal('email_taken', { field: 'email' });
  return tx.db
    .insertInto('users')
    .values({ id, name, role, invitedEmail: email, active: 1, createdAt: tx.now })
    .onConflict((conflict) => conflict.column('id').doNothing())
    .returningAll()
    .executeTakeFirstOrThrow(() => new Refusal('id_conflict'));
}

/** Locks the account against a second attempt to link it. Nothing if it has been linked meanwhile. */
export function lockUnlinked(transaction: Db, userId: string): Promise<Row<'users'> | undefined> {
  return transaction
    .updateTable('users')
    .set({ active: 1 })
    .where('id', '=', userId)
    .where('utilityId', 'is', null)
    .returningAll()
    .executeTakeFirst();
}

/** Someone who belongs to no utility becomes the user that their oldest invitation made. Nobody else moves. */
export async function takeUpInvitation(db: Db, user: Row<'users'>): Promise<Row<'users'>> {
  if (user.utilityId !== null) return user;
  return db.transaction().execute(async (transaction) => {
    if (!(await lockUnlinked(transaction, user.id))) {
      return transaction
        .selectFrom('users')
        .selectAll()
        .where('email', '=', user.email)
        .executeTakeFirstOrThrow(() => new Refusal('unauthenticated'));
    }
    const oldest = transaction
      .selectFrom('users')
      .select('id')
      .where('invitedEmail', '=', user.email)
      .where('active', '=', 1)
      .orderBy('createdAt')
      .limit(1);
    const invited = await transaction
      .updateTable('users')
      .set({ invitedEmail: null })
      .where('id', '=', oldest)
      .where('invitedEmail', '=', user.email)
      .returningAll()
      .executeTakeFirst();
    if (!invited) return user;

    for (const table of ['sessions', 'passkeys'] as const) {
      await transaction
        .updateTable(table)
        .set({ userId: invited.id })
        .where('userId', '=', user.id)
        .execute();
    }
    await transaction.deleteFrom('users').where('id', '=', user.id).execute();
    await transaction.updateTable('users').set({ email: user.email }).where('id', '=', invited.id).execute();
    return { ...invited, email: user.email };
  });
}
