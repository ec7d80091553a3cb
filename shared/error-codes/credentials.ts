/** The reasons for which an uploaded file is refused. */
export const FILE_ERROR_CODES = [
  'file_too_large',
  'file_type_unsupported',
  'file_mislabelled',
  'file_corrupt',
  'file_password_protected',
  'file_too_many_pages',
  'file_too_many_pixels',
] as const;
export type FileErrorCode = (typeof FILE_ERROR_CODES)[number];

export type CredentialErrorCode =
  | FileErrorCode
  | 'file_required'
  | 'file_store_unavailable'
  | 'expiry_in_past'
  | 'credentials_needed'
  | 'credential_limit_reached'
  | 'credential_not_editable'
  | 'credential_changed'
  | 'credential_not_pending'
  | 'credential_not_verified'
  | 'credential_in_use';
