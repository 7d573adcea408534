import { useQuery } from '@tanstack/react-query';

import { syncNow } from '@/services/round/device';

/** As a query, the round syncs on opening the app, on reconnecting, on coming back to it and after every save. */
export function RoundSync(): null {
  useQuery({ queryKey: ['round'], queryFn: () => syncNow().then(() => null), notifyOnChangeProps: [] });
  return null;
}
