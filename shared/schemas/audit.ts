export type AuditAction =
  | 'credential_file_read'
  | 'credential_verified'
  | 'credential_rejected'
  | 'credential_revoked'
  | 'dispute_resolved'
  | 'ticket_answered'
  | 'cancellation_released'
  | 'cancellation_declined'
  | 'user_suspended'
  | 'user_restored'
  | 'deletion_completed';
