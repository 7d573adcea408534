import { createTariff } from '@core/api/tariffs';
import type { Endpoint } from '@core/api/endpoint';
import type { ErrorBody } from '@core/api/errors';
import type { FastifyInstance } from 'fastify';
import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import type { Client, Reply, Request } from '../testing/client';
import { HOUSEHOLD, Village } from '../testing/village';
import { DAY_MS, localDay, localInstant, ZONES, type Zone } from './calendar';
import { Dice } from './dice';
import type { Prices, Terms } from './tally/account-book';
import type { CustomerBook } from './tally/customer-book';

export interface House {
  id: string;
  name: string;
  whatsapp: string;
  book: CustomerBook;
  /** What the meter in the ground really shows, which the office learns only through readings. */
  dial: number;
  digits: number;
  m3PerMonth: number;
}

/** Something that happens in the village. It does nothing if it does not fit how things stand. */
export type Step = (world: World, house: House) => Promise<void>;

const FIRST_DAY = '2027-01-05';
/** Fields that would only crowd the diary. */
const UNTOLD = /^(id|customerId|photoKey|note|method|source)$/;

/** A village on the server, the tally of it, and all that is still on its way from one to the other. */
export class World {
  readonly houses: House[] = [];
  /** Requests that wait in a phone with no signal, or at the QRIS gateway. */
  readonly delayed: (() => Promise<void>)[] = [];
  /** Creates that were saved, to be sent again. */
  readonly saved: { name: string; house: House | null; resend: () => Promise<Reply> }[] = [];
  /** The houses that the step in hand may have changed. */
  readonly touched = new Set<House>();
  /** What has happened, for the message of a failure. */
  readonly diary: string[] = [];
  /** Each kind of event, with how it ended. */
  readonly seen = new Set<string>();
  /** The newest month whose run has been done. */
  ranThrough = '';

  private constructor(
    readonly village: Village,
    readonly dice: Dice,
    readonly zone: Zone,
    readonly terms: Terms,
    readonly tariffs: { id: string; prices: Prices }[],
    /** Where the clock was last set. It has run on a little since. */
    public instant: number,
  ) {}

  static async open(app: FastifyInstance, seed: number): Promise<World> {
    const dice = new Dice(seed);
    const zone = dice.pick(ZONES);
    const instant = localInstant(FIRST_DAY, 600, zone);
    const utility = { latePenalty: dice.pick([5000, 2500]), dueDay: dice.pick([5, 20, 28]) };
    const now = new Date(instant).toISOString();
    const village = await Village.open(app, { ...utility, timezone: zone.name, now });
    const shop = {
      id: randomUUID(),
      prices: { adminFee: 7500, blocks: [{ upToM3: null, pricePerM3: 4250 }] },
    };
    await village.manager.call(createTariff, { body: { id: shop.id, name: 'Niaga', ...shop.prices } });
    const tariffs = [{ id: village.tariffId, prices: HOUSEHOLD }, shop];
    return new World(village, dice, zone, { ...utility, today: FIRST_DAY }, tariffs, instant);
  }

  dayOf(instant: number): string {
    return localDay(instant, this.zone);
  }

  /** Whether a phone's time is too old to be believed. Null if milliseconds decide, which no replay could repeat. */
  isTooOld(instant: number): boolean | null {
    const beyond = this.instant - instant - 60 * DAY_MS;
    return Math.abs(beyond) < 5 * 60_000 ? null : beyond > 0;
  }

  async billId(house: House, period: string): Promise<string> {
    const bill = (await this.village.bills(house.id)).find((it) => it.period === period);
    assert(bill, `${house.name} has no bill for ${period}`);
    return bill.id;
  }

  note(house: House | null, event: string, details: unknown = ''): void {
    if (house) this.touched.add(house);
    this.seen.add(event);
    const shown = JSON.stringify(details, (name, value: unknown) => (UNTOLD.test(name) ? undefined : value));
    this.diary.push(`${this.terms.today} ${house?.name ?? 'village'}: ${event} ${shown}`);
  }

  /** Makes a call that must end as the tally says: `ok`, a reading's state, or a refusal's code. */
  async expect<E extends Endpoint>(
    house: House | null,
    [event, outcome]: [event: string, outcome: string],
    client: Client,
    endpoint: E,
    request: Request<E>,
  ): Promise<void> {
    this.note(house, `${event}: ${outcome}`, request.body);
    const { status, body } = await client.attempt(endpoint, request);
    const { code, state = 'ok' } = (body ?? {}) as Partial<ErrorBody & { state: string }>;
    assert.deepEqual(
      { outcome: code ?? state, status },
      { outcome, status: code ? 422 : (endpoint.status ?? 200) },
    );
    if (status === 201)
      this.saved.push({ name: event, house, resend: () => client.attempt(endpoint, request) });
  }
}
