import { z } from 'zod';
import { endpoint } from './endpoint';
import { pageOf, paging } from './fields';

const base64url = z
  .string()
  .max(20_000)
  .regex(/^[\w-]+$/);

/** WebAuthn's options in their JSON form, to be handed to the device as they are. */
const Options = z.looseObject({ challenge: z.string() });

const credential = { id: base64url, rawId: base64url, type: z.literal('public-key') };

export const Passkey = z.object({ id: z.string(), createdAt: z.string(), lastUsedAt: z.string().nullable() });
export type Passkey = z.infer<typeof Passkey>;

export const listPasskeys = endpoint({
  method: 'GET',
  path: '/me/passkeys',
  access: 'signedIn',
  summary: "The signed-in user's passkeys",
  query: paging,
  response: pageOf(Passkey),
});

export const startAddingPasskey = endpoint({
  method: 'POST',
  path: '/me/passkeys/options',
  access: 'signedIn',
  summary: 'What a device needs to make a passkey',
  response: Options,
});

export const addPasskey = endpoint({
  method: 'POST',
  path: '/me/passkeys',
  access: 'signedIn',
  summary: 'Save the passkey that a device has made',
  body: z.object({
    ...credential,
    response: z.object({ clientDataJSON: base64url, attestationObject: base64url }),
  }),
  response: Passkey,
  status: 201,
});

export const removePasskey = endpoint({
  method: 'DELETE',
  path: '/me/passkeys/:id',
  access: 'signedIn',
  summary: 'Remove a passkey',
});

export const startPasskeySignIn = endpoint({
  method: 'POST',
  path: '/auth/passkey/options',
  access: 'public',
  summary: 'A challenge for signing in with a passkey',
  response: Options,
});

export const verifyPasskey = endpoint({
  method: 'POST',
  path: '/auth/passkey/verify',
  access: 'public',
  summary: 'Trade a signed challenge for a session token',
  body: z.object({
    ...credential,
    response: z.object({ clientDataJSON: base64url, authenticatorData: base64url, signature: base64url }),
  }),
  response: z.object({ token: z.string() }),
});
