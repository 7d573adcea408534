import type { Refreshed } from './copy';
import type { ItemStore } from './item-store';
import { type Files, removeFiles } from './ports';
import { photoName, photoPrefix } from './sync-item';

/**
 * Repeats the server's erasures in every account's queue. An erased customer's readings go, with their notes and
 * photos, and their cash stays. One who still takes water loses only the photos taken before the erasure.
 */
export async function followErasures(
  store: ItemStore,
  files: Files,
  { copy, erasedIds }: Refreshed,
): Promise<void> {
  for (const item of store.all()) {
    if (item.kind !== 'reading') continue;
    const { customerId, takenAt } = item.payload;
    const wipedAt = copy.customers.get(customerId)?.wipedAt;
    if (erasedIds.has(customerId)) await store.remove(item);
    else if (wipedAt && takenAt <= wipedAt) await files.remove(photoName(item));
  }
  // A photo can outlive its item, if the app was closed between storing the two.
  const prefixes = [...erasedIds].map(photoPrefix);
  if (prefixes.length > 0)
    await removeFiles(files, (name) => prefixes.some((prefix) => name.startsWith(prefix)));
}
