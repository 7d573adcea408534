import { type Endpoint, type InputOf, type ParamsOf, pathOf, type ResponseOf } from '@core/api/endpoint';
import { type ErrorBody, ERRORS } from '@core/api/errors';
import axios, { type AxiosResponse } from 'axios';

import { ApiError } from './api-error';
import { serverStore } from './server-store';
import { sessionStore } from './session-store';
import { appendFile, type UploadFile } from './upload-part';

const TIMEOUT_MS = 20_000;
const TRANSFER_TIMEOUT_MS = 120_000;

export const http = axios.create({ validateStatus: () => true });

type CallOptions = {
  signal?: AbortSignal;
  timeoutMs?: number;
  /** In place of the session's token. */
  token?: string | null;
  /** In place of the chosen server. */
  origin?: string;
};

export type CallInput<E extends Endpoint> = CallOptions &
  (E['path'] extends `${string}:${string}` ? { params: ParamsOf<E> } : unknown) &
  (E extends { query: object } ? { query?: InputOf<E, 'query'> } : unknown) &
  (E extends { body: object } ? { body: InputOf<E, 'body'> } : unknown) &
  (E extends { upload: object } ? { upload?: InputOf<E, 'upload'>; file: UploadFile } : unknown);

/** The input can be left out when the endpoint needs none. */
export type CallArguments<E extends Endpoint> =
  object extends CallInput<E> ? [input?: CallInput<E>] : [input: CallInput<E>];

/** A file comes as bytes. A create gives null if the server already had it, which counts as success. */
export type CallResult<E extends Endpoint> = E extends { produces: string }
  ? Uint8Array<ArrayBuffer>
  : E extends { status: 201; body: object }
    ? ResponseOf<E> | null
    : ResponseOf<E>;

export type AnyInput = CallOptions & {
  params?: Record<string, string>;
  query?: object;
  body?: unknown;
  upload?: Record<string, string | undefined>;
  file?: UploadFile;
};

export function urlOf(endpoint: Endpoint, { params, origin }: AnyInput): string {
  return `${origin ?? serverStore.getState().origin}/api${pathOf(endpoint, params)}`;
}

async function bodyOf({ body, upload = {}, file }: AnyInput): Promise<unknown> {
  if (!file) return body;
  const form = new FormData();
  for (const [name, value] of Object.entries(upload)) if (value !== undefined) form.append(name, value);
  await appendFile(form, file);
  return form;
}

function errorOf({ status, data }: AxiosResponse<unknown>): ApiError {
  let body = data;
  if (data instanceof ArrayBuffer) {
    const text = new TextDecoder().decode(data);
    body = text.startsWith('{') ? JSON.parse(text) : null;
  }
  const { code, ...details } = (typeof body === 'object' ? (body ?? {}) : {}) as Partial<ErrorBody>;
  if (code !== undefined) return new ApiError(code in ERRORS ? code : 'internal', status, details);
  // No code, so this came from a proxy or a hotspot's login page, not from the server.
  return status === 413 ? new ApiError('too_large', status) : new ApiError('unreachable', 0);
}

/** Makes one call of the API, typed by its definition in core. Throws `ApiError`. */
export async function call<E extends Endpoint>(
  endpoint: E,
  ...[given]: CallArguments<E>
): Promise<CallResult<E>> {
  const input = (given ?? {}) as AnyInput;
  const token = input.token === undefined ? sessionStore.getState().token : input.token;
  const response = await http
    .request<unknown>({
      method: endpoint.method,
      url: urlOf(endpoint, input),
      params: input.query,
      data: await bodyOf(input),
      headers: {
        Authorization: token ? `Bearer ${token}` : undefined,
        'Content-Type': input.file
          ? 'multipart/form-data'
          : input.body === undefined
            ? false
            : 'application/json',
      },
      responseType: endpoint.produces ? 'arraybuffer' : 'json',
      timeout: input.timeoutMs ?? (input.file || endpoint.produces ? TRANSFER_TIMEOUT_MS : TIMEOUT_MS),
      signal: input.signal,
    })
    .catch(() => {
      throw new ApiError('unreachable', 0);
    });

  if (response.status >= 300) {
    const error = errorOf(response);
    if (error.code === 'duplicate') return null as CallResult<E>;
    // A late answer to an earlier session's call must not end the present one.
    const isOwn = endpoint.access !== 'public' && token !== null && token === sessionStore.getState().token;
    if (error.status === 401 && isOwn) {
      sessionStore.setState({ token: null, me: null, expired: true });
    }
    throw error;
  }
  if (endpoint.produces) return new Uint8Array(response.data as ArrayBuffer) as CallResult<E>;
  if (response.status === 204) return undefined as CallResult<E>;
  // A hotspot's login page answers 200 to anything. Taking that for success would lose a queued payment.
  if (typeof response.data !== 'object' || response.data === null) throw new ApiError('unreachable', 0);
  return response.data as CallResult<E>;
}
