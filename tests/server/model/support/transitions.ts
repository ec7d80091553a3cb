// The expected state changes, written independently of the server's rules.
import type { BookingEndReason, CancelReason } from '@/shared/enums';
import { addHours, type Model, type ModelBooking, type ModelShift } from './model';

function expireTicket({ ticket }: ModelBooking) {
  if (ticket?.status === 'open') ticket.status = 'expired';
}

function endBooking(model: Model, shift: ModelShift, endReason: BookingEndReason | null) {
  Object.assign(shift, { candidateId: null, offeredToId: null });
  const booking = model.bookings.find((row) => row.shift === shift && !row.endReason);
  if (!booking) return;
  booking.endReason = endReason;
  expireTicket(booking);
}

export function cancelShift(model: Model, shift: ModelShift, cancelReason: CancelReason) {
  const endReasons = {
    office: 'office_cancelled',
    no_show: 'no_show',
    no_clock_in: 'no_clock_in',
    unfilled: null,
  } as const;
  endBooking(model, shift, endReasons[cancelReason]);
  Object.assign(shift, { status: 'cancelled', cancelReason });
}

export function unassignCandidate(model: Model, shift: ModelShift, endReason: BookingEndReason) {
  endBooking(model, shift, endReason);
  if (shift.startsAt > model.now) shift.status = 'open';
  else cancelShift(model, shift, 'unfilled');
}

/** A clock event, a correction or an automatic clock-out. */
export function recordTimes(model: Model, booking: ModelBooking, hasClockOut: boolean) {
  const { shift, entry, endReason, candidateId } = booking;
  const isEndedByPerson = endReason !== null && endReason !== 'no_clock_in';
  const isReviewed = entry !== null && !['open', 'submitted'].includes(entry.status);
  const undisputedStatus = hasClockOut ? 'submitted' : 'open';
  booking.entry = {
    ...entry!,
    status: isEndedByPerson || isReviewed ? 'disputed' : undisputedStatus,
    submittedAt: model.now,
  };
  if (isEndedByPerson) return;

  booking.endReason = null;
  expireTicket(booking);
  const status = hasClockOut ? 'completed' : 'in_progress';
  Object.assign(shift, { status, cancelReason: null, candidateId });
}

/** A suspension or a deletion request. */
export function deactivateUser(model: Model, userId: string) {
  for (const shift of model.shifts) {
    if (shift.status === 'open' && shift.offeredToId === userId) shift.offeredToId = null;
    if (shift.startsAt <= model.now || !['open', 'filled'].includes(shift.status)) continue;

    if (shift.ownerUserId === userId) cancelShift(model, shift, 'office');
    else if (shift.candidateId === userId) unassignCandidate(model, shift, 'released');
  }
}

export function deleteUser(model: Model, userId: string) {
  model.users = model.users.filter(({ id }) => id !== userId);
  for (const shift of model.shifts.filter(({ candidateId }) => candidateId === userId)) {
    Object.assign(shift, { candidateId: null, offeredToId: null });
  }
  for (const booking of model.bookings.filter(({ candidateId }) => candidateId === userId)) {
    Object.assign(booking, { candidateId: null, ticket: null });
  }
}

export function applyScheduledTasks(model: Model) {
  const { now } = model;
  for (const booking of model.bookings) {
    const { shift, entry, ticket, endReason } = booking;
    const isAutoCloseDue = now >= addHours(shift.endsAt, 4);

    if (ticket?.status === 'open' && now >= shift.startsAt) {
      unassignCandidate(model, shift, 'late_cancellation');
    } else if (!entry && !endReason && isAutoCloseDue) {
      cancelShift(model, shift, 'no_clock_in');
    } else if (entry && !entry.clockOutAt && isAutoCloseDue) {
      recordTimes(model, booking, true);
    } else if (entry?.status === 'submitted' && now >= addHours(entry.submittedAt!, 72)) {
      entry.status = 'approved';
    }
  }
  for (const shift of model.shifts) {
    if (shift.status === 'open' && now >= shift.startsAt) cancelShift(model, shift, 'unfilled');
  }
}
