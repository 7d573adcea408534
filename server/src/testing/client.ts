import { pathOf, type Endpoint, type InputOf, type ParamsOf, type ResponseOf } from '@core/api/endpoint';
import type { ErrorBody } from '@core/api/errors';
import type { FastifyInstance } from 'fastify';

export interface Request<E extends Endpoint> {
  params?: ParamsOf<E>;
  query?: InputOf<E, 'query'>;
  body?: InputOf<E, 'body'>;
  fields?: InputOf<E, 'upload'>;
  file?: Uint8Array;
  fileName?: string;
}

export interface Reply {
  status: number;
  headers: Record<string, unknown>;
  bytes: Buffer;
  /** The JSON, if the answer is JSON. */
  body: unknown;
}

function formOf({
  fields,
  file,
  fileName,
}: {
  fields?: unknown;
  file?: Uint8Array;
  fileName?: string;
}): FormData {
  const form = new FormData();
  for (const [name, value] of Object.entries(fields ?? {})) form.set(name, String(value));
  if (file) form.set('file', new Blob([new Uint8Array(file)]), fileName ?? 'upload');
  return form;
}

/** Calls the real routes as one user: in this process given an app, over HTTP given an address. */
export class Client {
  constructor(
    readonly target: FastifyInstance | string,
    readonly token: string | null = null,
  ) {}

  /** Any request, well-formed or not. `path` is under `/api`. */
  async send(method: Endpoint['method'], path: string, body?: unknown): Promise<Reply> {
    const isJson = body !== undefined && !(body instanceof FormData);
    const payload = isJson ? JSON.stringify(body) : body;
    const headers = {
      ...(this.token && { authorization: `Bearer ${this.token}` }),
      ...(isJson && { 'content-type': 'application/json' }),
    };
    let reply: Omit<Reply, 'body'>;
    if (typeof this.target === 'string') {
      const response = await fetch(`${this.target}/api${path}`, { method, headers, body: payload });
      const bytes = Buffer.from(await response.arrayBuffer());
      reply = { status: response.status, headers: Object.fromEntries(response.headers), bytes };
    } else {
      const response = await this.target.inject({ method, url: `/api${path}`, headers, payload });
      reply = { status: response.statusCode, headers: response.headers, bytes: response.rawPayload };
    }
    const isJsonReply = String(reply.headers['content-type']).startsWith('application/json');
    return { ...reply, body: isJsonReply ? JSON.parse(reply.bytes.toString()) : undefined };
  }

  attempt<E extends Endpoint>(endpoint: E, request: Request<E> = {}): Promise<Reply> {
    const stated = Object.entries(request.query ?? {}).filter(([, value]) => value !== undefined);
    const query = new URLSearchParams(stated.map(([name, value]) => [name, String(value)]));
    const path = pathOf(endpoint, request.params) + (query.size > 0 ? `?${query}` : '');
    return this.send(endpoint.method, path, endpoint.upload ? formOf(request) : request.body);
  }

  /** The answer to a call that must succeed. */
  async call<E extends Endpoint>(endpoint: E, request: Request<E> = {}): Promise<ResponseOf<E>> {
    const { status, body } = await this.attempt(endpoint, request);
    if (status >= 300)
      throw new Error(`${endpoint.method} ${endpoint.path}: ${status} ${JSON.stringify(body)}`);
    return body as ResponseOf<E>;
  }

  /** The error of a call that must fail. */
  async refusal<E extends Endpoint>(
    endpoint: E,
    request: Request<E> = {},
  ): Promise<ErrorBody & { status: number }> {
    const { status, body } = await this.attempt(endpoint, request);
    if (status < 400) throw new Error(`${endpoint.method} ${endpoint.path} was not refused: ${status}`);
    return { ...(body as ErrorBody), status };
  }
}
