/**
 * Browser tests drive the built app (dist/web), in Indonesian at phone width, against a real server with the
 * stand-ins. Each test has a server and an empty data folder of its own, so it may move the clock.
 *
 *   test('...', async ({ page, village, openAs }) => {
 *     const customer = await village.addCustomer();
 *     await openAs(village.manager, `/customers/${customer.id}`);
 *     await expect(shown(page, 'Rp0')).toBeVisible();
 *     await checkScreen(page, 'customer');
 *   });
 *
 * `SERVER_FROM_SOURCE=1` runs the server without building it. `SCREENSHOTS=folder` makes `checkScreen` save
 * pictures at phone and desk width.
 */
import { getMe } from '@core/api/accounts';
import { test as base, expect } from '@playwright/test';
import { packagePath } from '@server/package-path';
import type { Client } from '@server/testing/client';
import { BUILT_PROGRAM, startServerProcess, type ServerProcess } from '@server/testing/server-process';
import { Village, type VillageOptions } from '@server/testing/village';
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

export { checkScreen, shown } from './screen';
export { expect };

const PROGRAM = process.env.SERVER_FROM_SOURCE
  ? [process.execPath, '--import', 'tsx', packagePath('server', 'src', 'main.ts')]
  : BUILT_PROGRAM;

interface Fixtures {
  /** Options for `test.use`: the server's settings, and the utility's. */
  serverEnv: Record<string, string>;
  villageOptions: VillageOptions;
  server: ServerProcess & { dataDir: string };
  /** A utility with a manager, an officer and a tariff. Its clock starts on 25 January 2027. */
  village: Village;
  /** Opens the app signed in as that user, skipping the Sign-in screen. */
  openAs: (user: Client, path?: string) => Promise<void>;
}

export const test = base.extend<Fixtures>({
  serverEnv: [{}, { option: true }],
  villageOptions: [{}, { option: true }],

  server: async ({ serverEnv }, provide, testInfo) => {
    const dataDir = await mkdtemp(join(tmpdir(), 'water-e2e-'));
    const server = await startServerProcess({ DATA_DIR: dataDir, ...serverEnv }, PROGRAM);
    await provide({ ...server, dataDir });
    const { output } = await server.stop('SIGKILL');
    if (testInfo.status !== testInfo.expectedStatus) await testInfo.attach('server', { body: output });
    await rm(dataDir, { recursive: true, force: true });
  },

  // Passkeys need a host name; an IP address will not do.
  baseURL: ({ server }, provide) => provide(server.url.replace('127.0.0.1', 'localhost')),

  village: async ({ server, villageOptions }, provide) =>
    provide(await Village.open(server.url, villageOptions)),

  page: async ({ page }, provide) => {
    const crashes: string[] = [];
    page.on('pageerror', (error) => crashes.push(error.stack ?? error.message));
    await provide(page);
    expect(crashes, 'uncaught errors in the page').toEqual([]);
  },

  openAs: ({ page }, provide) =>
    provide(async (user, path = '/') => {
      const session = {
        'session-token': user.token,
        'session-account': JSON.stringify(await user.call(getMe)),
      };
      await page.goto('/api/health');
      await page.evaluate((items) => void Object.assign(localStorage, items), session);
      await page.goto(path);
    }),
});
