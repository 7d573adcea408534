import Sqlite from 'better-sqlite3';
import { constants, existsSync } from 'node:fs';
import { access, mkdir } from 'node:fs/promises';
import { join } from 'node:path';
import pg from 'pg';
import { OperatorError, type Settings } from '../settings';
import { MIGRATIONS } from './migrations';

export const SQLITE_FILE = 'billing.sqlite';

const LIST_MIGRATIONS = 'select name from kysely_migration';

function migrationsInSqlite(file: string): string[] {
  if (!existsSync(file)) return [];
  // A writer would fold a journal that is there into the file, and a reader would leave a new one behind.
  const sqlite = new Sqlite(file, { readonly: existsSync(`${file}-wal`) });
  try {
    const hasList = sqlite.prepare("select 1 from sqlite_schema where name = 'kysely_migration'").get();
    return hasList ? sqlite.prepare<[], string>(LIST_MIGRATIONS).pluck().all() : [];
  } finally {
    sqlite.close();
  }
}

async function migrationsInPostgres(connectionString: string): Promise<string[]> {
  const client = new pg.Client({ connectionString, connectionTimeoutMillis: 10_000 });
  await client.connect();
  try {
    const list = await client.query("select 1 where to_regclass('kysely_migration') is not null");
    const found = list.rowCount ? (await client.query<{ name: string }>(LIST_MIGRATIONS)).rows : [];
    return found.map(({ name }) => name);
  } finally {
    await client.end();
  }
}

async function blaming<Result>(
  setting: keyof Settings,
  work: () => Promise<Result> | Result,
): Promise<Result> {
  try {
    return await work();
  } catch (cause) {
    const { message, code = '' } = cause as NodeJS.ErrnoException;
    throw new OperatorError(`Setting ${setting}: it cannot be used (${message || code}).`, { cause });
  }
}

/** Before anything is written: the storage can be reached, and is not from a version that this one predates. */
export async function checkStorage({ DATA_DIR, DATABASE_URL }: Settings): Promise<void> {
  const applied = DATABASE_URL
    ? await blaming('DATABASE_URL', () => migrationsInPostgres(DATABASE_URL))
    : await blaming('DATA_DIR', () => migrationsInSqlite(join(DATA_DIR, SQLITE_FILE)));
  if (applied.some((name) => !(name in MIGRATIONS))) {
    throw new OperatorError(
      `The data in ${DATABASE_URL ? 'DATABASE_URL' : `DATA_DIR (${DATA_DIR})`} is from a newer version of ` +
        'Village Water Billing, and was left untouched. Install that version or a later one.',
    );
  }
  await blaming('DATA_DIR', async () => {
    await mkdir(DATA_DIR, { recursive: true, mode: 0o700 });
    await access(DATA_DIR, constants.W_OK);
  });
}
