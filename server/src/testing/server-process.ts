import { spawn } from 'node:child_process';
import { packagePath } from '../package-path';

/** The built program, as the package ships it. `npm run build:server` brings it up to date. */
export const BUILT_PROGRAM = [
  ...(process.platform === 'win32' ? [process.execPath] : []),
  packagePath('dist', 'server', 'main.js'),
];

export interface Finished {
  /** Null if a signal ended it. */
  status: number | null;
  output: string;
}

export interface ServerProcess {
  url: string;
  pid: number;
  /** All that it has printed so far. */
  output(): string;
  /** Sends the signal and waits for the process to end. Harmless once it has. */
  stop(signal?: NodeJS.Signals): Promise<Finished>;
}

type Env = Record<string, string>;

function launch(
  [command = '', ...args]: string[],
  env: Env,
): Omit<ServerProcess, 'url'> & { address: Promise<string>; finished: Promise<Finished> } {
  // None of the caller's own settings may reach it, above all the place of real data.
  const { PATH, TMPDIR, SystemRoot } = process.env;
  const child = spawn(command, args, { env: { PATH, TMPDIR, SystemRoot, ...env }, stdio: 'pipe' });
  const endWithParent = (): void => void child.kill('SIGKILL');
  process.once('exit', endWithParent);

  let output = '';
  const address = new Promise<string>((resolve) => {
    for (const stream of [child.stdout, child.stderr]) {
      stream.on('data', (chunk: Buffer) => {
        output += chunk.toString();
        const url = /^Listening on (\S+)\n/m.exec(output)?.[1];
        if (url) resolve(url);
      });
    }
  });
  const finished = new Promise<Finished>((resolve, reject) => {
    child.once('error', reject).once('close', (status) => {
      process.off('exit', endWithParent);
      resolve({ status, output });
    });
  });
  return {
    address,
    finished,
    pid: child.pid ?? 0,
    output: () => output,
    stop(signal = 'SIGTERM') {
      child.kill(signal);
      return finished;
    },
  };
}

/** Runs one of the program's commands to its end. */
export function runCommand(args: string[], env: Env = {}, program = BUILT_PROGRAM): Promise<Finished> {
  return launch([...program, ...args], env).finished;
}

/** The server in a process of its own, on a free loopback port, with the stand-ins unless `env` says otherwise. */
export async function startServerProcess(env: Env, commandLine = BUILT_PROGRAM): Promise<ServerProcess> {
  const { address, finished, ...server } = launch(commandLine, { STAND_INS: '1', PORT: '0', ...env });
  const url = await Promise.race([address, finished]);
  if (typeof url !== 'string') throw new Error(`The server ended before it listened:\n${url.output}`);
  return { ...server, url };
}
