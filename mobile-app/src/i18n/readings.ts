import type { ErrorWords, Words } from './words';

export const readings = {
  one: ['Catatan meter', 'Reading'],
  span: ['{{from}} ke {{to}}', '{{from}} to {{to}}'],
  carried: [
    'Termasuk {{m3, whole}} m³ dari meter lama sebelum diganti.',
    'Includes {{m3, whole}} m³ from the old meter before it was replaced.',
  ],
  rolledOver: ['Meter berputar kembali ke nol.', 'The meter rolled over to zero.'],
  takenAt: ['Dicatat', 'Taken'],
  takenBy: ['Oleh', 'By'],
  reviewedBy: ['Diperiksa', 'Reviewed'],
  source: ['Cara', 'How'],
  sources: {
    officer: ['Foto petugas', "Officer's photo"],
    whatsapp: ['Foto lewat WhatsApp', 'Photo over WhatsApp'],
    manual: ['Diketik', 'Typed'],
  },
  ocr: ['Terbaca dari foto', 'Read from the photo'],
  ocrResult: ['{{value}} (yakin {{percent}}%)', '{{value}} ({{percent}}% sure)'],
  recent: ['Pemakaian sebelumnya', 'Earlier usage'],
  openBill: ['Lihat tagihan', 'See the bill'],
  review: {
    value: ['Angka di meter', 'Value on the meter'],
    typeIt: ['Ketik angka hitam yang terlihat di meter.', 'Type the black digits that the meter shows.'],
    confirm: ['Konfirmasi dan tagih', 'Confirm and bill'],
    reject: ['Tolak catatan', 'Reject the reading'],
    rejectMessage: [
      'Catatan ini tidak akan ditagih dan sisa tagihan tidak berubah. Meter perlu dicatat ulang.',
      'It will not be billed, and what is owed does not change. The meter needs to be read again.',
    ],
    forManager: ['Menunggu pemeriksaan pengelola.', 'Waiting for a manager to review it.'],
  },
  previous: ['Meter awal', 'Previous'],
  current: ['Meter akhir', 'Current'],
  usage: ['Pemakaian', 'Usage'],
  state: {
    pending_review: ['Perlu diperiksa', 'Needs review'],
    confirmed: ['Dikonfirmasi', 'Confirmed'],
    rejected: ['Ditolak', 'Rejected'],
  },
  reasons: {
    low_confidence: [
      'Angka di foto kurang jelas terbaca.',
      'The digits in the photo were not read with confidence.',
    ],
    high_usage: ['Pemakaian jauh di atas biasanya.', 'The usage is far above the usual.'],
    photo_disagrees: ['Angka yang diketik berbeda dari foto.', 'The typed value differs from the photo.'],
    below_previous: ['Angka lebih kecil dari meter awal.', 'The value is below the previous reading.'],
    repeated_photo: ['Foto ini sudah pernah dikirim.', 'This photo has been sent before.'],
    held: ['Foto disimpan untuk bulan berikutnya.', 'The photo is held for next month.'],
  },
} as const satisfies Words;

export const readingsErrors = {
  not_an_image: [
    'Berkas ini bukan foto JPEG, PNG, atau WebP.',
    'This file is not a JPEG, PNG or WebP picture.',
  ],
  image_damaged: [
    'Foto terpotong atau rusak. Ambil foto lagi.',
    'The picture is cut short or damaged. Take it again.',
  ],
  heic_unsupported: [
    'Foto HEIC tidak didukung. Kirim sebagai JPEG.',
    'HEIC pictures are not supported. Send it as JPEG.',
  ],
  image_too_large: [
    'Foto melebihi 20 MB atau 120 megapiksel.',
    'The picture is over 20 MB or 120 megapixels.',
  ],
  photo_missing: [
    'Foto tidak ada di server. Ambil foto lagi.',
    'The server does not have the photo. Take it again.',
  ],
  negative_usage: [
    'Pemakaian menjadi negatif: angka ini di bawah meter awal ({{previousValue}}). Jika meter berputar kembali ke nol, pengelola bisa menandainya. Jika catatan lalu terlalu tinggi dan sudah lunas, pengelola mencatat {{previousValue}} lagi dengan keterangan, sampai meter menyusul.',
    'Usage would be negative: this is below the previous reading ({{previousValue}}). If the meter rolled over to zero, a manager can mark that. If the last reading was too high and is paid, a manager records {{previousValue}} again with a note, until the meter catches up.',
  ],
  value_too_long: [
    'Terlalu panjang: meter ini punya {{digits}} angka hitam. Angka merah tidak ditulis.',
    'Too long: this meter has {{digits}} black digits. Leave out the red ones.',
  ],
  beyond_final_reading: [
    'Angka ini di atas angka terakhir meter yang sudah dilepas.',
    'This is above the final reading of the meter that was removed.',
  ],
  already_read: [
    'Meter ini sudah dicatat untuk bulan tersebut.',
    'This meter has already been read for that month.',
  ],
  superseded: [
    'Pelanggan sudah punya tagihan yang lebih baru. Air ini akan ditagih pada pencatatan berikutnya.',
    'The customer has a later bill. The next reading will bill this water.',
  ],
  before_first_period: [
    'Bulan tersebut sebelum bulan pertama pelanggan ini ditagih.',
    'That month is before the first one this customer is billed for.',
  ],
  period_not_allowed: [
    'Catatan meter hanya untuk bulan pencatatannya atau bulan sebelumnya.',
    'A reading is for the month it was taken in, or the month before.',
  ],
  note_required: ['Tanpa foto, keterangan wajib diisi.', 'With no photo, a note is required.'],
  reading_locked: [
    'Hanya catatan terakhir yang bisa dikoreksi, selama tagihannya belum lunas.',
    'Only the latest reading can be corrected, and only until its bill is paid.',
  ],
  not_pending: ['Catatan ini sudah diperiksa.', 'This reading has already been reviewed.'],
  reading_held: [
    'Catatan ini disimpan untuk bulan yang belum mulai.',
    'This reading is held for a month that has not begun.',
  ],
} as const satisfies ErrorWords;
