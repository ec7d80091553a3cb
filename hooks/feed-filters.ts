import { useQuery, useQueryClient } from '@tanstack/react-query';
import { useServices } from '@/lib/device/services';
import type { FeedFilters } from '@/shared/schemas/feed';
import { FEED_PATH } from './feed';
import { useUser } from './user';

export const EMPTY_FEED_FILTERS: FeedFilters = { weekdays: [], minimumRate: '' };

export function hasActiveFilters({ weekdays, minimumRate }: FeedFilters): boolean {
  return weekdays.length > 0 || minimumRate !== '';
}

/** The user's filters, stored on the phone. They are undefined until the storage is read. */
export function useFeedFilters(): [FeedFilters | undefined, (filters: FeedFilters) => void] {
  const { storage } = useServices();
  const queryClient = useQueryClient();
  const storageKey = `feed-filters:${useUser().id}`;
  const { data: storedFilters } = useQuery({
    queryKey: [storageKey],
    queryFn: () =>
      storage.getItem(storageKey).then(
        (json) => (json ? (JSON.parse(json) as FeedFilters) : EMPTY_FEED_FILTERS),
        () => EMPTY_FEED_FILTERS,
      ),
    networkMode: 'always',
    staleTime: 'static',
  });

  function setFilters(filters: FeedFilters): void {
    // Each cached feed is persisted, so those of earlier filters would accumulate.
    queryClient.removeQueries({ queryKey: [FEED_PATH], type: 'inactive' });
    queryClient.setQueryData([storageKey], filters);
    void storage.setItem(storageKey, JSON.stringify(filters));
  }

  return [storedFilters, setFilters];
}
