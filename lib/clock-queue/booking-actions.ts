import { applyOffsetOf, getLocalDate } from '@/shared/rules/calendar';
import { getCancellationMode } from '@/shared/rules/cancellation';
import type { TrackedBooking } from './track-booking';

/** True from the day on which clock-in opens, at the office, until the booking is past. */
export function hasClockAction({ phase, shift }: TrackedBooking, now: Date): boolean {
  const officeDate = getLocalDate(applyOffsetOf(shift.clockInOpensAt, now));
  return phase !== 'past' && officeDate >= getLocalDate(shift.clockInOpensAt);
}

export function isCancellable({ phase, shift }: TrackedBooking, now: Date): boolean {
  return phase === 'upcoming' && getCancellationMode(shift.startsAt, now) !== 'closed';
}
