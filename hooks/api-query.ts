// A query's key is [path] or [path, params]. It refetches on focus, on reconnect, after every
// write, and on an interval while its screen is visible.
import { useIsFocused } from '@react-navigation/native';
import {
  useInfiniteQuery,
  useQuery,
  useQueryClient,
  type InfiniteData,
  type QueryClient,
  type QueryKey,
} from '@tanstack/react-query';
import { getApiError } from '@/lib/api/api-error';
import type { Page } from '@/shared/schemas/common';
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

type CachedList<Item> = InfiniteData<Page<Item>>;

function createQueryKey(path: string, params: object | undefined): QueryKey {
  return params ? [path, params] : [path];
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

function flattenPages<Item>(list: CachedList<Item>): Item[] {
  return list.pages.flatMap((page) => page.items);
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

/** Reads a paginated route. `data` holds the items of all loaded pages. */
export function useApiList<Item>(path: string, options: QueryOptions = {}): ApiList<Item> {
  const { api } = useSession();
  return useInfiniteQuery({
    ...useCommonOptions(path, options),
    queryFn: ({ pageParam }) =>
      api.get<Page<Item>>(path, { params: { ...options.params, cursor: pageParam } }),
    initialPageParam: null as string | null,
    getNextPageParam: (page) => page.nextCursor,
    select: flattenPages,
  });
}

/** The items of every cached list of `path`, without a request. */
export function useCachedListItems<Item>(path: string): Item[] {
  return useQueryClient()
    .getQueriesData<CachedList<Item>>({ queryKey: [path] })
    .flatMap(([, list]) => (list ? flattenPages(list) : []));
}

/** An item from any cached list of `path`, so that its detail screen renders at once. */
export function useCachedListItem<Item extends { id: string }>(
  path: string,
  id: string,
): Item | undefined {
  return useCachedListItems<Item>(path).find((item) => item.id === id);
}

/** Adds a new item to the start of the cached list of `path`, unless a refetch already has. */
export function prependCachedItem<Item extends { id: string }>(
  queryClient: QueryClient,
  path: string,
  item: Item,
  params?: object,
): void {
  queryClient.setQueryData<CachedList<Item>>(createQueryKey(path, params), (list) => {
    if (!list || flattenPages(list).some(({ id }) => id === item.id)) return list;
    const pages = list.pages.map((page, index) =>
      index === 0 ? { ...page, items: [item, ...page.items] } : page,
    );
    return { ...list, pages };
  });
}

/** Changes each cached page of `path`, so that a list shows a write before its refetch returns. */
export function updateCachedLists<Item>(
  queryClient: QueryClient,
  path: string,
  updateItems: (items: Item[]) => Item[],
): void {
  queryClient.setQueriesData<CachedList<Item>>(
    { queryKey: [path] },
    (list) =>
      list && {
        ...list,
        pages: list.pages.map((page) => ({ ...page, items: updateItems(page.items) })),
      },
  );
}
