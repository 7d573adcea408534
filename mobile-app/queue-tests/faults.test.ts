import { listPayments } from '@core/api/payments';
import { listReadings } from '@core/api/readings';
import { setNextOcr } from '@core/api/system';
import { openTestServer } from '@server/testing/test-server';
import { Village } from '@server/testing/village';
import fc from 'fast-check';
import { randomUUID } from 'node:crypto';
import { expect, test } from 'vitest';

import { failWith, noAnswer, Phone } from './phone';

const SEED = Number(process.env.SEED ?? 2027);
const DOORS = 150;
/** At these doors someone else has read the meter, unknown to the phone. */
const isReadTwice = (door: number) => door % 25 === 7;

test(`300 readings and payments each arrive once through a bad network and restarts (seed ${SEED})`, async () => {
  const draws = fc.sample(fc.noBias(fc.nat(999)), { seed: SEED, numRuns: 100_000 });
  const chance = (percent: number) => draws.pop()! < percent * 10;
  const server = await openTestServer();
  const village = await Village.open(server.app);
  const doors: string[] = [];
  while (doors.length < DOORS) doors.push((await village.addCustomer()).id);
  const phone = await Phone.of(village.officer);
  const readTwice = doors.filter((_, door) => isReadTwice(door));

  const faults = {
    dropped: 0,
    replyLost: 0,
    repeated: 0,
    unauthenticated: 0,
    crashed: 0,
    slow: 0,
    restarts: 0,
  };
  phone.network = async ({ path }, deliver) => {
    if (chance(8) && ++faults.dropped) return noAnswer();
    if (chance(3) && ++faults.unauthenticated) return failWith(401, 'unauthenticated');
    if (chance(5) && ++faults.crashed) return failWith(500, 'internal');
    if (chance(5) && ++faults.slow) phone.passTime();
    if (path === '/media') await village.anyone.call(setNextOcr, { body: { value: null } });
    else if (chance(8) && ++faults.repeated) await deliver();
    const reply = await deliver();
    return chance(10) && ++faults.replyLost ? noAnswer() : reply;
  };
  let onKilled = () => {};
  phone.onStep = () => {
    if (!chance(0.8)) return;
    faults.restarts += 1;
    void phone.restart();
    onKilled();
  };
  /** False if the app was killed first. */
  const survives = (work: () => Promise<unknown>) =>
    new Promise<boolean>((resolve, reject) => {
      onKilled = () => resolve(false);
      const { round } = phone;
      round.loaded.then(() => round === phone.round && work().then(() => resolve(true))).catch(reject);
    });
  /** After a restart an officer sees from the screen whether the save went through, and repeats it only if not. */
  const until = async (isDone: () => boolean, work: () => Promise<unknown>) => {
    while (!(await survives(async () => isDone() || work())));
  };

  const receipts = new Map<string, string>();
  for (const [door, id] of doors.entries()) {
    phone.isOnline = !isReadTwice(door) && door % 50 >= 20;
    if (isReadTwice(door)) {
      await until(
        () => false,
        () => phone.round.sync(),
      );
      await village.read(id, 135);
    }
    await until(
      () => phone.customer(id).balance > 0,
      () => phone.read(id, 135, { photo: door % 5 === 0 ? {} : null }),
    );
    expect(phone.customer(id).balance).toBe(40_000);
    await until(
      () => phone.customer(id).balance < 40_000,
      () => phone.pay(id, 15_000, receipts.set(id, randomUUID()).get(id)),
    );
    expect(phone.customer(id).balance).toBe(25_000);
  }
  phone.isOnline = true;
  while (phone.keys.size > readTwice.length)
    await until(
      () => false,
      () => phone.round.sync(),
    );

  phone.onStep = () => {};
  await phone.restart();
  await phone.reconnect();
  expect(phone.waiting.map(({ payload, refusal }) => [payload.customerId, refusal?.code])).toEqual(
    readTwice.map((id) => [id, 'already_read']),
  );
  const { items: readings } = await village.manager.call(listReadings, { query: { limit: 500 } });
  expect(readings.map(({ customerId }) => customerId).sort()).toEqual([...doors].sort());
  expect(readings.filter(({ photoKey }) => photoKey)).toHaveLength(DOORS / 5);
  for (const customerId of doors) {
    const { items } = await village.manager.call(listPayments, { query: { customerId } });
    expect(items).toMatchObject([{ id: receipts.get(customerId), amount: 15_000 }]);
    expect([await village.balance(customerId), phone.customer(customerId).balance]).toEqual([25_000, 25_000]);
  }
  for (const [kind, count] of Object.entries(faults)) expect(count, kind).toBeGreaterThan(4);
}, 180_000);
