import { createHash, randomBytes } from 'node:crypto';
import type { Row } from '../../db/tables';
import type { Services } from '../../services';

export interface Caller {
  user: Row<'users'>;
  utility: Row<'utilities'> | null;
}

function hashOf(token: string): string {
  return createHash('sha256').update(token).digest('hex');
}

export async function startSession({ database }: Services, userId: string): Promise<string> {
  const token = randomBytes(32).toString('base64url');
  const expiresAt = new Date(Date.now() + 30 * 86_400_000).toISOString();
  await database.unscoped
    .insertInto('sessions')
    .values({ tokenHash: hashOf(token), userId, expiresAt })
    .execute();
  return token;
}

export async function findCaller({ database }: Services, token: string): Promise<Caller | null> {
  const db = database.unscoped;
  const user = await db
    .selectFrom('sessions')
    .innerJoin('users', 'users.id', 'sessions.userId')
    .selectAll('users')
    .where('tokenHash', '=', hashOf(token))
    .where('expiresAt', '>', new Date().toISOString())
    .where('active', '=', 1)
    .executeTakeFirst();
  if (!user) return null;
  const utility = await db
    .selectFrom('utilities')
    .selectAll()
    .where('id', '=', user.utilityId)
    .executeTakeFirst();
  return { user, utility: utility ?? null };
}
