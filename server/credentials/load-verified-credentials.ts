import { and, eq, inArray } from 'drizzle-orm';
import { credentials } from '@/drizzle/schema/credentials';
import type { Queryable } from '@/server/core/database';
import type { VerifiedCredential } from '@/shared/schemas/credentials';
import { serializeVerifiedCredential } from './serialize-credential';

/** The map has an entry for each of `candidateIds`, with licenses first. */
export async function loadVerifiedCredentials(
  db: Queryable,
  candidateIds: string[],
): Promise<Map<string, VerifiedCredential[]>> {
  const rows = await db
    .select()
    .from(credentials)
    .where(and(inArray(credentials.candidateId, candidateIds), eq(credentials.status, 'verified')))
    .orderBy(credentials.type, credentials.expiresOn, credentials.id);
  return new Map(
    candidateIds.map((id) => [
      id,
      rows.filter((row) => row.candidateId === id).map(serializeVerifiedCredential),
    ]),
  );
}
