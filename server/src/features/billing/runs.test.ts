import { listBills } from '@core/api/bills';
import { getRun, listRuns, startRun } from '@core/api/runs';
import { expect, test } from 'vitest';
import { scopeOf } from '../../scope';
import { openVillage } from '../../testing/open-village';
import { addCustomers } from '../customers/save-customers';
import { settleCustomer } from '../ledger/settle-customer';
import { runMonth } from './run-month';

const january = { body: { period: '2027-01' } };
const rowsOf = (server, table) => server.services.database.unscoped.selectFrom(table).selectAll().execute();
const billMessages = async (server) =>
  (await rowsOf(server, 'messages')).filter(({ kind }) => kind === 'bill');

/** Moves the clock as if the server were down: no job runs. */
const skipTo = (server, now) => server.services.standIns.clock.set(new Date(now));

async function addMany(server, village, count) {
  const scope = await scopeOf(server.services, village.utilityId);
  const forms = Array.from({ length: count }, (_, index) => ({
    id: crypto.randomUUID(),
    customerNo: `B${index}`,
    name: 'Contoh',
    address: '',
    meterNo: '',
    tariffId: village.tariffId,
    initialReading: 0,
  }));
  await scope.write((tx) => addCustomers(tx, forms));
  return scope;
}

test('at 00:05 on the 1st, three active customers get a bill and a message each, once', async () => {
  const { server, village } = await openVillage();
  await village.addCustomer();
  await village.addCustomer();
  await village.addCustomer({ status: 'inactive' });
  await village.setClock('2027-02-01T00:04:00+07:00');
  expect(await rowsOf(server, 'bills')).toEqual([]);
  await village.setClock('2027-02-01T00:05:00+07:00');
  expect(await village.manager.call(startRun, january)).toMatchObject({
    status: 'done',
    billCount: 3,
    customersDone: 3,
    isMissed: false,
  });
  await village.setClock('2027-02-01T00:06:00+07:00');
  expect([(await rowsOf(server, 'bills')).length, (await billMessages(server)).length]).toEqual([3, 3]);
});

test.each([
  ['Asia/Jakarta', '17'],
  ['Asia/Makassar', '16'],
  ['Asia/Jayapura', '15'],
])('in %s the run is due at %s:05 UTC on the 31st', async (timezone, hour) => {
  const { village, id } = await openVillage({ timezone });
  await village.setClock(`2027-01-31T${hour}:04:00Z`);
  expect(await village.bills(id)).toHaveLength(0);
  await village.setClock(`2027-01-31T${hour}:05:00Z`);
  expect(await village.bills(id)).toHaveLength(1);
});

test("the month's bill is sent again to those who still owe, and to no one else", async () => {
  const { server, village, id } = await openVillage();
  const paid = await village.addCustomer();
  await village.addCustomer({ openingBalance: -20_000 });
  for (const customerId of [id, paid.id]) await village.read(customerId, 135);
  await village.pay(paid.id, 40_000);
  await village.setClock('2027-02-01');
  expect((await billMessages(server)).map((message) => message.customerId).sort()).toEqual(
    [id, id, paid.id].sort(),
  );
});

test('after downtime the missed months are made up, oldest first, but none before a customer was added', async () => {
  const { village, id } = await openVillage({ firstPeriod: '2026-11' });
  await village.setClock('2027-04-15');
  const late = await village.addCustomer();
  await village.setClock('2027-05-02');
  expect((await village.bills(id)).map((bill) => [bill.period, bill.total])).toEqual([
    ['2027-01', 5000],
    ['2027-02', 10_000],
    ['2027-03', 15_000],
    ['2027-04', 20_000],
  ]);
  expect((await village.bills(late.id)).map((bill) => bill.period)).toEqual(['2027-04']);
  const runs = await village.manager.call(listRuns);
  expect(runs.items.map((run) => run.billCount)).toEqual([2, 1, 1, 1, 0, 0]);
  expect(runs.upcoming).toMatchObject({ period: '2027-05', status: 'scheduled', isMissed: false });
});

test('nothing is billed before the first month', async () => {
  const { village, id } = await openVillage({ firstPeriod: '2027-03' });
  await village.setClock('2027-04-02');
  expect((await village.bills(id)).map((bill) => bill.period)).toEqual(['2027-03']);
});

test("if January's run has not reached a customer when February is confirmed, January is billed first", async () => {
  const { server, village, id } = await openVillage();
  skipTo(server, '2027-02-02T03:00:00Z');
  await village.read(id, 135);
  await village.setClock('2027-02-03');
  expect(await village.bills(id)).toMatchObject([
    { period: '2027-01', basis: 'not_read', total: 5000 },
    { period: '2027-02', coversFrom: '2027-01', total: 45_000 },
  ]);
});

test('a manager runs a missed month, and never an open one', async () => {
  const { server, village } = await openVillage();
  expect(await village.manager.refusal(startRun, january)).toMatchObject({
    status: 422,
    code: 'period_open',
  });
  skipTo(server, '2027-02-02T03:00:00Z');
  expect((await village.manager.call(listRuns)).items).toMatchObject([{ period: '2027-01', isMissed: true }]);
  expect(await village.officer.refusal(startRun, january)).toMatchObject({ status: 403 });
  expect(await village.manager.call(startRun, january)).toMatchObject({ status: 'done', billCount: 1 });
});

test('a stopped run resumes where it was, and two at once issue each bill once', async () => {
  const { server, village } = await openVillage();
  const scope = await addMany(server, village, 1200);
  skipTo(server, '2027-02-02T03:00:00Z');
  const stopper = new AbortController();
  const stopsAfterOneChunk = { ...scope, write: (work) => scope.write(work).finally(() => stopper.abort()) };
  await runMonth(stopsAfterOneChunk, '2027-01', { log: server.services.log, stopping: stopper.signal });
  const partway = await village.manager.call(getRun, { params: { period: '2027-01' } });
  expect(partway).toMatchObject({
    status: 'running',
    customersTotal: 1201,
    billCount: partway.customersDone,
  });
  expect(partway.customersDone).toBeLessThan(1201);

  const runs = await Promise.all([
    village.manager.call(startRun, january),
    village.manager.call(startRun, january),
  ]);
  expect(runs).toMatchObject(Array(2).fill({ status: 'done', billCount: 1201, customersDone: 1201 }));
  expect(await billMessages(server)).toHaveLength(1);
});

test("one customer's error does not stop the others, and running again bills only that one", async () => {
  const { server, village, id } = await openVillage();
  const scope = await addMany(server, village, 40);
  const { account } = (await rowsOf(server, 'standings')).find((row) => row.customerId === id);
  const setAccount = (text) =>
    scope.db.updateTable('standings').set({ account: text }).where('customerId', '=', id).execute();
  await setAccount('damaged');
  server.services.log.level = 'silent';
  await village.setClock('2027-02-02');
  expect(await village.manager.call(getRun, { params: { period: '2027-01' } })).toMatchObject({
    status: 'error',
    billCount: 40,
    isMissed: true,
    failures: [{ customer: { id } }],
  });
  expect((await village.alerts())[0]).toMatchObject({ kind: 'run_error', period: '2027-01' });

  await setAccount(account);
  expect(await village.manager.call(startRun, january)).toMatchObject({ status: 'done', billCount: 41 });
  expect((await village.alerts()).map((alert) => alert.kind)).not.toContain('run_error');
});

test("what the run saves is what replaying each customer's whole ledger gives", async () => {
  const { server, village, id } = await openVillage({ latePenalty: 5000 }, { openingBalance: 12_000 });
  await village.read(id, 135);
  await village.pay(id, 20_000);
  for (const day of ['2027-03-01', '2027-04-01', '2027-05-01']) await village.setClock(day);
  const stored = async () => [
    (await rowsOf(server, 'standings')).map((row) => JSON.parse(row.account)),
    await village.bills(id),
  ];
  const afterRuns = await stored();
  await (await scopeOf(server.services, village.utilityId)).write((tx) => settleCustomer(tx, id));
  expect(await stored()).toEqual(afterRuns);
  expect((await village.manager.call(listBills, { query: { period: '2027-04' } })).items).toMatchObject([
    { penaltyAmount: 5000 },
  ]);
});
