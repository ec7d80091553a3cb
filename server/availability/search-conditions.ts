// Conditions on availability_blocks. They take placeholders, values or an outer query's columns.
import { sql, type SQL, type SQLWrapper } from 'drizzle-orm';
import { alias } from 'drizzle-orm/pg-core';
import { availabilityBlocks as blocks } from '@/drizzle/schema/availability';
import { candidateProfiles } from '@/drizzle/schema/profiles';
import { shifts } from '@/drizzle/schema/shifts';
import { buildDistanceSql } from '@/server/geo/distance-sql';
import { MAX_BLOCK_HOURS, SEARCH_RADIUS_METERS } from '@/shared/rules/availability';
import { buildReachableCondition } from './candidate-visibility';

/** The office, its location and the period that it searches. The shifts table fits as it is. */
type SqlSearch = Record<
  'officeId' | 'lat' | 'lng' | 'profession' | 'startsAt' | 'endsAt',
  SQLWrapper
>;

/** Whether a block's unbooked time must overlap the searched period or contain it. */
export type Coverage = 'partial' | 'full';

export const bookedShifts = alias(shifts, 'booked_shifts');

const blockRange = sql`tstzrange(${blocks.startsAt}, ${blocks.endsAt})`;
const bookedRange = sql`tstzrange(${bookedShifts.startsAt}, ${bookedShifts.endsAt})`;

/** Joins a block to `bookedShifts`. The literal statuses match the index of shifts_no_overlap. */
export const isBookedDuringBlock = sql`${bookedShifts.candidateId} = ${blocks.candidateId}
  AND ${bookedShifts.status} IN ('filled', 'in_progress') AND ${bookedRange} && ${blockRange}`;

const unbookedRanges = sql`(tstzmultirange(${blockRange}) - (
  SELECT coalesce(range_agg(${bookedRange}), '{}')
  FROM ${shifts} AS ${bookedShifts} WHERE ${isBookedDuringBlock}))`;

const maxBlockDuration = sql`make_interval(hours => ${MAX_BLOCK_HOURS})`;

/** The comparisons are for the search index: `maxBlockDuration` gives its range a lower bound. */
function buildCoverageCondition({ startsAt, endsAt }: SqlSearch, coverage: Coverage): SQL {
  const period = sql`tstzrange(${startsAt}, ${endsAt})`;
  if (coverage === 'full') {
    return sql`${blocks.startsAt} > ${endsAt}::timestamptz - ${maxBlockDuration}
      AND ${blocks.startsAt} <= ${startsAt} AND ${blocks.endsAt} >= ${endsAt}
      AND ${unbookedRanges} @> ${period}`;
  }
  return sql`${blocks.startsAt} > ${startsAt}::timestamptz - ${maxBlockDuration}
    AND ${blocks.startsAt} < ${endsAt} AND ${blocks.endsAt} > ${startsAt}
    AND ${unbookedRanges} && ${period}`;
}

export function buildAvailableCondition(search: SqlSearch, coverage: Coverage): SQL {
  return sql`${blocks.broadcast}
    AND ${blocks.profession} = ${search.profession}
    AND ${buildDistanceSql(search, blocks)} <= ${SEARCH_RADIUS_METERS}
    AND (SELECT ${buildReachableCondition(search.officeId)} FROM ${candidateProfiles}
      WHERE ${candidateProfiles.userId} = ${blocks.candidateId})
    AND ${buildCoverageCondition(search, coverage)}`;
}
