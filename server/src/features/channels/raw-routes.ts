import type { FastifyInstance, FastifyRequest } from 'fastify';
import type { Api } from '../../http/api';

export const PUBLIC_ROUTE = { config: { access: 'public' }, schema: { hide: true } } as const;

/** Adds routes whose bodies arrive as the bytes that were sent, which is what a signature covers. */
export function addRawRoutes({ fastify }: Api, addRoutes: (app: FastifyInstance) => void): void {
  void fastify.register((app, _options, done) => {
    app.removeAllContentTypeParsers();
    app.addContentTypeParser('*', { parseAs: 'buffer' }, (_request, body, parsed) => parsed(null, body));
    addRoutes(app);
    done();
  });
}

export function rawBodyOf({ body }: FastifyRequest): Buffer {
  return Buffer.isBuffer(body) ? body : Buffer.alloc(0);
}

/** A parameter that is shaped like an id or a token. Anything else is empty, and so matches no record. */
export function idParam({ params }: FastifyRequest, name: string): string {
  const value = (params as Record<string, string | undefined>)[name] ?? '';
  return /^[\w-]+$/.test(value) ? value : '';
}
