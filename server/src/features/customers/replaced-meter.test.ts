import { addInstallationEvent, getCustomer } from '@core/api/customers';
import { correctReading, createReading } from '@core/api/readings';
import { expect, test } from 'vitest';
import { openVillage } from '../../testing/open-village';
import { at } from '../../testing/village';

const swap = (id, rest = {}) => ({
  params: { id },
  body: {
    id: crypto.randomUUID(),
    type: 'meter_replace',
    date: '2027-01-20',
    meterStartReading: 0,
    oldMeterFinalReading: 128,
    ...rest,
  },
});

test('last reading 120, removed at 128, new meter 0 to 7 is 15 m³, and the 8 m³ are billed once', async () => {
  const { village, id } = await openVillage();
  await village.manager.call(addInstallationEvent, swap(id));
  expect(await village.read(id, 7)).toMatchObject({
    previousValue: 0,
    carriedM3: 8,
    usageM3: 15,
    balance: 40_000,
  });
  await village.setClock('2027-02-25');
  expect(await village.read(id, 17)).toMatchObject({ previousValue: 7, carriedM3: 0, usageM3: 10 });
});

test('with no final reading it is 7 m³', async () => {
  const { village, id } = await openVillage();
  await village.manager.call(addInstallationEvent, swap(id, { oldMeterFinalReading: undefined }));
  expect((await village.read(id, 7)).usageM3).toBe(7);
});

test('two replacements between readings both count', async () => {
  const { village, id } = await openVillage();
  await village.manager.call(addInstallationEvent, swap(id, { date: '2027-01-10', meterStartReading: 50 }));
  await village.manager.call(
    addInstallationEvent,
    swap(id, { oldMeterFinalReading: 53, meterStartReading: 1 }),
  );
  expect((await village.read(id, 5)).usageM3).toBe(8 + 3 + 4);
});

test('a reading taken before the replacement belongs to the old meter, whenever it syncs', async () => {
  const { village, id } = await openVillage();
  await village.manager.call(addInstallationEvent, swap(id));
  const tooHigh = await village.readingBody(id, 129, { takenAt: at('2027-01-18') });
  expect(await village.officer.refusal(createReading, { body: tooHigh })).toMatchObject({
    code: 'beyond_final_reading',
  });
  expect(await village.read(id, 125, { takenAt: at('2027-01-18') })).toMatchObject({
    previousValue: 120,
    usageM3: 5,
  });
  await village.setClock('2027-02-25');
  expect(await village.read(id, 7)).toMatchObject({ carriedM3: 3, usageM3: 10 });
});

test.each([
  [125, 5],
  [2, 10],
])('on the day of the replacement, an earlier reading of %i is %i m³', async (value, usageM3) => {
  const { village, id } = await openVillage();
  await village.manager.call(addInstallationEvent, swap(id, { date: '2027-01-25' }));
  expect((await village.read(id, value, { takenAt: '2027-01-25T08:00:00+07:00' })).usageM3).toBe(usageM3);
});

test('a corrected reading stays with its meter', async () => {
  const { village, id } = await openVillage();
  const reading = await village.read(id, 125);
  await village.manager.call(addInstallationEvent, swap(id, { date: '2027-01-25' }));
  await village.manager.call(correctReading, { params: { id: reading.id }, body: { value: 122 } });
  await village.setClock('2027-02-25');
  await village.read(id, 0);
  expect((await village.bills(id)).map((bill) => bill.usageM3)).toEqual([2, 6]);
});

test('a final reading below the last confirmed one, and impossible dates, are refused', async () => {
  const { village, id } = await openVillage();
  await village.read(id, 130);
  const refusal = (rest) =>
    village.manager.refusal(addInstallationEvent, swap(id, { date: '2027-01-25', ...rest }));
  expect(await refusal({})).toMatchObject({
    status: 422,
    code: 'final_below_last',
    field: 'oldMeterFinalReading',
  });
  expect(await refusal({ date: '2027-01-24' })).toMatchObject({ code: 'date_too_early', field: 'date' });
  expect(await refusal({ date: '2027-01-26' })).toMatchObject({ code: 'date_in_future', field: 'date' });
});

test("the new meter's number and wheels replace the old ones", async () => {
  const { village, id } = await openVillage();
  await village.manager.call(addInstallationEvent, swap(id, { meterNo: 'BARU-1', meterDigits: 4 }));
  expect(await village.manager.call(getCustomer, { params: { id } })).toMatchObject({
    meterNo: 'BARU-1',
    meterDigits: 4,
  });
});

test('a late reading of the old meter is never measured against the new one', async () => {
  const { village, id } = await openVillage({}, { initialReading: 5 });
  await village.setClock('2027-02-05');
  await village.manager.call(
    addInstallationEvent,
    swap(id, { date: '2027-02-04', oldMeterFinalReading: 20 }),
  );
  expect((await village.read(id, 1, { period: '2027-01' })).usageM3).toBe(16);
  const body = await village.readingBody(id, 19, { takenAt: at('2027-02-02') });
  expect(await village.officer.refusal(createReading, { body })).toMatchObject({ code: 'superseded' });
});
