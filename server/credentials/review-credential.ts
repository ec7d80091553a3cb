import { eq } from 'drizzle-orm';
import { auditEvents } from '@/drizzle/schema/audit';
import { credentials, type CredentialRow } from '@/drizzle/schema/credentials';
import { releaseBooking } from '@/server/bookings/release-booking';
import type { Context } from '@/server/core/context';
import { getSingleRow, type Transaction } from '@/server/core/database';
import { ConflictError } from '@/server/core/errors';
import { notifyUser } from '@/server/notifications/notify-user';
import { lockCandidate } from '@/server/profiles/lock-profile';
import { lockShift } from '@/server/shifts/lock-shift';
import type { QueuedCredential } from '@/shared/schemas/credentials';
import { listDependentShifts } from './list-dependent-shifts';
import { loadCredential } from './load-credentials';
import { createCredentialNotification } from './notifications';
import { serializeQueuedCredential } from './serialize-credential';

const TRANSITIONS = {
  credential_verified: { from: 'pending', to: 'verified' },
  credential_rejected: { from: 'pending', to: 'rejected' },
  credential_revoked: { from: 'verified', to: 'rejected' },
} as const;

interface Review {
  id: string;
  action: keyof typeof TRANSITIONS;
  reason?: string;
  expectedFileKey?: string;
}

function assertReviewable(credential: CredentialRow, { action, expectedFileKey }: Review): void {
  const { from } = TRANSITIONS[action];
  if (credential.status !== from) {
    throw new ConflictError(
      `credential_not_${from}`,
      `status (${credential.status}) must be ${from}`,
    );
  }
  if (expectedFileKey !== undefined && expectedFileKey !== credential.fileKey) {
    throw new ConflictError(
      'credential_changed',
      `expectedFileKey (${expectedFileKey}) must equal fileKey (${credential.fileKey})`,
    );
  }
}

/** A shift that the candidate has clocked into keeps its booking, so that its hours are paid. */
async function releaseDependentBookings(
  tx: Transaction,
  credential: CredentialRow,
  now: Date,
): Promise<void> {
  const dependents = await listDependentShifts(tx, credential, now);
  // Several shifts are locked in id order, as in Accept and suspension.
  for (const shiftId of dependents.map(({ shift }) => shift.id).sort()) {
    const { shift, office } = await lockShift(tx, shiftId);
    if (shift.status === 'filled' && shift.candidateId === credential.candidateId) {
      await releaseBooking(tx, { shift, office }, 'released', now);
    }
  }
}

/** Verifies, rejects or revokes a credential, records the decision and tells the candidate. */
export async function reviewCredential(
  { db, clock }: Context,
  coordinatorId: string,
  review: Review,
): Promise<QueuedCredential> {
  const { id, action, reason } = review;
  const status = TRANSITIONS[action].to;
  const { candidateId } = (await loadCredential(db, id)).credential;
  const now = clock.now();

  return db.transaction(async (tx) => {
    await lockCandidate(tx, candidateId);
    const current = await loadCredential(tx, id);
    if (current.credential.status === status) return serializeQueuedCredential(current);
    assertReviewable(current.credential, review);
    if (action === 'credential_revoked')
      await releaseDependentBookings(tx, current.credential, now);

    const credential = await tx
      .update(credentials)
      .set({ status, rejectReason: reason, reviewedAt: now })
      .where(eq(credentials.id, id))
      .returning()
      .then(getSingleRow);
    await tx.insert(auditEvents).values({
      action,
      actorUserId: coordinatorId,
      subjectUserId: candidateId,
      recordId: id,
      note: reason,
      createdAt: now,
    });
    await notifyUser(tx, candidateId, createCredentialNotification(action, credential), now);
    return serializeQueuedCredential({ ...current, credential });
  });
}
