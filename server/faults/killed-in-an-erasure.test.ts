import { getCustomer } from '@core/api/customers';
import { getDashboard } from '@core/api/dashboard';
import { takeCash } from '@core/api/payments';
import { eraseCustomer } from '@core/api/privacy';
import { createReading, uploadPhoto } from '@core/api/readings';
import { setNextOcr } from '@core/api/system';
import { plainPhoto } from '@server/testing/village';
import { readdir, readFile } from 'node:fs/promises';
import { join } from 'node:path';
import { expect, test, vi } from 'vitest';
import { inspect, setStage, startOn, unbalanced } from './support/stage';
import { cashFrom, killWithin, PATIENTLY, readingOf } from './support/work';

const nameOf = (index) => `Contoh Rahasia ${1000 + index}`;

async function contentsOf(folder) {
  const files = (await readdir(folder, { recursive: true, withFileTypes: true })).filter((entry) =>
    entry.isFile(),
  );
  const texts = await Promise.all(
    files.map((file) => readFile(join(file.parentPath, file.name), 'latin1').catch(() => '')),
  );
  return { names: files.map(({ name }) => name).join(), bytes: texts.join().toLowerCase() };
}

test('kill -9 amid erasures: each is whole or not begun, and one that was cut short finishes by itself', async () => {
  const stage = await setStage({ customers: 40, each: (index) => ({ name: nameOf(index) }) });
  const { DATA_DIR, DATABASE_URL } = stage.env;
  let server = await startOn(stage);
  const residents = [];
  for (const [index, id] of stage.customerIds.entries()) {
    await server.manager.call(setNextOcr, { body: { value: null } });
    const { photoKey } = await server.manager.call(uploadPhoto, {
      fields: { customerId: id },
      file: await plainPhoto(),
    });
    await server.manager.call(createReading, { body: { ...readingOf(id, 135), photoKey } });
    await server.manager.call(takeCash, { body: cashFrom(id, 40_000) });
    residents.push({ id, name: nameOf(index), photoKey });
  }
  const { billedTotal, paidTotal } = await server.manager.call(getDashboard);

  const acknowledged = new Set();
  for (let kills = 0; kills < 3; kills++) {
    const before = acknowledged.size;
    const erasing = (async () => {
      for (const { id } of residents.filter(({ id }) => !acknowledged.has(id)).slice(0, 12)) {
        const reply = await server.manager
          .attempt(eraseCustomer, { params: { id }, body: {} })
          .catch(() => null);
        if (!reply) return;
        expect(reply.status).toBe(204);
        acknowledged.add(id);
      }
    })();
    await vi.waitUntil(() => acknowledged.size > before, { ...PATIENTLY, interval: 1 });
    await killWithin(server, 60);
    await erasing;
    server = await startOn(stage);
  }

  const erased = new Set();
  for (const { id, name } of residents) {
    const customer = await server.manager.call(getCustomer, { params: { id } });
    if (customer.erasedAt) erased.add(id);
    expect(customer.name).toBe(customer.erasedAt ? '' : name);
  }
  expect([...erased]).toEqual(expect.arrayContaining([...acknowledged]));
  await vi.waitFor(
    async () => {
      const { names, bytes } = await contentsOf(DATA_DIR);
      const log = await readFile(join(DATA_DIR, 'erasures.log'), 'utf8');
      for (const { id, name, photoKey } of residents) {
        const traces = {
          photo: names.includes(photoKey),
          name: bytes.includes(name.toLowerCase()),
          logged: log.includes(id),
        };
        const isKept = !erased.has(id);
        expect(traces, name).toEqual({ photo: isKept, name: isKept && !DATABASE_URL, logged: !isKept });
      }
    },
    { ...PATIENTLY, interval: 200 },
  );
  expect(await server.manager.call(getDashboard)).toMatchObject({ billedTotal, paidTotal });
  await server.stop();
  expect(await inspect(stage, unbalanced)).toEqual([]);
});
