import { getBill, repriceBills, voidBill } from '@core/api/bills';
import { updateCustomer } from '@core/api/customers';
import { getDashboard } from '@core/api/dashboard';
import { previewOf } from '@core/api/endpoint';
import { correctReading, createReading } from '@core/api/readings';
import { updateTariff } from '@core/api/tariffs';
import { describe, expect, test } from 'vitest';
import { openVillage } from '../../testing/open-village';
import { at } from '../../testing/village';

describe('a month that was not read', () => {
  test('is billed the fee and flagged; the next reading bills all the water and names its months', async () => {
    const { village, id } = await openVillage();
    await village.setClock('2027-03-15');
    expect(await village.bills(id)).toMatchObject([
      { period: '2027-01', basis: 'not_read', usageM3: 0, total: 5000, readingId: null },
      { period: '2027-02', basis: 'not_read', total: 10_000 },
    ]);
    expect(await village.alerts()).toMatchObject([{ kind: 'not_read', customerId: id, period: '2027-02' }]);
    await village.read(id, 150);
    expect((await village.bills(id))[2]).toMatchObject({
      coversFrom: '2027-01',
      usageM3: 30,
      usageAmount: 80_000,
      total: 95_000,
    });
    expect(await village.alerts()).toEqual([]);
  });

  test('is filled by a late reading: 5,000 becomes 40,000, partly paid', async () => {
    const { village, id } = await openVillage();
    await village.setClock('2027-02-02');
    const [before] = await village.bills(id);
    await village.pay(id, 5000);
    await village.read(id, 135, { takenAt: at('2027-01-30') });
    expect(await village.bills(id)).toMatchObject([
      { id: before.id, basis: 'read', total: 40_000, remaining: 35_000, status: 'partially_paid' },
    ]);
    expect((await village.officer.call(getBill, { params: { id: before.id } })).changes).toMatchObject([
      { kind: 'filled', chargeBefore: 5000, chargeAfter: 40_000 },
    ]);
  });

  test('cannot be filled once there is a later bill', async () => {
    const { village, id } = await openVillage();
    await village.setClock('2027-02-20');
    await village.read(id, 150);
    const body = await village.readingBody(id, 135, { takenAt: at('2027-01-30') });
    expect(await village.officer.refusal(createReading, { body })).toMatchObject({
      status: 422,
      code: 'superseded',
    });
  });

  test('can be voided; the run leaves it void, and a late reading issues it afresh', async () => {
    const { village, id } = await openVillage();
    await village.setClock('2027-02-02');
    const params = { id: (await village.bills(id))[0].id };
    const body = { reason: 'Belum tersambung' };
    expect(await village.manager.call(previewOf(voidBill), { params, body })).toMatchObject({
      balanceBefore: 5000,
      balanceAfter: 0,
    });
    expect(await village.manager.call(voidBill, { params, body })).toMatchObject({
      status: 'void',
      total: 0,
    });
    expect([await village.balance(id), await village.alerts()]).toEqual([0, []]);
    expect((await village.manager.call(getDashboard)).billedTotal).toBe(0);

    await village.read(id, 135, { period: '2027-01' });
    expect(await village.bills(id)).toMatchObject([{ id: params.id, status: 'issued', total: 40_000 }]);
    expect(await village.manager.refusal(voidBill, { params, body })).toMatchObject({ code: 'not_voidable' });
  });
});

describe('prices', () => {
  test('a raised price changes no issued bill, even one that is filled later', async () => {
    const { village, id } = await openVillage();
    await village.setClock('2027-02-02');
    await village.manager.call(updateTariff, {
      params: { id: village.tariffId },
      body: { blocks: [{ upToM3: null, pricePerM3: 9000 }] },
    });
    expect((await village.read(id, 135, { period: '2027-01' })).balance).toBe(40_000);
  });

  test("the manager can reprice a month's bills that are not yet paid", async () => {
    const { village, id } = await openVillage();
    const settled = await village.addCustomer();
    for (const customerId of [id, settled.id]) await village.read(customerId, 135);
    await village.pay(settled.id, 40_000);
    await village.manager.call(updateTariff, { params: { id: village.tariffId }, body: { adminFee: 500 } });
    const body = { period: '2027-01' };
    expect(await village.manager.call(previewOf(repriceBills), { body })).toEqual({
      customers: 1,
      balanceBefore: 40_000,
      balanceAfter: 35_500,
    });
    expect(await village.manager.call(repriceBills, { body })).toEqual({ repriced: 1 });
    expect(await village.manager.call(repriceBills, { body })).toEqual({ repriced: 0 });
    expect([await village.balance(id), await village.balance(settled.id)]).toEqual([35_500, 0]);
  });

  test('repricing reaches every bill of a month that takes several transactions', async () => {
    const { village } = await openVillage();
    for (let count = 1; count < 45; count++) await village.addCustomer();
    await village.setClock('2027-02-02');
    await village.manager.call(updateTariff, { params: { id: village.tariffId }, body: { adminFee: 6000 } });
    const body = { period: '2027-01' };
    expect(await village.manager.call(previewOf(repriceBills), { body })).toEqual({
      customers: 45,
      balanceBefore: 225_000,
      balanceAfter: 270_000,
    });
    expect(await village.manager.call(repriceBills, { body })).toEqual({ repriced: 45 });
    expect((await village.manager.call(getDashboard)).arrearsTotal).toBe(270_000);
  });
});

describe('the due date', () => {
  test('is never sooner than 7 days after the bill was issued or raised', async () => {
    const { village, id } = await openVillage({ dueDay: 3 });
    await village.setClock('2027-01-30');
    const params = { id: (await village.read(id, 135)).id };
    const dueDate = async () => (await village.bills(id))[0].dueDate;
    expect(await dueDate()).toBe('2027-02-06');
    await village.setClock('2027-02-04');
    await village.manager.call(correctReading, { params, body: { value: 134 } });
    expect(await dueDate()).toBe('2027-02-06');
    await village.manager.call(correctReading, { params, body: { value: 140 } });
    expect(await dueDate()).toBe('2027-02-11');
  });
});

test('an inactive customer gets no bill from the run, can have a final reading, and still owes', async () => {
  const { village, id } = await openVillage();
  await village.manager.call(updateCustomer, { params: { id }, body: { status: 'inactive' } });
  await village.setClock('2027-03-10');
  expect(await village.bills(id)).toEqual([]);
  await village.read(id, 135);
  await village.setClock('2027-04-10');
  expect(await village.bills(id)).toMatchObject([{ period: '2027-03', total: 40_000 }]);
  expect(await village.manager.call(getDashboard)).toMatchObject({
    activeCustomers: 0,
    arrearsTotal: 40_000,
  });
  expect((await village.pay(id, 40_000)).balanceAfter).toBe(0);
});
