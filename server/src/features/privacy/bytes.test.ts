import { eraseCustomer } from '@core/api/privacy';
import { getReport } from '@core/api/reports';
import fc from 'fast-check';
import { sql } from 'kysely';
import { randomUUID } from 'node:crypto';
import { utimes, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { expect, test } from 'vitest';
import { scopeOf } from '../../scope';
import { filesIn, marksStored, storedBytes } from '../../testing/data-bytes';
import { markedResident } from '../../testing/marked-resident';
import { openVillage } from '../../testing/open-village';
import { openTestServer } from '../../testing/test-server';
import { addCustomers } from '../customers/save-customers';
import { erase } from './erasures';
import { finishErasures } from './finish-erasures';

const onSqlite = !process.env.TEST_DATABASE_URL;
const photosIn = (folder: string) => filesIn(join(folder, 'photos'));

test('erasing leaves no mark in the data folder, also after a restart, and the totals stand', async () => {
  const { server, village, id: neighbour } = await openVillage();
  await village.read(neighbour, 135, {
    source: 'officer',
    photoKey: await village.photo(135, 0.99, neighbour),
  });
  const { id, marks } = await markedResident(server, village);
  const planted = [...marks.contact, ...marks.records, ...marks.identity];
  const totals = async () => {
    const { cashByOfficer, ...report } = await village.manager.call(getReport, {
      query: { from: '2027-01-01', to: '2027-03-31' },
    });
    return report;
  };
  const before = await totals();
  expect(await marksStored(server, planted)).toEqual(planted);
  expect(await photosIn(server.env.DATA_DIR)).toHaveLength(6);

  await village.manager.call(eraseCustomer, { params: { id } });

  expect(await marksStored(server, [...planted, ...marks.earlier])).toEqual([]);
  expect(await photosIn(server.env.DATA_DIR)).toHaveLength(1);
  expect(await marksStored(server, ['Contoh 0001', '+6281200000001'])).toHaveLength(2);
  expect(await totals()).toEqual(before);
  expect(await village.bills(id)).toHaveLength(2);

  await server.close();
  expect(await marksStored(await openTestServer(server.env), [...planted, ...marks.earlier])).toEqual([]);
});

test('a resident who keeps their water loses number, photos and messages, and nothing else', async () => {
  const { server, village } = await openVillage();
  const { id, marks } = await markedResident(server, village);
  await village.manager.call(eraseCustomer, { params: { id }, body: { keepSupplying: true } });

  expect(await marksStored(server, marks.contact)).toEqual([]);
  expect(await photosIn(server.env.DATA_DIR)).toEqual([]);
  expect(await marksStored(server, marks.identity)).toEqual(marks.identity);
  expect((await village.read(id, 151)).state).toBe('confirmed');
  expect(await village.balance(id)).toBe(40_000);
});

test('a kept debt keeps name, address and customer number only, until it is paid', async () => {
  const { server, village } = await openVillage();
  const { id, marks } = await markedResident(server, village);
  await village.read(id, 151);
  await village.manager.call(eraseCustomer, { params: { id }, body: { debt: 'keep' } });
  expect(await marksStored(server, [...marks.contact, ...marks.records, ...marks.identity])).toEqual(
    marks.identity,
  );

  await village.pay(id, 39_000);
  await server.services.jobs.drain('erasures');
  expect(await marksStored(server, marks.identity)).toEqual(marks.identity);
  await village.pay(id, 1000);
  await server.services.jobs.drain('erasures');
  expect(await marksStored(server, marks.identity)).toEqual([]);
});

test('an erasure that fails half-way changes nothing', async () => {
  const { server, village } = await openVillage();
  const { id, marks } = await markedResident(server, village);
  const planted = [...marks.contact, ...marks.records, ...marks.identity];
  server.services.log.level = 'silent';
  await sql`alter table erasures add column blocker integer check (blocker is not null)`.execute(
    server.services.database.unscoped,
  );
  expect(await village.manager.refusal(eraseCustomer, { params: { id } })).toMatchObject({ status: 500 });
  await server.services.jobs.drain('erasures');
  expect(await marksStored(server, planted)).toEqual(planted);
  expect(await photosIn(server.env.DATA_DIR)).toHaveLength(5);
});

test('the next start finishes an erasure that a crash cut short, and clears the files that it left', async () => {
  const { server, village } = await openVillage();
  const { id, marks } = await markedResident(server, village);
  const { DATA_DIR } = server.env;
  await (await scopeOf(server.services, village.utilityId))!.write((tx) => erase(tx, 'customer', id));
  await writeFile(join(DATA_DIR, 'photos', village.utilityId, `${randomUUID()}.jpg`), 'Zqstray');
  await writeFile(join(DATA_DIR, 'uploads', 'abandoned.csv'), 'Zqupload');
  await utimes(join(DATA_DIR, 'uploads', 'abandoned.csv'), 1000, 1000);
  await server.close();
  expect(await photosIn(DATA_DIR)).toHaveLength(6);

  const restarted = await openTestServer(server.env);
  await restarted.services.jobs.drain('erasures', 'retention');
  expect(await photosIn(DATA_DIR)).toEqual([]);
  expect(await marksStored(restarted, [...Object.values(marks).flat(), 'Zqstray', 'Zqupload'])).toEqual([]);
  expect(await marksStored(restarted, [`"subjectId":"${id}","erasedAt"`])).toHaveLength(1);
});

test('of thousands of customers, no erased one is left in a page that was rebalanced', async () => {
  const { server, village } = await openVillage();
  const { database } = server.services;
  const scope = (await scopeOf(server.services, village.utilityId))!;
  const padding = fc.string({
    unit: fc.constantFrom(...'abcdefgh'),
    minLength: 3,
    maxLength: 100,
    size: 'max',
  });
  const people = fc
    .sample(fc.tuple(fc.uuid(), padding, padding, fc.boolean()), { numRuns: 3000, seed: 6 })
    .map(([id, name, address, isErased], index) => ({
      id,
      name,
      address,
      isErased,
      mark: `zq${10_000 + index}x`,
    }));
  const forms = people.map(({ id, name, address, mark }, index) => ({
    id,
    name: `${name}${mark}`,
    address: `${address}${mark}`,
    customerNo: `${address.slice(0, 9)}${mark}`,
    meterNo: mark,
    whatsapp: `+62813000${10_000 + index}`,
    tariffId: village.tariffId,
    initialReading: 0,
  }));
  await scope.write((tx) => addCustomers(tx, forms));
  // Rows that grow and shrink are what makes SQLite rebalance its pages.
  await scope.write(async ({ db }) => {
    for (const { id, name, address, mark } of people) {
      const moved = { searchText: `${address}${mark}`, address: `${name}${mark}${name}` };
      await db.updateTable('customers').set(moved).where('id', '=', id).execute();
    }
  });
  const erased = people.filter(({ isErased }) => isErased).slice(0, onSqlite ? 600 : 100);
  await scope.write(async (tx) => {
    for (const { id } of erased) await erase(tx, 'customer', id);
  });
  const survivors = async () => {
    const found = new Set((await storedBytes(server)).match(/zq\d{5}x/g));
    return { erased: erased.filter(({ mark }) => found.has(mark)).length, all: found.size };
  };

  if (onSqlite) {
    // SQLite's own measures are not enough, or this test would prove nothing.
    await sql`pragma wal_checkpoint(truncate)`.execute(database.unscoped);
    expect((await survivors()).erased).toBeGreaterThan(0);
  }
  // Other work goes on meanwhile.
  await Promise.all([finishErasures(server.services), village.addCustomer(), village.addCustomer()]);
  // Pages that were in the cache are written again.
  await scope.write(({ db }) => db.updateTable('customers').set({ status: 'disconnected' }).execute());
  expect(await survivors()).toEqual({ erased: 0, all: people.length - erased.length });
  if (onSqlite) {
    const { rows } = await sql`pragma integrity_check`.execute(database.unscoped);
    expect(rows).toEqual([{ integrity_check: 'ok' }]);
  }
});
