import { addPasskey, startAddingPasskey, startPasskeySignIn, verifyPasskey } from '@core/api/passkeys';
import { Refusal } from '@core/refusal';
import { requireOptionalNativeModule } from 'expo';
import { Platform } from 'react-native';
import type * as Passkeys from 'react-native-passkeys';

import { call } from './api';
import { mutate } from './queries';
import { startSession } from './session';

/** A browser binds passkeys to a host name, never to an IP address. A phone needs the native module in its build. */
export function canUsePasskeys(): boolean {
  if (Platform.OS !== 'web') return requireOptionalNativeModule('ReactNativePasskeys') !== null;
  return 'PublicKeyCredential' in window && /[a-z]$/i.test(window.location.hostname);
}

/** The library throws on import where the native module is missing, so it is loaded at first use. */
async function askDevice(ask: (device: typeof Passkeys) => Promise<unknown>): Promise<object> {
  // Devices do not say whether the user cancelled or has no passkey.
  const answer = await import('react-native-passkeys').then(ask).catch(() => null);
  if (!answer) throw new Refusal('passkey_rejected');
  return { ...answer, type: 'public-key' };
}

export async function createPasskey(): Promise<void> {
  const options = (await call(startAddingPasskey)) as Parameters<typeof Passkeys.create>[0];
  const credential = await askDevice((device) => device.create(options));
  await mutate(addPasskey, { body: addPasskey.body.parse(credential) });
}

export async function signInWithPasskey(): Promise<void> {
  const options = await call(startPasskeySignIn);
  const credential = await askDevice((device) => device.get(options));
  const { token } = await call(verifyPasskey, { body: verifyPasskey.body.parse(credential) });
  await startSession(token);
}
