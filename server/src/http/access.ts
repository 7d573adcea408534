import type { Access } from '@core/api/endpoint';
import { Refusal } from '@core/refusal';
import type { FastifyInstance } from 'fastify';
import { findCaller, type Caller } from '../features/accounts/sessions';
import type { Services } from '../services';

declare module 'fastify' {
  interface FastifyContextConfig {
    access?: Access;
  }
  interface FastifyRequest {
    caller: Caller | null;
  }
}

/** Checks the caller against the route's stated access before the body is read. A route must state one. */
export function guardRoutes(app: FastifyInstance, services: Services): void {
  app.decorateRequest('caller', null);

  app.addHook('onRoute', (route) => {
    if (!route.config?.access)
      throw new Error(`${String(route.method)} ${route.url} does not state its access.`);
  });

  app.addHook('onRequest', async (request) => {
    const { access } = request.routeOptions.config;
    if (access === 'public' || request.is404) return;
    const token = /^Bearer (\S+)$/i.exec(request.headers.authorization ?? '')?.[1];
    const caller = token ? await findCaller(services, token) : null;
    if (!caller) throw new Refusal('unauthenticated');
    if (access !== 'signedIn' && !caller.utility) throw new Refusal('not_linked');
    if (access === 'manager' && caller.user.role !== 'manager') throw new Refusal('forbidden');
    request.caller = caller;
  });
}
