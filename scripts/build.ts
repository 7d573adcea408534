// Builds what is missing or stale: `build.ts [server] [web]`, both by default.
import { createHash } from 'node:crypto';
import { existsSync, readdirSync, readFileSync, rmSync, statSync, writeFileSync } from 'node:fs';
import { mkdir, readFile, writeFile } from 'node:fs/promises';
import { basename, join, relative } from 'node:path';
import { promisify } from 'node:util';
import { brotliCompress, gzip } from 'node:zlib';
import { licenseTexts } from './licenses';
import { npm, ROOT } from './tools';

interface Part {
  /** Files and folders whose content decides the result. */
  sources: string[];
  /** A file that a finished build has. */
  result: string;
  build(): Promise<void>;
}

const COMMON_SOURCES = ['core/src', 'package.json', 'package-lock.json', 'scripts/build.ts'];
const NOT_SOURCE = /^(\.|(node_modules|dist|android|ios|test|expo-env\.d\.ts)$)|\.(test\.tsx?|tsbuildinfo)$/;
const COMPRESSIBLE = /\.(html|js|css|json|webmanifest|svg|ttf|ico)$/;

function filesUnder(path: string, skipped?: RegExp): string[] {
  if (!statSync(path).isDirectory()) return [path];
  const names = readdirSync(path).filter((name) => !skipped?.test(name));
  return names.sort().flatMap((name) => filesUnder(join(path, name), skipped));
}

/** By content, since a checkout or a copy changes files' times. */
function fingerprintOf(sources: string[]): string {
  const hash = createHash('sha256');
  for (const file of sources.flatMap((source) => filesUnder(join(ROOT, source), NOT_SOURCE))) {
    hash.update(relative(ROOT, file)).update(readFileSync(file));
  }
  return hash.digest('hex');
}

async function buildServer(): Promise<void> {
  const { build } = await import('esbuild');
  const outdir = join(ROOT, 'dist/server');
  const { outputFiles } = await build({
    absWorkingDir: ROOT,
    entryPoints: { main: 'server/src/main.ts', 'ocr-worker': 'server/src/ocr/worker.ts' },
    outdir,
    bundle: true,
    splitting: true,
    packages: 'external',
    platform: 'node',
    format: 'esm',
    target: 'node20',
    write: false,
  });
  await mkdir(outdir, { recursive: true });
  for (const { path, contents } of outputFiles) writeFileSync(path, contents, { mode: 0o755 });
  const built = new Set(outputFiles.map(({ path }) => basename(path)));
  for (const name of readdirSync(outdir)) if (!built.has(name)) rmSync(join(outdir, name));
}

async function buildWeb(): Promise<void> {
  if (!npm(['run', 'build:web', '--workspace=mobile-app', '--global=false'])) process.exit(1);
  await writeFile(join(ROOT, 'dist/licenses.txt'), licenseTexts());
  const files = filesUnder(join(ROOT, 'dist/web')).filter((file) => COMPRESSIBLE.test(file));
  await Promise.all(
    files.map(async (file) => {
      const bytes = await readFile(file);
      await writeFile(`${file}.gz`, await promisify(gzip)(bytes, { level: 9 }));
      await writeFile(`${file}.br`, await promisify(brotliCompress)(bytes));
    }),
  );
}

const PARTS: Record<string, Part> = {
  server: { sources: ['server/src'], result: 'dist/server/main.js', build: buildServer },
  web: { sources: ['mobile-app'], result: 'dist/web/index.html', build: buildWeb },
};

const wanted = process.argv.slice(2);
for (const [name, part] of Object.entries(PARTS)) {
  if (wanted.length > 0 && !wanted.includes(name)) continue;
  const stamp = join(ROOT, 'dist', `${name}.stamp`);
  const fingerprint = fingerprintOf([...COMMON_SOURCES, ...part.sources]);
  const isBuilt = existsSync(join(ROOT, part.result)) && existsSync(stamp);
  if (isBuilt && readFileSync(stamp, 'utf8') === fingerprint) continue;

  console.error(`Building the ${name} part…`);
  rmSync(stamp, { force: true });
  await part.build();
  writeFileSync(stamp, fingerprint);
}
