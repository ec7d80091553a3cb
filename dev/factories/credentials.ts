import { randomUUID } from 'node:crypto';
import { credentials, type CredentialRow } from '@/drizzle/schema/credentials';
import type { CandidateRow } from '@/drizzle/schema/profiles';
import type { Context } from '@/server/core/context';
import { getSingleRow } from '@/server/core/database';
import { attachFile, storeFile } from '@/server/credentials/store-file';
import { getFullName } from '@/server/profiles/serialize-candidate';
import { eq } from 'drizzle-orm';
import { drawCredentialImage } from './credential-image';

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

/** Inserts a credential like insertCredential, with a drawn card as its file. */
export async function insertCredentialWithFile(
  context: Context,
  candidate: CandidateRow,
  values: Partial<CredentialRow> = {},
): Promise<CredentialRow> {
  const row = await insertCredential(context, candidate, values);
  const image = await drawCredentialImage(row, getFullName(candidate));
  const credential = await context.db
    .update(credentials)
    .set({ fileKey: await storeFile(context, image, randomUUID()) })
    .where(eq(credentials.id, row.id))
    .returning()
    .then(getSingleRow);
  await attachFile(context.db, credential);
  return credential;
}
