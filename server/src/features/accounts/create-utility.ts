import type { createUtility } from '@core/api/accounts';
import type { OutputOf } from '@core/api/endpoint';
import { dayOf, periodOf } from '@core/period';
import { Refusal } from '@core/refusal';
import type { Row } from '../../db/tables';
import { flag } from '../../db/tables/columns';
import { claimId } from '../../requests';
import { openScope } from '../../scope';
import type { Services } from '../../services';
import { lockUnlinked } from './invitations';
import type { Caller } from './sessions';
import { needsSetupCode, spendSetupCode } from './setup-codes';

/** Makes a utility with the caller as its manager. The set-up code is spent only if that succeeds. */
export function foundUtility(
  services: Services,
  caller: Caller,
  { managerName, setupCode = '', ...terms }: OutputOf<typeof createUtility, 'body'>,
): Promise<Row<'utilities'>> {
  const { database, clock, standIns } = services;
  const now = clock.now();
  const utility = {
    ...terms,
    firstPeriod: terms.firstPeriod ?? periodOf(dayOf(now, terms.timezone)),
    hasWhatsapp: flag(standIns !== null),
    hasQris: flag(standIns !== null),
    revision: 0,
    closedAt: null,
    createdAt: now.toISOString(),
  };
  return database.unscoped.transaction().execute(async (transaction) => {
    const view = openScope({ ...services, database: { ...database, unscoped: transaction } }, utility);
    const request = { ...terms, by: caller.user.id };
    await claimId(view, 'utility', request);

    const user = await lockUnlinked(transaction, caller.user.id);
    if (!user) throw new Refusal('already_linked');
    if (needsSetupCode(services, user) && !(await spendSetupCode(transaction, setupCode))) {
      throw new Refusal('setup_code_wrong', { field: 'setupCode' });
    }
    await transaction.insertInto('utilities').values(utility).execute();
    await transaction
      .updateTable('users')
      .set({ utilityId: utility.id, role: 'manager', name: managerName ?? user.name })
      .where('id', '=', user.id)
      .execute();
    return utility;
  });
}
