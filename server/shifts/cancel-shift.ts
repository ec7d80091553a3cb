import type { Context } from '@/server/core/context';
import type { Transaction } from '@/server/core/database';
import { ConflictError } from '@/server/core/errors';
import { notifyUser } from '@/server/notifications/notify-user';
import { lockOfficeShift } from './lock-shift';
import {
  createOfferCancellationNotification,
  createOfficeCancellationNotification,
} from './notifications';
import type { ShiftWithOffice } from './serialize-shift';
import { markShiftCancelled } from './transitions';

/** Cancels a locked open or filled shift as its office, and tells its holder or offer recipient. */
export async function cancelLockedShift(
  tx: Transaction,
  record: ShiftWithOffice,
  now: Date,
): Promise<void> {
  const { endedBooking } = await markShiftCancelled(tx, record.shift.id, 'office', now);
  if (endedBooking) {
    const content = createOfficeCancellationNotification(record, endedBooking.id);
    await notifyUser(tx, endedBooking.candidateId, content, now);
  } else {
    await notifyUser(
      tx,
      record.shift.offeredToId,
      createOfferCancellationNotification(record),
      now,
    );
  }
}

export async function cancelShift(
  { db, clock }: Context,
  officeId: string,
  shiftId: string,
): Promise<void> {
  await db.transaction(async (tx) => {
    const record = await lockOfficeShift(tx, officeId, shiftId);
    const { status } = record.shift;
    if (status === 'cancelled') return;
    if (status !== 'open' && status !== 'filled') {
      throw new ConflictError('shift_not_cancellable', `status (${status}) must be open or filled`);
    }
    await cancelLockedShift(tx, record, clock.now());
  });
}
