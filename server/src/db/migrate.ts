import { Migrator, sql, type Migration } from 'kysely';
import type { Database } from './database';
import { MIGRATIONS } from './migrations';

/** Brings the database up to date in one transaction, and records what ran. */
export async function migrate(database: Database): Promise<void> {
  const toMigration = (script: string): Migration => ({
    async up(db) {
      for (const statement of database.driver.adaptSchema(script).split(';')) {
        if (statement.trim()) await sql.raw(statement).execute(db);
      }
    },
  });
  const migrations = Object.fromEntries(
    Object.entries(MIGRATIONS).map(([name, script]) => [name, toMigration(script)]),
  );
  const { error } = await new Migrator({
    db: database.unscoped,
    provider: { getMigrations: () => Promise.resolve(migrations) },
  }).migrateToLatest();
  if (error) throw new Error('The database could not be migrated.', { cause: error });
}
