import type { ErrorWords, Words } from './words';

export const actions = {
  manage: ['Kelola', 'Manage'],
  reason: ['Alasan', 'Reason'],
  reasonHint: ['Dicatat bersama nama Anda dan tanggalnya.', 'Kept with your name and the date.'],
  amount: ['Jumlah', 'Amount'],
  note: ['Keterangan', 'Note'],
  effect: {
    title: ['Pengaruh pada sisa tagihan', 'Effect on what is owed'],
    many: [
      'Pengaruh pada sisa tagihan {{count, whole}} pelanggan',
      'Effect on what {{count, whole}} customers owe',
    ],
    before: ['Sekarang', 'Now'],
    after: ['Sesudahnya', 'Afterwards'],
    same: ['Sisa tagihan tidak berubah.', 'What is owed does not change.'],
    up: ['Bertambah {{amount, rupiah}}.', 'It goes up by {{amount, rupiah}}.'],
    down: ['Berkurang {{amount, rupiah}}.', 'It goes down by {{amount, rupiah}}.'],
    credit: ['Angka minus berarti kelebihan bayar.', 'A minus figure is credit.'],
    waiting: ['Tampil setelah isian lengkap.', 'Shown once the fields are filled in.'],
    working: ['Menghitung…', 'Working it out…'],
  },
  edit: {
    title: ['Ubah data pelanggan', 'Edit the customer'],
    about: ['Nama, nomor, tarif, status', 'Name, number, tariff, status'],
  },
  event: {
    date: ['Tanggal', 'Date'],
    oldFinal: ['Angka terakhir meter lama', "Old meter's final reading"],
    oldFinalHint: [
      'Terakhir dicatat {{value}}. Kosongkan jika meter lama tidak terbaca.',
      'Last read at {{value}}. Leave it empty if the old meter cannot be read.',
    ],
    newStart: ['Angka awal meter baru', "New meter's starting reading"],
    newMeterNo: ['Nomor meter baru', "New meter's number"],
    carried: [
      '{{m3, whole}} m³ dari meter lama akan ikut ditagih pada pencatatan berikutnya.',
      '{{m3, whole}} m³ from the old meter will be billed with the next reading.',
    ],
  },
  meter_replace: {
    title: ['Ganti meter', 'Replace the meter'],
    about: ['Meter rusak atau hilang', 'A broken or lost meter'],
  },
  disconnect: {
    title: ['Putus sambungan', 'Disconnect'],
    about: ['Tidak ditagih lagi; sisa tagihan tetap ada', 'No more bills; what is owed stays'],
  },
  reconnect: {
    title: ['Sambung kembali', 'Reconnect'],
    about: ['Ditagih lagi tiap bulan', 'Billed every month again'],
  },
  install: {
    title: ['Catat pemasangan', 'Record the installation'],
    about: ['Untuk riwayat sambungan', 'For the installation history'],
  },
  adjust: {
    title: ['Sesuaikan tagihan', 'Adjust the balance'],
    about: ['Keringanan bocor, hapus utang, biaya lain', 'A forgiven leak, a write-off, another charge'],
    direction: ['Jenis penyesuaian', 'Kind of adjustment'],
    down: ['Kurangi', 'Lower it'],
    up: ['Tambah', 'Raise it'],
  },
  waive: {
    title: ['Hapus denda', 'Waive the penalty'],
    about: ['Denda di tagihan ini tidak perlu dibayar', "This bill's penalty need not be paid"],
  },
  paperCash: {
    title: ['Catat kuitansi kertas', 'Enter a paper receipt'],
    about: ['Uang tunai yang sudah diterima sebelumnya', 'Cash that was taken earlier'],
    paidOn: ['Tanggal di kuitansi', 'Day on the receipt'],
  },
  reverse: {
    title: ['Batalkan pembayaran', 'Reverse a payment'],
    about: [
      'Tunai yang salah catat; kedua catatan tetap terlihat',
      'Cash recorded in error; both entries stay',
    ],
    payment: ['Pembayaran tunai', 'Cash payment'],
  },
  refund: {
    title: ['Kembalikan kelebihan bayar', 'Refund the credit'],
    about: ['Uang diserahkan kembali ke pelanggan', 'Money handed back to the customer'],
  },
  void: {
    title: ['Batalkan tagihan', 'Void the bill'],
    about: [
      'Tagihan "belum dicatat" yang terbit karena keliru',
      'A "not read" bill that was issued in error',
    ],
  },
  correct: {
    title: ['Koreksi angka meter', 'Correct the reading'],
    about: ['Tagihan dihitung ulang dan dikirim lagi', 'The bill is worked out and sent again'],
    value: ['Angka yang benar', 'The right value'],
  },
  rollover: ['Meter berputar kembali ke nol', 'The meter rolled over to zero'],
  rolloverHint: ['Hanya jika angkanya sudah melewati {{top}}.', 'Only if it has gone past {{top}}.'],
  reprice: {
    title: ['Hitung ulang tagihan', 'Reprice bills'],
    about: [
      'Tagihan yang belum lunas memakai tarif saat ini, lalu dikirim lagi',
      "Bills not yet paid take today's tariff, and are sent again",
    ],
    period: ['Bulan tagihan', 'Month of the bills'],
    allTariffs: ['Semua golongan', 'All categories'],
  },
} as const satisfies Words;

export const actionsErrors = {
  amount_too_large: ['Jumlah ini terlalu besar.', 'This amount is too large.'],
  overpayment: ['Jumlah ini melebihi sisa tagihan.', 'This is more than the customer owes.'],
  paid_on_out_of_range: [
    'Tanggal bayar harus dalam 60 hari terakhir.',
    'The day must be within the last 60 days.',
  ],
  not_reversible: [
    'Hanya pembayaran tunai yang bisa dibatalkan, dan hanya sekali.',
    'Only cash can be reversed, and only once.',
  ],
  exceeds_credit: [
    'Jumlah ini melebihi kelebihan bayar pelanggan.',
    "This is more than the customer's credit.",
  ],
  no_penalty: ['Tidak ada denda sebesar itu yang bisa dihapus.', 'There is no such penalty left to waive.'],
  not_voidable: [
    'Hanya tagihan "belum dicatat" yang bisa dibatalkan.',
    'Only a "not read" bill can be voided.',
  ],
  period_open: ['Bulan tersebut belum berakhir.', 'That month is not over yet.'],
} as const satisfies ErrorWords;
