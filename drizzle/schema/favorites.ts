import { index, pgTable, primaryKey, timestamp, uuid } from 'drizzle-orm/pg-core';
import { INSTANT } from './columns';
import { candidateProfiles, offices } from './profiles';

export const favorites = pgTable(
  'favorites',
  {
    officeId: uuid()
      .notNull()
      .references(() => offices.id),
    candidateId: uuid()
      .notNull()
      .references(() => candidateProfiles.userId, { onDelete: 'cascade' }),
    createdAt: timestamp(INSTANT).notNull(),
  },
  (table) => [
    primaryKey({ columns: [table.officeId, table.candidateId] }),
    index('favorites_candidate_index').on(table.candidateId),
  ],
);
