import type { Files, KeyStore } from './ports';
import { photoName, SyncItem } from './sync-item';

const PREFIX = 'sync-item:';

function parse(text: string): SyncItem | null {
  try {
    return SyncItem.parse(JSON.parse(text));
  } catch {
    return null;
  }
}

/** The queue on the device: one key an item, so that no write can harm another item or another tab's. */
export class ItemStore {
  private known = new Map<string, { text: string; item: SyncItem | null }>();
  private lastStep: Promise<unknown> = Promise.resolve();

  constructor(
    private readonly keys: KeyStore,
    private readonly files: Files,
  ) {}

  /** Every account's items, oldest first. */
  all(): SyncItem[] {
    return [...this.known.values()]
      .map(({ item }) => item)
      .filter((item) => item !== null)
      .sort((first, second) => first.order - second.order);
  }

  get(id: string): SyncItem | null {
    return this.known.get(PREFIX + id)?.item ?? null;
  }

  /** These are never removed: a newer release may have written them, and they may be cash. */
  unreadableCount(): number {
    return [...this.known.values()].filter(({ item }) => item === null).length;
  }

  load(): Promise<void> {
    return this.inTurn(async () => {
      const keys = (await this.keys.getAllKeys()).filter((key) => key.startsWith(PREFIX));
      const stored = await this.keys.multiGet(keys);
      const present = new Set(keys);
      for (const key of this.known.keys()) if (!present.has(key)) this.known.delete(key);
      for (const [key, text] of stored) this.note(key, text);
    });
  }

  /** Rejects if the device could not store it. */
  add(item: SyncItem): Promise<void> {
    return this.inTurn(async () => {
      const text = JSON.stringify(item);
      await this.keys.setItem(PREFIX + item.id, text);
      this.known.set(PREFIX + item.id, { text, item });
    });
  }

  /** On a full device the change is kept in memory only, so that the queue can still empty and make room. */
  update<Item extends SyncItem>({ id }: Item, changes: Partial<Item>): Promise<void> {
    return this.inTurn(async () => {
      const key = PREFIX + id;
      this.note(key, await this.keys.getItem(key));
      const before = this.known.get(key);
      if (!before?.item) return;
      const item = { ...before.item, ...changes };
      const text = JSON.stringify(item);
      const isStored = await this.keys.setItem(key, text).then(
        () => true,
        () => false,
      );
      this.known.set(key, { text: isStored ? text : before.text, item });
    });
  }

  remove(item: SyncItem): Promise<void> {
    return this.inTurn(async () => {
      await this.keys.removeItem(PREFIX + item.id);
      this.known.delete(PREFIX + item.id);
      if (item.kind === 'reading') await this.files.remove(photoName(item));
    });
  }

  private note(key: string, text: string | null): void {
    if (text === null) this.known.delete(key);
    else if (this.known.get(key)?.text !== text) this.known.set(key, { text, item: parse(text) });
  }

  /** A load that overlapped a write would forget it. */
  private inTurn(step: () => Promise<void>): Promise<void> {
    const done = this.lastStep.then(step);
    this.lastStep = done.catch(() => undefined);
    return done;
  }
}
