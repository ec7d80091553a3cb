import { and, eq } from 'drizzle-orm';
import { bookings } from '@/drizzle/schema/bookings';
import type { CandidateRow } from '@/drizzle/schema/profiles';
import { shifts, type ShiftRow } from '@/drizzle/schema/shifts';
import { pickTerms } from '@/server/bookings/booked-terms';
import { assertVersion } from '@/server/core/check-version';
import { getSingleRow, type Transaction } from '@/server/core/database';
import { ConflictError } from '@/server/core/errors';
import { assertCredentialsCoverShift } from '@/server/credentials/check-credentials';
import { notifyUser } from '@/server/notifications/notify-user';
import { assertProfileActive } from '@/server/profiles/lock-profile';
import type { ShiftWithOffice } from '@/server/shifts/serialize-shift';
import { buildOverlapCondition } from '@/server/shifts/shift-conditions';
import { createOfferFilledNotification } from './notifications';
import { assertShiftVisible } from './shift-visibility';

function assertShiftAvailable({ id, status, cancelReason, startsAt }: ShiftRow, now: Date): void {
  if (cancelReason === 'office') {
    throw new ConflictError('shift_withdrawn', `shift (${id}) was cancelled by its office`);
  }
  if (startsAt <= now) {
    throw new ConflictError('shift_expired', `startsAt (${startsAt.toISOString()}) has passed`);
  }
  if (status !== 'open') {
    throw new ConflictError('shift_already_filled', `shift (${id}) is held by another candidate`);
  }
}

function assertTermsMatch(shift: ShiftRow, candidate: CandidateRow, expectedVersion: number): void {
  assertVersion(shift, expectedVersion, 'shift_changed');
  if (shift.profession !== candidate.profession) {
    throw new ConflictError(
      'shift_profession_mismatch',
      `profession (${candidate.profession}) must be ${shift.profession}`,
    );
  }
}

async function assertNoOverlap(
  tx: Transaction,
  candidateId: string,
  shift: ShiftRow,
): Promise<void> {
  const overlapCount = await tx.$count(shifts, buildOverlapCondition(shifts, candidateId, shift));
  if (overlapCount > 0) {
    throw new ConflictError(
      'shift_overlap',
      `shift (${shift.id}) overlaps a booking of the candidate`,
    );
  }
}

/**
 * Applies every Accept rule, then fills the shift and creates its booking. A refusal is thrown
 * before any write. The caller holds the locks of the candidate and the shift, and notifies the office.
 */
export async function bookShift(
  tx: Transaction,
  candidate: CandidateRow,
  lockedShift: ShiftWithOffice,
  expectedVersion: number,
  now: Date,
): Promise<{ isNewBooking: boolean }> {
  const { shift, office } = lockedShift;
  const candidateId = candidate.userId;
  if (shift.candidateId === candidateId) return { isNewBooking: false };

  await assertShiftVisible(tx, candidate, lockedShift);
  assertProfileActive(candidate);
  assertShiftAvailable(shift, now);
  assertTermsMatch(shift, candidate, expectedVersion);
  await assertCredentialsCoverShift(tx, candidate, lockedShift);
  await assertNoOverlap(tx, candidateId, shift);

  const isOwnOffer = shift.offeredToId === candidateId;
  await tx
    .update(shifts)
    .set({ status: 'filled', candidateId, offeredToId: isOwnOffer ? candidateId : null })
    .where(and(eq(shifts.id, shift.id), eq(shifts.status, 'open')))
    .returning({ id: shifts.id })
    .then(getSingleRow);
  await tx.insert(bookings).values({
    shiftId: shift.id,
    candidateId,
    officeId: office.id,
    ...pickTerms(shift),
    createdAt: now,
  });
  if (shift.offeredToId && !isOwnOffer) {
    await notifyUser(tx, shift.offeredToId, createOfferFilledNotification(lockedShift), now);
  }
  return { isNewBooking: true };
}
