import { getSignInOptions, requestCode, signOut, verifyCode } from '@core/api/accounts';
import { Refusal } from '@core/refusal';
import { randomUUID } from 'node:crypto';
import type { Row } from '../../db/tables';
import type { Feature } from '../../http/api';
import type { Services } from '../../services';
import { HOUR_MS, MINUTE_MS } from '../channels/time';
import { takeUpInvitation } from './invitations';
import { startSession } from './sessions';
import { needsSetupCode, printSetupCode } from './setup-codes';
import { forgetExpiredSecrets, sendCode, spendCode } from './sign-in-codes';

/** For each source address and route. A whole village's staff may share one. */
export const BY_SOURCE = { config: { rateLimit: { max: 30, timeWindow: 10 * MINUTE_MS } } };

/** Starts a session for someone who has proved who they are. */
export async function admit(services: Services, proven: Row<'users'>): Promise<{ token: string }> {
  const db = services.database.unscoped;
  if (!proven.active) throw new Refusal('account_inactive');
  const user = await takeUpInvitation(db, proven);
  if (needsSetupCode(services, user)) await printSetupCode(db);
  return { token: await startSession(db, user.id) };
}

export const signIn: Feature = (api, services) => {
  const { database, clock, jobs, mailer, standIns } = services;
  const db = database.unscoped;

  api.add(
    getSignInOptions,
    () => ({ codeDelivery: standIns ? 'demo' : mailer ? 'email' : 'terminal' }) as const,
  );

  api.add(requestCode, ({ body }) => sendCode(services, body.email), BY_SOURCE);

  api.add(
    verifyCode,
    async ({ body: { email, code } }) => {
      if (!(await spendCode(services, email, code))) throw new Refusal('wrong_code', { field: 'code' });
      const user = await db
        .insertInto('users')
        .values({ id: randomUUID(), email, name: '', active: 1, createdAt: clock.now().toISOString() })
        .onConflict((conflict) => conflict.column('email').doUpdateSet({ email }))
        .returningAll()
        .executeTakeFirstOrThrow();
      return admit(services, user);
    },
    BY_SOURCE,
  );

  api.add(signOut, ({ caller }) =>
    db.deleteFrom('sessions').where('tokenHash', '=', caller.tokenHash).execute(),
  );

  jobs.add({ name: 'forget-secrets', everyMs: HOUR_MS, run: () => forgetExpiredSecrets(db) });
};
