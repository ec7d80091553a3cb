import { and, desc, eq } from 'drizzle-orm';
import { bookings, type BookingRow } from '@/drizzle/schema/bookings';
import { candidateProfiles, type CandidateRow } from '@/drizzle/schema/profiles';
import { timeEntries, type TimeEntryRow } from '@/drizzle/schema/time-entries';
import { getSingleRow, type Transaction } from '@/server/core/database';
import { NotFoundError } from '@/server/core/errors';
import { lockShift } from '@/server/shifts/lock-shift';
import type { ShiftWithOffice } from '@/server/shifts/serialize-shift';
import { pickTerms } from './booked-terms';

/** A booking with its related rows, read under the locks of its shift and time entry. */
export interface LockedBooking extends ShiftWithOffice {
  booking: BookingRow;
  /** Null after the candidate's deletion. */
  candidate: CandidateRow | null;
  entry: TimeEntryRow | undefined;
}

export async function lockBooking(
  tx: Transaction,
  { id, shiftId }: Pick<BookingRow, 'id' | 'shiftId'>,
): Promise<LockedBooking> {
  const { shift, office } = await lockShift(tx, shiftId);
  const { booking, candidate } = await tx
    .select({ booking: bookings, candidate: candidateProfiles })
    .from(bookings)
    .leftJoin(candidateProfiles, eq(candidateProfiles.userId, bookings.candidateId))
    .where(eq(bookings.id, id))
    .then(getSingleRow);
  const [entry] = await tx
    .select()
    .from(timeEntries)
    .where(eq(timeEntries.bookingId, id))
    .for('no key update');
  return { shift: { ...shift, ...pickTerms(booking) }, office, booking, candidate, entry };
}

export async function lockOwnBooking(
  tx: Transaction,
  candidate: CandidateRow,
  bookingId: string,
): Promise<LockedBooking> {
  const [booking] = await tx
    .select()
    .from(bookings)
    .where(and(eq(bookings.id, bookingId), eq(bookings.candidateId, candidate.userId)));
  if (!booking) throw new NotFoundError('booking', bookingId);
  return lockBooking(tx, booking);
}

/** Locks the candidate's active booking of the shift, or else the one that ended last. */
export async function lockOwnBookingOfShift(
  tx: Transaction,
  candidate: CandidateRow,
  shiftId: string,
): Promise<LockedBooking> {
  const [booking] = await tx
    .select()
    .from(bookings)
    .where(and(eq(bookings.shiftId, shiftId), eq(bookings.candidateId, candidate.userId)))
    // Descending order puts null first.
    .orderBy(desc(bookings.endedAt))
    .limit(1);
  if (!booking) throw new NotFoundError('shift', shiftId);
  return lockBooking(tx, booking);
}
