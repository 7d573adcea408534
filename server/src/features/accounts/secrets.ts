import type { Kysely } from 'kysely';
import { createHash } from 'node:crypto';
import type { Tables } from '../../db/tables';

export type Db = Kysely<Tables>;

/** Codes, tokens and challenges are stored only like this. */
export function hashOf(...parts: string[]): string {
  return createHash('sha256').update(parts.join('\n')).digest('hex');
}

/**
 * An instant this far from now by the machine's clock. Secrets expire by it and not by the books' clock, which
 * the stand-ins move by months.
 */
export function fromNow(ms: number): string {
  return new Date(Date.now() + ms).toISOString();
}

/** Stores a secret that can be spent once, for one purpose, until it expires. */
export async function issueTicket(db: Db, purpose: string, secret: string, lifeMs: number): Promise<void> {
  await db
    .insertInto('tickets')
    .values({ hash: hashOf(purpose, secret), expiresAt: fromNow(lifeMs) })
    .execute();
}

export async function spendTicket(db: Db, purpose: string, secret: string): Promise<boolean> {
  const { numDeletedRows } = await db
    .deleteFrom('tickets')
    .where('hash', '=', hashOf(purpose, secret))
    .where('expiresAt', '>', fromNow(0))
    .executeTakeFirstOrThrow();
  return numDeletedRows > 0n;
}
