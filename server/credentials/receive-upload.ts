import { promisify } from 'node:util';
import type { Request, Response } from 'express';
import multer, { MulterError } from 'multer';
import { HttpError, ValidationError } from '@/server/core/errors';
import { MAX_FILE_BYTES } from '@/shared/rules/documents';
import { createFileError } from './file-errors';

export interface UploadedFile {
  content: Buffer;
  declaredMimeType: string;
}

const parseMultipartBody = promisify(
  multer({ limits: { fileSize: MAX_FILE_BYTES, files: 1, parts: 10, fieldSize: 1024 } }).single(
    'file',
  ),
);

/** Reads the `file` part into memory, and the text parts into `request.body`. */
export async function receiveUpload(request: Request, response: Response): Promise<UploadedFile> {
  try {
    await parseMultipartBody(request, response);
  } catch (error) {
    if (error instanceof MulterError && error.code === 'LIMIT_FILE_SIZE') {
      throw createFileError('file_too_large');
    }
    throw new HttpError(400, 'invalid_input', `the multipart body is invalid (${String(error)})`);
  }
  if (!request.file) {
    throw new ValidationError({
      file: { code: 'file_required', message: 'the multipart body must have a part named file' },
    });
  }
  return { content: request.file.buffer, declaredMimeType: request.file.mimetype };
}
