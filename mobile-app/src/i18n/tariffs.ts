import type { Words } from './words';

export const tariffs = {
  title: ['Golongan tarif', 'Tariffs'],
  one: ['Golongan tarif', 'Tariff category'],
  add: ['Tambah tarif', 'Add a tariff'],
  edit: ['Ubah tarif', 'Edit the tariff'],
  none: ['Belum ada tarif', 'No tariffs yet'],
  noneHint: ['Buat satu golongan, misalnya Rumah Tangga.', 'Make one category, such as Household.'],
  name: ['Nama golongan', 'Category name'],
  adminFee: ['Biaya admin', 'Admin fee'],
  adminFeeHint: ['Ditagih tiap bulan, juga tanpa pemakaian.', 'Billed every month, even with no usage.'],
  prices: ['Harga air per m³', 'Water prices per m³'],
  pricesHint: [
    'Untuk biaya minimum, beri blok pertama harga 0 dan masukkan biayanya ke biaya admin.',
    'For a minimum charge, price the first block at 0 and put the charge in the admin fee.',
  ],
  upTo: ['Batas blok {{number}}', 'Block {{number}} up to'],
  price: ['Harga blok {{number}}', 'Block {{number}} price'],
  rest: ['Seterusnya', 'The rest'],
  addBlock: ['Tambah blok', 'Add a block'],
  removeBlock: ['Hapus blok {{number}}', 'Remove block {{number}}'],
  range: {
    all: ['Semua pemakaian', 'All usage'],
    between: ['{{from, whole}}–{{to, whole}} m³', '{{from, whole}}–{{to, whole}} m³'],
    above: ['Di atas {{above, whole}} m³', 'Above {{above, whole}} m³'],
  },
  perM3: ['{{price, rupiah}}/m³', '{{price, rupiah}}/m³'],
  line: ['{{m3, whole}} m³ × {{price, rupiah}}', '{{m3, whole}} m³ × {{price, rupiah}}'],
  active: ['Masih dipakai', 'In use'],
  activeHint: [
    'Jika dimatikan, golongan ini tidak ditawarkan untuk pelanggan baru.',
    'When off, this category is not offered for new customers.',
  ],
  inactive: ['Tidak dipakai', 'Not in use'],
  issuedKeepPrices: [
    'Harga baru hanya berlaku untuk tagihan berikutnya. Jika tarif salah ketik, tagihan yang belum lunas bisa dihitung ulang.',
    'New prices apply only to later bills. If a tariff was mistyped, bills that are not yet paid can be repriced.',
  ],
  example: {
    title: ['Contoh tagihan', 'A worked example'],
    usage: ['Jika pemakaiannya', 'If the usage is'],
    total: ['Total tagihan', 'Bill total'],
    waiting: ['Lengkapi harga untuk melihat contohnya.', 'Fill in the prices to see the example.'],
  },
} as const satisfies Words;
