import { createAsyncStoragePersister } from '@tanstack/query-async-storage-persister';
import { QueryClient, type InfiniteData, type Query } from '@tanstack/react-query';
import type { PersistQueryClientProviderProps } from '@tanstack/react-query-persist-client';
import type { KeyValueStorage } from '@/lib/device/storage';
import { DAY_MS } from '@/shared/rules/time';
import { getApiError } from './api-error';

/** The API paths whose responses are stored on the phone, for launch and for offline use. */
const PERSISTED_PATHS = ['/me', '/shifts/feed', '/bookings', '/credentials'];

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
  for (const path of PERSISTED_PATHS) queryClient.setQueryDefaults([path], { gcTime: Infinity });
  return queryClient;
}

/** A query keeps its data after a failed refetch, so the test is on data and not on status. */
function shouldDehydrateQuery({ queryKey, state }: Query): boolean {
  return state.data !== undefined && PERSISTED_PATHS.includes(String(queryKey[0]));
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
    persister: createAsyncStoragePersister({ storage, key: 'query-cache', throttleTime: 250 }),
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
