import { sql } from 'kysely';
import { expect, test } from 'vitest';
import { scopeOf } from '../scope';
import { openVillage } from '../testing/open-village';
import { Village } from '../testing/village';

async function twoVillages() {
  const { server, village, id } = await openVillage();
  const other = await Village.open(server.app);
  const stranger = await other.addCustomer({ name: 'Contoh Desa Lain' });
  return {
    scope: await scopeOf(server.services, village.utilityId),
    village,
    id,
    other,
    strangerId: stranger.id,
  };
}

test('a query that names no utility still sees only its own, through joins, subqueries and OR', async () => {
  const { scope, village, id, strangerId } = await twoVillages();
  const { db } = scope;
  expect(await db.selectFrom('customers').select('id').execute()).toEqual([{ id }]);
  expect(await db.selectFrom('utilities').select('id').execute()).toEqual([{ id: village.utilityId }]);
  expect(
    await db
      .selectFrom('customers as c')
      .select('c.id')
      .where(sql`c.id = ${strangerId} or 1 = 1`)
      .execute(),
  ).toEqual([{ id }]);
  expect(
    await db
      .selectFrom('tariffs')
      .leftJoin('customers', (join) => join.on('customers.id', '=', strangerId))
      .select('customers.id')
      .execute(),
  ).toEqual([{ id: null }]);
  const counted = db
    .selectFrom('tariffs')
    .select((eb) => eb.selectFrom('customers').select(eb.fn.countAll().as('n')).as('n'));
  expect(await counted.execute()).toEqual([{ n: 1 }]);
});

test("no update, delete or upsert reaches another utility's rows", async () => {
  const { scope, other, strangerId } = await twoVillages();
  await scope.write(async (tx) => {
    await tx.db.updateTable('standings').set({ balance: 9 }).execute();
    await tx.db.deleteFrom('meters').execute();
    const row = { customerId: strangerId, revision: 0, balance: 9, flaggedBillId: null, account: '{}' };
    await tx.insertMany('standings', [row], { key: 'customerId', action: 'replace' });
    await tx.db
      .insertInto('standings')
      .values(row)
      .onConflict((clash) => clash.column('customerId').doUpdateSet(row))
      .execute();
  });
  expect(await other.balance(strangerId)).toBe(0);
});

test('an insert cannot choose its utility', async () => {
  const { scope, other } = await twoVillages();
  const insert = scope.db.insertInto('requests').values({ id: 'x', utilityId: other.utilityId });
  await expect(insert.execute()).rejects.toThrow(/sets utilityId itself/);
});
