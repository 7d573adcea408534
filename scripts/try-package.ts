// Installs the package in an empty folder and takes a drawn meter to a paid bill with it.
// It packs this checkout, unless it is given something else that npm can install, such as a git URL.
import { listSentMessages } from '@core/api/messages';
import { uploadPhoto } from '@core/api/readings';
import { runCommand, startServerProcess } from '@server/testing/server-process';
import { Village } from '@server/testing/village';
import assert from 'node:assert/strict';
import { execFileSync } from 'node:child_process';
import { existsSync, mkdtempSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { name, version } from '../package.json';
import { ROOT } from './tools';

const BUILD_TOOLS = ['expo', 'react-native', 'metro', 'typescript', 'esbuild', 'tsx'];

function npmIn(cwd: string, ...args: string[]): string {
  // An operator's shell has none of what npm tells its own scripts about this project.
  const env = Object.fromEntries(
    Object.entries(process.env).filter(([key]) => !/^npm_(package|lifecycle|config_local_prefix)/.test(key)),
  );
  return execFileSync('npm', args, {
    cwd,
    env,
    encoding: 'utf8',
    stdio: ['ignore', 'pipe', 'inherit'],
  }).trim();
}

async function billAndPay(url: string, picture: Buffer): Promise<void> {
  const village = await Village.open(url);
  const { id, whatsapp } = await village.addCustomer({ initialReading: 161 });
  const photo = await village.officer.call(uploadPhoto, { fields: { customerId: id }, file: picture });
  assert.equal(photo.ocrValue, 176);

  await village.read(id, photo.ocrValue, { source: 'officer', photoKey: photo.photoKey, note: null });
  assert.equal(await village.balance(id), 40_000);
  await village.setClock(await village.now());
  const [message] = (await village.anyone.call(listSentMessages, { query: { to: whatsapp } })).items;
  assert.match(message?.text ?? '', /Rp40\.000/);

  await village.pay(id, 40_000);
  const bills = (await village.bills(id)).map(({ total, status }) => ({ total, status }));
  assert.deepEqual(bills, [{ total: 40_000, status: 'paid' }]);
}

async function checkApp(url: string): Promise<void> {
  const page = await (await fetch(url)).text();
  const files = [...page.matchAll(/(?:src|href)="(\/[^"]+)"/g)].map(([, path = '']) => path);
  const script = await (await fetch(url + (files.findLast((path) => path.endsWith('.js')) ?? ''))).text();
  assert.ok(script.length > 100_000, 'the app is served');
  for (const path of files) assert.equal((await fetch(url + path)).status, 200, path);
}

const folder = mkdtempSync(join(tmpdir(), 'water-package-'));
try {
  const source =
    process.argv[2] ?? join(folder, npmIn(ROOT, 'pack', '--silent', `--pack-destination=${folder}`));
  writeFileSync(join(folder, 'package.json'), '{}');
  console.log(npmIn(folder, 'install', source));
  const installed = (...path: string[]): string => join(folder, 'node_modules', ...path);
  assert.deepEqual(
    BUILD_TOOLS.filter((tool) => existsSync(installed(tool))),
    [],
  );

  const program = [installed('.bin', name)];
  assert.deepEqual(await runCommand(['--version'], {}, program), { status: 0, output: `${version}\n` });
  const server = await startServerProcess({ DATA_DIR: join(folder, 'data') }, program);
  await billAndPay(server.url, readFileSync(installed(name, 'server/assets/sample-meters/00176.jpg')));
  await checkApp(server.url);
  assert.equal((await server.stop()).status, 0);
  console.log(
    'The installed package read 176 from a drawn meter, sent a bill of Rp40.000, and took the cash.',
  );
} catch (error) {
  console.error(error);
  process.exitCode = 1;
} finally {
  rmSync(folder, { recursive: true, force: true });
  // This also ends a server that a failed check left running.
  process.exit();
}
