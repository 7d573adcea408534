import type { ListField, ListNotice, ListProblemCode } from '@core/customer-list';

import type { Pair, Words } from './words';

const fields = {
  customerNo: ['No pelanggan', 'Customer no'],
  name: ['Nama', 'Name'],
  address: ['Alamat', 'Address'],
  whatsapp: ['No WA', 'WhatsApp'],
  meterNo: ['No meter', 'Meter no'],
  meterDigits: ['Digit meter', 'Meter digits'],
  tariff: ['Golongan', 'Tariff'],
  status: ['Status', 'Status'],
  earlierReading: ['Meter sebelumnya', 'Earlier reading'],
  initialReading: ['Meter terakhir', 'Last reading'],
  openingBalance: ['Tunggakan', 'Arrears'],
} as const satisfies Record<ListField, Pair>;

const problems = {
  too_many_rows: [
    'Lebih dari 50.000 baris. Bagi menjadi beberapa berkas.',
    'There are over 50,000 rows. Split the file.',
  ],
  workbook_too_large: [
    'Isi berkas lebih dari 100 MB. Salin daftarnya saja ke berkas baru.',
    'The workbook unpacks to over 100 MB. Copy only the list into a new one.',
  ],
  old_workbook: [
    'Ini berkas .xls lama, atau bersandi. Simpan sebagai .xlsx tanpa sandi.',
    'This is an old .xls file, or it has a password. Save it as .xlsx with no password.',
  ],
  unreadable_file: [
    'Ini bukan berkas CSV atau .xlsx, atau berkasnya rusak.',
    'This is not a CSV or .xlsx file, or it is damaged.',
  ],
  not_utf8: [
    'Teksnya bukan UTF-8. Simpan sebagai .xlsx atau “CSV UTF-8”.',
    'The text is not UTF-8. Save the file as .xlsx or “CSV UTF-8”.',
  ],
  broken_quote: [
    'Ada tanda kutip (") yang tidak berpasangan.',
    'A quotation mark (") is not closed where it should be.',
  ],
  no_header: [
    'Baris judul tidak ditemukan. Beri judul kolom, paling tidak “No Pelanggan” dan “Nama”.',
    'No row of headings was found. Give the columns headings, at least “Customer No” and “Name”.',
  ],
  no_customers: ['Tidak ada pelanggan di bawah baris judul.', 'There are no customers under the headings.'],
  missing_column: [
    'Kolom “{{field}}” tidak ada. Tambahkan kolom itu.',
    'There is no “{{field}}” column. Add one.',
  ],
  two_columns: [
    'Kolom ini dan “{{other}}” sama-sama terbaca sebagai {{field}}. Hapus yang tidak dipakai.',
    'This column and “{{other}}” both read as {{field}}. Delete the one you do not mean.',
  ],
  unclear_column: [
    'Isi kolom ini tidak jelas. Kalau benar {{field}}, ganti judulnya menjadi “{{field}}”. Kalau bukan, ganti judul atau hapus.',
    'It is not clear what this column holds. If it is {{field}}, head it “{{field}}”. If not, rename or delete it.',
  ],
  sheets_repeat: [
    'Nomor {{value}} juga ada di lembar “{{other}}”. Pilih satu lembar, atau bedakan nomornya.',
    'Number {{value}} is also on the sheet “{{other}}”. Choose one sheet, or make the numbers differ.',
  ],
  extra_cells: [
    'Isian baris ini lebih banyak daripada judulnya. Mungkin ada koma di dalam angka atau alamat.',
    'This row has more values than there are headings. A number or address may contain the separator.',
  ],
  missing_value: [
    '{{field}} kosong. Isi, atau hapus baris ini.',
    '{{field}} is empty. Fill it in, or delete the row.',
  ],
  too_long: [
    'Terlalu panjang: paling banyak {{other}} huruf.',
    'This is too long: at most {{other}} characters.',
  ],
  formula_error: [
    'Rumusnya gagal atau belum dihitung ({{value}}). Ketik nilainya.',
    'The formula failed or was never worked out ({{value}}). Type the value.',
  ],
  scientific_number: [
    '{{value}} sudah dibulatkan oleh Excel, jadi angkanya hilang. Jadikan kolomnya Teks, lalu ketik ulang.',
    'The spreadsheet rounded this to {{value}} and lost its digits. Format the column as Text and type it again.',
  ],
  became_date: [
    'Excel mengubah isian ini menjadi tanggal ({{value}}). Jadikan kolomnya Teks, lalu ketik ulang.',
    'The spreadsheet turned this into a date ({{value}}). Format the column as Text and type it again.',
  ],
  not_whole_number: [
    '“{{value}}” bukan angka bulat. Tulis angkanya saja, misalnya 1250.',
    '“{{value}}” is not a whole number. Write only the digits, such as 1250.',
  ],
  out_of_range: ['{{value}} tidak mungkin untuk {{field}}.', '{{value}} is not possible for {{field}}.'],
  reading_too_long: [
    '{{value}} tidak muat di meter {{other}} digit. Tulis angka hitamnya saja, atau tambahkan kolom “Digit Meter”.',
    '{{value}} does not fit a meter of {{other}} digits. Write only the black digits, or add a “Meter Digits” column.',
  ],
  end_below_start: [
    'Meter akhir {{value}} di bawah meter awal {{other}}. Kalau meternya diganti, kosongkan meter awal.',
    'The end reading {{value}} is below the start reading {{other}}. If the meter was replaced, clear the start reading.',
  ],
  debt_too_small: [
    'Tunggakan seperti {{value}} terlalu kecil untuk rupiah. Tulis jumlah rupiah lengkap di kolom ini, misalnya 40000.',
    'Debts such as {{value}} are too small to be rupiah. Write this column in full rupiah, such as 40000.',
  ],
  debt_negative: [
    'Tunggakan tersimpan minus ({{value}}), yang berarti kelebihan bayar. Tulis tunggakan tanpa tanda minus.',
    'Debts are stored as negative ({{value}}), which means credit. Write what is owed with no minus sign.',
  ],
  bad_phone: [
    '“{{value}}” bukan satu nomor HP yang lengkap. Perbaiki atau kosongkan.',
    '“{{value}}” is not one complete phone number. Mend it or leave it empty.',
  ],
  unknown_status: [
    'Status “{{value}}” tidak dikenal. Tulis aktif, nonaktif atau putus.',
    'The status “{{value}}” is not known. Write active, inactive or disconnected.',
  ],
  unknown_tariff: [
    'Tidak ada golongan tarif aktif bernama “{{value}}”. Tambahkan di Tarif, atau samakan namanya.',
    'No tariff in use is called “{{value}}”. Add it under Tariffs, or make the names match.',
  ],
  no_tariff: [
    'Baris tanpa golongan: {{value}}, mulai dari baris ini. Pilih golongan untuk mereka di atas.',
    'Rows with no tariff: {{value}}, starting with this one. Choose a tariff for them above.',
  ],
  repeated_number: [
    'Nomor {{value}} sudah dipakai di baris {{other}}.',
    'Number {{value}} is already used in row {{other}}.',
  ],
} as const satisfies Record<ListProblemCode, Pair>;

const notices = {
  row_skipped: ['Dilewati, bukan pelanggan: {{value}}', 'Skipped, not a customer: {{value}}'],
  sheet_skipped: ['Lembar ini tidak diimpor.', 'This sheet is not imported.'],
  no_reading: [
    'Pelanggan tanpa angka meter: {{amount, whole}}. Yang baru akan mulai dari 0.',
    'Customers with no reading: {{amount, whole}}. New ones will start from 0.',
  ],
  counter_as_number: [
    'Tidak ada kolom nomor pelanggan, jadi nomor urut ini yang dipakai.',
    'There is no customer number column, so this running number is used.',
  ],
  charge_ignored: [
    'Kolom ini tidak dihitung sebagai tunggakan. Kalau masih terutang, jumlahkan ke kolom Tunggakan.',
    'This column is not counted as debt. If it is still owed, add it into the Arrears column.',
  ],
  total_differs: [
    'Baris jumlah menulis {{amount, rupiah}}, berbeda dari jumlah baris-barisnya.',
    'The totals row says {{amount, rupiah}}, which is not the sum of the rows.',
  ],
  credit: [
    '{{value}} dicatat punya kelebihan bayar {{amount, rupiah}}, karena angkanya minus.',
    '{{value}} gets {{amount, rupiah}} of credit, since the amount is negative.',
  ],
  name_differs: [
    'Nomor ini sudah milik {{value}}, yang sudah punya riwayat. Baris ini tidak diimpor.',
    'This number belongs to {{value}}, who already has records. The row is not imported.',
  ],
  name_replaced: [
    'Nomor ini sekarang milik {{value}}. Datanya akan diganti dengan baris ini.',
    'This number now belongs to {{value}}. This row will replace their details.',
  ],
} as const satisfies Record<ListNotice['code'], Pair>;

export const importing = {
  title: ['Impor pelanggan', 'Import customers'],
  start: ['Pindahkan isi buku Anda', 'Bring in your book'],
  intro: [
    'Pilih daftar pelanggan Anda, dalam Excel (.xlsx) atau CSV. Anda akan melihat hasilnya dulu sebelum ada yang disimpan.',
    'Choose your customer list, as an Excel (.xlsx) or CSV file. You will see the result before anything is saved.',
  ],
  pick: ['Pilih berkas', 'Choose a file'],
  pickAgain: ['Pilih berkas lagi', 'Choose a file again'],
  template: ['Unduh templat kosong', 'Get a blank template'],
  templateFile: ['daftar-pelanggan', 'customer-list'],
  needsTariff: ['Tambahkan tarif dulu', 'Add a tariff first'],
  needsTariffHint: ['Setiap pelanggan perlu golongan tarif.', 'Every customer needs a tariff.'],
  toTariffs: ['Buka Tarif', 'Open Tariffs'],
  defaultTariff: ['Golongan untuk baris yang tidak menyebutnya', 'Tariff for rows that name none'],
  noDefaultTariff: ['Tidak dipilih', 'None chosen'],
  sheet: ['Lembar', 'Sheet'],
  allSheets: ['Semua lembar', 'All sheets'],
  created: ['Pelanggan baru', 'New customers'],
  mended: ['Diperbaiki', 'Mended'],
  kept: ['Sudah ada, tidak diubah', 'Already there, unchanged'],
  totalDebt: ['Total tunggakan di berkas', 'Total debt in the file'],
  firstPeriod: ['Bulan pertama ditagih', 'First month billed'],
  columns: ['Kolom', 'Columns'],
  noHeading: ['(tanpa judul)', '(no heading)'],
  ignored: ['Diabaikan', 'Ignored'],
  example: ['Contoh isi: {{example}}', 'For example: {{example}}'],
  check: ['Periksa dulu', 'Check these first'],
  problemCount_one: ['{{count, whole}} masalah di berkas', '{{count, whole}} problem in the file'],
  problemCount_other: ['{{count, whole}} masalah di berkas', '{{count, whole}} problems in the file'],
  place: {
    file: ['Berkas', 'File'],
    sheet: ['Lembar “{{sheet}}”', 'Sheet “{{sheet}}”'],
    row: ['Baris {{row}}', 'Row {{row}}'],
    column: ['Kolom {{letter}} ({{column}})', 'Column {{letter}} ({{column}})'],
  },
  confirm_one: ['Impor {{count, whole}} pelanggan', 'Import {{count, whole}} customer'],
  confirm_other: ['Impor {{count, whole}} pelanggan', 'Import {{count, whole}} customers'],
  nothingNew: ['Semua pelanggan di berkas ini sudah ada.', 'Everyone in this file is already there.'],
  done: ['Impor selesai', 'Import finished'],
  doneCounts: [
    'Pelanggan baru: {{created, whole}}. Diperbaiki: {{mended, whole}}.',
    'New customers: {{created, whole}}. Mended: {{mended, whole}}.',
  ],
  toCustomers: ['Lihat pelanggan', 'See the customers'],
  fields,
  problems,
  notices,
} as const satisfies Words;
