import {
  createUtility,
  getMe,
  getSignInOptions,
  inviteUser,
  requestCode,
  verifyCode,
} from '@core/api/accounts';
import { dayOf, periodOf } from '@core/period';
import { Refusal } from '@core/refusal';
import { randomUUID } from 'node:crypto';
import { flag } from '../../db/tables/columns';
import type { Feature } from '../../http/api';
import { claimId } from '../../requests';
import { toUser, toUtility } from './records';
import { startSession } from './sessions';

export const accounts: Feature = (api, services) => {
  const db = services.database.unscoped;
  const isDemo = services.standIns !== null;

  api.add(getSignInOptions, () => ({ codeDelivery: isDemo ? ('demo' as const) : ('terminal' as const) }));
  api.add(requestCode, () => undefined);

  api.add(verifyCode, async ({ body: { email, code } }) => {
    if (!isDemo || code !== '000000') throw new Refusal('unauthenticated');
    const createdAt = services.clock.now().toISOString();
    const user = await db
      .insertInto('users')
      .values({ id: randomUUID(), email, name: '', active: 1, createdAt })
      .onConflict((conflict) => conflict.column('email').doUpdateSet({ email }))
      .returning('id')
      .executeTakeFirstOrThrow();
    return { token: await startSession(services, user.id) };
  });

  api.add(getMe, ({ caller }) => ({
    user: toUser(caller.user),
    utility: caller.utility && toUtility(caller.utility),
    needsSetupCode: false,
  }));

  api.add(createUtility, async ({ body, caller }) => {
    const { id, name, timezone, latePenalty, dueDay } = body;
    const now = services.clock.now();
    const utility = {
      ...{ id, name, timezone, latePenalty, dueDay },
      firstPeriod: body.firstPeriod ?? periodOf(dayOf(now, timezone)),
      hasWhatsapp: flag(isDemo),
      hasQris: flag(isDemo),
      revision: 0,
      closedAt: null,
      createdAt: now.toISOString(),
    };
    await db.transaction().execute(async (transaction) => {
      await transaction.insertInto('utilities').values(utility).execute();
      await transaction
        .updateTable('users')
        .set({ utilityId: id, role: 'manager', name: body.managerName ?? caller.user.name })
        .where('id', '=', caller.user.id)
        .execute();
    });
    return toUtility(utility);
  });

  api.add(inviteUser, ({ scope, body }) =>
    scope.write(async (tx) => {
      await claimId(tx, 'user', body);
      const user = await tx.db
        .insertInto('users')
        .values({ ...body, active: 1, createdAt: tx.now })
        .returningAll()
        .executeTakeFirstOrThrow();
      return toUser(user);
    }),
  );
};
