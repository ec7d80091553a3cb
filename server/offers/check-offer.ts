import type { OfficeRow } from '@/drizzle/schema/profiles';
import type { ShiftRow } from '@/drizzle/schema/shifts';
import { assertCandidateVisible } from '@/server/availability/candidate-visibility';
import type { Transaction } from '@/server/core/database';
import { ConflictError } from '@/server/core/errors';
import { lockCandidate } from '@/server/profiles/lock-profile';
import type { Profession } from '@/shared/enums';

/** Locks the candidate, so that a concurrent block either refuses the offer or withdraws it. */
export async function assertOfferAllowed(
  tx: Transaction,
  office: OfficeRow,
  candidateId: string,
  profession: Profession,
): Promise<void> {
  const candidate = await lockCandidate(tx, candidateId);
  await assertCandidateVisible(tx, office, candidateId);
  if (candidate.profession !== profession) {
    throw new ConflictError(
      'offer_profession_mismatch',
      `profession (${profession}) must equal the candidate's (${candidate.profession})`,
    );
  }
}

export function assertShiftOpen({ status, startsAt }: ShiftRow, now: Date): void {
  if (status !== 'open' || startsAt <= now) {
    throw new ConflictError(
      'offer_shift_closed',
      `status (${status}) must be open and startsAt (${startsAt.toISOString()}) in the future`,
    );
  }
}
