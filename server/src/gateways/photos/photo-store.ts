import { mkdir, readFile, rm, writeFile } from 'node:fs/promises';
import { join } from 'node:path';

/** Photos as files, in a folder for each utility. Keys are made by the server, never by a client. */
export class PhotoStore {
  constructor(readonly folder: string) {}

  async save(utilityId: string, key: string, jpeg: Buffer): Promise<void> {
    await mkdir(join(this.folder, utilityId), { recursive: true, mode: 0o700 });
    await writeFile(this.pathOf(utilityId, key), jpeg, { mode: 0o600, flush: true });
  }

  read(utilityId: string, key: string): Promise<Buffer> {
    return readFile(this.pathOf(utilityId, key));
  }

  remove(utilityId: string, key: string): Promise<void> {
    return rm(this.pathOf(utilityId, key), { force: true });
  }

  private pathOf(utilityId: string, key: string): string {
    return join(this.folder, utilityId, `${key}.jpg`);
  }
}
