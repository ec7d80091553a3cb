// Conditions on candidate_profiles that decide which candidates an office may see and act on.
import { sql, type SQL, type SQLWrapper } from 'drizzle-orm';
import { availabilityBlocks } from '@/drizzle/schema/availability';
import { bookings } from '@/drizzle/schema/bookings';
import { favorites } from '@/drizzle/schema/favorites';
import { applications, jobs } from '@/drizzle/schema/jobs';
import { candidateProfiles, type OfficeRow } from '@/drizzle/schema/profiles';
import { buildNotBlockedCondition } from '@/server/blocks/check-block';
import type { Queryable } from '@/server/core/database';
import { NotFoundError } from '@/server/core/errors';
import { buildRadiusCondition } from '@/server/geo/distance-sql';
import { SEARCH_RADIUS_METERS } from '@/shared/rules/availability';

export function buildFavoriteCondition(officeId: SQLWrapper | string): SQL {
  return sql`EXISTS (SELECT FROM ${favorites}
    WHERE ${favorites.officeId} = ${officeId} AND ${favorites.candidateId} = ${candidateProfiles.userId})`;
}

/** True when the candidate booked with the office or applied to it. */
function buildHistoryCondition(officeId: SQLWrapper | string): SQL {
  return sql`(EXISTS (SELECT FROM ${bookings}
      WHERE ${bookings.officeId} = ${officeId} AND ${bookings.candidateId} = ${candidateProfiles.userId})
    OR EXISTS (SELECT FROM ${applications} JOIN ${jobs} ON ${jobs.id} = ${applications.jobId}
      WHERE ${jobs.officeId} = ${officeId} AND ${applications.candidateId} = ${candidateProfiles.userId}))`;
}

/** The form of the candidate's name that the office may read. */
export function buildNameFormatSql(officeId: SQLWrapper | string): SQL<'full' | 'abbreviated'> {
  return sql`CASE WHEN ${buildHistoryCondition(officeId)} THEN 'full' ELSE 'abbreviated' END`;
}

/** True when the candidate broadcasts nearby, is a favorite, or has a history with the office. */
export function buildRelatedCondition(office: OfficeRow): SQL {
  const isNearby = buildRadiusCondition(candidateProfiles, office, SEARCH_RADIUS_METERS);
  const isBroadcasting = sql`EXISTS (SELECT FROM ${availabilityBlocks}
    WHERE ${availabilityBlocks.candidateId} = ${candidateProfiles.userId} AND ${availabilityBlocks.broadcast})`;
  return sql`((${isNearby} AND ${isBroadcasting})
    OR ${buildFavoriteCondition(office.id)} OR ${buildHistoryCondition(office.id)})`;
}

/** True when the candidate is active and neither side has blocked the other. */
export function buildReachableCondition(officeId: SQLWrapper | string): SQL {
  return sql`(${candidateProfiles.isActive} AND ${buildNotBlockedCondition(candidateProfiles.userId, officeId)})`;
}

/** Throws the same 404 for an unknown, unrelated, inactive or blocked candidate. */
export async function assertCandidateVisible(
  db: Queryable,
  office: OfficeRow,
  candidateId: string,
): Promise<void> {
  const matchCount = await db.$count(
    candidateProfiles,
    sql`${candidateProfiles.userId} = ${candidateId}
      AND ${buildReachableCondition(office.id)} AND ${buildRelatedCondition(office)}`,
  );
  if (matchCount === 0) throw new NotFoundError('candidate', candidateId);
}
