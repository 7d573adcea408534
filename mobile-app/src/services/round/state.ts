import type { RoundCustomer } from '@core/api/round';

import type { Copy } from './copy';
import type { CashItem, SyncItem } from './sync-item';

/** What screens see of the round. */
export type RoundState = {
  isLoaded: boolean;
  copy: Copy | null;
  /** The copy's customers, with the queue counted. */
  customers: ReadonlyMap<string, RoundCustomer>;
  /** What this account may see and the server does not have yet, oldest first. */
  waiting: SyncItem[];
  /** The cash seen since the app opened, sent or not, so that a receipt on screen outlives its item. */
  cash: ReadonlyMap<string, CashItem>;
  unreadableCount: number;
  isSyncing: boolean;
  /** Why the last sync did not finish. */
  failure: unknown;
};

export const UNLOADED: RoundState = {
  isLoaded: false,
  copy: null,
  customers: new Map(),
  waiting: [],
  cash: new Map(),
  unreadableCount: 0,
  isSyncing: false,
  failure: null,
};
