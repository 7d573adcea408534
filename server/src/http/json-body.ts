import { Refusal } from '@core/refusal';
import type { FastifyInstance } from 'fastify';

export const MAX_JSON_BYTES = 1024 * 1024;
const MAX_DEPTH = 20;

function isTooDeep(value: unknown, depth: number): boolean {
  if (typeof value !== 'object' || value === null) return false;
  return depth >= MAX_DEPTH || Object.values(value).some((inner) => isTooDeep(inner, depth + 1));
}

/** Fastify's own JSON parser, but an empty body is no body, and deep nesting is refused. */
export function parseJsonBodies(app: FastifyInstance): void {
  const parse = app.getDefaultJsonParser('error', 'error');
  app.addContentTypeParser('application/json', { parseAs: 'string' }, (request, text: string, done) => {
    if (text === '') return done(null, undefined);
    void parse(request, text, (error, value: unknown) => {
      done(error ?? (isTooDeep(value, 0) ? new Refusal('too_large') : null), value);
    });
  });
}
