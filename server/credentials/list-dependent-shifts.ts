import { and, eq, gt } from 'drizzle-orm';
import type { CredentialRow } from '@/drizzle/schema/credentials';
import { offices } from '@/drizzle/schema/profiles';
import { shifts } from '@/drizzle/schema/shifts';
import type { Transaction } from '@/server/core/database';
import type { ShiftWithOffice } from '@/server/shifts/serialize-shift';
import { isHeldShift } from '@/server/shifts/shift-conditions';
import { findCredentialGaps } from '@/shared/rules/credentials';
import { getShiftRequirement } from './check-credentials';
import { loadCredentials } from './load-credentials';

/**
 * The candidate's unfinished shifts that `credential` covers and no other credential of its type
 * does, soonest first. The caller holds the candidate's lock.
 */
export async function listDependentShifts(
  tx: Transaction,
  credential: CredentialRow,
  now: Date,
): Promise<ShiftWithOffice[]> {
  const bookedShifts = await tx
    .select({ shift: shifts, office: offices })
    .from(shifts)
    .innerJoin(offices, eq(offices.id, shifts.officeId))
    .where(and(eq(shifts.candidateId, credential.candidateId), isHeldShift, gt(shifts.endsAt, now)))
    .orderBy(shifts.startsAt);
  const allCredentials = await loadCredentials(tx, [credential.candidateId]);
  const otherCredentials = allCredentials.filter(({ id }) => id !== credential.id);

  return bookedShifts.filter((bookedShift) => {
    const requirement = getShiftRequirement(bookedShift);
    const gapCount = findCredentialGaps(allCredentials, requirement).length;
    return findCredentialGaps(otherCredentials, requirement).length > gapCount;
  });
}
