import { index, pgTable, primaryKey, timestamp, uuid } from 'drizzle-orm/pg-core';
import { INSTANT } from './columns';
import { candidateProfiles, offices } from './profiles';
import { roleEnum } from './users';

export const userBlocks = pgTable(
  'user_blocks',
  {
    candidateId: uuid()
      .notNull()
      .references(() => candidateProfiles.userId, { onDelete: 'cascade' }),
    officeId: uuid()
      .notNull()
      .references(() => offices.id),
    /** The side that created the block. Only that side sees or removes it. */
    blockedBy: roleEnum().notNull(),
    createdAt: timestamp(INSTANT).notNull(),
  },
  (table) => [
    primaryKey({ columns: [table.candidateId, table.officeId, table.blockedBy] }),
    index('user_blocks_office_index').on(table.officeId),
  ],
);
