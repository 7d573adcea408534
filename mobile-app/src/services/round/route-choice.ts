import type { Period } from '@core/period';
import { createStore } from 'zustand';

import { stored } from '@/lib/stored';

const savedAddress = stored<string>('round-address');

/** The part of the round that is being walked. The address is remembered; the month is for this visit only. */
export const routeChoice = createStore<{ address: string; period: Period | null }>(() => ({
  address: '',
  period: null,
}));

void savedAddress.read().then(
  (address) => address && routeChoice.setState({ address }),
  () => undefined,
);

export function chooseAddress(address: string): void {
  routeChoice.setState({ address });
  // A full phone still filters; it only forgets the filter.
  savedAddress.write(address || null).catch(() => undefined);
}
