import { listCustomers } from '@core/api/customers';
import { takeCash } from '@core/api/payments';
import { getRun } from '@core/api/runs';
import { setClock } from '@core/api/system';
import { sql } from 'kysely';
import { randomUUID } from 'node:crypto';
import { readdirSync } from 'node:fs';
import { cp, readFile } from 'node:fs/promises';
import { join } from 'node:path';
import { expect, test } from 'vitest';
import { version } from '../../package.json';
import { MANAGER_EMAIL } from './demo/sample-village';
import { Client } from './testing/client';
import { contentsOf, FIXTURE_TIME, FIXTURES_FOLDER } from './testing/released-data';
import { emptyStorage, openTestServer } from './testing/test-server';
import { signIn } from './testing/village';

const releases = readdirSync(FIXTURES_FOLDER);

async function schemaOf({ services }) {
  return (await sql`select name, sql from sqlite_schema order by name`.execute(services.database.unscoped))
    .rows;
}

test('this version has a data folder among the fixtures (npm run fixture makes it)', () => {
  expect(releases).toContain(version);
});

test.each(releases)(
  'a data folder from %s opens with all that it held, and billing goes on',
  async (release) => {
    const { DATA_DIR } = await emptyStorage();
    await cp(join(FIXTURES_FOLDER, release, 'data'), DATA_DIR, { recursive: true });
    const server = await openTestServer({ DATA_DIR });
    const fresh = await openTestServer({ DATA_DIR: (await emptyStorage()).DATA_DIR });
    expect(await schemaOf(server), 'a released migration is never edited').toEqual(await schemaOf(fresh));

    const anyone = new Client(server.app);
    await anyone.call(setClock, { body: { now: FIXTURE_TIME } });
    const manager = await signIn(server.app, MANAGER_EMAIL);
    const saved = JSON.parse(await readFile(join(FIXTURES_FOLDER, release, 'contents.json'), 'utf8'));
    expect(await contentsOf(manager)).toMatchObject(saved);
    expect(saved.photos.map(({ status }) => status)).toEqual([200, 200]);

    const { items } = await manager.call(listCustomers, { query: { status: 'active' } });
    const { id: customerId, balance: amount } = items.find(({ balance }) => balance > 0);
    const body = { id: randomUUID(), customerId, amount, method: 'cash', paidAt: FIXTURE_TIME };
    expect(await manager.call(takeCash, { body })).toMatchObject({ balanceAfter: 0 });
    await anyone.call(setClock, { body: { now: '2027-02-01T01:00:00+07:00' } });
    const run = await manager.call(getRun, { params: { period: '2027-01' } });
    expect(run).toMatchObject({ status: 'done', customersDone: items.length, failures: [] });
  },
);
