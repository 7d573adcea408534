import { MAX_PHOTO_BYTES } from '@core/api/readings';
import { Refusal } from '@core/refusal';
import { countOf } from '../../db/count';
import type { Row } from '../../db/tables';
import { MEDIA_TOO_LARGE, WhatsAppError } from '../../gateways/whatsapp/errors';
import { found } from '../../http/errors';
import { scopeOf, type Scope, type Tx } from '../../scope';
import type { Services } from '../../services';
import { whatsappAccountOf } from '../channels/credentials';
import { DAY_MS, HOUR_MS, MINUTE_MS, shifted } from '../channels/time';
import { findPhoto } from '../media/records';
import { storePhoto } from '../media/store-photo';
import { enqueueReply, type ReplyKind } from '../messages/replies';
import { removeDoomedPhotos } from '../privacy/finish-erasures';
import { doomPhotos } from '../privacy/wipe';
import { answerText } from './answer-text';
import type { Inbound } from './intake';
import { placePhoto } from './place-photo';
import { customersWithNumber, updateInbound } from './records';
import { isFromEarlierMonth } from './repeats';

/**
 * The wait after each try, which is also the claim that keeps other servers off the message.
 * They end within the week for which WhatsApp keeps a file.
 */
const RETRY_MS = [5 * MINUTE_MS, 10 * MINUTE_MS, HOUR_MS, 6 * HOUR_MS, DAY_MS, 2 * DAY_MS];

/** Enough for someone who sends in a whole lane's meters. */
const PHOTOS_PER_SENDER_PER_DAY = 30;

/** WhatsApp repeats a delivery for up to 7 days, and a repeat is known by the row of the first. */
const KEPT_MS = 8 * DAY_MS;

const NOT_A_PHOTO = new Set<string>([
  MEDIA_TOO_LARGE,
  'not_an_image',
  'image_damaged',
  'heic_unsupported',
  'image_too_large',
]);

/** Runs the last step of handling a message, unless it was erased or handled elsewhere meanwhile. */
function finish(scope: Scope, { id }: Inbound, step: (tx: Tx) => Promise<unknown>): Promise<boolean> {
  return scope.write(async (tx) => {
    const open = await tx.db
      .updateTable('inbound')
      .set({ nextAttemptAt: null, mediaId: null })
      .where('id', '=', id)
      .where('nextAttemptAt', 'is not', null)
      .returning('id')
      .executeTakeFirst();
    if (open) await step(tx);
    return open !== undefined;
  });
}

/** The stored photo, or the reply that says why there is none. Throws if it is worth another try. */
async function fetchPhoto(
  services: Services,
  scope: Scope,
  message: Inbound,
): Promise<Row<'photos'> | ReplyKind> {
  const sentToday = scope.db
    .selectFrom('inbound')
    .where('fromNumber', '=', message.fromNumber)
    .where('photoKey', 'is not', null)
    .where((eb) => eb.between('receivedAt', shifted(message.receivedAt, -DAY_MS), message.receivedAt));
  if ((await countOf(sentToday)) >= PHOTOS_PER_SENDER_PER_DAY) return 'too_many';
  const account = await whatsappAccountOf(scope);
  if (!account || !message.mediaId) return 'not_fetched';

  try {
    const bytes = await services.whatsapp.download(account, message.mediaId, MAX_PHOTO_BYTES);
    const customers = await customersWithNumber(scope, message.fromNumber);
    const { photoKey } = await storePhoto(
      services,
      scope,
      bytes,
      customers.length === 1 ? customers[0]?.id : undefined,
    );
    return found(await findPhoto(scope, photoKey));
  } catch (error) {
    if ((error instanceof Refusal || error instanceof WhatsAppError) && NOT_A_PHOTO.has(error.code))
      return 'unsupported';
    if (error instanceof WhatsAppError && error.remedy === 'permanent') return 'not_fetched';
    throw error;
  }
}

async function handlePhoto(services: Services, scope: Scope, message: Inbound): Promise<void> {
  const photo = await fetchPhoto(services, scope, message);
  if (typeof photo === 'string') {
    await finish(scope, message, (tx) => enqueueReply(tx, message.fromNumber, photo));
    return;
  }
  const isOldPhoto =
    photo.customerId !== null && (await isFromEarlierMonth(services, scope, photo, message.receivedAt));
  const place = (refusal?: Refusal): Promise<boolean> =>
    finish(scope, message, (tx) => placePhoto(tx, message, { photo, isOldPhoto, refusal }));
  const isPlaced = await place().catch((error: unknown) => {
    if (error instanceof Refusal) return place(error);
    throw error;
  });
  if (isPlaced) return;
  await scope.write((tx) => doomPhotos(tx, (eb) => eb('id', '=', photo.id)));
  await removeDoomedPhotos(services);
}

async function handle(services: Services, utilityId: string, id: string): Promise<void> {
  const scope = found(await scopeOf(services, utilityId));
  const message = await scope.write(async (tx) => {
    const due = tx.db
      .selectFrom('inbound')
      .selectAll()
      .where('id', '=', id)
      .where('nextAttemptAt', '<=', tx.now);
    const row = await due.executeTakeFirst();
    if (!row) return null;
    const nextAttemptAt = shifted(tx.now, RETRY_MS[row.attempts] ?? DAY_MS);
    await updateInbound(tx, id, { attempts: row.attempts + 1, nextAttemptAt });
    return row;
  });
  if (!message) return;
  if (message.attempts >= RETRY_MS.length) {
    await finish(scope, message, (tx) => enqueueReply(tx, message.fromNumber, 'not_fetched'));
  } else if (message.intent === 'photo') {
    await handlePhoto(services, scope, message);
  } else {
    await finish(scope, message, (tx) => answerText(tx, message));
    if (message.intent === 'erase') await removeDoomedPhotos(services);
  }
}

/** Handles stored messages one at a time, in the order they came, so an answer never overtakes its photo. */
export async function readInbox(services: Services, stopping: AbortSignal): Promise<void> {
  const due = await services.database.unscoped
    .selectFrom('inbound')
    .select(['id', 'utilityId'])
    .where('nextAttemptAt', '<=', services.clock.now().toISOString())
    .orderBy('nextAttemptAt')
    .orderBy('id')
    .execute();
  for (const { id, utilityId } of due) {
    if (stopping.aborted) return;
    await handle(services, utilityId, id).catch((err: unknown) =>
      services.log.warn({ err, inboundId: id }, 'A WhatsApp message will be tried again'),
    );
  }
}

/** Replies, and messages that left no photo, hold a number that is soon of no use. */
export async function forgetOldNumbers({ database, clock }: Services): Promise<void> {
  const before = shifted(clock.now().toISOString(), -KEPT_MS);
  await database.unscoped
    .deleteFrom('inbound')
    .where('photoKey', 'is', null)
    .where('nextAttemptAt', 'is', null)
    .where('receivedAt', '<', before)
    .execute();
  await database.unscoped
    .deleteFrom('messages')
    .where('toNumber', 'is not', null)
    .where('createdAt', '<', before)
    .execute();
}
