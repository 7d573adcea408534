#!/usr/bin/env -S MALLOC_ARENA_MAX=2 node
// Left to itself, glibc keeps a pool of freed memory for each thread that has decoded a photo: 100 MB in all.
import { parseArgs, type ParseArgsConfig } from 'node:util';
import { version } from '../../package.json';
import { OperatorError } from './settings';

const HELP = `Village Water Billing ${version}

Usage: village-water-billing [command]

Commands:
  start            Serve the API, the app and residents' pages (the default)
  demo             Try it out on a sample village, which is thrown away afterwards
  backup FOLDER    Copy the database and photos into a new folder, even while serving
  restore FOLDER   Put a backup in place, and repeat the erasures made since
    --overwrite              Replace the data that is there
    --without-erasure-log    Go on although the list of erasures is lost
    --manager EMAIL          Who takes over a utility whose managers have all been erased
  --help           Show this page
  --version        Show the version

Settings are environment variables. The main ones:
  PORT             Where to listen (3000)
  DATA_DIR         Where the database, photos and logs are kept (./data)
  DATABASE_URL     A PostgreSQL database, in place of SQLite
  PUBLIC_URL       The https address that phones and residents use

docs/settings.md in the package lists them all.`;

const OPTIONS = {
  help: { type: 'boolean', short: 'h' },
  version: { type: 'boolean' },
  overwrite: { type: 'boolean' },
  'without-erasure-log': { type: 'boolean' },
  manager: { type: 'string' },
} satisfies ParseArgsConfig['options'];

const misuse = (): OperatorError =>
  new OperatorError(`"${process.argv.slice(2).join(' ')}" is not understood.\n\n${HELP}`);

// Each command loads its own code, so that asking for help does not load a server.
async function main(): Promise<void> {
  const { values, positionals } = parseArgs({ options: OPTIONS, allowPositionals: true });
  if (values.help) return console.log(HELP);
  if (values.version) return console.log(version);

  const [command = 'start', folder, extra] = positionals;
  if (extra !== undefined || (command !== 'restore' && Object.keys(values).length > 0)) throw misuse();
  if (command === 'start' && folder === undefined) return (await import('./commands/start')).start();
  if (command === 'demo' && folder === undefined) return (await import('./commands/demo')).demo();
  if (command === 'backup' && folder) return (await import('./commands/backups')).backUpTo(folder);
  if (command === 'restore' && folder) {
    const { overwrite, manager, 'without-erasure-log': withoutErasureLog } = values;
    return (await import('./commands/backups')).restoreFrom(folder, {
      overwrite,
      manager,
      withoutErasureLog,
    });
  }
  throw misuse();
}

await main().catch((cause: unknown) => {
  const error = (cause as NodeJS.ErrnoException).code?.startsWith('ERR_PARSE_ARGS') ? misuse() : cause;
  console.error(error instanceof OperatorError ? error.message : error);
  process.exit(1);
});
