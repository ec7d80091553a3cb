import type { Context } from '@/server/core/context';
import { notifyUser } from '@/server/notifications/notify-user';
import { lockCandidate } from '@/server/profiles/lock-profile';
import { lockShift } from '@/server/shifts/lock-shift';
import { bookShift } from './book-shift';
import { createShiftFilledNotification } from './notifications';

export function acceptShift(
  { db, clock }: Context,
  candidateId: string,
  shiftId: string,
  expectedVersion: number,
): Promise<void> {
  return db.transaction(async (tx) => {
    // Lock the candidate row first: concurrent exclusion-constraint checks deadlock (40P01).
    const candidate = await lockCandidate(tx, candidateId);
    const lockedShift = await lockShift(tx, shiftId);
    const now = clock.now();

    const { isNewBooking } = await bookShift(tx, candidate, lockedShift, expectedVersion, now);
    if (!isNewBooking) return;
    const notification = createShiftFilledNotification(lockedShift.shift, candidate);
    await notifyUser(tx, lockedShift.office.ownerUserId, notification, now);
  });
}
