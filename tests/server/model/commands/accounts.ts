import {
  getCoordinatorId,
  listUserIds,
  type CommandFactory,
  type WeightedFactories,
} from '../support/command';
import { hasCredentials, isHeld } from '../support/model';
import { deactivateUser, deleteUser, unassignCandidate } from '../support/transitions';

const REASON = { reason: 'Reported by the college' };

const revokeCredential: CommandFactory = (model, { pickPreferred }) => {
  const credential = pickPreferred(model.credentials, ({ status }) => status === 'verified');
  if (!credential) return undefined;
  return {
    userId: getCoordinatorId(model),
    path: `/credentials/${credential.id}/revoke`,
    body: REASON,
    isAllowed: credential.status !== 'expired',
    applyEffect() {
      credential.status = 'rejected';
      for (const shift of model.shifts.filter(({ status }) => status === 'filled')) {
        if (shift.endsAt > model.now && !hasCredentials(model, shift.candidateId, shift)) {
          unassignCandidate(model, shift, 'released');
        }
      }
    },
  };
};

const suspendUser: CommandFactory = (model, { pickItem }) => {
  const userId = pickItem(listUserIds(model, 'candidate', 'office'));
  return {
    userId: getCoordinatorId(model),
    path: `/users/${userId}/suspend`,
    body: REASON,
    isAllowed: true,
    applyEffect: () => deactivateUser(model, userId),
  };
};

const restoreUser: CommandFactory = (model, { pickPreferred }) => {
  const user = pickPreferred(model.users, ({ suspendedAt }) => suspendedAt);
  if (!user) return undefined;
  return {
    userId: getCoordinatorId(model),
    path: `/users/${user.id}/restore`,
    body: REASON,
    isAllowed: true,
  };
};

const requestDeletion: CommandFactory = (model, { pickItem }) => {
  const userId = pickItem(listUserIds(model, 'candidate', 'office'));
  return {
    userId,
    path: '/me/deletion-request',
    isAllowed: true,
    applyEffect: () => deactivateUser(model, userId),
  };
};

const completeDeletion: CommandFactory = (model, { pickPreferred }) => {
  const user = pickPreferred(model.users, ({ deletionRequestedAt }) => deletionRequestedAt);
  if (!user) return undefined;
  const hasUnfinishedBooking = model.bookings
    .filter(({ shift, candidateId }) => [shift.ownerUserId, candidateId].includes(user.id))
    .some(
      ({ shift, entry, endReason }) =>
        entry?.status === 'disputed' || (!endReason && isHeld(shift)),
    );
  return {
    userId: getCoordinatorId(model),
    path: `/deletion-requests/${user.id}/complete`,
    isAllowed: user.deletionRequestedAt !== null && !hasUnfinishedBooking,
    applyEffect: () => deleteUser(model, user.id),
  };
};

export const ACCOUNT_COMMANDS: WeightedFactories = [
  [1, revokeCredential],
  [1, suspendUser],
  [2, restoreUser],
  [1, requestDeletion],
  [2, completeDeletion],
];
