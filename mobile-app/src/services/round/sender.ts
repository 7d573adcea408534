import { ApiError } from '../api-error';
import type { ItemStore } from './item-store';
import type { Ports } from './ports';
import { hasPhotoToUpload, isRefusal, sendItem } from './send-item';
import type { SyncItem } from './sync-item';

/** After this many failures an item no longer keeps the others waiting. */
export const STUCK_AFTER_ATTEMPTS = 3;
const FIRST_ANSWER_WAIT_MS = 3000;

/** Someone who has just saved an item and is still looking at the form. */
type Watcher = { goOn: () => void; refuse: (error: ApiError) => void };

/** Sends the queue in order, and tells a form what became of the item that it has just saved. */
export class Sender {
  private readonly watchers = new Map<string, Watcher>();

  constructor(
    private readonly ports: Ports,
    private readonly store: ItemStore,
    private readonly onProgress: () => void,
  ) {}

  /**
   * Stores an item and gives the server a few seconds to answer. A refusal in that time rejects and takes the
   * item back, since nobody has a receipt yet. Once this resolves, the item is there to stay.
   */
  async submit(item: SyncItem, sync: () => Promise<void>): Promise<void> {
    const verdict = new Promise<void>((goOn, refuse) => this.watchers.set(item.id, { goOn, refuse }));
    const goOn = (): void => this.takeWatcher(item.id)?.goOn();
    await this.store.add(item).catch((error: unknown) => {
      goOn();
      throw error;
    });
    if (!this.ports.isOnline()) return goOn();
    const cancelWait = this.ports.after(FIRST_ANSWER_WAIT_MS, goOn);
    void sync().then(goOn);
    await verdict.finally(cancelWait);
  }

  isWatched({ id }: SyncItem): boolean {
    return this.watchers.has(id);
  }

  /** Tries each item once. Returns what kept some of them waiting, or null. */
  async sendAll(items: readonly SyncItem[], isStopped: () => boolean): Promise<unknown> {
    const stuckCustomers = new Set<string>();
    let arePhotosStuck = false;
    let failure: unknown = null;
    for (const { id } of items) {
      const item = this.store.get(id);
      if (isStopped()) break;
      if (!item || item.isSent || item.refusal) continue;
      const { customerId } = item.payload;
      // A customer's readings keep their order whatever happens. Cash waits for nothing that is stuck.
      if (
        item.kind === 'reading' &&
        (stuckCustomers.has(customerId) || (arePhotosStuck && hasPhotoToUpload(item)))
      ) {
        stuckCustomers.add(customerId);
        continue;
      }
      const error = await this.attempt(item);
      this.onProgress();
      if (error === null) continue;

      failure = error;
      const status = error instanceof ApiError ? error.status : 500;
      const isPhotoTooSlow = status === 0 && hasPhotoToUpload(this.store.get(id) ?? item);
      if (item.attempts + 1 < STUCK_AFTER_ATTEMPTS || !(status >= 500 || isPhotoTooSlow)) break;
      arePhotosStuck ||= isPhotoTooSlow;
      if (item.kind === 'reading') stuckCustomers.add(customerId);
    }
    return failure;
  }

  /** Null once the server has answered, with a yes or a no. */
  private async attempt(item: SyncItem): Promise<unknown> {
    const attempts = item.attempts + 1;
    try {
      await sendItem(this.ports, this.store, item, () => !this.isWatched(item));
      this.takeWatcher(item.id)?.goOn();
    } catch (error) {
      if (!isRefusal(error)) {
        await this.store.update(item, { attempts });
        return error;
      }
      const watcher = this.takeWatcher(item.id);
      if (watcher) await this.store.remove(item).finally(() => watcher.refuse(error));
      else await this.store.update(item, { attempts, refusal: { code: error.code, details: error.details } });
    }
    return null;
  }

  /** The answer and the end of the wait race each other, and only the first to get here is heard. */
  private takeWatcher(id: string): Watcher | undefined {
    const watcher = this.watchers.get(id);
    this.watchers.delete(id);
    return watcher;
  }
}
