import type { Transaction } from '@/server/core/database';
import { lockShift } from '@/server/shifts/lock-shift';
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

/** Releases the candidate from each of `shiftIds` that they still hold and have not clocked into. */
export async function releaseCandidateBookings(
  tx: Transaction,
  candidateId: string,
  shiftIds: string[],
  now: Date,
): Promise<void> {
  // Several shifts are locked in id order, as in Accept.
  for (const shiftId of [...shiftIds].sort()) {
    const { shift, office } = await lockShift(tx, shiftId);
    if (shift.status === 'filled' && shift.candidateId === candidateId) {
      await releaseBooking(tx, { shift, office }, 'released', now);
    }
  }
}
