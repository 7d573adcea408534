import type { Logger } from 'pino';
import { SettableClock, systemClock, type Clock } from './clock';
import { FakeMailer, type Mailer } from './gateways/mail/mailer';
import { smtpMailer } from './gateways/mail/smtp';
import { ScriptedReader } from './gateways/ocr/scripted-reader';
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
import { openStorage, type Storage } from './storage';

/** Everything outside the features' own code. */
export interface Services extends Storage {
  settings: Settings;
  log: Logger;
  jobs: Jobs;
  clock: Clock;
  ocr: MeterReader;
  /** Null with no mail server set. Sign-in codes are then printed in the terminal. */
  mailer: Mailer | null;
  whatsapp: WhatsAppGateway;
  qris: QrisGateway;
  /** The fakes behind the gateways above. Null on a real server. */
  standIns: StandIns | null;
}

export interface StandIns {
  clock: SettableClock;
  ocr: ScriptedReader;
  mailer: FakeMailer;
  whatsapp: FakeWhatsApp;
  qris: FakeQris;
}

type Gateways = Pick<Services, keyof StandIns>;

function realGateways(settings: Settings, ocr: MeterReader): Gateways {
  return {
    clock: systemClock,
    mailer: settings.SMTP_URL ? smtpMailer(settings.SMTP_URL, settings.MAIL_FROM) : null,
    whatsapp: new CloudApiWhatsApp({ baseUrl: settings.WHATSAPP_BASE_URL }),
    qris: new SnapQris(settings.QRIS_PROVIDERS, systemClock),
    ocr,
  };
}

function fakeGateways(ocr: MeterReader): StandIns {
  return {
    clock: new SettableClock(),
    mailer: new FakeMailer(),
    whatsapp: new FakeWhatsApp(),
    qris: new FakeQris(),
    ocr: new ScriptedReader(ocr),
  };
}

/** The only place that chooses between real and fake gateways. */
export async function openServices(settings: Settings): Promise<Services> {
  const log = openLog(settings);
  const storage = await openStorage(settings, (err) => log.error({ err }));
  const reader = createMeterReader({ onFailure: (err) => log.error({ err }, 'A photo could not be read') });
  const standIns = settings.STAND_INS ? fakeGateways(reader) : null;
  return {
    settings,
    log,
    ...storage,
    jobs: new Jobs(log),
    standIns,
    ...(standIns ?? realGateways(settings, reader)),
  };
}

/** Lets work in hand finish first. */
export async function closeServices(services: Services): Promise<void> {
  await services.jobs.stop();
  await services.ocr.close();
  await services.closeStorage();
}
