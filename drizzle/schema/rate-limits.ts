import { integer, pgTable, text, timestamp } from 'drizzle-orm/pg-core';
import { INSTANT } from './columns';

export const rateLimits = pgTable('rate_limits', {
  /** An HMAC, so that the table holds no e-mail or IP address. */
  keyHash: text().primaryKey(),
  hitCount: integer().notNull(),
  resetsAt: timestamp(INSTANT).notNull(),
});
