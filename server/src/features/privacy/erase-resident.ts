import type { Tx } from '../../scope';
import { derivedColumns, newPayToken } from '../customers/save-customers';
import { settleCustomer } from '../ledger/settle-customer';
import { findAnyCustomer, type StandingCustomer } from '../ledger/standings';
import { closeRequests } from './deletion-requests';
import { DEPTHS, OF_RESIDENTS, TABLE_WITH_FILES, type Depth, type PersonalEntry } from './personal-data';
import { doomPhotos, rowsOf, wipe, type Rows } from './wipe';

interface Numbers {
  /** No other customer has these, so every trace of them goes. */
  own: string[];
  /** Their present number, if another customer has it too. */
  shared: string[];
}

/** Their number, and any that they have written from, such as the one they had before. */
async function numbersOf(tx: Tx, { id, whatsapp }: StandingCustomer): Promise<Numbers> {
  const senders = await tx.db
    .selectFrom('inbound')
    .select('fromNumber')
    .where('customerId', '=', id)
    .execute();
  const all = [...new Set([whatsapp, ...senders.map((row) => row.fromNumber)])].filter(Boolean);
  if (all.length === 0) return { own: [], shared: [] };
  const others = await tx.db
    .selectFrom('customers')
    .select('whatsapp')
    .where('whatsapp', 'in', all)
    .where('id', '!=', id)
    .execute();
  const taken = new Set(others.map((row) => row.whatsapp));
  return { own: all.filter((number) => !taken.has(number)), shared: taken.has(whatsapp) ? [whatsapp] : [] };
}

function theirRows(entry: PersonalEntry, id: string, { own, shared }: Numbers): Rows {
  const { by, number } = entry;
  if (!number) return rowsOf(entry, id);
  return (eb) =>
    eb.or([
      eb(by, '=', id),
      ...own.map((value) => eb(number, '=', value)),
      ...shared.map((value) => eb(number, '=', value).and(by, 'is', null)),
    ]);
}

/** Inbox items that nobody has matched yet: those from their numbers, and those that gave their customer number. */
async function dropUnmatchedItems(tx: Tx, id: string, { own, shared }: Numbers): Promise<void> {
  const items = await tx.db
    .deleteFrom('inbound')
    .where('customerId', 'is', null)
    .where((eb) =>
      eb.or([
        eb('suggestedCustomerId', '=', id),
        ...[...own, ...shared].map((number) => eb('fromNumber', '=', number)),
      ]),
    )
    .returning('photoKey')
    .execute();
  for (const { photoKey } of items) {
    await doomPhotos(tx, (eb) => eb('id', '=', photoKey).and('customerId', 'is', null));
  }
}

/** Wipes the listed columns and rows, down to that depth. */
export async function wipeResidents(
  tx: Tx,
  depth: Depth,
  rowsIn: (entry: PersonalEntry) => Rows,
): Promise<void> {
  for (const entry of OF_RESIDENTS) {
    if (DEPTHS.indexOf(entry.depth) > DEPTHS.indexOf(depth)) continue;
    if (entry.table === TABLE_WITH_FILES) await doomPhotos(tx, rowsIn(entry));
    else await wipe(tx.db, entry, rowsIn(entry));
  }
}

/** Erases one customer. Beyond `contact` they take no more water, and nothing personal is accepted for them. */
export async function eraseResident(tx: Tx, id: string, depth: Depth): Promise<void> {
  const before = await findAnyCustomer(tx, id);
  const numbers = await numbersOf(tx, before);
  await dropUnmatchedItems(tx, id, numbers);
  await wipeResidents(tx, depth, (entry) => theirRows(entry, id, numbers));
  await tx.db
    .updateTable('bills')
    .set({ sendStatus: 'not_sent' })
    .where('customerId', '=', id)
    .where('sendStatus', 'in', ['queued', 'failed'])
    .execute();

  const customer = tx.db.updateTable('customers').where('id', '=', id);
  if (depth === 'contact') {
    if (!before.erasedAt) await customer.set({ payToken: newPayToken() }).execute();
  } else {
    // Whatever is left of them can still be searched for.
    const left = derivedColumns(await findAnyCustomer(tx, id));
    const searchable = depth === 'records' && left;
    await customer.set({ ...searchable, status: 'inactive', erasedAt: before.erasedAt ?? tx.now }).execute();
    await tx.db
      .updateTable('readings')
      .set({ state: 'rejected', reviewedAt: tx.now })
      .where('customerId', '=', id)
      .where('state', '=', 'pending_review')
      .execute();
  }
  await closeRequests(tx, id, depth);
  // This also tells officers' phones to replace their copy.
  await settleCustomer(tx, id);
}
