import { randomUUID } from 'expo-crypto';
import { useTranslation } from 'react-i18next';
import type { LocalClockEvent } from '@/lib/clock-queue/clock-queue';
import { useServices } from '@/lib/device/services';
import type { ClockEventType } from '@/shared/enums';
import { applyOffsetOf } from '@/shared/rules/calendar';
import { getLocationFlags } from '@/shared/rules/clock';
import { calculateDistanceMeters } from '@/shared/rules/distance';
import { countMinutesBetween } from '@/shared/rules/time';
import type { Booking } from '@/shared/schemas/bookings';
import { useClockQueue } from './clock-queue';
import { useFeedback } from './feedback';

/** A clock-out further than this from the shift's end is confirmed, since it cannot be undone. */
const EARLY_CLOCK_OUT_MINUTES = 60;

function createDraft({ id, shift }: Booking, type: ClockEventType, now: Date): LocalClockEvent {
  return {
    eventId: randomUUID(),
    bookingId: id,
    shiftId: shift.id,
    officeName: shift.office.name,
    coordinatesConfirmed: shift.office.coordinatesConfirmed,
    type,
    occurredAt: applyOffsetOf(type === 'clock_in' ? shift.startsAt : shift.endsAt, now),
    status: 'draft',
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

/** Returns the handler of Clock in or Clock out. An off-site tap stays a draft for OffSiteSheet. */
export function useRecordTap(booking: Booking, type: ClockEventType): () => Promise<void> {
  const { t } = useTranslation();
  const { clock, location } = useServices();
  const { requestConfirmation } = useFeedback();
  const queue = useClockQueue();
  const queueDraft = useQueueDraft();
  const { endsAt, office } = booking.shift;

  function confirmEarlyClockOut(): Promise<boolean> {
    return requestConfirmation({
      title: t('clock.earlyClockOut.title'),
      body: t('clock.earlyClockOut.body', { time: endsAt }),
      confirmLabel: t('clock.earlyClockOut.confirm'),
    });
  }

  async function readPosition(): Promise<LocalClockEvent['position']> {
    const result = await location.getCurrentLocation();
    if (result.status !== 'found') return undefined;
    const { lat, lng } = result.coordinates;
    return { lat, lng, distanceMeters: calculateDistanceMeters(office, { lat, lng }) };
  }

  return async () => {
    const isEarly = countMinutesBetween(clock.now(), endsAt) > EARLY_CLOCK_OUT_MINUTES;
    if (type === 'clock_out' && isEarly && !(await confirmEarlyClockOut())) return;

    const isDoubleTap = queue
      .getEvents()
      .some(({ bookingId, status }) => bookingId === booking.id && status === 'draft');
    if (isDoubleTap) return;

    const draft = createDraft(booking, type, clock.now());
    await queue.addEvent(draft);

    const position = await readPosition();
    const needsReason = getLocationFlags(position?.distanceMeters).includes('off_site');
    if (needsReason) await queue.updateEvent(draft.eventId, { position });
    else await queueDraft({ ...draft, position });
  };
}
