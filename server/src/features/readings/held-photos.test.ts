import { addInstallationEvent } from '@core/api/customers';
import { correctReading } from '@core/api/readings';
import { expect, test } from 'vitest';
import { scopeOf } from '../../scope';
import { openVillage } from '../../testing/open-village';
import { recordResidentReading } from './record-resident-reading';

async function villageWithHeldPhoto(value = 140) {
  const { server, village, id } = await openVillage();
  await village.read(id, 135);
  await village.pay(id, 40_000);
  const sendPhoto = async (shown) => {
    const photoKey = await village.photo(shown, 0.99);
    const scope = await scopeOf(server.services, village.utilityId);
    return scope.write((tx) =>
      recordResidentReading(tx, {
        id: crypto.randomUUID(),
        customerId: id,
        value: shown,
        photoKey,
        takenAt: tx.now,
      }),
    );
  };
  return { village, id, sendPhoto, held: await sendPhoto(value) };
}

test("a photo after this month's bill is held for next month, never further, and issues nothing", async () => {
  const { village, id, held, sendPhoto } = await villageWithHeldPhoto();
  expect(held).toMatchObject({ period: '2027-02', state: 'pending_review', reviewReasons: ['held'] });
  expect((await sendPhoto(141)).period).toBe('2027-02');
  await village.setClock('2027-02-20');
  expect(await village.bills(id)).toHaveLength(1);
  expect(await village.alerts()).toEqual([]);
});

test('any newer reading replaces it', async () => {
  const { village, id } = await villageWithHeldPhoto();
  await village.setClock('2027-02-25');
  await village.read(id, 150);
  await village.setClock('2027-03-02');
  expect((await village.bills(id))[1]).toMatchObject({ basis: 'read', usageM3: 15 });
});

test('if none comes the run uses it and flags the bill, which a late reading can still fill', async () => {
  const { village, id } = await villageWithHeldPhoto();
  await village.setClock('2027-03-02');
  expect((await village.bills(id))[1]).toMatchObject({ basis: 'held_photo', usageM3: 5, total: 15_000 });
  expect(await village.alerts()).toMatchObject([{ kind: 'held_photo', customerId: id }]);
  expect(await village.read(id, 150, { period: '2027-02' })).toMatchObject({
    previousValue: 135,
    usageM3: 15,
    balance: 40_000,
  });
  expect(await village.alerts()).toEqual([]);
});

test('the manager can accept the flagged figure as it is', async () => {
  const { village, held } = await villageWithHeldPhoto();
  await village.setClock('2027-03-02');
  await village.manager.call(correctReading, { params: { id: held.id }, body: { value: 140 } });
  expect(await village.alerts()).toEqual([]);
});

test('water that a held photo billed is not billed again after a month not read', async () => {
  const { village, id } = await villageWithHeldPhoto();
  await village.setClock('2027-04-02');
  expect(await village.read(id, 150, { period: '2027-03' })).toMatchObject({
    previousValue: 140,
    usageM3: 10,
  });
});

test('an implausible one goes to review, and the month is billed as not read', async () => {
  const { village, id, held } = await villageWithHeldPhoto(400);
  await village.setClock('2027-03-02');
  expect((await village.bills(id))[1]).toMatchObject({ basis: 'not_read', total: 5000 });
  expect(await village.alerts()).toContainEqual(
    expect.objectContaining({ readingId: held.id, reviewReasons: ['high_usage'] }),
  );
});

test('one above the final reading of a meter removed since is dropped, and the run still bills the month', async () => {
  const { village, id } = await villageWithHeldPhoto(148);
  await village.setClock('2027-02-10');
  await village.manager.call(addInstallationEvent, {
    params: { id },
    body: { id: crypto.randomUUID(), type: 'meter_replace', date: '2027-02-10', oldMeterFinalReading: 143 },
  });
  await village.setClock('2027-03-02');
  expect((await village.bills(id))[1]).toMatchObject({ basis: 'not_read', total: 5000 });
  expect(await village.alerts()).toMatchObject([{ kind: 'not_read' }]);
  expect((await village.read(id, 7)).usageM3).toBe(15);
});
