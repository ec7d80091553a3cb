import { HttpError } from '@/server/core/errors';
import type { FileErrorCode } from '@/shared/error-codes/credentials';
import {
  MAX_FILE_MEGABYTES,
  MAX_PDF_PAGE_COUNT,
  MAX_PHOTO_MEGAPIXELS,
} from '@/shared/rules/documents';

const FILE_ERRORS: Record<FileErrorCode, [status: number, message: string]> = {
  file_too_large: [413, `file must be at most ${MAX_FILE_MEGABYTES} MB`],
  file_too_many_pages: [413, `file must have at most ${MAX_PDF_PAGE_COUNT} pages`],
  file_too_many_pixels: [413, `file must have at most ${MAX_PHOTO_MEGAPIXELS} megapixels`],
  file_type_unsupported: [415, 'file must be a JPEG, PNG, WebP or PDF'],
  file_mislabelled: [415, 'file is declared as a JPEG, PNG, WebP or PDF, but its content is not'],
  file_corrupt: [400, 'file cannot be decoded'],
  file_password_protected: [400, 'file is an encrypted PDF'],
};

export function createFileError(code: FileErrorCode): HttpError {
  const [status, message] = FILE_ERRORS[code];
  return new HttpError(status, code, message);
}

/** Throws 503. The error handler logs `cause`. */
export function throwFileStoreError(cause: unknown): never {
  const message = 'the upload directory is not accessible; the server log has the cause';
  throw Object.assign(new HttpError(503, 'file_store_unavailable', message), { cause });
}
