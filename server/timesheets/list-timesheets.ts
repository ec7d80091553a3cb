import { and, eq, inArray } from 'drizzle-orm';
import { timeEntries } from '@/drizzle/schema/time-entries';
import type { Account } from '@/server/accounts/account';
import type { Context } from '@/server/core/context';
import { createKeyset, createPage } from '@/server/core/pagination';
import type { Page } from '@/shared/schemas/common';
import type { TimeEntryQuery, Timesheet } from '@/shared/schemas/time-entries';
import { serializeTimesheet } from './serialize-timesheet';
import { buildDateCondition, buildVisibilityCondition, selectTimesheets } from './timesheet-query';

/** Newest shift first, except that entries awaiting review are listed oldest first. */
export async function listTimesheets(
  { db }: Context,
  viewer: Account,
  { status: statuses, cursor, ...dateRange }: TimeEntryQuery,
): Promise<Page<Timesheet>> {
  const direction = statuses?.every((status) => status === 'submitted') ? 'asc' : 'desc';
  const keyset = createKeyset([timeEntries.shiftStartsAt, timeEntries.id], direction, cursor);
  const condition = and(
    buildVisibilityCondition(viewer),
    buildDateCondition(viewer, dateRange),
    statuses && inArray(timeEntries.status, statuses),
    keyset.condition,
  );
  return createPage(
    await selectTimesheets(db, condition, keyset.order),
    ({ entry }) => [entry.shiftStartsAt, entry.id],
    (record) => serializeTimesheet(record, viewer.user.role),
  );
}

/** The coordinator's queue, longest wait first. It holds disputed entries only. */
export async function listDisputes(
  { db }: Context,
  cursor: string | undefined,
): Promise<Page<Timesheet>> {
  const keyset = createKeyset([timeEntries.disputedAt, timeEntries.id], 'asc', cursor);
  const condition = and(eq(timeEntries.status, 'disputed'), keyset.condition);
  return createPage(
    await selectTimesheets(db, condition, keyset.order),
    ({ entry }) => [entry.disputedAt ?? entry.shiftStartsAt, entry.id],
    (record) => serializeTimesheet(record, 'coordinator'),
  );
}
