import { randomUUID } from 'node:crypto';
import { systemClock } from '../clock';
import type { Erasure } from '../features/privacy/erasure-log';
import { erase } from '../features/privacy/erasures';
import { finishErasures } from '../features/privacy/finish-erasures';
import { removeStrayPhotos } from '../features/privacy/leftovers';
import { eraseStaff } from '../features/privacy/erase-staff';
import { openScope, type Scope, type Tx } from '../scope';
import type { Storage } from '../storage';

const TABLE_OF: Partial<Record<Erasure['kind'], 'users' | 'utilities' | 'inbound'>> = {
  user: 'users',
  utility: 'utilities',
  inbox_item: 'inbound',
};

async function isInBackup({ db }: Tx, { kind, subjectId }: Erasure): Promise<boolean> {
  const table = TABLE_OF[kind] ?? 'customers';
  return (
    (await db.selectFrom(table).select('id').where('id', '=', subjectId).executeTakeFirst()) !== undefined
  );
}

async function scopesOf({ database }: Storage): Promise<Scope[]> {
  const surroundings = { database, clock: systemClock, jobs: { wake: () => undefined } };
  const utilities = await database.unscoped
    .selectFrom('utilities')
    .selectAll()
    .orderBy('createdAt')
    .execute();
  return utilities.map((utility) => openScope(surroundings, utility));
}

/** Sessions that were ended since the backup must not work again, and nothing says which they were. */
async function signEveryoneOut({ database }: Storage): Promise<void> {
  await database.unscoped.transaction().execute(async (db) => {
    for (const table of ['sessions', 'signInCodes', 'tickets'] as const) await db.deleteFrom(table).execute();
    // These may since have joined a utility under another id, and been erased under that one.
    for (const user of await db.selectFrom('users').selectAll().where('utilityId', 'is', null).execute()) {
      await eraseStaff(db, user, new Date().toISOString());
    }
  });
}

/** Brings restored data up to date with the erasure log. Gives the number of erasures that it repeated. */
export async function repeatErasures(storage: Storage, logged: readonly Erasure[]): Promise<number> {
  await signEveryoneOut(storage);
  const db = storage.database.unscoped;
  const done = new Set((await db.selectFrom('erasures').select('id').execute()).map(({ id }) => id));
  const scopes = new Map((await scopesOf(storage)).map((scope) => [scope.utility.id, scope]));
  let repeated = 0;
  for (const erasure of logged.toSorted((first, second) => first.id.localeCompare(second.id))) {
    if (done.has(erasure.id)) continue;
    done.add(erasure.id);
    await scopes.get(erasure.utilityId ?? '')?.write(async (tx) => {
      if (!(await isInBackup(tx, erasure))) return;
      await erase(tx, erasure.kind, erasure.subjectId, erasure.id);
      if (erasure.kind !== 'write_off') repeated++;
    });
  }
  // Also those about people whom this backup lacks: a later backup may have them.
  await storage.erasureLog.append(logged);
  await finishErasures(storage);
  for (const scope of scopes.values()) await removeStrayPhotos(storage, scope);
  await storage.scrubber.scrub();
  return repeated;
}

/**
 * The open utilities whose managers have all been erased, as happens with a backup from before a hand-over.
 * Given an address, it is made their manager, and none is left.
 */
export async function mendManagers(storage: Storage, email: string | undefined): Promise<string[]> {
  const orphans: string[] = [];
  for (const scope of await scopesOf(storage)) {
    const managers = scope.db
      .selectFrom('users')
      .select('id')
      .where('role', '=', 'manager')
      .where('active', '=', 1);
    if (scope.utility.closedAt || (await managers.executeTakeFirst())) continue;
    if (!email) {
      orphans.push(scope.utility.name);
      continue;
    }
    await scope.write(async ({ db, now }) => {
      const manager = { role: 'manager', active: 1 } as const;
      const promoted = await db
        .updateTable('users')
        .set(manager)
        .where((eb) => eb('email', '=', email).or('invitedEmail', '=', email))
        .returning('id')
        .executeTakeFirst();
      const invited = { ...manager, id: randomUUID(), name: '', invitedEmail: email, createdAt: now };
      if (!promoted) await db.insertInto('users').values(invited).execute();
    });
  }
  return orphans;
}
