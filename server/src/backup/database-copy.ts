import Sqlite from 'better-sqlite3';
import { execFile } from 'node:child_process';
import { existsSync } from 'node:fs';
import { rm } from 'node:fs/promises';
import { join } from 'node:path';
import { promisify } from 'node:util';
import pg from 'pg';
import { SQLITE_FILE } from '../db/check-storage';
import { OperatorError, type Settings } from '../settings';
import { copyPrivately } from './files';
import type { Manifest } from './manifest';

/** What backup and restore do differently on the two databases. */
export interface DatabaseCopy {
  kind: Manifest['database'];
  /** The name of the copy inside a backup. */
  file: string;
  hasData(): Promise<boolean>;
  query<Row extends object>(statement: string): Promise<Row[]>;
  /** Writes the database as it is at one moment, without holding up the server. */
  dump(to: string): Promise<void>;
  /** Fails, with nothing changed, if `replaceWith` lacks something that it needs. */
  checkLoadable(from: string): Promise<void>;
  replaceWith(from: string): Promise<void>;
}

function sqliteCopy(path: string): DatabaseCopy {
  function reading<Result>(work: (sqlite: Sqlite.Database) => Result): Promise<Result> {
    const sqlite = new Sqlite(path, { readonly: true });
    try {
      return Promise.resolve(work(sqlite));
    } finally {
      sqlite.close();
    }
  }
  return {
    kind: 'sqlite',
    file: SQLITE_FILE,
    hasData: () => Promise.resolve(existsSync(path)),
    query: <Row>(statement: string) => reading((sqlite) => sqlite.prepare<[], Row>(statement).all()),
    // Unlike a copy of the pages, this takes live rows only.
    dump: (to) => reading((sqlite) => void sqlite.prepare('vacuum into ?').run(to)),
    checkLoadable: () => Promise.resolve(),
    async replaceWith(from) {
      for (const suffix of ['-wal', '-shm', '']) await rm(path + suffix, { force: true });
      await copyPrivately(from, path);
    },
  };
}

function postgresCopy(connectionString: string): DatabaseCopy {
  // A password among a program's arguments would show in the list of processes.
  const url = new URL(connectionString);
  const env = { ...process.env, ...(url.password && { PGPASSWORD: decodeURIComponent(url.password) }) };
  url.password = '';

  async function run(program: string, ...args: string[]): Promise<void> {
    await promisify(execFile)(program, args, { env }).catch((cause: unknown) => {
      const { code, stderr } = cause as { code?: unknown; stderr?: string };
      const reason = code === 'ENOENT' ? "install PostgreSQL's client programs" : stderr?.trim();
      throw new OperatorError(`${program} failed: ${reason}`, { cause });
    });
  }

  async function query<Row extends object>(statement: string): Promise<Row[]> {
    const client = new pg.Client({ connectionString, connectionTimeoutMillis: 10_000 });
    await client.connect().catch((cause: unknown) => {
      throw new OperatorError(`Setting DATABASE_URL: it cannot be used (${(cause as Error).message}).`, {
        cause,
      });
    });
    return (await client.query<Row>(statement).finally(() => client.end())).rows;
  }

  const tables = (): Promise<{ name: string }[]> =>
    query('select quote_ident(tablename) as name from pg_tables where schemaname = current_schema()');

  return {
    kind: 'postgres',
    file: 'billing.pgdump',
    hasData: async () => (await tables()).length > 0,
    query,
    dump: (to) => run('pg_dump', '--format=custom', `--file=${to}`, `--dbname=${url.href}`),
    checkLoadable: (from) => run('pg_restore', '--list', from),
    async replaceWith(from) {
      // pg_restore's own --clean would leave the tables that were added after the backup.
      const names = (await tables()).map(({ name }) => name);
      if (names.length > 0) await query(`drop table ${names.join(', ')} cascade`);
      await run(
        'pg_restore',
        '--single-transaction',
        '--no-owner',
        '--no-privileges',
        `--dbname=${url.href}`,
        from,
      );
    },
  };
}

export function databaseCopyOf({ DATABASE_URL, DATA_DIR }: Settings): DatabaseCopy {
  return DATABASE_URL ? postgresCopy(DATABASE_URL) : sqliteCopy(join(DATA_DIR, SQLITE_FILE));
}
