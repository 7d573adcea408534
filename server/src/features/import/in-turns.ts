import { setImmediate } from 'node:timers/promises';

/** Hands out a long list a slice at a time, and lets other requests be served in between. */
export async function* inTurns<Item>(items: readonly Item[], size = 1000): AsyncGenerator<Item[]> {
  for (let start = 0; start < items.length; start += size) {
    if (start > 0) await setImmediate();
    yield items.slice(start, start + size);
  }
}
