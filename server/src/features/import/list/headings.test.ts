import { expect, test } from 'vitest';
import { DOUBTFUL, meaningOf } from './headings';

const HEADINGS = {
  customerNo:
    'No Pelanggan|NO. PELANGGAN|no_pelanggan|NoPelanggan|IDPEL|ID Pelanggan|Nomor Sambungan|No. SR|No Rek|Kode|Customer No|customerNo|Customer #|Account Number|Nomor Induk Pelanggan|No Pel',
  name: 'Nama|N A M A|NAMA LENGKAP|Nama Pelanggan|Nama KK|Name|Customer Name|Full name|Pelanggan|Nama (sesuai KTP)',
  address: 'Alamat|Alamat Lengkap|Alamat (RT/RW)|RT|RW|RT / RW|Dusun|Address|Blok|No Rumah',
  whatsapp:
    'WA|No WA|Nomor HP/WA|No. Telp|Telp|Telepon|Kontak|No HP (WhatsApp)|WhatsApp|Phone|Phone Number|Mobile|No HP 2|WhatsApp number',
  meterNo:
    'No Meter|NO. METER|Nomor Meteran|No Seri Meter|Meter No|meterNo|Meter Number|Serial Number|No Water Meter',
  tariff: 'Gol|Gol.|Golongan|Golongan Tarif|Kategori|Tarif|Tariff|Tariff Category|Jenis Pelanggan|Category',
  earlierReading:
    'Meter Awal|Stand Awal (m³)|Stand Meter Awal|Meteran Awal|Stand Lalu|Meter Bulan Lalu|Stand Akhir Bulan Lalu|Initial Reading|initialReading|Previous reading|Angka Awal',
  initialReading:
    'Stand Akhir|Meter Akhir (M3)|Meteran Terakhir|Stand Meter|Angka Meter|Meter Bulan Ini|Last Reading|Current reading|Reading|Meter Reading|Stand Des 2026|Meter Desember',
  openingBalance:
    'Tunggakan|Tunggakan (Rp)|Hutang|Utang|Piutang|Sisa Hutang|Total Tunggakan|Tunggakan s/d Des 2026|Tunggakan Bulan Lalu|Tunggakan s.d. Bulan Desember|Saldo Awal|Arrears|Debt|Opening Balance|openingBalance|Outstanding balance',
};

test.each(Object.entries(HEADINGS))('knows the usual headings of %s', (kind, headings) => {
  const missed = headings.split('|').filter((heading) => {
    const meaning = meaningOf(heading);
    return meaning?.kind !== kind || meaning.rank === DOUBTFUL;
  });
  expect(missed).toEqual([]);
});

test.each([
  'Nama Petugas',
  'NIK',
  'No KK',
  'No KTP',
  'Tanggal Catat Meter',
  'Ukuran Meter',
  'Merk Meter',
  'Pemakaian (m3)',
  'Keterangan',
  'Tgl Pasang',
  'Kode Pos',
])('takes no field from %s', (heading) => {
  expect(meaningOf(heading)).toBeUndefined();
});

test.each(['Tunggakan (bulan)', 'Lama Tunggakan', 'Jumlah Bulan Tunggakan', 'Months overdue'])(
  'does not take the months in %s for rupiah',
  (heading) => expect(meaningOf(heading)?.kind).toBe('charge'),
);
