import Sqlite from 'better-sqlite3';
import { existsSync } from 'node:fs';
import { chmod, mkdir, stat, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { OperatorError } from './settings';

export const PHOTO_FOLDER = 'photos';
export const UPLOAD_FOLDER = 'uploads';
/** Present from the moment that a restore begins to replace data until it has repeated the erasures. */
export const RESTORING_FILE = 'restore-unfinished';

const STICKY_BIT = 0o1000;

/** Makes the folder if need be, readable by its user alone. */
export async function makePrivate(folder: string): Promise<void> {
  await mkdir(folder, { recursive: true, mode: 0o700 });
  if ((await stat(folder)).mode & STICKY_BIT) {
    throw new OperatorError(`Setting DATA_DIR: ${folder} is shared by all users. Name a folder inside it.`);
  }
  await chmod(folder, 0o700).catch((cause: unknown) => {
    throw new OperatorError(`Setting DATA_DIR: ${folder} must belong to this user.`, { cause });
  });
}

/**
 * Servers and backups share the folder, and a restore needs it alone. Gives the function that lets go.
 * SQLite's file lock is used because the system releases it however the process ends.
 */
export function holdFolder(folder: string, holder: 'server' | 'restore'): () => void {
  const lock = new Sqlite(join(folder, 'in-use.lock'), { timeout: 0 });
  try {
    lock.exec(holder === 'server' ? 'begin; select 1 from sqlite_schema' : 'begin exclusive');
  } catch (cause) {
    lock.close();
    if ((cause as NodeJS.ErrnoException).code !== 'SQLITE_BUSY') throw cause;
    const other = holder === 'server' ? 'A restore' : 'A server or a backup';
    throw new OperatorError(
      `${other} is using ${folder}. Nothing was changed. Try again once it has stopped.`,
    );
  }
  return () => void lock.close();
}

/** Anyone can sign in to the stand-ins, so they never meet real data, and their data never passes for real. */
export function wrongMode(place: string, isDemo: boolean): OperatorError {
  const history = isDemo ? 'holds real data' : 'was used with the stand-ins';
  return new OperatorError(
    `${place} ${history}, and cannot be used ${isDemo ? 'with' : 'without'} STAND_INS. Use another one.`,
  );
}

function modeFile(folder: string, isDemo: boolean): string {
  return join(folder, isDemo ? 'stand-in-data' : 'real-data');
}

export function assertFolderMode(folder: string, isDemo: boolean): void {
  if (existsSync(modeFile(folder, !isDemo))) throw wrongMode(`DATA_DIR (${folder})`, isDemo);
}

export function markFolderMode(folder: string, isDemo: boolean): Promise<void> {
  return writeFile(modeFile(folder, isDemo), '', { flag: 'a' });
}
