import { dayOf, periodOf, type Day, type Period } from '@core/period';
import type { Insertable, Kysely } from 'kysely';
import type { Clock } from './clock';
import { quoted, type Database } from './db/database';
import type { Row, UtilityTables } from './db/tables';
import { utilityFilter } from './db/utility-filter';
import type { Jobs } from './jobs';

/** One utility at one moment. Its `db` cannot see or touch another utility's rows. */
export interface View {
  db: Kysely<UtilityTables>;
  utility: Row<'utilities'>;
  /** Who is acting. Null for the server's own work. */
  user: Row<'users'> | null;
  /** ISO 8601, as instants are stored. */
  now: string;
  today: Day;
  thisMonth: Period;
}

export interface Scope extends View {
  /** Few enough customers that a cashier never waits long behind them, enough that commits cost little. */
  chunkSize: number;
  /**
   * Runs `work` in one transaction, with the utility's books locked against every other writer.
   * Inside, use only the `Tx`: SQLite has one connection, and anything else would wait for ever.
   */
  write<Result>(work: (tx: Tx) => Promise<Result>): Promise<Result>;
}

export type NewRow<Name extends keyof UtilityTables> = Omit<Insertable<UtilityTables[Name]>, 'utilityId'>;

export interface Tx extends View {
  /** Inserts many rows with the same keys. On a clash at `key`, a row is skipped or replaces the old one. */
  insertMany<Name extends keyof UtilityTables>(
    table: Name,
    rows: readonly NewRow<Name>[],
    onConflict?: { key: keyof NewRow<Name> & string; action: 'skip' | 'replace' },
  ): Promise<void>;
  /** Has that job run soon after this commits. */
  wake(job: string): void;
  /** The balances that this transaction has settled, by customer. A preview reports them. */
  balances: Map<string, { before: number; after: number }>;
}

interface Surroundings {
  database: Database;
  clock: Clock;
  jobs: Pick<Jobs, 'wake'>;
}

function conflictClause(table: string, columns: string[], clash?: { key: string; action: string }): string {
  if (!clash) return '';
  if (clash.action === 'skip') return `on conflict (${quoted([clash.key])}) do nothing`;
  const updates = columns
    .filter((name) => name !== clash.key)
    .map((name) => `"${name}" = excluded."${name}"`);
  return `on conflict (${quoted([clash.key])}) do update set ${updates.join(', ')}
    where "${table}"."utilityId" = excluded."utilityId"`;
}

export function openScope(
  { database, clock, jobs }: Surroundings,
  utility: Row<'utilities'>,
  user: Row<'users'> | null = null,
): Scope {
  const filtered = database.unscoped.withPlugin(utilityFilter(utility.id, database.driver));
  const db = filtered as unknown as Kysely<UtilityTables>;

  function viewOf(db: Kysely<UtilityTables>, utility: Row<'utilities'>): View {
    const now = clock.now();
    const today = dayOf(now, utility.timezone);
    return { db, utility, user, now: now.toISOString(), today, thisMonth: periodOf(today) };
  }

  async function write<Result>(work: (tx: Tx) => Promise<Result>): Promise<Result> {
    const woken = new Set<string>();
    const result = await db.transaction().execute(async (transaction) => {
      const locked = await transaction
        .updateTable('utilities')
        .set((eb) => ({ revision: eb('revision', '+', 1) }))
        .returningAll()
        .executeTakeFirstOrThrow();
      return work({
        ...viewOf(transaction, locked),
        async insertMany(table, rows, onConflict) {
          if (!rows[0]) return;
          const columns = Object.keys(rows[0]);
          const conflict = conflictClause(table, columns, onConflict);
          const batch = { table, columns, rows, utilityId: utility.id, conflict };
          await transaction.executeQuery(database.driver.insertBatch(batch));
        },
        wake: (job) => woken.add(job),
        balances: new Map(),
      });
    });
    woken.forEach((job) => jobs.wake(job));
    return result;
  }

  return { ...viewOf(db, utility), chunkSize: database.driver.chunkSize, write };
}

/** The server's own scope on a utility, for jobs and webhooks. */
export async function scopeOf(surroundings: Surroundings, utilityId: string): Promise<Scope | undefined> {
  const utility = await surroundings.database.unscoped
    .selectFrom('utilities')
    .selectAll()
    .where('id', '=', utilityId)
    .executeTakeFirst();
  return utility && openScope(surroundings, utility);
}
