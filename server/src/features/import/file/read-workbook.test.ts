import { expect, test } from 'vitest';
import { readList } from '../list/read-list';
import { sampleWorkbook, zipOf } from './sample-workbook';

const HEADER = ['Kode', 'Nama', 'Dusun', 'HP', 'Stand', 'Hutang'];
const RUPIAH = '_-"Rp"* #,##0_-;\\-"Rp"* #,##0_-;_-"Rp"* "-"_-;_-@_-';

test('reads codes as they are shown and figures as they are stored', async () => {
  const file = await sampleWorkbook([
    {
      name: 'Data',
      merges: ['A1:F1', 'C3:C4'],
      rows: [
        ['Daftar pelanggan'],
        HEADER,
        [
          { number: 12, format: '0000' },
          'Contoh & Anak',
          'Lor',
          6281200001234,
          { number: 1250, format: '#,##0' },
          { number: 40000, format: RUPIAH },
        ],
        [
          { number: 13, format: '"P-"000' },
          { type: 'inlineStr', xml: '<is><r><t>Contoh </t></r><r><t>Dua</t></r></is>' },
          null,
          81200001234,
          0,
          { number: 0, format: RUPIAH },
        ],
        [14, 'Contoh_x000D_ Tiga', null, null, 7, { xml: '<f>0.1*3*10000</f><v>3000.0000000000005</v>' }],
        [null, 'Total', null, null, null, { xml: '<f>SUM(F3:F5)</f><v>43000</v>' }],
      ],
    },
  ]);
  const { customers, findings } = await readList(file);
  expect(findings.problems).toEqual([]);
  expect(customers).toMatchObject([
    {
      customerNo: '0012',
      name: 'Contoh & Anak',
      address: 'Lor',
      whatsapp: '+6281200001234',
      initialReading: 1250,
      openingBalance: 40000,
    },
    {
      customerNo: 'P-013',
      name: 'Contoh Dua',
      address: 'Lor',
      whatsapp: '+6281200001234',
      initialReading: 0,
      openingBalance: 0,
    },
    {
      customerNo: '14',
      name: 'Contoh Tiga',
      address: '',
      whatsapp: '',
      initialReading: 7,
      openingBalance: 3000,
    },
  ]);
});

test.each([
  ['Hutang', { type: 'e', xml: '<f>X!A1</f><v>#REF!</v>' }, 'formula_error'],
  ['Hutang', { xml: '<f>A1*2</f>' }, 'formula_error'],
  ['Hutang', 40, 'debt_too_small'],
  ['Stand', 1.25, 'not_whole_number'],
  ['Stand', { number: 2, format: '0.000' }, 'not_whole_number'],
  ['Dusun', { number: 46024, format: 'd-mmm' }, 'became_date'],
  ['HP', 6281230000000, 'scientific_number'],
  ['Kode', 3301012345670000, 'scientific_number'],
])('refuses under %s the cell %j', async (column, cell, code) => {
  const row = ['A1', 'Contoh', 'Lor', null, 5, 0].map((value, at) => (HEADER[at] === column ? cell : value));
  const { findings } = await readList(await sampleWorkbook([{ name: 'Data', rows: [HEADER, row] }]));
  expect(findings.problems).toMatchObject([{ code, sheet: 'Data', row: 2, column }]);
});

const sheet = (name: string, code: string, reading: number) => ({
  name,
  rows: [HEADER, [code, 'Contoh', null, null, reading]],
});

test('joins a sheet for each hamlet, and leaves out hidden sheets and side lists', async () => {
  const staff = {
    name: 'Pengurus',
    rows: [
      ['No', 'Nama', 'HP'],
      [1, 'Contoh Ketua'],
    ],
  };
  const list = await readList(
    await sampleWorkbook([
      staff,
      sheet('Lor', 'A1', 5),
      { ...sheet('Lama', 'X', 1), hidden: true },
      sheet('Kidul', 'B1', 6),
    ]),
  );
  expect(list.customers.map(({ customerNo }) => customerNo)).toEqual(['A1', 'B1']);
  expect(list.findings.notices).toEqual([{ code: 'sheet_skipped', sheet: 'Pengurus' }]);
});

test('asks which sheet to take when each month has one', async () => {
  const file = await sampleWorkbook([sheet('Nov', 'A1', 5), sheet('Des', 'A1', 9)]);
  const all = await readList(file);
  expect(all.findings.problems).toMatchObject([{ code: 'sheets_repeat', sheet: 'Des', other: 'Nov' }]);
  expect(all.sheets).toEqual(['Nov', 'Des']);
  expect((await readList(file, 'Des')).customers).toMatchObject([{ initialReading: 9 }]);
});

test('refuses a workbook that unpacks to over 100 MB, or to more than it declares', async () => {
  const declaring = async (size: number) => {
    const file = await zipOf({ 'xl/workbook.xml': `<workbook>${'<a/>'.repeat(1000)}<sheet/></workbook>` });
    file.writeUInt32LE(size, file.indexOf('PK\x01\x02') + 24);
    return (await readList(file)).findings.problems;
  };
  expect(await declaring(101 * 1024 * 1024)).toEqual([{ code: 'workbook_too_large' }]);
  expect(await declaring(10)).toEqual([{ code: 'unreadable_file' }]);
});
