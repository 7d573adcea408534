import { z } from 'zod';

/** Who may make a call. `signedIn` needs no utility; `staff` is any officer or manager of one. */
export type Access = 'public' | 'signedIn' | 'staff' | 'manager';

/** One call of the API, under `/api`. The server's route, the app's client and OpenAPI all come from this. */
export interface Endpoint {
  method: 'GET' | 'POST' | 'PUT' | 'PATCH' | 'DELETE';
  path: string;
  access: Access;
  summary: string;
  query?: z.ZodType;
  /** A JSON body. */
  body?: z.ZodType;
  /** The text fields of a multipart body, which also has a `file`. */
  upload?: z.ZodObject;
  /** A JSON answer. With neither this nor `produces`, the answer is 204. */
  response?: z.ZodType;
  /** The media type of an answer that is not JSON. */
  produces?: string;
  status?: 201;
}

export function endpoint<const Definition extends Endpoint>(definition: Definition): Definition {
  return definition;
}

type ParamNames<Path> = Path extends `${string}:${infer Name}/${infer Rest}`
  ? Name | ParamNames<Rest>
  : Path extends `${string}:${infer Name}`
    ? Name
    : never;

export type ParamsOf<E extends Endpoint> = Record<ParamNames<E['path']>, string>;

type Part = 'query' | 'body' | 'upload' | 'response';
/** A part as its sender writes it. */
export type InputOf<E extends Endpoint, P extends Part> = E[P] extends z.ZodType ? z.input<E[P]> : undefined;
/** A part as its receiver gets it. */
export type OutputOf<E extends Endpoint, P extends Part> = E[P] extends z.ZodType
  ? z.output<E[P]>
  : undefined;
export type ResponseOf<E extends Endpoint> = OutputOf<E, 'response'>;

/** The path under `/api`, with its parameters filled in. */
export function pathOf(definition: Endpoint, params: Record<string, string> = {}): string {
  return definition.path.replace(/:(\w+)/g, (_, name: string) => encodeURIComponent(params[name] ?? ''));
}

/** What an action would do: the summed balances of the customers it touches, before and after. */
export const Effect = z.object({ customers: z.int(), balanceBefore: z.int(), balanceAfter: z.int() });
export type Effect = z.infer<typeof Effect>;

export type PreviewOf<E extends Endpoint> = Omit<E, 'path' | 'response' | 'status' | 'summary'> & {
  path: `${E['path']}/preview`;
  summary: string;
  response: typeof Effect;
};

/** The twin of a ledger action that does all its work, answers with the effect, and saves nothing. */
export function previewOf<E extends Endpoint>(action: E): PreviewOf<E> {
  const summary = `Preview: ${action.summary}`;
  return { ...action, path: `${action.path}/preview`, summary, response: Effect, status: undefined };
}
