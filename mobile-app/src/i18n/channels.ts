import { setUp } from './channel-set-up';
import { inbox } from './inbox';
import type { ErrorWords, Words } from './words';

export const channels = {
  inbox,
  setUp,
  send: {
    resend: ['Kirim ulang tagihan', 'Resend bill'],
    queued: ['Tagihan masuk antrean kirim', 'The bill is queued to send'],
    byHand: ['Kirim dari WhatsApp saya', 'Send from my WhatsApp'],
    nextTry: ['Dicoba lagi {{when}}.', 'Next try: {{when}}.'],
    code: ['Kode WhatsApp: {{code}}.', 'WhatsApp code: {{code}}.'],
    problems: {
      retry: ['WhatsApp sibuk atau tidak terjangkau.', 'WhatsApp was busy or out of reach.'],
      unknown: [
        'WhatsApp tidak menjawab, jadi pesan mungkin sudah sampai.',
        'WhatsApp did not answer, so the message may have arrived.',
      ],
      hold: ['WhatsApp menahan pesan ini.', 'WhatsApp is withholding this message.'],
      permanent: [
        'Pesan tidak bisa dikirim. Periksa nomor pelanggan.',
        "It cannot be delivered. Check the customer's number.",
      ],
      account: [
        'Ada masalah pada akun WhatsApp layanan.',
        "There is a fault in the utility's WhatsApp account.",
      ],
      daily_limit: ['Batas harian WhatsApp sudah tercapai.', "WhatsApp's daily limit has been reached."],
    },
  },
  run: {
    retry: ['Kirim ulang yang gagal', 'Retry failed sends'],
    retried_one: ['{{count}} tagihan masuk antrean kirim', '{{count}} bill is queued to send'],
    retried_other: ['{{count}} tagihan masuk antrean kirim', '{{count}} bills are queued to send'],
    deferred: [
      'Batas harian WhatsApp tercapai. Menunggu: {{bills, whole}} tagihan, dikirim mulai {{next}} dan selesai sekitar {{last}}.',
      "WhatsApp's daily limit has been reached. Bills waiting: {{bills, whole}}. They go from {{next}}, the last on about {{last}}.",
    ],
    paused: [
      'WhatsApp menolak kiriman (kode {{code}}). Menunggu: {{bills, whole}} tagihan, dicoba lagi {{next}}.',
      'WhatsApp is refusing messages (code {{code}}). Bills waiting: {{bills, whole}}. Next try: {{next}}.',
    ],
    off: [
      'WhatsApp belum aktif, jadi tagihan tidak dikirim otomatis. Kirim dari halaman tiap tagihan, atau cetak slip.',
      "WhatsApp is not set up, so bills are not sent by themselves. Send each from its bill's page, or print slips.",
    ],
    openSetUp: ['Atur WhatsApp', 'Set up WhatsApp'],
  },
  slips: {
    title: ['Slip tagihan', 'Bill slips'],
    hint: [
      'Tagihan yang belum terkirim dan belum lunas, urut alamat.',
      'Bills that are neither sent nor paid, in address order.',
    ],
    print_one: ['Cetak {{count}} slip', 'Print {{count}} slip'],
    print_other: ['Cetak {{count}} slip', 'Print {{count}} slips'],
    shareHint: [
      'Slip dibagikan sebagai berkas. Buka di peramban untuk mencetaknya.',
      'The slips are shared as a file. Open it in a browser to print them.',
    ],
    none: ['Tidak ada slip untuk dicetak', 'There are no slips to print'],
    noneHint: [
      'Semua tagihan bulan ini sudah terkirim atau lunas.',
      "All this month's bills are sent or paid.",
    ],
  },
  qr: {
    show: ['Tampilkan QR {{amount, rupiah}}', 'Show a QR for {{amount, rupiah}}'],
    title: ['Bayar dengan QRIS', 'Pay by QRIS'],
    picture: ['Kode QRIS', 'QRIS code'],
    scan: [
      'Pindai dengan DANA, OVO, ShopeePay atau aplikasi bank.',
      "Scan it with DANA, OVO, ShopeePay or a bank's app.",
    ],
    waiting: ['Menunggu pembayaran · {{time}}', 'Waiting for payment · {{time}}'],
    checking: ['Waktu habis. Memastikan apakah sudah dibayar…', 'Time is up. Checking whether it was paid…'],
    noSignal: [
      'Belum bisa memeriksa pembayaran. Jika warga sudah membayar, jangan terima tunai: pembayarannya tetap tercatat.',
      'The payment cannot be checked just now. If the resident has paid, take no cash: it is recorded all the same.',
    ],
    failed: [
      'Pembayaran gagal. Buat QR baru, atau terima tunai.',
      'The payment failed. Make a new QR, or take cash.',
    ],
    expired: [
      'QR sudah kedaluwarsa. Buat QR baru, atau terima tunai.',
      'The QR has run out. Make a new one, or take cash.',
    ],
    again: ['Buat QR baru', 'Make a new QR'],
    offline: [
      'QRIS perlu sambungan internet. Tunai tetap bisa diterima.',
      'QRIS needs a connection. Cash can still be taken.',
    ],
  },
} as const satisfies Words;

export const channelsErrors = {
  whatsapp_off: ['WhatsApp belum aktif untuk layanan ini.', 'WhatsApp is not set up for this utility.'],
  no_number: ['Pelanggan ini tidak punya nomor WhatsApp.', 'This customer has no WhatsApp number.'],
  opted_out: [
    'Pelanggan meminta tidak dikirimi pesan. Ia bisa membalas MULAI untuk menerimanya lagi.',
    'The customer asked for no more messages. They can reply MULAI to get them again.',
  ],
  bill_void: ['Tagihan yang dibatalkan tidak dikirim.', 'A void bill is not sent.'],
  no_public_url: setUp.needsAddress,
  account_in_use: ['Akun ini sudah dipakai layanan air lain.', 'Another utility already uses this account.'],
  bad_signature: ['Tanda tangan digitalnya salah.', 'The signature is wrong.'],
  not_matched: ['Pilih dulu pelanggan untuk foto ini.', 'Match the photo to a customer first.'],
  inbox_item_done: [
    'Foto ini sudah diterima atau ditolak.',
    'This photo has already been accepted or rejected.',
  ],
  qris_off: ['QRIS belum aktif untuk layanan ini.', 'QRIS is not set up for this utility.'],
  qris_unavailable: [
    'Penyedia QRIS tidak memberi QR (kode {{providerCode}}). Coba lagi, atau terima tunai.',
    'The QRIS provider gave no QR (code {{providerCode}}). Try again, or take cash.',
  ],
  qris_limit: [
    'Satu pembayaran QRIS paling banyak Rp10.000.000.',
    'One QRIS payment is at most Rp10.000.000.',
  ],
  qr_pending: [
    'Masih ada QR yang bisa dibayar. Coba lagi setelah habis, paling lama 15 menit.',
    'A QR may still be paid. Try again once it has run out, within 15 minutes.',
  ],
  nothing_owed: ['Pelanggan ini tidak punya sisa tagihan.', 'This customer owes nothing.'],
} as const satisfies ErrorWords;
