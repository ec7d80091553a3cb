import { isAxiosError } from 'axios';
import type { ErrorBody } from '@/shared/schemas/field-errors';

export type ApiError = ErrorBody['error'] & {
  /** True when the same request may succeed later: no response, or a fault of the server. */
  isRetryable: boolean;
};

/** Reads the API's error from anything that a request threw. */
export function getApiError(error: unknown): ApiError {
  if (!isAxiosError<Partial<ErrorBody> | undefined>(error)) {
    return { code: 'internal_error', message: String(error), isRetryable: true };
  }
  const { response, message } = error;
  if (!response) return { code: 'network_error', message, isRetryable: true };
  // A proxy or a captive portal answers without the API's error body.
  if (!response.data?.error?.code) return { code: 'unavailable', message, isRetryable: true };
  return { ...response.data.error, isRetryable: response.status >= 500 };
}
