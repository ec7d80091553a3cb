import {
  inArray,
  isNull,
  or,
  sql,
  type Column,
  type Placeholder,
  type SQL,
  type SQLWrapper,
} from 'drizzle-orm';
import { bookings } from '@/drizzle/schema/bookings';
import { shifts } from '@/drizzle/schema/shifts';

// Statuses are SQL literals, because a prepared statement's parameter cannot select a partial index.

/** The shifts table or an alias of it. */
type ShiftColumns = Record<
  'status' | 'startsAt' | 'endsAt' | 'candidateId' | 'offeredToId' | 'privateUntil',
  Column
>;

/** True for a booked shift that is not finished. It matches the index of shifts_no_overlap. */
export const isHeldShift = sql`${shifts.status} IN ('filled', 'in_progress')`;

/** Selects a shift's current booking, or the one that ended with the shift's cancellation. */
export const isLatestBooking = or(
  isNull(bookings.endedAt),
  inArray(bookings.endReason, ['office_cancelled', 'no_show', 'no_clock_in']),
);

/** True for an open shift that has not started. */
export function buildOpenCondition(table: ShiftColumns, now: Date | SQLWrapper): SQL {
  return sql`(${table.status} = 'open' AND ${table.startsAt} > ${now})`;
}

/** False for a private offer to another candidate. */
export function buildNotPrivateCondition(
  table: ShiftColumns,
  candidateId: string | Placeholder,
): SQL {
  return sql`(${table.privateUntil} IS NULL OR ${table.offeredToId} = ${candidateId})`;
}

/** True for a shift that the candidate holds during `range`, as shifts_no_overlap defines it. */
export function buildOverlapCondition(
  table: ShiftColumns,
  candidateId: string | Placeholder,
  range: Record<'startsAt' | 'endsAt', Date | Column>,
): SQL {
  return sql`(${table.candidateId} = ${candidateId}
    AND ${table.status} IN ('filled', 'in_progress')
    AND tstzrange(${table.startsAt}, ${table.endsAt}) && tstzrange(${range.startsAt}, ${range.endsAt}))`;
}
