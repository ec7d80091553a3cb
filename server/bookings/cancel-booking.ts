import { and, eq } from 'drizzle-orm';
import type { CandidateRow } from '@/drizzle/schema/profiles';
import { supportTickets } from '@/drizzle/schema/support';
import type { Context } from '@/server/core/context';
import { ConflictError } from '@/server/core/errors';
import { serializeCandidateShift } from '@/server/shifts/serialize-shift';
import { unassignCandidate } from '@/server/shifts/transitions';
import { getCancellationMode } from '@/shared/rules/cancellation';
import type { Booking } from '@/shared/schemas/bookings';
import type { CandidateShift } from '@/shared/schemas/shifts';
import { loadBooking } from './list-bookings';
import { lockOwnBooking, lockOwnBookingOfShift, type LockedBooking } from './lock-booking';
import { BOOKING_CANCELLED, LATE_CANCELLATION_REQUESTED } from './notifications';
import { notifyParticipants } from './notify-participants';

function assertCancellable({ booking, shift }: LockedBooking, now: Date): void {
  if (booking.endReason) {
    throw new ConflictError('booking_ended', `the booking has endReason (${booking.endReason})`);
  }
  if (shift.status !== 'filled' || getCancellationMode(shift.startsAt, now) === 'closed') {
    throw new ConflictError('booking_started', `shift (${shift.id}) has started or has a clock-in`);
  }
}

/** Cancels up to the deadline, and reopens the shift. */
export function cancelBooking(
  { db, clock }: Context,
  candidate: CandidateRow,
  shiftId: string,
): Promise<CandidateShift> {
  return db.transaction(async (tx) => {
    const locked = await lockOwnBookingOfShift(tx, candidate, shiftId);
    if (locked.booking.endReason === 'candidate_cancelled') {
      return serializeCandidateShift(locked, candidate);
    }

    const now = clock.now();
    assertCancellable(locked, now);
    if (getCancellationMode(locked.shift.startsAt, now) === 'request') {
      throw new ConflictError(
        'cancel_deadline_passed',
        'cancelDeadlineAt has passed; only a coordinator can release the booking',
      );
    }

    const { shift } = await unassignCandidate(tx, locked.shift, 'candidate_cancelled', now);
    await notifyParticipants(tx, locked, BOOKING_CANCELLED, now);
    return serializeCandidateShift({ shift, office: locked.office }, candidate);
  });
}

/**
 * Opens a support ticket after the deadline. A booking has at most one: a second ticket, left
 * unanswered, would override the coordinator's decline.
 */
export function requestLateCancellation(
  { db, clock }: Context,
  candidate: CandidateRow,
  bookingId: string,
  reason: string,
): Promise<Booking> {
  return db.transaction(async (tx) => {
    const locked = await lockOwnBooking(tx, candidate, bookingId);
    const ticketCount = await tx.$count(
      supportTickets,
      and(eq(supportTickets.bookingId, bookingId), eq(supportTickets.type, 'late_cancellation')),
    );
    if (ticketCount > 0) return loadBooking(tx, candidate, bookingId);

    const now = clock.now();
    assertCancellable(locked, now);
    if (getCancellationMode(locked.shift.startsAt, now) === 'direct') {
      throw new ConflictError(
        'cancel_deadline_not_passed',
        'cancelDeadlineAt has not passed; use POST /shifts/:id/cancel',
      );
    }

    await tx.insert(supportTickets).values({
      userId: candidate.userId,
      type: 'late_cancellation',
      message: reason,
      bookingId,
      createdAt: now,
    });
    await notifyParticipants(tx, locked, LATE_CANCELLATION_REQUESTED, now);
    return loadBooking(tx, candidate, bookingId);
  });
}
