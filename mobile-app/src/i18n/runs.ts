import type { Words } from './words';

export const runs = {
  one: ['Penagihan', 'Billing run'],
  upcoming: ['Bulan berjalan', 'Coming up'],
  startsAt: ['Berjalan otomatis {{when}}', 'Runs by itself on {{when}}'],
  past: ['Bulan sebelumnya', 'Earlier months'],
  none: ['Belum ada penagihan', 'No runs yet'],
  noneHint: [
    'Setiap tanggal 1, pelanggan aktif yang belum ditagih akan ditagih, lalu tagihan yang belum lunas dikirim.',
    'On the 1st, active customers with no bill yet get one, and bills that are not paid are sent.',
  ],
  status: {
    scheduled: ['Terjadwal', 'Scheduled'],
    running: ['Sedang berjalan', 'Running'],
    done: ['Selesai', 'Done'],
    error: ['Ada yang gagal', 'Has errors'],
    missed: ['Terlewat', 'Missed'],
  },
  bills_one: ['{{count, whole}} tagihan', '{{count, whole}} bill'],
  bills_other: ['{{count, whole}} tagihan', '{{count, whole}} bills'],
  failedSends: ['{{count, whole}} gagal kirim', '{{count, whole}} failed to send'],
  counts: { bills: ['Tagihan', 'Bills'], sent: ['Terkirim', 'Sent'], failed: ['Gagal kirim', 'Failed'] },
  progress: [
    '{{done, whole}} dari {{total, whole}} pelanggan',
    '{{done, whole}} of {{total, whole}} customers',
  ],
  missed: [
    'Penagihan bulan ini belum tuntas. Menjalankannya tidak membuat tagihan ganda.',
    "This month's run is not finished. Running it makes no bill twice.",
  ],
  runNow: ['Jalankan sekarang', 'Run now'],
  failures: ['Pelanggan yang gagal ditagih', 'Customers who could not be billed'],
  slips: ['Cetak slip', 'Print slips'],
  sendFilter: ['Status kirim', 'Send status'],
  noBills: ['Belum ada tagihan untuk bulan ini', 'This month has no bills yet'],
} as const satisfies Words;
