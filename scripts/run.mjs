// The way in for npm's scripts. It runs before anything is installed, so it is plain JavaScript on Node alone.
// They `exec` it so that a SIGTERM sent to npm arrives here. What follows `||` is for Windows, which has no `exec`.
import { spawn, spawnSync } from 'node:child_process';
import { existsSync, readFileSync } from 'node:fs';
import { join } from 'node:path';

const ROOT = join(import.meta.dirname, '..');
/** Set while this script installs, since npm then calls it again for `prepare`. */
const INSTALLING = 'VILLAGE_WATER_BILLING_INSTALLING';

/** @typedef {Record<string, { version?: string, optional?: boolean }>} Packages */

/**
 * @param {string} command
 * @param {string[]} args
 * @param {NodeJS.ProcessEnv} env
 */
function run(command, args, env = {}) {
  // Standard output is left to the command itself, such as the tarball's name from `npm pack --silent`.
  const { status } = spawnSync(command, args, {
    cwd: ROOT,
    stdio: ['ignore', process.stderr, 'inherit'],
    env: { ...process.env, ...env },
  });
  if (status !== 0) process.exit(status ?? 1);
}

/**
 * @param {string} lockFile
 * @returns {Packages}
 */
function packagesIn(lockFile) {
  const path = join(ROOT, lockFile);
  return existsSync(path) ? JSON.parse(readFileSync(path, 'utf8')).packages : {};
}

function installWhatIsMissing() {
  const installed = packagesIn('node_modules/.package-lock.json');
  const isComplete = Object.entries(packagesIn('package-lock.json')).every(
    ([path, { version, optional }]) => path === '' || optional || installed[path]?.version === version,
  );
  if (isComplete) return;

  console.error('Installing the dependencies…');
  const npm = process.env.npm_execpath;
  if (!npm) throw new Error('Run this through npm.');
  const verb = Object.keys(installed).length === 0 ? ['ci'] : ['install', '--no-save'];
  // An outer `npm install -g` or `npm pack --dry-run` would hand its flags down.
  const here = ['--include=dev', '--global=false', '--dry-run=false', `--prefix=${ROOT}`];
  run(process.execPath, [npm, ...verb, ...here], { [INSTALLING]: '1' });
}

/** @param {string[]} args */
function handOver(args) {
  // The program's first line asks for this variable too, but Windows does not read that line.
  const env = { MALLOC_ARENA_MAX: '2', ...process.env };
  const program = spawn(process.execPath, [join(ROOT, 'dist/server/main.js'), ...args], {
    stdio: 'inherit',
    env,
  });
  for (const signal of ['SIGTERM', 'SIGINT']) process.on(signal, (received) => program.kill(received));
  program.on('exit', (status) => process.exit(status ?? 1));
}

/** Given a git URL with `--global`, npm links its temporary clone into place and then deletes the clone. */
function refuseBrokenInstall() {
  const {
    _PACOTE_NO_PREPARE_: gitUrl,
    npm_config_global: global,
    npm_config_install_links: copies,
  } = process.env;
  if (!gitUrl || global !== 'true' || copies === 'true') return;
  console.error('npm cannot install this globally from a git URL. Leave out --global, or take two steps:');
  console.error('  npm pack GIT_URL && npm install --global ./village-water-billing-*.tgz');
  process.exit(1);
}

if (!process.env[INSTALLING]) {
  refuseBrokenInstall();
  installWhatIsMissing();
  run(process.execPath, ['--import', 'tsx', 'scripts/build.ts']);
  if (process.argv.length > 2) handOver(process.argv.slice(2));
}
