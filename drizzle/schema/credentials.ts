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
    createdAt: timestamp(INSTANT).notNull(),
    reviewedAt: timestamp(INSTANT),
  },
  (table) => [
    index('credentials_candidate_index').on(table.candidateId),
    index('credentials_pending_index')
      .on(table.createdAt, table.id)
      .where(sql`status = 'pending'`),
    index('credentials_expiry_index').on(table.status, table.expiresOn),
  ],
);

export type CredentialRow = typeof credentials.$inferSelect;
