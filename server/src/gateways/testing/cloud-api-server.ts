import { createHash } from 'node:crypto';
import { LoopbackServer, type Outcome, type SeenRequest } from './loopback';

export interface AcceptedMessage {
  phoneNumberId: string;
  to?: string;
  recipient?: string;
  type: 'text' | 'template';
  biz_opaque_callback_data: string;
  text?: { body: string };
  template?: { name: string; components: { type: string; parameters: { text: string }[] }[] };
}

export function metaError(code: number, status = 400): Outcome {
  return { status, body: { error: { code, message: 'Contoh', fbtrace_id: 'X' } } };
}

/** Stands in for Meta, refusing what its documentation says it refuses. */
export class CloudApiServer extends LoopbackServer {
  /** Access tokens by phone number id. */
  readonly tokens = new Map<string, string>();
  readonly accepted: AcceptedMessage[] = [];
  readonly files = new Map<string, { bytes: Buffer; described?: object }>();
  /** Answers for the next sends. After `silence` the message counts as accepted all the same. */
  readonly script: Outcome[] = [];

  get baseUrl(): string {
    return `${this.url}/v26.0`;
  }

  protected answer({ method, path, headers, body }: SeenRequest): Outcome {
    const [, root, id = '', action] = path.split('/');
    const token = headers.authorization?.replace('Bearer ', '') ?? '';
    if (![...this.tokens.values()].includes(token)) return metaError(190, 401);
    if (method === 'POST' && root === 'v26.0' && action === 'messages') {
      if (this.tokens.get(id) !== token) return metaError(10, 403);
      if (headers['content-type'] !== 'application/json') return metaError(100);
      return this.takeMessage({ phoneNumberId: id, ...JSON.parse(body) } as AcceptedMessage);
    }

    const file = this.files.get(id);
    if (!file) return metaError(100, 404);
    if (root === 'files') return { body: file.bytes };
    const sha256 = createHash('sha256').update(file.bytes).digest('hex');
    return {
      body: { url: `${this.url}/files/${id}`, sha256, file_size: file.bytes.length, ...file.described },
    };
  }

  private takeMessage(message: AcceptedMessage): Outcome {
    const values = message.template?.components.flatMap(({ parameters }) => parameters) ?? [];
    if (!message.recipient && !/^\+\d+$/.test(message.to ?? '')) return metaError(100);
    if ((message.text?.body.length ?? 0) > 4096) return metaError(100);
    if (values.some(({ text }) => text === '')) return metaError(131008);
    if (values.some(({ text }) => /[\n\t]| {5}/.test(text))) return metaError(132018);
    if (values.map(({ text }) => text).join('').length > 1024) return metaError(132005);

    const scripted = this.script.shift();
    if (scripted && scripted !== 'silence') return scripted;
    this.accepted.push(message);
    return scripted ?? { body: { messages: [{ id: `wamid.OUT${this.accepted.length}` }] } };
  }
}
