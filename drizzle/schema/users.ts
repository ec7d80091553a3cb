import { sql } from 'drizzle-orm';
import { index, integer, pgEnum, pgTable, text, timestamp, uuid } from 'drizzle-orm/pg-core';
import { LANGUAGES, ROLES } from '@/shared/enums';
import { INSTANT } from './columns';

export const roleEnum = pgEnum('role', ROLES);
export const languageEnum = pgEnum('language', LANGUAGES);

export const users = pgTable(
  'users',
  {
    id: uuid().primaryKey().defaultRandom(),
    /** The `sub` claim of session tokens. */
    authSubject: uuid().notNull().defaultRandom(),
    role: roleEnum().notNull(),
    email: text().notNull().unique(),
    language: languageEnum().notNull().default('en'),
    createdAt: timestamp(INSTANT).notNull(),
    suspendedAt: timestamp(INSTANT),
    suspensionReason: text(),
    deletionRequestedAt: timestamp(INSTANT),
  },
  (table) => [
    index('users_creation_index').on(table.createdAt, table.id),
    index('users_email_search_index').using('gin', table.email.op('gin_trgm_ops')),
    index('users_deletion_index')
      .on(table.deletionRequestedAt, table.id)
      .where(sql`deletion_requested_at IS NOT NULL`),
  ],
);

export const sessions = pgTable(
  'sessions',
  {
    id: uuid().primaryKey().defaultRandom(),
    userId: uuid()
      .notNull()
      .references(() => users.id, { onDelete: 'cascade' }),
    /** Stored on the session, so that revoking the session removes it. */
    pushToken: text(),
    expiresAt: timestamp(INSTANT).notNull(),
  },
  (table) => [
    index('sessions_user_index').on(table.userId),
    index('sessions_push_token_index').using('hash', table.pushToken),
    index('sessions_expiry_index').on(table.expiresAt),
  ],
);

export const signInCodes = pgTable('sign_in_codes', {
  email: text().primaryKey(),
  codeHash: text().notNull(),
  attemptCount: integer().notNull(),
  expiresAt: timestamp(INSTANT).notNull(),
});

export type UserRow = typeof users.$inferSelect;
