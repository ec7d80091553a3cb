import { createAsyncStoragePersister } from '@tanstack/query-async-storage-persister';
import {
  QueryClient,
  matchQuery,
  type InfiniteData,
  type Query,
  type QueryKey,
} from '@tanstack/react-query';
import type { PersistQueryClientProviderProps } from '@tanstack/react-query-persist-client';
import type { KeyValueStorage } from '@/lib/device/storage';
import { DAY_MS } from '@/shared/rules/time';
import { getApiError } from './api-error';
import { redactCandidateData } from './redact-candidate-data';

/** The queries that are stored on the phone, for launch and offline use. A key matches as a prefix. */
const PERSISTED_QUERY_KEYS: QueryKey[] = [
  ['/me'],
  ['/me/badges'],
  ['/conversations/unread'],
  ['/shifts/feed'],
  ['/bookings'],
  ['/credentials'],
  ['/shifts/summary'],
  // The completed and cancelled lists are omitted: they are a history of candidates' pay and no-shows.
  ['/shifts', { status: 'open' }],
  ['/shifts', { status: 'filled,in_progress' }],
  ['/jobs', { status: 'open' }],
];

/** Increment when the response of a persisted path changes shape. Older caches are discarded. */
const CACHE_VERSION = '1';

export function createQueryClient(): QueryClient {
  const queryClient = new QueryClient({
    defaultOptions: {
      queries: {
        retry: (failureCount, error) => failureCount < 1 && getApiError(error).isRetryable,
      },
      // An offline write fails at once and offers Retry. It is never sent later without a tap.
      mutations: { networkMode: 'always' },
    },
  });
  for (const queryKey of PERSISTED_QUERY_KEYS) {
    queryClient.setQueryDefaults(queryKey, { gcTime: Infinity });
  }
  return queryClient;
}

/** A query keeps its data after a failed refetch, so the test is on data and not on status. */
function shouldDehydrateQuery(query: Query): boolean {
  return (
    query.state.data !== undefined &&
    PERSISTED_QUERY_KEYS.some((queryKey) => matchQuery({ queryKey }, query))
  );
}

/** Android cannot read a stored item over 2 MB, and a launch refetches every stored page in turn. */
function keepFirstPage(data: Partial<InfiniteData<unknown>>): unknown {
  if (!data.pages || !data.pageParams) return data;
  return { pages: data.pages.slice(0, 1), pageParams: data.pageParams.slice(0, 1) };
}

export function createPersistOptions(
  storage: KeyValueStorage,
): PersistQueryClientProviderProps['persistOptions'] {
  return {
    persister: createAsyncStoragePersister({
      storage,
      key: 'query-cache',
      throttleTime: 250,
      serialize: (cache) => JSON.stringify(cache, redactCandidateData),
    }),
    buster: CACHE_VERSION,
    maxAge: 90 * DAY_MS,
    dehydrateOptions: {
      shouldDehydrateQuery,
      // The default stores a paused mutation with its input, which for a revocation is a token.
      shouldDehydrateMutation: () => false,
      serializeData: keepFirstPage,
    },
  };
}
