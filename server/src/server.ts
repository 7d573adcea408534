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
      await app.close();
      await closeServices(services);
    },
  };
}
