import { appendFileSync } from 'node:fs';
import { join } from 'node:path';
import { pino, type Logger } from 'pino';
import type { Settings } from './settings';

/** PostgreSQL's classes of error for connections, resources, the query's form and shutdown. */
const POSTGRES_OWN_FAULTS = /^(08|42|53|57)\w{3}$/;

/** Whether the message is sure to quote no data. Any other may hold a name, a number or an address. */
function hasSafeMessage(error: Error, code: string): boolean {
  const isBug = error instanceof TypeError || error instanceof RangeError || error instanceof ReferenceError;
  return (
    (isBug && !code) || 'syscall' in error || code.startsWith('SQLITE') || POSTGRES_OWN_FAULTS.test(code)
  );
}

/** An error's kind and place, and nothing that it carries. */
function describe(error: unknown): object {
  if (!(error instanceof Error)) return { type: typeof error };
  const code = 'code' in error ? String(error.code) : '';
  const frames = (error.stack ?? '').replace(error.message, '').split('\n');
  return {
    type: error.constructor.name,
    code: code || undefined,
    message: hasSafeMessage(error, code) ? error.message : undefined,
    stack: frames.filter((line) => line.startsWith('    at ')).map((line) => line.trim()),
    cause: error.cause === undefined ? undefined : describe(error.cause),
  };
}

/** Logs to the terminal and to the data folder. Requests are not logged, and errors lose their data. */
export function openLog({ LOG_LEVEL, DATA_DIR }: Settings): Logger {
  function write(line: string): void {
    process.stderr.write(line);
    try {
      appendFileSync(join(DATA_DIR, 'server.log'), line, { mode: 0o600 });
    } catch {
      // A full disk is one of the things being reported, and the terminal has the line.
    }
  }
  return pino(
    {
      level: LOG_LEVEL,
      base: { pid: process.pid },
      timestamp: pino.stdTimeFunctions.isoTime,
      serializers: { err: describe, req: () => undefined, res: () => undefined },
      hooks: {
        // Pino and Fastify would both repeat the error's message as the line's own.
        logMethod(args, method) {
          const [facts] = args;
          const isFailure = facts instanceof Error || (typeof facts === 'object' && facts && 'err' in facts);
          method.apply(this, isFailure ? [facts, 'failed'] : args);
        },
      },
    },
    { write },
  );
}
