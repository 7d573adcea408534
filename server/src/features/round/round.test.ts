import { updateCustomer } from '@core/api/customers';
import { getRound } from '@core/api/round';
import { updateTariff } from '@core/api/tariffs';
import { randomUUID } from 'node:crypto';
import { gunzipSync } from 'node:zlib';
import { expect, test } from 'vitest';
import { openTestServer } from '../../testing/test-server';
import { Village } from '../../testing/village';

async function open() {
  const server = await openTestServer();
  return { server, village: await Village.open(server.app) };
}

test('the round has each customer with their meter, debts and receipts, and the tariffs', async () => {
  const { village } = await open();
  const customer = await village.addCustomer();
  await village.read(customer.id, 135);
  const { receiptNo } = await village.pay(customer.id, 15_000);

  const page = await village.officer.call(getRound);

  expect(page).toMatchObject({
    isWhole: true,
    next: null,
    tariffs: [{ id: village.tariffId, adminFee: 5000 }],
  });
  expect(page.items).toMatchObject([
    {
      id: customer.id,
      balance: 25_000,
      receipts: [receiptNo],
      standing: { meter: { value: 135 }, account: { debts: [{ period: '2027-01', amount: 25_000 }] } },
    },
  ]);
  expect(page.items[0]).not.toHaveProperty('payToken');
});

test('a refresh brings only what changed, and new prices even when no customer did', async () => {
  const { village } = await open();
  const [first] = [await village.addCustomer(), await village.addCustomer()];
  const since = (await village.officer.call(getRound)).mark!;

  await village.manager.call(updateTariff, { params: { id: village.tariffId }, body: { adminFee: 6000 } });
  expect(await village.officer.call(getRound, { query: { since } })).toMatchObject({
    items: [],
    mark: since,
    isWhole: false,
    tariffs: [{ adminFee: 6000 }],
  });

  await village.read(first.id, 135);
  await village.manager.call(updateCustomer, { params: { id: first.id }, body: { status: 'inactive' } });
  const changed = await village.officer.call(getRound, { query: { since } });
  expect(changed.items).toMatchObject([{ id: first.id, status: 'inactive', balance: 41_000 }]);
  expect((await village.officer.call(getRound, { query: { since: changed.mark! } })).items).toEqual([]);
});

test('the monthly run reaches the phone', async () => {
  const { village } = await open();
  await village.addCustomer();
  const since = (await village.officer.call(getRound)).mark!;
  await village.setClock('2027-02-01');
  expect((await village.officer.call(getRound, { query: { since } })).items).toMatchObject([
    { balance: 5000 },
  ]);
});

test('a customer who changes between two pages comes again, and nobody is skipped', async () => {
  const { village } = await open();
  const customers = [await village.addCustomer(), await village.addCustomer(), await village.addCustomer()];
  const first = await village.officer.call(getRound, { query: { limit: 2 } });
  expect(first.mark).toBeNull();
  await village.read(first.items[0]!.id, 135);

  const second = await village.officer.call(getRound, { query: { cursor: first.next! } });

  expect([...first.items, ...second.items].map(({ id, balance }) => [id, balance])).toEqual([
    ...customers.map(({ id }) => [id, 0]),
    [customers[0]!.id, 40_000],
  ]);
});

test('a mark from another utility, or from nowhere, gets the whole of one’s own round', async () => {
  const { server, village } = await open();
  const other = await Village.open(server.app);
  const own = await village.addCustomer();
  await other.addCustomer();
  for (const since of [(await other.officer.call(getRound)).mark!, randomUUID()]) {
    const page = await village.officer.call(getRound, { query: { since } });
    expect(page).toMatchObject({ isWhole: true, items: [{ id: own.id }] });
  }
  expect((await village.anyone.refusal(getRound)).status).toBe(401);
  expect((await village.officer.refusal(getRound, { query: { cursor: 'x' } })).status).toBe(400);
});

test('the answer is compressed for a phone that takes that', async () => {
  const { server, village } = await open();
  await village.addCustomer();
  const headers = { authorization: `Bearer ${village.officer.token}`, 'accept-encoding': 'gzip, br' };
  const reply = await server.app.inject({ url: '/api/round', headers });
  expect(reply.headers['content-encoding']).toBe('gzip');
  expect(JSON.parse(gunzipSync(reply.rawPayload).toString())).toMatchObject({
    items: [{ customerNo: '0001' }],
  });
});
