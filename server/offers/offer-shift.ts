import { eq } from 'drizzle-orm';
import { shifts } from '@/drizzle/schema/shifts';
import type { Context } from '@/server/core/context';
import { ConflictError } from '@/server/core/errors';
import { notifyUser } from '@/server/notifications/notify-user';
import { assertProfileActive, lockCandidate, lockOffice } from '@/server/profiles/lock-profile';
import { lockOfficeShift } from '@/server/shifts/lock-shift';
import { assertOfferAllowed, assertShiftOpen } from './check-offer';
import { createOfferNotification } from './notifications';

/** Offers a posted shift to one candidate. The shift stays in the other candidates' feeds. */
export function offerShift(
  { db, clock }: Context,
  officeId: string,
  shiftId: string,
  candidateId: string,
): Promise<void> {
  return db.transaction(async (tx) => {
    const office = await lockOffice(tx, officeId);
    await lockCandidate(tx, candidateId);
    const { shift } = await lockOfficeShift(tx, officeId, shiftId);
    if (shift.offeredToId === candidateId) return;

    const now = clock.now();
    assertProfileActive(office);
    assertShiftOpen(shift, now);
    await assertOfferAllowed(tx, office, candidateId, shift.profession);
    if (shift.offeredToId !== null) {
      throw new ConflictError('offer_pending', `shift (${shiftId}) already has a pending offer`);
    }

    await tx
      .update(shifts)
      .set({ offeredToId: candidateId, declinedById: null })
      .where(eq(shifts.id, shiftId));
    await notifyUser(tx, candidateId, createOfferNotification({ shift, office }), now);
  });
}
