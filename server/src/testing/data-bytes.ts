import { readdir, readFile } from 'node:fs/promises';
import { join } from 'node:path';
import type { Server } from '../server';

export async function filesIn(folder: string): Promise<string[]> {
  const entries = await readdir(folder, { recursive: true, withFileTypes: true });
  return entries.filter((entry) => entry.isFile()).map((entry) => join(entry.parentPath, entry.name));
}

/** Every row of every table, by table. */
export async function allRows({ services }: Server): Promise<Record<string, Record<string, unknown>[]>> {
  const db = services.database.unscoped;
  const tables = await db.introspection.getTables();
  const rowsOf = async (name: string): Promise<[string, Record<string, unknown>[]]> => [
    name,
    await db
      .selectFrom(name as 'users')
      .selectAll()
      .execute(),
  ];
  return Object.fromEntries(await Promise.all(tables.map(({ name }) => rowsOf(name))));
}

/** All bytes of the data folder, and the rows too since PostgreSQL keeps them elsewhere. One character a byte. */
export async function storedBytes(server: Server): Promise<string> {
  const files = await filesIn(server.services.settings.DATA_DIR);
  const contents = await Promise.all(files.map((path) => readFile(path, 'latin1')));
  return [...contents, JSON.stringify(await allRows(server))].join('\n');
}

/** Those of the marks that are still stored, in any case of letters. */
export async function marksStored(server: Server, marks: readonly string[]): Promise<string[]> {
  const bytes = (await storedBytes(server)).toLowerCase();
  return marks.filter((mark) => bytes.includes(mark.toLowerCase()));
}
