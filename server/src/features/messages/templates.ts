import type { FilledTemplate } from '../../gateways/whatsapp/gateway';

const BILL_DETAILS = `Dari: {{2}}
Pelanggan: {{3}}
Bulan: {{4}}
Pemakaian: {{5}}
Rincian: {{6}}
Jatuh tempo: {{7}}

Tagihan dapat dibayar kepada petugas. Balas BERHENTI jika tidak ingin menerima pesan ini.`;

/** The bodies that a utility submits to WhatsApp for approval, by name. Free text is made from the same ones. */
export const TEMPLATES = {
  tagihan_air: `Sisa tagihan air Anda: *{{1}}*\n\n${BILL_DETAILS}`,
  koreksi_tagihan_air: `Sisa tagihan air Anda setelah koreksi: *{{1}}*
Pesan ini menggantikan tagihan sebelumnya untuk bulan yang sama.\n\n${BILL_DETAILS}`,
  struk_air: `Sisa tagihan air Anda: *{{1}}*

Pembayaran {{2}} sudah kami terima.
Dari: {{3}}
Pelanggan: {{4}}
Nomor struk: {{5}}
Tanggal bayar: {{6}}

Terima kasih. Simpan pesan ini sebagai bukti pembayaran.`,
  foto_meter_ditolak:
    'Foto meter yang Anda kirim ke {{1}} tidak dapat dipakai. Mohon kirim foto baru dari dekat, dengan semua angka terlihat jelas.',
  data_dihapus:
    'Sesuai permintaan, nomor WhatsApp dan data pribadi Anda di {{1}} sekarang kami hapus. Ini pesan terakhir dari kami ke nomor ini.',
} as const;

export type TemplateName = keyof typeof TEMPLATES;

/** A message in both of its forms. With no template it can go only inside the 24-hour window. */
export interface Wording {
  text: string;
  template?: FilledTemplate;
}

const FULLWIDTH_OFFSET = 0xfee0;

/**
 * WhatsApp refuses a value with a line break, and reads a pair of `*`, `_`, `~` or backticks as formatting.
 * It has no escape for them, so the first of a pair becomes its full-width twin.
 */
function plainValue(value: string): string {
  const oneLine = value.replace(/[\s\p{Cc}\p{Bidi_Control}]+/gu, ' ').trim();
  const widen = (mark: string): string => String.fromCharCode(mark.charCodeAt(0) + FULLWIDTH_OFFSET);
  return oneLine.replace(/([*_~`])(?=.*\1)/g, widen) || '-';
}

export function fillTemplate(
  name: TemplateName,
  rawValues: string[],
  link?: { site: string | null; token: string | null },
): Wording {
  const values = rawValues.map(plainValue);
  const body = TEMPLATES[name].replace(
    /\{\{(\d)\}\}/g,
    (_, place: string) => values[Number(place) - 1] ?? '',
  );
  if (!link?.site || !link.token) return { text: body, template: { name, values } };
  return {
    text: `${body}\n\nLihat tagihan: ${link.site}/p/${link.token}`,
    template: { name, values, linkSuffix: link.token },
  };
}
