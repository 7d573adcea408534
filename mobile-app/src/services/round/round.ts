import { ApiError } from '../api-error';
import { StorageError } from '../storage-error';
import type { UploadFile } from '../upload-part';
import { type Copy, fetchCopy, readCopy, removeCopy, writeCopy } from './copy';
import { followErasures } from './erasures';
import { ItemStore } from './item-store';
import type { Ports } from './ports';
import { Sender } from './sender';
import { type RoundState, UNLOADED } from './state';
import { type CashItem, type Draft, ITEM_VERSION, periodOfItem, photoName } from './sync-item';
import { type ReadingItem, SyncItem } from './sync-item';
import { type Counted, withQueue } from './with-queue';

const FIRST_RETRY_MS = 2000;
const LONGEST_PAUSE_MS = 60_000;

/** One signed-in account's round on this device: its copy of the customers, and its queue. */
export class Round {
  state = UNLOADED;
  readonly loaded: Promise<void>;
  private readonly store: ItemStore;
  private readonly sender: Sender;
  private copy: Copy | null = null;
  private counted: Counted | null = null;
  private lastSync: Promise<void>;
  private nextSync: Promise<void> | null = null;
  private failuresInRow = 0;
  private isStopped = false;
  private isClosed = false;
  private cancelTimer?: () => void;
  private readonly stopListening: () => void;

  constructor(
    private readonly ports: Ports,
    private readonly onChange: (state: RoundState) => void,
  ) {
    this.store = new ItemStore(ports.keys, ports.files);
    this.sender = new Sender(ports, this.store, () => this.publish());
    this.lastSync = this.loaded = this.load();
    this.stopListening = ports.tabs.onChange(() => void this.load());
  }

  /** Sends what waits and then refreshes the copy. It never rejects: `state.failure` tells. */
  sync(): Promise<void> {
    this.nextSync ??= this.lastSync.then(() =>
      this.ports.tabs.exclusively(() => {
        this.nextSync = null;
        return this.syncOnce();
      }),
    );
    return (this.lastSync = this.nextSync);
  }

  /** Resolves with the reading as it then stands. It takes the place of a refused one for the same month. */
  async saveReading(draft: Draft<ReadingItem>, photo: UploadFile | null): Promise<ReadingItem> {
    const replaced = this.state.waiting.filter(
      (item) =>
        item.kind === 'reading' &&
        item.refusal &&
        item.payload.customerId === draft.payload.customerId &&
        periodOfItem(item) === periodOfItem(draft),
    );
    const saved = await this.save(draft, photo);
    for (const item of replaced) await this.discard(item as ReadingItem);
    return saved as ReadingItem;
  }

  /** A receipt may be shown once this resolves, and not before. */
  async saveCash(draft: Draft<CashItem>): Promise<void> {
    await this.save(draft, null);
  }

  /** Tries a refused item again, with whatever was mended. */
  async resend<Item extends SyncItem>(item: Item, changes: Partial<Item> = {}): Promise<void> {
    await this.store.update(item, { ...changes, refusal: null });
    this.announce();
    await this.sync();
  }

  /** For a photo that the signal will not carry. Its reading then goes as one whose photo was lost. */
  async dropPhoto(item: ReadingItem): Promise<void> {
    await this.ports.files.remove(photoName(item));
    await this.sync();
  }

  async discard({ id }: ReadingItem): Promise<void> {
    const item = this.store.get(id);
    if (item?.kind === 'reading' && item.refusal) await this.store.remove(item);
    this.announce();
  }

  stop(): void {
    this.isStopped = true;
    this.cancelTimer?.();
    this.stopListening();
  }

  /** Residents' details leave the device with the session. The queue stays for its owner. */
  close(): Promise<void> {
    this.stop();
    this.isClosed = true;
    return removeCopy(this.ports.files);
  }

  /** After a deletion. A deleted account's unsent items stay for a manager, without the name. */
  async forget(whose: 'account' | 'utility'): Promise<void> {
    await this.close();
    for (const item of this.utilityItems()) {
      if (whose === 'utility') await this.store.remove(item);
      else if (item.ownerId === this.ports.account.userId) await this.store.update(item, { ownerName: '' });
    }
  }

  private async save(
    draft: Draft<ReadingItem> | Draft<CashItem>,
    photo: UploadFile | null,
  ): Promise<SyncItem> {
    await this.loaded;
    const { userId, utilityId, name } = this.ports.account;
    const order = (this.store.all().at(-1)?.order ?? 0) + 1;
    const envelope = { version: ITEM_VERSION, utilityId, ownerId: userId, ownerName: name, order };
    // Parsed now, since an item that could not be read back would never be sent.
    const item = SyncItem.parse({ ...draft, ...envelope, attempts: 0, refusal: null, isSent: false });
    try {
      if (photo) await this.ports.files.keepPhoto(photoName(item), photo);
      await this.sender.submit(item, () => this.sync());
    } catch (error) {
      if (error instanceof ApiError) throw error;
      await this.ports.files.remove(photoName(item)).catch(() => undefined);
      throw new StorageError('not stored', { cause: error });
    } finally {
      this.announce();
    }
    return this.store.get(item.id) ?? item;
  }

  private async syncOnce(): Promise<void> {
    if (this.isStopped) return;
    this.cancelTimer?.();
    let failure: unknown = new ApiError('unreachable', 0);
    if (this.ports.isOnline()) {
      this.publish({ isSyncing: true });
      failure = await this.exchange().catch((error: unknown) => error);
    }
    this.finishSync(failure);
  }

  private finishSync(failure: unknown): void {
    if (this.isStopped) return;
    this.publish({ isSyncing: false, failure });
    this.failuresInRow = failure ? this.failuresInRow + 1 : 0;
    const backoffMs = failure ? FIRST_RETRY_MS * 2 ** (this.failuresInRow - 1) : Infinity;
    this.cancelTimer = this.ports.after(Math.min(backoffMs, LONGEST_PAUSE_MS), () => void this.sync());
  }

  private async exchange(): Promise<unknown> {
    await this.store.load();
    const unsent = this.visibleItems().filter((item) => !item.isSent);
    // A photo that has waited may have been erased meanwhile, and must not be sent before that is known.
    const hasOldPhotos = unsent.some(
      (item) => item.kind === 'reading' && item.hasPhoto && !item.refusal && !this.sender.isWatched(item),
    );
    if (hasOldPhotos) await this.refresh().catch(() => undefined);
    const failure = await this.sender.sendAll(unsent, () => this.isStopped);
    if (unsent.some(({ id }) => this.store.get(id)?.isSent)) this.ports.onSent();
    await this.refresh();
    return failure;
  }

  private async refresh(): Promise<void> {
    const { files, account, tabs, call } = this.ports;
    // Changes are fetched against what is stored, which another tab may have moved on.
    const stored = await readCopy(files, account.utilityId, this.copy);
    const sent = this.utilityItems().filter((item) => item.isSent);
    const refreshed = await fetchCopy(call, stored);
    if (this.isStopped) return;
    this.copy = refreshed.copy;
    await followErasures(this.store, files, refreshed);
    try {
      await writeCopy(files, refreshed);
    } catch (error) {
      // What is stored may still have the details of someone who has just been erased.
      if (refreshed.erasedIds.size > 0) await removeCopy(files);
      throw new StorageError('copy not stored', { cause: error });
    } finally {
      if (this.isClosed) await removeCopy(files);
    }
    for (const item of sent) await this.store.remove(item);
    tabs.announceChange();
  }

  /** Items are read first: one that has left the queue is in the copy by then, so it is never missed in both. */
  private async load(): Promise<void> {
    try {
      await this.store.load();
      this.copy = (await readCopy(this.ports.files, this.ports.account.utilityId, this.copy)) ?? this.copy;
      this.publish({ isLoaded: true });
    } catch (error) {
      this.publish({ isLoaded: true, failure: new StorageError('not loaded', { cause: error }) });
    }
  }

  private utilityItems(): SyncItem[] {
    return this.store.all().filter((item) => item.utilityId === this.ports.account.utilityId);
  }

  private visibleItems(): SyncItem[] {
    const { userId, isManager } = this.ports.account;
    return this.utilityItems().filter((item) => isManager || item.ownerId === userId);
  }

  private announce(): void {
    this.publish();
    this.ports.tabs.announceChange();
  }

  private publish(changes: Partial<RoundState> = {}): void {
    if (this.isStopped) return;
    const { copy, state } = this;
    const items = this.visibleItems();
    this.counted = copy && withQueue(copy, items, this.counted);
    const cash = new Map(state.cash);
    for (const item of items) if (item.kind === 'payment') cash.set(item.id, item);
    this.state = {
      ...state,
      ...changes,
      copy,
      customers: this.counted?.customers ?? UNLOADED.customers,
      waiting: items.filter((item) => !item.isSent),
      cash,
      unreadableCount: this.store.unreadableCount(),
    };
    this.onChange(this.state);
  }
}
