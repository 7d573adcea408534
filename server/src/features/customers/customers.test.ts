import {
  addInstallationEvent,
  createCustomer,
  getCustomer,
  listCustomers,
  updateCustomer,
} from '@core/api/customers';
import { getCustomerHistory } from '@core/api/history';
import { adjustBalance, reverseCash } from '@core/api/payments';
import { updateTariff } from '@core/api/tariffs';
import { expect, test } from 'vitest';
import { openVillage } from '../../testing/open-village';

const form = (village, rest = {}) => ({
  id: crypto.randomUUID(),
  customerNo: 'A-7',
  name: 'Contoh Tujuh',
  address: 'RT 02',
  meterNo: 'X-77',
  tariffId: village.tariffId,
  initialReading: 0,
  ...rest,
});

test('a phone number is stored as E.164, may be empty, and may be shared', async () => {
  const { village } = await openVillage();
  for (const whatsapp of ['081234567890', '6281234567890', '+62 812-3456-7890']) {
    expect((await village.addCustomer({ whatsapp })).whatsapp).toBe('+6281234567890');
  }
  expect(await village.manager.call(createCustomer, { body: form(village) })).toMatchObject({
    whatsapp: '',
    status: 'active',
    meterDigits: 5,
    balance: 0,
  });
  const refusal = await village.manager.refusal(createCustomer, { body: form(village, { whatsapp: '12' }) });
  expect(refusal).toMatchObject({ status: 400, field: 'whatsapp', problem: 'not_phone' });
});

test('the same create again is 409, and a number in use is 422, in any letter case', async () => {
  const { village, id } = await openVillage();
  const body = form(village);
  await village.manager.call(createCustomer, { body });
  expect(await village.manager.refusal(createCustomer, { body })).toMatchObject({ status: 409 });
  const taken = { status: 422, code: 'customer_no_taken' };
  expect(
    await village.manager.refusal(createCustomer, { body: form(village, { customerNo: ' a-7' }) }),
  ).toMatchObject(taken);
  expect(
    await village.manager.refusal(updateCustomer, { params: { id }, body: { customerNo: 'A-7' } }),
  ).toMatchObject(taken);
});

test('a retired tariff, and a first reading too long for the meter, are refused', async () => {
  const { village } = await openVillage();
  const refusal = (rest) => village.manager.refusal(createCustomer, { body: form(village, rest) });
  expect(await refusal({ initialReading: 123_456 })).toMatchObject({
    code: 'value_too_long',
    field: 'initialReading',
  });
  await village.manager.call(updateTariff, { params: { id: village.tariffId }, body: { active: false } });
  expect(await refusal({})).toMatchObject({ code: 'tariff_inactive' });
});

test('search finds by name, customer number or meter number, takes wildcards as text, and pages', async () => {
  const { village } = await openVillage();
  await village.manager.call(createCustomer, { body: form(village, { name: 'Contoh Dédé 100%' }) });
  await village.addCustomer({ status: 'inactive' });
  const numbers = async (query) =>
    (await village.officer.call(listCustomers, { query })).items.map((item) => item.customerNo);
  for (const q of ['DEDE', 'a-7', 'x-77', 'dede contoh', '%']) expect(await numbers({ q })).toEqual(['A-7']);
  expect(await numbers({ q: '_' })).toEqual([]);
  expect(await numbers({ status: 'inactive' })).toEqual(['0002']);
  expect(await numbers({ tariffId: crypto.randomUUID() })).toEqual([]);

  const first = await village.officer.call(listCustomers, { query: { limit: 2 } });
  const second = await village.officer.call(listCustomers, { query: { limit: 2, cursor: first.next } });
  expect([first.items.length, second.items.length, second.next]).toEqual([2, 1, null]);
  expect(await village.officer.refusal(listCustomers, { query: { limit: 501 } })).toMatchObject({
    status: 400,
    field: 'limit',
  });
});

test('an edit changes only the fields it names', async () => {
  const { village, id } = await openVillage({}, { openingBalance: 7000, meterDigits: 4 });
  const before = await village.manager.call(getCustomer, { params: { id } });
  expect(await village.manager.call(updateCustomer, { params: { id }, body: {} })).toEqual(before);
  expect(
    await village.manager.call(updateCustomer, { params: { id }, body: { name: 'Contoh Baru' } }),
  ).toEqual({ ...before, name: 'Contoh Baru' });
  expect(before).not.toHaveProperty('payToken');
});

test('the initial reading and opening balance are locked by the first bill or payment', async () => {
  const { village, id } = await openVillage();
  const edit = (body) => ({ params: { id }, body });
  expect(
    (await village.manager.call(updateCustomer, edit({ openingBalance: 9000, initialReading: 100 }))).balance,
  ).toBe(9000);
  await village.pay(id, 1000);
  for (const body of [{ openingBalance: 0 }, { initialReading: 0 }]) {
    expect(await village.manager.refusal(updateCustomer, edit(body))).toMatchObject({
      status: 422,
      code: 'opening_locked',
    });
  }
  expect((await village.manager.call(updateCustomer, edit({ openingBalance: 9000 }))).balance).toBe(8000);
});

test('the months between disconnecting and reconnecting are never billed', async () => {
  const { village, id } = await openVillage();
  const record = (type, date) =>
    village.manager.call(addInstallationEvent, {
      params: { id },
      body: { id: crypto.randomUUID(), type, date },
    });
  await village.read(id, 135);
  await record('disconnect', '2027-01-25');
  expect((await village.manager.call(getCustomer, { params: { id } })).status).toBe('disconnected');
  await village.setClock('2027-04-10');
  await record('reconnect', '2027-04-10');
  await village.read(id, 140);
  expect((await village.bills(id)).map((bill) => bill.period)).toEqual(['2027-01', '2027-04']);
});

test("a statement's lines add up to what is owed, and say who did what", async () => {
  const { village, id } = await openVillage({}, { openingBalance: 10_000 });
  await village.read(id, 135);
  const wrong = await village.pay(id, 30_000);
  await village.manager.call(reverseCash, {
    params: { id: wrong.id },
    body: { id: crypto.randomUUID(), reason: 'Salah orang' },
  });
  await village.manager.call(adjustBalance, {
    params: { id },
    body: { id: crypto.randomUUID(), amount: -4000, reason: 'Bocor' },
  });
  const { statement, customer, staff } = await village.officer.call(getCustomerHistory, { params: { id } });
  expect(statement.map((line) => [line.kind, line.amount, line.balance, staff[line.by]]).reverse()).toEqual([
    ['opening', 10_000, 10_000, undefined],
    ['bill', 40_000, 50_000, undefined],
    ['payment', -30_000, 20_000, 'Petugas Contoh'],
    ['reversal', 30_000, 50_000, 'Pengelola Contoh'],
    ['adjustment', -4000, 46_000, 'Pengelola Contoh'],
  ]);
  expect(customer.balance).toBe(46_000);
});
