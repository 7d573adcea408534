import type { AlertKind } from '@core/api/dashboard';

import type { Pair, Words } from './words';

const alertTitles = {
  run_error: ['Penagihan bulanan gagal', 'The billing run failed'],
  payment_mismatch: ['Pembayaran QRIS tidak cocok', 'A QRIS payment does not match'],
  sending_paused: ['Pengiriman WhatsApp terhenti', 'WhatsApp sending is paused'],
  deletion_request: ['Permintaan hapus data', 'A request to delete data'],
  reading_review: ['Catatan meter perlu diperiksa', 'A reading needs review'],
  send_failed: ['Pesan gagal terkirim', 'A message was not sent'],
  credit: ['Kelebihan bayar', 'Paid too much'],
  held_photo: ['Ditagih dari foto bulan lalu', "Billed from last month's photo"],
  not_read: ['Ditagih tanpa catatan meter', 'Billed without a reading'],
} as const satisfies Record<AlertKind, Pair>;

export const dashboard = {
  hello: ['Halo, {{name}}', 'Hello, {{name}}'],
  tabs: { index: ['Ringkasan', 'Overview'], tasks: ['Tugas', 'Tasks'], alerts: ['Peringatan', 'Alerts'] },
  received: ['Uang masuk', 'Cash in'],
  billed: ['Ditagihkan', 'Billed'],
  arrears: ['Tunggakan', 'Arrears'],
  beforeThisMonth: ['Sebelum bulan ini', 'Before this month'],
  toRead: ['Belum dicatat', 'Not yet read'],
  read: ['Sudah dicatat', 'Read'],
  activeCustomers: ['Pelanggan aktif', 'Active customers'],
  unreadInbox: ['Pesan baru', 'Unread inbox'],
  start: {
    title: ['Tambahkan tarif pertama Anda, lalu pelanggan', 'Add your first tariff, then customers'],
    message: [
      'Tarif menentukan harga air per m³. Setelah itu pelanggan bisa ditambahkan dan meternya dicatat.',
      'A tariff sets the price of water per m³. After that you can add customers and read their meters.',
    ],
    customersTitle: ['Tarif siap. Sekarang tambahkan pelanggan', 'Your tariff is ready. Now add customers'],
    customersMessage: [
      'Tambahkan satu per satu, atau impor sekaligus dari Excel atau CSV.',
      'Add them one at a time, or import them all from Excel or CSV.',
    ],
    import: ['Impor dari berkas', 'Import from a file'],
  },
  alerts: {
    titles: alertTitles,
    none: ['Semua beres', 'All is well'],
    noneHint: [
      'Catatan meter yang meragukan, pesan yang gagal, dan masalah penagihan muncul di sini.',
      'Doubtful readings, failed messages and billing problems show up here.',
    ],
  },
} as const satisfies Words;
