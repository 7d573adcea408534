import { sql, type Kysely } from 'kysely';
import { fstatSync, readSync, writeSync } from 'node:fs';
import { open, type FileHandle } from 'node:fs/promises';
import { setImmediate as nextTurn } from 'node:timers/promises';
import type { Tables } from './tables';

/** Removes what the database's files still hold of rows that were changed or deleted. */
export interface Scrubber {
  /** False if another process, such as a backup, is reading the old rows just now. */
  scrub(): Promise<boolean>;
  /** Only after the database is closed. */
  close(): Promise<void>;
}

/** PostgreSQL's files are outside the data folder, and its own vacuum reuses the space of old rows. */
export const postgresScrubber: Scrubber = {
  scrub: () => Promise.resolve(true),
  close: () => Promise.resolve(),
};

const PAGES_AT_ONCE = 1024;
/** By a b-tree page's first byte. Other pages start with a page number, whose first byte is lower than these. */
const HEADER_BYTES: Record<number, number | undefined> = { 2: 12, 5: 12, 10: 8, 13: 8 };
const MAX_PAGES = 2 ** 25;

/** A b-tree page's "unallocated region" in SQLite's file format: after its cell pointers, before its cells. */
function gapOf(page: Buffer): [start: number, end: number] {
  const header = HEADER_BYTES[page.readUInt8(0)];
  return header ? [header + 2 * page.readUInt16BE(3), page.readUInt16BE(5) || page.length] : [0, 0];
}

async function pragma(db: Kysely<Tables>, statement: string): Promise<number | undefined> {
  const { rows } = await sql.raw<Record<string, number>>(`pragma ${statement}`).execute(db);
  return Object.values(rows[0] ?? {})[0];
}

/** Moves the journal's pages into the file and cuts it to nothing, without waiting for other readers. */
async function emptyJournal(db: Kysely<Tables>): Promise<boolean> {
  const patience = await pragma(db, 'busy_timeout');
  await pragma(db, 'busy_timeout = 0');
  try {
    return (await pragma(db, 'wal_checkpoint(truncate)')) === 0;
  } finally {
    await pragma(db, `busy_timeout = ${patience}`);
  }
}

/**
 * `secure_delete` zeroes a row where it lies, but a page that was rebalanced keeps earlier copies of its rows in
 * its gap. VACUUM would clear them, and stop every call for seconds. This zeroes the gaps in place, a few
 * megabytes at a time. SQLite never reads those bytes, so a crash half-way harms nothing.
 */
export class SqliteScrubber implements Scrubber {
  // Closing any handle on the file would drop this process's locks on it, so this one outlives the database.
  private handle: Promise<FileHandle> | undefined;

  constructor(
    private readonly db: Kysely<Tables>,
    private readonly path: string,
  ) {}

  async scrub(): Promise<boolean> {
    const file = await (this.handle ??= open(this.path, 'r+'));
    const pageSize = Number(await pragma(this.db, 'page_size'));
    const pages = Buffer.alloc(PAGES_AT_ONCE * pageSize);
    for (let position = 0; position < fstatSync(file.fd).size; position += pages.length) {
      if (position >= MAX_PAGES * pageSize) throw new RangeError('The database is too large to scrub.');
      const isDone = await this.alone(() => clearGaps(file.fd, pages, pageSize, position));
      if (!isDone) return false;
      await nextTurn();
    }
    await file.datasync();
    return true;
  }

  async close(): Promise<void> {
    await (await this.handle)?.close();
  }

  /** With the journal empty and the write lock held, the file is the whole database and nothing changes it. */
  private alone(change: () => boolean): Promise<boolean> {
    return this.db.connection().execute(async (db) => {
      if (!(await emptyJournal(db))) return false;
      await sql`begin immediate`.execute(db);
      let hasChanged = true;
      try {
        hasChanged = change();
      } finally {
        await sql`rollback`.execute(db);
        // A cached page would bring its old gap back when it is next written.
        if (hasChanged) await pragma(db, 'shrink_memory');
      }
      return true;
    });
  }
}

/** Synchronous, like SQLite's own reads and writes: the database waits for it in any case. */
function clearGaps(fd: number, pages: Buffer, pageSize: number, position: number): boolean {
  const bytesRead = readSync(fd, pages, 0, pages.length, position);
  const zeros = Buffer.alloc(pageSize);
  let hasChanged = false;
  for (let offset = 0; offset + pageSize <= bytesRead; offset += pageSize) {
    const page = pages.subarray(offset, offset + pageSize);
    const [start, end] = gapOf(page);
    if (start >= end || page.compare(zeros, start, end, start, end) === 0) continue;
    writeSync(fd, zeros, 0, end - start, position + offset + start);
    hasChanged = true;
  }
  return hasChanged;
}
