import { Platform } from 'react-native';
import { createStore } from 'zustand';

type ServerState = {
  /** The web build talks to the server it came from. A phone build has null until it is told. */
  origin: string | null;
  demo: boolean;
  /** How far the server's clock is ahead of this device's. */
  clockLeadMs: number;
};

export const serverStore = createStore<ServerState>(() => ({
  origin: Platform.OS === 'web' ? window.location.origin : null,
  demo: false,
  clockLeadMs: 0,
}));

/** The time by the server's clock when it has been heard, since a phone's own is often wrong. */
export function now(): Date {
  return new Date(Date.now() + serverStore.getState().clockLeadMs);
}
