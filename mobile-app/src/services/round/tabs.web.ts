import type { Tabs } from './ports';

const channel = new BroadcastChannel('round');

export const tabs: Tabs = {
  // Locks need HTTPS or loopback. Without one, two tabs may send the same item, which the server saves once.
  exclusively: async (work) => (isSecureContext ? await navigator.locks.request('round-sync', work) : work()),
  announceChange: () => channel.postMessage(null),
  onChange(listener) {
    channel.addEventListener('message', listener);
    return () => channel.removeEventListener('message', listener);
  },
};
