import { useQueryClient } from '@tanstack/react-query';
import { useEffect, useEffectEvent } from 'react';
import { useTranslation } from 'react-i18next';
import { AppState } from 'react-native';
import type { LocalClockEvent } from '@/lib/clock-queue/clock-queue';
import { flushClockEventQueue } from '@/lib/clock-queue/flush-clock-queue';
import { useServices } from '@/lib/device/services';
import type { ClockEventBody } from '@/shared/schemas/clock';
import type { TimeEntry } from '@/shared/schemas/time-entries';
import { useCacheTimeEntry, useCurrentBookingsSync } from './bookings';
import { useClockQueue, useLocalClockEvents } from './clock-queue';
import { useFeedback } from './feedback';
import { useIsOnline } from './network';
import { useSession } from './session';

const RETRY_INTERVAL_MS = 15_000;

export function useUnsentClockEventCount(): number {
  return useLocalClockEvents().filter(({ status }) => status !== 'refused').length;
}

function createRequestBody(event: LocalClockEvent, now: Date): ClockEventBody {
  const { eventId, shiftId, type, occurredAt, position, reason } = event;
  // The server refuses a sentAt before occurredAt, which a clock set back after the tap would give.
  const sentAt = now < new Date(occurredAt) ? occurredAt : now.toISOString();
  return {
    eventId,
    shiftId,
    type,
    occurredAt,
    sentAt,
    lat: position?.lat,
    lng: position?.lng,
    reason,
  };
}

/**
 * Sends the candidate's queued events: at once, on reconnect, on a return to the foreground, and on
 * an interval. It also keeps the current bookings cached.
 */
export function useClockEventSync(): void {
  const { t } = useTranslation();
  const { showToast } = useFeedback();
  const { api } = useSession();
  const { clock } = useServices();
  const queryClient = useQueryClient();
  const queue = useClockQueue();
  const isOnline = useIsOnline();
  useCurrentBookingsSync();
  const cacheTimeEntry = useCacheTimeEntry();
  const hasQueuedEvents = useLocalClockEvents().some(({ status }) => status === 'queued');

  async function sendEvent(event: LocalClockEvent): Promise<void> {
    const body = createRequestBody(event, clock.now());
    const timeEntry = await api.post<TimeEntry>('/time-entries', body);
    // A response that was requested before this write would overwrite the cache update.
    await queryClient.cancelQueries({ queryKey: ['/bookings'] });
    cacheTimeEntry(timeEntry);
    void queryClient.invalidateQueries();
  }

  function reportRefusal([event]: LocalClockEvent[]): void {
    if (!event) return;
    const message = t(`clock.${event.type}.refused`, { time: event.occurredAt });
    showToast({ message, type: 'error' });
    void queryClient.invalidateQueries();
  }

  const flushQueue = useEffectEvent(
    () => void flushClockEventQueue(queue, sendEvent).then(reportRefusal),
  );

  useEffect(() => {
    if (!hasQueuedEvents) return;
    flushQueue();
    const timer = setInterval(() => flushQueue(), RETRY_INTERVAL_MS);
    const subscription = AppState.addEventListener('change', () => flushQueue());
    return () => {
      clearInterval(timer);
      subscription.remove();
    };
  }, [hasQueuedEvents, isOnline]);
}
