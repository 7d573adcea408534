import { Refusal } from '@core/refusal';
import multipart from '@fastify/multipart';
import Fastify, { LogController, type FastifyBaseLogger, type FastifyInstance } from 'fastify';
import { FEATURES } from '../features';
import type { Services } from '../services';
import { guardRoutes } from './access';
import { Api } from './api';
import { answerError } from './errors';
import { MAX_JSON_BYTES, parseJsonBodies } from './json-body';
import { useSchemas } from './openapi';
import { certificateOf, protectTransport } from './transport';
import { serveWebApp } from './web-app';

export async function buildApp(services: Services): Promise<FastifyInstance> {
  const loggerInstance: FastifyBaseLogger = services.log;
  const { settings } = services;
  const app = Fastify({
    https: await certificateOf(settings),
    trustProxy: settings.TRUST_PROXY.length > 0 && settings.TRUST_PROXY,
    loggerInstance,
    // Fastify's own request log would hold search terms and residents' links.
    logController: new LogController({ disableRequestLogging: true }),
    bodyLimit: MAX_JSON_BYTES,
    frameworkErrors: answerError,
  });
  app.setErrorHandler(answerError);
  app.setNotFoundHandler(() => {
    throw new Refusal('not_found');
  });
  parseJsonBodies(app);
  await protectTransport(app, settings);
  guardRoutes(app, services);
  await app.register(multipart);
  await useSchemas(app);
  await serveWebApp(app);

  const api = new Api(app, services);
  for (const feature of FEATURES) feature(api, services);
  await app.ready();
  return app;
}
