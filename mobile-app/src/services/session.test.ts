import { getMe, requestCode } from '@core/api/accounts';
import { getDashboard } from '@core/api/dashboard';
import { getHealth } from '@core/api/system';
import { getItemAsync } from 'expo-secure-store';

import { answer, rawReply, refusal, userWith, utility } from '../../test/harness';
import { call } from './api';
import { now } from './server-store';
import { restoreSession, startSession } from './session';
import { sessionStore } from './session-store';

const me = { user: userWith('officer'), utility, needsSetupCode: false };

beforeEach(async () => {
  answer(getHealth, () => ({ demo: false, now: '2031-05-01T00:00:00.000Z' }));
  answer(getMe, () => me);
  await startSession('first');
});

test("a start with no signal is still signed in, and time goes by the server's clock", async () => {
  expect(now().toISOString()).toMatch(/^2031-05-01/);
  const seen = answer(getMe, () => Promise.reject(new Error('Network Error')));
  sessionStore.setState({ restored: false, me: null });
  await restoreSession();
  expect(sessionStore.getState()).toMatchObject({ restored: true, token: 'first', me });
  expect(seen).toEqual([]);
});

test('a 401 ends the session and removes its token from the keychain', async () => {
  const seen = answer(getDashboard, () => refusal('unauthenticated'));
  await expect(call(getDashboard)).rejects.toMatchObject({ status: 401 });
  expect(seen[0]?.authorization).toBe('Bearer first');
  expect(sessionStore.getState()).toMatchObject({ token: null, me: null, expired: true });
  expect(await getItemAsync('session-token')).toBeNull();
});

test("a late 401 for an earlier session leaves the next person's alone", async () => {
  answer(getDashboard, () => startSession('second').then(() => refusal('unauthenticated')));
  await expect(call(getDashboard)).rejects.toMatchObject({ status: 401 });
  expect(sessionStore.getState().token).toBe('second');
});

test.each([200, 401, 409, 502])("a hotspot's page with status %d counts as no answer", async (status) => {
  const page = () => rawReply(status, '<html>Log in</html>');
  answer(getDashboard, page);
  answer(requestCode, page);
  await expect(call(getDashboard)).rejects.toMatchObject({ code: 'unreachable' });
  await expect(call(requestCode, { body: { email: 'a@example.com' } })).rejects.toMatchObject({
    code: 'unreachable',
  });
  expect(sessionStore.getState().token).toBe('first');
});
