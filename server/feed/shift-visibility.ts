import type { CandidateRow } from '@/drizzle/schema/profiles';
import { isBlocked } from '@/server/blocks/check-block';
import type { Queryable } from '@/server/core/database';
import { NotFoundError } from '@/server/core/errors';
import type { ShiftWithOffice } from '@/server/shifts/serialize-shift';

/**
 * Throws 404 unless the candidate may see the shift. Distance and status do not matter, so that
 * an alert still opens after the radius is reduced or the shift is filled.
 */
export async function assertShiftVisible(
  db: Queryable,
  candidate: CandidateRow,
  { shift, office }: ShiftWithOffice,
): Promise<void> {
  if (shift.candidateId === candidate.userId) return;

  const isOffered = shift.offeredToId === candidate.userId;
  const isPublic = shift.privateUntil === null && shift.profession === candidate.profession;
  const isVisible =
    (isOffered || isPublic) &&
    office.isActive &&
    !(await isBlocked(db, candidate.userId, office.id));
  if (!isVisible) throw new NotFoundError('shift', shift.id);
}
