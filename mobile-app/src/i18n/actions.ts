import type { ErrorWords, Words } from './words';

export const actions = {} as const satisfies Words;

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
