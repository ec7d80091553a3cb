import { and, eq, lte, sql } from 'drizzle-orm';
import { candidateProfiles, candidateRadiusMeters } from '@/drizzle/schema/profiles';
import type { ShiftRow } from '@/drizzle/schema/shifts';
import { buildNotBlockedCondition } from '@/server/blocks/check-block';
import type { Queryable } from '@/server/core/database';
import { buildDistanceSql } from '@/server/geo/distance-sql';

/** Candidates who share a home zone, and therefore a local date. */
interface CandidateGroup {
  timezone: string;
  candidateIds: string[];
}

/**
 * The active, unblocked candidates with alerts on whose profession and travel radius fit the shift.
 * The GiST index on `travelArea` finds them, and the exact distance removes the box's corners.
 */
export function findMatchingCandidates(
  db: Queryable,
  shift: Pick<ShiftRow, 'officeId' | 'profession' | 'lat' | 'lng'>,
): Promise<CandidateGroup[]> {
  return db
    .select({
      timezone: candidateProfiles.timezone,
      candidateIds: sql<string[]>`json_agg(${candidateProfiles.userId})`,
    })
    .from(candidateProfiles)
    .where(
      and(
        eq(candidateProfiles.alertsOn, true),
        eq(candidateProfiles.isActive, true),
        eq(candidateProfiles.profession, shift.profession),
        sql`${candidateProfiles.travelArea} && box(point(${shift.lng}, ${shift.lat}))`,
        lte(buildDistanceSql(candidateProfiles, shift), candidateRadiusMeters),
        buildNotBlockedCondition(candidateProfiles.userId, shift.officeId),
      ),
    )
    .groupBy(candidateProfiles.timezone);
}
