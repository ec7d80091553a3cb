import type { CandidateRow } from '@/drizzle/schema/profiles';
import type { Context } from '@/server/core/context';
import type { CredentialStatus } from '@/shared/enums';
import type { Page } from '@/shared/schemas/common';
import type { Credential } from '@/shared/schemas/credentials';
import { loadCredentials } from './load-credentials';
import { serializeCredential } from './serialize-credential';

/** Always one page: the app needs every credential to find gaps, and uploads limit their count. */
export async function listOwnCredentials(
  { db }: Context,
  candidate: CandidateRow | null,
  status: CredentialStatus | undefined,
): Promise<Page<Credential>> {
  if (!candidate) return { items: [], nextCursor: null };
  const rows = await loadCredentials(db, [candidate.userId]);
  const items = rows
    .filter((row) => status === undefined || row.status === status)
    .map((row) => serializeCredential(row, candidate.timezone));
  return { items, nextCursor: null };
}
