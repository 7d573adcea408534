import type { ErrorWords, Words } from './words';

export const reports = {
  span: ['Jangka laporan', 'Report period'],
  units: { day: ['Harian', 'Day'], month: ['Bulanan', 'Month'], year: ['Tahunan', 'Year'] },
  earlier: ['Periode sebelumnya', 'Earlier period'],
  later: ['Periode berikutnya', 'Later period'],
  billed: ['Ditagihkan', 'Billed'],
  received: ['Uang masuk', 'Cash in'],
  lessReversals: ['Sudah dikurangi pembatalan {{reversals, rupiah}}', 'After {{reversals, rupiah}} reversed'],
  chart: { day: ['Per hari', 'By day'], month: ['Per bulan', 'By month'] },
  chartLabel: [
    'Grafik batang: ditagihkan {{billed, rupiah}}, uang masuk {{received, rupiah}}',
    'Bar chart: billed {{billed, rupiah}}, cash in {{received, rupiah}}',
  ],
  nothing: ['Tidak ada tagihan atau pembayaran pada periode ini.', 'No bills or payments in this period.'],
  scale: { thousand: ['rb', 'k'], million: ['jt', 'm'], billion: ['M', 'bn'] },
  byMethod: ['Menurut cara bayar', 'By payment method'],
  cashByStaff: ['Tunai menurut penerima', 'Cash by who took it'],
  noCash: ['Tidak ada uang tunai pada periode ini.', 'No cash was taken in this period.'],
  payments_one: ['{{count, whole}} pembayaran', '{{count, whole}} payment'],
  payments_other: ['{{count, whole}} pembayaran', '{{count, whole}} payments'],
  other: ['Di luar tagihan dan uang masuk', 'Neither billed nor cash in'],
  adjustments: ['Penyesuaian saldo', 'Adjustments'],
  refunds: ['Kelebihan bayar dikembalikan', 'Credit refunded'],
  arrears: ['Tunggakan per hari ini', 'Arrears as of today'],
  arrearsTotal: ['Total tunggakan', 'Total arrears'],
  age: ['Umur tunggakan', 'Age of arrears'],
  ages: {
    total: ['Semua', 'All'],
    oneMonth: ['1 bulan', '1 month'],
    twoMonths: ['2 bulan', '2 months'],
    threeOrMore: ['3+ bulan', '3+ months'],
  },
  noArrears: ['Tidak ada tunggakan', 'No arrears'],
  export: ['Ekspor CSV', 'Export CSV'],
  tables: {
    summary: ['Ringkasan', 'Summary'],
    payments: ['Pembayaran', 'Payments'],
    bills: ['Tagihan', 'Bills'],
    arrears: ['Tunggakan', 'Arrears'],
  },
  books: ['Unduh seluruh pembukuan', 'Export the whole books'],
  booksFile: ['pembukuan', 'books'],
  myCash: {
    title: ['Tunai yang saya terima', 'Cash I took'],
    today: ['Hari ini', 'Today'],
    thisMonth: ['Bulan ini', 'This month'],
    offline: ['Angka ini perlu sambungan internet.', 'These figures need a connection.'],
  },
} as const satisfies Words;

export const reportsErrors = {
  list_too_large: ['Berkas lebih dari 10 MB.', 'The file is over 10 MB.'],
  list_has_problems: [
    'Belum ada yang disimpan. Perbaiki berkasnya, lalu pilih lagi.',
    'Nothing was saved. Mend the file, then choose it again.',
  ],
} as const satisfies ErrorWords;
