import '@/i18n/language';

import type { Role, User, Utility } from '@core/api/accounts';
import type { Endpoint, ResponseOf } from '@core/api/endpoint';
import { type ErrorCode, ERRORS } from '@core/api/errors';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { QueryClientProvider } from '@tanstack/react-query';
import { render } from '@testing-library/react-native';
import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';

import { SessionContext } from '@/hooks/useSession';
import { http } from '@/services/api';
import { queryClient } from '@/services/queries';
import { serverStore } from '@/services/server-store';
import { sessionStore } from '@/services/session-store';

const ORIGIN = 'https://air.example';

export const utility: Utility = {
  id: '00000000-0000-4000-8000-000000000001',
  name: 'Tirta Contoh',
  timezone: 'Asia/Jakarta',
  latePenalty: 5000,
  dueDay: 20,
  firstPeriod: '2027-01',
  hasWhatsapp: true,
  hasQris: true,
  createdAt: '2027-01-01T00:00:00.000Z',
};

export function userWith(role: Role): User {
  const id = `00000000-0000-4000-8000-00000000000${role === 'manager' ? 2 : 3}`;
  return {
    id,
    authSubject: id,
    utilityId: utility.id,
    name: 'Staf Contoh',
    email: `${role}@example.com`,
    role,
    active: true,
  };
}

export type SeenRequest = { url: string; query: unknown; body: unknown; authorization: unknown };
class Reply {
  constructor(
    readonly status: number,
    readonly data: unknown,
  ) {}
}

export function refusal(code: ErrorCode, details: object = {}): Reply {
  return new Reply(ERRORS[code][0], { code, message: ERRORS[code][1], ...details });
}

export function rawReply(status: number, data: unknown): Reply {
  return new Reply(status, data);
}

type Handler<E extends Endpoint> = (
  request: SeenRequest,
) => ResponseOf<E> | Reply | Promise<ResponseOf<E> | Reply>;
let routes: { endpoint: Endpoint; handle: (request: SeenRequest) => unknown }[] = [];

/** Answers an endpoint behind the real client, and records its requests. A call with no answer gets no signal. */
export function answer<E extends Endpoint>(endpoint: E, handler: Handler<E>): SeenRequest[] {
  const seen: SeenRequest[] = [];
  routes.unshift({ endpoint, handle: (request) => (seen.push(request), handler(request)) });
  return seen;
}

http.defaults.adapter = async (config) => {
  const url = config.url ?? '';
  const route = routes.find(
    ({ endpoint: { method, path } }) =>
      method === config.method?.toUpperCase() &&
      new RegExp(`/api${path.replace(/:\w+/g, '[^/]+')}$`).test(url),
  );
  if (!route) throw new Error('Network Error');
  const body: unknown = typeof config.data === 'string' ? JSON.parse(config.data) : config.data;
  // The server would refuse what its schema does not take, so this does too.
  const isValid = route.endpoint.body?.safeParse(body).success ?? true;
  const request = { url, query: config.params as unknown, body, authorization: config.headers.Authorization };
  const result = isValid ? await route.handle(request) : refusal('invalid');
  const { status, data } =
    result instanceof Reply
      ? result
      : new Reply(result === undefined ? 204 : (route.endpoint.status ?? 200), result);
  return { status, data, statusText: '', headers: {}, config };
};

// A finite time would leave timers running after the last test.
queryClient.setQueryDefaults([], { gcTime: Infinity });

beforeEach(async () => {
  jest.clearAllMocks();
  routes = [];
  sessionStore.setState({ restored: true, token: null, me: null, expired: false });
  serverStore.setState({ origin: ORIGIN, demo: false, clockLeadMs: 0 });
  queryClient.clear();
  await AsyncStorage.clear();
});

type ShowOptions = { role?: Role | null; params?: Record<string, string>; now?: string };

/** Renders in Indonesian, signed in as a manager unless `role` says otherwise (null: signed out). */
export function show(
  ui: ReactElement,
  { role = 'manager', params = {}, now }: ShowOptions = {},
): ReturnType<typeof render> {
  const user = role && userWith(role);
  if (user) sessionStore.setState({ token: 'test-token', me: { user, utility, needsSetupCode: false } });
  if (now) serverStore.setState({ clockLeadMs: Date.parse(now) - Date.now() });
  jest.mocked(useLocalSearchParams).mockReturnValue(params);
  return render(
    <QueryClientProvider client={queryClient}>
      <SessionContext value={user && { user, utility, isManager: role === 'manager' }}>{ui}</SessionContext>
    </QueryClientProvider>,
  );
}
