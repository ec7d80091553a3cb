import { sql } from 'drizzle-orm';
import { index, pgTable, text, timestamp, uuid } from 'drizzle-orm/pg-core';
import { bookings } from './bookings';
import { INSTANT } from './columns';
import { users } from './users';

export const messages = pgTable(
  'messages',
  {
    id: uuid().primaryKey(),
    bookingId: uuid()
      .notNull()
      .references(() => bookings.id),
    /** The deletion of either user deletes the conversation. */
    senderUserId: uuid()
      .notNull()
      .references(() => users.id, { onDelete: 'cascade' }),
    recipientUserId: uuid()
      .notNull()
      .references(() => users.id, { onDelete: 'cascade' }),
    text: text().notNull(),
    createdAt: timestamp(INSTANT).notNull(),
    readAt: timestamp(INSTANT),
  },
  (table) => [
    index('messages_booking_index').on(table.bookingId, table.createdAt, table.id),
    index('messages_sender_index').on(table.senderUserId),
    index('messages_recipient_index').on(table.recipientUserId),
    index('messages_unread_index')
      .on(table.recipientUserId, table.bookingId)
      .where(sql`read_at IS NULL`),
  ],
);

export type MessageRow = typeof messages.$inferSelect;
