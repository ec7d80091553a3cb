import { useQueryClient, type QueryClient } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import type { AcceptResult, FeedFilters, FeedShift, FeedShiftDetail } from '@/shared/schemas/feed';
import { useApiAction, type ApiAction } from './api-action';
import { removeCachedItem, useCachedListItem } from './api-cache';
import { useApiList, useApiQuery, type ApiList, type ApiQuery } from './api-query';
import { useFeedback } from './feedback';
import { useIsOnline } from './network';

export const FEED_PATH = '/shifts/feed';
const SKIPPED_PATH = '/shifts/skipped';

function updateCachedShift(queryClient: QueryClient, shift: FeedShiftDetail): void {
  queryClient.setQueryData([`/shifts/${shift.id}`], shift);
}

/** Sends no request while `filters` is undefined. */
export function useShiftFeed(filters: FeedFilters | undefined): ApiList<FeedShift> {
  return useApiList(FEED_PATH, {
    isEnabled: filters !== undefined,
    params: filters && {
      weekdays: filters.weekdays.join() || undefined,
      minimumRate: filters.minimumRate || undefined,
    },
  });
}

export function useSkippedShifts(): ApiList<FeedShift> {
  return useApiList(SKIPPED_PATH);
}

export function useFeedShift(shiftId: string): ApiQuery<FeedShiftDetail> {
  const feedShift = useCachedListItem<FeedShift>(FEED_PATH, shiftId);
  const skippedShift = useCachedListItem<FeedShift>(SKIPPED_PATH, shiftId);
  const cachedShift = feedShift ?? skippedShift;
  return useApiQuery<FeedShiftDetail>(`/shifts/${shiftId}`, {
    placeholder: cachedShift && {
      ...cachedShift,
      bookingId: null,
      isSkipped: feedShift === undefined,
      otherDates: [],
    },
  });
}

export function useAcceptShift(): ApiAction<FeedShift> {
  const { t } = useTranslation();
  const queryClient = useQueryClient();
  return useApiAction<FeedShift, FeedShiftDetail>({
    request: (api, { id, version }) =>
      api.post(`/shifts/${id}/accept`, { expectedVersion: version }),
    successMessage: t('feed.bookedToast'),
    onSuccess(shift) {
      removeCachedItem(queryClient, FEED_PATH, shift.id);
      updateCachedShift(queryClient, shift);
    },
  });
}

export function useAcceptPosting(
  postingId: string,
): ApiAction<FeedShift[], { items: AcceptResult[] }> {
  const queryClient = useQueryClient();
  return useApiAction<FeedShift[], { items: AcceptResult[] }>({
    request: (api, shifts) =>
      api.post(`/postings/${postingId}/accept`, {
        shifts: shifts.map(({ id, version }) => ({ id, expectedVersion: version })),
      }),
    onSuccess({ items }) {
      for (const { shiftId, error } of items) {
        if (!error) removeCachedItem(queryClient, FEED_PATH, shiftId);
      }
    },
  });
}

/** The action's input is the shift's id. */
export function useRestoreShift(): ApiAction<string> {
  const { t } = useTranslation();
  const queryClient = useQueryClient();
  return useApiAction<string, FeedShiftDetail>({
    request: (api, shiftId) => api.delete(`/shifts/${shiftId}/skip`),
    successMessage: t('feed.skipped.restored'),
    onSuccess(shift) {
      removeCachedItem(queryClient, SKIPPED_PATH, shift.id);
      updateCachedShift(queryClient, shift);
    },
  });
}

/** Removes a shift from the cached feed at once, and restores it if `sendRequest` fails. */
async function removeOptimistically<Result>(
  queryClient: QueryClient,
  shiftId: string,
  sendRequest: () => Promise<Result>,
): Promise<Result> {
  await queryClient.cancelQueries({ queryKey: [FEED_PATH] });
  const snapshots = queryClient.getQueriesData({ queryKey: [FEED_PATH] });
  removeCachedItem(queryClient, FEED_PATH, shiftId);
  try {
    return await sendRequest();
  } catch (error) {
    for (const [queryKey, snapshot] of snapshots) queryClient.setQueryData(queryKey, snapshot);
    throw error;
  }
}

/** The action's input is the shift's id. Its toast offers Undo. */
export function useSkipShift(): ApiAction<string> {
  const { t } = useTranslation();
  const { showToast } = useFeedback();
  const queryClient = useQueryClient();
  const isOnline = useIsOnline();
  const restoreShift = useRestoreShift();
  return useApiAction<string, FeedShiftDetail>({
    request(api, shiftId) {
      const sendRequest = (): Promise<FeedShiftDetail> => api.put(`/shifts/${shiftId}/skip`);
      return isOnline ? removeOptimistically(queryClient, shiftId, sendRequest) : sendRequest();
    },
    onSuccess(shift) {
      updateCachedShift(queryClient, shift);
      showToast({
        message: t('feed.skipped.toast'),
        type: 'info',
        action: { label: t('common.undo'), onPress: () => restoreShift.run(shift.id) },
      });
    },
  });
}
