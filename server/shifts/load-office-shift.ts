import { and, eq } from 'drizzle-orm';
import { candidateProfiles, type OfficeRow } from '@/drizzle/schema/profiles';
import { shifts, type ShiftRow } from '@/drizzle/schema/shifts';
import { users } from '@/drizzle/schema/users';
import type { Context } from '@/server/core/context';
import { getSingleRow, type Queryable } from '@/server/core/database';
import { NotFoundError } from '@/server/core/errors';
import { loadVerifiedCredentials } from '@/server/credentials/load-verified-credentials';
import {
  getCandidateReliability,
  loadCandidateReliabilities,
} from '@/server/reliability/load-candidate-reliability';
import { FILE_ACCESS_PERIOD_MS } from '@/shared/rules/credentials';
import { addMilliseconds } from '@/shared/rules/time';
import type { BookedCandidateDetails, OfficeShiftDetail } from '@/shared/schemas/shifts';
import { serializeOfficeShifts } from './serialize-office-shifts';

async function loadBookedCandidateDetails(
  { db, clock }: Context,
  { candidateId, endsAt }: ShiftRow,
): Promise<BookedCandidateDetails | null> {
  if (candidateId === null) return null;
  const [contact = null] = await db
    .select({ email: users.email, phone: candidateProfiles.phone })
    .from(candidateProfiles)
    .innerJoin(users, eq(users.id, candidateProfiles.userId))
    .where(eq(candidateProfiles.userId, candidateId));
  const credentials = await loadVerifiedCredentials(db, [candidateId]);
  const reliabilities = await loadCandidateReliabilities(db, [candidateId]);
  const hasContactAccess = clock.now() <= addMilliseconds(endsAt, FILE_ACCESS_PERIOD_MS);
  return {
    contact: hasContactAccess ? contact : null,
    credentials: credentials.get(candidateId) ?? [],
    reliability: getCandidateReliability(reliabilities, candidateId),
  };
}

/** Throws 404 for another office's shift. */
export async function loadOwnShift(
  db: Queryable,
  office: OfficeRow,
  shiftId: string,
): Promise<ShiftRow> {
  const [shift] = await db
    .select()
    .from(shifts)
    .where(and(eq(shifts.id, shiftId), eq(shifts.officeId, office.id)));
  if (!shift) throw new NotFoundError('shift', shiftId);
  return shift;
}

export async function loadOfficeShift(
  context: Context,
  office: OfficeRow,
  shiftId: string,
): Promise<OfficeShiftDetail> {
  const shift = await loadOwnShift(context.db, office, shiftId);

  const officeShift = await serializeOfficeShifts(context.db, office, [shift]).then(getSingleRow);
  return { ...officeShift, candidateDetails: await loadBookedCandidateDetails(context, shift) };
}
