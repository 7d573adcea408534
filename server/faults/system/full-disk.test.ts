import { getCustomer } from '@core/api/customers';
import { listPayments, takeCash } from '@core/api/payments';
import { getPhoto, uploadPhoto } from '@core/api/readings';
import { getRun } from '@core/api/runs';
import { BUILT_PROGRAM, startServerProcess } from '@server/testing/server-process';
import { emptyStorage } from '@server/testing/test-server';
import { plainPhoto, Village } from '@server/testing/village';
import { rm, writeFile } from 'node:fs/promises';
import { expect, onTestFinished, test } from 'vitest';
import { PATIENTLY } from '../support/work';

const DISK_BYTES = 32 * 2 ** 20;

/** The server with a small disk of its own for a data folder, mounted where only that process sees it. */
async function villageOnSmallDisk() {
  const { DATA_DIR } = await emptyStorage();
  const mount = `mount -t tmpfs -o size=${DISK_BYTES},mode=700 tmpfs "$DATA_DIR" && exec "$@"`;
  const commandLine = ['unshare', '--map-root-user', '--mount', 'sh', '-c', mount, 'sh', ...BUILT_PROGRAM];
  const server = await startServerProcess({ DATA_DIR }, commandLine);
  onTestFinished(() => server.stop('SIGKILL'));
  const filler = `/proc/${server.pid}/root${DATA_DIR}/filler`;
  return {
    village: await Village.open(server.url),
    fill: () => expect(writeFile(filler, Buffer.alloc(DISK_BYTES))).rejects.toMatchObject({ code: 'ENOSPC' }),
    free: () => rm(filler),
  };
}

test('a full disk gives errors for cash and photos, and both work again once there is room', async () => {
  const { village, fill, free } = await villageOnSmallDisk();
  const { id } = await village.addCustomer({ openingBalance: 1_000_000 });
  const { officer } = village;
  await fill();

  // The journal may still have room of its own for a few.
  const acknowledged = [];
  let body = await village.cashBody(id, 1000);
  while (acknowledged.length < 400 && (await officer.attempt(takeCash, { body })).status === 201) {
    acknowledged.push(body.id);
    body = await village.cashBody(id, 1000);
  }
  expect(await officer.refusal(takeCash, { body })).toMatchObject({ status: 500, code: 'internal' });
  const file = await plainPhoto();
  expect(await officer.refusal(uploadPhoto, { file })).toMatchObject({ status: 500, code: 'internal' });
  expect((await officer.call(getCustomer, { params: { id } })).balance).toBe(
    1_000_000 - 1000 * acknowledged.length,
  );

  await free();
  await officer.call(takeCash, { body });
  const { items } = await officer.call(listPayments, { query: { customerId: id, limit: 500 } });
  expect(items.map((payment) => payment.id).sort()).toEqual([...acknowledged, body.id].sort());
  const { photoKey } = await officer.call(uploadPhoto, { file });
  expect((await officer.attempt(getPhoto, { params: { photoKey } })).status).toBe(200);
});

test('a run that meets a full disk finishes by itself once there is room', async () => {
  const { village, fill, free } = await villageOnSmallDisk();
  const customers = [await village.addCustomer(), await village.addCustomer()];
  const run = () => village.manager.call(getRun, { params: { period: '2027-01' } });
  await fill();
  await expect(async () => {
    for (let turn = 0; turn < 400; turn++) await village.addCustomer({ status: 'inactive' });
  }).rejects.toThrow(/500/);

  await village.setClock('2027-02-01');
  expect((await run()).status).not.toBe('done');

  await free();
  await expect.poll(run, PATIENTLY).toMatchObject({ status: 'done', billCount: 2, failures: [] });
  for (const { id } of customers) expect(await village.balance(id)).toBe(5000);
});
