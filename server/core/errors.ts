import type { ErrorCode } from '@/shared/error-codes';
import type { ErrorDetail, FieldErrors } from '@/shared/schemas/field-errors';

/** An error that the API reports to its caller. */
export class HttpError extends Error {
  constructor(
    readonly status: number,
    readonly code: ErrorCode,
    message: string,
    readonly params?: ErrorDetail['params'],
  ) {
    super(message);
  }
}

/** 400: the named fields are invalid. A form shows each error under its field. */
export class ValidationError extends HttpError {
  constructor(readonly fields: FieldErrors) {
    const problems = Object.entries(fields).map(([name, { message }]) => `${name}: ${message}`);
    super(400, 'invalid_input', problems.join('; '));
  }
}

/** 404: the record does not exist, or the caller may not see it. */
export class NotFoundError extends HttpError {
  constructor(recordType: string, id: string) {
    super(404, 'not_found', `${recordType} (${id}) not found`);
  }
}

/** 409: a rule or the record's state refuses the operation. */
export class ConflictError extends HttpError {
  constructor(code: ErrorCode, message: string, params?: ErrorDetail['params']) {
    super(409, code, message, params);
  }
}
