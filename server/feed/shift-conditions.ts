import { sql, type Column, type Placeholder, type SQL, type SQLWrapper } from 'drizzle-orm';

// Statuses are SQL literals, because a prepared statement's parameter cannot select a partial index.

/** The shifts table or an alias of it. */
type ShiftColumns = Record<
  'status' | 'startsAt' | 'endsAt' | 'candidateId' | 'offeredToId' | 'privateUntil',
  Column
>;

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
