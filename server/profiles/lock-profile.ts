// Transactions lock rows in this order to avoid deadlocks: office, candidate, shift, time entry.
import { eq } from 'drizzle-orm';
import {
  candidateProfiles,
  offices,
  type CandidateRow,
  type OfficeRow,
} from '@/drizzle/schema/profiles';
import type { Transaction } from '@/server/core/database';
import { ConflictError, NotFoundError } from '@/server/core/errors';

export async function lockCandidate(tx: Transaction, candidateId: string): Promise<CandidateRow> {
  const [candidate] = await tx
    .select()
    .from(candidateProfiles)
    .where(eq(candidateProfiles.userId, candidateId))
    .for('no key update');
  if (!candidate) throw new NotFoundError('candidate', candidateId);
  return candidate;
}

export async function lockOffice(tx: Transaction, officeId: string): Promise<OfficeRow> {
  const [office] = await tx
    .select()
    .from(offices)
    .where(eq(offices.id, officeId))
    .for('no key update');
  if (!office) throw new NotFoundError('office', officeId);
  return office;
}

/** Refuses a new posting, booking, offer or application from a caller who awaits deletion. */
export function assertProfileActive(profile: CandidateRow | OfficeRow): void {
  if (!profile.isActive) {
    throw new ConflictError('deletion_pending', 'the account has a pending deletion request');
  }
}
