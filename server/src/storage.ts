import { randomUUID } from 'node:crypto';
import { existsSync } from 'node:fs';
import { mkdir } from 'node:fs/promises';
import { join } from 'node:path';
import { assertFolderMode, holdFolder, makePrivate, markFolderMode, wrongMode } from './data-folder';
import { PHOTO_FOLDER, RESTORING_FILE, UPLOAD_FOLDER } from './data-folder';
import { checkStorage, SQLITE_FILE } from './db/check-storage';
import { openDatabase, type Database } from './db/database';
import { migrate } from './db/migrate';
import { postgresDriver } from './db/postgres';
import { postgresScrubber, SqliteScrubber, type Scrubber } from './db/scrubber';
import { sqliteDriver } from './db/sqlite';
import { flag } from './db/tables/columns';
import { ErasureLog, erasureLogPath } from './features/privacy/erasure-log';
import { PhotoStore } from './gateways/photos/photo-store';
import { OperatorError, type Settings } from './settings';

/** Everything that keeps data. */
export interface Storage {
  database: Database;
  photos: PhotoStore;
  /** Where uploads wait while they are checked. */
  uploadFolder: string;
  scrubber: Scrubber;
  erasureLog: ErasureLog;
  closeStorage(): Promise<void>;
}

type OnError = (error: Error) => void;

/** The id that this database was given when it was made, and keeps through restores. */
async function installationId({ unscoped: db }: Database, isDemo: boolean): Promise<string> {
  await db
    .insertInto('installation')
    .values({ single: 1, id: randomUUID(), isDemo: flag(isDemo) })
    .onConflict((conflict) => conflict.doNothing())
    .execute();
  const installation = await db.selectFrom('installation').selectAll().executeTakeFirstOrThrow();
  if (installation.isDemo !== flag(isDemo)) throw wrongMode('The database', isDemo);
  return installation.id;
}

/** Opens and migrates the database in a folder that the caller holds. The only choice between the two kinds. */
export async function openHeldStorage(settings: Settings, onError: OnError): Promise<Storage> {
  const { DATA_DIR, DATABASE_URL, STAND_INS } = settings;
  const file = join(DATA_DIR, SQLITE_FILE);
  const database = openDatabase(DATABASE_URL ? postgresDriver(DATABASE_URL, onError) : sqliteDriver(file));
  const scrubber = DATABASE_URL ? postgresScrubber : new SqliteScrubber(database.unscoped, file);
  async function closeStorage(): Promise<void> {
    await database.unscoped.destroy();
    await scrubber.close();
  }
  try {
    await migrate(database);
    const erasureLog = new ErasureLog(erasureLogPath(settings), await installationId(database, STAND_INS));
    await markFolderMode(DATA_DIR, STAND_INS);
    await erasureLog.catchUp(database);
    const uploadFolder = join(DATA_DIR, UPLOAD_FOLDER);
    await mkdir(uploadFolder, { recursive: true, mode: 0o700 });
    const photos = new PhotoStore(join(DATA_DIR, PHOTO_FOLDER));
    return { database, photos, uploadFolder, scrubber, erasureLog, closeStorage };
  } catch (error) {
    await closeStorage();
    throw error;
  }
}

/** The server's storage, once it is sure that the data is its to use. */
export async function openStorage(settings: Settings, onError: OnError): Promise<Storage> {
  const { DATA_DIR, STAND_INS } = settings;
  assertFolderMode(DATA_DIR, STAND_INS);
  if (existsSync(join(DATA_DIR, RESTORING_FILE))) {
    throw new OperatorError(`A restore into ${DATA_DIR} has not finished. Let it end, or run it again.`);
  }
  await checkStorage(settings);
  await makePrivate(DATA_DIR);
  const release = holdFolder(DATA_DIR, 'server');
  try {
    const storage = await openHeldStorage(settings, onError);
    return { ...storage, closeStorage: () => storage.closeStorage().finally(release) };
  } catch (error) {
    release();
    throw error;
  }
}
