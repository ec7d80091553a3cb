// A query's key is [path] or [path, params]. It refetches on focus, on reconnect, after every
// write, and on an interval while its screen is visible.
import { useIsFocused } from '@react-navigation/native';
import { useInfiniteQuery, useQuery, type QueryKey } from '@tanstack/react-query';
import { useEffect } from 'react';
import { getApiError } from '@/lib/api/api-error';
import type { Page } from '@/shared/schemas/common';
import { createQueryKey, flattenPages } from './api-cache';
import { useSession } from './session';

const REFETCH_INTERVAL_MS = 30_000;

export interface ApiQuery<Data> {
  data: Data | undefined;
  error: Error | null;
  /** Epoch milliseconds. 0 while `data` is undefined or a placeholder. */
  dataUpdatedAt: number;
  refetch: () => Promise<unknown>;
}

export interface ApiList<Item> extends ApiQuery<Item[]> {
  hasNextPage: boolean;
  isFetchingNextPage: boolean;
  fetchNextPage: () => Promise<unknown>;
}

interface QueryOptions {
  params?: object;
  isEnabled?: boolean;
  /** Keeps the query refetching while another screen covers its own. */
  isAlwaysSubscribed?: boolean;
  refetchIntervalMs?: number;
}

function useCommonOptions(
  path: string,
  {
    params,
    isEnabled = true,
    isAlwaysSubscribed = false,
    refetchIntervalMs = REFETCH_INTERVAL_MS,
  }: QueryOptions,
): {
  queryKey: QueryKey;
  enabled: boolean;
  subscribed: boolean;
  refetchInterval: number;
} {
  return {
    queryKey: createQueryKey(path, params),
    enabled: isEnabled,
    subscribed: useIsFocused() || isAlwaysSubscribed,
    refetchInterval: refetchIntervalMs,
  };
}

/** `placeholder` is shown until the response arrives, usually an item from useCachedListItem. */
export function useApiQuery<Data>(
  path: string,
  options: QueryOptions & { placeholder?: Data } = {},
): ApiQuery<Data> {
  const { api } = useSession();
  const { data, error, dataUpdatedAt, refetch } = useQuery({
    ...useCommonOptions(path, options),
    queryFn: () => api.get<Data>(path, { params: options.params }),
  });
  const isNotFound = error !== null && getApiError(error).code === 'not_found';
  return {
    data: isNotFound ? undefined : (data ?? options.placeholder),
    error,
    dataUpdatedAt,
    refetch,
  };
}

/**
 * Reads a paginated route. `data` holds the items of all loaded pages. `shouldLoadAllPages` requests
 * each page after the previous one, until the last page or an error.
 */
export function useApiList<Item>(
  path: string,
  options: QueryOptions & { shouldLoadAllPages?: boolean } = {},
): ApiList<Item> {
  const { api } = useSession();
  const list = useInfiniteQuery({
    ...useCommonOptions(path, options),
    queryFn: ({ pageParam }) =>
      api.get<Page<Item>>(path, { params: { ...options.params, cursor: pageParam } }),
    initialPageParam: null as string | null,
    getNextPageParam: (page) => page.nextCursor,
    select: flattenPages<Item>,
  });

  useEffect(() => {
    if (!options.shouldLoadAllPages) return;
    if (list.hasNextPage && list.fetchStatus === 'idle' && !list.error) void list.fetchNextPage();
  }, [options.shouldLoadAllPages, list]);

  return list;
}
