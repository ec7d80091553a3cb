import { randomUUID } from 'node:crypto';
import { credentials, type CredentialRow } from '@/drizzle/schema/credentials';
import type { CandidateRow } from '@/drizzle/schema/profiles';
import type { Context } from '@/server/core/context';
import { getSingleRow } from '@/server/core/database';

/** Inserts a verified license unless `values` says otherwise. Writes no file. */
export function insertCredential(
  { db, clock }: Context,
  candidate: CandidateRow,
  values: Partial<CredentialRow> = {},
): Promise<CredentialRow> {
  const now = clock.now();
  return db
    .insert(credentials)
    .values({
      id: randomUUID(),
      candidateId: candidate.userId,
      type: 'license',
      profession: candidate.profession,
      region: candidate.region,
      number: '018452',
      expiresOn: `${now.getUTCFullYear() + 1}-12-31`,
      fileKey: randomUUID(),
      mimeType: 'image/jpeg',
      status: 'verified',
      createdAt: now,
      ...values,
    })
    .returning()
    .then(getSingleRow);
}
