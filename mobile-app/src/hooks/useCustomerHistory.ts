import type { ResponseOf } from '@core/api/endpoint';
import { getCustomerHistory } from '@core/api/history';
import type { UseQueryResult } from '@tanstack/react-query';

import { useApiQuery } from './useApiQuery';

export type CustomerHistory = ResponseOf<typeof getCustomerHistory>;

/** Loads nothing while there is no id. */
export function useCustomerHistory(id: string | undefined): UseQueryResult<CustomerHistory> {
  return useApiQuery(getCustomerHistory, { params: { id: id ?? '' } }, { enabled: id !== undefined });
}
