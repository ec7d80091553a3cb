import { randomUUID } from 'node:crypto';
import { getCoordinatorId, type CommandFactory, type WeightedFactories } from '../support/command';
import { addHours, getLocalParts, type Model, type ModelBooking } from '../support/model';
import { recordTimes, unassignCandidate } from '../support/transitions';

/** A request that names a shift concerns the candidate's latest booking of it. */
function listLatestBookings({ bookings }: Model) {
  return bookings.filter(
    (booking) =>
      booking ===
      bookings.findLast(
        ({ shift, candidateId }) => shift === booking.shift && candidateId === booking.candidateId,
      ),
  );
}

function getCancellationMode({ now }: Model, { shift, endReason }: ModelBooking) {
  if (endReason || shift.status !== 'filled' || now >= shift.startsAt) return undefined;
  return now <= addHours(shift.startsAt, -24) ? 'direct' : 'request';
}

const cancelAsCandidate: CommandFactory = (model, { pickPreferred }) => {
  const booking = pickPreferred(
    listLatestBookings(model),
    ({ shift }) => shift.startsAt > model.now,
  );
  if (!booking) return undefined;
  const isCancellable = getCancellationMode(model, booking) === 'direct';
  return {
    userId: booking.candidateId,
    path: `/shifts/${booking.shiftId}/cancel`,
    isAllowed: isCancellable || booking.endReason === 'candidate_cancelled',
    applyEffect() {
      if (isCancellable) unassignCandidate(model, booking.shift, 'candidate_cancelled');
    },
  };
};

const requestLateCancellation: CommandFactory = (model, { pickPreferred }) => {
  const booking = pickPreferred(model.bookings, ({ shift }) => shift.status === 'filled');
  if (!booking) return undefined;
  return {
    userId: booking.candidateId,
    path: `/bookings/${booking.id}/cancellation-request`,
    body: { reason: 'Sick' },
    isAllowed: booking.ticket !== null || getCancellationMode(model, booking) === 'request',
    applyEffect: () => (booking.ticket ??= { status: 'open' } as ModelBooking['ticket']),
  };
};

const decideLateCancellation: CommandFactory = (model, { pickItem, pickPreferred }) => {
  const booking = pickPreferred(model.bookings, ({ ticket }) => ticket?.status === 'open');
  if (!booking?.ticket) return undefined;
  const { ticket, shift } = booking;
  const [action, status] = pickItem([
    ['release', 'released'],
    ['decline', 'declined'],
  ] as const);
  return {
    userId: getCoordinatorId(model),
    path: `/support-tickets/${ticket.id}/${action}`,
    body: { reason: 'Too late to replace you' },
    isAllowed: ticket.status === 'open' || ticket.status === status,
    applyEffect() {
      if (ticket.status === status) return;
      ticket.status = status;
      if (status === 'released') unassignCandidate(model, shift, 'late_cancellation');
    },
  };
};

/** The tap is live, or was queued on the phone since the start of the shift. */
const sendClockIn: CommandFactory = (model, { pickItem, pickPreferred }) => {
  const { now } = model;
  const booking = pickPreferred(
    listLatestBookings(model),
    ({ shift, entry }) =>
      !entry && now > addHours(shift.startsAt, -1) && now < addHours(shift.endsAt, 6),
  );
  if (!booking) return undefined;
  const { shift, entry } = booking;
  // After no_clock_in the automatic clock-out is already due.
  const hasClockOut = Boolean(entry?.clockOutAt) || booking.endReason === 'no_clock_in';
  const occurredAt = pickItem([now, shift.startsAt < now ? shift.startsAt : now]);
  return {
    userId: booking.candidateId,
    path: '/time-entries',
    body: { eventId: randomUUID(), shiftId: shift.id, type: 'clock_in', occurredAt, sentAt: now },
    isAllowed:
      occurredAt >= addHours(shift.startsAt, -0.5) && occurredAt <= addHours(shift.endsAt, 2),
    applyEffect: () => recordTimes(model, booking, hasClockOut),
  };
};

const sendClockOut: CommandFactory = (model, { pickItem, pickPreferred }) => {
  const { now } = model;
  const booking = pickPreferred(
    listLatestBookings(model),
    ({ entry }) => entry && !entry.clockOutAt,
  );
  if (!booking) return undefined;
  const { shift, entry } = booking;
  const occurredAt = pickItem([now, shift.endsAt < now ? shift.endsAt : now]);
  return {
    userId: booking.candidateId,
    path: '/time-entries',
    body: { eventId: randomUUID(), shiftId: shift.id, type: 'clock_out', occurredAt, sentAt: now },
    isAllowed:
      entry !== null && occurredAt >= entry.clockInAt && occurredAt <= addHours(shift.endsAt, 4),
    applyEffect: () => recordTimes(model, booking, true),
  };
};

/** The times precede the shift, so that they can be in the past before it starts. */
const correctTimes: CommandFactory = (model, { pickPreferred }) => {
  const { now } = model;
  const booking = pickPreferred(model.bookings, ({ shift }) => now < addHours(shift.endsAt, 12));
  if (!booking) return undefined;
  const { shift, entry } = booking;
  const clockOutAt = addHours(shift.startsAt, -1);
  return {
    userId: booking.candidateId,
    path: `/bookings/${booking.id}/correction`,
    body: {
      startTime: getLocalParts(addHours(clockOutAt, -2)).time,
      endTime: getLocalParts(clockOutAt).time,
      breakMinutes: (entry?.breakMinutes ?? 0) + 1,
      reason: 'Came in early',
    },
    isAllowed:
      (Boolean(entry?.clockOutAt) || now >= shift.endsAt) &&
      now <= addHours(shift.endsAt, 7 * 24) &&
      entry?.status !== 'resolved',
    applyEffect: () => recordTimes(model, booking, true),
  };
};

const reviewTimeEntry: CommandFactory = (model, { pickItem, pickPreferred }) => {
  const booking = pickPreferred(model.bookings, ({ entry }) => entry?.status === 'submitted');
  if (!booking?.entry) return undefined;
  const { entry, shift } = booking;
  const [action, status] = pickItem([
    ['approve', 'approved'],
    ['dispute', 'disputed'],
  ] as const);
  return {
    userId: shift.ownerUserId,
    path: `/time-entries/${entry.id}/${action}`,
    body: { expectedVersion: entry.version, reason: randomUUID() },
    isAllowed: entry.status === 'submitted' || (entry.status === status && action === 'approve'),
    applyEffect: () => (entry.status = status),
  };
};

const resolveDispute: CommandFactory = (model, { pickPreferred }) => {
  const booking = pickPreferred(model.bookings, ({ entry }) => entry?.status === 'disputed');
  if (!booking?.entry) return undefined;
  const { entry, shift } = booking;
  return {
    userId: getCoordinatorId(model),
    path: `/time-entries/${entry.id}/resolve`,
    body: {
      startTime: getLocalParts(shift.startsAt).time,
      endTime: getLocalParts(shift.endsAt).time,
      note: randomUUID(),
    },
    isAllowed: entry.status === 'disputed',
    applyEffect: () => (entry.status = 'resolved'),
  };
};

export const BOOKING_COMMANDS: WeightedFactories = [
  [3, cancelAsCandidate],
  [4, requestLateCancellation],
  [2, decideLateCancellation],
  [6, sendClockIn],
  [3, sendClockOut],
  [2, correctTimes],
  [3, reviewTimeEntry],
  [2, resolveDispute],
];
