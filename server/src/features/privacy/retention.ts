import { setImmediate as nextTurn } from 'node:timers/promises';
import type { Job } from '../../jobs';
import { openScope, scopeOf, type Tx } from '../../scope';
import type { Services } from '../../services';
import { DAY_MS, HOUR_MS, MINUTE_MS, shifted } from '../channels/time';
import { removeDoomedPhotos } from './finish-erasures';
import { removeStaleUploads, removeStrayPhotos } from './leftovers';
import { doomPhotos } from './wipe';

const UNUSED_LIFE_MS = 60 * DAY_MS;
const PHOTOS_AT_ONCE = 1000;

async function dropIfUnused(tx: Tx, photoKey: string): Promise<void> {
  if (await tx.db.selectFrom('readings').select('id').where('photoKey', '=', photoKey).executeTakeFirst())
    return;
  await doomPhotos(tx, (eb) => eb('id', '=', photoKey));
  await tx.db.deleteFrom('inbound').where('photoKey', '=', photoKey).execute();
}

/** Drops the photos from that span that never became a reading, with their inbox items. Says if there were any. */
async function dropUnusedPhotos(
  services: Services,
  from: string,
  to: string,
  stopping: AbortSignal,
): Promise<boolean> {
  let after = { createdAt: from, id: '' };
  let hasDropped = false;
  while (!stopping.aborted) {
    const photos = await services.database.unscoped
      .selectFrom('photos')
      .select(['id', 'utilityId', 'createdAt'])
      .select((eb) =>
        eb
          .selectFrom('readings')
          .select('photoKey')
          .whereRef('photoKey', '=', 'photos.id')
          .limit(1)
          .as('used'),
      )
      .where((eb) => eb(eb.refTuple('createdAt', 'id'), '>', eb.tuple(after.createdAt, after.id)))
      .where('createdAt', '<', to)
      .orderBy('createdAt')
      .orderBy('id')
      .limit(PHOTOS_AT_ONCE)
      .execute();
    for (const { id, utilityId } of photos.filter(({ used }) => !used)) {
      await (await scopeOf(services, utilityId))?.write((tx) => dropIfUnused(tx, id));
      hasDropped = true;
      await nextTurn();
    }
    const last = photos[PHOTOS_AT_ONCE - 1];
    if (!last) break;
    after = last;
    await nextTurn();
  }
  return hasDropped;
}

/** People who signed in, joined no utility and never came back. */
async function dropIdleAccounts({ database }: Services, before: string): Promise<void> {
  await database.unscoped
    .deleteFrom('users')
    .where('utilityId', 'is', null)
    .where('createdAt', '<', before)
    .where((eb) => eb('id', 'not in', eb.selectFrom('sessions').select('userId')))
    .where((eb) => eb('id', 'not in', eb.selectFrom('passkeys').select('userId')))
    .execute();
}

/** Removes what nobody asked to keep: unused photos and inbox items, idle accounts, and what a crash left. */
export function retentionJob(services: Services): Job {
  const { database, clock, scrubber } = services;
  // With SQLite this is the only server, so an upload from before it started is nobody's.
  const abandonedBeforeMs = database.driver.name === 'sqlite' ? Date.now() : 0;
  let checkedUpTo = '';
  let lastSweepMs = 0;

  async function run(stopping: AbortSignal): Promise<void> {
    await removeStaleUploads(services, Math.max(abandonedBeforeMs, Date.now() - 30 * MINUTE_MS));
    const cutoff = shifted(clock.now().toISOString(), -UNUSED_LIFE_MS);
    await dropIdleAccounts(services, cutoff);
    const hasDropped = await dropUnusedPhotos(services, checkedUpTo, cutoff, stopping);
    checkedUpTo = cutoff;
    await removeDoomedPhotos(services);

    const isSweepDue = Date.now() - lastSweepMs > DAY_MS;
    // Daily too, for the rows that were edited or deleted in the ordinary way.
    if (hasDropped || (isSweepDue && lastSweepMs > 0)) await scrubber.scrub();
    if (!isSweepDue) return;
    lastSweepMs = Date.now();
    for (const utility of await database.unscoped.selectFrom('utilities').selectAll().execute()) {
      await removeStrayPhotos(services, openScope(services, utility), stopping);
    }
  }

  return { name: 'retention', everyMs: HOUR_MS, run };
}
