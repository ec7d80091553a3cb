import type { NextFunction, Request, Response } from 'express';
import { ZodError } from 'zod';
import { getFieldErrors, type ErrorBody } from '@/shared/schemas/field-errors';
import { isConnectionError, isForeignKeyViolation } from './database-errors';
import { HttpError, ValidationError } from './errors';

/** Express and its body parser mark a malformed request with a 4xx `status`. */
function isRequestError(error: unknown): error is Error & { status: number } {
  return (
    error instanceof Error &&
    'status' in error &&
    typeof error.status === 'number' &&
    error.status < 500
  );
}

export function convertToHttpError(error: unknown): HttpError {
  if (error instanceof HttpError) return error;
  if (error instanceof ZodError) return new ValidationError(getFieldErrors(error));
  if (isRequestError(error)) {
    const code = error.status === 413 ? 'payload_too_large' : 'invalid_input';
    return new HttpError(error.status, code, error.message);
  }
  if (isForeignKeyViolation(error))
    return new HttpError(404, 'not_found', 'a referenced record was deleted during the request');
  if (isConnectionError(error))
    return new HttpError(503, 'unavailable', 'the database does not answer');
  return new HttpError(500, 'internal_error', 'the request failed; the server log has the cause');
}

export function handleError(
  error: unknown,
  request: Request,
  response: Response<ErrorBody>,
  _next: NextFunction,
): void {
  const httpError = convertToHttpError(error);
  if (httpError.status >= 500) request.log.error({ err: error }, 'request failed');
  if (response.headersSent) {
    response.destroy();
    return;
  }

  const { status, code, message, params } = httpError;
  const fields = httpError instanceof ValidationError ? httpError.fields : undefined;
  response.status(status).json({ error: { code, message, params, fields } });
}
