import pLimit from 'p-limit';
import type { Storage } from '../../storage';

const FILES_AT_ONCE = 200;

/** So that the job does not repeat the work of a call that is still at it. */
const inTurn = pLimit(1);

export async function removeDoomedPhotos({ database, photos }: Storage): Promise<void> {
  const db = database.unscoped;
  for (;;) {
    const doomed = await db.selectFrom('doomedPhotos').selectAll().limit(FILES_AT_ONCE).execute();
    if (doomed.length === 0) return;
    await Promise.all(doomed.map(({ utilityId, id }) => photos.remove(utilityId, id)));
    const ids = doomed.map(({ id }) => id);
    await db.deleteFrom('doomedPhotos').where('id', 'in', ids).execute();
  }
}

/**
 * The part of an erasure that no transaction can hold: the log, the photo files and the database's old bytes.
 * Each step can be done twice, so after a crash it simply runs again.
 */
export function finishErasures(storage: Storage): Promise<void> {
  return inTurn(() => finish(storage));
}

async function finish(storage: Storage): Promise<void> {
  const db = storage.database.unscoped;
  const unfinished = await db
    .selectFrom('erasures')
    .selectAll()
    .where('isFinished', '=', 0)
    .orderBy('id')
    .execute();
  await storage.erasureLog.append(unfinished);
  await removeDoomedPhotos(storage);
  if (unfinished.length === 0 || !(await storage.scrubber.scrub())) return;
  await db.transaction().execute(async (transaction) => {
    for (const { id } of unfinished) {
      await transaction.updateTable('erasures').set({ isFinished: 1 }).where('id', '=', id).execute();
    }
  });
}
