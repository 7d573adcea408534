import { listTariffs, type Tariff } from '@core/api/tariffs';

import type { Loadable } from '@/components/ui';

import { useApiQuery } from './useApiQuery';

/** All the utility's tariff categories, of which there are only ever a few. */
export function useTariffs(enabled = true): Loadable<Tariff[]> {
  const { data, error, refetch } = useApiQuery(listTariffs, { query: { limit: 500 } }, { enabled });
  return { data: data?.items, error, refetch };
}
