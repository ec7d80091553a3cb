// State changes that several features share. The caller holds the shift's lock and notifies users.
import { randomUUID } from 'node:crypto';
import { and, eq, isNull } from 'drizzle-orm';
import { bookings, type BookingRow } from '@/drizzle/schema/bookings';
import { shifts, type ShiftRow } from '@/drizzle/schema/shifts';
import { supportTickets } from '@/drizzle/schema/support';
import { getSingleRow, type Transaction } from '@/server/core/database';
import { enqueueTask } from '@/server/core/task-queue';
import type { BookingEndReason, CancelReason } from '@/shared/enums';

interface TransitionResult {
  shift: ShiftRow;
  /** Undefined when the shift had no holder. */
  endedBooking: BookingRow | undefined;
}

const END_REASON_BY_CANCEL_REASON: Record<CancelReason, BookingEndReason | null> = {
  office: 'office_cancelled',
  no_show: 'no_show',
  no_clock_in: 'no_clock_in',
  unfilled: null,
};

/** The columns that end a shift's offer, and make createMatchAlerts alert it again. */
export function createFanOutColumns(): Partial<ShiftRow> {
  return {
    offeredToId: null,
    privateUntil: null,
    fanOutId: randomUUID(),
    alertedAt: null,
    alertedCount: 0,
  };
}

/** Closes the booking's unanswered late-cancellation ticket, if it has one. */
export async function expireCancellationTicket(
  tx: Transaction,
  bookingId: string,
  now: Date,
): Promise<void> {
  await tx
    .update(supportTickets)
    .set({ status: 'expired', closedAt: now })
    .where(and(eq(supportTickets.bookingId, bookingId), eq(supportTickets.status, 'open')));
}

async function endActiveBooking(
  tx: Transaction,
  shiftId: string,
  endReason: BookingEndReason,
  now: Date,
): Promise<BookingRow | undefined> {
  const [booking] = await tx
    .update(bookings)
    .set({ endedAt: now, endReason })
    .where(and(eq(bookings.shiftId, shiftId), isNull(bookings.endedAt)))
    .returning();
  if (booking) await expireCancellationTicket(tx, booking.id, now);
  return booking;
}

/** Cancels an open or filled shift, and ends its booking. */
export async function markShiftCancelled(
  tx: Transaction,
  shiftId: string,
  cancelReason: CancelReason,
  now: Date,
): Promise<TransitionResult> {
  const endReason = END_REASON_BY_CANCEL_REASON[cancelReason];
  const endedBooking = endReason ? await endActiveBooking(tx, shiftId, endReason, now) : undefined;
  const shift = await tx
    .update(shifts)
    .set({
      status: 'cancelled',
      cancelReason,
      cancelledAt: now,
      candidateId: null,
      offeredToId: null,
    })
    .where(eq(shifts.id, shiftId))
    .returning()
    .then(getSingleRow);
  return { shift, endedBooking };
}

/** Ends a filled shift's booking. The shift reopens with new alerts, or is cancelled if it has started. */
export async function unassignCandidate(
  tx: Transaction,
  filledShift: ShiftRow,
  endReason: 'candidate_cancelled' | 'late_cancellation' | 'released',
  now: Date,
): Promise<TransitionResult> {
  const endedBooking = await endActiveBooking(tx, filledShift.id, endReason, now);
  if (filledShift.startsAt <= now) {
    const { shift } = await markShiftCancelled(tx, filledShift.id, 'unfilled', now);
    return { shift, endedBooking };
  }

  const shift = await tx
    .update(shifts)
    .set({ status: 'open', candidateId: null, ...createFanOutColumns() })
    .where(eq(shifts.id, filledShift.id))
    .returning()
    .then(getSingleRow);
  await enqueueTask(tx, 'createMatchAlerts');
  return { shift, endedBooking };
}
