import { privacy } from './privacy';
import type { ErrorWords, Words } from './words';

export const accounts = {
  privacy,
  settings: {
    account: ['Akun', 'Account'],
    name: ['Nama', 'Name'],
    editName: ['Ubah nama', 'Change your name'],
    utility: ['Layanan air', 'Utility'],
    editTerms: ['Ubah ketentuan', 'Change the terms'],
    terms: [
      'Jatuh tempo tanggal {{dueDay}} · denda {{latePenalty, rupiah}}',
      'Due on day {{dueDay}} · penalty {{latePenalty, rupiah}}',
    ],
    termsApply: [
      'Berlaku untuk tagihan berikutnya. Tagihan yang sudah terbit tidak berubah.',
      'This applies to bills from now on. Those already issued do not change.',
    ],
    connected: ['Terhubung', 'Connected'],
    notConnected: ['Belum diatur', 'Not set up'],
    leaving: ['Keluar dan hapus data', 'Sign-out and deletion'],
    signOut: ['Keluar', 'Sign out'],
    signOutTitle: ['Keluar dari akun ini?', 'Sign out of this account?'],
    signOutMessage: [
      'Salinan data pelanggan dihapus dari perangkat ini. Untuk masuk lagi, Anda perlu sinyal.',
      "This device's copy of the customers is removed. You will need a signal to sign in again.",
    ],
    unsent_one: ['{{count}} catatan belum terkirim', '{{count}} item is not sent yet'],
    unsent_other: ['{{count}} catatan belum terkirim', '{{count}} items are not sent yet'],
    unsentHint: [
      'Kirim dulu. Kalau tidak, catatan itu menunggu di perangkat ini sampai Anda atau pengelola masuk di sini.',
      'Send first. Otherwise it waits on this device until you or a manager signs in here.',
    ],
    sendNow: ['Kirim sekarang', 'Send now'],
  },
  passkeys: {
    title: ['Kunci sandi', 'Passkeys'],
    about: [
      'Masuk dengan sidik jari, wajah, atau kunci layar. Kode e-mail tetap bisa dipakai.',
      'Sign in with a fingerprint, face or screen lock. The e-mailed code still works.',
    ],
    unavailable: [
      'Kunci sandi tidak tersedia di perangkat atau alamat server ini.',
      'Passkeys are not available on this device or at this server address.',
    ],
    add: ['Tambah kunci sandi', 'Add a passkey'],
    added: ['Kunci sandi ditambahkan', 'Passkey added'],
    addedAt: ['Dibuat {{when}}', 'Added {{when}}'],
    usedAt: ['Terakhir dipakai {{when}}', 'Last used {{when}}'],
    unused: ['Belum pernah dipakai', 'Never used'],
    remove: ['Hapus kunci sandi', 'Remove the passkey'],
    removeMessage: [
      'Kunci sandi ini tidak bisa lagi dipakai untuk masuk.',
      'This passkey will no longer sign you in.',
    ],
    signIn: ['Masuk dengan kunci sandi', 'Sign in with a passkey'],
  },
  staff: {
    invite: ['Undang petugas', 'Invite someone'],
    send: ['Undang', 'Invite'],
    invited: ['{{name}} sudah bisa masuk dengan e-mail itu', '{{name}} can now sign in with that address'],
    emailHint: [
      'Dia bergabung saat masuk dengan alamat ini.',
      'They join when they sign in with this address.',
    ],
    role: ['Peran', 'Role'],
    can: {
      officer: ['Mencatat meter dan menerima pembayaran.', 'Reads meters and takes payments.'],
      manager: [
        'Juga mengatur pelanggan, tarif, petugas, laporan, dan penghapusan data.',
        'Also runs customers, tariffs, staff, reports and data deletion.',
      ],
    },
    you: ['Anda', 'You'],
    waiting: ['Belum masuk', 'Not signed in yet'],
    inactive: ['Nonaktif', 'Deactivated'],
    deactivate: ['Nonaktifkan', 'Deactivate'],
    deactivateMessage: [
      '{{name}} langsung keluar dari semua perangkat. Pastikan antreannya sudah terkirim. Anda bisa mengaktifkannya lagi.',
      '{{name}} is signed out everywhere at once. Make sure their queue has been sent. You can reactivate them later.',
    ],
    reactivate: ['Aktifkan lagi', 'Reactivate'],
    withdraw: ['Batalkan undangan', 'Withdraw the invitation'],
    withdrawMessage: [
      'Nama dan e-mail {{name}} dihapus dari daftar.',
      "{{name}}'s name and address leave the list.",
    ],
    erase: ['Hapus datanya', 'Erase their data'],
    eraseMessage: [
      'Nama, e-mail, dan kunci sandi {{name}} dihapus selamanya. Catatan meter dan pembayarannya tetap ada atas nama "Mantan petugas".',
      '{{name}}\'s name, address and passkeys go for good. Their readings and payments stay, under "Former officer".',
    ],
  },
} as const satisfies Words;

export const accountsErrors = {
  wrong_code: [
    'Kode salah atau sudah tidak berlaku. Periksa lagi, atau minta kode baru.',
    'The code is wrong or no longer valid. Check it, or ask for a new one.',
  ],
  passkey_unknown: [
    'Kunci sandi ini tidak dikenal. Masuklah dengan kode e-mail.',
    'This passkey is not known here. Sign in with an e-mailed code.',
  ],
  passkey_rejected: [
    'Kunci sandi dibatalkan atau tidak bisa dipakai. Coba lagi, atau pakai kode e-mail.',
    'The passkey was cancelled or could not be used. Try again, or use an e-mailed code.',
  ],
  account_inactive: [
    'Akun ini dinonaktifkan. Hubungi pengelola.',
    'This account is deactivated. Ask a manager.',
  ],
  https_required: [
    'Server hanya melayani alamat https. Hubungi pengurus server.',
    'The server answers only at an https address. Ask whoever runs it.',
  ],
  setup_code_wrong: [
    'Kode penyiapan salah atau kedaluwarsa. Kode baru sudah tampil di terminal server.',
    "The set-up code is wrong or has expired. A new one is in the server's terminal.",
  ],
  already_linked: ['Akun ini sudah terhubung ke layanan air.', 'This account already belongs to a utility.'],
  email_taken: ['Alamat ini sudah ada di daftar petugas.', 'This address is already on your staff list.'],
  last_manager: [
    'Harus tetap ada satu pengelola. Jadikan orang lain pengelola dulu, atau tutup layanan.',
    'There must be one manager left. Make someone else a manager first, or close the utility.',
  ],
  other_managers: [
    'Masih ada pengelola lain. Hanya pengelola terakhir yang bisa menutup layanan.',
    'There are other managers. Only the last one can close the utility.',
  ],
  name_mismatch: ['Ini bukan nama layanan air Anda.', "This is not the utility's name."],
  has_debt: [
    'Saldonya belum 0. Pilih apa yang terjadi dengan sisanya.',
    'The balance is not 0. Choose what happens to it.',
  ],
  has_credit: [
    'Kelebihan bayar harus dikembalikan, tidak bisa dihapuskan.',
    'Credit is refunded, never written off.',
  ],
  already_requested: [
    'Permintaan pelanggan ini sudah tercatat.',
    "This customer's request is already noted.",
  ],
  notice_failed: [
    'Pemberitahuan WhatsApp gagal terkirim, jadi belum ada yang dihapus. Coba lagi, atau beri tahu langsung.',
    'The WhatsApp notice could not be sent, so nothing was erased. Try again, or tell them yourself.',
  ],
  mail_failed: [
    'E-mail gagal dikirim. Periksa alamatnya, lalu coba lagi.',
    'The e-mail could not be sent. Check the address and try again.',
  ],
} as const satisfies ErrorWords;
