import { takeCash } from '@core/api/payments';
import { confirmReading, createReading, type SavedReading, uploadPhoto } from '@core/api/readings';

import { ApiError } from '../api-error';
import type { ItemStore } from './item-store';
import type { Ports } from './ports';
import { type CashItem, photoName, type ReadingItem, type SyncItem } from './sync-item';

const NOTE_LIMIT = 500;
const RETRIED_STATUSES = [401, 408, 429];

/** The server has said no, and would say so again. Anything else is worth another try. */
export function isRefusal(error: unknown): error is ApiError {
  if (!(error instanceof ApiError)) return false;
  return error.status >= 400 && error.status < 500 && !RETRIED_STATUSES.includes(error.status);
}

export function hasPhotoToUpload(item: SyncItem): boolean {
  return item.kind === 'reading' && item.hasPhoto && !item.payload.photoKey;
}

function hasCode(error: unknown, code: ApiError['code']): boolean {
  return error instanceof ApiError && error.code === code;
}

function identityOf({ account }: Ports, { id, ownerId }: SyncItem): { id: string; onBehalfOf?: string } {
  return ownerId === account.userId ? { id } : { id, onBehalfOf: ownerId };
}

/** Null if the photo is gone from the device, or the server will not have it. */
async function uploadedKey({ files, call }: Ports, item: ReadingItem): Promise<string | null> {
  const file = await files.openPhoto(photoName(item));
  if (!file) return null;
  try {
    return (await call(uploadPhoto, { upload: { customerId: item.payload.customerId }, file })).photoKey;
  } catch (error) {
    // A 403 is about the sender. The photo is kept for whoever may send it.
    if (isRefusal(error) && error.status !== 403) return null;
    throw error;
  }
}

/** The outcome is stored before the reading goes, so that every later try is the same request. */
async function withPhotoSent(ports: Ports, store: ItemStore, item: ReadingItem): Promise<ReadingItem> {
  const photoKey = await uploadedKey(ports, item);
  const note = [ports.lostPhotoNote(), item.payload.note].filter(Boolean).join(' ').slice(0, NOTE_LIMIT);
  const changes: Partial<ReadingItem> = photoKey
    ? { payload: { ...item.payload, photoKey } }
    : { payload: { ...item.payload, photoKey: null, source: 'manual', note }, hasPhoto: false };
  await store.update(item, changes);
  return { ...item, ...changes };
}

async function sendReading(ports: Ports, store: ItemStore, item: ReadingItem): Promise<SavedReading | null> {
  const create = (ready: ReadingItem): Promise<SavedReading | null> =>
    ports.call(createReading, { body: { ...ready.payload, ...identityOf(ports, ready) } });
  const ready = hasPhotoToUpload(item) ? await withPhotoSent(ports, store, item) : item;
  try {
    return await create(ready);
  } catch (error) {
    if (!hasCode(error, 'photo_missing')) throw error;
    return create(await withPhotoSent(ports, store, ready));
  }
}

async function sendConfirmation({ call }: Ports, id: string, value: number): Promise<SavedReading | null> {
  try {
    return await call(confirmReading, { params: { id }, body: { value } });
  } catch (error) {
    // An earlier try got through, or a manager has decided.
    if (hasCode(error, 'not_pending')) return null;
    throw error;
  }
}

async function sendCash(ports: Ports, item: CashItem, hasReceipt: () => boolean): Promise<void> {
  const queued = hasReceipt();
  try {
    await ports.call(takeCash, {
      body: { ...item.payload, ...identityOf(ports, item), ...(queued && { queued }) },
    });
  } catch (error) {
    // The refusal was so slow that the receipt has been given meanwhile, and so the cash must be recorded.
    if (!isRefusal(error) || queued || !hasReceipt()) throw error;
    await sendCash(ports, item, hasReceipt);
  }
}

/** Resolves once the server has the item, and marks it so. */
export async function sendItem(
  ports: Ports,
  store: ItemStore,
  item: SyncItem,
  hasReceipt: () => boolean,
): Promise<void> {
  if (item.kind === 'payment') {
    await sendCash(ports, item, hasReceipt);
    return store.update(item, { isSent: true });
  }
  const saved = item.confirms
    ? await sendConfirmation(ports, item.confirms, item.payload.value)
    : await sendReading(ports, store, item);
  const reviewReasons = saved?.state === 'confirmed' ? [] : (saved ?? item).reviewReasons;
  await store.update(item, { isSent: true, reviewReasons });
  await ports.files.remove(photoName(item));
}
