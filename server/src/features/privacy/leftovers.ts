import { existsSync } from 'node:fs';
import { opendir, readdir, rm, stat } from 'node:fs/promises';
import { join, parse } from 'node:path';
import { setImmediate as nextTurn } from 'node:timers/promises';
import type { Scope, View } from '../../scope';
import type { Storage } from '../../storage';

const FILES_AT_ONCE = 500;

async function* keysIn(folder: string): AsyncGenerator<string[]> {
  if (!existsSync(folder)) return;
  let keys: string[] = [];
  for await (const file of await opendir(folder, { bufferSize: FILES_AT_ONCE })) {
    if (keys.push(parse(file.name).name) < FILES_AT_ONCE) continue;
    yield keys;
    keys = [];
  }
  if (keys.length > 0) yield keys;
}

async function withoutRow({ db }: View, keys: string[]): Promise<string[]> {
  const rows = await db.selectFrom('photos').select('id').where('id', 'in', keys).execute();
  const known = new Set(rows.map(({ id }) => id));
  return keys.filter((key) => !known.has(key));
}

/** Removes photo files whose row was never committed. No erasure could tell whose they are. */
export async function removeStrayPhotos(
  { photos }: Storage,
  scope: Scope,
  stopping?: AbortSignal,
): Promise<void> {
  for await (const keys of keysIn(join(photos.folder, scope.utility.id))) {
    if (stopping?.aborted) return;
    const suspects = await withoutRow(scope, keys);
    // A photo is saved under the utility's lock, so under that lock none is half-way.
    const strays = suspects.length > 0 ? await scope.write((tx) => withoutRow(tx, suspects)) : [];
    await Promise.all(strays.map((key) => photos.remove(scope.utility.id, key)));
    await nextTurn();
  }
}

/** Removes uploads that were last written before that time, and so belong to no call that is still running. */
export async function removeStaleUploads({ uploadFolder }: Storage, beforeMs: number): Promise<void> {
  for (const name of await readdir(uploadFolder)) {
    const path = join(uploadFolder, name);
    const file = await stat(path).catch(() => null);
    if (file && file.mtimeMs < beforeMs) await rm(path, { force: true });
  }
}
