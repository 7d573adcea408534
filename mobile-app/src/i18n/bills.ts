import type { Words } from './words';

export const bills = {
  one: ['Tagihan', 'Bill'],
  title: ['Tagihan {{period, period}}', 'Bill for {{period, period}}'],
  status: {
    issued: ['Belum bayar', 'Unpaid'],
    partially_paid: ['Dibayar sebagian', 'Partly paid'],
    paid: ['Lunas', 'Paid'],
    void: ['Dibatalkan', 'Void'],
  },
  send: {
    not_sent: ['Tidak dikirim', 'Not sent'],
    queued: ['Antre kirim', 'Queued'],
    sent: ['Terkirim', 'Sent'],
    delivered: ['Diterima', 'Delivered'],
    failed: ['Gagal kirim', 'Send failed'],
  },
  notRead: ['Belum dicatat', 'Not read'],
  basis: {
    not_read: [
      'Meter tidak dicatat, jadi hanya biaya admin yang ditagih. Airnya ditagih saat meter dicatat.',
      'The meter was not read, so only the admin fee is billed. The water is billed when it is read.',
    ],
    held_photo: [
      'Memakai foto yang dikirim pelanggan bulan sebelumnya. Catatan yang lebih baru masih bisa menggantinya.',
      'It uses a photo that the customer sent the month before. A newer reading can still replace it.',
    ],
  },
  covers: ['Mencakup pemakaian {{months}}.', 'Covers the water used in {{months}}.'],
  issued: ['Terbit', 'Issued'],
  dueDate: ['Jatuh tempo', 'Due date'],
  laterBills: [
    'Dengan tagihan dan penyesuaian sesudahnya, pelanggan masih harus membayar {{amount, rupiah}}.',
    'With later bills and adjustments, the customer has {{amount, rupiah}} left to pay.',
  ],
  breakdown: ['Rincian', 'How it was made'],
  penalty: ['Denda {{period, period}}', 'Penalty for {{period, period}}'],
  penaltyWaived: ['Denda sudah dihapus lewat penyesuaian.', 'The penalty was waived by an adjustment.'],
  earlierDebt: ['Tunggakan sebelumnya', 'Earlier debt'],
  total: ['Total tagihan', 'Total'],
  paid: ['Dibayar atau dikurangi', 'Paid or credited'],
  reopened: ['Pembayaran dibatalkan', 'Payments reversed'],
  changes: {
    title: ['Riwayat perubahan', 'Changes'],
    amounts: [
      'Dari {{before, rupiah}} menjadi {{after, rupiah}}',
      'From {{before, rupiah}} to {{after, rupiah}}',
    ],
    filled: ['Dilengkapi catatan meter', 'Filled by a reading'],
    corrected: ['Angka meter dikoreksi', 'Reading corrected'],
    repriced: ['Dihitung ulang', 'Repriced'],
    voided: ['Dibatalkan', 'Voided'],
    penalty_withdrawn: [
      'Denda ditarik: ternyata dibayar tepat waktu',
      'Penalty withdrawn: it was paid in time',
    ],
  },
} as const satisfies Words;
