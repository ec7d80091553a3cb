import { sql } from 'drizzle-orm';
import {
  index,
  integer,
  pgEnum,
  pgTable,
  text,
  timestamp,
  uniqueIndex,
  uuid,
} from 'drizzle-orm/pg-core';
import { BOOKING_END_REASONS } from '@/shared/enums';
import { INSTANT, professionEnum } from './columns';
import { candidateProfiles, offices } from './profiles';
import { shifts } from './shifts';

export const bookingEndReasonEnum = pgEnum('booking_end_reason', BOOKING_END_REASONS);

export const bookings = pgTable(
  'bookings',
  {
    id: uuid().primaryKey().defaultRandom(),
    shiftId: uuid()
      .notNull()
      .references(() => shifts.id),
    /** Null after the candidate's deletion. */
    candidateId: uuid().references(() => candidateProfiles.userId, { onDelete: 'set null' }),
    /** Copied from the shift, for the index below. */
    officeId: uuid()
      .notNull()
      .references(() => offices.id),
    /** `profession` to `notes` are the shift's terms at Accept. */
    profession: professionEnum().notNull(),
    startsAt: timestamp(INSTANT).notNull(),
    endsAt: timestamp(INSTANT).notNull(),
    timezone: text().notNull(),
    breakMinutes: integer().notNull(),
    hourlyRateCents: integer().notNull(),
    notes: text().notNull().default(''),
    createdAt: timestamp(INSTANT).notNull(),
    /** Null for an upcoming, running or worked booking. */
    endedAt: timestamp(INSTANT),
    endReason: bookingEndReasonEnum(),
  },
  (table) => [
    uniqueIndex('bookings_active_index')
      .on(table.shiftId)
      .where(sql`ended_at IS NULL`),
    index('bookings_shift_index').on(table.shiftId),
    index('bookings_candidate_index').on(table.candidateId, table.startsAt, table.id),
    index('bookings_office_index').on(table.officeId, table.candidateId),
  ],
);

export type BookingRow = typeof bookings.$inferSelect;
