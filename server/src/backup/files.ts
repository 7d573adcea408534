import { createHash } from 'node:crypto';
import { createReadStream, createWriteStream } from 'node:fs';
import { mkdir } from 'node:fs/promises';
import { dirname } from 'node:path';
import { Readable } from 'node:stream';
import { pipeline } from 'node:stream/promises';

const FILES_AT_ONCE = 16;

export async function sha256Of(path: string): Promise<string> {
  const hash = createHash('sha256');
  for await (const chunk of createReadStream(path)) hash.update(chunk as Buffer);
  return hash.digest('hex');
}

/** Streams a file to a private copy that is on the disk when this resolves. Gives the hash of what it read. */
export async function copyPrivately(from: string, to: string): Promise<string> {
  await mkdir(dirname(to), { recursive: true, mode: 0o700 });
  const hash = createHash('sha256');
  const source = createReadStream(from).on('data', (chunk) => hash.update(chunk));
  await pipeline(source, createWriteStream(to, { mode: 0o600, flush: true }));
  return hash.digest('hex');
}

/** Works on a few items at a time, and never holds the whole list. */
export function inParallel<Item, Result>(
  items: AsyncIterable<Item>,
  work: (item: Item) => Promise<Result>,
): AsyncIterable<Result> {
  return Readable.from(items).map(work, { concurrency: FILES_AT_ONCE });
}
