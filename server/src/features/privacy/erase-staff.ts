import type { Row } from '../../db/tables';
import { hashOf, type Db } from '../accounts/secrets';
import { OF_ADDRESSES, OF_STAFF } from './personal-data';
import { rowsOf, wipe } from './wipe';

/** Their row stays without a name, so that their readings and payments have a "former officer" to point to. */
export async function eraseStaff(transaction: Db, user: Row<'users'>, now: string): Promise<void> {
  for (const entry of OF_STAFF) await wipe(transaction, entry, rowsOf(entry, user.id));
  if (user.email) {
    for (const entry of OF_ADDRESSES) await wipe(transaction, entry, rowsOf(entry, hashOf(user.email)));
  }
  if (user.utilityId === null) {
    await transaction.deleteFrom('users').where('id', '=', user.id).execute();
  } else {
    const gone = { active: 0, erasedAt: user.erasedAt ?? now } as const;
    await transaction.updateTable('users').set(gone).where('id', '=', user.id).execute();
  }
}
