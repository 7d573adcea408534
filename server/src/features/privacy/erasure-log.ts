import { existsSync } from 'node:fs';
import { appendFile, readFile } from 'node:fs/promises';
import { join } from 'node:path';
import { z } from 'zod';
import type { Database } from '../../db/database';
import { OperatorError, type Settings } from '../../settings';

/** One erasure, as ids and a date. That is enough to repeat it, and says nothing of who it was. */
const Erasure = z.object({
  id: z.string(),
  kind: z.enum([
    'contact',
    'all_but_identity',
    'customer',
    'write_off',
    'deletion',
    'inbox_item',
    'user',
    'utility',
  ]),
  /** Null for the account of someone who belonged to no utility. */
  utilityId: z.string().nullable(),
  subjectId: z.string(),
  erasedAt: z.string(),
});
export type Erasure = z.infer<typeof Erasure>;

/** Says that the log holds every erasure of that database. */
const Heading = z.object({ installation: z.string() });

export interface LogContents {
  installations: string[];
  erasures: Erasure[];
}

export const ERASURE_LOG_FILE = 'erasures.log';

export function erasureLogPath({ ERASURE_LOG, DATA_DIR }: Settings): string {
  return ERASURE_LOG ?? join(DATA_DIR, ERASURE_LOG_FILE);
}

/** A line that a crash or a full disk cut short is passed over: its erasure is written again in full. */
export async function readErasureLog(path: string): Promise<LogContents> {
  const lines = existsSync(path) ? (await readFile(path, 'utf8')).split(/\r?\n/) : [];
  try {
    const entries = lines
      .filter((line) => line.endsWith('}'))
      .map((line) => z.union([Erasure, Heading]).parse(JSON.parse(line)));
    return {
      installations: entries.flatMap((entry) => ('installation' in entry ? [entry.installation] : [])),
      erasures: entries.flatMap((entry) => ('id' in entry ? [entry] : [])),
    };
  } catch (cause) {
    throw new OperatorError(`The erasure log ${path} is damaged. Put back a good copy of it.`, { cause });
  }
}

/** Kept outside the database, so that a restore can tell what was erased after its backup was made. */
export class ErasureLog {
  private readonly logged = new Set<string>();

  constructor(
    readonly path: string,
    private readonly installation: string,
  ) {}

  async append(erasures: readonly Erasure[]): Promise<void> {
    const fresh = erasures.filter(({ id }) => !this.logged.has(id));
    await this.write(fresh.map((erasure) => Erasure.parse(erasure)));
    for (const { id } of fresh) this.logged.add(id);
  }

  /** Makes a new or moved log complete. */
  async catchUp({ unscoped: db }: Database): Promise<void> {
    const { installations, erasures } = await readErasureLog(this.path);
    for (const { id } of erasures) this.logged.add(id);
    const done = await db.selectFrom('erasures').selectAll().orderBy('id').execute();
    try {
      await this.append(done);
      if (!installations.includes(this.installation)) await this.write([{ installation: this.installation }]);
    } catch (cause) {
      throw new OperatorError(`Setting ERASURE_LOG: ${this.path} cannot be written.`, { cause });
    }
  }

  private async write(entries: readonly object[]): Promise<void> {
    if (entries.length === 0) return;
    // Each starts its own line, whatever an earlier write left unfinished.
    const text = entries.map((entry) => `\n${JSON.stringify(entry)}`).join('');
    await appendFile(this.path, text, { mode: 0o600, flush: true });
  }
}
