import { getMe } from '@core/api/accounts';
import { addPasskey, listPasskeys, removePasskey, startAddingPasskey } from '@core/api/passkeys';
import { startPasskeySignIn, verifyPasskey } from '@core/api/passkeys';
import { deleteMyData } from '@core/api/privacy';
import { updateUser } from '@core/api/staff';
import { isoCBOR } from '@simplewebauthn/server/helpers';
import { createHash, generateKeyPairSync, randomBytes, sign } from 'node:crypto';
import { expect, test } from 'vitest';
import { Client } from '../../testing/client';
import { marksStored } from '../../testing/data-bytes';
import { openTestServer } from '../../testing/test-server';
import { Village } from '../../testing/village';

const SITE = 'https://air.contoh.example';
const FINGERPRINT = Array(32).fill('AB').join(':');
const sha256 = (data: Buffer | string) => createHash('sha256').update(data).digest();
const text = (bytes: Uint8Array) => Buffer.from(bytes).toString('base64url');

/** An authenticator with one ES256 key, which has checked its user. */
function device() {
  const { publicKey, privateKey } = generateKeyPairSync('ec', { namedCurve: 'P-256' });
  const rawId = randomBytes(16);
  const credential = { id: text(rawId), rawId: text(rawId), type: 'public-key' as const };
  const authData = (flags: number) =>
    Buffer.concat([sha256('air.contoh.example'), Buffer.from([flags, 0, 0, 0, 0])]);
  const clientData = (type: string, challenge: string, origin: string) =>
    Buffer.from(JSON.stringify({ type, challenge, origin }));
  return {
    id: credential.id,
    create({ challenge }: { challenge: string }) {
      const { x, y } = publicKey.export({ format: 'jwk' });
      const point = [x!, y!].map((part) => Buffer.from(part, 'base64url'));
      const key = isoCBOR.encode(
        new Map([
          [1, 2],
          [3, -7],
          [-1, 1],
          [-2, point[0]],
          [-3, point[1]],
        ]),
      );
      const data = Buffer.concat([authData(0x45), Buffer.alloc(16), Buffer.from([0, 16]), rawId, key]);
      const attestation = isoCBOR.encode(
        new Map([
          ['fmt', 'none'],
          ['attStmt', new Map()],
          ['authData', data],
        ]),
      );
      const clientDataJSON = text(clientData('webauthn.create', challenge, SITE));
      return { ...credential, response: { clientDataJSON, attestationObject: text(attestation) } };
    },
    get({ challenge }: { challenge: string }, origin = SITE) {
      const client = clientData('webauthn.get', challenge, origin);
      const signature = text(sign('sha256', Buffer.concat([authData(5), sha256(client)]), privateKey));
      return {
        ...credential,
        response: { clientDataJSON: text(client), authenticatorData: text(authData(5)), signature },
      };
    },
  };
}

async function officerWithPasskey() {
  const server = await openTestServer({
    PUBLIC_URL: SITE,
    ANDROID_CERT_SHA256: FINGERPRINT,
    IOS_APP_ID: 'ABCDE12345.org.villagewater.billing',
  });
  const village = await Village.open(server.app);
  const { officer, anyone } = village;
  const phone = device();
  const passkey = await officer.call(addPasskey, {
    body: phone.create(await officer.call(startAddingPasskey)),
  });
  const signIn = async (origin?: string) =>
    anyone.attempt(verifyPasskey, { body: phone.get(await anyone.call(startPasskeySignIn), origin) });
  return { server, village, phone, passkey, signIn };
}

test('a passkey signs in from the site and the Android app, until it is removed', async () => {
  const { server, village, passkey, signIn } = await officerWithPasskey();
  for (const origin of [SITE, `android:apk-key-hash:${text(Buffer.alloc(32, 0xab))}`]) {
    const { user } = await new Client(server.app, (await signIn(origin)).body.token).call(getMe);
    expect(user.email).toBe(village.officerEmail);
  }
  expect((await village.officer.call(listPasskeys)).items).toMatchObject([
    { id: passkey.id, lastUsedAt: expect.any(String) },
  ]);
  expect(await village.manager.refusal(removePasskey, { params: passkey })).toMatchObject({ status: 404 });
  await village.officer.call(removePasskey, { params: passkey });
  expect(await signIn()).toMatchObject({ status: 401, body: { code: 'passkey_unknown' } });
});

test("another site, another key, a used challenge and another user's challenge are refused", async () => {
  const { village, phone, signIn } = await officerWithPasskey();
  const { anyone, officer, manager } = village;
  expect((await signIn('https://tiruan.example')).status).toBe(401);
  const forged = { ...device().get(await anyone.call(startPasskeySignIn)), id: phone.id, rawId: phone.id };
  expect(await anyone.refusal(verifyPasskey, { body: forged })).toMatchObject({ status: 401 });
  const body = phone.get(await anyone.call(startPasskeySignIn));
  await anyone.call(verifyPasskey, { body });
  expect(await anyone.refusal(verifyPasskey, { body })).toMatchObject({ status: 401 });

  const rejected = { code: 'passkey_rejected' };
  expect(
    await manager.refusal(addPasskey, { body: device().create(await officer.call(startAddingPasskey)) }),
  ).toMatchObject(rejected);
  expect(
    await manager.refusal(addPasskey, { body: phone.create(await manager.call(startAddingPasskey)) }),
  ).toMatchObject(rejected);
});

test('a passkey does not admit a deactivated user, and goes with their data', async () => {
  const { server, village, phone, signIn } = await officerWithPasskey();
  const params = (await village.officer.call(getMe)).user;
  await village.manager.call(updateUser, { params, body: { active: false } });
  expect((await signIn()).body.code).toBe('account_inactive');
  await village.manager.call(updateUser, { params, body: { active: true } });
  await new Client(server.app, (await signIn()).body.token).call(deleteMyData);
  expect(await marksStored(server, [phone.id])).toEqual([]);
});

test('the association files name the phone apps', async () => {
  const { app } = (await officerWithPasskey()).server;
  expect((await app.inject('/.well-known/assetlinks.json')).json()).toMatchObject([
    {
      relation: expect.arrayContaining(['delegate_permission/common.get_login_creds']),
      target: { package_name: 'org.villagewater.billing', sha256_cert_fingerprints: [FINGERPRINT] },
    },
  ]);
  const apple = await app.inject('/.well-known/apple-app-site-association');
  expect(apple.headers['content-type']).toContain('application/json');
  expect(apple.json()).toEqual({ webcredentials: { apps: ['ABCDE12345.org.villagewater.billing'] } });
});
