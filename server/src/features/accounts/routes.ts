import { createUtility, getMe, inviteUser, updateMe, updateUtility } from '@core/api/accounts';
import { listUsers, updateUser } from '@core/api/staff';
import { Refusal } from '@core/refusal';
import type { Feature } from '../../http/api';
import { queryPage } from '../../http/paging';
import { HOUR_MS } from '../channels/time';
import { foundUtility } from './create-utility';
import { invite, takeUpInvitation } from './invitations';
import { invitationMail } from './mails';
import { passkeys } from './passkeys';
import { toUser, toUtility } from './records';
import { associationFiles } from './relying-party';
import { utilityOf } from './sessions';
import { needsSetupCode, printSetupCode } from './setup-codes';
import { BY_SOURCE, signIn } from './sign-in';
import { changeUser } from './staff';

export const accounts: Feature = (api, services) => {
  const { database, settings, mailer, log, standIns } = services;
  const db = database.unscoped;

  for (const part of [signIn, passkeys, associationFiles]) part(api, services);

  api.fastify.addHook('onListen', async () => {
    const utility = await db
      .selectFrom('utilities')
      .select('id')
      .where('closedAt', 'is', null)
      .executeTakeFirst();
    if (!standIns && !utility) await printSetupCode(db);
  });

  api.add(getMe, async ({ caller }) => {
    const user = await takeUpInvitation(db, caller.user);
    const utility = caller.utility ?? (await utilityOf(db, user));
    return {
      user: toUser(user),
      utility: utility && toUtility(utility),
      needsSetupCode: needsSetupCode(services, user),
    };
  });

  api.add(updateMe, async ({ caller: { user }, body: { name = user.name } }) => {
    await db
      .updateTable('users')
      .set({ name })
      .where('id', '=', user.id)
      .where('erasedAt', 'is', null)
      .execute();
    return toUser({ ...user, name });
  });

  api.add(
    createUtility,
    async ({ caller, body }) => {
      try {
        return toUtility(await foundUtility(services, caller, body));
      } catch (error) {
        // The one that was printed at sign-in may have expired, or scrolled away.
        if (error instanceof Refusal && error.code === 'setup_code_wrong') await printSetupCode(db);
        throw error;
      }
    },
    BY_SOURCE,
  );

  api.add(updateUtility, ({ scope, body }) =>
    scope.write(async (tx) => {
      const changed = tx.db.updateTable('utilities').set({ name: tx.utility.name, ...body });
      return toUtility(await changed.returningAll().executeTakeFirstOrThrow());
    }),
  );

  api.add(listUsers, ({ scope, query }) => {
    const staff = scope.db.selectFrom('users').selectAll().where('erasedAt', 'is', null);
    return queryPage(staff.orderBy('active', 'desc').orderBy('name').orderBy('id'), query, toUser);
  });

  api.add(
    inviteUser,
    async ({ scope, body }) => {
      const user = await scope.write((tx) => invite(tx, body));
      // The invitation works without its mail, so a slow or broken mail server does not hold it up.
      void mailer
        ?.send(invitationMail(body.email, scope.utility.name, settings.PUBLIC_URL))
        .catch((err: unknown) => log.error({ err }));
      return toUser(user);
    },
    { config: { rateLimit: { max: 100, timeWindow: HOUR_MS } } },
  );

  api.add(updateUser, async ({ scope, params, body }) =>
    toUser(await scope.write((tx) => changeUser(tx, params.id, body))),
  );
};
