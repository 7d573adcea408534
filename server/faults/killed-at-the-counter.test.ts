import { takeCash } from '@core/api/payments';
import { createReading } from '@core/api/readings';
import { expect, test, vi } from 'vitest';
import { inspect, setStage, startOn, unbalanced } from './support/stage';
import { cashFrom, killWithin, PATIENTLY, readingOf } from './support/work';

test('kill -9 amid readings and cash loses nothing acknowledged, and resending doubles nothing', async () => {
  const stage = await setStage({ customers: 2000 });
  // Each phone works down its own queue, and sends again whatever got no answer.
  const phones = [0, 1, 2, 3].map((phone) =>
    stage.customerIds
      .filter((_, index) => index % 4 === phone)
      .flatMap((id) => [
        { endpoint: createReading, body: readingOf(id, 135) },
        { endpoint: takeCash, body: cashFrom(id, 15_000) },
        { endpoint: takeCash, body: cashFrom(id, 25_000) },
      ]),
  );
  const acknowledged = [];
  async function sendNext(client, queue) {
    const { endpoint, body } = queue[0];
    const reply = await client.attempt(endpoint, { body }).catch(() => null);
    if (!reply) return false;
    expect([201, 409]).toContain(reply.status);
    acknowledged.push(queue.shift().body);
    return true;
  }

  for (let kills = 0; kills < 4; kills++) {
    const server = await startOn(stage);
    const before = acknowledged.length;
    const sending = phones.map(async (queue) => {
      while (queue.length > 1 && (await sendNext(server.manager, queue)));
    });
    await vi.waitFor(() => expect(acknowledged.length).toBeGreaterThan(before + 8), PATIENTLY);
    await killWithin(server, 100);
    await Promise.all(sending);
  }
  const server = await startOn(stage);
  for (const queue of phones) expect(await sendNext(server.manager, queue)).toBe(true);
  await server.stop('SIGKILL');

  await inspect(stage, async (scope) => {
    const payments = await scope.db.selectFrom('payments').select(['id', 'amount']).execute();
    const bills = await scope.db.selectFrom('bills').select(['readingId', 'charge']).execute();
    const stored = [
      ...payments.map(({ id, amount }) => [id, amount]),
      ...bills.map((bill) => [bill.readingId, bill.charge]),
    ];
    expect(stored.sort()).toEqual(acknowledged.map(({ id, amount }) => [id, amount ?? 40_000]).sort());
    expect(await unbalanced(scope)).toEqual([]);
  });
});
