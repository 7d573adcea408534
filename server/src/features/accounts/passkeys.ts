import { addPasskey, listPasskeys, removePasskey, startAddingPasskey } from '@core/api/passkeys';
import { startPasskeySignIn, verifyPasskey } from '@core/api/passkeys';
import { Refusal } from '@core/refusal';
import type * as WebAuthn from '@simplewebauthn/server';
import type { FastifyRequest } from 'fastify';
import { randomUUID } from 'node:crypto';
import type { Feature } from '../../http/api';
import { found } from '../../http/errors';
import { queryPage } from '../../http/paging';
import { MINUTE_MS } from '../channels/time';
import { relyingPartyOf } from './relying-party';
import { issueTicket, spendTicket } from './secrets';
import { admit, BY_SOURCE } from './sign-in';

const CHALLENGE_LIFE_MS = 5 * MINUTE_MS;
/** Ed25519, ES256 and RS256: what phones, browsers and security keys make. */
const ALGORITHMS = [-8, -7, -257];

/** Loaded at first use, since its certificate libraries would slow every start. */
function webAuthn(): Promise<typeof WebAuthn> {
  return import('@simplewebauthn/server');
}

export const passkeys: Feature = (api, services) => {
  const { settings, clock } = services;
  const db = services.database.unscoped;

  /** The options without extensions: none is needed, and the app's library raises an alert for each one unmet. */
  async function offer<Options extends { challenge: string }>(
    purpose: string,
    options: Options,
  ): Promise<Options> {
    await issueTicket(db, purpose, options.challenge, CHALLENGE_LIFE_MS);
    return { ...options, extensions: undefined };
  }

  function expected(
    purpose: string,
    request: FastifyRequest,
  ): Pick<
    WebAuthn.VerifyAuthenticationResponseOpts,
    'expectedChallenge' | 'expectedOrigin' | 'expectedRPID'
  > {
    const { id, origins } = relyingPartyOf(settings, request);
    return {
      expectedChallenge: (challenge) => spendTicket(db, purpose, challenge),
      expectedOrigin: origins,
      expectedRPID: id,
    };
  }

  api.add(listPasskeys, ({ caller, query }) => {
    const own = db.selectFrom('passkeys').selectAll().where('userId', '=', caller.user.id);
    return queryPage(own.orderBy('createdAt').orderBy('id'), query, (row) => row);
  });

  api.add(
    startAddingPasskey,
    async ({ caller: { user }, request }) => {
      const own = db.selectFrom('passkeys').select('credentialId as id').where('userId', '=', user.id);
      const { generateRegistrationOptions } = await webAuthn();
      const options = await generateRegistrationOptions({
        rpName: 'Tagihan Air Desa',
        rpID: relyingPartyOf(settings, request).id,
        userID: new TextEncoder().encode(user.id),
        userName: user.email ?? '',
        userDisplayName: user.name || (user.email ?? ''),
        excludeCredentials: await own.execute(),
        supportedAlgorithmIDs: ALGORITHMS,
        authenticatorSelection: { residentKey: 'required', userVerification: 'required' },
      });
      return { ...(await offer(`add-passkey ${user.id}`, options)) };
    },
    BY_SOURCE,
  );

  api.add(addPasskey, async ({ caller: { user }, body, request }) => {
    const { verifyRegistrationResponse } = await webAuthn();
    const { decodeAttestationObject } = await import('@simplewebauthn/server/helpers');
    const verify = async (): Promise<WebAuthn.WebAuthnCredential | undefined> => {
      // No attestation is asked for. Checking one would fetch revocation lists from addresses of the sender's choice.
      const attestation = decodeAttestationObject(Buffer.from(body.response.attestationObject, 'base64url'));
      const isSelfSigned = attestation.get('fmt') === 'packed' && !attestation.get('attStmt').get('x5c');
      if (attestation.get('fmt') !== 'none' && !isSelfSigned) return undefined;
      const { registrationInfo } = await verifyRegistrationResponse({
        ...expected(`add-passkey ${user.id}`, request),
        response: { ...body, clientExtensionResults: {} },
        supportedAlgorithmIDs: ALGORITHMS,
      });
      return registrationInfo?.credential;
    };
    const credential = await verify().catch(() => undefined);
    if (!credential) throw new Refusal('passkey_rejected');
    return db
      .insertInto('passkeys')
      .values({
        id: randomUUID(),
        userId: user.id,
        credentialId: credential.id,
        publicKey: Buffer.from(credential.publicKey).toString('base64url'),
        counter: credential.counter,
        createdAt: clock.now().toISOString(),
      })
      .onConflict((conflict) => conflict.column('credentialId').doNothing())
      .returningAll()
      .executeTakeFirstOrThrow(() => new Refusal('passkey_rejected'));
  });

  api.add(removePasskey, async ({ caller, params }) => {
    const own = db.deleteFrom('passkeys').where('userId', '=', caller.user.id);
    found(await own.where('id', '=', params.id).returning('id').executeTakeFirst());
  });

  // It names no passkeys and takes no address, so it tells nobody who has an account.
  api.add(
    startPasskeySignIn,
    async ({ request }) => {
      const { generateAuthenticationOptions } = await webAuthn();
      const rpID = relyingPartyOf(settings, request).id;
      return {
        ...(await offer(
          'sign-in',
          await generateAuthenticationOptions({ rpID, userVerification: 'required' }),
        )),
      };
    },
    BY_SOURCE,
  );

  api.add(
    verifyPasskey,
    async ({ body, request }) => {
      const passkey = await db
        .selectFrom('passkeys')
        .selectAll()
        .where('credentialId', '=', body.id)
        .executeTakeFirst();
      if (!passkey) throw new Refusal('passkey_unknown');
      const { verifyAuthenticationResponse } = await webAuthn();
      const result = await verifyAuthenticationResponse({
        ...expected('sign-in', request),
        response: { ...body, clientExtensionResults: {} },
        credential: {
          id: body.id,
          publicKey: Buffer.from(passkey.publicKey, 'base64url'),
          counter: passkey.counter,
        },
      }).catch(() => undefined);
      if (!result?.verified) throw new Refusal('passkey_unknown');

      const used = { counter: result.authenticationInfo.newCounter, lastUsedAt: clock.now().toISOString() };
      await db.updateTable('passkeys').set(used).where('id', '=', passkey.id).execute();
      const user = await db
        .selectFrom('users')
        .selectAll()
        .where('id', '=', passkey.userId)
        .executeTakeFirstOrThrow();
      return admit(services, user);
    },
    BY_SOURCE,
  );
};
