import type { Words } from './words';

export const inbox = {
  title: ['Pesan WhatsApp', 'WhatsApp Inbox'],
  one: ['Foto dari warga', "A resident's photo"],
  filter: ['Tampilkan', 'Show'],
  show: { waiting: ['Perlu tindakan', 'Waiting'], done: ['Selesai', 'Done'], all: ['Semua', 'All'] },
  empty: {
    waiting: ['Tidak ada foto yang menunggu', 'No photos are waiting'],
    other: ['Belum ada foto', 'No photos yet'],
    hint: [
      'Warga bisa mengirim foto meternya ke nomor WhatsApp layanan. Foto yang jelas langsung menjadi tagihan.',
      "Residents can send a photo of their meter to the utility's WhatsApp. A clear one becomes a bill by itself.",
    ],
  },
  state: {
    new: ['Belum dicocokkan', 'Unmatched'],
    matched: ['Perlu diperiksa', 'Needs review'],
    converted: ['Sudah dicatat', 'Recorded'],
    held: ['Untuk bulan depan', 'For next month'],
    rejected: ['Ditolak', 'Rejected'],
    replaced: ['Diganti foto lain', 'Replaced'],
  },
  reasons: {
    unknown_sender: [
      'Nomor ini tidak terdaftar. Pengirim sudah ditanya nomor pelanggannya.',
      'No customer has this number. The sender has been asked for their customer number.',
    ],
    shared_number: [
      'Nomor ini dipakai beberapa pelanggan. Pengirim sudah ditanya nomor pelanggannya.',
      'Several customers share this number. The sender has been asked for their customer number.',
    ],
    matched_by_hand: [
      'Pastikan angka dan nomor meter di foto cocok, lalu terima.',
      'Check the digits and the meter number in the photo, then accept it.',
    ],
    inactive: ['Pelanggan ini tidak aktif.', 'This customer is not active.'],
    unreadable: [
      'Angka tidak terbaca, dan pengirim sudah diminta foto yang lebih jelas. Jika Anda bisa membacanya, ketik angkanya.',
      'No digits were read, and the sender has been asked for a clearer photo. If you can read them, type them in.',
    ],
    refused: [
      'Angka yang terbaca tidak bisa dicatat. Betulkan angkanya, atau tolak foto ini.',
      'The value that was read cannot be recorded. Correct it, or reject the photo.',
    ],
    replaced: ['Foto lain dari pelanggan ini yang dipakai.', 'Another photo from this customer was used.'],
  },
  from: ['Pengirim', 'From'],
  hiddenNumber: ['Nomor disembunyikan', 'Hidden number'],
  notRead: ['Tidak terbaca', 'Not read'],
  meterNo: ['Nomor meter', 'Meter number'],
  forPeriod: ['Untuk bulan', 'For the month'],
  whose: ['Meter siapa ini?', 'Whose meter is this?'],
  suggested: ['Menurut pengirim', 'The sender says so'],
  sameNumber: ['Nomor WhatsApp sama', 'Same WhatsApp number'],
  searchHint: ['Nama, nomor pelanggan atau meter', 'Name, customer or meter number'],
  rematch: ['Ganti pelanggan', 'Change the customer'],
  accept: ['Terima foto', 'Accept the photo'],
  reject: ['Tolak foto', 'Reject the photo'],
  rejectMessage: [
    'Foto ini tidak akan ditagih, dan pengirim diminta mengirim foto baru.',
    'It will not be billed, and the sender is asked for a new photo.',
  ],
  openReading: ['Lihat catatan meter', 'See the reading'],
} as const satisfies Words;
