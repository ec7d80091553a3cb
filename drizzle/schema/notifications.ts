import { sql } from 'drizzle-orm';
import { index, jsonb, pgTable, text, timestamp, uniqueIndex, uuid } from 'drizzle-orm/pg-core';
import type { Language } from '@/shared/enums';
import { INSTANT } from './columns';
import { users } from './users';

/** Stored in every language, so that the inbox follows a change of the user's language. */
export type NotificationText = Record<Language, { title: string; body: string }>;

/** The first sort key of the delivery order. */
export const isMatchAlert = sql`(type = 'match_alert')`;

export const notifications = pgTable(
  'notifications',
  {
    id: uuid().primaryKey().defaultRandom(),
    userId: uuid()
      .notNull()
      .references(() => users.id, { onDelete: 'cascade' }),
    type: text().notNull(),
    text: jsonb().$type<NotificationText>().notNull(),
    /** The cuspday:// link that the notification opens. */
    link: text().notNull(),
    /** A user receives at most one notification with the same key. */
    deduplicationKey: text(),
    /** The other user whose name or words `text` contains. Their deletion deletes the row. */
    subjectUserId: uuid().references(() => users.id, { onDelete: 'cascade' }),
    createdAt: timestamp(INSTANT).notNull(),
    /** Set before the send, so that a failed or interrupted send is never repeated. */
    attemptedAt: timestamp(INSTANT),
    readAt: timestamp(INSTANT),
  },
  (table) => [
    uniqueIndex('notifications_deduplication_index').on(table.deduplicationKey, table.userId),
    index('notifications_inbox_index').on(table.userId, table.createdAt, table.id),
    index('notifications_unattempted_index')
      .on(isMatchAlert, table.createdAt)
      .where(sql`attempted_at IS NULL`),
    index('notifications_match_alert_index')
      .on(table.createdAt)
      .where(sql`type = 'match_alert'`),
    index('notifications_subject_index')
      .on(table.subjectUserId)
      .where(sql`subject_user_id IS NOT NULL`),
  ],
);

export type NotificationRow = typeof notifications.$inferSelect;
