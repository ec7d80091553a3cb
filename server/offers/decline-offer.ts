import { eq } from 'drizzle-orm';
import { shiftSkips } from '@/drizzle/schema/feed';
import { shifts } from '@/drizzle/schema/shifts';
import type { Context } from '@/server/core/context';
import { getSingleRow } from '@/server/core/database';
import { NotFoundError } from '@/server/core/errors';
import { notifyUser } from '@/server/notifications/notify-user';
import { lockCandidate } from '@/server/profiles/lock-profile';
import { lockShift } from '@/server/shifts/lock-shift';
import { serializeCandidateShift } from '@/server/shifts/serialize-shift';
import type { CandidateShift } from '@/shared/schemas/shifts';
import { assertShiftOpen } from './check-offer';
import { endOffers } from './end-offers';
import { createDeclineNotification } from './notifications';

/** A declined shift is also skipped, so that it leaves the candidate's feed. */
export function declineOffer(
  { db, clock }: Context,
  candidateId: string,
  shiftId: string,
): Promise<CandidateShift> {
  return db.transaction(async (tx) => {
    const candidate = await lockCandidate(tx, candidateId);
    const offer = await lockShift(tx, shiftId);
    if (offer.shift.declinedById === candidateId) return serializeCandidateShift(offer, candidate);
    if (offer.shift.offeredToId !== candidateId) throw new NotFoundError('shift', shiftId);
    const now = clock.now();
    assertShiftOpen(offer.shift, now);

    const { office } = offer;
    const shift = await endOffers(tx, [eq(shifts.id, shiftId)], candidateId).then(getSingleRow);
    await tx.insert(shiftSkips).values({ candidateId, shiftId, at: now }).onConflictDoNothing();
    await notifyUser(tx, office.ownerUserId, createDeclineNotification(shift, candidate), now);
    return serializeCandidateShift({ shift, office }, candidate);
  });
}
