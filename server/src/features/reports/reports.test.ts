import { listCustomers } from '@core/api/customers';
import { getDashboard } from '@core/api/dashboard';
import { importCustomers } from '@core/api/import';
import {
  exportBooks,
  exportReport,
  getMyCash,
  getReport,
  listArrears,
  type ReportTable,
} from '@core/api/reports';
import { sum } from '@core/money';
import { randomUUID } from 'node:crypto';
import { buffer, text } from 'node:stream/consumers';
import Papa from 'papaparse';
import { expect, test } from 'vitest';
import yauzl from 'yauzl';
import { scopeOf } from '../../scope';
import { openTestServer } from '../../testing/test-server';
import { Village } from '../../testing/village';
import { receivePayment } from '../payments/receive-payment';
import { booksZip } from './export-books';
import { startExport } from './export-tables';
import { keepSampleBooks } from './sample-books';

const MARCH = { from: '2027-03-01', to: '2027-03-31' };
const YEAR = { from: '2027-01-01', to: '2027-12-31', by: 'month' } as const;

async function open() {
  const server = await openTestServer();
  const village = await Village.open(server.app, { latePenalty: 0 });
  return { server, village, ...(await keepSampleBooks(village)) };
}

const table = (csv: string) =>
  Papa.parse<Record<string, string>>(csv, { header: true, skipEmptyLines: true }).data;
const total = (csv: string, column: string) => sum(table(csv), (row) => Number(row[column]));

test("a month's report has the figures worked out on paper, and agrees with the Dashboard", async () => {
  const { server, village, budi } = await open();
  const scope = await scopeOf(server.services, village.utilityId);
  const payment = {
    id: randomUUID(),
    customerId: budi.id,
    amount: 3000,
    paidAt: await village.now(),
    receivedBy: null,
  };
  await scope!.write((tx) =>
    receivePayment(tx, { ...payment, method: 'qris', gatewayRef: 'R1', wallet: null }),
  );

  const report = await village.manager.call(getReport, { query: MARCH });
  expect(report).toMatchObject({
    billed: 45_000,
    received: 25_000,
    reversals: 15_000,
    adjustments: -4000,
    refunds: 7000,
    byMethod: [
      { method: 'cash', count: 3, amount: 22_000 },
      { method: 'qris', count: 1, amount: 3000 },
      { method: 'ewallet', count: 0, amount: 0 },
    ],
    cashByStaff: [
      { name: 'Pengelola Contoh', amount: 12_000 },
      { name: 'Petugas Contoh', amount: 10_000 },
    ],
    arrears: { oneMonth: 65_000, twoMonths: 52_000, threeOrMore: 26_000, total: 143_000 },
  });
  expect(report.series).toHaveLength(31);
  expect(report.series.filter(({ billed, received }) => billed || received)).toEqual([
    { when: '2027-03-01', billed: 5000, received: 10_000 },
    { when: '2027-03-25', billed: 40_000, received: 27_000 },
    { when: '2027-03-26', billed: 0, received: -12_000 },
  ]);
  expect(await village.manager.call(getDashboard)).toMatchObject({
    billedTotal: 45_000,
    paidTotal: 25_000,
    arrearsTotal: 143_000,
  });
});

test("a year's report, with the opening debts, adds up to the customers' balances", async () => {
  const { server, village } = await open();
  const { series, billed, received, adjustments, refunds } = await village.manager.call(getReport, {
    query: YEAR,
  });
  expect(series.slice(0, 4)).toEqual([
    { when: '2027-01', billed: 105_000, received: 40_000 },
    { when: '2027-02', billed: 65_000, received: 0 },
    { when: '2027-03', billed: 45_000, received: 22_000 },
    { when: '2027-04', billed: 0, received: 0 },
  ]);
  const { items } = await village.manager.call(listCustomers);
  expect(30_000 + billed - received + adjustments + refunds).toBe(sum(items, ({ balance }) => balance));

  const other = await Village.open(server.app, { now: null });
  expect(await other.manager.call(getReport, { query: YEAR })).toMatchObject({
    billed: 0,
    received: 0,
    cashByStaff: [],
    arrears: { total: 0 },
  });
});

test('lists arrears by age, largest first', async () => {
  const { village } = await open();
  const list = async (age: 'total' | 'twoMonths' | 'threeOrMore') =>
    (await village.manager.call(listArrears, { query: { age } })).items.map(({ customerNo, arrears }) => [
      customerNo,
      arrears[age],
    ]);
  expect(await list('total')).toEqual([
    ['0001', 106_000],
    ['0002', 40_000],
  ]);
  expect(await list('twoMonths')).toEqual([
    ['0001', 40_000],
    ['0002', 15_000],
  ]);
  expect(await list('threeOrMore')).toEqual([['0001', 26_000]]);
});

test('tells an officer their own cash, and nothing else', async () => {
  const { village, ani } = await open();
  await village.setClock('2027-03-27');
  await village.pay(ani.id, 6000);
  expect(await village.officer.call(getMyCash)).toMatchObject({
    today: { amount: 6000 },
    thisMonth: { amount: 16_000 },
  });
  expect(await village.manager.call(getMyCash)).toMatchObject({
    today: { amount: 0 },
    thisMonth: { amount: 12_000 },
  });
  expect((await village.officer.refusal(getReport, { query: MARCH })).status).toBe(403);
  expect((await village.officer.refusal(exportBooks)).status).toBe(403);
  expect(
    (await village.manager.refusal(getReport, { query: { from: MARCH.to, to: MARCH.from } })).status,
  ).toBe(400);
});

test("exports add up to the report's figures, and keep text as text", async () => {
  const { village } = await open();
  const csv = async (name: ReportTable, language: 'id' | 'en' = 'id') =>
    String(
      (await village.manager.attempt(exportReport, { query: { ...MARCH, table: name, language } })).bytes,
    );
  expect(total(await csv('payments'), 'Nominal')).toBe(22_000);
  expect(total(await csv('bills', 'en'), 'Billed')).toBe(45_000);
  expect((await csv('summary')).split('\r\n').at(-2)).toBe('Jumlah;45000;22000;-4000;7000');
  expect((await csv('arrears', 'en')).split('\r\n')).toEqual([
    '\uFEFFCustomer No,Name,Address,WhatsApp,Owed 1 Month,Owed 2 Months,Owed 3+ Months,Total',
    '"=""0001""",Contoh Ani,RT 01 Krajan,"=""+6281200000001""",40000,40000,26000,106000',
    `"=""0002""",'=Contoh Budi,RT 01 Krajan,"=""+6281200000002""",25000,15000,0,40000`,
    'Total,,,,65000,55000,26000,146000',
    '',
  ]);
});

test.each(['id', 'en'] as const)(
  'the whole books in %s balance, and their customers can be imported elsewhere',
  async (language) => {
    const { server, village } = await open();
    const zip = await yauzl.fromBufferPromise(
      (await village.manager.attempt(exportBooks, { query: { language } })).bytes,
    );
    const files: string[] = [];
    for await (const entry of zip.eachEntry()) files.push(await text(await zip.openReadStreamPromise(entry)));
    expect(files.map((file) => table(file).length)).toEqual([3, 2, 0, 6, 7, 5, 2]);
    const [customers = '', , , , bills = '', payments = '', entries = ''] = files;
    const [billed, amount] = language === 'id' ? ['Ditagihkan', 'Nominal'] : ['Billed', 'Amount'];
    expect([total(bills, billed), total(payments, amount), total(entries, amount)]).toEqual([
      215_000, 62_000, 3000,
    ]);

    const other = await Village.open(server.app, { now: null });
    await other.manager.call(importCustomers, { file: Buffer.from(customers) });
    expect((await other.manager.call(listCustomers, { query: { q: 'budi' } })).items).toMatchObject([
      {
        customerNo: '0002',
        name: '=Contoh Budi',
        whatsapp: '+6281200000002',
        initialReading: 140,
        balance: 40_000,
      },
    ]);
  },
);

test('a failure part-way breaks the download of the books, so that a part cannot pass for the whole', async () => {
  const { server, village } = await open();
  const job = await startExport((await scopeOf(server.services, village.utilityId))!, 'id');
  const staff = () => {
    throw new Error('failed at the readings');
  };
  await expect(buffer(booksZip({ ...job, staff }))).rejects.toThrow('failed at the readings');
});
