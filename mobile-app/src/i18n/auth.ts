import type { Words } from './words';

export const auth = {
  tagline: ['Catat meter, kirim tagihan, terima pembayaran.', 'Read meters, send bills, take payments.'],
  server: {
    title: ['Sambungkan ke server', 'Connect to your server'],
    label: ['Alamat server', 'Server address'],
    hint: ['Tanyakan kepada pengelola. Cukup diisi sekali.', 'Ask your manager. You type it only once.'],
    connect: ['Sambungkan', 'Connect'],
    change: ['Ganti server ({{host}})', 'Change server ({{host}})'],
    invalid: ['Tulis alamat seperti air.desacontoh.id.', 'Type an address such as water.example.org.'],
    insecure: [
      'Alamat http:// tidak terenkripsi. Pakai alamat https://.',
      'An http:// address is not encrypted. Use the https:// address.',
    ],
  },
  signIn: ['Masuk', 'Sign in'],
  email: ['Alamat e-mail', 'E-mail address'],
  emailHint: [
    'Anda akan mendapat kode sekali pakai. Tanpa kata sandi.',
    'You get a one-time code. There is no password.',
  ],
  sendCode: ['Kirim kode', 'Send code'],
  codeTitle: ['Masukkan kode', 'Enter the code'],
  code: ['Kode masuk', 'Sign-in code'],
  delivery: {
    email: [
      'Kode 6 angka dikirim ke {{email}}. Periksa juga folder spam.',
      'A 6-digit code was sent to {{email}}. Check spam too.',
    ],
    terminal: [
      'Server ini belum bisa mengirim e-mail. Kode untuk {{email}} tercetak di terminal server.',
      "This server has no e-mail set up. The code for {{email}} is printed in the server's terminal.",
    ],
    demo: [
      'Ini demo. Kode untuk {{email}} adalah 000000.',
      'This is a demo. The code for {{email}} is 000000.',
    ],
  },
  sendAgain: ['Kirim ulang', 'Send again'],
  sentAgain: ['Kode baru sudah dikirim', 'A new code was sent'],
  otherEmail: ['Ganti e-mail', 'Change e-mail'],
  notLinked: {
    title: ['Belum terhubung', 'Not linked yet'],
    invited: [
      'Petugas: minta pengelola mengundang {{email}}, lalu periksa lagi.',
      'Officers: ask your manager to invite {{email}}, then check again.',
    ],
    checkAgain: ['Periksa lagi', 'Check again'],
    stillNot: ['Belum ada undangan untuk e-mail ini', 'This address has no invitation yet'],
    manager: [
      'Pengelola baru: mulai dengan membuat layanan air.',
      'New managers: start by creating your utility.',
    ],
    signOut: ['Keluar', 'Sign out'],
  },
  utility: {
    create: ['Buat layanan air', 'Create a utility'],
    name: ['Nama layanan air', 'Name of the utility'],
    nameHint: ['Tertulis di tagihan dan struk.', 'Shown on bills and receipts.'],
    managerName: ['Nama Anda', 'Your name'],
    timezone: ['Zona waktu', 'Time zone'],
    zones: {
      west: ['WIB (Sumatra, Jawa)', 'WIB (Sumatra, Java)'],
      central: ['WITA (Bali, NTB, NTT, Sulawesi)', 'WITA (Bali, NTB, NTT, Sulawesi)'],
      east: ['WIT (Maluku, Papua)', 'WIT (Maluku, Papua)'],
    },
    firstPeriod: ['Bulan pertama yang ditagih', 'First month to bill'],
    firstPeriodHint: [
      'Pada {{day}}, pelanggan yang belum dicatat untuk bulan itu otomatis ditagih biaya admin.',
      'On {{day}}, customers not read for that month are billed the admin fee automatically.',
    ],
    dueDay: ['Tanggal jatuh tempo', 'Due day'],
    dueDayHint: ['Tanggal 1–28 di bulan berikutnya.', 'Day 1–28 of the next month.'],
    latePenalty: ['Denda terlambat', 'Late penalty'],
    latePenaltyHint: [
      'Sekali untuk tiap tagihan yang terlambat. Boleh 0.',
      'Once for each overdue bill. It may be 0.',
    ],
    setupCode: ['Kode penyiapan', 'Set-up code'],
    setupCodeHint: [
      'Tercetak di terminal server saat dijalankan.',
      "Printed in the server's terminal when it starts.",
    ],
    fixed: [
      'Mata uang rupiah (IDR). Penagihan otomatis setiap tanggal 1.',
      'The currency is rupiah (IDR). Billing runs on the 1st of each month.',
    ],
  },
} as const satisfies Words;
