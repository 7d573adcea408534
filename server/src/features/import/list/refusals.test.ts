import { describe, expect, test } from 'vitest';
import { readList } from './read-list';

const read = (...lines: string[]) => readList(Buffer.from(lines.join('\r\n')));

const problems = async (...lines: string[]) => (await read(...lines)).findings.problems;
const HEADER = 'No Pelanggan;Nama;WA;Stand;Tunggakan';

describe('what cannot be right', () => {
  test.each([
    ['2;Contoh;6.28E+12;5;0', 'scientific_number', 'WA'],
    ['2;Contoh;6,28123E+12;5;0', 'scientific_number', 'WA'],
    ['1,2E+11;Contoh;;5;0', 'scientific_number', 'No Pelanggan'],
    ['01-Feb;Contoh;;5;0', 'became_date', 'No Pelanggan'],
    ['2;Contoh;0812;5;0', 'bad_phone', 'WA'],
    ['2;Contoh;081200001234 / 081200005678;5;0', 'bad_phone', 'WA'],
    ['2;Contoh;;12,5;0', 'not_whole_number', 'Stand'],
    ['2;Contoh;;rusak;0', 'not_whole_number', 'Stand'],
    ['2;Contoh;;-4;0', 'out_of_range', 'Stand'],
    ['2;Contoh;;5;40rb', 'not_whole_number', 'Tunggakan'],
    ['2;Contoh;;5;40.000,50', 'not_whole_number', 'Tunggakan'],
    ['2;Contoh;;5;#REF!', 'formula_error', 'Tunggakan'],
    ['2;Contoh;;5;3', 'debt_too_small', 'Tunggakan'],
    ['1;Contoh;;5;0', 'repeated_number', 'No Pelanggan'],
    [';Contoh;;5;0', 'missing_value', 'No Pelanggan'],
    [';Contoh;;;', 'missing_value', 'No Pelanggan'],
    ['2;;;5;0', 'missing_value', 'Nama'],
    ['2;Contoh;;5;40;000', 'extra_cells', undefined],
    ['2;"Contoh;;5;0\n3;Contoh;;5;0', 'broken_quote', undefined],
  ])('names the row, column and cause in %j', async (line, code, column) => {
    const [first] = await problems('Judul', '', HEADER, '1;Contoh;;5;0', line);
    expect([first?.code, first?.row, first?.column]).toEqual([code, 5, column]);
  });

  test('names the cell that is not UTF-8', async () => {
    const { findings } = await readList(Buffer.from('Kode;Nama;Stand (m³)\nA1;Contoh André;5', 'latin1'));
    expect(findings.problems).toMatchObject([{ code: 'not_utf8', row: 2, column: 'Nama', letter: 'B' }]);
  });

  test.each([
    ['not_utf8', Buffer.from(`\uFEFF${HEADER}`, 'utf16le')],
    ['old_workbook', Buffer.from('d0cf11e0a1b11ae1', 'hex')],
    ['unreadable_file', Buffer.from('ffd8ffe000104a46494600010100', 'hex')],
    ['unreadable_file', Buffer.from('PK\x03\x04 cut short')],
    ['no_header', Buffer.alloc(0)],
    ['no_header', Buffer.from('1;Contoh;5')],
    ['no_customers', Buffer.from(HEADER)],
    ['missing_column', Buffer.from('Nama;Stand\nContoh;5')],
    ['two_columns', Buffer.from('Kode;Nama;Hutang;Tunggakan\nA1;Contoh;5000;7000')],
    ['two_columns', Buffer.from('Kode;Nama;Stand Des;Stand Nov\nA1;Contoh;20;10')],
    ['unclear_column', Buffer.from('Kode;Nama;Meteran\nA1;Contoh;4512')],
    ['unclear_column', Buffer.from('Kode;Nama;Saldo\nA1;Contoh;5000')],
    ['unclear_column', Buffer.from('Kode;Nama;Stand Awal;Stand Hasil Cek\nA1;Contoh;5;9')],
    ['debt_negative', Buffer.from('Kode;Nama;Hutang\nA1;Contoh;-5000\nA2;Contoh;-7000\nA3;Contoh;-9000')],
    ['debt_negative', Buffer.from('Kode;Nama;Hutang\nA1;Contoh;-5000\nA2;Contoh;7000\n;Jumlah;12000')],
    ['extra_cells', Buffer.from('Kode,Nama,Stand,Ket\nA1,Contoh,1,250,\nA2,Contoh,87,')],
    ['end_below_start', Buffer.from('Kode;Nama;Awal;Akhir\nA1;Contoh;120;0')],
    ['unknown_status', Buffer.from('Kode;Nama;Status\nA1;Contoh;Aktif\nA2;Contoh;Pindah')],
  ])('refuses a file with %s', async (code, bytes) => {
    expect((await readList(bytes)).findings.problems.map((problem) => problem.code)).toEqual([code]);
  });

  test('refuses more than 50,000 rows, and lists only the first of many problems', async () => {
    const rows = (count: number) => Array.from({ length: count }, (_, at) => `${at};Contoh;;x;0`).join('\n');
    expect(await problems(HEADER, rows(50_001))).toEqual([{ code: 'too_many_rows' }]);
    const { findings } = await read(HEADER, rows(300));
    expect([findings.problems.length, findings.problemCount]).toEqual([200, 300]);
  });
});
