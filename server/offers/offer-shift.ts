import { eq } from 'drizzle-orm';
import { shifts } from '@/drizzle/schema/shifts';
import type { Context } from '@/server/core/context';
import { getSingleRow } from '@/server/core/database';
import { ConflictError } from '@/server/core/errors';
import { assertProfileActive, lockCandidate, lockOffice } from '@/server/profiles/lock-profile';
import { lockOfficeShift } from '@/server/shifts/lock-shift';
import { assertShiftOpen } from './check-shift-open';
import { assertOfferAllowed, notifyOffer } from './create-offer';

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

    const offeredShift = await tx
      .update(shifts)
      .set({ offeredToId: candidateId, declinedById: null })
      .where(eq(shifts.id, shiftId))
      .returning()
      .then(getSingleRow);
    await notifyOffer(tx, { shift: offeredShift, office }, now);
  });
}
