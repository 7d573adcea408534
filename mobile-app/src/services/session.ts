import { getMe, signOut as signOutCall } from '@core/api/accounts';

import { stored } from '@/lib/stored';

import { call } from './api';
import { queryClient } from './queries';
import { greetServer } from './server';
import { type Me, sessionStore } from './session-store';
import { readToken, writeToken } from './token-storage';

const savedMe = stored<Me>('session-account');

// However a session ends (sign-out, a 401, deletion), nothing of it stays for the next person on this phone.
sessionStore.subscribe(({ token }, before) => {
  if (token !== null || before.token === null) return;
  queryClient.clear();
  void Promise.all([writeToken(null), savedMe.write(null)]);
});

/** Reads the last session from the device without asking the server, so a start with no signal stays signed in. */
export async function restoreSession(): Promise<void> {
  // A keychain that cannot be opened (restored from another phone, say) only means signing in again.
  const [token, me] = await Promise.all([readToken().catch(() => null), savedMe.read()]);
  sessionStore.setState(token && me ? { restored: true, token, me } : { restored: true });
}

/** Signs in with a token from a code or a passkey. */
export async function startSession(token: string): Promise<void> {
  const [me] = await Promise.all([call(getMe, { token }), greetServer()]);
  await Promise.all([writeToken(token), savedMe.write(me)]);
  sessionStore.setState({ token, me, expired: false });
}

/** Picks up a changed name, role or utility. */
export async function refreshSession(): Promise<void> {
  const { token } = sessionStore.getState();
  if (token === null) return;
  const me = await call(getMe);
  if (sessionStore.getState().token !== token) return;
  sessionStore.setState({ me });
  await savedMe.write(me);
}

/** Signs out here at once, and tells the server if it can be reached. */
export function signOut(): void {
  const { token } = sessionStore.getState();
  sessionStore.setState({ token: null, me: null, expired: false });
  call(signOutCall, { token }).catch(() => undefined);
}
