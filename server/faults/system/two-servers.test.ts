import { listSentMessages } from '@core/api/messages';
import { takeCash } from '@core/api/payments';
import { createReading, getPhoto, uploadPhoto } from '@core/api/readings';
import { listRuns } from '@core/api/runs';
import { getHealth } from '@core/api/system';
import { Client } from '@server/testing/client';
import { emptyStorage } from '@server/testing/test-server';
import { plainPhoto } from '@server/testing/village';
import { beforeAll, expect, test } from 'vitest';
import { inspect, setStage, startOn, unbalanced } from '../support/stage';
import { cashFrom, PATIENTLY, readingOf } from '../support/work';

beforeAll(() => {
  expect(process.env.TEST_DATABASE_URL, 'TEST_DATABASE_URL must name a PostgreSQL server').toBeDefined();
});

const startTwo = (stage) => Promise.all([startOn(stage), startOn(stage)]);

async function allSent(client, cursor?: string) {
  const { items, next } = await client.call(listSentMessages, {
    query: { limit: 500, ...(cursor && { cursor }) },
  });
  return next ? [...items, ...(await allSent(client, next))] : items;
}

test('two servers that start together on an empty database both come up', async () => {
  for (const { url } of await startTwo({ env: await emptyStorage(), token: null })) {
    expect((await new Client(url).attempt(getHealth)).status).toBe(200);
  }
});

test('between two servers each bill is issued once and each message sent once', async () => {
  const stage = await setStage({ customers: 2000, missedMonths: 2 });
  const servers = await startTwo(stage);
  const runs = async () =>
    (await servers[0].manager.call(listRuns)).items.map(({ status, billCount, sends }) => [
      status,
      billCount,
      sends.queued,
    ]);
  await expect.poll(runs, PATIENTLY).toEqual([
    ['done', 2000, 0],
    ['done', 2000, 0],
  ]);

  const [first, second] = await Promise.all(servers.map(({ manager }) => allSent(manager)));
  expect(first.length, 'both took part').toBeGreaterThan(0);
  expect(second.length, 'both took part').toBeGreaterThan(0);
  expect(first.length + second.length).toBe(4000);
  expect(new Set([...first, ...second].map(({ to, text }) => to + text)).size).toBe(4000);
  expect(await inspect(stage, unbalanced)).toEqual([]);
});

test('two servers refuse the second of two readings, overpayments and resends that arrive at once', async () => {
  const stage = await setStage({ customers: 20 });
  const servers = await startTwo(stage);
  const race = async (endpoint, bodyOf) => {
    const replies = await Promise.all(
      servers.map(({ manager }) => manager.attempt(endpoint, { body: bodyOf() })),
    );
    return replies.map(({ status, body }) => (status === 201 ? 'created' : body.code)).sort();
  };

  for (const id of stage.customerIds) {
    expect(await race(createReading, () => readingOf(id, 135))).toEqual(['already_read', 'created']);
    expect(await race(takeCash, () => cashFrom(id, 30_000))).toEqual(['created', 'overpayment']);
    const rest = cashFrom(id, 10_000);
    expect(await race(takeCash, () => rest)).toEqual(['created', 'duplicate']);
  }
  await inspect(stage, async (scope) => {
    const bills = await scope.db.selectFrom('bills').select(['total', 'status']).execute();
    expect(bills).toEqual(Array(20).fill({ total: 40_000, status: 'paid' }));
    expect(await unbalanced(scope)).toEqual([]);
  });
});

test('a photo stored by one server is served by the other', async () => {
  const [first, second] = await startTwo(await setStage({ customers: 1 }));
  const { photoKey } = await first.manager.call(uploadPhoto, { file: await plainPhoto() });
  const reply = await second.manager.attempt(getPhoto, { params: { photoKey } });
  expect([reply.status, reply.headers['content-type']]).toEqual([200, 'image/jpeg']);
});
