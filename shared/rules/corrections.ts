import type { BookingEndReason, TimeEntryStatus } from '@/shared/enums';
import type { Booking } from '@/shared/schemas/bookings';
import type { Instant } from './time';

export function isFinalEntry({ status }: { status: TimeEntryStatus }): boolean {
  return status === 'approved' || status === 'resolved';
}

export function isEndedByPerson({ endReason }: { endReason: BookingEndReason | null }): boolean {
  return endReason !== null && endReason !== 'no_clock_in';
}

/** A change never overrides a person's decision: the entry becomes or stays disputed. */
export function isChangeDisputed(
  booking: { endReason: BookingEndReason | null },
  entry: { status: TimeEntryStatus } | null | undefined,
): boolean {
  return entry ? entry.status === 'disputed' || isFinalEntry(entry) : isEndedByPerson(booking);
}

/** Times can be corrected after the clock-out, and missed hours entered after the shift's end. */
export function hasCorrectionPeriodStarted(
  shift: { endsAt: Instant },
  entry: { clockOutAt: Instant | null } | null | undefined,
  now: Date,
): boolean {
  return Boolean(entry?.clockOutAt) || now >= new Date(shift.endsAt);
}

/** Whether the app offers Correct times, or Enter missed hours for a booking without an entry. */
export function canCorrectTimes(
  { shift, timeEntry, correctionDeadlineAt }: Booking,
  now: Date,
): boolean {
  if (now > new Date(correctionDeadlineAt) || timeEntry?.status === 'resolved') return false;
  return hasCorrectionPeriodStarted(shift, timeEntry, now);
}
