import { previewOf } from '@core/api/endpoint';
import {
  confirmReading,
  correctReading,
  createReading,
  getReading,
  listReadings,
  rejectReading,
} from '@core/api/readings';
import { updateTariff } from '@core/api/tariffs';
import { describe, expect, test } from 'vitest';
import { openVillage } from '../../testing/open-village';
import { at } from '../../testing/village';

const refusalOf = async (village, id, value, rest = {}, who = village.officer) =>
  who.refusal(createReading, { body: await village.readingBody(id, value, rest) });

const photographed = async (village, id, value, confidence, typed = value, rest = {}) =>
  village.read(id, typed, {
    source: 'officer',
    note: null,
    photoKey: await village.photo(value, confidence),
    ...rest,
  });

describe('saving a reading', () => {
  test('15 m³ is billed 40,000 at once', async () => {
    const { village, id } = await openVillage();
    const reading = await photographed(village, id, 135, 0.99);
    expect(reading).toMatchObject({
      state: 'confirmed',
      period: '2027-01',
      previousValue: 120,
      usageM3: 15,
      balance: 40_000,
    });
    expect(await village.bills(id)).toMatchObject([
      {
        id: reading.billId,
        readingId: reading.id,
        usageAmount: 35_000,
        adminFee: 5000,
        total: 40_000,
        status: 'issued',
        dueDate: '2027-02-20',
      },
    ]);
  });

  test('a value below the previous one is refused, and says how to mend an over-read', async () => {
    const { village, id } = await openVillage();
    const refusal = await refusalOf(village, id, 110);
    expect(refusal).toMatchObject({ status: 422, code: 'negative_usage', previousValue: 120 });
    expect(refusal.message).toMatch(/records the previous value again with a note/);
    expect(await village.bills(id)).toEqual([]);
  });

  test('a second reading of a month is refused', async () => {
    const { village, id } = await openVillage();
    await village.read(id, 135);
    expect(await refusalOf(village, id, 136)).toMatchObject({ status: 422, code: 'already_read' });
  });

  test('a value too long for the meter names the field', async () => {
    const { village, id } = await openVillage({}, { meterDigits: 4 });
    expect(await refusalOf(village, id, 10_000)).toMatchObject({
      code: 'value_too_long',
      field: 'value',
      digits: 4,
    });
  });

  test('the same request again is 409, before any other rule; other content under that id is 422', async () => {
    const { village, id } = await openVillage();
    const body = await village.readingBody(id, 135);
    await village.officer.call(createReading, { body });
    const photoKey = await village.photo(135, 0.99);
    expect(await village.officer.refusal(createReading, { body: { ...body, photoKey } })).toMatchObject({
      status: 409,
    });
    expect(await village.officer.refusal(createReading, { body: { ...body, value: 136 } })).toMatchObject({
      status: 422,
      code: 'id_conflict',
    });
    expect(await village.bills(id)).toHaveLength(1);
  });

  test('a refused request leaves its id free for the mended one', async () => {
    const { village, id } = await openVillage();
    const body = await village.readingBody(id, 110);
    await village.officer.refusal(createReading, { body });
    expect(await village.officer.call(createReading, { body: { ...body, value: 130 } })).toMatchObject({
      usageM3: 10,
    });
  });

  test('a typed value needs a note unless it has a photo', async () => {
    const { village, id } = await openVillage();
    expect(await refusalOf(village, id, 135, { note: '  ' })).toMatchObject({
      code: 'note_required',
      field: 'note',
    });
    const photoKey = await village.photo(null, null);
    expect(await village.read(id, 135, { note: null, photoKey })).toMatchObject({
      state: 'confirmed',
      photoKey,
    });
  });

  test("an unknown photo, or one that is another customer's reading, is refused", async () => {
    const { village, id } = await openVillage();
    expect(await refusalOf(village, id, 135, { photoKey: crypto.randomUUID() })).toMatchObject({
      code: 'photo_missing',
    });
    const { photoKey } = await photographed(village, (await village.addCustomer()).id, 135, 0.99);
    expect(await refusalOf(village, id, 135, { photoKey })).toMatchObject({ code: 'photo_missing' });
  });

  test('an amount too large to be exact is refused and changes nothing', async () => {
    const { village, id } = await openVillage();
    const blocks = [{ upToM3: null, pricePerM3: 999_999_999_999 }];
    await village.manager.call(updateTariff, { params: { id: village.tariffId }, body: { blocks } });
    expect(await refusalOf(village, id, 135)).toMatchObject({ status: 422, code: 'amount_too_large' });
    expect((await village.manager.call(listReadings, { query: { customerId: id } })).items).toEqual([]);
  });
});

describe('the month of a reading', () => {
  test.each([
    ['Asia/Jakarta', '2027-01'],
    ['Asia/Makassar', '2027-02'],
    ['Asia/Jayapura', '2027-02'],
  ])('16:30 UTC on 31 January, in %s, is in %s', async (timezone, period) => {
    const { village, id } = await openVillage({ timezone });
    await village.setClock('2027-01-31T16:30:00Z');
    expect((await village.read(id, 135)).period).toBe(period);
  });

  test.each(['2027-03-01', '2026-11-01'])("the server's time replaces a phone's %s", async (day) => {
    const { village, id } = await openVillage();
    const reading = await village.read(id, 135, { takenAt: at(day) });
    expect(reading.period).toBe('2027-01');
    expect(reading.takenAt).toMatch(/^2027-01-25T03:0/);
  });

  test("read on 3 February for January, it fills January's bill", async () => {
    const { village, id } = await openVillage();
    await village.setClock('2027-02-03');
    await village.read(id, 135, { period: '2027-01' });
    expect(await village.bills(id)).toMatchObject([{ period: '2027-01', basis: 'read', total: 40_000 }]);
    expect(await refusalOf(village, id, 150, { period: '2027-03' })).toMatchObject({
      code: 'period_not_allowed',
    });
  });

  test('no month before the first billed, or before the customer was added, can be read', async () => {
    const early = await openVillage({ firstPeriod: '2027-02' });
    expect(await refusalOf(early.village, early.id, 135)).toMatchObject({ code: 'before_first_period' });
    const { village, id } = await openVillage({ firstPeriod: '2026-10' });
    expect(await refusalOf(village, id, 135, { period: '2026-12' })).toMatchObject({
      code: 'before_first_period',
    });
  });
});

describe('review', () => {
  test('at 0.6 the reading is pending even if the value was edited, and is in the alerts', async () => {
    const { village, id } = await openVillage();
    const reading = await photographed(village, id, 185, 0.6, 135, { ocrConfidence: 1 });
    expect(reading).toMatchObject({
      state: 'pending_review',
      ocrValue: 185,
      ocrConfidence: 0.6,
      billId: null,
    });
    expect(await village.alerts()).toMatchObject([
      { kind: 'reading_review', customerId: id, readingId: reading.id },
    ]);

    await village.manager.call(confirmReading, { params: { id: reading.id } });
    expect(await village.balance(id)).toBe(40_000);
    expect(await village.alerts()).toEqual([]);
  });

  test('0.85 is sure', async () => {
    const { village, id } = await openVillage();
    expect((await photographed(village, id, 135, 0.85)).state).toBe('confirmed');
  });

  test('a typed value is not held up by an unsure photo, only by a sure one that differs', async () => {
    const { village, id } = await openVillage();
    expect((await photographed(village, id, 185, 0.6, 135, { source: 'manual' })).state).toBe('confirmed');
    const other = await village.addCustomer();
    expect(await photographed(village, other.id, 138, 0.97, 135, { source: 'manual' })).toMatchObject({
      state: 'pending_review',
      reviewReasons: ['photo_disagrees'],
    });
  });

  test('with no history, above 100 m³ goes to review', async () => {
    const { village, id } = await openVillage();
    expect((await village.read(id, 220)).state).toBe('confirmed');
    expect((await village.read((await village.addCustomer()).id, 221)).reviewReasons).toEqual(['high_usage']);
  });

  test('above 3 times the average goes to review, and months not read are not zeros', async () => {
    const { village, id } = await openVillage();
    const other = await village.addCustomer();
    for (const customerId of [id, other.id]) await village.read(customerId, 130);
    await village.setClock('2027-05-25');
    expect((await village.read(id, 160)).state).toBe('confirmed');
    expect((await village.read(other.id, 161)).reviewReasons).toEqual(['high_usage']);
  });

  test('a reading more than six months back is no history', async () => {
    const { village, id } = await openVillage();
    const other = await village.addCustomer();
    for (const customerId of [id, other.id]) await village.read(customerId, 121);
    await village.setClock('2027-07-25');
    expect((await village.read(id, 140)).state).toBe('pending_review');
    await village.setClock('2027-08-25');
    expect((await village.read(other.id, 140)).state).toBe('confirmed');
  });

  test('the officer at the meter settles an unsure reading by typing the digits', async () => {
    const { village, id } = await openVillage();
    const params = { id: (await photographed(village, id, 136, 0.6)).id };
    expect(await village.officer.refusal(confirmReading, { params })).toMatchObject({ status: 403 });
    const colleague = await village.addStaff('officer');
    expect(await colleague.refusal(confirmReading, { params, body: { value: 135 } })).toMatchObject({
      status: 403,
    });
    for (let tap = 0; tap < 2; tap++) {
      expect(await village.officer.call(confirmReading, { params, body: { value: 135 } })).toMatchObject({
        state: 'confirmed',
        balance: 40_000,
      });
    }
  });

  test('an officer cannot settle high usage, whether it was read or typed', async () => {
    const { village, id } = await openVillage();
    const high = await photographed(village, id, 400, 0.6);
    expect(
      await village.officer.refusal(confirmReading, { params: { id: high.id }, body: { value: 400 } }),
    ).toMatchObject({ status: 403 });
    const unsure = await photographed(village, id, 135, 0.6);
    expect(
      await village.officer.call(confirmReading, { params: { id: unsure.id }, body: { value: 435 } }),
    ).toMatchObject({
      state: 'pending_review',
      reviewReasons: ['high_usage'],
      balance: 0,
    });
  });

  test('a new reading replaces a pending one, and a rejected one leaves the alerts', async () => {
    const { village, id } = await openVillage();
    const first = await photographed(village, id, 135, 0.6);
    const second = await photographed(village, id, 136, 0.6);
    expect((await village.manager.call(getReading, { params: { id: first.id } })).state).toBe('rejected');
    expect(await village.manager.refusal(confirmReading, { params: { id: first.id } })).toMatchObject({
      code: 'not_pending',
    });
    await village.manager.call(rejectReading, { params: { id: second.id } });
    expect(await village.alerts()).toEqual([]);
  });

  test('January at 135 and February at 150, both pending, are 15 m³ each', async () => {
    const { village, id } = await openVillage();
    const january = await photographed(village, id, 135, 0.6);
    await village.setClock('2027-02-15');
    const february = await photographed(village, id, 150, 0.6);
    await village.manager.call(confirmReading, { params: { id: january.id } });
    expect(await village.manager.call(getReading, { params: { id: february.id } })).toMatchObject({
      previousValue: 135,
      usageM3: 15,
    });
    await village.manager.call(confirmReading, { params: { id: february.id } });
    expect((await village.bills(id)).map((bill) => bill.usageM3)).toEqual([15, 15]);
  });
});

describe('rollover', () => {
  const nearlyFull = { meterDigits: 4, initialReading: 9995 };

  test('with 4 digits, 9,995 to 10 is 15 m³, and only a manager can mark it', async () => {
    const { village, id } = await openVillage({}, nearlyFull);
    expect(await refusalOf(village, id, 10, { rollover: true })).toMatchObject({ status: 403 });
    const body = await village.readingBody(id, 10, { rollover: true });
    expect(await village.manager.call(createReading, { body })).toMatchObject({
      usageM3: 15,
      rollover: true,
      balance: 40_000,
    });
  });

  test('an officer sends the photo to the manager, who marks it', async () => {
    const { village, id } = await openVillage({}, nearlyFull);
    const reading = await photographed(village, id, 10, 0.99, 10, { askManager: true });
    expect(reading).toMatchObject({
      state: 'pending_review',
      reviewReasons: ['below_previous'],
      rollover: false,
    });
    const params = { id: reading.id };
    expect(await village.manager.refusal(confirmReading, { params })).toMatchObject({
      code: 'negative_usage',
    });
    expect(await village.manager.call(confirmReading, { params, body: { rollover: true } })).toMatchObject({
      usageM3: 15,
    });
  });
});

describe('correcting a reading', () => {
  test('the bill is recomputed with its own tariff, after a preview that saves nothing', async () => {
    const { village, id } = await openVillage();
    const params = { id: (await village.read(id, 150)).id };
    await village.manager.call(updateTariff, { params: { id: village.tariffId }, body: { adminFee: 9000 } });
    expect(await village.manager.call(previewOf(correctReading), { params, body: { value: 135 } })).toEqual({
      customers: 1,
      balanceBefore: 85_000,
      balanceAfter: 40_000,
    });
    expect(await village.balance(id)).toBe(85_000);
    await village.manager.call(correctReading, { params, body: { value: 135 } });
    expect(await village.bills(id)).toMatchObject([{ usageM3: 15, total: 40_000 }]);
  });

  test('what was paid beyond the corrected bill is credit, and a repeat is harmless', async () => {
    const { village, id } = await openVillage();
    const params = { id: (await village.read(id, 150)).id };
    await village.pay(id, 50_000);
    for (let tap = 0; tap < 2; tap++) {
      expect((await village.manager.call(correctReading, { params, body: { value: 135 } })).balance).toBe(
        -10_000,
      );
    }
    expect(await village.alerts()).toMatchObject([{ kind: 'credit', customerId: id, amount: 10_000 }]);
  });

  test('only the latest reading can be changed, and only until its bill is paid', async () => {
    const { village, id } = await openVillage();
    const january = await village.read(id, 135);
    await village.setClock('2027-02-15');
    const february = await village.read(id, 150);
    const change = (reading) =>
      village.manager.refusal(correctReading, { params: { id: reading.id }, body: { value: 140 } });
    expect(await change(january)).toMatchObject({ status: 422, code: 'reading_locked' });
    await village.pay(id, 80_000);
    expect(await change(february)).toMatchObject({ code: 'reading_locked' });
  });

  test('an over-read already paid is recorded again, and usage is 0 until the meter catches up', async () => {
    const { village, id } = await openVillage();
    await village.read(id, 150);
    await village.pay(id, 85_000);
    await village.setClock('2027-02-25');
    expect(await refusalOf(village, id, 148)).toMatchObject({ code: 'negative_usage' });
    expect(await village.read(id, 150, { note: 'Bulan lalu kelebihan' })).toMatchObject({
      usageM3: 0,
      balance: 5000,
    });
    await village.setClock('2027-03-15');
    expect((await village.read(id, 163)).usageM3).toBe(13);
  });
});
