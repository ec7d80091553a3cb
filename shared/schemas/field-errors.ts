import { z } from 'zod';
import type { ErrorCode } from '@/shared/error-codes';

export interface ErrorDetail {
  code: ErrorCode;
  /** Technical text. The app shows its own translation of `code`. */
  message: string;
  /** Values for the placeholders in that translation. */
  params?: Record<string, string | number>;
}

/** The first error of each invalid field, by field name. */
export type FieldErrors = Record<string, ErrorDetail>;

export interface ErrorBody {
  error: ErrorDetail & { fields?: FieldErrors };
}

/** Reports a broken rule from a zod refinement or transform, optionally on an object's `field`. */
export function addFieldError(
  context: z.RefinementCtx,
  detail: ErrorDetail,
  field?: string,
): never {
  context.addIssue({
    code: 'custom',
    message: detail.message,
    params: { detail },
    path: field ? [field] : [],
  });
  return z.NEVER;
}

function convertToErrorDetail(issue: z.core.$ZodIssue): ErrorDetail {
  const { message } = issue;
  switch (issue.code) {
    case 'custom':
      return (
        (issue.params?.detail as ErrorDetail | undefined) ?? { code: 'invalid_value', message }
      );
    case 'too_small': {
      const code = issue.origin === 'number' ? 'too_small' : 'required';
      return { code, message, params: { minimum: Number(issue.minimum) } };
    }
    case 'too_big': {
      const code = issue.origin === 'string' ? 'too_long' : 'too_large';
      return { code, message, params: { maximum: Number(issue.maximum) } };
    }
    case 'invalid_type':
    case 'invalid_value':
      return { code: 'required', message };
    case 'invalid_format':
      return { code: issue.format === 'email' ? 'invalid_email' : 'invalid_value', message };
    default:
      return { code: 'invalid_value', message };
  }
}

export function getFieldErrors(error: z.ZodError): FieldErrors {
  const fields: FieldErrors = {};
  for (const issue of error.issues) {
    fields[String(issue.path[0] ?? 'body')] ??= convertToErrorDetail(issue);
  }
  return fields;
}
