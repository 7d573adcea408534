import type { Endpoint, ResponseOf } from '@core/api/endpoint';
import type { Page } from '@core/api/fields';
import { keepPreviousData, useInfiniteQuery, useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useIsFocused } from 'expo-router';

import type { Pageable } from '@/components/ui/List';
import { type AnyInput, call, type CallArguments, type CallInput } from '@/services/api';

type QueryOptions<Data> = {
  enabled?: boolean;
  /** How often to ask again, or a function that decides from the latest answer. */
  pollMs?: number | ((data: Data | undefined) => number | false);
  /** Keeps the last answer on screen while one for a new input loads. */
  keepPrevious?: boolean;
};

function fetchAnswer<E extends Endpoint>(endpoint: E, input: AnyInput): Promise<ResponseOf<E>> {
  return call(endpoint, ...([input] as CallArguments<E>)) as Promise<ResponseOf<E>>;
}

/** Loads one answer, and loads it again when its screen comes back into view or something is saved. */
export function useApiQuery<E extends Endpoint>(
  endpoint: E,
  input: CallInput<E>,
  { enabled, pollMs, keepPrevious }: QueryOptions<ResponseOf<E>> = {},
): UseQueryResult<ResponseOf<E>> {
  return useQuery<ResponseOf<E>>({
    queryKey: [endpoint.method, endpoint.path, input],
    queryFn: ({ signal }) => fetchAnswer(endpoint, { ...input, signal }),
    enabled,
    subscribed: useIsFocused(),
    placeholderData: keepPrevious ? keepPreviousData : undefined,
    refetchInterval: ({ state }) => (typeof pollMs === 'function' ? pollMs(state.data) : pollMs),
  });
}

type ItemOf<E extends Endpoint> = ResponseOf<E> extends Page<infer Item> ? Item : never;

/** `firstPage` has whatever else the endpoint answers with, such as a total. */
export type PagedQuery<E extends Endpoint> = Pageable<ItemOf<E>> & { firstPage: ResponseOf<E> | undefined };

/** Loads a list a page at a time, for `List`. */
export function usePagedQuery<E extends Endpoint>(
  endpoint: E,
  input: CallInput<E>,
  { enabled, pollMs }: Omit<QueryOptions<ResponseOf<E>>, 'keepPrevious'> = {},
): PagedQuery<E> {
  const { data, error, refetch, hasNextPage, fetchNextPage } = useInfiniteQuery({
    queryKey: ['pages', endpoint.path, input],
    queryFn: ({ signal, pageParam }) =>
      fetchAnswer(endpoint, { ...input, signal, query: { ...(input as AnyInput).query, cursor: pageParam } }),
    initialPageParam: undefined as string | undefined,
    getNextPageParam: (page) => (page as Page<unknown>).next,
    enabled,
    subscribed: useIsFocused(),
    placeholderData: keepPreviousData,
    refetchInterval: ({ state }) => (typeof pollMs === 'function' ? pollMs(state.data?.pages[0]) : pollMs),
  });
  return {
    data: data?.pages.flatMap((page) => (page as Page<ItemOf<E>>).items),
    firstPage: data?.pages[0],
    error,
    refetch,
    hasMore: hasNextPage,
    loadMore: () => fetchNextPage({ cancelRefetch: false }),
  };
}
