import { sendAsResident } from '@core/api/messages';
import {
  confirmReading,
  correctReading,
  createReading,
  listReadings,
  rejectReading,
  type Reading,
} from '@core/api/readings';
import { setNextOcr } from '@core/api/system';
import assert from 'node:assert/strict';
import { randomBytes, randomUUID } from 'node:crypto';
import sharp from 'sharp';
import { monthOf, plusMonths } from '../calendar';
import { previewedBalance } from '../phone-preview';
import type { BookReading } from '../tally/meter-book';
import type { House, Step, World } from '../world';

/** Mostly what the dial shows. */
function valueSeen({ dice }: World, { dial }: House): number {
  return dice.chance(85) ? dial : Math.max(0, dial + dice.pick([-20, -6, 4, 15, 120]));
}

async function look(world: World, house: House): Promise<BookReading> {
  const value = valueSeen(world, house);
  return {
    id: randomUUID(),
    period: monthOf(world.terms.today),
    value,
    takenAt: Date.parse(await world.village.now()),
    rollover: house.book.meter.lastValue - value > 10 ** house.digits / 2,
    isDoubtful: world.dice.chance(15),
  };
}

async function send(world: World, house: House, event: string, seen: BookReading): Promise<void> {
  const { village, terms } = world;
  const isForLastMonth = seen.period < monthOf(world.dayOf(seen.takenAt));
  const now = Date.parse(await village.now());
  const isTooOld = world.isTooOld(seen.takenAt);
  if (isTooOld === null || (isTooOld && isForLastMonth)) return;
  const reading = isTooOld ? { ...seen, takenAt: now, period: monthOf(terms.today) } : seen;

  const { id, value, rollover, isDoubtful } = seen;
  const evidence = isDoubtful
    ? { source: 'officer' as const, photoKey: await village.photo(value, 0.6, house.id) }
    : { source: 'manual' as const, note: 'Diketik' };
  const takenAt = new Date(seen.takenAt).toISOString();
  const body = { id, customerId: house.id, value, takenAt, rollover, ...evidence };
  const isFill = house.book.billFor(reading.period)?.basis;
  const outcome = house.book.record(reading);
  const previewed = outcome === 'confirmed' ? await previewedBalance(world, house, reading) : null;
  await world.expect(house, [event, outcome], rollover ? village.manager : village.officer, createReading, {
    body: { ...body, period: isForLastMonth ? seen.period : undefined },
  });
  if (previewed === null) return;
  if (isFill) world.seen.add(`a reading fills a ${isFill} bill`);
  if (rollover) world.seen.add('rollover');
  assert.equal(previewed, await village.balance(house.id), "The phone's preview differs from the balance");
}

export const readMeter: Step = async (world, house) => {
  const isRead = house.book.billFor(monthOf(world.terms.today));
  if (!isRead || world.dice.chance(10)) await send(world, house, 'reading', await look(world, house));
};

export const readForLastMonth: Step = async (world, house) => {
  const period = plusMonths(monthOf(world.terms.today), -1);
  if (house.book.billFor(period)?.basis === 'read') return;
  await send(world, house, 'reading for last month', { ...(await look(world, house)), period });
};

export const readWithNoSignal: Step = async (world, house) => {
  if (house.book.billFor(monthOf(world.terms.today))) return;
  const reading = await look(world, house);
  world.delayed.push(() => send(world, house, 'queued reading', reading));
};

/** Noise, so that the server never takes it for a picture that it has seen before. */
function newPicture(): Promise<Buffer> {
  return sharp(randomBytes(32 * 32), { raw: { width: 32, height: 32, channels: 1 } })
    .jpeg()
    .toBuffer();
}

export const residentSendsPhoto: Step = async (world, house) => {
  const { anyone, utilityId } = world.village;
  const reading = { ...(await look(world, house)), rollover: false };
  house.book.receivePhoto(reading);
  world.note(house, "resident's photo", reading);
  await anyone.call(setNextOcr, {
    body: { value: reading.value, confidence: reading.isDoubtful ? 0.6 : 0.97 },
  });
  await anyone.call(sendAsResident, {
    fields: { utilityId, from: house.whatsapp },
    file: await newPicture(),
  });
};

/** The server makes the ids of residents' readings, so the manager finds a reading by its month. */
async function idOf(world: World, house: House, period: string, state: Reading['state']): Promise<string> {
  const query = { customerId: house.id, period, state };
  const [reading] = (await world.village.manager.call(listReadings, { query })).items;
  assert(reading, `${house.name} has no ${state} reading for ${period}`);
  return reading.id;
}

export const review: Step = async (world, house) => {
  const { manager } = world.village;
  const waiting = world.dice.any([...house.book.waiting.values()].filter(({ isHeld }) => !isHeld));
  if (!waiting) return;
  const params = { id: await idOf(world, house, waiting.period, 'pending_review') };
  if (world.dice.chance(30)) {
    house.book.waiting.delete(waiting.period);
    return world.expect(house, ['review', 'rejected'], manager, rejectReading, { params });
  }
  const value = world.dice.chance(75) ? waiting.value : house.dial;
  const rollover = waiting.rollover && value === waiting.value;
  const outcome = house.book.confirm({ ...waiting, value, rollover });
  await world.expect(house, ['review', outcome], manager, confirmReading, {
    params,
    body: { value, rollover },
  });
};

export const correct: Step = async (world, house) => {
  const reading = house.book.meter.confirmed.at(world.dice.chance(90) ? -1 : -2);
  if (!reading) return;
  const value = Math.max(0, reading.value + world.dice.pick([-9, -3, 2, 7]));
  if (value === reading.value) return;
  const params = { id: await idOf(world, house, reading.period, 'confirmed') };
  const outcome = house.book.correct({ ...reading, value });
  await world.expect(house, ['correction', outcome], world.village.manager, correctReading, {
    params,
    body: { value, rollover: reading.rollover },
  });
};
