import type { Utility } from '@core/api/accounts';
import type { RoundCustomer } from '@core/api/round';
import type { Day } from '@core/period';
import { useIsFocused } from 'expo-router';
import { useMemo, useState } from 'react';
import { useStore } from 'zustand';

import type { Loadable } from '@/components/ui';
import { ApiError } from '@/services/api-error';
import { roundStore, syncNow } from '@/services/round/device';
import { momentOf } from '@/services/round/moment';
import type { RoundState } from '@/services/round/state';
import type { SyncItem } from '@/services/round/sync-item';
import { type CustomerFilter, inNameOrder, searchCustomers } from '@/services/round/tasks';
import { now } from '@/services/server-store';

import { useSession } from './useSession';

const NOT_FOUND = new ApiError('not_found', 404);

export function useRoundState<Value>(select: (state: RoundState) => Value): Value {
  return useStore(roundStore, select);
}

/** Null until there is a copy. A list under another screen keeps what it had, so that it does not slow a save. */
export function useListedCustomers(): RoundState['customers'] | null {
  const isFocused = useIsFocused();
  const live = useRoundState(({ copy, customers }) => (isFocused && copy ? customers : null));
  const [listed, setListed] = useState(live);
  if (live && live !== listed) setListed(live);
  return live ?? listed;
}

/** With a copy on the phone a failed refresh is no error: `CopyAge` says how old the copy is. */
export function useFromCopy<Data>(data: Data | undefined): Loadable<Data> {
  const error = useRoundState(({ copy, isSyncing, failure }) => (copy || isSyncing ? null : failure));
  return { data, error, refetch: syncNow };
}

/** Searches the phone's copy, so it needs no signal. Balances count what is queued. */
export function useRoundCustomers(filter: CustomerFilter = {}): Loadable<RoundCustomer[]> {
  const { q, status, tariffId } = filter;
  const customers = useListedCustomers();
  const sorted = customers && inNameOrder(customers);
  const found = useMemo(
    () => sorted && searchCustomers(sorted, { q, status, tariffId }),
    [sorted, q, status, tariffId],
  );
  return useFromCopy(found ?? undefined);
}

export function useRoundCustomer(id: string): Loadable<RoundCustomer> {
  const data = useRoundState(({ customers }) => customers.get(id));
  const error = useRoundState(({ customers, copy, isSyncing, failure }) =>
    customers.has(id) || isSyncing ? null : (failure ?? (copy && NOT_FOUND)),
  );
  return { data, error, refetch: syncNow };
}

/** What the server does not have yet, oldest first. */
export function useWaitingItems(): SyncItem[] {
  return useRoundState(({ waiting }) => waiting);
}

export function useWaitingCount(): number {
  return useRoundState(({ waiting }) => waiting.length);
}

/** The utility's day by this phone. It is looked at again at each try to sync, so at least once a minute. */
export function useToday(): Day {
  return useRoundState(({ copy }) => (copy ? momentOf(now(), copy).day : now().toISOString().slice(0, 10)));
}

/** The terms that the phone bills by: the copy's, which are of the same moment as its customers. */
export function useTerms(): Utility {
  const { utility } = useSession();
  return useRoundState(({ copy }) => copy?.utility) ?? utility;
}
