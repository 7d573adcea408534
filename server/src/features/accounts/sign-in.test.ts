import { createUtility, getMe, getSignInOptions, requestCode, signOut, verifyCode } from '@core/api/accounts';
import { once } from 'node:events';
import { randomUUID } from 'node:crypto';
import { text } from 'node:stream/consumers';
import { SMTPServer } from 'smtp-server';
import { afterEach, expect, onTestFinished, test, vi } from 'vitest';
import { Client } from '../../testing/client';
import { allRows, marksStored } from '../../testing/data-bytes';
import { openVillage } from '../../testing/open-village';
import { openTestServer } from '../../testing/test-server';

const MINUTE = 60_000;
const DAY = 24 * 60 * MINUTE;
const email = 'siti@contoh.example';

afterEach(() => {
  vi.useRealTimers();
  vi.restoreAllMocks();
});

const wait = (ms: number) => vi.setSystemTime(Date.now() + ms);

/** A server without the stand-ins, and what its terminal shows. */
async function realServer(settings = {}) {
  const terminal = vi.spyOn(console, 'log').mockImplementation(() => undefined);
  const printed = (start: string) =>
    terminal.mock.calls.findLast(([line]) => line.startsWith(start))?.[0].split(': ')[1];
  const server = await openTestServer({ STAND_INS: '0', ...settings });
  const anyone = new Client(server.app);
  const codeFor = async (email: string) => {
    await anyone.call(requestCode, { body: { email } });
    return printed('Sign-in code');
  };
  const verify = (code: string, address = email) =>
    anyone.attempt(verifyCode, { body: { email: address, code } });
  const signIn = async (address: string) =>
    new Client(server.app, (await verify(await codeFor(address), address)).body.token);
  return { server, anyone, printed, codeFor, verify, signIn };
}

const wrong = (code: string) => (code === '000000' ? '000001' : '000000');

test('with no mail server the code is printed, works once, and is stored only as a hash', async () => {
  const { server, anyone, codeFor, verify } = await realServer();
  expect(await anyone.call(getSignInOptions)).toEqual({ codeDelivery: 'terminal' });
  const code = await codeFor(' Siti@Contoh.example ');
  expect(Object.values((await allRows(server)).signInCodes[0])).not.toContain(code);
  expect(await marksStored(server, [email])).toEqual([]);

  expect(await verify(wrong(code))).toMatchObject({ status: 401, body: { code: 'wrong_code' } });
  expect((await verify(code, 'lain@contoh.example')).status).toBe(401);
  const replies = await Promise.all([verify(code), verify(`${code.slice(0, 3)} ${code.slice(3)}`)]);
  expect(replies.map(({ status }) => status).sort()).toEqual([200, 401]);

  const { token } = replies.find(({ status }) => status === 200)!.body;
  expect(await new Client(server.app, token).call(getMe)).toMatchObject({ user: { email }, utility: null });
  expect(await marksStored(server, [token])).toEqual([]);
});

test('a code ends after ten minutes, after five guesses, and when a newer one is sent', async () => {
  const { codeFor, verify } = await realServer();
  const late = await codeFor(email);
  wait(10 * MINUTE + 1000);
  expect((await verify(late)).status).toBe(401);

  const guessed = await codeFor(email);
  await Promise.all(Array.from({ length: 5 }, () => verify(wrong(guessed))));
  expect((await verify(guessed)).status).toBe(401);

  const [older, newer] = [await codeFor(email), await codeFor(email)];
  expect((await verify(older === newer ? wrong(newer) : older)).status).toBe(401);
  wait(9 * MINUTE);
  expect((await verify(newer)).status).toBe(200);
});

test('codes are limited by address, alike for known and unknown ones', async () => {
  const { anyone, signIn } = await realServer();
  await signIn(email);
  const ask = async (email: string, times: number) => {
    const statuses = [];
    while (statuses.length < times)
      statuses.push((await anyone.attempt(requestCode, { body: { email } })).status);
    return statuses;
  };
  for (const address of [email, 'asing@contoh.example'])
    expect(await ask(address, 6)).toEqual([204, 204, 204, 204, 204, 429]);
  wait(61 * MINUTE);
  expect(await ask(email, 2)).toEqual([204, 429]);
});

test('sign-in is limited by source, which a trusted proxy names', async () => {
  const { server } = await realServer({ TRUST_PROXY: '127.0.0.1' });
  const ask = (source: string, url: string) =>
    server.app.inject({
      method: 'POST',
      url,
      headers: {
        'x-forwarded-for': `${randomUUID().slice(0, 4)}::1, ${source}`,
        'x-forwarded-proto': 'https',
      },
      payload: { email: `${randomUUID()}@contoh.example`, code: '123456' },
    });
  for (const [url, usual] of [
    ['/api/auth/code', 204],
    ['/api/auth/verify', 401],
  ] as const) {
    for (let turn = 0; turn < 30; turn++) expect((await ask('192.0.2.7', url)).statusCode).toBe(usual);
    expect((await ask('192.0.2.7', url)).json()).toMatchObject({ code: 'too_many' });
    expect((await ask('192.0.2.8', url)).statusCode).toBe(usual);
  }
});

test('with the stand-ins, 000000 works unasked and without limit, and no other code does', async () => {
  const anyone = new Client((await openTestServer()).app);
  for (let turn = 0; turn < 35; turn++)
    await anyone.call(requestCode, { body: { email: 'lain@contoh.example' } });
  expect((await anyone.call(verifyCode, { body: { email, code: '000000' } })).token).toBeTruthy();
  expect(await anyone.refusal(verifyCode, { body: { email, code: '111111' } })).toMatchObject({
    status: 401,
  });
});

test('the code goes by SMTP, and a mail server that is down is an error that logs no address', async () => {
  const mails: { to: string; text: string }[] = [];
  const smtp = new SMTPServer({
    allowInsecureAuth: true,
    disabledCommands: ['STARTTLS'],
    disableReverseLookup: true,
    onAuth: ({ username, password }, _, done) =>
      password === 'p@ss/word' ? done(null, { user: username }) : done(new Error('No')),
    onRcptTo: ({ address }, _, done) => done(address.startsWith('zq') ? new Error(`No ${address}`) : null),
    onData: async (stream, { envelope }, done) => {
      mails.push({ to: envelope.rcptTo[0].address, text: await text(stream) });
      done();
    },
  });
  await once(smtp.listen(0, '127.0.0.1'), 'listening');
  onTestFinished(() => new Promise<void>((resolve) => smtp.close(resolve)));
  const { server, anyone, printed, verify } = await realServer({
    SMTP_URL: `smtp://air:p%40ss%2Fword@127.0.0.1:${smtp.server.address().port}`,
    MAIL_FROM: 'Air Desa <air@contoh.example>',
  });
  expect(await anyone.call(getSignInOptions)).toEqual({ codeDelivery: 'email' });
  await anyone.call(requestCode, { body: { email } });
  expect(mails).toMatchObject([{ to: email }]);
  expect(printed('Sign-in code')).toBeUndefined();
  expect((await verify(/Kode masuk Anda: (\d{6})/.exec(mails[0].text)![1])).status).toBe(200);

  vi.spyOn(process.stderr, 'write').mockReturnValue(true);
  expect(await anyone.refusal(requestCode, { body: { email: 'zqbounce@contoh.example' } })).toMatchObject({
    status: 503,
    code: 'mail_failed',
  });
  expect(await marksStored(server, ['EENVELOPE', 'zqbounce'])).toEqual(['EENVELOPE']);
});

test('a token renews with use, expires when unused, and ends at sign-out', async () => {
  const { signIn } = await realServer();
  const [used, idle, leaving] = [await signIn(email), await signIn(email), await signIn(email)];
  await leaving.call(signOut);
  expect(await leaving.refusal(getMe)).toMatchObject({ status: 401 });
  for (let turn = 0; turn < 2; turn++) {
    wait(44 * DAY);
    expect((await used.attempt(getMe)).status).toBe(200);
  }
  expect(await idle.refusal(getMe)).toMatchObject({ status: 401 });
});

test("moving the stand-ins' clock by years signs nobody out", async () => {
  const { village } = await openVillage();
  for (const now of ['2028-06-01', '2025-01-01']) {
    await village.setClock(now);
    expect((await village.officer.attempt(getMe)).status).toBe(200);
  }
});

test("a stranger needs the terminal's set-up code, which works once and for a day", async () => {
  const { server, printed, signIn } = await realServer();
  await server.listen();
  const fromStart = await vi.waitUntil(() => printed('Set-up code'));
  const create = (user: Client, setupCode?: string) =>
    user.attempt(createUtility, { body: { id: randomUUID(), name: 'Tirta Contoh', setupCode } });
  const [first, second] = [await signIn(email), await signIn('budi@contoh.example')];
  expect((await first.call(getMe)).needsSetupCode).toBe(true);
  for (const code of [undefined, 'AAAA-AAAA-AAAA']) {
    expect(await create(first, code)).toMatchObject({ status: 403, body: { code: 'setup_code_wrong' } });
  }
  expect(await create(first, fromStart.toLowerCase())).toMatchObject({
    status: 201,
    body: { hasWhatsapp: false },
  });
  expect((await create(second, fromStart)).status).toBe(403);

  const stale = printed('Set-up code');
  wait(DAY + MINUTE);
  expect((await create(second, stale)).status).toBe(403);
  expect((await create(second, printed('Set-up code'))).status).toBe(201);
});

test('an address that the operator allows needs no set-up code', async () => {
  const { signIn } = await realServer({ ALLOWED_MANAGERS: 'budi@contoh.example, Siti@contoh.example' });
  const user = await signIn(email);
  expect((await user.call(getMe)).needsSetupCode).toBe(false);
  expect(
    (await user.attempt(createUtility, { body: { id: randomUUID(), name: 'Tirta Contoh' } })).status,
  ).toBe(201);
});
