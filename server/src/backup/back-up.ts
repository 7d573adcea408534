import { existsSync } from 'node:fs';
import { chmod, mkdir, open, opendir, readdir, rm, writeFile } from 'node:fs/promises';
import { isAbsolute, join, relative, resolve, sep } from 'node:path';
import { holdFolder, PHOTO_FOLDER, RESTORING_FILE } from '../data-folder';
import { ERASURE_LOG_FILE, erasureLogPath } from '../features/privacy/erasure-log';
import { OperatorError, type Settings } from '../settings';
import { databaseCopyOf, type DatabaseCopy } from './database-copy';
import { copyPrivately, inParallel, sha256Of } from './files';
import { MANIFEST_FILE, sumLine, SUMS_FILE, type Manifest } from './manifest';

/** A backup there would keep erased people in the data folder, and be lost with it. */
export function assertOutsideData(folder: string, { DATA_DIR }: Settings): void {
  const path = relative(DATA_DIR, folder);
  if (path.split(sep)[0] !== '..' && !isAbsolute(path)) {
    throw new OperatorError(`A backup belongs outside DATA_DIR (${DATA_DIR}).`);
  }
}

async function* photoPaths(dataFolder: string): AsyncGenerator<string> {
  const root = join(dataFolder, PHOTO_FOLDER);
  if (!existsSync(root)) return;
  for (const utility of await readdir(root, { withFileTypes: true })) {
    if (!utility.isDirectory() || !/^[\w-]+$/.test(utility.name)) continue;
    for await (const { name } of await opendir(join(root, utility.name))) {
      if (/^[\w-]+\.jpg$/.test(name)) yield `${PHOTO_FOLDER}/${utility.name}/${name}`;
    }
  }
}

/** Gives the file's line of the sums, or nothing if it was erased while the backup ran. */
async function copyPhoto(path: string, dataFolder: string, folder: string): Promise<string> {
  try {
    return sumLine(await copyPrivately(join(dataFolder, path), join(folder, path)), path);
  } catch (error) {
    if (existsSync(join(dataFolder, path))) throw error;
    await rm(join(folder, path), { force: true });
    return '';
  }
}

async function describe(settings: Settings, database: DatabaseCopy): Promise<Omit<Manifest, 'files'>> {
  const [installation] = await database.query<{ id: string; isDemo: number }>('select * from installation');
  const migrations = await database.query<{ name: string }>('select name from kysely_migration');
  return {
    createdAt: new Date().toISOString(),
    database: database.kind,
    installation: installation?.id ?? '',
    isDemo: installation?.isDemo === 1,
    migrations: migrations.map(({ name }) => name),
    erasureLog: erasureLogPath(settings),
  };
}

/** The database goes first: each photo that it names is on the disk by then. */
async function fill(folder: string, settings: Settings, database: DatabaseCopy): Promise<number> {
  const facts = await describe(settings, database);
  await database.dump(join(folder, database.file));
  const dump = await open(join(folder, database.file), 'r+');
  await dump.sync().finally(() => dump.close());

  let photos = 0;
  async function* lines(): AsyncGenerator<string> {
    const { DATA_DIR } = settings;
    yield sumLine(await sha256Of(join(folder, database.file)), database.file);
    for await (const line of inParallel(photoPaths(DATA_DIR), (path) => copyPhoto(path, DATA_DIR, folder))) {
      if (line) photos++;
      yield line;
    }
    yield sumLine(await copyPrivately(facts.erasureLog, join(folder, ERASURE_LOG_FILE)), ERASURE_LOG_FILE);
    const manifest: Manifest = { ...facts, files: photos + 3 };
    await writeFile(join(folder, MANIFEST_FILE), JSON.stringify(manifest, null, 2), { flush: true });
    yield sumLine(await sha256Of(join(folder, MANIFEST_FILE)), MANIFEST_FILE);
  }
  await writeFile(join(folder, SUMS_FILE), lines(), { flush: true });
  return photos;
}

/** Copies the database, the photos and the erasure log into a new or empty folder. The server may be running. */
export async function backUp(settings: Settings, target: string): Promise<{ photos: number }> {
  const { DATA_DIR } = settings;
  const folder = resolve(target);
  const database = databaseCopyOf(settings);
  assertOutsideData(folder, settings);
  if (!existsSync(DATA_DIR) || !(await database.hasData()) || existsSync(join(DATA_DIR, RESTORING_FILE))) {
    throw new OperatorError(`There is nothing whole to back up. Is DATA_DIR (${DATA_DIR}) the server's?`);
  }
  if (!existsSync(erasureLogPath(settings))) {
    throw new OperatorError(
      `There is no erasure log at ${erasureLogPath(settings)}. Set ERASURE_LOG as the server has it.`,
    );
  }
  if (existsSync(folder) && (await readdir(folder).catch(() => ['a file'])).length > 0) {
    throw new OperatorError(`${folder} is not empty. Name a new folder.`);
  }

  const release = holdFolder(DATA_DIR, 'server');
  try {
    await mkdir(folder, { recursive: true });
    await chmod(folder, 0o700);
    return { photos: await fill(folder, settings, database) };
  } catch (cause) {
    await rm(folder, { recursive: true, force: true }).catch(() => undefined);
    throw new OperatorError(`No backup was made: ${(cause as Error).message}`, { cause });
  } finally {
    release();
  }
}
