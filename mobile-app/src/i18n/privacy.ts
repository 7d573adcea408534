import type { Words } from './words';

export const privacy = {
  goes: ['Yang dihapus', 'What goes'],
  stays: ['Yang tetap ada', 'What stays'],
  forGood: ['Ini tidak bisa dibatalkan.', 'This cannot be undone.'],
  mine: {
    title: ['Hapus data saya', 'Delete my data'],
    goes: [
      'Nama, e-mail, dan kunci sandi Anda, semua sesi masuk, dan salinan data di perangkat ini.',
      'Your name, e-mail address and passkeys, every sign-in, and the copy on this device.',
    ],
    stays: [
      'Catatan meter dan pembayaran yang Anda buat, atas nama "Mantan petugas".',
      'The readings and payments that you took, under "Former officer".',
    ],
    next: ['Lanjutkan', 'Continue'],
    sure: ['Hapus data Anda sekarang?', 'Delete your data now?'],
    confirm: ['Ya, hapus data saya', 'Yes, delete my data'],
    done: ['Data Anda sudah dihapus', 'Your data has been deleted'],
    lastManager: ['Anda pengelola terakhir', 'You are the last manager'],
    lastManagerHint: [
      'Jadikan orang lain pengelola dan tunggu dia masuk, atau tutup layanan ini.',
      'Make someone else a manager and let them sign in, or close the utility.',
    ],
    handOver: ['Serahkan ke pengelola lain', 'Hand over to another manager'],
  },
  closing: {
    title: ['Tutup layanan air', 'Close the utility'],
    goes: [
      'Data pribadi semua pelanggan dan petugas, semua foto dan pesan, serta akun Anda. Penagihan dan pesan berhenti.',
      "Every customer's and officer's personal data, all photos and messages, and your account. Billing and messages stop.",
    ],
    stays: [
      'Tanggal dan jumlah uang tanpa nama, yang tidak bisa lagi dibuka dari aplikasi.',
      'Dates and amounts with no names, which the app can no longer open.',
    ],
    exportFirst: [
      'Pastikan antrean semua petugas sudah terkirim, lalu unduh pembukuan. Hanya berkas itu yang akan Anda punya.',
      "Have every officer's queue sent, then export the books. That file is all you will have.",
    ],
    typeName: ['Ketik nama layanan', "Type the utility's name"],
    confirm: ['Tutup dan hapus semuanya', 'Close and erase everything'],
    done: ['Layanan ditutup dan datanya dihapus', 'The utility is closed and its data erased'],
  },
  requests: {
    title: ['Permintaan hapus data', 'Deletion requests'],
    about: ['Dari warga, di kantor atau lewat WhatsApp', 'From residents, at the office or on WhatsApp'],
    none: ['Belum ada permintaan', 'No requests yet'],
    noneHint: [
      'Warga bisa mengirim HAPUS DATA lewat WhatsApp. Permintaan di kantor dicatat dari halaman pelanggan.',
      "Residents can send HAPUS DATA on WhatsApp. Note a request made at the office from the customer's page.",
    ],
    source: { office: ['Di kantor', 'At the office'], whatsapp: ['Lewat WhatsApp', 'On WhatsApp'] },
    today: ['Diminta hari ini', 'Asked today'],
    age_one: ['Menunggu {{count}} hari', 'Waiting for {{count}} day'],
    age_other: ['Menunggu {{count}} hari', 'Waiting for {{count}} days'],
    settling: ['Menunggu saldo 0', 'Waiting for a balance of 0'],
    done: ['Selesai {{when}}', 'Done {{when}}'],
    withdrawn: ['Ditarik {{when}}', 'Withdrawn {{when}}'],
  },
  resident: {
    title: ['Data pribadi', 'Personal data'],
    about: [
      'Warga berhak meminta datanya dihapus. Jumlah tagihan dan pembayaran tetap ada di pembukuan.',
      'A resident may ask for their data to be deleted. Billed and paid amounts stay in the books.',
    ],
    asked: ['Warga meminta datanya dihapus', 'The resident asked for their data to be deleted'],
    note: ['Catat permintaan untuk nanti', 'Note a request for later'],
    withdraw: ['Tarik permintaan', 'Withdraw the request'],
    withdrawMessage: [
      'Hanya jika warga membatalkannya, atau permintaan itu untuk pelanggan lain dengan nomor yang sama.',
      'Only if the resident took it back, or it was meant for another customer with the same number.',
    ],
    erase: ['Hapus data', 'Erase data'],
    settling: [
      'Hanya nama, alamat, dan nomor pelanggan yang masih disimpan. Ketiganya terhapus sendiri begitu saldo 0.',
      'Only the name, address and customer number are still kept. They go by themselves once the balance is 0.',
    ],
    erased: ['Data pribadi pelanggan ini sudah dihapus.', "This customer's personal data has been erased."],
    sheet: ['Hapus data {{name}}', "Erase {{name}}'s data"],
    extent: ['Apa yang dihapus?', 'What should go?'],
    delete: ['Hapus pelanggan', 'Delete the customer'],
    deleteHint: [
      'Belum ada tagihan atau pembayaran, jadi dia hilang sepenuhnya.',
      'There are no bills or payments, so they go entirely.',
    ],
    all: ['Nonaktifkan dan hapus semuanya', 'Deactivate and erase everything'],
    allHint: [
      'Nama, nomor, alamat, nomor meter, catatan, foto, pesan, dan tautan bayar. Tagihan dan pembayaran tetap ada tanpa nama.',
      'Name, numbers, address, meter number, notes, photos, messages and pay link. Bills and payments stay, with no name.',
    ],
    contact: ['Nomor WhatsApp, foto, dan pesan saja', 'Only the WhatsApp number, photos and messages'],
    contactHint: ['Dia tetap pelanggan dan tetap ditagih.', 'They stay a customer, and are still billed.'],
    debt: ['Sisa tagihan {{amount, rupiah}}', 'They owe {{amount, rupiah}}'],
    writeOff: ['Hapuskan utangnya', 'Write the debt off'],
    writeOffHint: [
      'Dicatat sebagai penyesuaian, dan tidak ditagih lagi.',
      'It is booked as an adjustment, and never collected.',
    ],
    keep: ['Tetap ditagih', 'Keep collecting it'],
    keepHint: [
      'Nama, alamat, dan nomor pelanggan disimpan sampai lunas, lalu terhapus sendiri.',
      'Name, address and customer number stay until it is paid, and then go by themselves.',
    ],
    credit: [
      'Ada kelebihan bayar {{amount, rupiah}}. Nama, alamat, dan nomor pelanggan disimpan sampai uang itu dikembalikan.',
      'They have {{amount, rupiah}} of credit. Name, address and customer number stay until it is refunded.',
    ],
    willBeTold: [
      'Warga diberi tahu lewat WhatsApp sebelum nomornya dihapus.',
      'The resident is told on WhatsApp before their number goes.',
    ],
    tellThem: [
      'Tidak ada pesan WhatsApp yang bisa dikirim. Beri tahu warga secara langsung.',
      'No WhatsApp message can be sent. Tell the resident yourself.',
    ],
    toldInPerson: ['Saya sudah memberi tahu warga', 'I have told the resident myself'],
    understood: ['Saya paham ini tidak bisa dibatalkan', 'I understand that this cannot be undone'],
    confirm: ['Hapus sekarang', 'Erase now'],
    done: ['Data sudah dihapus', 'The data has been erased'],
  },
} as const satisfies Words;
