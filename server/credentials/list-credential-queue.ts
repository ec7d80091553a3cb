import { and, eq } from 'drizzle-orm';
import { credentials } from '@/drizzle/schema/credentials';
import type { Context } from '@/server/core/context';
import { createKeyset, createPage } from '@/server/core/pagination';
import type { Page } from '@/shared/schemas/common';
import type { CredentialQuery, QueuedCredential } from '@/shared/schemas/credentials';
import { selectCredentials } from './load-credentials';
import { serializeQueuedCredential } from './serialize-credential';

/** Pending credentials are listed oldest first, and those of any other status newest first. */
export async function listCredentialQueue(
  { db }: Context,
  { status = 'pending', cursor }: CredentialQuery,
): Promise<Page<QueuedCredential>> {
  const direction = status === 'pending' ? 'asc' : 'desc';
  const keyset = createKeyset([credentials.createdAt, credentials.id], direction, cursor);
  const condition = and(eq(credentials.status, status), keyset.condition);
  return createPage(
    await selectCredentials(db, condition, keyset.order),
    ({ credential }) => [credential.createdAt, credential.id],
    serializeQueuedCredential,
  );
}
