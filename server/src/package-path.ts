import { join } from 'node:path';

/** A path inside the package. This file and the built server both sit two folders below its root. */
export function packagePath(...parts: string[]): string {
  return join(import.meta.dirname, '..', '..', ...parts);
}
