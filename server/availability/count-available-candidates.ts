import { inArray, sql } from 'drizzle-orm';
import { availabilityBlocks } from '@/drizzle/schema/availability';
import type { OfficeRow } from '@/drizzle/schema/profiles';
import { shifts, type ShiftRow } from '@/drizzle/schema/shifts';
import type { Queryable } from '@/server/core/database';
import { buildBoundingBoxCondition } from '@/server/geo/distance-sql';
import { MAX_AVAILABLE_COUNT, SEARCH_RADIUS_METERS } from '@/shared/rules/availability';
import { calculateBoundingBox } from '@/shared/rules/distance';
import { buildAvailableCondition } from './search-conditions';

/** The number of candidates who are free for each open shift, up to MAX_AVAILABLE_COUNT, by shift id. */
export async function countAvailableCandidates(
  db: Queryable,
  office: OfficeRow,
  shiftRows: ShiftRow[],
): Promise<Map<string, number>> {
  const openShiftIds = shiftRows.filter(({ status }) => status === 'open').map(({ id }) => id);
  if (openShiftIds.length === 0) return new Map();

  const box = calculateBoundingBox(office, SEARCH_RADIUS_METERS);
  const coveringBlocks = sql`SELECT FROM ${availabilityBlocks}
    WHERE ${buildBoundingBoxCondition(availabilityBlocks, box)}
      AND ${buildAvailableCondition(shifts, 'full')}
    LIMIT ${MAX_AVAILABLE_COUNT}`;
  const rows = await db
    .select({
      id: shifts.id,
      candidateCount: sql<number>`(SELECT count(*)::int FROM (${coveringBlocks}) AS covering_blocks)`,
    })
    .from(shifts)
    .where(inArray(shifts.id, openShiftIds));
  return new Map(rows.map(({ id, candidateCount }) => [id, candidateCount]));
}
