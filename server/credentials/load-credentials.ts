import { desc, eq, inArray, type SQL } from 'drizzle-orm';
import { credentials, type CredentialRow } from '@/drizzle/schema/credentials';
import { candidateProfiles } from '@/drizzle/schema/profiles';
import { users } from '@/drizzle/schema/users';
import type { Queryable } from '@/server/core/database';
import { NotFoundError } from '@/server/core/errors';
import { PAGE_QUERY_LIMIT } from '@/server/core/pagination';
import type { CredentialWithCandidate } from './serialize-credential';

/** Every credential of the candidates, newest first. */
export function loadCredentials(db: Queryable, candidateIds: string[]): Promise<CredentialRow[]> {
  return db
    .select()
    .from(credentials)
    .where(inArray(credentials.candidateId, candidateIds))
    .orderBy(desc(credentials.createdAt), desc(credentials.id));
}

/** Returns at most PAGE_QUERY_LIMIT records. */
export function selectCredentials(
  db: Queryable,
  condition: SQL | undefined,
  order: SQL[] = [],
): Promise<CredentialWithCandidate[]> {
  return db
    .select({
      credential: credentials,
      candidate: candidateProfiles,
      candidateLanguage: users.language,
    })
    .from(credentials)
    .innerJoin(candidateProfiles, eq(candidateProfiles.userId, credentials.candidateId))
    .innerJoin(users, eq(users.id, credentials.candidateId))
    .where(condition)
    .orderBy(...order)
    .limit(PAGE_QUERY_LIMIT);
}

export async function loadCredential(db: Queryable, id: string): Promise<CredentialWithCandidate> {
  const [row] = await selectCredentials(db, eq(credentials.id, id));
  if (!row) throw new NotFoundError('credential', id);
  return row;
}
