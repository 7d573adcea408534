import { OperatorError } from '../settings';
import type { Server } from '../server';

const SETTING_BY_ERROR: Record<string, string> = {
  EADDRINUSE: 'PORT',
  EACCES: 'PORT',
  EADDRNOTAVAIL: 'HOST',
  ENOTFOUND: 'HOST',
};

function explained(error: unknown): unknown {
  const { code = '', message } = error as NodeJS.ErrnoException;
  const setting = SETTING_BY_ERROR[code];
  return setting ? new OperatorError(`Setting ${setting}: cannot listen there (${message}).`) : error;
}

/** Listens until the process is asked to stop, and then lets the work in hand finish. */
export async function serve(server: Server, announce: (address: string) => string): Promise<void> {
  // The handlers stay, since npm passes on a Ctrl-C that the terminal has already sent.
  const stopped = new Promise((resolve) => process.on('SIGTERM', resolve).on('SIGINT', resolve));
  try {
    const address = await server.listen().catch((error: unknown) => {
      throw explained(error);
    });
    console.log(announce(address));
    await stopped;
  } finally {
    await server.close();
  }
}
