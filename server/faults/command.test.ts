import { listCustomers } from '@core/api/customers';
import { getDashboard } from '@core/api/dashboard';
import { getPayment } from '@core/api/payments';
import { deleteCustomer } from '@core/api/privacy';
import { Client } from '@server/testing/client';
import { BUILT_PROGRAM, runCommand, startServerProcess } from '@server/testing/server-process';
import { emptyStorage, openTestServer } from '@server/testing/test-server';
import { signIn, Village } from '@server/testing/village';
import { sql } from 'kysely';
import { once } from 'node:events';
import { readdir, readFile, stat } from 'node:fs/promises';
import { request } from 'node:http';
import { createServer } from 'node:net';
import { join } from 'node:path';
import { expect, onTestFinished, test, vi } from 'vitest';
import { version } from '../../package.json';
import { setStage, startOn } from './support/stage';
import { cashFrom, PATIENTLY } from './support/work';

async function snapshotOf(folder) {
  const names = (await readdir(folder, { recursive: true })).sort();
  const describe = async (path) => [
    path,
    (await stat(path)).mtimeMs,
    await readFile(path, 'base64').catch(() => 'folder'),
  ];
  return Promise.all(names.map((name) => describe(join(folder, name))));
}

test('--version and --help answer, and what is not understood fails with the help', async () => {
  expect(await runCommand(['--version'])).toEqual({ status: 0, output: `${version}\n` });
  expect(await runCommand(['backup', '--help'])).toEqual({
    status: 0,
    output: expect.stringContaining('restore FOLDER'),
  });
  const env = await emptyStorage();
  for (const args of [['serve'], ['backup'], ['start', 'now'], ['--port', '80'], ['start', '--overwrite']]) {
    expect(await runCommand(args, env)).toEqual({
      status: 1,
      output: expect.stringMatching(/not understood[^]*Usage/),
    });
  }
});

test('a wrong setting stops it with one line that names the setting', async () => {
  const hangsUp = createServer((socket) => socket.destroy()).listen(0, '127.0.0.1');
  onTestFinished(() => void hangsUp.close());
  await once(hangsUp, 'listening');
  const port = String(hangsUp.address().port);
  const faults = [
    { PORT: 'eighty' },
    { PORT: port },
    { DATABASE_URL: 'mysql://localhost/water' },
    { DATABASE_URL: `postgres://water:rahasia@127.0.0.1:${port}/water` },
    { DATA_DIR: import.meta.filename },
  ];
  for (const fault of faults) {
    const { status, output } = await runCommand([], {
      ...(await emptyStorage()),
      STAND_INS: '1',
      PORT: '0',
      ...fault,
    });
    expect({ status, output }).toEqual({
      status: 1,
      output: expect.stringMatching(`^Setting ${Object.keys(fault)[0]}: .*\n$`),
    });
    expect(output).not.toContain('rahasia');
  }
});

test('SIGTERM lets a payment that is under way finish', async () => {
  const stage = await setStage({ customers: 1, each: () => ({ openingBalance: 40_000 }) });
  const server = await startOn(stage);
  const cash = cashFrom(stage.customerIds[0], 40_000);
  const headers = {
    authorization: `Bearer ${stage.token}`,
    'content-type': 'application/json',
    expect: '100-continue',
  };
  const slowPhone = request(`${server.url}/api/payments`, { method: 'POST', headers });
  await once(slowPhone, 'continue');

  const stopped = server.stop('SIGTERM');
  await vi.waitUntil(
    () =>
      fetch(`${server.url}/api/health`).then(
        ({ ok }) => !ok,
        () => true,
      ),
    PATIENTLY,
  );
  const [response] = await once(slowPhone.end(JSON.stringify(cash)), 'response');
  expect(response.resume().statusCode).toBe(201);
  expect((await stopped).status).toBe(0);
  const manager = new Client((await openTestServer(stage.env)).app, stage.token);
  expect(await manager.call(getPayment, { params: { id: cash.id } })).toMatchObject({ amount: 40_000 });
});

test('data from a newer version is refused, and not a byte of the folder changes', async () => {
  const { services, env, close } = await openTestServer();
  await sql`insert into kysely_migration values ('999-later', '2099-01-01')`.execute(
    services.database.unscoped,
  );
  await close();
  const before = await snapshotOf(env.DATA_DIR);
  expect(await runCommand([], env)).toEqual({
    status: 1,
    output: expect.stringContaining('from a newer version'),
  });
  expect(await snapshotOf(env.DATA_DIR)).toEqual(before);
});

test('backup works beside a running server, and restore repeats a deletion made since', async () => {
  const server = await openTestServer();
  const { env } = server;
  const village = await Village.open(server.app, { now: null });
  const [kept, deleted] = [await village.addCustomer(), await village.addCustomer()];
  const backup = (await emptyStorage()).DATA_DIR;
  expect(await runCommand(['backup', backup], env)).toMatchObject({ status: 0 });
  await village.addCustomer();
  await village.manager.call(deleteCustomer, { params: { id: deleted.id } });
  await server.close();

  expect(await runCommand(['restore', backup], env)).toEqual({
    status: 1,
    output: expect.stringContaining('--overwrite'),
  });
  const restored = await runCommand(['restore', backup, '--overwrite'], env);
  expect(restored).toEqual({ status: 0, output: expect.stringContaining('Erasures repeated: 1') });
  const manager = await signIn((await openTestServer(env)).app, village.managerEmail);
  expect((await manager.call(listCustomers)).items.map(({ id }) => id)).toEqual([kept.id]);
});

test('demo says who to sign in as, keeps away from real data, and leaves nothing behind', async () => {
  const real = await emptyStorage();
  const TMPDIR = (await emptyStorage()).DATA_DIR;
  const demo = await startServerProcess({ ...real, TMPDIR, STAND_INS: '', HOST: 'localhost' }, [
    ...BUILT_PROGRAM,
    'demo',
  ]);
  onTestFinished(() => demo.stop('SIGKILL'));
  const [, email] = await vi.waitUntil(() => /(\S+@\S+) +the manager/.exec(demo.output()), PATIENTLY);
  expect(await (await signIn(demo.url, email)).call(getDashboard)).toMatchObject({ activeCustomers: 40 });
  expect((await new Client(demo.url).send('GET', '/health')).body).toMatchObject({ demo: true });

  expect((await demo.stop('SIGINT')).status).toBe(0);
  expect([await readdir(real.DATA_DIR), await readdir(TMPDIR)]).toEqual([[], []]);
});
