import type { CandidateRow, OfficeRow } from '@/drizzle/schema/profiles';
import type { Queryable, Transaction } from '@/server/core/database';
import { ConflictError } from '@/server/core/errors';
import { getDateInZone } from '@/server/core/time-zone';
import type { ShiftWithOffice } from '@/server/shifts/serialize-shift';
import { findCredentialGaps, type CredentialRequirement } from '@/shared/rules/credentials';
import { loadCredentials } from './load-credentials';

export function getShiftRequirement({ shift, office }: ShiftWithOffice): CredentialRequirement {
  return {
    profession: shift.profession,
    region: office.region,
    date: getDateInZone(shift.startsAt, shift.timezone),
  };
}

/** The caller holds the candidate's lock, which every upload, review and removal also takes. */
export async function assertCredentialsCoverShift(
  tx: Transaction,
  candidate: CandidateRow,
  shiftWithOffice: ShiftWithOffice,
): Promise<void> {
  const requirement = getShiftRequirement(shiftWithOffice);
  const gaps = findCredentialGaps(await loadCredentials(tx, [candidate.userId]), requirement);
  if (gaps.length === 0) return;

  const problems = gaps.map(({ type, reason }) => `${type} is ${reason}`).join(', ');
  throw new ConflictError(
    'credentials_needed',
    `${problems} for region (${requirement.region}) on date (${requirement.date})`,
    Object.fromEntries(gaps.map(({ type, reason }) => [type, reason])),
  );
}

/** The ids of the candidates whose credentials cover a shift at `office` on `date`. */
export async function findVerifiedCandidateIds(
  db: Queryable,
  candidates: Pick<CandidateRow, 'userId' | 'profession'>[],
  { region }: OfficeRow,
  date: string,
): Promise<Set<string>> {
  const candidateIds = candidates.map(({ userId }) => userId);
  const rows = await loadCredentials(db, candidateIds);
  const verifiedCandidates = candidates.filter(({ userId, profession }) => {
    const ownRows = rows.filter((row) => row.candidateId === userId);
    return findCredentialGaps(ownRows, { profession, region, date }).length === 0;
  });
  return new Set(verifiedCandidates.map(({ userId }) => userId));
}
