// The one write path of clock events, corrections and auto-close.
import { eq } from 'drizzle-orm';
import { bookings, type BookingRow } from '@/drizzle/schema/bookings';
import { shifts } from '@/drizzle/schema/shifts';
import { timeEntries, type TimeEntryRow } from '@/drizzle/schema/time-entries';
import type { LockedBooking } from '@/server/bookings/lock-booking';
import {
  notifyParticipants,
  type BookingNotification,
} from '@/server/bookings/notify-participants';
import { getSingleRow, type Transaction } from '@/server/core/database';
import { expireCancellationTicket } from '@/server/shifts/transitions';
import { calculateEntryTotals, copyOriginalTimes } from '@/server/timesheets/worked-times';
import { isChangeDisputed, isEndedByPerson, isFinalEntry } from '@/shared/rules/corrections';
import { TIME_ENTRY_CHANGED, TIME_ENTRY_ESCALATED, TIME_ENTRY_SUBMITTED } from './notifications';

/** The entry's times after the change, and the other columns that change. */
export type EntryChanges = Partial<TimeEntryRow> &
  Pick<TimeEntryRow, 'clockInAt' | 'clockOutAt' | 'breakMinutes' | 'flags'>;

type StatusColumns = Partial<TimeEntryRow> & Pick<TimeEntryRow, 'status'>;

function getStatusColumns(
  { booking, entry }: LockedBooking,
  changes: EntryChanges,
  now: Date,
): StatusColumns {
  if (!isChangeDisputed(booking, entry)) {
    return changes.clockOutAt ? { status: 'submitted', submittedAt: now } : { status: 'open' };
  }
  if (entry?.status === 'disputed') return { status: 'disputed' };
  const disputeCause = entry ? 'changed_after_approval' : 'booking_ended';
  return { status: 'disputed', disputedAt: now, disputeCause, isAutoApproved: false };
}

/** Keeps the earlier values of an entry that is corrected, or that changes after a review. */
function getOriginalColumns(
  entry: TimeEntryRow | undefined,
  changes: EntryChanges,
): Partial<TimeEntryRow> {
  if (!entry || entry.originalClockInAt) return {};
  const isReviewed = entry.disputeCause === 'office' || isFinalEntry(entry);
  if (!isReviewed && !changes.editReason) return {};
  return copyOriginalTimes(entry);
}

/** Moves the shift to the entry's stage. For a shift cancelled as no_clock_in, this reverses that. */
async function markShiftWorked(
  tx: Transaction,
  booking: BookingRow,
  entry: TimeEntryRow,
  now: Date,
): Promise<void> {
  if (booking.endedAt) {
    await tx
      .update(bookings)
      .set({ endedAt: null, endReason: null })
      .where(eq(bookings.id, booking.id));
  }
  await tx
    .update(shifts)
    .set({
      status: entry.clockOutAt ? 'completed' : 'in_progress',
      candidateId: booking.candidateId,
      cancelReason: null,
      cancelledAt: null,
    })
    .where(eq(shifts.id, booking.shiftId));
  await expireCancellationTicket(tx, booking.id, now);
}

function selectNotification(
  previousEntry: TimeEntryRow | undefined,
  { status }: TimeEntryRow,
): BookingNotification | undefined {
  const isStatusChanged = status !== previousEntry?.status;
  if (status === 'submitted') return isStatusChanged ? TIME_ENTRY_SUBMITTED : TIME_ENTRY_CHANGED;
  return status === 'disputed' && isStatusChanged ? TIME_ENTRY_ESCALATED : undefined;
}

/** Creates or updates the booking's entry, with its totals, status, shift and notifications. */
export async function saveTimeEntry(
  tx: Transaction,
  locked: LockedBooking,
  changes: EntryChanges,
  now: Date,
): Promise<TimeEntryRow> {
  const { booking, shift, entry: previousEntry } = locked;
  const { clockOutAt } = changes;
  const columns = {
    ...changes,
    ...(clockOutAt && calculateEntryTotals({ ...changes, clockOutAt }, shift.hourlyRateCents)),
    ...getOriginalColumns(previousEntry, changes),
    ...getStatusColumns(locked, changes, now),
    flags: [...new Set(changes.flags)],
    version: (previousEntry?.version ?? 0) + 1,
  };
  const entry = await tx
    .insert(timeEntries)
    .values({
      ...columns,
      bookingId: booking.id,
      shiftId: shift.id,
      candidateId: booking.candidateId,
      officeId: shift.officeId,
      shiftStartsAt: shift.startsAt,
    })
    .onConflictDoUpdate({ target: timeEntries.bookingId, set: columns })
    .returning()
    .then(getSingleRow);

  if (!isEndedByPerson(booking)) await markShiftWorked(tx, booking, entry, now);
  const notification = selectNotification(previousEntry, entry);
  if (notification) await notifyParticipants(tx, { ...locked, entry }, notification, now);
  return entry;
}
