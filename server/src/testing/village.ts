import { createUtility, inviteUser, requestCode, verifyCode, type Role } from '@core/api/accounts';
import { listBills, type Bill } from '@core/api/bills';
import { createCustomer, getCustomer, type Customer } from '@core/api/customers';
import { listAlerts, type Alert } from '@core/api/dashboard';
import type { InputOf } from '@core/api/endpoint';
import { takeCash, type Payment } from '@core/api/payments';
import { createReading, uploadPhoto, type SavedReading } from '@core/api/readings';
import { getHealth, setClock, setNextOcr } from '@core/api/system';
import { createTariff } from '@core/api/tariffs';
import type { FastifyInstance } from 'fastify';
import { randomUUID } from 'node:crypto';
import sharp from 'sharp';
import { Client } from './client';

/** 10 m³ at 2,000, the rest at 3,000 and a fee of 5,000, so 15 m³ is 40,000. */
export const HOUSEHOLD = {
  name: 'Rumah Tangga',
  adminFee: 5000,
  blocks: [
    { upToM3: 10, pricePerM3: 2000 },
    { upToM3: null, pricePerM3: 3000 },
  ],
};

export type ReadingBody = InputOf<typeof createReading, 'body'>;
export type CashBody = InputOf<typeof takeCash, 'body'>;
export type VillageOptions = Partial<InputOf<typeof createUtility, 'body'>> & {
  /** Where to set the clock first. Null leaves it alone. */
  now?: string | null;
};

/** A day alone means 10:00 in Jakarta. */
export function at(when: string): string {
  return when.length === 10 ? `${when}T10:00:00+07:00` : when;
}

export async function signIn(target: FastifyInstance | string, email: string): Promise<Client> {
  const anyone = new Client(target);
  await anyone.call(requestCode, { body: { email } });
  return new Client(target, (await anyone.call(verifyCode, { body: { email, code: '000000' } })).token);
}

/** A small picture of nothing, different each time. */
export function plainPhoto(): Promise<Buffer> {
  const [r, g, b] = crypto.getRandomValues(new Uint8Array(3));
  return sharp({ create: { width: 64, height: 48, channels: 3, background: { r, g, b } } })
    .jpeg()
    .toBuffer();
}

/** A utility with a manager, an officer and the household tariff, made and worked through the real routes. */
export class Village {
  readonly utilityId = randomUUID();
  readonly tariffId = randomUUID();
  readonly managerEmail = `pengelola-${this.utilityId}@contoh.example`;
  readonly officerEmail = `petugas-${this.utilityId}@contoh.example`;
  readonly anyone: Client;
  manager: Client;
  officer: Client;
  private customerCount = 0;

  private constructor(target: FastifyInstance | string) {
    this.anyone = this.manager = this.officer = new Client(target);
  }

  static async open(target: FastifyInstance | string, options: VillageOptions = {}): Promise<Village> {
    const { now = '2027-01-25', ...utility } = options;
    const village = new Village(target);
    if (now) await village.setClock(now);
    village.manager = await signIn(target, village.managerEmail);
    await village.manager.call(createUtility, {
      body: { name: 'Tirta Contoh', managerName: 'Pengelola Contoh', ...utility, id: village.utilityId },
    });
    await village.manager.call(createTariff, { body: { id: village.tariffId, ...HOUSEHOLD } });
    village.officer = await village.addStaff('officer', village.officerEmail);
    return village;
  }

  async addStaff(role: Role, email = `${randomUUID()}@contoh.example`): Promise<Client> {
    await this.manager.call(inviteUser, { body: { id: randomUUID(), email, name: 'Petugas Contoh', role } });
    return signIn(this.anyone.target, email);
  }

  /** Answers once all the work that is then due is done. */
  async setClock(when: string): Promise<void> {
    await this.anyone.call(setClock, { body: { now: at(when) } });
  }

  async now(): Promise<string> {
    return (await this.anyone.call(getHealth)).now;
  }

  /** A sample customer whose meter is at 120. */
  addCustomer(fields: Partial<InputOf<typeof createCustomer, 'body'>> = {}): Promise<Customer> {
    const number = String(++this.customerCount).padStart(4, '0');
    return this.manager.call(createCustomer, {
      body: {
        id: randomUUID(),
        customerNo: number,
        name: `Contoh ${number}`,
        whatsapp: `+628120000${number}`,
        address: 'RT 01 Krajan',
        meterNo: `M-${number}`,
        tariffId: this.tariffId,
        initialReading: 120,
        ...fields,
      },
    });
  }

  /** The key of an uploaded photo that reads as given. */
  async photo(value: number | null, confidence: number | null, customerId?: string): Promise<string> {
    await this.anyone.call(setNextOcr, { body: { value, confidence } });
    const request = { fields: customerId ? { customerId } : {}, file: await plainPhoto() };
    return (await this.officer.call(uploadPhoto, request)).photoKey;
  }

  /** A reading typed just now, with a note. */
  async readingBody(
    customerId: string,
    value: number,
    rest: Partial<ReadingBody> = {},
  ): Promise<ReadingBody> {
    return {
      id: randomUUID(),
      customerId,
      value,
      source: 'manual',
      note: 'Diketik',
      takenAt: await this.now(),
      ...rest,
    };
  }

  async read(customerId: string, value: number, rest: Partial<ReadingBody> = {}): Promise<SavedReading> {
    return this.officer.call(createReading, { body: await this.readingBody(customerId, value, rest) });
  }

  async cashBody(customerId: string, amount: number, rest: Partial<CashBody> = {}): Promise<CashBody> {
    return { id: randomUUID(), customerId, amount, method: 'cash', paidAt: await this.now(), ...rest };
  }

  async pay(customerId: string, amount: number, rest: Partial<CashBody> = {}): Promise<Payment> {
    return this.officer.call(takeCash, { body: await this.cashBody(customerId, amount, rest) });
  }

  /** Oldest first. */
  async bills(customerId: string): Promise<Bill[]> {
    return (await this.manager.call(listBills, { query: { customerId, limit: 500 } })).items;
  }

  async balance(customerId: string): Promise<number> {
    return (await this.manager.call(getCustomer, { params: { id: customerId } })).balance;
  }

  async alerts(): Promise<Alert[]> {
    return (await this.manager.call(listAlerts, { query: { limit: 500 } })).items;
  }
}
