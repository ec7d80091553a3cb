import type { OfficeRow } from '@/drizzle/schema/profiles';
import { assertCandidateVisible } from '@/server/availability/candidate-visibility';
import type { Transaction } from '@/server/core/database';
import { ConflictError } from '@/server/core/errors';
import { notifyUser } from '@/server/notifications/notify-user';
import { lockCandidate } from '@/server/profiles/lock-profile';
import type { ShiftWithOffice } from '@/server/shifts/serialize-shift';
import type { Profession } from '@/shared/enums';
import { HOUR_MS, addMilliseconds } from '@/shared/rules/time';
import { createOfferNotification } from './notifications';

const MAX_PRIVATE_DURATION_MS = 4 * HOUR_MS;

/** Locks the candidate, so that a concurrent block either refuses the offer or withdraws it. */
export async function assertOfferAllowed(
  tx: Transaction,
  office: OfficeRow,
  candidateId: string,
  profession: Profession,
): Promise<void> {
  const candidate = await lockCandidate(tx, candidateId);
  await assertCandidateVisible(tx, office, candidateId);
  if (candidate.profession !== profession) {
    throw new ConflictError(
      'offer_profession_mismatch',
      `profession (${profession}) must equal the candidate's (${candidate.profession})`,
    );
  }
}

/** 4 h from `now`, or half the time to `startsAt` if that is less. */
export function getPrivateOfferDeadline(now: Date, startsAt: Date): Date {
  const halfLeadTimeMs = (startsAt.getTime() - now.getTime()) / 2;
  return addMilliseconds(now, Math.min(MAX_PRIVATE_DURATION_MS, halfLeadTimeMs));
}

/** Notifies the shift's `offeredToId`. */
export function notifyOffer(tx: Transaction, offer: ShiftWithOffice, now: Date): Promise<void> {
  return notifyUser(tx, offer.shift.offeredToId, createOfferNotification(offer), now);
}
