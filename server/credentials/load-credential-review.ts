import { and, desc, eq, inArray, lte } from 'drizzle-orm';
import { auditEvents } from '@/drizzle/schema/audit';
import type { CredentialRow } from '@/drizzle/schema/credentials';
import type { Context } from '@/server/core/context';
import type { Queryable } from '@/server/core/database';
import type { CredentialReview } from '@/shared/schemas/credentials';
import { loadCredential, loadCredentials } from './load-credentials';
import { serializeCredential, serializeQueuedCredential } from './serialize-credential';

async function findPreviousRejectReason(
  db: Queryable,
  credential: CredentialRow,
): Promise<string | null> {
  const [event] = await db
    .select({ note: auditEvents.note })
    .from(auditEvents)
    .where(
      and(
        eq(auditEvents.subjectUserId, credential.candidateId),
        eq(auditEvents.recordId, credential.id),
        inArray(auditEvents.action, ['credential_rejected', 'credential_revoked']),
        lte(auditEvents.createdAt, credential.createdAt),
      ),
    )
    .orderBy(desc(auditEvents.createdAt))
    .limit(1);
  return event?.note ?? null;
}

export async function loadCredentialReview({ db }: Context, id: string): Promise<CredentialReview> {
  const row = await loadCredential(db, id);
  const { credential, candidate } = row;
  const allCredentials = await loadCredentials(db, [candidate.userId]);
  return {
    ...serializeQueuedCredential(row),
    previousRejectReason: await findPreviousRejectReason(db, credential),
    history: allCredentials
      .filter((other) => other.id !== id)
      .map((other) => serializeCredential(other, candidate.timezone)),
  };
}
