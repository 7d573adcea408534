import { once } from 'node:events';
import { createServer, type IncomingHttpHeaders, type ServerResponse } from 'node:http';
import type { AddressInfo } from 'node:net';
import { text } from 'node:stream/consumers';

export interface SeenRequest {
  method: string;
  path: string;
  headers: IncomingHttpHeaders;
  body: string;
}

export interface Answer {
  status?: number;
  /** Bytes and text go as they are, anything else as JSON. */
  body: unknown;
  headers?: Record<string, string>;
}

/** `silence` takes the request and never answers it. */
export type Outcome = Answer | 'silence';

/** An HTTP server on a free loopback port that keeps every request, for the contract tests. */
export abstract class LoopbackServer {
  url = '';
  readonly requests: SeenRequest[] = [];
  private readonly server = createServer((request, response) => {
    void text(request).then(async (body) => {
      const seen = { method: request.method ?? '', path: request.url ?? '', headers: request.headers, body };
      this.requests.push(seen);
      write(response, await this.answer(seen));
    });
  });

  protected abstract answer(request: SeenRequest): Outcome | Promise<Outcome>;

  async start(): Promise<this> {
    await once(this.server.listen(0, '127.0.0.1'), 'listening');
    this.url = `http://127.0.0.1:${(this.server.address() as AddressInfo).port}`;
    return this;
  }

  async stop(): Promise<void> {
    if (!this.server.listening) return;
    const closed = once(this.server.close(), 'close');
    this.server.closeAllConnections();
    await closed;
  }
}

function write(response: ServerResponse, outcome: Outcome): void {
  if (outcome === 'silence') return;
  const { status = 200, body, headers } = outcome;
  const isRaw = Buffer.isBuffer(body) || typeof body === 'string';
  response.writeHead(status, headers).end(isRaw ? body : JSON.stringify(body));
}
