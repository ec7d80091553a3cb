import { and, between, eq, inArray, isNull, lte } from 'drizzle-orm';
import { bookings } from '@/drizzle/schema/bookings';
import { shifts } from '@/drizzle/schema/shifts';
import { supportTickets } from '@/drizzle/schema/support';
import type { Context } from '@/server/core/context';
import type { TaskMap } from '@/server/core/task-queue';
import { markShiftCancelled } from '@/server/shifts/transitions';
import {
  AUTO_CLOSE_DELAY_MS,
  CANCELLATION_NOTICE_MS,
  NO_SHOW_DELAY_MS,
} from '@/shared/rules/deadlines';
import { HOUR_MS, addMilliseconds } from '@/shared/rules/time';
import { CLOCK_IN_OVERDUE, NO_CLOCK_IN, SHIFT_REMINDER } from './notifications';
import { notifyParticipants } from './notify-participants';
import { notifyDueBookings, processDueBookings } from './process-due-bookings';
import { releaseBooking } from './release-booking';

/** The reminder precedes the cancellation deadline by this duration. */
const REMINDER_LEAD_MS = 2 * HOUR_MS;

const isAwaitingClockIn = and(eq(shifts.status, 'filled'), isNull(bookings.endedAt));

function sendShiftReminders({ db, clock }: Context): Promise<void> {
  const now = clock.now();
  const earliestStart = addMilliseconds(now, CANCELLATION_NOTICE_MS);
  const latestStart = addMilliseconds(earliestStart, REMINDER_LEAD_MS);
  const isDue = and(isAwaitingClockIn, between(shifts.startsAt, earliestStart, latestStart));
  return notifyDueBookings(db, isDue, SHIFT_REMINDER, now);
}

function releaseUnansweredCancellations({ db, clock }: Context): Promise<void> {
  const now = clock.now();
  const requestedBookingIds = db
    .select({ id: supportTickets.bookingId })
    .from(supportTickets)
    .where(and(eq(supportTickets.status, 'open'), eq(supportTickets.type, 'late_cancellation')));
  const isDue = and(
    isAwaitingClockIn,
    lte(shifts.startsAt, now),
    inArray(bookings.id, requestedBookingIds),
  );
  return processDueBookings(db, isDue, (tx, locked) =>
    releaseBooking(tx, locked, 'late_cancellation', now),
  );
}

function cancelShiftsWithoutClockIn({ db, clock }: Context): Promise<void> {
  const now = clock.now();
  const cutoff = addMilliseconds(now, -AUTO_CLOSE_DELAY_MS);
  // The bound on startsAt is implied by the one on endsAt, but only startsAt is indexed.
  const isDue = and(isAwaitingClockIn, lte(shifts.startsAt, cutoff), lte(shifts.endsAt, cutoff));
  return processDueBookings(db, isDue, async (tx, locked) => {
    await markShiftCancelled(tx, locked.shift.id, 'no_clock_in', now);
    await notifyParticipants(tx, locked, NO_CLOCK_IN, now);
  });
}

function notifyOverdueClockIns({ db, clock }: Context): Promise<void> {
  const now = clock.now();
  const cutoff = addMilliseconds(now, -NO_SHOW_DELAY_MS);
  const isDue = and(isAwaitingClockIn, lte(shifts.startsAt, cutoff));
  return notifyDueBookings(db, isDue, CLOCK_IN_OVERDUE, now);
}

// Tasks that end bookings run first, so that an ended booking gets no overdue notification.
export const bookingTasks: TaskMap = {
  releaseUnansweredCancellations,
  cancelShiftsWithoutClockIn,
  notifyOverdueClockIns,
  sendShiftReminders,
};
