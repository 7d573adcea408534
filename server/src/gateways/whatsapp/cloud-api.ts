import { createHash } from 'node:crypto';
import { z } from 'zod';
import { errorFromCode, MEDIA_TOO_LARGE, WhatsAppError } from './errors';
import type { FilledTemplate, OutgoingMessage, WhatsAppAccount, WhatsAppGateway } from './gateway';

export interface CloudApiOptions {
  /** With the API version, such as `https://graph.facebook.com/v26.0`. */
  baseUrl: string;
  timeoutMs?: number;
}

/** Besides the API's own, the only origin that is trusted with the access token. */
const MEDIA_ORIGIN = 'https://lookaside.fbsbx.com';
const NEVER_CONNECTED = new Set(['ECONNREFUSED', 'ENOTFOUND', 'EAI_AGAIN', 'UND_ERR_CONNECT_TIMEOUT']);

const errorReply = z.object({ error: z.object({ code: z.number() }) });
const acceptedReply = z.object({ messages: z.array(z.object({ id: z.string() })).min(1) });
const mediaReply = z.object({
  url: z.url(),
  sha256: z.string().optional(),
  file_size: z.coerce.number().optional(),
});
const connectionFailure = z.object({ cause: z.object({ code: z.string() }) });

/** Meta's WhatsApp Cloud API. */
export class CloudApiWhatsApp implements WhatsAppGateway {
  constructor(private readonly options: CloudApiOptions) {}

  async send(account: WhatsAppAccount, message: OutgoingMessage): Promise<void> {
    const url = this.endpoint(account.phoneNumberId) + '/messages';
    const response = await this.request(account, url, JSON.stringify(messageBody(message)));
    await readReply(response, acceptedReply);
  }

  async download(account: WhatsAppAccount, mediaId: string, maxBytes: number): Promise<Buffer> {
    const media = await readReply(await this.request(account, this.endpoint(mediaId)), mediaReply);
    if ((media.file_size ?? 0) > maxBytes) throw new WhatsAppError('permanent', MEDIA_TOO_LARGE);
    if (![MEDIA_ORIGIN, new URL(this.options.baseUrl).origin].includes(new URL(media.url).origin)) {
      throw new WhatsAppError('permanent', 'media_host');
    }

    const response = await this.request(account, media.url);
    // The address lasts five minutes; another try asks for a new one.
    if (!response.ok) throw new WhatsAppError('retry', `http_${response.status}`);
    const bytes = await readAtMost(response, maxBytes);

    const digest = createHash('sha256').update(bytes).digest();
    if (media.sha256 && ![digest.toString('hex'), digest.toString('base64')].includes(media.sha256)) {
      throw new WhatsAppError('retry', 'media_damaged');
    }
    return bytes;
  }

  private endpoint(id: string): string {
    return `${this.options.baseUrl}/${encodeURIComponent(id)}`;
  }

  private async request(account: WhatsAppAccount, url: string, body?: string): Promise<Response> {
    try {
      return await fetch(url, {
        method: body ? 'POST' : 'GET',
        headers: {
          authorization: `Bearer ${account.accessToken}`,
          ...(body && { 'content-type': 'application/json' }),
        },
        body,
        redirect: 'manual',
        signal: AbortSignal.timeout(this.options.timeoutMs ?? 20_000),
      });
    } catch (error) {
      const code = connectionFailure.safeParse(error).data?.cause.code ?? '';
      throw NEVER_CONNECTED.has(code)
        ? new WhatsAppError('retry', 'unreachable')
        : new WhatsAppError('unknown', 'no_reply');
    }
  }
}

function messageBody({ to, attemptId, text, template }: OutgoingMessage): object {
  return {
    messaging_product: 'whatsapp',
    ...(to.startsWith('+') ? { to } : { recipient: to }),
    biz_opaque_callback_data: attemptId,
    ...(template
      ? { type: 'template', template: templateBody(template) }
      : { type: 'text', text: { body: text } }),
  };
}

function templateBody({ name, values, linkSuffix }: FilledTemplate): object {
  const parameter = (text: string): object => ({ type: 'text', text });
  const components: object[] = [{ type: 'body', parameters: values.map(parameter) }];
  if (linkSuffix) {
    const parameters = [parameter(encodeURIComponent(linkSuffix))];
    components.push({ type: 'button', sub_type: 'url', index: 0, parameters });
  }
  return { name, language: { code: 'id' }, components };
}

async function readReply<T>(response: Response, schema: z.ZodType<T>): Promise<T> {
  const body: unknown = await response.json().catch(() => undefined);
  const refusal = errorReply.safeParse(body);
  if (refusal.success) throw errorFromCode(refusal.data.error.code);
  const reply = schema.safeParse(body);
  if (response.ok && reply.success) return reply.data;
  // Without WhatsApp's own code this came from something in between, which may have passed the request on.
  throw new WhatsAppError(response.status === 429 ? 'retry' : 'unknown', `http_${response.status}`);
}

async function readAtMost(response: Response, maxBytes: number): Promise<Buffer> {
  const chunks: Uint8Array[] = [];
  let size = 0;
  for await (const chunk of (response.body ?? []) as AsyncIterable<Uint8Array>) {
    size += chunk.length;
    if (size > maxBytes) throw new WhatsAppError('permanent', MEDIA_TOO_LARGE);
    chunks.push(chunk);
  }
  return Buffer.concat(chunks);
}
