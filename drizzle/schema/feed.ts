import { index, pgTable, primaryKey, timestamp, uuid } from 'drizzle-orm/pg-core';
import { INSTANT } from './columns';
import { candidateProfiles } from './profiles';
import { shifts } from './shifts';

export const shiftSkips = pgTable(
  'shift_skips',
  {
    candidateId: uuid()
      .notNull()
      .references(() => candidateProfiles.userId, { onDelete: 'cascade' }),
    shiftId: uuid()
      .notNull()
      .references(() => shifts.id, { onDelete: 'cascade' }),
    at: timestamp(INSTANT).notNull(),
  },
  (table) => [
    primaryKey({ columns: [table.candidateId, table.shiftId] }),
    index('shift_skips_shift_index').on(table.shiftId),
  ],
);
