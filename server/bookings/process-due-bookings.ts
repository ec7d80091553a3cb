import { and, eq, sql, type SQL } from 'drizzle-orm';
import { bookings, type BookingRow } from '@/drizzle/schema/bookings';
import { notifications } from '@/drizzle/schema/notifications';
import { shifts } from '@/drizzle/schema/shifts';
import { timeEntries } from '@/drizzle/schema/time-entries';
import type { Database, Queryable, Transaction } from '@/server/core/database';
import { lockBooking, type LockedBooking } from './lock-booking';
import { notifyParticipants, type BookingNotification } from './notify-participants';

function selectBookingIds(
  db: Queryable,
  condition: SQL | undefined,
): Promise<Pick<BookingRow, 'id' | 'shiftId'>[]> {
  return db
    .select({ id: bookings.id, shiftId: bookings.shiftId })
    .from(bookings)
    .innerJoin(shifts, eq(shifts.id, bookings.shiftId))
    .leftJoin(timeEntries, eq(timeEntries.bookingId, bookings.id))
    .where(condition);
}

/**
 * Processes each booking that meets `condition` (on bookings, shifts and time entries) in its own
 * transaction. The condition is evaluated again under the lock, because a request or another
 * instance may have changed the booking since the first query.
 */
export async function processDueBookings(
  db: Database,
  condition: SQL | undefined,
  processBooking: (tx: Transaction, locked: LockedBooking) => Promise<void>,
): Promise<void> {
  for (const booking of await selectBookingIds(db, condition)) {
    await db.transaction(async (tx) => {
      const locked = await lockBooking(tx, booking);
      const matches = await selectBookingIds(tx, and(eq(bookings.id, booking.id), condition));
      if (matches.length > 0) await processBooking(tx, locked);
    });
  }
}

/** Sends a once-per-booking notification for each booking that meets `condition`. */
export function notifyDueBookings(
  db: Database,
  condition: SQL | undefined,
  notification: BookingNotification,
  now: Date,
): Promise<void> {
  const isNotNotified = sql`NOT EXISTS (
    SELECT FROM ${notifications}
    WHERE ${notifications.deduplicationKey} = ${notification.type}::text || ':' || ${bookings.id}
  )`;
  return processDueBookings(db, and(condition, isNotNotified), (tx, locked) =>
    notifyParticipants(tx, locked, notification, now),
  );
}
