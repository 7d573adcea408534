import type { FastifyReply } from 'fastify';
import type { Readable } from 'node:stream';

/** `name` is always the server's own, never a user's text. */
export function asDownload(reply: FastifyReply, name: string, content: Readable): Readable {
  reply.header('content-disposition', `attachment; filename="${name}"`);
  return content;
}
