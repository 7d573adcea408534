import { getPayment } from '@core/api/payments';
import { listReadings } from '@core/api/readings';
import { setNextOcr } from '@core/api/system';
import { openVillage } from '@server/testing/open-village';
import { randomUUID } from 'node:crypto';
import { expect, test, vi } from 'vitest';

import { draftReading, entryOf } from '../src/services/round/drafts';
import type { ReadingItem } from '../src/services/round/sync-item';
import { failWith, noAnswer, Phone } from './phone';

/** A customer who owes Rp40.000, another who is not read yet, and an officer's phone that knows both. */
async function open(options: Parameters<typeof openVillage>[0] = {}) {
  const { village, id: owing } = await openVillage(options);
  await village.read(owing, 135);
  const unread = (await village.addCustomer()).id;
  await village.anyone.call(setNextOcr, { body: { value: null } });
  const readingsOf = async (customerId: string) =>
    (await village.manager.call(listReadings, { query: { customerId } })).items;
  return { village, owing, unread, readingsOf, phone: await Phone.of(village.officer) };
}

test('cash is stored before it is sent, and only tries after the receipt say `queued`', async () => {
  const { village, owing, phone } = await open();
  const storedAtFirstTry: number[] = [];
  phone.network = () => (storedAtFirstTry.push(phone.keys.size), noAnswer());
  await phone.pay(owing, 40_000);
  await phone.reconnect();

  expect(storedAtFirstTry[0]).toBe(1);
  expect(phone.sentTo('/payments').map(({ queued }) => queued)).toEqual([undefined, true]);
  expect([await village.balance(owing), phone.keys.size]).toEqual([0, 0]);
});

test('a try that gets no answer leaves the customers as they are, so no screen is drawn again', async () => {
  const { owing, phone } = await open();
  phone.network = noAnswer;
  await phone.pay(owing, 15_000);
  await phone.round.sync();
  const { customers, waiting } = phone.round.state;
  await phone.round.sync();

  expect(phone.round.state.waiting[0]?.attempts).toBe((waiting[0]?.attempts ?? 0) + 1);
  expect(phone.round.state.customers).toBe(customers);
  expect(customers.get(owing)?.balance).toBe(25_000);
});

test('a refusal before the receipt takes the cash back off the queue', async () => {
  const { village, owing, phone } = await open();
  await village.pay(owing, 40_000);
  await expect(phone.pay(owing, 40_000)).rejects.toMatchObject({ code: 'overpayment' });
  await phone.reconnect();
  expect([await village.balance(owing), phone.keys.size]).toEqual([0, 0]);
});

test('a refusal that comes after the receipt does not: the cash is recorded as credit', async () => {
  const { village, owing, phone } = await open();
  await village.pay(owing, 40_000);
  phone.network = (_, deliver) => (phone.passTime(), deliver());
  await phone.pay(owing, 40_000);
  await phone.reconnect();
  expect([await village.balance(owing), phone.waiting]).toEqual([-40_000, []]);
});

test.each([
  ['its reply is lost', '/payments'],
  ['the refresh after it fails', '/round'],
])('cash counts once on the phone when %s', async (_, lostPath) => {
  const { owing, phone } = await open();
  phone.network = ({ path }, deliver) => deliver().then((reply) => (path === lostPath ? noAnswer() : reply));
  await phone.pay(owing, 15_000);
  await phone.round.sync();
  await phone.restart();
  expect(phone.customer(owing).balance).toBe(25_000);
});

test.each([401, 408, 429, 500, 503])(
  'a %i is retried after longer and longer pauses, and never flagged',
  async (status) => {
    const { village, owing, phone } = await open();
    phone.network = () => failWith(status, 'internal');
    await phone.pay(owing, 40_000);
    const pauses = [];
    for (let turn = 0; turn < 7; turn++) {
      await vi.waitUntil(() => phone.timers.size === 1);
      pauses.push([...phone.timers][0]!.delayMs / 1000);
      if (turn === 6) phone.network = (_, deliver) => deliver();
      expect(phone.waiting).toMatchObject([{ attempts: turn + 1, refusal: null }]);
      phone.passTime();
    }
    expect(pauses).toEqual([2, 4, 8, 16, 32, 60, 60]);
    await vi.waitUntil(() => phone.keys.size === 0, 20_000);
    expect(await village.balance(owing)).toBe(0);
  },
);

test('a refused reading stays flagged and holds back no cash; it can be discarded', async () => {
  const { village, unread, phone } = await open();
  phone.isOnline = false;
  const reading = await phone.read(unread, 135, { photo: {} });
  await phone.pay(unread, 40_000);
  await phone.round.discard(reading);
  await village.read(unread, 130);
  await phone.reconnect();

  expect(phone.waiting).toMatchObject([{ id: reading.id, attempts: 1, refusal: { code: 'already_read' } }]);
  expect([await village.balance(unread), phone.customer(unread).balance]).toEqual([-15_000, -15_000]);
  await phone.round.discard(reading);
  expect([phone.keys.size, phone.photoNames]).toEqual([0, []]);
});

test('refused cash cannot be discarded, still counts, and goes when it is sent again', async () => {
  const { village, owing, phone } = await open();
  phone.isOnline = false;
  await phone.pay(owing, 40_000);
  phone.isOnline = true;
  phone.network = ({ path }, deliver) => (path === '/payments' ? failWith(403, 'forbidden') : deliver());
  await phone.round.sync();
  await phone.round.discard(phone.waiting[0] as ReadingItem);
  await phone.reconnect();
  expect([phone.waiting.length, phone.customer(owing).balance]).toEqual([1, 0]);

  await phone.round.resend(phone.waiting[0]!);
  expect([await village.balance(owing), phone.waiting]).toEqual([0, []]);
});

test.each([
  ['the server fails on', '/readings', () => failWith(500, 'internal')],
  ['whose photo is too slow for the signal', '/media', noAnswer],
])('a reading %s goes first, but after three tries lets the rest pass', async (_, stuckPath, fail) => {
  const { village, owing, unread, phone } = await open();
  phone.isOnline = false;
  await phone.read(unread, 135, { photo: {} });
  await phone.pay(owing, 40_000);
  phone.isOnline = true;
  phone.network = ({ path }, deliver) => (path === stuckPath ? fail() : deliver());

  await phone.round.sync();
  await phone.round.sync();
  expect(await village.balance(owing)).toBe(40_000);
  await phone.round.sync();
  expect(await village.balance(owing)).toBe(0);
  expect(phone.waiting).toMatchObject([{ kind: 'reading', attempts: 3, refusal: null }]);
});

test.each([
  ['is missing', (phone: Phone, name: string) => phone.files.delete(name)],
  ['is given up on', (phone: Phone) => void phone.round.dropPhoto(phone.waiting[0] as ReadingItem)],
  ['is refused', (phone: Phone, name: string) => phone.files.set(name, new Blob(['no picture']))],
])('when its photo %s, a reading goes without it, with a note', async (_, spoil) => {
  const { unread, phone, readingsOf } = await open();
  phone.isOnline = false;
  await phone.read(unread, 135, { photo: {}, note: 'Kaca buram' });
  spoil(phone, phone.photoNames[0]!);
  await phone.reconnect();
  expect(await readingsOf(unread)).toMatchObject([
    { state: 'confirmed', photoKey: null, note: 'Foto hilang. Kaca buram' },
  ]);
});

test('a photo that the server has lost is uploaded again', async () => {
  const { unread, phone, readingsOf } = await open();
  await phone.read(unread, 135, { photo: { photoKey: randomUUID() } });
  expect(await readingsOf(unread)).toMatchObject([{ photoKey: expect.any(String), note: 'Diketik' }]);
});

test('a typed value that its photo contradicts makes no bill, on the phone either', async () => {
  const { village, unread, phone } = await open();
  await village.anyone.call(setNextOcr, { body: { value: 185, confidence: 0.99 } });
  phone.network = ({ path }, deliver) => (path === '/round' ? noAnswer() : deliver());
  expect(await phone.read(unread, 135, { photo: {} })).toMatchObject({ reviewReasons: ['photo_disagrees'] });
  expect(phone.customer(unread)).toMatchObject({
    balance: 0,
    standing: { pending: [{ period: '2027-01' }] },
  });
});

test('an unsure reading can be settled, and paid, after the signal has gone', async () => {
  const { village, unread, phone, readingsOf } = await open();
  const photo = { photoKey: await village.photo(136, 0.6, unread), ocrValue: 136, ocrConfidence: 0.6 };
  phone.isOnline = false;
  const unsure = await phone.read(unread, 136, { source: 'officer', photo });
  expect(phone.customer(unread).balance).toBe(0);
  const typed = { ...entryOf(unsure), value: 135, source: 'manual', photo: null } as const;
  await phone.round.saveReading(draftReading(randomUUID(), phone.visit(unread), typed, unsure.id), null);
  await phone.pay(unread, 40_000);
  await phone.reconnect();

  expect(await readingsOf(unread)).toMatchObject([{ id: unsure.id, value: 135, state: 'confirmed' }]);
  expect(await village.bills(unread)).toMatchObject([{ total: 40_000, status: 'paid' }]);
});

test('cash taken in time takes back a penalty that was charged before it synced', async () => {
  const { village, owing, phone } = await open({ latePenalty: 5000 });
  phone.isOnline = false;
  phone.clock = new Date('2027-02-19T03:00:00Z');
  await phone.pay(owing, 40_000);
  await village.setClock('2027-02-25');
  expect((await village.read(owing, 150)).balance).toBe(85_000);
  await phone.reconnect();
  expect([await village.balance(owing), phone.customer(owing).balance]).toEqual([40_000, 40_000]);
});

test.each(['2019-06-01', '2027-01-20', '2031-06-01'])(
  'with the phone’s date at %s, reading and cash are of today',
  async (day) => {
    const { village, unread, phone, readingsOf } = await open();
    phone.isOnline = false;
    phone.clock = new Date(day);
    expect(phone.visit(unread).moment).toMatchObject({ day: '2027-01-25', isClockWrong: true });
    await phone.read(unread, 135);
    const id = await phone.pay(unread, phone.customer(unread).balance);
    await phone.reconnect();

    expect(await readingsOf(unread)).toMatchObject([
      { period: '2027-01', takenAt: expect.stringMatching(/^2027-01-25/) },
    ]);
    expect(await village.manager.call(getPayment, { params: { id } })).toMatchObject({
      amount: 40_000,
      paidAt: expect.stringMatching(/^2027-01-25/),
    });
  },
);
