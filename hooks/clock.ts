import { randomUUID } from 'expo-crypto';
import { useTranslation } from 'react-i18next';
import type { LocalClockEvent } from '@/lib/clock-queue/clock-queue';
import type { TrackedBooking } from '@/lib/clock-queue/track-booking';
import { useServices } from '@/lib/device/services';
import type { ClockEventType } from '@/shared/enums';
import { applyOffsetOf } from '@/shared/rules/calendar';
import { getLocationFlags, isEarlyClockOut } from '@/shared/rules/clock';
import { calculateDistanceMeters } from '@/shared/rules/distance';
import { useClockQueue } from './clock-queue';
import { useFeedback } from './feedback';

function createDraft(booking: TrackedBooking, type: ClockEventType, now: Date): LocalClockEvent {
  const { id, shift, clockInAt } = booking;
  const { name, lat, lng, coordinatesConfirmed } = shift.office;
  return {
    eventId: randomUUID(),
    bookingId: id,
    shiftId: shift.id,
    office: { name, lat, lng, coordinatesConfirmed },
    type,
    occurredAt: applyOffsetOf(type === 'clock_in' ? shift.startsAt : shift.endsAt, now),
    status: 'draft',
    needsConfirmation: clockInAt !== undefined && isEarlyClockOut(clockInAt, shift.endsAt, now),
  };
}

/** Returns a function that releases a draft for sending. */
export function useQueueDraft(): (draft: LocalClockEvent) => Promise<void> {
  const { t } = useTranslation();
  const { showToast } = useFeedback();
  const queue = useClockQueue();
  return async ({ eventId, type, occurredAt, position, reason }) => {
    await queue.updateEvent(eventId, { status: 'queued', position, reason });
    const messageKey = position ? 'done' : 'doneWithoutLocation';
    showToast({ message: t(`clock.${type}.${messageKey}`, { time: occurredAt }), type: 'success' });
  };
}

/** Returns a function that adds the phone's position to a draft, and queues it unless it is off site. */
export function useLocateDraft(): (draft: LocalClockEvent) => Promise<void> {
  const { location } = useServices();
  const queue = useClockQueue();
  const queueDraft = useQueueDraft();
  return async (draft) => {
    if (draft.needsConfirmation)
      await queue.updateEvent(draft.eventId, { needsConfirmation: false });
    const result = await location.getCurrentLocation();
    if (result.status !== 'found') return queueDraft(draft);

    const distanceMeters = calculateDistanceMeters(draft.office, result.coordinates);
    const position = { ...result.coordinates, distanceMeters };
    const needsReason = getLocationFlags(distanceMeters).includes('off_site');
    if (needsReason) return queue.updateEvent(draft.eventId, { position });
    return queueDraft({ ...draft, position });
  };
}

/** Returns a function that asks for confirmation, then deletes a draft or a refused event. */
export function useDiscardClockEvent(event: LocalClockEvent): () => Promise<void> {
  const { t } = useTranslation();
  const { requestConfirmation } = useFeedback();
  const queue = useClockQueue();
  return async () => {
    const isConfirmed = await requestConfirmation({
      title: t(`clock.${event.type}.discard`),
      body: t('clock.discardBody', { time: event.occurredAt }),
      confirmLabel: t('common.discard.confirm'),
      cancelLabel: t('clock.keep'),
      isDestructive: true,
    });
    if (isConfirmed) await queue.removeEvent(event.eventId);
  };
}

/** Returns the handler of Clock in or Clock out. It stores the draft before it awaits anything. */
export function useRecordClockEvent(
  booking: TrackedBooking,
  type: ClockEventType,
): () => Promise<void> {
  const { clock } = useServices();
  const queue = useClockQueue();
  const locateDraft = useLocateDraft();
  return async () => {
    const isDoubleTap = queue
      .getEvents()
      .some(({ bookingId, status }) => bookingId === booking.id && status === 'draft');
    if (isDoubleTap) return;

    const draft = createDraft(booking, type, clock.now());
    await queue.addEvent(draft);
    if (!draft.needsConfirmation) await locateDraft(draft);
  };
}
