import { v7 as newId } from 'uuid';
import type { Tx } from '../../scope';
import { HOUR_MS, shifted } from '../channels/time';
import { SEND_JOB } from './enqueue';
import { fillTemplate, type Wording } from './templates';

/** Anyone can write to the utility's number, so no reply holds a name or an amount. */
const REPLIES = {
  help: 'Ini layanan otomatis tagihan air. Untuk mencatat meter, kirim foto meter air Anda dengan semua angka terlihat jelas. Untuk hal lain, silakan hubungi petugas.',
  unsupported:
    'Maaf, kiriman itu tidak dapat kami baca. Mohon kirim foto meter air sebagai foto biasa, paling besar 20 MB.',
  too_many: 'Foto dari nomor ini sudah terlalu banyak hari ini. Mohon coba lagi besok, atau hubungi petugas.',
  not_fetched: 'Maaf, foto Anda gagal kami terima. Mohon kirim sekali lagi.',
  ask_customer_no:
    'Terima kasih, foto sudah kami terima. Mohon balas dengan nomor pelanggan untuk meter ini. Nomornya ada pada tagihan atau struk Anda.',
  customer_no_noted:
    'Terima kasih. Pengelola akan mencocokkan foto Anda dengan data pelanggan, lalu tagihannya dibuat.',
  unreadable:
    'Maaf, angka meter pada foto itu belum terbaca. Mohon bersihkan kaca meter, lalu foto lagi dari dekat di tempat terang.',
  in_review:
    'Terima kasih, foto sudah kami terima dan akan diperiksa pengelola. Tagihan dibuat setelah angkanya dipastikan.',
  held: 'Terima kasih, foto sudah kami terima. Tagihan bulan ini sudah terbit, jadi foto ini disimpan untuk bulan depan. Bulan depan Anda tetap boleh mengirim foto baru.',
  repeated: 'Foto ini sudah kami terima sebelumnya, jadi tidak perlu dikirim lagi.',
  recorded: 'Terima kasih, angka meter dari foto Anda sudah dicatat.',
  recorded_stopped:
    'Terima kasih, angka meter dari foto Anda sudah dicatat. Balas MULAI untuk menerima tagihan lewat WhatsApp lagi.',
  stopped:
    'Baik, tagihan tidak akan dikirim lagi ke nomor ini. Tagihan tetap berlaku dan dapat ditanyakan kepada petugas. Balas MULAI untuk menerimanya lagi.',
  resumed: 'Baik, jika nomor ini terdaftar, tagihan akan dikirim lagi ke sini.',
  erasure_requested:
    'Permintaan hapus data sudah kami terima dan akan ditangani pengelola. Kami kabari sebelum nomor ini dihapus. Catatan jumlah pembayaran tetap disimpan tanpa nama.',
  erased_stranger:
    'Nomor ini tidak terdaftar sebagai pelanggan. Foto dan pesan dari nomor ini yang belum menjadi catatan meter sudah kami hapus, dan nomornya ikut terhapus dalam 8 hari. Untuk menghapus data pelanggan, silakan hubungi pengelola.',
} as const;

/** `rejected` may come days after the photo, so it has a template. */
export type ReplyKind = keyof typeof REPLIES | 'rejected';

/** Replies to something that a person may well do twice in a row. Any other goes once an hour. */
const TWICE_AN_HOUR = new Set<ReplyKind>(['unreadable', 'stopped', 'resumed']);

export function wordReply(kind: ReplyKind, utilityName: string): Wording {
  return kind === 'rejected' ? fillTemplate('foto_meter_ditolak', [utilityName]) : { text: REPLIES[kind] };
}

/** Queues a reply unless that number has just had the same one. Says whether it did. */
export async function enqueueReply(tx: Tx, toNumber: string, reply: ReplyKind): Promise<boolean> {
  const recent = await tx.db
    .selectFrom('messages')
    .select('id')
    .where('toNumber', '=', toNumber)
    .where('reply', '=', reply)
    .where((eb) => eb.between('createdAt', shifted(tx.now, -HOUR_MS), tx.now))
    .execute();
  if (recent.length >= (TWICE_AN_HOUR.has(reply) ? 2 : 1)) return false;
  await tx.insertMany('messages', [
    { id: newId(), kind: 'reply', reply, toNumber, nextAttemptAt: tx.now, createdAt: tx.now },
  ]);
  tx.wake(SEND_JOB);
  return true;
}
