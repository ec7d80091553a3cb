import { eq } from 'drizzle-orm';
import { candidateProfiles, offices } from '@/drizzle/schema/profiles';
import { shifts } from '@/drizzle/schema/shifts';
import { users, type UserRow } from '@/drizzle/schema/users';
import { releaseCandidateBookings } from '@/server/bookings/release-booking';
import { getSingleRow, type Transaction } from '@/server/core/database';
import { closeOpenJobs } from '@/server/jobs/close-job';
import { endOffers } from '@/server/offers/end-offers';
import { cancelLockedShift } from '@/server/shifts/cancel-shift';
import { lockShift } from '@/server/shifts/lock-shift';
import type { Account } from './account';
import { listUpcomingShiftIds } from './list-upcoming-shifts';
import { loadAccount } from './load-accounts';

type AccountStatus = Pick<UserRow, 'suspendedAt' | 'suspensionReason' | 'deletionRequestedAt'>;

async function cancelShifts(tx: Transaction, shiftIds: string[], now: Date): Promise<void> {
  for (const shiftId of shiftIds) {
    const { shift, office } = await lockShift(tx, shiftId);
    if (shift.status === 'open' || shift.status === 'filled') {
      await cancelLockedShift(tx, { shift, office }, now);
    }
  }
}

/**
 * Applies `changes` to a locked user. An account that is suspended or awaits deletion becomes
 * inactive and loses its upcoming shifts and open jobs. A shift that has started runs to its end.
 */
export async function updateAccountStatus(
  tx: Transaction,
  userId: string,
  changes: Partial<AccountStatus>,
  now: Date,
): Promise<Account> {
  const user = await tx
    .update(users)
    .set(changes)
    .where(eq(users.id, userId))
    .returning()
    .then(getSingleRow);
  const isActive = user.suspendedAt === null && user.deletionRequestedAt === null;
  // These updates lock the profile: a concurrent Accept or posting commits first or is refused.
  await tx.update(offices).set({ isActive }).where(eq(offices.ownerUserId, userId));
  await tx.update(candidateProfiles).set({ isActive }).where(eq(candidateProfiles.userId, userId));

  const account = await loadAccount(tx, userId);
  if (isActive) return account;

  const shiftIds = await listUpcomingShiftIds(tx, account, now);
  if (account.office) {
    await cancelShifts(tx, shiftIds, now);
    await closeOpenJobs(tx, account.office, now);
  } else {
    await releaseCandidateBookings(tx, userId, shiftIds, now);
    await endOffers(tx, [eq(shifts.offeredToId, userId)]);
  }
  return account;
}
