import { randomUUID } from 'node:crypto';
import { listUserIds, type CommandFactory, type WeightedFactories } from '../support/command';
import {
  addHours,
  getLocalParts,
  hasCredentials,
  hasOverlappingShift,
  isActiveUser,
  type Model,
  type ModelBooking,
  type ModelShift,
} from '../support/model';
import { cancelShift, unassignCandidate } from '../support/transitions';

function isAvailable({ now }: Model, shift: ModelShift) {
  return shift.status === 'open' && shift.startsAt > now;
}

const postShift: CommandFactory = (model, { pickItem }) => {
  const userId = pickItem(listUserIds(model, 'office'));
  const offeredToId = pickItem([null, null, pickItem(listUserIds(model, 'candidate'))]);
  const startsAt = addHours(model.now, pickItem([2, 3, 5, 26, 28]));
  const { date, time } = getLocalParts(startsAt);
  return {
    userId,
    path: '/shifts',
    body: {
      postingId: randomUUID(),
      profession: 'hygienist',
      dates: [date],
      startTime: time,
      endTime: getLocalParts(addHours(startsAt, pickItem([2, 4]))).time,
      hourlyRate: '60.00',
      offeredToId,
    },
    isAllowed: isActiveUser(model, userId) && (!offeredToId || isActiveUser(model, offeredToId)),
    applyEffect() {
      const shift = { status: 'open', cancelReason: null, candidateId: null, offeredToId };
      model.shifts.push(shift as ModelShift);
    },
  };
};

const offerShift: CommandFactory = (model, { pickItem, pickPreferred }) => {
  const shift = pickPreferred(model.shifts, ({ status }) => status === 'open');
  if (!shift) return undefined;
  const candidateId = pickItem(listUserIds(model, 'candidate'));
  const isOfferable =
    isAvailable(model, shift) && !shift.offeredToId && isActiveUser(model, candidateId);
  return {
    userId: shift.ownerUserId,
    path: `/shifts/${shift.id}/offer`,
    body: { candidateId },
    isAllowed: isOfferable || shift.offeredToId === candidateId,
    applyEffect: () => (shift.offeredToId = candidateId),
  };
};

const declineOffer: CommandFactory = (model, { pickPreferred }) => {
  const offers = model.shifts.filter(({ offeredToId }) => offeredToId);
  const shift = pickPreferred(offers, ({ status }) => status === 'open');
  if (!shift) return undefined;
  return {
    userId: shift.offeredToId,
    path: `/shifts/${shift.id}/decline`,
    isAllowed: isAvailable(model, shift),
    applyEffect: () => (shift.offeredToId = null),
  };
};

const acceptShift: CommandFactory = (model, { pickItem, pickPreferred }) => {
  const shift = pickPreferred(model.shifts, ({ status }) => status === 'open');
  if (!shift) return undefined;
  const anyCandidateId = pickItem(listUserIds(model, 'candidate'));
  const candidateId = pickItem([anyCandidateId, shift.offeredToId ?? anyCandidateId]);
  const isOwnOffer = shift.offeredToId === candidateId;
  const isBookable =
    isAvailable(model, shift) &&
    (isOwnOffer || !shift.privateUntil) &&
    isActiveUser(model, candidateId) &&
    hasCredentials(model, candidateId, shift) &&
    !hasOverlappingShift(model, candidateId, shift);
  return {
    userId: candidateId,
    path: `/shifts/${shift.id}/accept`,
    body: { expectedVersion: shift.version },
    isAllowed: isBookable || shift.candidateId === candidateId,
    applyEffect() {
      if (!isBookable) return;
      const offeredToId = isOwnOffer ? candidateId : null;
      Object.assign(shift, { status: 'filled', candidateId, offeredToId });
      model.bookings.push({ candidateId, endReason: null } as ModelBooking);
    },
  };
};

const cancelAsOffice: CommandFactory = (model, { pickPreferred }) => {
  const shift = pickPreferred(model.shifts, ({ endsAt }) => endsAt > model.now);
  if (!shift) return undefined;
  return {
    userId: shift.ownerUserId,
    path: `/shifts/${shift.id}/cancel`,
    isAllowed: ['open', 'filled', 'cancelled'].includes(shift.status),
    applyEffect() {
      if (shift.status !== 'cancelled') cancelShift(model, shift, 'office');
    },
  };
};

const reportNoShow: CommandFactory = (model, { pickPreferred }) => {
  const shift = pickPreferred(model.shifts, ({ status }) => status === 'filled');
  if (!shift) return undefined;
  const isOverdue = shift.status === 'filled' && model.now >= addHours(shift.startsAt, 0.25);
  const hasOpenTicket = model.bookings.some(
    (booking) => booking.shift === shift && booking.ticket?.status === 'open',
  );
  return {
    userId: shift.ownerUserId,
    path: `/shifts/${shift.id}/no-show`,
    isAllowed: isOverdue || shift.status === 'cancelled',
    applyEffect() {
      if (hasOpenTicket) unassignCandidate(model, shift, 'late_cancellation');
      else if (isOverdue) cancelShift(model, shift, 'no_show');
    },
  };
};

export const SHIFT_COMMANDS: WeightedFactories = [
  [9, postShift],
  [2, offerShift],
  [1, declineOffer],
  [16, acceptShift],
  [1, cancelAsOffice],
  [2, reportNoShow],
];
