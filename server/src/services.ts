import { mkdir } from 'node:fs/promises';
import { join } from 'node:path';
import type { Logger } from 'pino';
import { SettableClock, systemClock, type Clock } from './clock';
import { checkStorage, SQLITE_FILE } from './db/check-storage';
import { openDatabase, type Database } from './db/database';
import { migrate } from './db/migrate';
import { postgresDriver } from './db/postgres';
import { sqliteDriver } from './db/sqlite';
import { ScriptedReader } from './gateways/ocr/scripted-reader';
import { PhotoStore } from './gateways/photos/photo-store';
import { FakeQris } from './gateways/qris/fake';
import type { QrisGateway } from './gateways/qris/gateway';
import { SnapQris } from './gateways/qris/snap';
import { CloudApiWhatsApp } from './gateways/whatsapp/cloud-api';
import { FakeWhatsApp } from './gateways/whatsapp/fake';
import type { WhatsAppGateway } from './gateways/whatsapp/gateway';
import { Jobs } from './jobs';
import { openLog } from './log';
import type { MeterReader } from './ocr/meter-reader';
import { createMeterReader } from './ocr/threaded-reader';
import type { Settings } from './settings';

/** Everything outside the features' own code. */
export interface Services {
  settings: Settings;
  log: Logger;
  database: Database;
  jobs: Jobs;
  photos: PhotoStore;
  /** Where uploads wait while they are checked. */
  uploadFolder: string;
  clock: Clock;
  ocr: MeterReader;
  whatsapp: WhatsAppGateway;
  qris: QrisGateway;
  /** The fakes behind the gateways above. Null on a real server. */
  standIns: StandIns | null;
}

export interface StandIns {
  clock: SettableClock;
  ocr: ScriptedReader;
  whatsapp: FakeWhatsApp;
  qris: FakeQris;
}

type Gateways = Pick<Services, keyof StandIns>;

function realGateways(settings: Settings): Gateways {
  return {
    clock: systemClock,
    whatsapp: new CloudApiWhatsApp({ baseUrl: settings.WHATSAPP_BASE_URL }),
    qris: new SnapQris(settings.QRIS_PROVIDERS, systemClock),
    ocr: createMeterReader(),
  };
}

function fakeGateways(): StandIns {
  return {
    clock: new SettableClock(),
    whatsapp: new FakeWhatsApp(),
    qris: new FakeQris(),
    ocr: new ScriptedReader(createMeterReader()),
  };
}

/** The only place that chooses between the databases, and between real and fake gateways. */
export async function openServices(settings: Settings): Promise<Services> {
  await checkStorage(settings);
  const { DATA_DIR, DATABASE_URL } = settings;
  const uploadFolder = join(DATA_DIR, 'uploads');
  await mkdir(uploadFolder, { recursive: true, mode: 0o700 });

  const log = openLog(settings);
  const database = openDatabase(
    DATABASE_URL
      ? postgresDriver(DATABASE_URL, (err) => log.error({ err }))
      : sqliteDriver(join(DATA_DIR, SQLITE_FILE)),
  );
  await migrate(database);

  const standIns = settings.STAND_INS ? fakeGateways() : null;
  return {
    settings,
    log,
    database,
    jobs: new Jobs(log),
    photos: new PhotoStore(join(DATA_DIR, 'photos')),
    uploadFolder,
    standIns,
    ...(standIns ?? realGateways(settings)),
  };
}

/** Lets work in hand finish first. */
export async function closeServices(services: Services): Promise<void> {
  await services.jobs.stop();
  await services.ocr.close();
  await services.database.unscoped.destroy();
}
