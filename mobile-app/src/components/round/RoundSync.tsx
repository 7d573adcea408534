import { useQuery } from '@tanstack/react-query';

import { useSession } from '@/hooks/useSession';
import { syncNow } from '@/services/round/device';

/** As a query, the round syncs on opening the app, on reconnecting, on coming back to it and after every save. */
export function RoundSync(): null {
  const { user } = useSession();
  useQuery({ queryKey: ['round', user], queryFn: () => syncNow().then(() => null), notifyOnChangeProps: [] });
  return null;
}
