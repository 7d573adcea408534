import { getMe } from '@core/api/accounts';
import { getPayment } from '@core/api/payments';
import { deleteCustomer, deleteMyData, eraseCustomer } from '@core/api/privacy';
import { listReadings } from '@core/api/readings';
import { setNextOcr } from '@core/api/system';
import { openVillage } from '@server/testing/open-village';
import { plainPhoto, Village } from '@server/testing/village';
import { readFileSync } from 'node:fs';
import { expect, test } from 'vitest';

import { StorageError } from '../src/services/storage-error';
import { failWith, Phone } from './phone';

const RESIDENT = { name: 'Contoh Rahasia', address: 'Gang Tersembunyi', whatsapp: '+6281299990001' };

async function open() {
  const { server, village, id } = await openVillage({}, { ...RESIDENT, openingBalance: 40_000 });
  await village.anyone.call(setNextOcr, { body: { value: null } });
  const phone = await Phone.of(village.officer);
  phone.isOnline = false;
  return { server, village, id, phone };
}

const contentsOf = ({ keys, files }: Phone) => JSON.stringify([...keys, ...files]);

test('a queue left on a phone by version 0.1.0 is opened and sent', async () => {
  const { village } = await open();
  const { user } = await village.officer.call(getMe);
  const customer = await village.addCustomer({ id: '11111111-1111-4111-8111-111111111111' });
  const saved = readFileSync(new URL('queue-0.1.0.json', import.meta.url), 'utf8');
  const { keys, photos } = JSON.parse(
    saved.replaceAll('UTILITY', village.utilityId).replaceAll('OFFICER', user.id),
  ) as {
    keys: Record<string, object>;
    photos: string[];
  };
  const phone = await Phone.of(village.officer);
  for (const [key, item] of Object.entries(keys)) phone.keys.set(key, JSON.stringify(item));
  for (const name of photos) phone.files.set(name, new Blob([new Uint8Array(await plainPhoto())]));
  await phone.restart();
  expect(phone.customer(customer.id).balance).toBe(25_000);

  await phone.reconnect();
  expect([await village.balance(customer.id), phone.keys.size]).toEqual([25_000, 0]);
  expect((await village.manager.call(listReadings)).items).toMatchObject([{ photoKey: expect.any(String) }]);
});

test('an unreadable item is kept and counted, and the others are sent', async () => {
  const { village, id, phone } = await open();
  const [cut, newer] = [await phone.pay(id, 1000), await phone.pay(id, 2000), await phone.pay(id, 4000)];
  phone.keys.set(`sync-item:${cut}`, '{"version":1,"id');
  phone.keys.set(
    `sync-item:${newer}`,
    phone.keys.get(`sync-item:${newer}`)!.replace('"version":1', '"version":2'),
  );
  await phone.restart();
  await phone.reconnect();
  expect([await village.balance(id), phone.round.state.unreadableCount, phone.keys.size]).toEqual([
    36_000, 2, 2,
  ]);
});

test('a full phone refuses to save, and still sends what it holds', async () => {
  const { village, id, phone } = await open();
  await phone.pay(id, 1000);
  phone.isFull = true;
  await expect(phone.pay(id, 2000)).rejects.toBeInstanceOf(StorageError);
  await expect(phone.read(id, 135, { photo: {} })).rejects.toBeInstanceOf(StorageError);
  await phone.reconnect();
  await phone.reconnect();

  expect([await village.balance(id), phone.customer(id).balance, phone.waiting]).toEqual([
    39_000,
    39_000,
    [],
  ]);
  expect(phone.sentTo('/payments')).toHaveLength(1);
  expect(phone.round.state.failure).toBeInstanceOf(StorageError);
});

test('a damaged copy is fetched again', async () => {
  const { id, phone } = await open();
  phone.files.set(`copy-${id.at(-1)}.json`, '[{"id');
  await phone.restart();
  expect(phone.round.state.copy).toBeNull();
  await phone.reconnect();
  await phone.restart();
  expect(phone.customer(id).name).toBe(RESIDENT.name);
});

test('after the server goes back to a backup, so does the phone, however far the server has moved on', async () => {
  const { server, village, id, phone } = await open();
  const database = server.services.database.unscoped;
  const before = await database.selectFrom('roundMarks').select('id').execute();
  const later = await village.addCustomer();
  await phone.reconnect();
  // What a backup from before the second customer lacks. No revision tells the phone of it.
  await database.deleteFrom('standings').where('customerId', '=', later.id).execute();
  await database
    .deleteFrom('roundMarks')
    .where(
      'id',
      'not in',
      before.map((mark) => mark.id),
    )
    .execute();
  for (let count = 0; count < 5; count++) await village.pay(id, 1000);

  await phone.reconnect();
  await phone.restart();
  expect([...phone.round.state.customers.values()]).toMatchObject([{ id, balance: 35_000 }]);
});

test('signing out takes the copy and keeps the queue, which only its owner or a manager sees', async () => {
  const { server, village, id, phone } = await open();
  const cash = await phone.pay(id, 40_000);
  await phone.round.close();
  expect(contentsOf(phone)).not.toContain(RESIDENT.name);

  const strangers = [await village.addStaff('officer'), (await Village.open(server.app)).manager];
  for (const stranger of strangers) {
    await phone.signIn(stranger);
    await phone.reconnect();
    expect([phone.waiting, await village.balance(id)]).toEqual([[], 40_000]);
  }
  await phone.signIn(village.officer);
  expect(phone.waiting).toHaveLength(1);
  await phone.signIn(village.manager);
  await phone.reconnect();
  const { receivedBy } = await village.manager.call(getPayment, { params: { id: cash } });
  expect(receivedBy).toBe((await village.officer.call(getMe)).user.id);
});

test('a deleted officer’s name leaves the phone, and a manager can still send their cash', async () => {
  const { village, id, phone } = await open();
  await phone.pay(id, 40_000);
  await village.officer.call(deleteMyData);
  await phone.round.forget('account');
  expect(contentsOf(phone)).not.toMatch(/Contoh/);

  await phone.signIn(village.manager);
  await phone.reconnect();
  expect([await village.balance(id), phone.keys.size]).toEqual([0, 0]);
});

test('a closed utility leaves nothing on the phone', async () => {
  const { id, phone } = await open();
  await phone.read(id, 135, { photo: {} });
  await phone.round.forget('utility');
  expect(contentsOf(phone)).toBe('[]');
});

test('an erased customer’s details, note and photo leave at the next sync, and their cash stays', async () => {
  const { village, id, phone } = await open();
  await phone.read(id, 135, { photo: {}, note: 'Anjingnya galak' });
  await phone.pay(id, 10_000);
  await village.manager.call(eraseCustomer, {
    params: { id },
    body: { debt: 'write_off', toldInPerson: true },
  });
  phone.isOnline = true;
  phone.network = ({ path }, deliver) => (path === '/round' ? deliver() : failWith(500, 'internal'));
  await phone.round.sync();

  expect(contentsOf(phone)).not.toMatch(/Rahasia|Tersembunyi|99990001|M-0001|galak|\.jpg/);
  expect(phone.waiting).toMatchObject([{ kind: 'payment' }]);
  await phone.reconnect();
  expect([await village.balance(id), phone.sentTo('/media')]).toEqual([-10_000, []]);
});

test('one erased with their debt kept stays collectable until it is paid', async () => {
  const { village, id, phone } = await open();
  await village.manager.call(eraseCustomer, { params: { id }, body: { debt: 'keep', toldInPerson: true } });
  await phone.reconnect();
  expect(phone.customer(id)).toMatchObject({
    name: RESIDENT.name,
    whatsapp: '',
    meterNo: '',
    balance: 40_000,
  });
  await phone.pay(id, 40_000);
  await phone.reconnect();
  expect(contentsOf(phone)).not.toContain(RESIDENT.name);
});

test('one who still takes water keeps their reading, but its photo does not come back', async () => {
  const { village, id, phone } = await open();
  await phone.read(id, 135, { photo: {} });
  await village.manager.call(eraseCustomer, {
    params: { id },
    body: { keepSupplying: true, toldInPerson: true },
  });
  await phone.reconnect();
  expect((await village.manager.call(listReadings)).items).toMatchObject([{ value: 135, photoKey: null }]);
  expect(contentsOf(phone)).not.toMatch(/99990001|\.jpg/);
});

test('cash for a customer who was deleted meanwhile is still recorded', async () => {
  const { village, phone } = await open();
  const { id } = await village.addCustomer();
  await phone.reconnect();
  phone.isOnline = false;
  await phone.read(id, 135);
  await phone.pay(id, 40_000);
  await village.manager.call(deleteCustomer, { params: { id } });
  await phone.reconnect();
  expect([await village.balance(id), phone.keys.size]).toEqual([-40_000, 0]);
});
