import type { Page, Paging } from '@core/api/fields';
import type { InboundMessage } from '@core/api/inbox';
import type { ReviewReason } from '@core/meter/review';
import type { Expression, ExpressionBuilder, SelectQueryBuilder, SqlBool, Updateable } from 'kysely';
import { countOf } from '../../db/count';
import type { Row, UtilityTables } from '../../db/tables';
import { found } from '../../http/errors';
import { queryPage } from '../../http/paging';
import type { Tx, View } from '../../scope';
import { withLabels } from '../customers/records';
import type { Inbound } from './intake';

type Joined = 'inbound' | 'photos' | 'readings';

type ItemRow = Inbound &
  Pick<Row<'photos'>, 'ocrValue' | 'ocrConfidence'> & {
    mediaKey: string;
    readingState: Row<'readings'>['state'] | null;
    reviewReasons: string | null;
    period: string | null;
    value: number | null;
  };

function items({ db }: View): SelectQueryBuilder<UtilityTables, Joined, ItemRow> {
  return db
    .selectFrom('inbound')
    .innerJoin('photos', 'photos.id', 'inbound.photoKey')
    .leftJoin('readings', 'readings.id', 'inbound.readingId')
    .selectAll('inbound')
    .select(['photos.id as mediaKey', 'photos.ocrValue', 'photos.ocrConfidence'])
    .select(['readings.state as readingState', 'reviewReasons', 'period', 'value']);
}

/** The SQL twin of `standingOf` giving `new` or `matched`. */
function isWaiting(eb: ExpressionBuilder<UtilityTables, Joined>): Expression<SqlBool> {
  const needsReview = eb(eb.fn.coalesce('readings.state', eb.val('pending_review')), '=', 'pending_review');
  const isNotHeld = eb(eb.fn.coalesce('reviewReasons', eb.val('')), 'not like', '%"held"%');
  return eb.and([eb('inbound.state', 'in', ['new', 'matched']), needsReview, isNotHeld]);
}

/** A reading can be confirmed, rejected or replaced from anywhere, and its photo's state follows it. */
function standingOf(row: ItemRow, reasons: ReviewReason[]): Pick<InboundMessage, 'state' | 'reason'> {
  if (row.state === 'rejected' || !row.readingState) return { state: row.state ?? 'new', reason: row.reason };
  if (row.readingState === 'confirmed') return { state: 'converted', reason: null };
  if (row.readingState === 'rejected') return { state: 'rejected', reason: null };
  return reasons.includes('held')
    ? { state: 'converted', reason: 'held' }
    : { state: 'matched', reason: 'review' };
}

async function toMessages(view: View, rows: ItemRow[]): Promise<InboundMessage[]> {
  const ids = rows.flatMap((row) => [row.customerId ?? [], row.suggestedCustomerId ?? []].flat());
  const labelled = await withLabels(
    view,
    ids.map((customerId) => ({ customerId })),
  );
  const labels = new Map<string | null, InboundMessage['customer']>(
    labelled.map((l) => [l.customerId, l.customer]),
  );
  return rows.map((row) => {
    const { readingId: id, period, value } = row;
    const reviewReasons = JSON.parse(row.reviewReasons ?? '[]') as ReviewReason[];
    return {
      ...row,
      ...standingOf(row, reviewReasons),
      fromNumber: row.fromNumber.startsWith('+') ? row.fromNumber : null,
      customer: labels.get(row.customerId) ?? null,
      suggestedCustomer: labels.get(row.suggestedCustomerId) ?? null,
      reading: id && period && value !== null ? { id, period, value, reviewReasons } : null,
    };
  });
}

export async function listItems(
  view: View,
  query: Paging & { show: 'all' | 'waiting' | 'done' },
): Promise<Page<InboundMessage>> {
  const shown = items(view)
    .$if(query.show === 'waiting', (all) => all.where(isWaiting))
    .$if(query.show === 'done', (all) => all.where((eb) => eb.not(isWaiting(eb))))
    .orderBy('receivedAt', 'desc')
    .orderBy('inbound.id', 'desc');
  const page = await queryPage(shown, query, (row) => row);
  return { ...page, items: await toMessages(view, page.items) };
}

/** `sender` is where a reply goes, also when the number is hidden. */
export async function findItem(view: View, id: string): Promise<InboundMessage & { sender: string }> {
  const row = found(await items(view).where('inbound.id', '=', id).executeTakeFirst());
  return { ...found((await toMessages(view, [row]))[0]), sender: row.fromNumber };
}

/** A photo counts as unread until it is settled, so that looking at it does not make it slip from sight. */
export function countWaiting(view: View): Promise<number> {
  return countOf(items(view).clearSelect().where(isWaiting));
}

export async function updateInbound(
  tx: Tx,
  id: string,
  changes: Updateable<UtilityTables['inbound']>,
): Promise<void> {
  await tx.db.updateTable('inbound').set(changes).where('id', '=', id).execute();
}

export function customersWithNumber({ db }: View, number: string): Promise<Row<'customers'>[]> {
  return db
    .selectFrom('customers')
    .selectAll()
    .where('whatsapp', '=', number)
    .where('erasedAt', 'is', null)
    .orderBy('walkingKey')
    .execute();
}
