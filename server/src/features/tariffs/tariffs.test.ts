import { createTariff, listTariffs, updateTariff } from '@core/api/tariffs';
import { expect, test } from 'vitest';
import { openVillage } from '../../testing/open-village';
import { HOUSEHOLD } from '../../testing/village';

const blocksUpTo = (...ends) => ends.map((upToM3) => ({ upToM3, pricePerM3: 1000 }));

test('a bad tariff gets a message that names the field, and changes nothing', async () => {
  const { village } = await openVillage();
  for (const [change, field, problem] of [
    [{ blocks: blocksUpTo(20, 10, null) }, 'blocks.1.upToM3', 'blocks_not_ascending'],
    [{ blocks: blocksUpTo(10, 10, null) }, 'blocks.1.upToM3', 'blocks_not_ascending'],
    [{ blocks: blocksUpTo(1, 2, 3, 4, 5, null) }, 'blocks', 'too_many_blocks'],
    [{ blocks: blocksUpTo(10, 20) }, 'blocks.1.upToM3', 'last_block_not_open'],
    [{ blocks: blocksUpTo(null, null) }, 'blocks.0.upToM3', 'last_block_not_open'],
    [{ blocks: [] }, 'blocks', 'required'],
    [{ blocks: [{ upToM3: null, pricePerM3: 2000.5 }] }, 'blocks.0.pricePerM3', 'not_whole'],
    [{ adminFee: -1 }, 'adminFee', 'too_small'],
    [{ adminFee: 2 ** 53 }, 'adminFee', 'too_big'],
    [{ name: ' ' }, 'name', 'required'],
  ]) {
    const expected = { status: 400, field, problem, message: expect.stringContaining(field) };
    const body = { id: crypto.randomUUID(), ...HOUSEHOLD, ...change };
    expect(await village.manager.refusal(createTariff, { body })).toMatchObject(expected);
    expect(
      await village.manager.refusal(updateTariff, { params: { id: village.tariffId }, body: change }),
    ).toMatchObject(expected);
  }
  expect((await village.officer.call(listTariffs)).items).toMatchObject([HOUSEHOLD]);
});

test('an edit takes any subset of the fields', async () => {
  const { village } = await openVillage();
  const params = { id: village.tariffId };
  expect(await village.manager.call(updateTariff, { params, body: {} })).toMatchObject({
    ...HOUSEHOLD,
    active: true,
  });
  expect(await village.manager.call(updateTariff, { params, body: { adminFee: 0 } })).toMatchObject({
    ...HOUSEHOLD,
    adminFee: 0,
  });
  expect(await village.officer.refusal(updateTariff, { params, body: { adminFee: 1 } })).toMatchObject({
    status: 403,
  });
});
