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
export async function serve(server: Server, welcome: (site: string) => string): Promise<void> {
  // The handlers stay, since npm passes on a Ctrl-C that the terminal has already sent.
  const stopped = new Promise((resolve) => process.on('SIGTERM', resolve).on('SIGINT', resolve));
  try {
    const address = await server.listen().catch((error: unknown) => {
      throw explained(error);
    });
    // Passkeys need a host name; an IP address will not do.
    const site = server.services.settings.PUBLIC_URL ?? address.replace('127.0.0.1', 'localhost');
    console.log(`Listening on ${address}\n${welcome(site)}`);
    await stopped;
  } finally {
    await server.close();
  }
}
