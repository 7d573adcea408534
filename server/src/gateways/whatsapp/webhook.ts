import { createHmac, timingSafeEqual } from 'node:crypto';
import { z } from 'zod';
import { errorFromCode, WhatsAppError } from './errors';

export type InboundContent =
  | { type: 'text'; text: string }
  | { type: 'photo'; mediaId: string; caption: string }
  /** Stickers, voice notes, locations, PDFs and whatever WhatsApp adds next. */
  | { type: 'unsupported' };

export interface ReceivedMessage {
  id: string;
  /** E.164, or the user id of a sender who hides their number. */
  from: string;
  sentAt: Date;
  content: InboundContent;
}

export type DeliveryStatus =
  | { attemptId: string; status: 'sent' | 'delivered' }
  | { attemptId: string; status: 'failed'; error: WhatsAppError };

/** What one webhook call says about one business number. */
export interface NumberUpdate {
  phoneNumberId: string;
  messages: ReceivedMessage[];
  statuses: DeliveryStatus[];
}

/** The value of `X-Hub-Signature-256` for these bytes. */
export function signWebhook(rawBody: Buffer | string, appSecret: string): string {
  return `sha256=${createHmac('sha256', appSecret).update(rawBody).digest('hex')}`;
}

/** Compares two secrets without letting the time taken tell how much of them matched. */
export function sameSecret(given: string, expected: string): boolean {
  const [a, b] = [Buffer.from(given), Buffer.from(expected)];
  return a.length === b.length && timingSafeEqual(a, b);
}

/** A list whose unreadable members are left out, so that one odd update does not lose its whole batch. */
function tolerantList<T>(member: z.ZodType<T>): z.ZodType<T[]> {
  return z
    .array(z.unknown())
    .default([])
    .transform((items) => items.flatMap((item) => member.safeParse(item).data ?? []));
}

const file = z.object({ id: z.string(), mime_type: z.string().default(''), caption: z.string().default('') });
const message = z.object({
  id: z.string(),
  from: z.string().optional(),
  from_user_id: z.string().optional(),
  timestamp: z.coerce.number().positive().max(1e11),
  type: z.string(),
  text: z.object({ body: z.string() }).optional(),
  button: z.object({ text: z.string() }).optional(),
  image: file.optional(),
  document: file.optional(),
});
const status = z.object({
  status: z.enum(['sent', 'delivered', 'read', 'failed']),
  biz_opaque_callback_data: z.string(),
  errors: z.array(z.object({ code: z.number() })).default([]),
});
const change = z.object({
  field: z.literal('messages'),
  value: z.object({
    metadata: z.object({ phone_number_id: z.string() }),
    messages: tolerantList(message),
    statuses: tolerantList(status),
  }),
});
const webhook = z.object({ entry: tolerantList(z.object({ changes: tolerantList(change) })) });

/** A thumbs-up on a bill, or WhatsApp's own notice, is nobody asking for anything. */
const SILENT_TYPES = new Set(['reaction', 'system', 'request_welcome']);

/** Every message and status in a webhook's body. Call it only on bytes whose signature was checked. */
export function parseWebhook(rawBody: Buffer): NumberUpdate[] {
  const { entry } = webhook.parse(JSON.parse(rawBody.toString()));
  return entry
    .flatMap(({ changes }) => changes)
    .map(({ value }) => ({
      phoneNumberId: value.metadata.phone_number_id,
      messages: value.messages.flatMap(toReceivedMessage),
      statuses: value.statuses.map(toDeliveryStatus),
    }));
}

function toReceivedMessage(raw: z.infer<typeof message>): ReceivedMessage[] {
  const from = raw.from ? `+${raw.from.replace(/^\+/, '')}` : raw.from_user_id;
  if (!from || SILENT_TYPES.has(raw.type)) return [];
  return [{ id: raw.id, from, sentAt: new Date(raw.timestamp * 1000), content: toContent(raw) }];
}

function toContent(raw: z.infer<typeof message>): InboundContent {
  const photo = raw.image ?? (raw.document?.mime_type.startsWith('image/') ? raw.document : undefined);
  if (photo) return { type: 'photo', mediaId: photo.id, caption: photo.caption };
  const text = raw.text?.body ?? raw.button?.text;
  return text === undefined ? { type: 'unsupported' } : { type: 'text', text };
}

function toDeliveryStatus(raw: z.infer<typeof status>): DeliveryStatus {
  const attemptId = raw.biz_opaque_callback_data;
  if (raw.status !== 'failed') return { attemptId, status: raw.status === 'sent' ? 'sent' : 'delivered' };
  const [cause] = raw.errors;
  const error = cause ? errorFromCode(cause.code) : new WhatsAppError('permanent', 'undelivered');
  return { attemptId, status: 'failed', error };
}
