import { existsSync, readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import { ROOT } from './tools';

interface LockFile {
  packages: Record<string, { dev?: boolean }>;
}

/** The licence texts of every installed library that could end up in the built app, each text once. */
export function licenseTexts(): string {
  const { packages } = JSON.parse(readFileSync(join(ROOT, 'package-lock.json'), 'utf8')) as LockFile;
  const namesByText = new Map<string, Set<string>>();
  for (const [path, { dev }] of Object.entries(packages)) {
    const name = path.split('node_modules/').slice(1).at(-1);
    const folder = join(ROOT, path);
    // Workbox is a build tool that copies its own code into the service worker.
    if (!name || (dev && !name.startsWith('workbox-')) || !existsSync(folder)) continue;
    for (const file of readdirSync(folder, { withFileTypes: true })) {
      if (!file.isFile() || !/^(licen[cs]e|notice|copying)/i.test(file.name)) continue;
      const text = readFileSync(join(folder, file.name), 'utf8').trim();
      namesByText.set(text, (namesByText.get(text) ?? new Set<string>()).add(name));
    }
  }
  return [...namesByText].map(([text, names]) => `==== ${[...names].join(', ')}\n\n${text}\n`).join('\n');
}
