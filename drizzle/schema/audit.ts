import { index, pgTable, text, timestamp, uuid } from 'drizzle-orm/pg-core';
import type { AuditAction } from '@/shared/schemas/audit';
import { INSTANT } from './columns';
import { users } from './users';

/** Coordinator actions and reads of credential files. */
export const auditEvents = pgTable(
  'audit_events',
  {
    id: uuid().primaryKey().defaultRandom(),
    action: text().$type<AuditAction>().notNull(),
    /** Null for a scheduled task, or after the actor's deletion. */
    actorUserId: uuid().references(() => users.id, { onDelete: 'set null' }),
    subjectUserId: uuid().references(() => users.id, { onDelete: 'set null' }),
    /** The id of the credential, time entry, support ticket or deleted user. */
    recordId: uuid(),
    note: text(),
    createdAt: timestamp(INSTANT).notNull(),
  },
  (table) => [
    index('audit_events_time_index').on(table.createdAt, table.id),
    index('audit_events_subject_index').on(table.subjectUserId, table.createdAt, table.id),
    index('audit_events_actor_index').on(table.actorUserId),
    index('audit_events_record_index').on(table.recordId),
  ],
);
