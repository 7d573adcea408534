import { open, readFile } from 'node:fs/promises';
import { join } from 'node:path';
import { z } from 'zod';
import { OperatorError } from '../settings';
import { inParallel, sha256Of } from './files';

export const MANIFEST_FILE = 'backup.json';
/** In the form that `sha256sum -c` reads. It lists every other file, and is written last. */
export const SUMS_FILE = 'SHA256SUMS';

export const Manifest = z.object({
  createdAt: z.string(),
  database: z.enum(['sqlite', 'postgres']),
  installation: z.string(),
  isDemo: z.boolean(),
  migrations: z.array(z.string()),
  /** Where the live erasure log was when the backup was made. */
  erasureLog: z.string(),
  /** How many files the sums list, this one included. */
  files: z.int(),
});
export type Manifest = z.infer<typeof Manifest>;

/** No path can climb out of the folder. */
const SUM_LINE = /^([0-9a-f]{64}) {2}((?:photos\/[\w-]+\/)?[\w-]+\.\w+)$/;

export function sumLine(sha256: string, path: string): string {
  return `${sha256}  ${path}\n`;
}

export async function* listedFiles(folder: string): AsyncGenerator<{ sha256: string; path: string }> {
  const sums = await open(join(folder, SUMS_FILE));
  for await (const line of sums.readLines()) {
    const [, sha256, path] = SUM_LINE.exec(line) ?? [];
    if (!sha256 || !path) throw new Error(`${SUMS_FILE} has a broken line`);
    yield { sha256, path };
  }
}

/** Reads every byte of the backup, and gives its manifest only if nothing is missing or changed. */
export async function verifiedManifest(folder: string): Promise<Manifest> {
  try {
    const manifest = Manifest.parse(JSON.parse(await readFile(join(folder, MANIFEST_FILE), 'utf8')));
    const checked = inParallel(listedFiles(folder), async ({ sha256, path }) => {
      if ((await sha256Of(join(folder, path))) !== sha256) throw new Error(`${path} has changed`);
      return path;
    });
    let files = 0;
    let last = '';
    for await (last of checked) files++;
    if (files !== manifest.files || last !== MANIFEST_FILE) throw new Error(`${SUMS_FILE} is incomplete`);
    return manifest;
  } catch (cause) {
    const reason = cause instanceof z.ZodError ? `${MANIFEST_FILE} is not valid` : (cause as Error).message;
    throw new OperatorError(`${folder} is damaged, or is not a backup (${reason}). Nothing was changed.`, {
      cause,
    });
  }
}
