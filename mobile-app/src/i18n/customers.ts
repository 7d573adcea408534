import type { ErrorWords, Words } from './words';

export const customers = {
  status: {
    active: ['Aktif', 'Active'],
    inactive: ['Nonaktif', 'Inactive'],
    disconnected: ['Diputus', 'Disconnected'],
  },
} as const satisfies Words;

export const customersErrors = {
  customer_no_taken: ['Nomor ini sudah dipakai pelanggan lain.', 'Another customer has this number.'],
  customer_erased: ['Data pelanggan ini sudah dihapus.', "This customer's data has been erased."],
  has_bills: [
    'Pelanggan yang punya tagihan, pembayaran, atau saldo hanya bisa dinonaktifkan.',
    'A customer with bills, payments or a balance can only be deactivated.',
  ],
  opening_locked: [
    'Tidak bisa diubah setelah ada tagihan atau pembayaran.',
    'This cannot be edited after the first bill or payment.',
  ],
  tariff_inactive: ['Golongan tarif ini sudah tidak dipakai.', 'This tariff is no longer in use.'],
  tariff_name_taken: ['Nama ini sudah dipakai golongan lain.', 'Another tariff has this name.'],
  date_in_future: ['Tanggal ini belum tiba.', 'This date is in the future.'],
  date_too_early: [
    'Tanggal ini sebelum pencatatan atau ganti meter yang terakhir.',
    'This date is before the last reading or meter replacement.',
  ],
  final_below_last: [
    'Angka terakhir meter lama tidak boleh di bawah catatan terakhirnya.',
    "The old meter's final reading cannot be below its last reading.",
  ],
} as const satisfies ErrorWords;
