import { count, eq, isNotNull, min, type SQL } from 'drizzle-orm';
import type { AnyPgColumn } from 'drizzle-orm/pg-core';
import { credentials } from '@/drizzle/schema/credentials';
import { supportTickets } from '@/drizzle/schema/support';
import { timeEntries } from '@/drizzle/schema/time-entries';
import { users } from '@/drizzle/schema/users';
import { formatCoordinatorTimestamp } from '@/server/accounts/account';
import type { Context } from '@/server/core/context';
import { getSingleRow, type Queryable } from '@/server/core/database';
import type { QueueOverview, QueueSummary } from '@/shared/schemas/queues';

async function summarizeQueue(
  db: Queryable,
  enqueuedAt: AnyPgColumn<{ data: Date }>,
  condition: SQL,
): Promise<QueueSummary> {
  const { rowCount, oldestAt } = await db
    .select({ rowCount: count(), oldestAt: min(enqueuedAt) })
    .from(enqueuedAt.table)
    .where(condition)
    .then(getSingleRow);
  return { count: rowCount, waitingSince: oldestAt && formatCoordinatorTimestamp(oldestAt) };
}

export async function loadQueueOverview({ db }: Context): Promise<QueueOverview> {
  return {
    credentials: await summarizeQueue(db, credentials.createdAt, eq(credentials.status, 'pending')),
    disputes: await summarizeQueue(db, timeEntries.disputedAt, eq(timeEntries.status, 'disputed')),
    supportTickets: await summarizeQueue(
      db,
      supportTickets.createdAt,
      eq(supportTickets.status, 'open'),
    ),
    deletions: await summarizeQueue(
      db,
      users.deletionRequestedAt,
      isNotNull(users.deletionRequestedAt),
    ),
  };
}
