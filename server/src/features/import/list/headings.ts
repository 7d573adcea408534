import type { ListField } from '@core/customer-list';

/**
 * What a heading says its column is. Beside the fields: `meter` could be the meter's number or its
 * reading, and `charge` is money that is not plainly an old debt.
 */
type Kind = ListField | 'meter' | 'charge';

export interface Meaning {
  kind: Kind;
  /** Among columns of one kind the highest wins. At `DOUBTFUL` the heading only resembles its kind. */
  rank: number;
  /** The month that the heading names, 0 to 11. */
  month?: number;
  /** Put before each value, as in "RT 01". */
  prefix?: string;
}

export const DOUBTFUL = 0;
/** The rank of a bare "No", which is a row counter whenever the book has a better column. */
export const COUNTER = 1;

const MONTHS = [
  'jan(uar[iy])?',
  '[fp]eb(ruar[iy])?',
  'mar(et|ch)?',
  'apr(il)?',
  'mei|may',
  'jun[ie]?',
  'jul[iy]?',
  'ag[ust]|agst?|agust(us)?|aug(ust)?',
  'sept?(ember)?',
  'o[kc]t(ober)?',
  'no[vp](ember)?',
  'de[sc](ember)?',
];
export const MONTH_NAME = MONTHS.join('|');
const MONTH_WORDS = MONTHS.map((name) => new RegExp(`\\b(${name})\\b`));
const NOISE = new RegExp(
  `\\b(${MONTH_NAME}|\\d+|rp|idr|rupiah|m|kubik|per|s d|sd|sampai|dengan|as of|of|dan|atau)\\b`,
  'g',
);

const NO = '(no|nomor|nomer|nmr|nr|num|number|kode|kd|code|id)';
const CUSTOMER =
  '(pelanggan|pel|pelg|plg|plgn|langganan|konsumen|anggota|nasabah|warga|customer|cust|client|member|subscriber)';
const CONNECTION = '(sambungan|sambung|samb|sr|sl|sambunganrumah|induk|register|registrasi|reg|connection)';
const ACCOUNT = '(rekening|rekeningair|rek|akun|account|acct|kartu|kontrak)';
const METER = '(meter|meteran|meterair|meteranair|watermeter|wm|mtr)';
const DIAL = '(stand|stan|std|angka|bacaan|pembacaan|catatan|posisi|kedudukan|indeks|reading|index)';
const READING = `(${DIAL}|${METER})+`;
const START =
  '(awal|lalu|lama|sebelumnya|sebelum|kemarin|(bulan|bln)(lalu|kemarin|sebelumnya)|start|starting|initial|opening|previous|prev|old|lastmonth)';
const END =
  '(akhir|terakhir|kini|baru|sekarang|skrg|saatini|(bulan|bln)ini|end|ending|final|closing|current|present|last|latest|new|thismonth)';
const PHONE =
  '(wa|whatsapp|whatsap|whatapp|watsap|hp|handphone|ponsel|seluler|telp|telepon|telpon|telefon|tlp|tlpn|tel|kontak|phone|telephone|mobile|cell|cellphone|contact)';
const DEBT =
  '(tunggakan|tungakan|tunggak|nunggak|hutang|utang|piutang|sisatagihan|sisabayar|sisapembayaran|kurangbayar|kekurangan|belum(di)?bayar|belumlunas|tagihan(lama|tertunggak|belum(di)?bayar)|arrears?|debts?|outstanding|owed|owing|unpaid|overdue|(amount|balance|past)due)';
const SUM = '(total|jumlah|jml|jmlh)';
const AMOUNT = '(sisa|saldo|nilai|nominal|besar|besarnya|amount|balance|old|opening|previous)';
const TARIFF = '(tarif|tarip|tariff|rate)';
const CLASS = '(golongan|gol|kategori|kelompok|klasifikasi|kelas|jenis|tipe|category|class|group|type)';

/** Tried in order on a heading with its spaces, dates and units taken out. */
const RULES: [pattern: string, kind: Kind, rank: number, prefix?: string][] = [
  [`${NO}+${CUSTOMER}|${CUSTOMER}${NO}|${NO}+${CONNECTION}${CUSTOMER}|nip?pel|npa`, 'customerNo', 5],
  [`${NO}+${CONNECTION}|${CONNECTION}${NO}`, 'customerNo', 4],
  [`${NO}+${ACCOUNT}${CUSTOMER}?|${ACCOUNT}${NO}|${NO}urut${CUSTOMER}`, 'customerNo', 3],
  [`${NO}?(kode|kd|code|id)`, 'customerNo', 2],
  [`${NO}(urut|urt)?|urut`, 'customerNo', COUNTER],
  [
    `(nama|nm)(lengkap)?(${CUSTOMER}|kk|kepalakeluarga|pemilik|pemakai|pengguna)*(lengkap|air)?|(${CUSTOMER}|full)*name`,
    'name',
    2,
  ],
  [`${CUSTOMER}|kepalakeluarga|pemilik|atasnama`, 'name', 1],
  ['(alamat)?rt', 'address', 1, 'RT'],
  ['(alamat)?rw', 'address', 1, 'RW'],
  [
    `(alamat|almt)(lengkap|rumah|tinggal|${CUSTOMER}|rt|rw|dusun)*|(${CUSTOMER}|full|home|street)?address`,
    'address',
    1,
  ],
  [
    '(dusun|dsn|dukuh|pedukuhan|padukuhan|kampung|banjar|jorong|lingkungan|desa|kelurahan|jalan|wilayah|lokasi|street|village|hamlet)+',
    'address',
    1,
  ],
  ['rtrw', 'address', 1, 'RT/RW'],
  ['blok', 'address', 1, 'Blok'],
  ['(no|nomor|nomer)rumah', 'address', 1, 'No.'],
  [`(?=.*(wa|whats))${NO}?(${PHONE}${NO}?)+(${CUSTOMER}|aktif)?`, 'whatsapp', 2],
  [`(${NO}|${CUSTOMER})?(${PHONE}${NO}?)+(${CUSTOMER}|aktif|person)?`, 'whatsapp', 1],
  [`(${NO}|seri|serial)+${METER}|${METER}(${NO}|seri|serial)+`, 'meterNo', 2],
  [`${NO}?(seri|serial)${NO}?`, 'meterNo', 1],
  [`${SUM}?digit${METER}?|${METER}digits?`, 'meterDigits', 1],
  [`(nama|kode)?(${CLASS}+${TARIFF}|${TARIFF}(${CLASS}|name)|(golongan|gol)${CUSTOMER}?)`, 'tariff', 3],
  [
    `(kategori|klasifikasi|category|${TARIFF})|${CLASS}(${CUSTOMER}|sambungan)|${CUSTOMER}${CLASS}`,
    'tariff',
    2,
  ],
  ['jenis|tipe|kelas|type|class', 'tariff', 1],
  [`status(${CUSTOMER}|sambungan|aktif)?|${CUSTOMER}status|aktif|active`, 'status', 1],
  [`(${READING})?${START}(${READING})?(bulan|bln|bulanini|blnini)?`, 'earlierReading', 1],
  [`${READING}${END}(bulan|bln)lalu`, 'earlierReading', 1],
  [`(${READING})?${END}(${READING})?(bulan|bln|bulanini|blnini)?`, 'initialReading', 1],
  [METER, 'meter', 1],
  [`${READING}(bulan|bln)?`, 'initialReading', 1],
  // These count months or give a date; they are no sum of money.
  [
    `(lama|umur|tanggal|tgl|status|ket|keterangan|${SUM}?(bulan|bln|months?(in)?))${DEBT}|${SUM}?${DEBT}(${SUM}?(bulan|bln)|months?|sejak|since)`,
    'charge',
    DOUBTFUL,
  ],
  [`${SUM}${AMOUNT}?${DEBT}|${DEBT}${SUM}|saldoakhir|closingbalance`, 'openingBalance', 3],
  [
    `${AMOUNT}*${DEBT}+(${START}|${END}|${AMOUNT}|${CUSTOMER}|air|rekening|tagihan|pembayaran)*|saldoawal|(opening|old|previous)?balance`,
    'openingBalance',
    2,
  ],
  ['(alamat|address)(?!email).*', 'address', 1],
  [`${NO}(hp|wa|whatsapp|telp|telepon).*`, 'whatsapp', 1],
  ['(golongan|kategori|(jenis|kelas|kode)tarif)(?!darah).*', 'tariff', 1],
  [`.*${DEBT}.*|saldo|sisa`, 'openingBalance', DOUBTFUL],
  [
    `${SUM}?(tagihan|denda|bill|penalty|harus(di)?bayar|deposit|titipan|lebihbayar).*|${SUM}(bayar)?`,
    'charge',
    1,
  ],
  [
    `(?!tanggal|tgl|date|ukuran|mer[ek]|sewa|biaya|kondisi|foto|petugas|pemakaian).*(stand|reading|angka|bacaan|meter).*`,
    'initialReading',
    DOUBTFUL,
  ],
];
const COMPILED = RULES.map(([pattern, kind, rank, prefix]) => ({
  pattern: new RegExp(`^(${pattern})$`),
  kind,
  rank,
  prefix,
}));

/** Longer than any heading, which also keeps the patterns above quick. */
const MAX_HEADING_LENGTH = 60;

/** Understands a heading in Indonesian or English, in any case and spacing. */
export function meaningOf(heading: string): Meaning | undefined {
  if (heading.length > MAX_HEADING_LENGTH) return undefined;
  const lower = heading.normalize('NFKD').toLowerCase().replace('#', ' no ');
  // A remark in brackets may say what the column is, "Tunggakan (bulan)", or only how to fill it in.
  const whole = match(lower);
  const bare =
    whole && (whole.rank > DOUBTFUL || whole.kind === 'charge') ? whole : match(lower.replace(/\(.*\)/, ''));
  return bare ?? whole;
}

function match(heading: string): Meaning | undefined {
  const words = heading
    .replace(/[^a-z\d]+/g, ' ')
    .replace(/([a-z])(\d)/g, '$1 $2')
    .trim();
  const month = MONTH_WORDS.findIndex((name) => name.test(words));
  // "Bulan Desember" is a date, while "Bulan" alone counts months.
  const dated = month < 0 ? words : words.replace(/\b(bulan|bln)\b/, '');
  const spelledOut = /^(\w ){2,}\w$/.test(words);
  const key = (spelledOut ? words : dated.replace(NOISE, '')).replaceAll(' ', '');
  const rule = COMPILED.find(({ pattern }) => pattern.test(key));
  if (!rule) return undefined;
  const { kind, rank, prefix } = rule;
  if (month < 0) return { kind, rank, prefix };
  return { kind: kind === 'meter' ? 'initialReading' : kind, rank, month };
}
