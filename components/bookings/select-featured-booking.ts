import type { BookingPhase, TrackedBooking } from '@/lib/clock-queue/track-booking';
import { countMinutesBetween } from '@/shared/rules/time';

const SUMMARY_DISPLAY_MINUTES = 60;

/**
 * The booking on the navy card of a segment: the next one, or the latest running one, or else one
 * that was clocked out of recently. `bookings` has the current ones soonest first.
 */
export function selectFeaturedBooking(
  segment: BookingPhase,
  bookings: TrackedBooking[],
  now: Date,
): TrackedBooking | undefined {
  if (segment === 'past') return undefined;
  const segmentBookings = bookings.filter(({ phase }) => phase === segment);
  if (segment === 'upcoming') {
    return segmentBookings.find(({ shift }) => now < new Date(shift.endsAt));
  }
  return (
    segmentBookings.pop() ??
    bookings.find(
      ({ summary }) =>
        summary && countMinutesBetween(summary.clockOutAt, now) <= SUMMARY_DISPLAY_MINUTES,
    )
  );
}
