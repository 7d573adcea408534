import type { Words } from './words';

export const setUp = {
  on: ['Aktif', 'On'],
  off: ['Belum aktif', 'Off'],
  demo: [
    'Di demo ini sudah aktif dengan tiruan. Tidak ada yang perlu diisi.',
    'In this demo it is already on, with a fake. Nothing needs filling in.',
  ],
  demoPhone: ['Buka ponsel warga', "Open the resident's phone"],
  needsAddress: [
    'Operator server perlu mengisi alamat publik (PUBLIC_URL) lebih dulu.',
    "The server's operator must first set its public address (PUBLIC_URL).",
  ],
  kept: ['Biarkan kosong untuk memakai yang tersimpan.', 'Leave it empty to keep what is saved.'],
  copy: ['Salin alamat', 'Copy the address'],
  turnOff: ['Nonaktifkan', 'Turn off'],
  whatsapp: {
    title: ['WhatsApp', 'WhatsApp'],
    intro: [
      'Tagihan dan struk dikirim otomatis dari nomor WhatsApp Business layanan Anda. Isian di bawah berasal dari Meta, dan kelima templat pesan harus sudah disetujui di sana.',
      "Bills and receipts go out by themselves from your utility's WhatsApp Business number. These details come from Meta, where the five message templates must be approved first.",
    ],
    paused: [
      'WhatsApp menolak kiriman (kode {{code}}). Periksa token, templat, dan pembayaran di Meta, lalu simpan lagi. Pesan yang tertunda tidak hilang.',
      'WhatsApp is refusing messages (code {{code}}). Check the token, the templates and the payment at Meta, then save again. Waiting messages are not lost.',
    ],
    phoneNumberId: ['ID nomor telepon', 'Phone number ID'],
    phoneNumberIdHint: [
      '"Phone number ID" di Meta, bukan nomor HP-nya.',
      'From Meta. Not the phone number itself.',
    ],
    accessToken: ['Token akses', 'Access token'],
    appSecret: ['Rahasia aplikasi (app secret)', 'App secret'],
    verifyToken: ['Token verifikasi', 'Verify token'],
    verifyTokenHint: ['Karang sendiri, lalu isikan juga di Meta.', 'Make one up, and give Meta the same.'],
    dailyLimit: ['Batas penerima per hari', 'Recipients a day'],
    dailyLimitHint: [
      'Akun baru mendapat 250. Sisanya dikirim esok hari.',
      'A new account gets 250. The rest go the next day.',
    ],
    consent: ['Warga sudah setuju dihubungi', 'Residents have agreed to be messaged'],
    consentHint: [
      'WhatsApp mewajibkannya. Catat nomor hanya untuk pelanggan yang setuju.',
      'WhatsApp requires this. Record a number only for customers who agree.',
    ],
    webhook: ['Alamat webhook untuk Meta', 'Webhook address for Meta'],
    turnOff: [
      'Kredensial dihapus, dan pesan yang masih antre tidak dikirim.',
      'The credentials are deleted, and messages that are waiting are not sent.',
    ],
  },
  qris: {
    title: ['QRIS', 'QRIS'],
    intro: [
      'Warga membayar dengan DANA, OVO, ShopeePay atau aplikasi bank, langsung ke rekening merchant layanan Anda. Isian di bawah berasal dari penyedia QRIS Anda.',
      "Residents pay with DANA, OVO, ShopeePay or a bank's app, straight into your utility's merchant account. These details come from your QRIS provider.",
    ],
    noProviders: [
      'Operator server perlu mendaftarkan penyedia QRIS Anda (QRIS_PROVIDERS) lebih dulu.',
      "The server's operator must first list your QRIS provider (QRIS_PROVIDERS).",
    ],
    provider: ['Penyedia', 'Provider'],
    merchantId: ['ID merchant', 'Merchant ID'],
    storeId: ['ID toko (jika ada)', 'Store ID (if any)'],
    terminalId: ['ID terminal (jika ada)', 'Terminal ID (if any)'],
    clientId: ['ID klien', 'Client ID'],
    clientSecret: ['Rahasia klien (client secret)', 'Client secret'],
    privateKey: ['Kunci privat Anda', 'Your private key'],
    privateKeyHint: ['Tempel seluruh isi berkas kunci RSA.', "Paste the RSA key file's whole text."],
    providerPublicKey: ['Kunci publik penyedia', "The provider's public key"],
    providerPublicKeyHint: [
      'Tanpa ini, pembayaran tercatat sedikit lebih lambat.',
      'Without it, payments show a little later.',
    ],
    notify: ['Alamat notifikasi untuk penyedia', 'Notification address for the provider'],
    turnOff: [
      'Kredensial dihapus, dan QRIS tidak ditawarkan lagi.',
      'The credentials are deleted, and QRIS is no longer offered.',
    ],
  },
  mismatch: {
    title: ['Notifikasi yang perlu dicek', 'Notices to check'],
    hint: [
      'Tidak ada saldo yang berubah. Cari referensinya di mutasi penyedia. Jika uangnya memang masuk atau keluar, sesuaikan saldo pelanggan.',
      "No balance has changed. Look the reference up in the provider's statement. If money did arrive or leave, adjust the customer's balance.",
    ],
    kinds: {
      unknown_reference: ['Referensi tidak dikenal', 'Unknown reference'],
      other_amount: ['Jumlah berbeda', 'Another amount'],
      other_merchant: ['Merchant berbeda', 'Another merchant'],
      refunded: ['Dikembalikan oleh penyedia', 'Refunded by the provider'],
    },
    reference: ['Referensi', 'Reference'],
    reported: ['Dilaporkan', 'Reported'],
    expected: ['Seharusnya', 'Expected'],
    dismiss: ['Sudah dicek', 'Mark as checked'],
  },
} as const satisfies Words;
