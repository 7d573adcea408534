import { getMe } from '@core/api/accounts';
import { listInbox } from '@core/api/inbox';
import { requestDeletion } from '@core/api/privacy';
import { updateUser } from '@core/api/staff';
import { setNextOcr } from '@core/api/system';
import Fastify from 'fastify';
import { randomUUID } from 'node:crypto';
import { expect, test } from 'vitest';
import { Client } from '../testing/client';
import { allRows } from '../testing/data-bytes';
import { sendUnreadablePhoto } from '../testing/marked-resident';
import { openVillage } from '../testing/open-village';
import { openTestServer } from '../testing/test-server';
import { HOUSEHOLD, plainPhoto, signIn, Village } from '../testing/village';
import { guardRoutes } from './access';

const OPEN_TO_ALL = /^\/(health$|auth\/|stand-ins\/|webhooks\/)/;
/** Any other change is a manager's. */
const OFFICERS_MAY_CHANGE =
  /^\/(me|me\/.*|auth\/sign-out|utilities|media|readings|readings\/\{id\}\/confirm|payments|payments\/qris|bills\/\{id\}\/resend)(\/preview)?$/;
const MANAGERS_READ = /^\/(users|reports|billing-runs|inbox|channels|deletion-requests)/;
/** Walked as no one and as a deactivated user only, since they would end the walker's own session. */
const ENDS_SESSION = ['POST /auth/sign-out', 'DELETE /me/data'];

/** A village with a record of every kind, and the routes of its OpenAPI document. */
async function lived() {
  const { server, village, id } = await openVillage(
    { name: 'Zqutility' },
    { name: 'Zqname', address: 'Zqstreet' },
  );
  const db = server.services.database.unscoped;
  const photoKey = await village.photo(135, 0.99, id);
  const reading = await village.read(id, 135, { source: 'officer', photoKey, note: 'Zqnote' });
  const payment = await village.pay(id, 1000);
  await sendUnreadablePhoto(village, '+6281999000111');
  const request = await village.manager.call(requestDeletion, { params: { id }, body: { id: randomUUID() } });
  await village.setClock('2027-02-02');
  const { user } = await village.officer.call(getMe);
  const [mismatchId, passkeyId, createdAt] = [randomUUID(), randomUUID(), await village.now()];
  await db
    .insertInto('qrisMismatches')
    .values({
      id: mismatchId,
      utilityId: village.utilityId,
      kind: 'unknown_reference',
      reference: 'Zqreference',
      createdAt,
    })
    .execute();
  await db
    .insertInto('passkeys')
    .values({
      id: passkeyId,
      userId: (await village.manager.call(getMe)).user.id,
      credentialId: 'c',
      publicKey: 'k',
      counter: 0,
      createdAt,
    })
    .execute();

  const inBody = {
    customerId: id,
    tariffId: village.tariffId,
    photoKey,
    billId: (await village.bills(id))[0].id,
    onBehalfOf: user.id,
  };
  const inboxId = (await village.manager.call(listInbox)).items[0].id;
  const inPath = [
    ...Object.values(inBody),
    reading.id,
    payment.id,
    request.id,
    inboxId,
    mismatchId,
    passkeyId,
    village.utilityId,
    '2027-01',
  ];
  const { paths } = (await village.anyone.send('GET', '/openapi.json')).body;
  const routes = Object.entries(paths).flatMap(([path, methods]) =>
    Object.entries(methods).map(([method, operation]) => {
      const route = { method: method.toUpperCase(), path: path.replace('/api', ''), operation };
      return {
        ...route,
        name: `${route.method} ${route.path}`,
        access: /Access: (\w+)/.exec(operation.description)?.[1],
      };
    }),
  );
  expect(routes.length).toBeGreaterThan(60);
  return { server, village, routes, inBody, inPath };
}

/** A value that passes the schema. Fields that name a record get a real id, also if they are optional. */
function sample(schema, name: string, ids: Record<string, string>) {
  const usual = {
    ...ids,
    id: randomUUID(),
    period: '2027-01',
    timezone: 'Asia/Jakarta',
    blocks: HOUSEHOLD.blocks,
    hasConsent: true,
  };
  const formats = {
    date: '2027-01-25',
    'date-time': '2027-01-25T03:00:00Z',
    email: 'a@contoh.example',
    uuid: randomUUID(),
  };
  if (name in usual) return usual[name];
  if (name === 'email') return formats.email;
  if (schema.anyOf) return sample(schema.anyOf[0], name, ids);
  if (schema.type !== 'object') {
    return (
      schema.const ??
      schema.enum?.[0] ??
      formats[schema.format] ??
      { integer: 1, boolean: true, array: [] }[schema.type] ??
      '1'
    );
  }
  const fields = Object.entries(schema.properties ?? {}).filter(
    ([field]) => schema.required?.includes(field) || field in ids,
  );
  return Object.fromEntries(fields.map(([field, inner]) => [field, sample(inner, field, ids)]));
}

async function visit(
  client: Client,
  { method, path, operation },
  pathId: string,
  ids: Record<string, string>,
) {
  const query = (operation.parameters ?? [])
    .filter((parameter) => parameter.in === 'query' && (parameter.required || parameter.name in ids))
    .map(({ name, schema }) => [name, sample(schema, name, ids)]);
  const [type, { schema } = {}] = Object.entries(operation.requestBody?.content ?? {})[0] ?? [];
  let body = schema && sample(schema, '', ids);
  if (type === 'multipart/form-data') {
    await client.call(setNextOcr, { body: { value: null } });
    const { file, ...fields } = body;
    body = new FormData();
    for (const [name, value] of Object.entries(fields)) body.set(name, value);
    body.set('file', new Blob([await plainPhoto()]), 'photo.jpg');
  }
  const url = `${path.replace(/\{[^}]+\}/g, pathId)}?${new URLSearchParams(query)}`;
  return client.send(method, url, body);
}

test('no one, a made-up token and a deactivated user get nowhere, and an officer only where officers belong', async () => {
  const { server, village, routes, inBody, inPath } = await lived();
  const former = await village.addStaff('manager');
  await village.manager.call(updateUser, {
    params: (await former.call(getMe)).user,
    body: { active: false },
  });
  const forger = new Client(server.app, 'made-up');
  const unlinked = await signIn(server.app, 'asing@contoh.example');

  for (const route of routes) {
    const { name, access, method, path } = route;
    if (access === 'public' || !access) {
      expect(path, 'A public route must be meant to be one').toMatch(OPEN_TO_ALL);
      continue;
    }
    const status = async (client: Client) => (await visit(client, route, inPath[0], inBody)).status;
    for (const client of [village.anyone, forger, former]) expect(await status(client), name).toBe(401);
    if (access !== 'signedIn') expect(await status(unlinked), name).toBe(403);
    if (method === 'GET' ? MANAGERS_READ.test(path) : !OFFICERS_MAY_CHANGE.test(path))
      expect(access, name).toBe('manager');
    if (access === 'manager') expect(await status(village.officer), name).toBe(403);
    else if (!ENDS_SESSION.includes(name)) {
      const { onBehalfOf, ...own } = inBody;
      expect([401, 403, 500], name).not.toContain(
        (await visit(village.officer, route, inPath[0], own)).status,
      );
    }
  }
});

test("another utility's manager sees and changes nothing, with real ids in the path and the body", async () => {
  const { server, village, routes, inBody, inPath } = await lived();
  const stranger = await Village.open(server.app, { now: null, firstPeriod: '2027-02' });
  const ownCustomer = (await stranger.addCustomer({ openingBalance: 9000 })).id;
  const ownIds = { customerId: ownCustomer, tariffId: stranger.tariffId };
  await server.services.jobs.drain();
  const theirRows = async () =>
    Object.values(await allRows(server))
      .flat()
      .filter((row) => [row.utilityId, row.id].includes(village.utilityId) || inPath.includes(row.id));
  const before = await theirRows();
  const guarded = routes.filter(
    ({ access, name }) => access && access !== 'public' && !ENDS_SESSION.includes(name),
  );

  for (const route of guarded) {
    const hasId = route.path.includes('{');
    const tries = [
      ...(hasId ? inPath.map((pathId) => ({ pathId, ids: inBody })) : [{ pathId: '', ids: inBody }]),
      // Records of their own, with one foreign id among them.
      ...Object.entries(inBody).map(([field, id]) => ({
        pathId: ownCustomer,
        ids: { ...ownIds, [field]: id },
      })),
    ];
    const takesIds = /"(uuid|path)"/.test(JSON.stringify(route.operation));
    for (const { pathId, ids } of takesIds ? tries : tries.slice(0, 1)) {
      if (pathId === ownCustomer && /^DELETE|erase$/.test(route.name)) continue;
      const { status, bytes } = await visit(stranger.manager, route, pathId, ids);
      const label = `${route.name}: ${bytes.subarray(0, 200)}`;
      // A call that is malformed would prove nothing about its ids.
      if (takesIds && !route.path.includes('{period}')) expect(status, label).not.toBe(400);
      expect([401, 409, 500], label).not.toContain(status);
      // Every utility has a January of its own.
      if (inPath.slice(0, -1).includes(pathId)) expect(status, label).toBe(404);
      const shown = ['Zq', village.officerEmail, '81999000111', ...inPath.slice(0, -1)].filter((mark) =>
        bytes.includes(mark),
      );
      expect(shown, label).toEqual([]);
    }
  }
  await server.services.jobs.idle();
  expect(await theirRows()).toEqual(before);

  // The ids are real: the utility's own manager finds a record on each route.
  const destructive = ({ name }) => Number(/^DELETE|erase$/.test(name));
  for (const route of guarded
    .filter(({ path }) => path.includes('{'))
    .sort((a, b) => destructive(a) - destructive(b))) {
    let status = 404;
    for (const pathId of inPath)
      if (status === 404) ({ status } = await visit(village.manager, route, pathId, inBody));
    expect(status, `${route.name} needs a record of its kind in lived()`).not.toBe(404);
  }
});

test('a route that does not state its access is refused', async () => {
  const app = Fastify();
  guardRoutes(app, (await openTestServer()).services);
  expect(() => app.get('/forgotten', () => 'secret')).toThrow('does not state its access');
});
