// Reads and writes cached responses, so that a screen shows data before its request returns.
import {
  useQueryClient,
  type InfiniteData,
  type QueryClient,
  type QueryKey,
} from '@tanstack/react-query';
import type { Page } from '@/shared/schemas/common';

type CachedList<Item> = InfiniteData<Page<Item>>;

export function createQueryKey(path: string, params: object | undefined): QueryKey {
  return params ? [path, params] : [path];
}

export function flattenPages<Item>(list: CachedList<Item>): Item[] {
  return list.pages.flatMap((page) => page.items);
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

export function removeCachedItem(queryClient: QueryClient, path: string, id: string): void {
  updateCachedLists<{ id: string }>(queryClient, path, (items) =>
    items.filter((item) => item.id !== id),
  );
}

/** Replaces `item` in the cached lists of `path`, and stores it as the response of `path/id`. */
export function updateCachedItem<Item extends { id: string }>(
  queryClient: QueryClient,
  path: string,
  item: Item,
): void {
  queryClient.setQueryData([`${path}/${item.id}`], item);
  updateCachedLists<Item>(queryClient, path, (items) =>
    items.map((cachedItem) => (cachedItem.id === item.id ? item : cachedItem)),
  );
}
