import { createHash } from 'node:crypto';
import { eq } from 'drizzle-orm';
import { credentialFiles, credentials, type CredentialRow } from '@/drizzle/schema/credentials';
import type { CandidateRow } from '@/drizzle/schema/profiles';
import type { Context } from '@/server/core/context';
import type { Queryable, Transaction } from '@/server/core/database';
import { ConflictError, NotFoundError } from '@/server/core/errors';
import { lockCandidate } from '@/server/profiles/lock-profile';
import type { CredentialFields } from '@/shared/schemas/credentials';
import { prepareDocument } from './prepare-document';
import type { UploadedFile } from './receive-upload';
import { attachFile, storeFile } from './store-file';

interface Upload {
  id: string;
  fields: CredentialFields;
  file: UploadedFile;
}

interface UploadIdentity {
  id: string;
  candidateId: string;
  uploadHash: string;
}

const MAX_CREDENTIAL_COUNT = 50;

function hashUpload({ fields, file }: Upload): string {
  return createHash('sha256').update(JSON.stringify(fields)).update(file.content).digest('hex');
}

async function assertBelowCredentialLimit(db: Queryable, candidateId: string): Promise<void> {
  const credentialCount = await db.$count(credentials, eq(credentials.candidateId, candidateId));
  if (credentialCount < MAX_CREDENTIAL_COUNT) return;
  throw new ConflictError(
    'credential_limit_reached',
    `a candidate can hold at most ${MAX_CREDENTIAL_COUNT} credentials`,
    { maximum: MAX_CREDENTIAL_COUNT },
  );
}

/** Throws if the upload is refused. Returns the saved credential if the request is a repeat. */
async function checkUpload(
  db: Queryable,
  { id, candidateId, uploadHash }: UploadIdentity,
): Promise<CredentialRow | undefined> {
  const [existing] = await db
    .select({ credential: credentials, uploadHash: credentialFiles.uploadHash })
    .from(credentials)
    .leftJoin(credentialFiles, eq(credentialFiles.key, credentials.fileKey))
    .where(eq(credentials.id, id));
  if (!existing) {
    await assertBelowCredentialLimit(db, candidateId);
    return undefined;
  }

  const { credential } = existing;
  if (credential.candidateId !== candidateId) throw new NotFoundError('credential', id);
  if (credential.status === 'rejected') return undefined;
  if (existing.uploadHash === uploadHash) return credential;
  if (credential.status === 'pending') return undefined;
  throw new ConflictError(
    'credential_not_editable',
    `status (${credential.status}) must be pending or rejected; a renewal needs a new id`,
  );
}

async function savePendingCredential(
  tx: Transaction,
  values: typeof credentials.$inferInsert,
): Promise<CredentialRow> {
  const [credential] = await tx
    .insert(credentials)
    .values(values)
    .onConflictDoUpdate({
      target: credentials.id,
      set: { ...values, status: 'pending', rejectReason: null, reviewedAt: null, remindedAt: null },
      // The candidate's lock does not stop another candidate from inserting the same id.
      setWhere: eq(credentials.candidateId, values.candidateId),
    })
    .returning();
  if (!credential) throw new NotFoundError('credential', values.id);
  await attachFile(tx, credential);
  return credential;
}

/** Creates a pending credential, or replaces the fields and file of a pending or rejected one. */
export async function uploadCredential(
  context: Context,
  { userId: candidateId, profession }: CandidateRow,
  upload: Upload,
): Promise<CredentialRow> {
  const { id, fields, file } = upload;
  const identity = { id, candidateId, uploadHash: hashUpload(upload) };
  const savedCredential = await checkUpload(context.db, identity);
  if (savedCredential) return savedCredential;

  const { content, mimeType, pageCount } = await prepareDocument(context, file);
  const fileKey = await storeFile(context, content, identity.uploadHash);
  const values = { ...fields, id, candidateId, profession, fileKey, mimeType, pageCount };

  return context.db.transaction(async (tx) => {
    await lockCandidate(tx, candidateId);
    // A repeat or a review may have committed while the file was processed.
    const concurrentlySavedCredential = await checkUpload(tx, identity);
    if (concurrentlySavedCredential) return concurrentlySavedCredential;
    return savePendingCredential(tx, { ...values, createdAt: context.clock.now() });
  });
}
