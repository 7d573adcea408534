import { email } from '@core/api/fields';
import { existsSync } from 'node:fs';
import { rm, writeFile } from 'node:fs/promises';
import { join, resolve } from 'node:path';
import { assertFolderMode, holdFolder, makePrivate } from '../data-folder';
import { PHOTO_FOLDER, RESTORING_FILE, UPLOAD_FOLDER } from '../data-folder';
import { MIGRATIONS } from '../db/migrations';
import { erasureLogPath, readErasureLog, type Erasure } from '../features/privacy/erasure-log';
import { OperatorError, type Settings } from '../settings';
import { openHeldStorage } from '../storage';
import { assertOutsideData } from './back-up';
import { databaseCopyOf, type DatabaseCopy } from './database-copy';
import { copyPrivately, inParallel } from './files';
import { listedFiles, verifiedManifest, type Manifest } from './manifest';
import { mendManagers, repeatErasures } from './repeat-erasures';

export interface RestoreOptions {
  /** Replace the data that is there. */
  overwrite?: boolean;
  /** Go on although the erasure log is lost, so that people erased since the backup come back. */
  withoutErasureLog?: boolean;
  /** The address to make manager of a utility whose managers have all been erased since the backup. */
  manager?: string;
}

export interface Restored {
  photos: number;
  erasuresRepeated: number;
  /** The names of the utilities that nobody can manage, for want of the `manager` option. */
  withoutManager: string[];
}

/** From the log that the settings name, and the one that the server was writing when the backup was made. */
async function loggedErasures(settings: Settings, manifest: Manifest, mayBeLost = false): Promise<Erasure[]> {
  const paths = [...new Set([erasureLogPath(settings), manifest.erasureLog])];
  const logs = await Promise.all(paths.map(readErasureLog));
  const ours = logs.filter((log) => log.installations.includes(manifest.installation));
  if (ours.length > 0 || mayBeLost) return ours.flatMap((log) => log.erasures);
  throw new OperatorError(
    `This data's erasure log is not at ${paths.join(' or ')}, so people erased since the backup would come ` +
      'back. Nothing was changed. Put the newest copy of the log there (each backup holds one), or pass ' +
      '--without-erasure-log.',
  );
}

function assertUsable(manifest: Manifest, database: DatabaseCopy): void {
  if (manifest.migrations.some((name) => !(name in MIGRATIONS))) {
    throw new OperatorError('This backup is from a newer version. Install that version or a later one.');
  }
  if (manifest.database !== database.kind) {
    const remedy = manifest.database === 'postgres' ? 'PostgreSQL. Set' : 'SQLite. Leave out';
    throw new OperatorError(`This backup is from ${remedy} DATABASE_URL to restore it.`);
  }
}

async function replaceData(folder: string, dataFolder: string, database: DatabaseCopy): Promise<number> {
  for (const name of [PHOTO_FOLDER, UPLOAD_FOLDER])
    await rm(join(dataFolder, name), { recursive: true, force: true });
  await database.replaceWith(join(folder, database.file));
  const copies = inParallel(listedFiles(folder), async ({ path }) => {
    return (
      path.startsWith(`${PHOTO_FOLDER}/`) && (await copyPrivately(join(folder, path), join(dataFolder, path)))
    );
  });
  let photos = 0;
  for await (const isCopied of copies) if (isCopied) photos++;
  return photos;
}

/**
 * Puts a backup in place and repeats the erasures made since. Every check comes before the first change, and a
 * server will not start on a restore that was cut short.
 */
export async function restore(
  settings: Settings,
  source: string,
  options: RestoreOptions = {},
): Promise<Restored> {
  const { DATA_DIR } = settings;
  const folder = resolve(source);
  const database = databaseCopyOf(settings);
  const manager = email.optional().safeParse(options.manager);
  if (!manager.success) throw new OperatorError('--manager takes an e-mail address.');
  assertOutsideData(folder, settings);
  const manifest = await verifiedManifest(folder);
  assertUsable(manifest, database);
  assertFolderMode(DATA_DIR, manifest.isDemo);
  await database.checkLoadable(join(folder, database.file));

  await makePrivate(DATA_DIR);
  const release = holdFolder(DATA_DIR, 'restore');
  try {
    if (!options.overwrite && ((await database.hasData()) || existsSync(join(DATA_DIR, PHOTO_FOLDER)))) {
      throw new OperatorError(
        'There is data here already. Nothing was changed. Pass --overwrite to replace it.',
      );
    }
    const erasures = await loggedErasures(settings, manifest, options.withoutErasureLog);
    await writeFile(join(DATA_DIR, RESTORING_FILE), '', { flush: true });
    const photos = await replaceData(folder, DATA_DIR, database);
    // A lost connection also fails the query that was using it.
    const storage = await openHeldStorage({ ...settings, STAND_INS: manifest.isDemo }, () => undefined);
    try {
      const erasuresRepeated = await repeatErasures(storage, erasures);
      const withoutManager = await mendManagers(storage, manager.data);
      await rm(join(DATA_DIR, RESTORING_FILE));
      return { photos, erasuresRepeated, withoutManager };
    } finally {
      await storage.closeStorage();
    }
  } finally {
    release();
  }
}
