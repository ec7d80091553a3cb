import { randomUUID } from 'node:crypto';
import { eq } from 'drizzle-orm';
import { credentialFiles, type CredentialRow } from '@/drizzle/schema/credentials';
import type { Context } from '@/server/core/context';
import { getSingleRow, type Queryable } from '@/server/core/database';
import { HOUR_MS, addMilliseconds } from '@/shared/rules/time';
import { throwFileStoreError } from './file-errors';

const RESERVATION_DURATION_MS = HOUR_MS;

/** Writes a file and returns its key. The file becomes an orphan unless attachFile follows. */
export async function storeFile(
  { db, clock, fileStore }: Context,
  content: Buffer,
  uploadHash: string,
): Promise<string> {
  const key = randomUUID();
  const reservedUntil = addMilliseconds(clock.now(), RESERVATION_DURATION_MS);
  // The row commits first, so that a crash at any later point leaves no unrecorded file.
  await db.insert(credentialFiles).values({ key, uploadHash, reservedUntil });
  await fileStore.write(key, content).catch(throwFileStoreError);
  return key;
}

/** Links the file of `fileKey` to the credential, and makes its previous file an orphan. */
export async function attachFile(tx: Queryable, { id, fileKey }: CredentialRow): Promise<void> {
  await tx
    .update(credentialFiles)
    .set({ credentialId: null })
    .where(eq(credentialFiles.credentialId, id));
  await tx
    .update(credentialFiles)
    .set({ credentialId: id, reservedUntil: null })
    .where(eq(credentialFiles.key, fileKey))
    .returning()
    .then(getSingleRow);
}
