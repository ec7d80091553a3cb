import type { Transaction } from '@/server/core/database';
import type { ShiftWithOffice } from '@/server/shifts/serialize-shift';
import { unassignCandidate } from '@/server/shifts/transitions';
import { lockBooking } from './lock-booking';
import { BOOKING_RELEASED, BOOKING_RELEASED_AFTER_START } from './notifications';
import { notifyParticipants } from './notify-participants';

/** Unassigns the candidate of a filled shift and notifies both sides. The caller holds its lock. */
export async function releaseBooking(
  tx: Transaction,
  filled: ShiftWithOffice,
  endReason: 'released' | 'late_cancellation',
  now: Date,
): Promise<void> {
  const { shift, endedBooking } = await unassignCandidate(tx, filled.shift, endReason, now);
  if (!endedBooking) return;
  const notification = shift.status === 'open' ? BOOKING_RELEASED : BOOKING_RELEASED_AFTER_START;
  await notifyParticipants(tx, await lockBooking(tx, endedBooking), notification, now);
}
