import { buffer, text } from 'node:stream/consumers';
import { expect, test } from 'vitest';
import { csvStream, CsvDate, type CsvRow } from './csv';

const write = (language: 'id' | 'en', ...rows: CsvRow[]) => text(csvStream(language, [rows, []]));

test('separates columns the way a spreadsheet of that language expects', async () => {
  const row = ['Contoh, A', 40000, -500, null, new CsvDate('2027-01-05')];
  expect(await write('id', row)).toBe('"Contoh, A";40000;-500;;2027-01-05\r\n');
  expect(await write('en', row, ['B'])).toBe('"Contoh, A",40000,-500,,2027-01-05\r\nB\r\n');
  expect(String(await buffer(csvStream('id', [])))).toBe('\uFEFF');
});

test.each([
  '0012',
  '+6281200001234',
  '2027-01',
  '01/02',
  '1E5',
  '12 Mei',
  'Jan-12',
  'Rp5000',
  'TRUE',
  '-5',
  '(5)',
])('keeps %s from becoming a number or a date', async (value) =>
  expect(await write('id', [value])).toBe(`"=""${value}"""\r\n`),
);

test.each(['=1+1', '@SUM(A1)', '+cmd', "-2+3+cmd|' /C calc'!A0", '=1&"x"'])(
  'keeps %s from running',
  async (value) => {
    expect((await write('id', [value])).replace(/^"/, '').slice(0, 2)).toBe(`'${value[0]}`);
  },
);

test.each(['Contoh Satu', 'RT 01/02 Krajan', 'M-0012'])('leaves %s as it is', async (value) => {
  expect(await write('id', [value])).toBe(`${value}\r\n`);
});
