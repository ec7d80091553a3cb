import { idSchema, pageQuerySchema } from './common';
import type { UserSummary } from './users';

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

export const auditQuerySchema = pageQuerySchema.extend({ subjectUserId: idSchema.optional() });

export interface AuditEvent {
  id: string;
  action: AuditAction;
  /** Null for a scheduled task, or after the actor's deletion. */
  actor: UserSummary | null;
  /** Null after the subject's deletion. */
  subject: UserSummary | null;
  note: string | null;
  createdAt: string;
}
