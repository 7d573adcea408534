import { getMe } from '@core/api/accounts';
import { getCustomer, listCustomers } from '@core/api/customers';
import { closeUtility, deleteCustomer, deleteMyData, eraseCustomer } from '@core/api/privacy';
import { getPhoto } from '@core/api/readings';
import { getRound } from '@core/api/round';
import { appendFile, copyFile, mkdtemp, readFile, rm, stat, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { expect, onTestFinished, test } from 'vitest';
import { readSettings } from '../settings';
import { Client } from '../testing/client';
import { allRows, filesIn, marksStored } from '../testing/data-bytes';
import { markedResident } from '../testing/marked-resident';
import { openVillage } from '../testing/open-village';
import { Phone } from '../testing/residents';
import { emptyStorage, openTestServer } from '../testing/test-server';
import { signIn } from '../testing/village';
import { backUp } from './back-up';
import { restore } from './restore';

async function backupOf(env: Record<string, string>) {
  const parent = await mkdtemp(join(tmpdir(), 'water-backup-'));
  onTestFinished(() => rm(parent, { recursive: true, force: true }));
  await backUp(readSettings(env), join(parent, 'backup'));
  return join(parent, 'backup');
}

test('a backup made while the server works restores the books and photos elsewhere', async () => {
  const { server, village, id } = await openVillage();
  const photoKey = await village.photo(135, 0.99, id);
  await village.read(id, 135, { source: 'officer', photoKey });
  const photo = await village.manager.attempt(getPhoto, { params: { photoKey } });
  const [backup] = await Promise.all([
    backupOf(server.env),
    village.addCustomer(),
    village.photo(null, null),
  ]);
  await village.pay(id, 1000);
  const { mark } = await village.officer.call(getRound);
  expect((await stat(backup)).mode & 0o777).toBe(0o700);

  const elsewhere = await emptyStorage();
  expect(await restore(readSettings(elsewhere), backup)).toMatchObject({
    erasuresRepeated: 0,
    withoutManager: [],
  });
  const { app } = await openTestServer(elsewhere);
  expect(await new Client(app, village.manager.token).refusal(getMe)).toMatchObject({ status: 401 });
  const manager = await signIn(app, village.managerEmail);
  expect(await manager.call(getCustomer, { params: { id } })).toMatchObject({
    name: 'Contoh 0001',
    balance: 40_000,
  });
  expect((await manager.attempt(getPhoto, { params: { photoKey } })).bytes).toEqual(photo.bytes);
  expect(await manager.call(getRound, { query: { since: mark! } })).toMatchObject({ isWhole: true });
});

test('restoring an older backup repeats every kind of erasure made since', async () => {
  const { server, village, id: debtor } = await openVillage({}, { name: 'Zqdebtor' });
  const { manager } = village;
  const { id, marks } = await markedResident(server, village);
  const mistake = await village.addCustomer({ name: 'Zqmistake' });
  const stays = await village.addCustomer({ name: 'Tetap', whatsapp: '081355500011' });
  const loner = await signIn(server.app, 'zqloner@contoh.example');
  const backup = await backupOf(server.env);
  const { bills, payments } = await allRows(server);

  await manager.call(eraseCustomer, { params: { id } });
  await manager.call(eraseCustomer, { params: { id: debtor }, body: { debt: 'write_off' } });
  await manager.call(eraseCustomer, { params: stays, body: { keepSupplying: true } });
  await manager.call(deleteCustomer, { params: mistake });
  await manager.call(deleteCustomer, { params: await village.addCustomer() });
  for (const user of [village.officer, loner]) await user.call(deleteMyData);
  await server.close();

  // Twice, since the log must outlive a restore.
  for (let turn = 0; turn < 2; turn++) {
    expect(await restore(readSettings(server.env), backup, { overwrite: true })).toMatchObject({
      erasuresRepeated: 5,
    });
  }
  const restored = await openTestServer(server.env);
  const others = ['Zqdebtor', 'Zqmistake', '81355500011', 'zqloner', village.officerEmail];
  expect(await marksStored(restored, [...Object.values(marks).flat(), ...others])).toEqual([]);
  expect(await filesIn(join(server.env.DATA_DIR, 'photos'))).toEqual([]);
  const charges = (rows: Record<string, unknown>[]) => rows.map((row) => row.charge ?? row.amount).sort();
  const after = await allRows(restored);
  expect([charges(after.bills), charges(after.payments)]).toEqual([charges(bills), charges(payments)]);
  const { items } = await (await signIn(restored.app, village.managerEmail)).call(listCustomers);
  expect(items.filter((item) => item.name || item.balance)).toMatchObject([
    { name: 'Tetap', status: 'active' },
  ]);
});

test('a stranger who asked for deletion does not come back with a restore', async () => {
  const { server, village } = await openVillage();
  const stranger = new Phone(village, '+6281377700099');
  await stranger.photograph(135);
  await server.services.jobs.idle();
  const backup = await backupOf(server.env);
  await stranger.write('HAPUS DATA');
  await server.services.jobs.idle();
  await server.close();
  expect(await restore(readSettings(server.env), backup, { overwrite: true })).toMatchObject({
    erasuresRepeated: 1,
  });
  expect(await marksStored(await openTestServer(server.env), ['81377700099'])).toEqual([]);
  expect(await filesIn(join(server.env.DATA_DIR, 'photos'))).toEqual([]);
});

test('a closed utility stays closed', async () => {
  const { server, village } = await openVillage();
  const backup = await backupOf(server.env);
  await village.manager.call(closeUtility, { body: { confirmName: 'Tirta Contoh' } });
  await server.close();
  expect(await restore(readSettings(server.env), backup, { overwrite: true })).toMatchObject({
    withoutManager: [],
  });
  expect(await marksStored(await openTestServer(server.env), ['Contoh 0001', village.managerEmail])).toEqual(
    [],
  );
});

test('a backup from before a hand-over can be given its new manager', async () => {
  const { server, village } = await openVillage();
  const backup = await backupOf(server.env);
  const manager = 'penerus@contoh.example';
  await village.addStaff('manager', manager);
  await village.manager.call(deleteMyData);
  await server.close();
  const settings = readSettings(server.env);
  expect((await restore(settings, backup, { overwrite: true })).withoutManager).toEqual(['Tirta Contoh']);
  expect((await restore(settings, backup, { overwrite: true, manager })).withoutManager).toEqual([]);
  const me = await (await signIn((await openTestServer(server.env)).app, manager)).call(getMe);
  expect(me.user).toMatchObject({ role: 'manager', utilityId: village.utilityId });
});

test('with the disk lost, restore asks for the erasure log, and a fresh one does not pass for it', async () => {
  const { server, village, id } = await openVillage();
  const older = await backupOf(server.env);
  await village.manager.call(eraseCustomer, { params: { id } });
  const newer = await backupOf(server.env);
  await server.close();
  await rm(server.env.DATA_DIR, { recursive: true });

  const newDisk = await emptyStorage();
  await (await openTestServer(newDisk)).close();
  const settings = readSettings(newDisk);
  await expect(restore(settings, older, { overwrite: true })).rejects.toThrow('--without-erasure-log');
  await copyFile(join(newer, 'erasures.log'), join(newDisk.DATA_DIR, 'erasures.log'));
  await appendFile(join(newDisk.DATA_DIR, 'erasures.log'), '\n{"id":"cut sho');
  expect(await restore(settings, older, { overwrite: true })).toMatchObject({ erasuresRepeated: 1 });

  const unaware = readSettings(await emptyStorage());
  expect(await restore(unaware, older, { withoutErasureLog: true })).toMatchObject({ erasuresRepeated: 0 });
});

test('a log that is moved elsewhere gets the earlier erasures too, as ids and dates only', async () => {
  const { server, village, id } = await openVillage();
  await village.manager.call(eraseCustomer, { params: { id } });
  await server.close();
  const ERASURE_LOG = join((await emptyStorage()).DATA_DIR, 'kept.log');
  await openTestServer({ ...server.env, ERASURE_LOG });
  const [erasure] = (await readFile(ERASURE_LOG, 'utf8')).trim().split('\n');
  expect(JSON.parse(erasure)).toEqual({
    id: expect.any(String),
    kind: 'customer',
    utilityId: village.utilityId,
    subjectId: id,
    erasedAt: expect.stringContaining('2027-01-25'),
  });
});

test('restore refuses a running server, data in place and any damage, and changes nothing', async () => {
  const { server, village, id } = await openVillage();
  await village.photo(null, null, id);
  const backup = await backupOf(server.env);
  await village.addCustomer({ name: 'Sesudahnya' });
  const settings = readSettings(server.env);
  await expect(restore(settings, backup, { overwrite: true })).rejects.toThrow(
    'A server or a backup is using',
  );
  await server.close();
  await expect(restore(settings, backup)).rejects.toThrow('--overwrite');

  for (const path of await filesIn(backup)) {
    const whole = await readFile(path);
    const flipped = Buffer.from(whole);
    flipped[whole.length >> 1] ^= 1;
    for (const damaged of [flipped, whole.subarray(0, whole.length >> 1), null]) {
      await (damaged ? writeFile(path, damaged) : rm(path));
      await expect(restore(settings, backup, { overwrite: true }), path).rejects.toThrow('is damaged');
    }
    await writeFile(path, whole);
  }
  expect(await marksStored(await openTestServer(server.env), ['Sesudahnya'])).toHaveLength(1);
});

test('a server does not start on a restore that was cut short', async () => {
  const storage = await emptyStorage();
  await writeFile(join(storage.DATA_DIR, 'restore-unfinished'), '');
  await expect(openTestServer(storage)).rejects.toThrow('has not finished');
});

test('backup refuses a folder that is in use or inside the data, and data that is not there', async () => {
  const { server } = await openVillage();
  const settings = readSettings(server.env);
  const backup = await backupOf(server.env);
  await expect(backUp(settings, backup)).rejects.toThrow('is not empty');
  await expect(backUp(settings, join(settings.DATA_DIR, 'backup'))).rejects.toThrow('outside DATA_DIR');
  await expect(backupOf(await emptyStorage())).rejects.toThrow('nothing whole to back up');
});
