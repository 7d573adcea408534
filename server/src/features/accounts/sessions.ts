import { randomBytes } from 'node:crypto';
import type { Row } from '../../db/tables';
import type { Services } from '../../services';
import { DAY_MS } from '../channels/time';
import { fromNow, hashOf, type Db } from './secrets';

export interface Caller {
  user: Row<'users'>;
  utility: Row<'utilities'> | null;
  tokenHash: string;
}

/** Since its last use. An officer who opens the app only for the monthly round stays signed in. */
const SESSION_LIFE_MS = 45 * DAY_MS;

export async function startSession(db: Db, userId: string): Promise<string> {
  const token = randomBytes(32).toString('base64url');
  await db
    .insertInto('sessions')
    .values({ tokenHash: hashOf(token), userId, expiresAt: fromNow(SESSION_LIFE_MS) })
    .execute();
  return token;
}

export async function endSessions(db: Db, userId: string): Promise<void> {
  await db.deleteFrom('sessions').where('userId', '=', userId).execute();
}

export async function utilityOf(db: Db, { utilityId }: Row<'users'>): Promise<Row<'utilities'> | null> {
  return (
    (await db.selectFrom('utilities').selectAll().where('id', '=', utilityId).executeTakeFirst()) ?? null
  );
}

/** Who holds this token. Using it renews it, at most once a day. */
export async function findCaller({ database, log }: Services, token: string): Promise<Caller | null> {
  const db = database.unscoped;
  const tokenHash = hashOf(token);
  const session = await db
    .selectFrom('sessions')
    .innerJoin('users', 'users.id', 'sessions.userId')
    .selectAll('users')
    .select('expiresAt')
    .where('tokenHash', '=', tokenHash)
    .where('expiresAt', '>', fromNow(0))
    .where('active', '=', 1)
    .executeTakeFirst();
  if (!session) return null;

  const { expiresAt, ...user } = session;
  if (expiresAt < fromNow(SESSION_LIFE_MS - DAY_MS)) {
    await db
      .updateTable('sessions')
      .set({ expiresAt: fromNow(SESSION_LIFE_MS) })
      .where('tokenHash', '=', tokenHash)
      .execute()
      // On a full disk the books can still be read.
      .catch((err: unknown) => log.error({ err }));
  }
  return { user, utility: await utilityOf(db, user), tokenHash };
}
