import { addInstallationEvent, listCustomers, updateCustomer } from '@core/api/customers';
import { getImportTemplate, importCustomers, ImportRefusal } from '@core/api/import';
import { createTariff } from '@core/api/tariffs';
import { randomUUID } from 'node:crypto';
import { expect, test } from 'vitest';
import { openTestServer } from '../../testing/test-server';
import { HOUSEHOLD, Village } from '../../testing/village';
import { sampleWorkbook } from './file/sample-workbook';

const HEADER = 'Kode;Nama;Alamat;HP;No Meter;Gol;Stand Awal;Stand Akhir;Hutang';
const csv = (...lines: string[]) => Buffer.from([HEADER, ...lines].join('\n'));
const ANI = '007;Contoh Ani;Lor;0857-0000-1111;A-7;rumah tangga;105;120;Rp 15.000,-';
const BUDI = '008;Contoh Budi;Kidul;-;A-8;RUMAH-TANGGA;0;9;-';

async function open() {
  const server = await openTestServer();
  const village = await Village.open(server.app);
  const all = async () =>
    (await village.manager.call(listCustomers)).items.sort((a, b) =>
      a.customerNo.localeCompare(b.customerNo),
    );
  const send = (file: Buffer, fields = {}) => village.manager.call(importCustomers, { file, fields });
  return { server, village, all, send };
}

test('previews without saving, then saves customers who are billed from their end reading', async () => {
  const { village, all, send } = await open();
  const preview = await village.manager.call(importCustomers, {
    query: { preview: '1' },
    file: csv(ANI, BUDI),
  });
  expect(preview).toMatchObject({ created: 2, mended: 0, kept: 0, totalDebt: 15000, firstPeriod: '2027-01' });
  expect(preview.columns[7]).toEqual({
    letter: 'H',
    heading: 'Stand Akhir',
    field: 'initialReading',
    example: '120',
  });
  expect(await all()).toEqual([]);

  expect(await send(csv(ANI, BUDI))).toEqual(preview);
  const [ani, budi] = await all();
  expect(ani).toMatchObject({
    customerNo: '007',
    whatsapp: '+6285700001111',
    tariffId: village.tariffId,
    balance: 15000,
  });
  expect(budi).toMatchObject({ whatsapp: '', initialReading: 9, status: 'active', balance: 0 });
  await village.read(ani!.id, 135);
  expect(await village.bills(ani!.id)).toMatchObject([{ usageM3: 15, arrearsAmount: 15000, total: 55000 }]);
});

test('saves nothing when any row is wrong, and names every problem in order', async () => {
  const { village, all } = await open();
  const file = csv(
    ANI,
    '008;Contoh;;;;Niaga;0;5;0',
    '009;Contoh;;6.28E+12;;rumah tangga;0;5;0',
    '007;Contoh;;;;rumah tangga;0;5;0',
    '010;Contoh;;;;rumah tangga;0;123456;0',
    `011;${'x'.repeat(121)};;;;rumah tangga;0;5;9000000000000`,
    '012;Contoh;;;;;0;5;0',
  );
  const refusal = await village.manager.refusal(importCustomers, { file });
  expect(refusal).toMatchObject({ status: 422, code: 'list_has_problems' });
  expect(ImportRefusal.parse(refusal).rows.map(({ row, column, code }) => [row, column, code])).toEqual([
    [3, 'Gol', 'unknown_tariff'],
    [4, 'HP', 'scientific_number'],
    [5, 'Kode', 'repeated_number'],
    [6, 'Stand Akhir', 'reading_too_long'],
    [7, 'Nama', 'too_long'],
    [7, 'Hutang', 'out_of_range'],
    [8, 'Gol', 'no_tariff'],
  ]);
  expect(await all()).toEqual([]);
});

test('gives the chosen tariff only to rows that name none, and only one of its own', async () => {
  const { server, village, all, send } = await open();
  const tariffId = randomUUID();
  await village.manager.call(createTariff, { body: { ...HOUSEHOLD, id: tariffId, name: 'Sosial' } });
  const file = csv(ANI, '008;Contoh;;;;;0;5;0');
  const other = await Village.open(server.app);
  expect(
    await village.manager.refusal(importCustomers, { file, fields: { tariffId: other.tariffId } }),
  ).toMatchObject({ status: 404 });
  await send(file, { tariffId });
  expect((await all()).map((customer) => customer.tariffId)).toEqual([village.tariffId, tariffId]);
  expect((await other.manager.call(listCustomers)).items).toEqual([]);
});

test('importing again adds no one twice, and mends only those with no reading, bill or payment', async () => {
  const { village, all, send } = await open();
  const citra = '009;Contoh Citra;Lor;;A-9;rumah tangga;0;50;20000';
  await Promise.all([send(csv(ANI, BUDI, citra)), send(csv(ANI, BUDI, citra))]);
  expect(await send(csv(ANI, BUDI, citra))).toMatchObject({ created: 0, mended: 0, kept: 3 });
  const [ani, , paid] = await all();
  await village.read(ani!.id, 135);
  await village.pay(paid!.id, 5000);

  const mended = csv(
    '007;Contoh Lain;Lor;;A-7;rumah tangga;0;1;0',
    '008;Contoh Budi;Kidul;;A-8;rumah tangga;0;90;7000',
    '009;Contoh Citra;Lor;;A-9;rumah tangga;0;51;0',
    '010;Contoh Dedi;Lor;;A-10;rumah tangga;0;0;0',
  );
  expect(await send(mended)).toMatchObject({
    created: 1,
    mended: 1,
    kept: 2,
    notices: [{ code: 'name_differs', row: 2, value: 'Contoh Ani' }],
  });
  expect((await all()).map(({ name, initialReading, balance }) => [name, initialReading, balance])).toEqual([
    ['Contoh Ani', 120, 55000],
    ['Contoh Budi', 90, 7000],
    ['Contoh Citra', 50, 15000],
    ['Contoh Dedi', 0, 0],
  ]);
});

test('a mended customer is billed from the mended reading, or from their new meter if it was replaced', async () => {
  const { village, all, send } = await open();
  await send(csv(ANI, BUDI));
  const [ani, budi] = await all();
  const event = {
    id: randomUUID(),
    type: 'meter_replace',
    date: '2027-01-24',
    meterStartReading: 2,
  } as const;
  await village.manager.call(addInstallationEvent, { params: { id: budi!.id }, body: event });
  await send(csv('007;Contoh Ani;Lor;;A-7;;0;200;0', '008;Contoh Budi;Kidul;;A-8;;0;90;0'));
  await village.read(ani!.id, 215);
  await village.read(budi!.id, 12);
  expect([await village.balance(ani!.id), await village.balance(budi!.id)]).toEqual([40_000, 25_000]);
});

test('knows a customer whose number lost its zeros, and wipes nothing that the file has no column for', async () => {
  const { village, all, send } = await open();
  await send(csv(ANI));
  await village.manager.call(updateCustomer, {
    params: { id: (await all())[0]!.id },
    body: { meterDigits: 6 },
  });
  const file = await sampleWorkbook([
    {
      name: 'Data',
      rows: [
        ['Kode', 'Nama', 'Stand'],
        [7, 'CONTOH ANI', 123456],
      ],
    },
  ]);
  expect(await send(file)).toMatchObject({ created: 0, mended: 1 });
  expect(await all()).toMatchObject([
    { customerNo: '007', whatsapp: '+6285700001111', initialReading: 123456, balance: 15000 },
  ]);
});

test.each(['id', 'en'] as const)('reads its own template in %s, once it is filled in', async (language) => {
  const { village, all, send } = await open();
  const { bytes } = await village.manager.attempt(getImportTemplate, { query: { language } });
  const row = ['01', 'Contoh', 'Lor', '081200001234', 'M1', 'Rumah Tangga', 12, 3000].join(
    language === 'id' ? ';' : ',',
  );
  const { columns } = await send(Buffer.concat([bytes, Buffer.from(row)]));
  expect(columns.filter(({ field }) => field === null)).toEqual([]);
  expect(await all()).toMatchObject([{ customerNo: '01', meterNo: 'M1', initialReading: 12, balance: 3000 }]);
});

test('refuses an officer, no file, and a file over 10 MB', async () => {
  const { village } = await open();
  expect(await village.officer.refusal(importCustomers, { file: csv(ANI) })).toMatchObject({ status: 403 });
  expect(await village.manager.refusal(importCustomers, { fields: { sheet: 'A' } })).toMatchObject({
    status: 400,
    field: 'file',
  });
  const file = Buffer.alloc(10 * 1024 * 1024 + 1, 'a');
  expect(await village.manager.refusal(importCustomers, { file })).toMatchObject({
    status: 413,
    code: 'list_too_large',
  });
});
