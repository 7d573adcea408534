import { Refusal } from '@core/refusal';
import staticFiles from '@fastify/static';
import type { FastifyInstance } from 'fastify';
import { extname } from 'node:path';
import { packagePath } from '../package-path';

/** Files whose names hold a hash of their content never change. */
const HASHED = /[.-][0-9a-f]{32}(@\dx)?\.\w+$/;

/** Serves the app's web build. Any other address outside the API is one of the app's own routes. */
export async function serveWebApp(app: FastifyInstance): Promise<void> {
  await app.register(staticFiles, {
    root: packagePath('dist', 'web'),
    serve: false,
    preCompressed: true,
    cacheControl: false,
    suppressWarning: true,
  });
  app.get('/*', { config: { access: 'public' }, schema: { hide: true } }, (request, reply) => {
    const path = `/${(request.params as Record<'*', string>)['*']}`;
    if (path.startsWith('/api/')) throw new Refusal('not_found');
    reply.header('cache-control', HASHED.test(path) ? 'public, max-age=31536000, immutable' : 'no-cache');
    return reply.sendFile(extname(path) ? path : 'index.html');
  });
}
