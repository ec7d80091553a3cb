import { fileTypeFromBuffer } from 'file-type';
import type { Context } from '@/server/core/context';
import { createFileError } from './file-errors';
import type { UploadedFile } from './receive-upload';

interface PreparedDocument {
  content: Buffer;
  mimeType: string;
  pageCount: number;
}

export const JPEG_MIME_TYPE = 'image/jpeg';
export const PDF_MIME_TYPE = 'application/pdf';
const SUPPORTED_MIME_TYPES = [JPEG_MIME_TYPE, 'image/png', 'image/webp', PDF_MIME_TYPE];

/** Detects the file's type from its content, checks its limits, and returns what is stored. */
export async function prepareDocument(
  { workerPool }: Context,
  { content, declaredMimeType }: UploadedFile,
): Promise<PreparedDocument> {
  // Detection throws when the content ends inside a header.
  const fileType = await fileTypeFromBuffer(content).catch(() => {
    throw createFileError('file_corrupt');
  });
  if (!fileType || !SUPPORTED_MIME_TYPES.includes(fileType.mime)) {
    const isMislabelled = SUPPORTED_MIME_TYPES.includes(declaredMimeType);
    throw createFileError(isMislabelled ? 'file_mislabelled' : 'file_type_unsupported');
  }

  if (fileType.mime === PDF_MIME_TYPE) {
    const pdf = await workerPool.run('inspectPdf', content);
    if ('errorCode' in pdf) throw createFileError(pdf.errorCode);
    return { content, mimeType: PDF_MIME_TYPE, pageCount: pdf.pageCount };
  }

  const photo = await workerPool.run('normalizePhoto', content);
  if ('errorCode' in photo) throw createFileError(photo.errorCode);
  return { content: Buffer.from(photo.jpeg), mimeType: JPEG_MIME_TYPE, pageCount: 1 };
}
