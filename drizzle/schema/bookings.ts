import { sql } from 'drizzle-orm';
import { index, pgEnum, pgTable, timestamp, uniqueIndex, uuid } from 'drizzle-orm/pg-core';
import { BOOKING_END_REASONS } from '@/shared/enums';
import { INSTANT } from './columns';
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
    /** `officeId` and `startsAt` are copied from the shift at Accept, for the indexes below. */
    officeId: uuid()
      .notNull()
      .references(() => offices.id),
    startsAt: timestamp(INSTANT).notNull(),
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
