import type { Endpoint } from '@core/api/endpoint';
import swagger from '@fastify/swagger';
import type { FastifyInstance, FastifySchema } from 'fastify';
import { jsonSchemaTransform } from 'fastify-type-provider-zod';
import { z } from 'zod';
import { version } from '../../../package.json';
import { invalidInput } from './errors';

declare module 'fastify' {
  interface FastifyContextConfig {
    endpoint?: Endpoint;
  }
}

const ErrorAnswer = z.looseObject({ code: z.string(), message: z.string(), field: z.string().optional() });

/** What Fastify checks: the query and body on the way in, and on the way out that no other field leaves. */
export function schemaOf({ query, body, response, status }: Endpoint): FastifySchema {
  return {
    ...(query && { querystring: query }),
    ...(body && { body }),
    ...(response && { response: { [status ?? 200]: response } }),
  };
}

function documented(endpoint: Endpoint): FastifySchema {
  const { path, access, summary, upload, response, produces, status } = endpoint;
  const names = [...path.matchAll(/:(\w+)/g)].map(([, name]) => [name, z.string()]);
  const answer = response ?? (produces ? { content: { [produces]: { schema: z.file() } } } : z.undefined());
  return {
    ...schemaOf(endpoint),
    summary,
    description: `Access: ${access}.`,
    tags: [path.split('/')[1] ?? ''],
    security: access === 'public' ? [] : [{ bearer: [] }],
    ...(names.length > 0 && { params: z.object(Object.fromEntries(names) as z.ZodRawShape) }),
    ...(upload && { consumes: ['multipart/form-data'], body: upload.extend({ file: z.file() }) }),
    response: { [status ?? (response || produces ? 200 : 204)]: answer, '4xx': ErrorAnswer },
  };
}

/** Checks calls with their zod schemas, and publishes the same schemas at `/api/openapi.json`. */
export async function useSchemas(app: FastifyInstance): Promise<void> {
  app.setValidatorCompiler<z.ZodType>(({ schema }) => (data) => {
    const result = schema.safeParse(data ?? {});
    return result.success ? { value: result.data } : { error: invalidInput(result.error) };
  });
  app.setSerializerCompiler<z.ZodType>(
    ({ schema }) =>
      (data) =>
        JSON.stringify(schema.parse(data)),
  );

  await app.register(swagger, {
    openapi: {
      openapi: '3.1.0',
      info: { title: 'Village Water Billing', version },
      components: { securitySchemes: { bearer: { type: 'http', scheme: 'bearer' } } },
    },
    transform: (document) => {
      const endpoint = document.route.config?.endpoint;
      return jsonSchemaTransform({ ...document, schema: endpoint ? documented(endpoint) : document.schema });
    },
  });
  app.get('/api/openapi.json', { config: { access: 'public' }, schema: { hide: true } }, () => app.swagger());
}
