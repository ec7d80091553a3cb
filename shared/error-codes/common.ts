type RequestErrorCode =
  | 'invalid_input'
  | 'unauthenticated'
  | 'forbidden'
  | 'not_found'
  | 'payload_too_large'
  | 'rate_limited'
  | 'internal_error'
  | 'unavailable'
  | 'network_error'
  | 'onboarding_required'
  | 'deletion_pending';

type FieldErrorCode =
  | 'required'
  | 'invalid_value'
  | 'invalid_email'
  | 'invalid_amount'
  | 'amount_out_of_range'
  | 'too_small'
  | 'too_large'
  | 'too_long'
  | 'nonexistent_time';

export type CommonErrorCode = RequestErrorCode | FieldErrorCode;
