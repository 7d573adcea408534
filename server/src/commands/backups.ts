import { resolve } from 'node:path';
import { backUp } from '../backup/back-up';
import { restore, type RestoreOptions } from '../backup/restore';
import { readSettings } from '../settings';

export async function backUpTo(folder: string): Promise<void> {
  const { photos } = await backUp(readSettings(process.env), folder);
  console.log(`Backed up to ${resolve(folder)}. Photos: ${photos}.`);
}

export async function restoreFrom(folder: string, options: RestoreOptions): Promise<void> {
  const { photos, erasuresRepeated, withoutManager } = await restore(
    readSettings(process.env),
    folder,
    options,
  );
  console.log(
    `Restored. Photos: ${photos}. Erasures repeated: ${erasuresRepeated}. Everyone must sign in again.`,
  );
  for (const name of withoutManager) {
    console.log(`${name} has no manager left. Restore again with --overwrite --manager EMAIL to name one.`);
  }
}
