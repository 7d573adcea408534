import { listCustomers } from '@core/api/customers';
import { execFileSync } from 'node:child_process';
import { once } from 'node:events';
import { chmod, readFile, rm, stat } from 'node:fs/promises';
import { get } from 'node:https';
import { join } from 'node:path';
import { afterEach, expect, test, vi } from 'vitest';
import { readSettings } from '../settings';
import { marksStored } from '../testing/data-bytes';
import { openVillage } from '../testing/open-village';
import { emptyStorage, openTestServer } from '../testing/test-server';
import { Village } from '../testing/village';

afterEach(() => void vi.restoreAllMocks());

test('by default the server listens on loopback', async () => {
  expect(await (await openTestServer()).listen()).toMatch(/^http:\/\/127\.0\.0\.1:\d+$/);
});

test.each([
  [{ HOST: '0.0.0.0' }, 'HOST'],
  [{ HOST: '::', STAND_INS: '1', TLS_CERT: 'c', TLS_KEY: 'k' }, 'HOST'],
  [{ STAND_INS: '1', TRUST_PROXY: '127.0.0.1' }, 'TRUST_PROXY'],
  [{ TRUST_PROXY: 'true' }, 'TRUST_PROXY'],
  [{ TLS_CERT: 'c' }, 'TLS_KEY'],
  [{ PUBLIC_URL: 'http://air.contoh.example' }, 'PUBLIC_URL'],
  [{ SMTP_URL: 'smtp://mail.contoh.example' }, 'MAIL_FROM'],
])('the settings %o are refused by name', (env, setting) => {
  expect(() => readSettings(env)).toThrow(`Setting ${setting}`);
});

test('with a certificate it serves HTTPS, and a bad one stops it', async () => {
  vi.spyOn(console, 'log').mockReturnValue();
  const { DATA_DIR: folder } = await emptyStorage();
  const [TLS_CERT, TLS_KEY] = [join(folder, 'cert.pem'), join(folder, 'key.pem')];
  const request =
    'req -x509 -newkey ec -pkeyopt ec_paramgen_curve:P-256 -nodes -subj /CN=test -addext subjectAltName=IP:127.0.0.1';
  execFileSync('openssl', [...request.split(' '), '-out', TLS_CERT, '-keyout', TLS_KEY], { stdio: 'pipe' });
  const address = await (await openTestServer({ STAND_INS: '0', TLS_CERT, TLS_KEY })).listen();
  const [response] = await once(
    get(`${address}/api/health`, { ca: await readFile(TLS_CERT), agent: false }),
    'response',
  );
  expect(response.resume().statusCode).toBe(200);
  await expect(openTestServer({ TLS_CERT, TLS_KEY: TLS_CERT })).rejects.toThrow('TLS_CERT and TLS_KEY');
});

test('other machines are served only over HTTPS, through a proxy that is trusted', async () => {
  const status = async ({ app }, remoteAddress: string, proto?: string) => {
    const headers = proto ? { 'x-forwarded-for': '192.0.2.7', 'x-forwarded-proto': proto } : {};
    return (await app.inject({ url: '/api/health', remoteAddress, headers })).statusCode;
  };
  const proxied = await openTestServer({ STAND_INS: '0', TRUST_PROXY: '192.0.2.1' });
  expect(await status(proxied, '192.0.2.1', 'https')).toBe(200);
  expect(await status(proxied, '192.0.2.1', 'http')).toBe(403);
  expect(await status(proxied, '192.0.2.2', 'https')).toBe(403);
  expect(await status(proxied, '127.0.0.1', 'https')).toBe(403);
  const alone = await openTestServer({ STAND_INS: '0' });
  expect(await status(alone, '127.0.0.1')).toBe(200);
  expect(await status(alone, '::ffff:127.0.0.1')).toBe(200);
  expect(await status(alone, '127.0.0.1', 'https')).toBe(403);
});

test('answers, photos and refusals carry HSTS, a content policy and no-store', async () => {
  const { village } = await openVillage();
  for (const path of ['/customers', `/media/${await village.photo(null, null)}`, '/nowhere']) {
    for (const client of [village.officer, village.anyone]) {
      expect((await client.send('GET', path)).headers).toMatchObject({
        'cache-control': expect.stringContaining('no-store'),
        'strict-transport-security': 'max-age=31536000',
        'content-security-policy': expect.stringContaining("script-src 'self';"),
        'referrer-policy': 'no-referrer',
      });
    }
  }
});

test('the data folder is made private, and keeps to the stand-ins or to real data', async () => {
  for (const [first, second] of ['01', '10']) {
    const storage = await emptyStorage();
    await chmod(storage.DATA_DIR, 0o755);
    await (await openTestServer({ ...storage, STAND_INS: first })).close();
    expect((await stat(storage.DATA_DIR)).mode & 0o777).toBe(0o700);
    await expect(openTestServer({ ...storage, STAND_INS: second })).rejects.toThrow(/DATA_DIR.*STAND_INS/);
    await openTestServer({ ...storage, STAND_INS: first });
  }
});

test('real data is refused to the stand-ins whatever folder it is reached from', async () => {
  const real = await openTestServer({ STAND_INS: '0' });
  await real.close();
  await rm(join(real.env.DATA_DIR, 'real-data'));
  await expect(openTestServer({ ...real.env, STAND_INS: '1' })).rejects.toThrow(
    'The database holds real data',
  );
});

test('the log names the kind and place of a failure, and no name, search term, token or link', async () => {
  const terminal = vi.spyOn(process.stderr, 'write').mockReturnValue(true);
  const server = await openTestServer({ LOG_LEVEL: 'info' });
  const { officer } = await Village.open(server.app);
  await officer.call(listCustomers, { query: { q: 'Zqsearch' } });
  await server.app.inject('/p/Zqlink');
  const cause = Object.assign(new Error('Zqcause'), { code: '23505', detail: 'Key (name)=(Zqdetail)' });
  vi.spyOn(server.services.database.unscoped, 'withPlugin').mockImplementationOnce(() => {
    throw new Error('Zqmessage\n    at Zqline', { cause });
  });
  expect(await officer.refusal(listCustomers, { query: { q: 'Zqsearch' } })).toMatchObject({ status: 500 });

  const log = await readFile(join(server.env.DATA_DIR, 'server.log'), 'utf8');
  expect(log).toMatch(/transport\.test\.ts.*23505/);
  expect(log + terminal.mock.calls.join()).not.toContain('Zq');
  expect(await marksStored(server, [officer.token!])).toEqual([]);
});
