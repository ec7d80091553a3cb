import { and, eq, isNull, lte, type SQL } from 'drizzle-orm';
import { bookings } from '@/drizzle/schema/bookings';
import { timeEntries } from '@/drizzle/schema/time-entries';
import { notifyParticipants } from '@/server/bookings/notify-participants';
import { notifyDueBookings, processDueBookings } from '@/server/bookings/process-due-bookings';
import type { Context } from '@/server/core/context';
import type { TaskMap } from '@/server/core/task-queue';
import { AUTO_CLOSE_DELAY_MS } from '@/shared/rules/deadlines';
import { MINUTE_MS, addMilliseconds } from '@/shared/rules/time';
import { CLOCK_OUT_OVERDUE, TIME_ENTRY_AUTO_CLOSED } from './notifications';
import { saveTimeEntry, type EntryChanges } from './save-time-entry';

const CLOCK_OUT_REMINDER_DELAY_MS = 30 * MINUTE_MS;

/** Entries without a clock-out, whose booked end is at or before `cutoff`. */
function buildOverdueCondition(cutoff: Date): SQL | undefined {
  // The bound on shiftStartsAt is implied by the one on endsAt, but only shiftStartsAt is indexed.
  return and(
    isNull(timeEntries.clockOutAt),
    lte(timeEntries.shiftStartsAt, cutoff),
    lte(bookings.endsAt, cutoff),
  );
}

function autoCloseTimeEntries({ db, clock }: Context): Promise<void> {
  const now = clock.now();
  const isDue = buildOverdueCondition(addMilliseconds(now, -AUTO_CLOSE_DELAY_MS));
  return processDueBookings(db, isDue, async (tx, locked) => {
    const { entry, shift } = locked;
    if (!entry) return;
    const changes: EntryChanges = {
      clockInAt: entry.clockInAt,
      clockOutAt: shift.endsAt,
      breakMinutes: entry.breakMinutes,
      flags: [...entry.flags, 'auto'],
    };
    await saveTimeEntry(tx, locked, changes, now);
    await notifyParticipants(tx, locked, TIME_ENTRY_AUTO_CLOSED, now);
  });
}

function notifyOverdueClockOuts({ db, clock }: Context): Promise<void> {
  const now = clock.now();
  const cutoff = addMilliseconds(now, -CLOCK_OUT_REMINDER_DELAY_MS);
  const isDue = and(buildOverdueCondition(cutoff), eq(timeEntries.status, 'open'));
  return notifyDueBookings(db, isDue, CLOCK_OUT_OVERDUE, now);
}

export const clockTasks: TaskMap = { autoCloseTimeEntries, notifyOverdueClockOuts };
