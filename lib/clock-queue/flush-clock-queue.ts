import { getApiError } from '@/lib/api/api-error';
import type { ErrorCode } from '@/shared/error-codes';
import type { ClockQueue, LocalClockEvent } from './clock-queue';

type SendEvent = (event: LocalClockEvent) => Promise<void>;

/** Refusals of the request that say nothing about the event. */
const TEMPORARY_ERROR_CODES: ErrorCode[] = ['unauthenticated', 'rate_limited'];

const flushingQueues = new WeakSet<ClockQueue>();

/** A refused event is skipped. A draft blocks later events, which keeps them in tap order. */
function findNextEvent(queue: ClockQueue): LocalClockEvent | undefined {
  const event = queue.getEvents().find(({ status }) => status !== 'refused');
  return event?.status === 'queued' ? event : undefined;
}

/**
 * Sends queued events in order, and stops at the first temporary failure.
 * Resolves to the events that the server refused, and never rejects.
 */
export async function flushClockEventQueue(
  queue: ClockQueue,
  sendEvent: SendEvent,
): Promise<LocalClockEvent[]> {
  if (flushingQueues.has(queue)) return [];
  flushingQueues.add(queue);

  const refusedEvents: LocalClockEvent[] = [];
  for (let event = findNextEvent(queue); event; event = findNextEvent(queue)) {
    try {
      await sendEvent(event);
      await queue.removeEvent(event.eventId);
    } catch (cause) {
      const { code, params, isRetryable } = getApiError(cause);
      const isTemporary = isRetryable || TEMPORARY_ERROR_CODES.includes(code);
      const status = isTemporary ? 'queued' : 'refused';
      await queue.updateEvent(event.eventId, { status, error: { code, params } });
      if (isTemporary) break;
      refusedEvents.push(event);
    }
  }
  flushingQueues.delete(queue);
  return refusedEvents;
}
