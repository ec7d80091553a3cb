import { sql } from 'drizzle-orm';
import {
  boolean,
  doublePrecision,
  index,
  pgTable,
  text,
  timestamp,
  uuid,
} from 'drizzle-orm/pg-core';
import { INSTANT, professionEnum } from './columns';
import { candidateProfiles } from './profiles';

// The exclusion constraint availability_blocks_no_overlap is declared in a migration.
export const availabilityBlocks = pgTable(
  'availability_blocks',
  {
    id: uuid().primaryKey().defaultRandom(),
    candidateId: uuid()
      .notNull()
      .references(() => candidateProfiles.userId, { onDelete: 'cascade' }),
    startsAt: timestamp(INSTANT).notNull(),
    endsAt: timestamp(INSTANT).notNull(),
    note: text(),
    broadcast: boolean().notNull(),
    /** Shared by the blocks of one weekly repetition. */
    seriesId: uuid(),
    /** Copied from the candidate's profile, so that the search filters inside one index. */
    profession: professionEnum().notNull(),
    lat: doublePrecision().notNull(),
    lng: doublePrecision().notNull(),
  },
  (table) => [
    index('availability_blocks_search_index')
      .on(table.profession, table.startsAt, table.id, table.lat, table.lng, table.endsAt)
      .where(sql`broadcast`),
    index('availability_blocks_candidate_index').on(table.candidateId, table.startsAt),
    index('availability_blocks_end_index').on(table.endsAt),
  ],
);

export type AvailabilityBlockRow = typeof availabilityBlocks.$inferSelect;
