import { eq } from 'drizzle-orm';
import { auditEvents } from '@/drizzle/schema/audit';
import { credentials, type CredentialRow } from '@/drizzle/schema/credentials';
import { releaseCandidateBookings } from '@/server/bookings/release-booking';
import type { Context } from '@/server/core/context';
import { getSingleRow } from '@/server/core/database';
import { ConflictError } from '@/server/core/errors';
import { notifyUser } from '@/server/notifications/notify-user';
import { lockCandidate } from '@/server/profiles/lock-profile';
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
    if (action === 'credential_revoked') {
      const dependents = await listDependentShifts(tx, current.credential, now);
      const shiftIds = dependents.map(({ shift }) => shift.id);
      await releaseCandidateBookings(tx, candidateId, shiftIds, now);
    }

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
