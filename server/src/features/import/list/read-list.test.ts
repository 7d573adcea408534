import { describe, expect, test } from 'vitest';
import { readList } from './read-list';

const read = (...lines: string[]) => readList(Buffer.from(lines.join('\r\n')));

async function customers(...lines: string[]) {
  const list = await read(...lines);
  expect(list.findings.problems).toEqual([]);
  return list.customers;
}
const HEADER = 'No Pelanggan;Nama;WA;Stand;Tunggakan';

describe('what treasurers save', () => {
  const expected = [
    {
      customerNo: '007',
      name: 'Contoh Ani',
      address: 'RT 02, Kidul',
      whatsapp: '+6285700001111',
      meterNo: 'A-7',
      tariff: 'Rumah',
      initialReading: 2300,
      openingBalance: 15000,
    },
    {
      customerNo: '008',
      name: 'Contoh Budi',
      address: 'Lor',
      whatsapp: '',
      meterNo: 'A-8',
      tariff: 'Niaga',
      initialReading: 0,
      openingBalance: 0,
    },
  ];

  test.each([';', ',', '\t'])(
    'titles, a counter, extra columns, gaps, totals and signatures, split by %j',
    async (separator) => {
      const lines = [
        '\uFEFFBUKU PELANGGAN, AIR BERSIH',
        'Keadaan Desember 2026',
        '',
        'NO|HUTANG|NAMA PELANGGAN |ID PEL|Alamat|Telp|Meteran|Gol.|Stand Meter|Ket',
        '1|2|3|4|5|6|7|8|9|10',
        '1|"Rp 15.000,-"| Contoh  Ani|007|"RT 02, Kidul"|857-0000-1111|A-7|Rumah|2.300|baru',
        '|||||||||',
        'DUSUN LOR',
        '2|-|Contoh Budi|008|Lor|-|A-8|Niaga|0|',
        '3|0||||||||',
        'JUMLAH|15.000|||||||2.300|',
        '',
        '||Mengetahui||||Sukamaju 5 Januari 2027',
        '||Ketua||||Bendahara',
        '',
        '||Contoh Ketua||||Contoh Bendahara',
      ];
      const list = await read(...lines.map((line) => line.replaceAll('|', separator)));
      expect(list.findings.problems).toEqual([]);
      expect(list.customers).toMatchObject(expected);
      expect(list.columns.filter(({ field }) => field === null).map(({ heading }) => heading)).toEqual([
        'NO',
        'Ket',
      ]);
      expect(list.findings.notices.map(({ row }) => row)).toEqual([8, 10, 11, 13, 14, 16]);
    },
  );

  test.each([
    ['Rp 40.000,-', 40000],
    ['Rp. 40.000', 40000],
    ['Rp40,000.00', 40000],
    ['40.000,00', 40000],
    ['40,000', 40000],
    ['40000.00', 40000],
    ['40 000', 40000],
    ['1.040.000', 1040000],
    ['IDR 40,000', 40000],
    ['-', 0],
    [' Rp -   ', 0],
    ['', 0],
    ['Lunas', 0],
    ['-5.000', -5000],
    ['(5.000)', -5000],
    ['-Rp5.000', -5000],
    ['Rp (5.000)', -5000],
    ['Rp -5.000', -5000],
    ['500', 500],
  ])('reads the debt %j', async (text, openingBalance) => {
    expect(await customers(HEADER, `1;Contoh;;5;${text}`)).toMatchObject([{ openingBalance }]);
  });

  test.each([
    '081200001234',
    '81200001234',
    '6281200001234',
    '+62 812-0000-1234',
    "'081200001234",
    '="081200001234"',
    '\u202A+62 812\u20110000\u20111234\u202C',
  ])('reads the phone %j', async (text) =>
    expect(await customers(HEADER, `1;Contoh;${text};5;0`)).toMatchObject([{ whatsapp: '+6281200001234' }]),
  );

  test('starts from the end reading, or from the start one where the meter was not read', async () => {
    const rows = await customers(
      'Kode;Nama;Stand Akhir;Stand Awal;Pemakaian',
      'A1;Contoh;135;120;15',
      'A2;Contoh;;90;',
    );
    expect(rows.map((row) => row.initialReading)).toEqual([135, 90]);
  });

  test('starts from the newest of a run of months', async () => {
    const rows = await customers(
      'Kode;Nama;Stand Nov;Stand Des;Stand Jan',
      'A1;Contoh;10;20;30',
      'A2;Contoh;10;25;',
    );
    expect(rows.map((row) => row.initialReading)).toEqual([30, 25]);
  });

  test.each([
    [
      'names on the upper line',
      'No;Nama;Nomor;;Alamat;;Stand Meter;;Tunggakan;',
      ';;Pelanggan;Meter;RT;RW;Awal;Akhir;Bulan;Rp',
    ],
    [
      'names on the lower line',
      ';;Nomor;;Alamat;;Stand Meter;;Tunggakan;',
      'No;Nama;Pelanggan;Meter;RT;RW;Awal;Akhir;Bulan;Rp',
    ],
  ])('joins a header of two lines, %s', async (_, upper, lower) => {
    expect(
      await customers('DAFTAR TUNGGAKAN', upper, lower, '1;Contoh;0042;M9;01;02;120;135;2;80.000'),
    ).toMatchObject([
      {
        customerNo: '0042',
        meterNo: 'M9',
        address: 'RT 01 RW 02',
        initialReading: 135,
        openingBalance: 80000,
      },
    ]);
  });

  test.each([
    ['No;Nama;Meter;;;Tunggakan', ';;Nomor;Stand;;', ';;;Awal;Akhir;'],
    [';;Meter;;;', 'No;Nama;Nomor;Stand;;Tunggakan', ';;;Awal;Akhir;'],
    ['No;Nama;No Meter;Stand;;Tunggakan', '', ';;;Awal;Akhir;2026'],
  ])('finds the end reading in a header of three lines: %s', async (...header) => {
    expect(await customers(...header, '1;Contoh;M1;10;20;5000')).toMatchObject([
      { meterNo: 'M1', initialReading: 20, openingBalance: 5000 },
    ]);
  });

  test.each([
    ['subtotals with no label', 'RT 01|1;Ani;10;5000|;;;5000|RT 02|2;Budi;10;6000|;;;6000|;;;11000'],
    ['numbered sections', 'I;KRAJAN|1;Ani;10;0|II;SUMBERSARI|2;Budi;0;0'],
    ['numbered notes', '1;Ani;10;0|2;Budi;;||Catatan:|1.;Data per Desember|2.;Harap dicek'],
    ['a count and a date', '1;Ani;10;0|2;Budi;5;0|Jumlah;2 pelanggan;15;0||Tanggal 5 Januari;Bendahara'],
    ['codes with no digit', 'AA;Ani;0;0||AB;Budi'],
  ])('finds just the customers among %s', async (_, lines) => {
    const rows = await customers('Kode;Nama;Stand;Hutang', ...lines.split('|'));
    expect(rows.map(({ name }) => name)).toEqual(['Ani', 'Budi']);
  });

  test('lists a column that has no heading as ignored', async () => {
    expect((await read('Kode;Nama;;Hutang', 'A1;Contoh;120;0')).columns[2]).toEqual({
      letter: 'C',
      heading: '',
      field: null,
      example: '120',
    });
  });

  test('follows a header that comes again in another order', async () => {
    const rows = await customers(
      'Kode;Nama;Stand;Hutang',
      'A1;Contoh;10;5000',
      'Jumlah;;;5000',
      'Kode;Nama;Hutang;Stand',
      'B1;Contoh;7000;20',
    );
    expect(rows).toMatchObject([
      { initialReading: 10, openingBalance: 5000 },
      { initialReading: 20, openingBalance: 7000 },
    ]);
  });

  test('takes sep=, ditto marks, statuses and a customer whose name starts like a total', async () => {
    const rows = await customers(
      'sep=;',
      'Kode;Nama;Dusun;Status',
      'A1;Total Motor;Lor;Aktif',
      'A2;Jumlah Contoh;sda;dicabut',
      'A3;Contoh;-"-;Non-aktif',
    );
    expect(rows.map(({ address, status }) => [address, status])).toEqual([
      ['Lor', 'active'],
      ['Lor', 'disconnected'],
      ['Lor', 'inactive'],
    ]);
  });

  test('ignores a status column that says who has paid', async () => {
    expect(await customers('Kode;Nama;Status', 'A1;Contoh;Lunas')).toMatchObject([{ status: undefined }]);
  });

  test('tells what it had to assume', async () => {
    const { findings } = await read('No;Nama;Tagihan;Tunggakan', '1;Contoh;9000;5000', ';Jumlah;9000;6000');
    expect(findings.problems).toEqual([]);
    expect(findings.notices).toMatchObject([
      { code: 'counter_as_number', column: 'No' },
      { code: 'charge_ignored', column: 'Tagihan' },
      { code: 'row_skipped', row: 3 },
      { code: 'total_differs', amount: 6000 },
      { code: 'no_reading', amount: 1 },
    ]);
  });
});
