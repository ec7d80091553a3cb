import { eq } from 'drizzle-orm';
import { shifts } from '@/drizzle/schema/shifts';
import type { Context } from '@/server/core/context';
import { notifyUser } from '@/server/notifications/notify-user';
import { lockOfficeShift } from '@/server/shifts/lock-shift';
import { assertShiftOpen } from './check-offer';
import { endOffers } from './end-offers';
import { createWithdrawalNotification } from './notifications';

export function withdrawOffer(
  { db, clock }: Context,
  officeId: string,
  shiftId: string,
): Promise<void> {
  return db.transaction(async (tx) => {
    const { shift, office } = await lockOfficeShift(tx, officeId, shiftId);
    const now = clock.now();
    assertShiftOpen(shift, now);
    if (shift.offeredToId === null) return;

    await endOffers(tx, [eq(shifts.id, shiftId)]);
    await notifyUser(tx, shift.offeredToId, createWithdrawalNotification({ shift, office }), now);
  });
}
