import { sql } from 'drizzle-orm';
import { index, pgEnum, pgTable, text, timestamp, uuid } from 'drizzle-orm/pg-core';
import {
  REPORT_SUBJECT_TYPES,
  SUPPORT_TICKET_STATUSES,
  SUPPORT_TICKET_TYPES,
} from '@/shared/enums';
import { bookings } from './bookings';
import { INSTANT } from './columns';
import { shifts } from './shifts';
import { users } from './users';

export const supportTicketTypeEnum = pgEnum('support_ticket_type', SUPPORT_TICKET_TYPES);
export const supportTicketStatusEnum = pgEnum('support_ticket_status', SUPPORT_TICKET_STATUSES);
export const reportSubjectTypeEnum = pgEnum('report_subject_type', REPORT_SUBJECT_TYPES);

export const supportTickets = pgTable(
  'support_tickets',
  {
    id: uuid().primaryKey().defaultRandom(),
    userId: uuid()
      .notNull()
      .references(() => users.id, { onDelete: 'cascade' }),
    type: supportTicketTypeEnum().notNull(),
    status: supportTicketStatusEnum().notNull().default('open'),
    message: text().notNull(),
    /** Set for a late cancellation. */
    bookingId: uuid().references(() => bookings.id),
    /** Set for a report. */
    subjectType: reportSubjectTypeEnum(),
    subjectId: uuid(),
    /** The reported user. The text may name them, so their deletion deletes the report. */
    subjectUserId: uuid().references(() => users.id, { onDelete: 'cascade' }),
    /** The reported shift, or the shift of the reported conversation. */
    subjectShiftId: uuid().references(() => shifts.id),
    answer: text(),
    createdAt: timestamp(INSTANT).notNull(),
    closedAt: timestamp(INSTANT),
  },
  (table) => [
    index('support_tickets_open_index')
      .on(table.createdAt, table.id)
      .where(sql`status = 'open'`),
    index('support_tickets_user_index').on(table.userId, table.createdAt, table.id),
    index('support_tickets_booking_index').on(table.bookingId),
    index('support_tickets_subject_index').on(table.subjectUserId),
  ],
);

export type SupportTicketRow = typeof supportTickets.$inferSelect;
