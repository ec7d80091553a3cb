import { and, eq } from 'drizzle-orm';
import { credentials } from '@/drizzle/schema/credentials';
import { candidateProfiles } from '@/drizzle/schema/profiles';
import { users } from '@/drizzle/schema/users';
import type { Context } from '@/server/core/context';
import { PAGE_QUERY_LIMIT, createKeyset, createPage } from '@/server/core/pagination';
import type { Page } from '@/shared/schemas/common';
import type { CredentialQuery, QueuedCredential } from '@/shared/schemas/credentials';
import { serializeQueuedCredential } from './serialize-credential';

/** Pending credentials are listed oldest first, and those of any other status newest first. */
export async function listCredentialQueue(
  { db }: Context,
  { status = 'pending', cursor }: CredentialQuery,
): Promise<Page<QueuedCredential>> {
  const direction = status === 'pending' ? 'asc' : 'desc';
  const keyset = createKeyset([credentials.createdAt, credentials.id], direction, cursor);
  const rows = await db
    .select({
      credential: credentials,
      candidate: candidateProfiles,
      candidateLanguage: users.language,
    })
    .from(credentials)
    .innerJoin(candidateProfiles, eq(candidateProfiles.userId, credentials.candidateId))
    .innerJoin(users, eq(users.id, credentials.candidateId))
    .where(and(eq(credentials.status, status), keyset.condition))
    .orderBy(...keyset.order)
    .limit(PAGE_QUERY_LIMIT);
  return createPage(
    rows,
    ({ credential }) => [credential.createdAt, credential.id],
    serializeQueuedCredential,
  );
}
