#!/usr/bin/env node
import { version } from '../../package.json';
import { OperatorError } from './settings';

const HELP = `Village Water Billing ${version}

Usage: village-water-billing [command]

Commands:
  start            Serve the API, the app and residents' pages (the default)
  demo             Try it out on a sample village, which is thrown away afterwards
  backup FOLDER    Copy the database and photos into a new folder, even while serving
  restore FOLDER   Put a backup in place, and repeat the erasures made since
  --help           Show this page
  --version        Show the version

Settings are environment variables. The main ones:
  PORT             Where to listen (3000)
  DATA_DIR         Where the database, photos and logs are kept (./data)
  DATABASE_URL     A PostgreSQL database, in place of SQLite
  PUBLIC_URL       The https address that phones and residents use

docs/settings.md in the package lists them all.`;

interface Command {
  operands: number;
  run(...operands: string[]): Promise<void> | void;
}

// Each command loads its own code, so that asking for help does not load a server.
const COMMANDS = new Map<string, Command>([
  ['start', { operands: 0, run: async () => (await import('./commands/start')).start() }],
  ['demo', { operands: 0, run: async () => (await import('./commands/demo')).demo() }],
  ['--help', { operands: 0, run: () => console.log(HELP) }],
  ['--version', { operands: 0, run: () => console.log(version) }],
]);

async function main(args: string[]): Promise<void> {
  const isHelp = args.some((arg) => arg === '--help' || arg === '-h');
  const [name = 'start', ...operands] = isHelp ? ['--help'] : args;
  const command = COMMANDS.get(name);
  if (operands.length !== command?.operands || operands.some((operand) => operand.startsWith('-'))) {
    throw new OperatorError(`"${args.join(' ')}" is not a whole command.\n\n${HELP}`);
  }
  await command.run(...operands);
}

await main(process.argv.slice(2)).catch((error: unknown) => {
  console.error(error instanceof OperatorError ? error.message : error);
  process.exit(1);
});
