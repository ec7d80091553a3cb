import { sql } from 'drizzle-orm';
import {
  doublePrecision,
  index,
  integer,
  pgEnum,
  pgTable,
  text,
  timestamp,
  uuid,
} from 'drizzle-orm/pg-core';
import { CANCEL_REASONS, SHIFT_STATUSES } from '@/shared/enums';
import { INSTANT, currencyEnum, professionEnum } from './columns';
import { candidateProfiles, offices } from './profiles';

export const shiftStatusEnum = pgEnum('shift_status', SHIFT_STATUSES);
export const cancelReasonEnum = pgEnum('cancel_reason', CANCEL_REASONS);

// The exclusion constraint shifts_no_overlap is declared in a migration: Drizzle has no syntax for it.
export const shifts = pgTable(
  'shifts',
  {
    id: uuid().primaryKey().defaultRandom(),
    /** Client-generated, and shared by the shifts of one posting. */
    postingId: uuid().notNull(),
    officeId: uuid()
      .notNull()
      .references(() => offices.id),
    profession: professionEnum().notNull(),
    startsAt: timestamp(INSTANT).notNull(),
    endsAt: timestamp(INSTANT).notNull(),
    /** The office's zone. A finished shift keeps it when the office moves. */
    timezone: text().notNull(),
    /** ISO weekday of `startsAt` in `timezone`, for the feed's weekday filter. */
    weekday: integer().notNull(),
    breakMinutes: integer().notNull(),
    hourlyRateCents: integer().notNull(),
    currency: currencyEnum().notNull(),
    notes: text().notNull().default(''),
    /** Copied from the office, so that the feed filters inside one index. */
    lat: doublePrecision().notNull(),
    lng: doublePrecision().notNull(),
    status: shiftStatusEnum().notNull().default('open'),
    /** Incremented when the terms change. */
    version: integer().notNull().default(1),
    /** The current holder only. History belongs to bookings. */
    candidateId: uuid().references(() => candidateProfiles.userId, { onDelete: 'set null' }),
    offeredToId: uuid().references(() => candidateProfiles.userId, { onDelete: 'set null' }),
    /** The candidate who declined the latest offer. */
    declinedById: uuid().references(() => candidateProfiles.userId, { onDelete: 'set null' }),
    /** While not null, only `offeredToId` sees the shift. A task clears it at this time. */
    privateUntil: timestamp(INSTANT),
    /** Shifts with the same value share one alert: a posting, or a reopening. */
    fanOutId: uuid().notNull(),
    /** Null until the alerts of `fanOutId` are written. */
    alertedAt: timestamp(INSTANT),
    alertedCount: integer().notNull().default(0),
    cancelReason: cancelReasonEnum(),
    cancelledAt: timestamp(INSTANT),
    createdAt: timestamp(INSTANT).notNull(),
  },
  (table) => [
    index('shifts_feed_index')
      .on(table.profession, table.startsAt, table.id, table.lat, table.lng)
      .where(sql`status = 'open'`),
    index('shifts_office_index').on(table.officeId, table.status, table.startsAt, table.id),
    index('shifts_office_start_index').on(table.officeId, table.startsAt, table.id),
    index('shifts_office_created_index').on(table.officeId, table.createdAt),
    index('shifts_rate_guidance_index')
      .on(
        table.profession,
        table.currency,
        table.lat,
        table.lng,
        table.startsAt,
        table.officeId,
        table.hourlyRateCents,
      )
      .where(sql`status IN ('filled', 'in_progress', 'completed')`),
    index('shifts_posting_index').on(table.postingId),
    index('shifts_unfinished_index')
      .on(table.status, table.startsAt)
      .where(sql`status IN ('open', 'filled', 'in_progress')`),
    index('shifts_unalerted_index')
      .on(table.fanOutId)
      .where(sql`status = 'open' AND alerted_at IS NULL`),
    index('shifts_private_index')
      .on(table.privateUntil)
      .where(sql`status = 'open' AND private_until IS NOT NULL`),
    index('shifts_candidate_index')
      .on(table.candidateId, table.startsAt)
      .where(sql`candidate_id IS NOT NULL`),
    index('shifts_offered_index')
      .on(table.offeredToId)
      .where(sql`offered_to_id IS NOT NULL`),
    index('shifts_declined_index')
      .on(table.declinedById)
      .where(sql`declined_by_id IS NOT NULL`),
  ],
);

export type ShiftRow = typeof shifts.$inferSelect;
