import { sql } from 'drizzle-orm';
import {
  boolean,
  doublePrecision,
  index,
  integer,
  pgEnum,
  pgTable,
  text,
  timestamp,
  uuid,
} from 'drizzle-orm/pg-core';
import { DISPUTE_CAUSES, TIME_ENTRY_FLAGS, TIME_ENTRY_STATUSES } from '@/shared/enums';
import { bookings } from './bookings';
import { INSTANT } from './columns';
import { candidateProfiles, offices } from './profiles';
import { shifts } from './shifts';

export const timeEntryStatusEnum = pgEnum('time_entry_status', TIME_ENTRY_STATUSES);
export const disputeCauseEnum = pgEnum('dispute_cause', DISPUTE_CAUSES);

export const timeEntries = pgTable(
  'time_entries',
  {
    id: uuid().primaryKey().defaultRandom(),
    bookingId: uuid()
      .notNull()
      .unique('time_entries_booking_unique')
      .references(() => bookings.id),
    shiftId: uuid()
      .notNull()
      .references(() => shifts.id),
    /** Null after the candidate's deletion. */
    candidateId: uuid().references(() => candidateProfiles.userId, { onDelete: 'set null' }),
    /** `officeId` and `shiftStartsAt` are copied from the shift, for the indexes below. */
    officeId: uuid()
      .notNull()
      .references(() => offices.id),
    shiftStartsAt: timestamp(INSTANT).notNull(),
    status: timeEntryStatusEnum().notNull(),
    /** Identifies the times and flags. Approval and dispute leave it unchanged. */
    version: integer().notNull().default(1),
    clockInAt: timestamp(INSTANT).notNull(),
    clockOutAt: timestamp(INSTANT),
    breakMinutes: integer().notNull(),
    workedMinutes: integer(),
    payCents: integer(),
    inLat: doublePrecision(),
    inLng: doublePrecision(),
    outLat: doublePrecision(),
    outLng: doublePrecision(),
    /** Distances from the office's coordinates when each event arrived. */
    inDistanceMeters: doublePrecision(),
    outDistanceMeters: doublePrecision(),
    /** Whether the office's coordinates were confirmed when the distances were measured. */
    coordinatesConfirmed: boolean().notNull().default(true),
    flags: text({ enum: TIME_ENTRY_FLAGS }).array().notNull().default([]),
    reason: text(),
    clockOutReason: text(),
    originalClockInAt: timestamp(INSTANT),
    originalClockOutAt: timestamp(INSTANT),
    originalBreakMinutes: integer(),
    editReason: text(),
    submittedAt: timestamp(INSTANT),
    approvedAt: timestamp(INSTANT),
    isAutoApproved: boolean().notNull().default(false),
    disputedAt: timestamp(INSTANT),
    disputeCause: disputeCauseEnum(),
    disputeReason: text(),
    disputeReply: text(),
    resolvedAt: timestamp(INSTANT),
    resolutionNote: text(),
  },
  (table) => [
    index('time_entries_office_index').on(table.officeId, table.shiftStartsAt, table.id),
    index('time_entries_office_status_index').on(
      table.officeId,
      table.status,
      table.shiftStartsAt,
      table.id,
    ),
    index('time_entries_candidate_index').on(table.candidateId, table.shiftStartsAt, table.id),
    index('time_entries_status_index').on(table.status, table.shiftStartsAt, table.id),
    index('time_entries_submitted_index')
      .on(table.submittedAt)
      .where(sql`status = 'submitted'`),
    index('time_entries_open_index')
      .on(table.shiftStartsAt)
      .where(sql`clock_out_at IS NULL`),
    index('time_entries_disputed_index')
      .on(table.disputedAt, table.id)
      .where(sql`status = 'disputed'`),
  ],
);

export type TimeEntryRow = typeof timeEntries.$inferSelect;
