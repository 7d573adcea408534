import { takeCash } from '@core/api/payments';
import { listRuns } from '@core/api/runs';
import { getHealth } from '@core/api/system';
import { emptyStorage } from '@server/testing/test-server';
import { expect, test, vi } from 'vitest';
import { startOwnPostgres } from '../support/own-postgres';
import { inspect, setStage, startOn, unbalanced } from '../support/stage';
import { cashFrom, PATIENTLY } from '../support/work';

test('a PostgreSQL that crashes amid cash and a run gives errors, and service returns with it', async () => {
  const postgres = await startOwnPostgres();
  const storage = { ...(await emptyStorage()), DATABASE_URL: postgres.url };
  const stage = await setStage({
    storage,
    customers: 5000,
    missedMonths: 3,
    each: () => ({ openingBalance: 1_000_000 }),
  });
  const { manager } = await startOn(stage, { WHATSAPP_SENDS_PER_SECOND: '1' });

  const tries = [];
  const cashiers = stage.customerIds.slice(0, 3).map(async (id) => {
    for (let status = 201; status === 201;) {
      const body = cashFrom(id, 1);
      ({ status } = await manager.attempt(takeCash, { body }));
      tries.push({ body, status });
    }
  });
  await vi.waitFor(() => expect(tries.length).toBeGreaterThan(3), PATIENTLY);
  await postgres.crash();
  await Promise.all(cashiers);
  const unanswered = tries.filter(({ status }) => status !== 201);
  expect(unanswered.map(({ status }) => status)).toEqual([500, 500, 500]);
  expect((await manager.attempt(getHealth)).status).toBe(500);

  await postgres.start();
  await expect.poll(async () => (await manager.attempt(getHealth)).status, PATIENTLY).toBe(200);
  for (const { body } of unanswered)
    expect([201, 409]).toContain((await manager.attempt(takeCash, { body })).status);
  const runs = async () =>
    (await manager.call(listRuns)).items.map(({ status, billCount }) => [status, billCount]);
  await expect.poll(runs, PATIENTLY).toEqual(Array(3).fill(['done', 5000]));

  await inspect(stage, async (scope) => {
    const payments = await scope.db.selectFrom('payments').select('id').execute();
    expect(payments.map(({ id }) => id).sort()).toEqual(tries.map(({ body }) => body.id).sort());
    expect(await unbalanced(scope)).toEqual([]);
  });
});
