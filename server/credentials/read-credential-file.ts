import { and, eq, gte, isNull } from 'drizzle-orm';
import { auditEvents } from '@/drizzle/schema/audit';
import { bookings } from '@/drizzle/schema/bookings';
import type { CredentialRow } from '@/drizzle/schema/credentials';
import { shifts } from '@/drizzle/schema/shifts';
import type { Account } from '@/server/accounts/account';
import type { Context } from '@/server/core/context';
import { NotFoundError } from '@/server/core/errors';
import { FILE_ACCESS_PERIOD_MS } from '@/shared/rules/credentials';
import { addMilliseconds } from '@/shared/rules/time';
import { throwFileStoreError } from './file-errors';
import { loadCredential } from './load-credentials';
import { JPEG_MIME_TYPE, PDF_MIME_TYPE } from './prepare-document';

interface FileResponse {
  content: Buffer;
  mimeType: string;
}

async function canReadFile(
  { db, clock }: Context,
  { user, office }: Account,
  credential: CredentialRow,
): Promise<boolean> {
  if (user.role === 'coordinator') return true;
  if (!office || credential.status !== 'verified') return false;

  const [booking] = await db
    .select({ id: bookings.id })
    .from(bookings)
    .innerJoin(shifts, eq(shifts.id, bookings.shiftId))
    .where(
      and(
        eq(bookings.officeId, office.id),
        eq(bookings.candidateId, credential.candidateId),
        isNull(bookings.endedAt),
        gte(shifts.endsAt, addMilliseconds(clock.now(), -FILE_ACCESS_PERIOD_MS)),
      ),
    )
    .limit(1);
  return booking !== undefined;
}

/** Returns the stored file, or with `pageNumber` (from 1) that page as a JPEG. Records the read. */
export async function readCredentialFile(
  context: Context,
  reader: Account,
  id: string,
  pageNumber?: number,
): Promise<FileResponse> {
  const { db, clock, fileStore, workerPool } = context;
  const { credential } = await loadCredential(db, id);
  if (!(await canReadFile(context, reader, credential))) throw new NotFoundError('credential', id);
  if (pageNumber !== undefined && pageNumber > credential.pageCount) {
    throw new NotFoundError('page', String(pageNumber));
  }

  const content = await fileStore.read(credential.fileKey).catch(throwFileStoreError);
  await db.insert(auditEvents).values({
    action: 'credential_file_read',
    actorUserId: reader.user.id,
    subjectUserId: credential.candidateId,
    recordId: id,
    createdAt: clock.now(),
  });

  const { mimeType } = credential;
  if (pageNumber === undefined || mimeType !== PDF_MIME_TYPE) return { content, mimeType };
  const jpeg = await workerPool.run('renderPdfPage', { content, pageIndex: pageNumber - 1 });
  return { content: Buffer.from(jpeg), mimeType: JPEG_MIME_TYPE };
}
