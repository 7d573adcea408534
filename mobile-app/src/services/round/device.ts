import type { Endpoint } from '@core/api/endpoint';
import type { RoundCustomer } from '@core/api/round';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { onlineManager } from '@tanstack/react-query';
import { t } from 'i18next';
import { createStore } from 'zustand';

import { type AnyInput, call } from '../api';
import { refreshQueries } from '../queries';
import { now } from '../server-store';
import { sessionStore } from '../session-store';
import type { Visit } from './drafts';
import { files } from './files';
import { momentOf } from './moment';
import type { Account, Ports } from './ports';
import { Round } from './round';
import { type RoundState, UNLOADED } from './state';
import { tabs } from './tabs';

/** The signed-in account's round. Screens read it through the hooks in `useRound`. */
export const roundStore = createStore<RoundState>(() => UNLOADED);

let open: { round: Round; identity: string } | null = null;

function after(delayMs: number, work: () => void): () => void {
  const timer = setTimeout(work, delayMs);
  return () => clearTimeout(timer);
}

function portsOf(account: Account, token: string): Ports {
  // Tied to this session's token, so that nothing in flight is ever sent as whoever signs in next.
  const callAsOwner = (endpoint: Endpoint, input?: AnyInput): Promise<unknown> =>
    call(endpoint, { ...input, token });
  return {
    account,
    keys: AsyncStorage,
    files,
    tabs,
    call: callAsOwner as Ports['call'],
    isOnline: () => onlineManager.isOnline(),
    after,
    lostPhotoNote: () => t('round.lostPhotoNote'),
    onSent: refreshQueries,
  };
}

function followSession(): void {
  const { token, me } = sessionStore.getState();
  const account: Account | null = me?.utility
    ? {
        userId: me.user.id,
        utilityId: me.utility.id,
        name: me.user.name,
        isManager: me.user.role === 'manager',
      }
    : null;
  const identity = JSON.stringify([token, account]);
  if (open?.identity === identity) return;
  if (token && account) {
    open?.round.stop();
    open = { round: new Round(portsOf(account, token), roundStore.setState), identity };
  } else {
    void open?.round.close();
    open = null;
    roundStore.setState(UNLOADED);
  }
}

sessionStore.subscribe(followSession);
followSession();

export function currentRound(): Round {
  if (!open) throw new Error('There is no round without a signed-in account');
  return open.round;
}

/** A customer, here and now. */
export function visitTo(customer: RoundCustomer): Visit {
  const { copy } = roundStore.getState();
  if (!copy) throw new Error('A customer came from a round that is not on this device');
  return { customer, terms: copy.utility, moment: momentOf(now(), copy) };
}

/** Sends what waits and refreshes the copy. It never rejects. */
export async function syncNow(): Promise<void> {
  await open?.round.sync();
}

/** For after the server has deleted this account or closed its utility, before signing out. */
export async function forgetOnDevice(whose: 'account' | 'utility'): Promise<void> {
  await open?.round.forget(whose);
}
