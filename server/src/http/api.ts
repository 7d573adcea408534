import { previewOf } from '@core/api/endpoint';
import type { Endpoint, OutputOf, ParamsOf } from '@core/api/endpoint';
import { MAX_PHOTO_BYTES } from '@core/api/readings';
import { Refusal } from '@core/refusal';
import type { FastifyContextConfig, FastifyInstance, FastifyReply, FastifyRequest } from 'fastify';
import type { Readable } from 'node:stream';
import type { z } from 'zod';
import { effectOf } from '../effect';
import type { Caller } from '../features/accounts/sessions';
import { openScope, type Scope, type Tx } from '../scope';
import type { Services } from '../services';
import { schemaOf } from './openapi';
import { receiveUpload, type UploadedFile, type UploadLimit } from './upload';

/** What a handler is given. Staff calls get a scope on the caller's utility, and nothing wider. */
export interface Call<E extends Endpoint> {
  params: ParamsOf<E>;
  query: OutputOf<E, 'query'>;
  body: OutputOf<E, 'body'>;
  fields: OutputOf<E, 'upload'>;
  file: UploadedFile | undefined;
  caller: E['access'] extends 'public' ? null : Caller;
  scope: E['access'] extends 'staff' | 'manager' ? Scope : null;
  request: FastifyRequest;
  reply: FastifyReply;
}

type Answer<E extends Endpoint> = E['response'] extends z.ZodType
  ? z.input<E['response']>
  : E['produces'] extends string
    ? Buffer | Readable | string
    : unknown;

interface RouteOptions {
  upload?: UploadLimit;
  config?: FastifyContextConfig;
}

const PHOTO_LIMIT: UploadLimit = { maxBytes: MAX_PHOTO_BYTES, refusal: 'image_too_large' };

/** Turns core's endpoint definitions into routes. */
export class Api {
  constructor(
    /** For the few routes that are not JSON calls, such as webhooks and pages. */
    readonly fastify: FastifyInstance,
    private readonly services: Services,
  ) {}

  add<E extends Endpoint>(
    endpoint: E,
    handle: (call: Call<E>) => Promise<Answer<E>> | Answer<E>,
    options: RouteOptions = {},
  ): void {
    this.fastify.route({
      method: endpoint.method,
      url: `/api${endpoint.path}`,
      config: { ...options.config, access: endpoint.access, endpoint },
      schema: schemaOf(endpoint),
      handler: async (request, reply) => {
        const hasAnswer = endpoint.response ?? endpoint.produces;
        reply.status(endpoint.status ?? (hasAnswer ? 200 : 204));
        const answer = await handle((await this.callOf(endpoint, options, request, reply)) as Call<E>);
        if (endpoint.produces && !reply.hasHeader('content-type')) reply.type(endpoint.produces);
        return reply.send(hasAnswer ? answer : undefined);
      },
    });
  }

  /** A ledger action in one transaction, and its twin that does the same and rolls it back. */
  addWithPreview<E extends Endpoint & { access: 'staff' | 'manager' }>(
    endpoint: E,
    action: (tx: Tx, call: Call<E>) => Promise<Answer<E>>,
  ): void {
    this.add(endpoint, (call) => (call.scope as Scope).write((tx) => action(tx, call)));
    this.add<Endpoint>(previewOf(endpoint), (untyped) => {
      const call = untyped as unknown as Call<E>;
      return effectOf(call.scope as Scope, (tx) => action(tx, call));
    });
  }

  private async callOf(
    endpoint: Endpoint,
    options: RouteOptions,
    request: FastifyRequest,
    reply: FastifyReply,
  ): Promise<unknown> {
    const { params, query, body, caller } = request;
    if (Object.values(params as object).some((value) => !/^[\w-]+$/.test(String(value)))) {
      throw new Refusal('not_found');
    }
    const upload =
      endpoint.upload &&
      (await receiveUpload(
        request,
        endpoint.upload,
        options.upload ?? PHOTO_LIMIT,
        this.services.uploadFolder,
      ));
    const scope = caller?.utility ? openScope(this.services, caller.utility, caller.user) : null;
    return { params, query, body, ...upload, caller, scope, request, reply };
  }
}

/** A feature adds its routes and its jobs. */
export type Feature = (api: Api, services: Services) => void;
