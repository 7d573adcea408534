import type { FastifyInstance } from 'fastify';
import { buildApp } from './http/app';
import { closeServices, openServices, type Services } from './services';
import type { Settings } from './settings';

export interface Server {
  app: FastifyInstance;
  services: Services;
  /** Takes calls from the network and starts the jobs' timers. Gives the address. */
  listen(): Promise<string>;
  /** Lets the calls and jobs in hand finish. */
  close(): Promise<void>;
}

export async function openServer(settings: Settings): Promise<Server> {
  const services = await openServices(settings);
  const app = await buildApp(services);
  return {
    app,
    services,
    async listen() {
      const address = await app.listen({ host: settings.HOST, port: settings.PORT });
      services.jobs.start();
      return address;
    },
    async close() {
      // A connection that was busy would otherwise be kept alive, and waited for, long after its answer.
      const hangingUp = setInterval(() => app.server.closeIdleConnections(), 50);
      await app.close().finally(() => clearInterval(hangingUp));
      await closeServices(services);
    },
  };
}
