import { useQueryClient, type QueryClient } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import {
  trackBooking,
  type BookingPhase,
  type TrackedBooking,
} from '@/lib/clock-queue/track-booking';
import type { Booking, BookingListQuery } from '@/shared/schemas/bookings';
import type { CorrectionValues } from '@/shared/schemas/clock';
import type { ReasonBody } from '@/shared/schemas/common';
import type { DisputeReplyInput, TimeEntry } from '@/shared/schemas/time-entries';
import { useApiAction, type ApiAction } from './api-action';
import {
  prependCachedItem,
  updateCachedItem,
  useCachedListItem,
  useCachedListItems,
} from './api-cache';
import { useApiList, useApiQuery, type ApiList, type ApiQuery } from './api-query';
import { useClockQueue, useLocalClockEvents } from './clock-queue';

/** Shows a changed booking on every screen before the refetch returns. */
function updateCachedBooking(queryClient: QueryClient, booking: Booking): void {
  updateCachedItem(queryClient, '/bookings', booking);
  if (booking.endReason || booking.timeEntry?.clockOutAt) {
    prependCachedItem(queryClient, '/bookings', booking, { period: 'past' });
  }
}

/** Returns a function that puts a changed time entry in its cached booking. */
export function useCacheTimeEntry(): (timeEntry: TimeEntry) => void {
  const queryClient = useQueryClient();
  const bookings = useCachedListItems<Booking>('/bookings');
  return (timeEntry) => {
    const booking = bookings.find(({ id }) => id === timeEntry.bookingId);
    if (booking) updateCachedBooking(queryClient, { ...booking, timeEntry });
  };
}

/** The items include the effect of queued clock events, so a current one can be in any phase. */
export function useBookingList(period: BookingListQuery['period']): ApiList<TrackedBooking> {
  const list = useApiList<Booking>('/bookings', { params: { period } });
  const events = useLocalClockEvents();
  return { ...list, data: list.data?.map((booking) => trackBooking(booking, events)) };
}

/** Keeps the current bookings cached on every screen, so that a new one is there for offline use. */
export function useCurrentBookingsSync(): void {
  useApiList<Booking>('/bookings', { params: { period: 'current' }, isAlwaysSubscribed: true });
}

export function useBookingsByPhase(): Record<BookingPhase, ApiList<TrackedBooking>> {
  const current = useBookingList('current');
  const past = useBookingList('past');
  const pastIds = new Set(past.data?.map(({ id }) => id));
  // Until both lists are refetched, a booking that has just finished is in both.
  const bookings = [
    ...(current.data ?? []).filter(({ id }) => !pastIds.has(id)),
    ...(past.data ?? []),
  ];

  function selectPhase(
    list: ApiList<TrackedBooking>,
    phase: BookingPhase,
  ): ApiList<TrackedBooking> {
    const data = bookings.filter((booking) => booking.phase === phase);
    return list.data || data.length > 0 ? { ...list, data } : list;
  }

  return {
    upcoming: selectPhase(current, 'upcoming'),
    // Started bookings sort first, so later pages have none.
    in_progress: { ...selectPhase(current, 'in_progress'), hasNextPage: false },
    past: selectPhase(past, 'past'),
  };
}

export function useBooking(id: string): ApiQuery<TrackedBooking> {
  const placeholder = useCachedListItem<Booking>('/bookings', id);
  const query = useApiQuery(`/bookings/${id}`, { placeholder });
  const events = useLocalClockEvents();
  return { ...query, data: query.data && trackBooking(query.data, events) };
}

export function useCancelBooking(booking: Booking): ApiAction<void> {
  const { t } = useTranslation();
  const queryClient = useQueryClient();
  return useApiAction({
    request: (api) => api.post(`/shifts/${booking.shift.id}/cancel`),
    successMessage: t('bookings.cancel.done'),
    onSuccess: () =>
      updateCachedBooking(queryClient, { ...booking, endReason: 'candidate_cancelled' }),
  });
}

export function useRequestCancellation(bookingId: string): ApiAction<ReasonBody, Booking> {
  const { t } = useTranslation();
  const queryClient = useQueryClient();
  return useApiAction<ReasonBody, Booking>({
    request: (api, body) => api.post(`/bookings/${bookingId}/cancellation-request`, body),
    successMessage: t('bookings.request.done'),
    onSuccess: (booking) => updateCachedBooking(queryClient, booking),
  });
}

export function useCorrectTimes(booking: Booking): ApiAction<CorrectionValues, TimeEntry> {
  const { t } = useTranslation();
  const queryClient = useQueryClient();
  const queue = useClockQueue();
  return useApiAction<CorrectionValues, TimeEntry>({
    request: (api, values) => api.post(`/bookings/${booking.id}/correction`, values),
    successMessage: t('clock.correction.done'),
    onSuccess: (timeEntry) => {
      updateCachedBooking(queryClient, { ...booking, timeEntry });
      // The typed times replace the booking's refused events.
      for (const { eventId, bookingId, status } of queue.getEvents()) {
        if (bookingId === booking.id && status === 'refused') void queue.removeEvent(eventId);
      }
    },
  });
}

export function useReplyToDispute(timeEntryId: string): ApiAction<DisputeReplyInput, TimeEntry> {
  const { t } = useTranslation();
  return useApiAction<DisputeReplyInput, TimeEntry>({
    request: (api, input) => api.post(`/time-entries/${timeEntryId}/reply`, input),
    successMessage: t('timesheets.reply.success'),
    onSuccess: useCacheTimeEntry(),
  });
}
