import { date, integer, pgTable, uuid } from 'drizzle-orm/pg-core';
import { candidateProfiles } from './profiles';

/** Match alerts sent on `localDate`, the latest day with an alert in the candidate's home zone. */
export const dailyAlertCounts = pgTable('daily_alert_counts', {
  candidateId: uuid()
    .primaryKey()
    .references(() => candidateProfiles.userId, { onDelete: 'cascade' }),
  localDate: date().notNull(),
  alertCount: integer().notNull(),
});
