import { v7 as newId } from 'uuid';
import type { Tx } from '../../scope';
import { acrossUtilities, findUser } from '../accounts/staff';
import { isOpeningLocked } from '../customers/save-customers';
import { findAnyCustomer, type StandingCustomer } from '../ledger/standings';
import { addEntry } from '../payments/add-entry';
import { eraseResident, wipeResidents } from './erase-resident';
import { eraseStaff } from './erase-staff';
import type { Erasure } from './erasure-log';
import { OF_UTILITIES } from './personal-data';
import { doomPhotos, EVERY_ROW, rowsOf, wipe } from './wipe';

export function hasNoAccount(customer: StandingCustomer): boolean {
  return !isOpeningLocked(customer) && customer.standing.account.balance === 0;
}

async function writeOff(tx: Tx, customerId: string): Promise<void> {
  const { balance } = (await findAnyCustomer(tx, customerId)).standing.account;
  if (balance > 0)
    await addEntry(tx, { id: newId(), customerId, kind: 'adjustment', amount: -balance, reason: '' });
}

async function deleteResident(tx: Tx, id: string): Promise<void> {
  await eraseResident(tx, id, 'identity');
  // In a restored backup they may have a balance, which must stay in sight.
  if (hasNoAccount(await findAnyCustomer(tx, id))) {
    await tx.db.updateTable('customers').set({ deletedAt: tx.now }).where('id', '=', id).execute();
  }
}

/** A photo from a number that is no customer's, with its inbox item and the replies that went to that number. */
async function dropInboxItem(tx: Tx, id: string): Promise<void> {
  const item = await tx.db
    .deleteFrom('inbound')
    .where('id', '=', id)
    .where('customerId', 'is', null)
    .returning(['photoKey', 'fromNumber'])
    .executeTakeFirst();
  if (!item) return;
  await doomPhotos(tx, (eb) => eb('id', '=', item.photoKey));
  await tx.db.deleteFrom('messages').where('toNumber', '=', item.fromNumber).execute();
}

async function closeBooks(tx: Tx): Promise<void> {
  const { db, now } = tx;
  await wipeResidents(tx, 'identity', () => EVERY_ROW);
  await db
    .updateTable('customers')
    .set({ status: 'inactive', erasedAt: now })
    .where('erasedAt', 'is', null)
    .execute();
  await db
    .updateTable('deletionRequests')
    .set({ state: 'done', closedAt: now })
    .where('closedAt', 'is', null)
    .execute();
  for (const user of await db.selectFrom('users').selectAll().execute()) {
    await eraseStaff(acrossUtilities(tx), user, now);
  }
  for (const entry of OF_UTILITIES) await wipe(db, entry, rowsOf(entry, tx.utility.id));
  await db.updateTable('utilities').set({ closedAt: now, hasWhatsapp: 0, hasQris: 0 }).execute();
}

/** None of these refuses, so that a restore can repeat them on books that are in another state. */
const STEPS: Record<Erasure['kind'], (tx: Tx, subjectId: string) => Promise<void>> = {
  contact: (tx, id) => eraseResident(tx, id, 'contact'),
  all_but_identity: (tx, id) => eraseResident(tx, id, 'records'),
  customer: (tx, id) => eraseResident(tx, id, 'identity'),
  write_off: writeOff,
  deletion: deleteResident,
  inbox_item: dropInboxItem,
  user: async (tx, id) => eraseStaff(acrossUtilities(tx), await findUser(tx, id), tx.now),
  utility: closeBooks,
};

/** Changes the rows and records that it has, in one transaction. `finishErasures` does the rest. */
export async function erase(tx: Tx, kind: Erasure['kind'], subjectId: string, id = newId()): Promise<void> {
  await STEPS[kind](tx, subjectId);
  await tx.db
    .insertInto('erasures')
    .values({ id, kind, subjectId, erasedAt: tx.now, isFinished: 0 })
    .execute();
}
