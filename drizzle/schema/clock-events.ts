import { index, pgEnum, pgTable, timestamp, uuid } from 'drizzle-orm/pg-core';
import { CLOCK_EVENT_TYPES } from '@/shared/enums';
import { bookings } from './bookings';
import { INSTANT } from './columns';
import { candidateProfiles } from './profiles';

export const clockEventTypeEnum = pgEnum('clock_event_type', CLOCK_EVENT_TYPES);

/** Every accepted clock event, including those that left the time entry unchanged. */
export const clockEvents = pgTable(
  'clock_events',
  {
    /** Client-generated, so that a repeated delivery is recognized. */
    id: uuid().primaryKey(),
    bookingId: uuid()
      .notNull()
      .references(() => bookings.id),
    candidateId: uuid()
      .notNull()
      .references(() => candidateProfiles.userId, { onDelete: 'cascade' }),
    type: clockEventTypeEnum().notNull(),
    /** `rawOccurredAt` corrected for clock skew. */
    occurredAt: timestamp(INSTANT).notNull(),
    /** `rawOccurredAt` and `sentAt` are readings of the phone's clock. */
    rawOccurredAt: timestamp(INSTANT).notNull(),
    sentAt: timestamp(INSTANT).notNull(),
    receivedAt: timestamp(INSTANT).notNull(),
  },
  (table) => [index('clock_events_candidate_index').on(table.candidateId)],
);
