// Saves a small filled data folder in this version's format. Run it once for each release, after the last migration.
import { addInstallationEvent, listCustomers } from '@core/api/customers';
import { adjustBalance } from '@core/api/payments';
import { eraseCustomer } from '@core/api/privacy';
import { sampleHouseholds } from '@server/demo/sample-households';
import { MANAGER_EMAIL, playSampleVillage } from '@server/demo/sample-village';
import { openServer } from '@server/server';
import { readSettings } from '@server/settings';
import { contentsOf, FIXTURE_TIME, FIXTURES_FOLDER } from '@server/testing/released-data';
import { signIn } from '@server/testing/village';
import { randomUUID } from 'node:crypto';
import { rm, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { version } from '../package.json';

const folder = join(FIXTURES_FOLDER, version);
await rm(folder, { recursive: true, force: true });
const server = await openServer(
  readSettings({ DATA_DIR: join(folder, 'data'), STAND_INS: '1', LOG_LEVEL: 'silent' }),
);

const oneOfEachStory = new Map(sampleHouseholds().map((household) => [household.story, household]));
await playSampleVillage(server.app, [...oneOfEachStory.values()], new Date(FIXTURE_TIME));
const manager = await signIn(server.app, MANAGER_EMAIL);
const [replaced, adjusted, erased] = (await manager.call(listCustomers)).items;
if (!replaced || !adjusted || !erased) throw new Error('The sample village is too small.');
await manager.call(addInstallationEvent, {
  params: replaced,
  body: { id: randomUUID(), type: 'meter_replace', date: FIXTURE_TIME.slice(0, 10) },
});
await manager.call(adjustBalance, {
  params: adjusted,
  body: { id: randomUUID(), amount: 2000, reason: 'Contoh' },
});
await manager.call(eraseCustomer, { params: erased, body: { debt: 'write_off' } });

await writeFile(join(folder, 'contents.json'), `${JSON.stringify(await contentsOf(manager), null, 2)}\n`);
await server.close();
console.log(`Saved server/fixtures/${version}.`);
