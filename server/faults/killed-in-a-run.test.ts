import { listRuns } from '@core/api/runs';
import { expect, test } from 'vitest';
import { inspect, setStage, startOn, unbalanced } from './support/stage';
import { killWithin, PATIENTLY } from './support/work';

const CUSTOMERS = 4000;

test('kill -9 during a run: it resumes by itself, and issues each bill and its message once', async () => {
  const stage = await setStage({ customers: CUSTOMERS, missedMonths: 3 });
  const expected = CUSTOMERS * stage.missedPeriods.length;
  const billCount = async ({ manager }) =>
    (await manager.call(listRuns)).items.reduce((total, run) => total + run.billCount, 0);
  // Slow sending leaves the outbox out of the way.
  const start = () => startOn(stage, { WHATSAPP_SENDS_PER_SECOND: '1' });

  const billedAtKills = [];
  while (billedAtKills.length < 3 && billedAtKills.at(-1) !== expected) {
    const server = await start();
    await expect.poll(() => billCount(server), PATIENTLY).toBeGreaterThan(billedAtKills.at(-1) ?? 0);
    await killWithin(server, 40);
    billedAtKills.push(
      await inspect(stage, async ({ db }) => (await db.selectFrom('bills').select('id').execute()).length),
    );
  }
  expect(billedAtKills[0], 'the first kill came in mid-run').toBeLessThan(expected);

  const server = await start();
  const statuses = async () => (await server.manager.call(listRuns)).items.map(({ status }) => status);
  await expect.poll(statuses, PATIENTLY).toEqual(['done', 'done', 'done']);
  await server.stop('SIGKILL');

  await inspect(stage, async (scope) => {
    const bills = await scope.db
      .selectFrom('bills')
      .select(['id', 'customerId', 'period', 'charge'])
      .execute();
    const messages = await scope.db.selectFrom('messages').select('billId').execute();
    expect(bills).toHaveLength(expected);
    expect(new Set(bills.map(({ customerId, period }) => customerId + period)).size).toBe(expected);
    expect(new Set(bills.map(({ charge }) => charge))).toEqual(new Set([5000]));
    expect(messages.map(({ billId }) => billId).sort()).toEqual(bills.map(({ id }) => id).sort());
    expect(await unbalanced(scope)).toEqual([]);
  });
});
