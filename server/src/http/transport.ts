import { Refusal } from '@core/refusal';
import helmet from '@fastify/helmet';
import rateLimit from '@fastify/rate-limit';
import type { FastifyInstance, FastifyRequest } from 'fastify';
import { readFile } from 'node:fs/promises';
import { createSecureContext } from 'node:tls';
import { OperatorError, type Settings } from '../settings';
import { isLoopback } from './network';

const SELF = "'self'";
const NONE = "'none'";
const YEAR_S = 365 * 24 * 60 * 60;

/** The app styles elements inline, and holds photos, the camera's frames and downloads as blobs. */
const CONTENT_POLICY = {
  defaultSrc: [SELF],
  scriptSrc: [SELF],
  styleSrc: [SELF, "'unsafe-inline'"],
  imgSrc: [SELF, 'data:', 'blob:'],
  mediaSrc: [SELF, 'blob:'],
  connectSrc: [SELF, 'data:', 'blob:'],
  fontSrc: [SELF, 'data:'],
  objectSrc: [NONE],
  baseUri: [NONE],
  formAction: [SELF],
  frameAncestors: [NONE],
};

/** The certificate to serve HTTPS with, if one is set. */
export async function certificateOf({
  TLS_CERT,
  TLS_KEY,
}: Settings): Promise<{ cert: Buffer; key: Buffer } | null> {
  if (!TLS_CERT || !TLS_KEY) return null;
  try {
    const pair = { cert: await readFile(TLS_CERT), key: await readFile(TLS_KEY) };
    createSecureContext(pair);
    return pair;
  } catch (cause) {
    const reason = (cause as Error).message;
    throw new OperatorError(`Settings TLS_CERT and TLS_KEY: they cannot be used (${reason}).`, { cause });
  }
}

/** Plain HTTP is for a caller on this machine. One that a proxy relays only looks like one. */
function isPrivate(request: FastifyRequest, { STAND_INS }: Settings): boolean {
  if (request.protocol === 'https' || STAND_INS) return true;
  const { forwarded, 'x-forwarded-for': forwardedFor, 'x-real-ip': realIp } = request.headers;
  const isRelayed = (forwarded ?? forwardedFor ?? realIp) !== undefined;
  return isLoopback(request.ip) && !isRelayed;
}

/** HTTPS only, the browser's safety headers, and the limits that routes state as `config.rateLimit`. */
export async function protectTransport(app: FastifyInstance, settings: Settings): Promise<void> {
  await app.register(helmet, {
    contentSecurityPolicy: { useDefaults: false, directives: CONTENT_POLICY },
    strictTransportSecurity: { maxAge: YEAR_S, includeSubDomains: false },
    xFrameOptions: { action: 'deny' },
  });
  app.addHook('onRequest', (request, reply, done) => {
    // Only the app's own files say otherwise.
    reply.header('cache-control', 'no-store');
    done(isPrivate(request, settings) ? undefined : new Refusal('https_required'));
  });
  if (!settings.STAND_INS) await app.register(rateLimit, { global: false });
}
