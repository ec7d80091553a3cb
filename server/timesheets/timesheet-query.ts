import { and, eq, gte, lt, type SQL } from 'drizzle-orm';
import { bookings } from '@/drizzle/schema/bookings';
import { candidateProfiles, offices, type CandidateRow } from '@/drizzle/schema/profiles';
import { shifts } from '@/drizzle/schema/shifts';
import { timeEntries, type TimeEntryRow } from '@/drizzle/schema/time-entries';
import { buildAccountCondition, getAccountTimezone, type Account } from '@/server/accounts/account';
import { BOOKED_SHIFT_COLUMNS } from '@/server/bookings/booked-terms';
import type { Queryable } from '@/server/core/database';
import { NotFoundError } from '@/server/core/errors';
import { PAGE_QUERY_LIMIT } from '@/server/core/pagination';
import { resolveDateRange } from '@/server/core/time-zone';
import type { ShiftWithOffice } from '@/server/shifts/serialize-shift';
import type { BookingEndReason } from '@/shared/enums';
import type { Period } from '@/shared/rules/earnings-periods';

export interface TimesheetRecord extends ShiftWithOffice {
  entry: TimeEntryRow;
  /** Null after the candidate's deletion. */
  candidate: Pick<CandidateRow, 'firstName' | 'lastName'> | null;
  bookingEndReason: BookingEndReason | null;
}

/** Selects the entries that `viewer` may see. A coordinator sees all of them. */
export function buildVisibilityCondition(viewer: Account): SQL | undefined {
  if (viewer.user.role === 'coordinator') return undefined;
  return buildAccountCondition(timeEntries, viewer);
}

/** Selects the entries whose shift starts between the inclusive dates, in the viewer's zone. */
export function buildDateCondition(
  viewer: Account,
  { startDate, endDate }: Partial<Period>,
): SQL | undefined {
  const timezone = getAccountTimezone(viewer);
  const { shiftStartsAt } = timeEntries;
  return and(
    startDate
      ? gte(shiftStartsAt, resolveDateRange(startDate, startDate, timezone).startsAt)
      : undefined,
    endDate ? lt(shiftStartsAt, resolveDateRange(endDate, endDate, timezone).endsAt) : undefined,
  );
}

/** Returns at most PAGE_QUERY_LIMIT records. */
export function selectTimesheets(
  db: Queryable,
  condition: SQL | undefined,
  order: SQL[] = [],
): Promise<TimesheetRecord[]> {
  return db
    .select({
      entry: timeEntries,
      shift: BOOKED_SHIFT_COLUMNS,
      office: offices,
      candidate: { firstName: candidateProfiles.firstName, lastName: candidateProfiles.lastName },
      bookingEndReason: bookings.endReason,
    })
    .from(timeEntries)
    .innerJoin(shifts, eq(shifts.id, timeEntries.shiftId))
    .innerJoin(offices, eq(offices.id, timeEntries.officeId))
    .innerJoin(bookings, eq(bookings.id, timeEntries.bookingId))
    .leftJoin(candidateProfiles, eq(candidateProfiles.userId, timeEntries.candidateId))
    .where(condition)
    .orderBy(...order)
    .limit(PAGE_QUERY_LIMIT);
}

/** Throws 404 unless the entry exists and meets `accessCondition`. */
export async function loadTimesheet(
  db: Queryable,
  id: string,
  accessCondition?: SQL,
): Promise<TimesheetRecord> {
  const [record] = await selectTimesheets(db, and(eq(timeEntries.id, id), accessCondition));
  if (!record) throw new NotFoundError('time entry', id);
  return record;
}
