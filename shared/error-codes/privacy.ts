export type PrivacyErrorCode =
  'deletion_not_requested' | 'deletion_has_disputes' | 'deletion_has_running_shift';
