import { sql } from 'drizzle-orm';
import { date, index, integer, pgEnum, pgTable, text, timestamp, uuid } from 'drizzle-orm/pg-core';
import { CREDENTIAL_STATUSES, CREDENTIAL_TYPES } from '@/shared/enums';
import { INSTANT, professionEnum } from './columns';
import { candidateProfiles } from './profiles';

export const credentialTypeEnum = pgEnum('credential_type', CREDENTIAL_TYPES);
export const credentialStatusEnum = pgEnum('credential_status', CREDENTIAL_STATUSES);

export const credentials = pgTable(
  'credentials',
  {
    id: uuid().primaryKey(),
    candidateId: uuid()
      .notNull()
      .references(() => candidateProfiles.userId, { onDelete: 'cascade' }),
    type: credentialTypeEnum().notNull(),
    /** The candidate's profession at upload. A license counts only for this profession. */
    profession: professionEnum().notNull(),
    region: text().notNull(),
    number: text().notNull(),
    expiresOn: date().notNull(),
    fileKey: text().notNull(),
    mimeType: text().notNull(),
    pageCount: integer().notNull().default(1),
    status: credentialStatusEnum().notNull().default('pending'),
    rejectReason: text(),
    /** The time of the latest upload. */
    createdAt: timestamp(INSTANT).notNull(),
    reviewedAt: timestamp(INSTANT),
    /** Null until the expiry reminder task has processed the row. */
    remindedAt: timestamp(INSTANT),
  },
  (table) => [
    index('credentials_candidate_index').on(table.candidateId),
    index('credentials_queue_index').on(table.status, table.createdAt, table.id),
    index('credentials_reminder_index')
      .on(table.expiresOn)
      .where(sql`status = 'verified' AND reminded_at IS NULL`),
    index('credentials_expiry_index').on(table.status, table.expiresOn),
  ],
);

/** One row for each file in the file store. It is inserted before the file and deleted after it. */
export const credentialFiles = pgTable(
  'credential_files',
  {
    key: text().primaryKey(),
    /** Null during the upload, and after the credential is deleted or uploaded again. */
    credentialId: uuid().references(() => credentials.id, { onDelete: 'set null' }),
    /** SHA-256 of the request's fields and file, which identifies a repeated request. */
    uploadHash: text().notNull(),
    /** While the upload may still commit, the file is not an orphan. Null after the commit. */
    reservedUntil: timestamp(INSTANT),
  },
  (table) => [index('credential_files_credential_index').on(table.credentialId)],
);

export type CredentialRow = typeof credentials.$inferSelect;
