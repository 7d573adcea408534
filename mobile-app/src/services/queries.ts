import type { Endpoint } from '@core/api/endpoint';
import { focusManager, onlineManager, QueryClient } from '@tanstack/react-query';
import { addNetworkStateListener, getNetworkStateAsync, type NetworkState } from 'expo-network';
import { AppState } from 'react-native';

import { call, type CallArguments, type CallResult } from './api';

export const queryClient = new QueryClient({
  defaultOptions: {
    // With no signal a screen should say so at once and offer a retry, not wait behind a skeleton.
    queries: { networkMode: 'always', retry: false, refetchOnReconnect: true },
    mutations: { networkMode: 'always' },
  },
});

/** Reloads what is on screen now, and every other screen when it is next shown. */
export function refreshQueries(): void {
  void queryClient.invalidateQueries();
}

/** A call that changes something. A refusal refreshes too, since it often means the screen was out of date. */
export function mutate<E extends Endpoint>(endpoint: E, ...input: CallArguments<E>): Promise<CallResult<E>> {
  return call(endpoint, ...input).finally(refreshQueries);
}

/** Tells react-query when the network or the app comes back. Returns the way to stop. */
export function watchDevice(): () => void {
  const report = ({ isConnected }: NetworkState): void => onlineManager.setOnline(isConnected !== false);
  void getNetworkStateAsync().then(report);
  const subscriptions = [
    addNetworkStateListener(report),
    AppState.addEventListener('change', (state) => focusManager.setFocused(state === 'active')),
  ];
  return () => subscriptions.forEach((subscription) => subscription.remove());
}
