import { foldText } from '@core/customer-text';
import { Refusal } from '@core/refusal';
import { v7 as newId } from 'uuid';
import { openScope, type Tx } from '../../scope';
import type { Services } from '../../services';
import { lockUnlinked } from '../accounts/invitations';
import type { Caller } from '../accounts/sessions';
import { isLastManager } from '../accounts/staff';
import { eraseStaff } from './erase-staff';
import { erase } from './erasures';

export async function eraseMember(tx: Tx, id: string): Promise<void> {
  if (await isLastManager(tx, id)) throw new Refusal('last_manager');
  await erase(tx, 'user', id);
}

export async function eraseCaller(services: Services, { user, utility }: Caller): Promise<void> {
  if (utility) return openScope(services, utility, user).write((tx) => eraseMember(tx, user.id));
  const erasedAt = services.clock.now().toISOString();
  await services.database.unscoped.transaction().execute(async (transaction) => {
    if (!(await lockUnlinked(transaction, user.id))) throw new Refusal('already_linked');
    await eraseStaff(transaction, user, erasedAt);
    await transaction
      .insertInto('erasures')
      .values({ id: newId(), kind: 'user', subjectId: user.id, erasedAt, isFinished: 0 })
      .execute();
  });
}

/** One manager cannot end a utility over the heads of the others. */
export async function closeAsLastManager(tx: Tx, { user }: Caller, typedName: string): Promise<void> {
  if (!(await isLastManager(tx, user.id))) throw new Refusal('other_managers');
  if (foldText(typedName) !== foldText(tx.utility.name)) {
    throw new Refusal('name_mismatch', { field: 'confirmName' });
  }
  await erase(tx, 'utility', tx.utility.id);
}
