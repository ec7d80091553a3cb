import { and, between, eq, gte, isNull, lte, notExists, sql, type SQL } from 'drizzle-orm';
import { union } from 'drizzle-orm/pg-core';
import { shiftSkips } from '@/drizzle/schema/feed';
import type { CandidateRow } from '@/drizzle/schema/profiles';
import { shifts } from '@/drizzle/schema/shifts';
import { buildNotBlockedCondition } from '@/server/blocks/check-block';
import type { Context } from '@/server/core/context';
import { definePreparedQuery } from '@/server/core/database';
import { NIL_UUID, PAGE_QUERY_LIMIT, decodeCursor } from '@/server/core/pagination';
import { buildDistanceSql } from '@/server/geo/distance-sql';
import { buildOpenCondition } from '@/server/shifts/shift-conditions';
import { METERS_PER_UNIT, calculateBoundingBox } from '@/shared/rules/distance';
import type { Page } from '@/shared/schemas/common';
import { ISO_WEEKDAYS, type FeedQuery, type FeedShift } from '@/shared/schemas/feed';
import { loadFeedPage } from './load-feed-shifts';

/**
 * The subquery hides the value from the planner, so PostgreSQL reuses one generic plan. Otherwise
 * it plans every execution, which takes longer than the query itself.
 */
function buildOpaqueParameter(name: string, type: 'float8' | 'timestamptz' = 'float8'): SQL {
  return sql`(SELECT ${sql.placeholder(name)}::${sql.raw(type)})`;
}

// The query does not read offices: deactivating an office cancels its open shifts.
const getFeedIdsQuery = definePreparedQuery((db) => {
  const { placeholder } = sql;
  const candidateId = placeholder('candidateId');
  const home = { lat: placeholder('lat'), lng: placeholder('lng') };
  const now = buildOpaqueParameter('now', 'timestamptz');
  const cursorTime = buildOpaqueParameter('cursorTime', 'timestamptz');
  const sortKey = { startsAt: shifts.startsAt, id: shifts.id };

  const isListable = and(
    buildOpenCondition(shifts, now),
    buildNotBlockedCondition(candidateId, shifts.officeId),
    sql`(${shifts.startsAt}, ${shifts.id}) > (${cursorTime}, ${placeholder('cursorId')})`,
  );
  const skips = db
    .select()
    .from(shiftSkips)
    .where(and(eq(shiftSkips.candidateId, candidateId), eq(shiftSkips.shiftId, shifts.id)));

  const matches = db
    .select(sortKey)
    .from(shifts)
    .where(
      and(
        isListable,
        eq(shifts.profession, placeholder('profession')),
        between(shifts.lat, buildOpaqueParameter('minLat'), buildOpaqueParameter('maxLat')),
        between(shifts.lng, buildOpaqueParameter('minLng'), buildOpaqueParameter('maxLng')),
        lte(buildDistanceSql(home, shifts), placeholder('radiusMeters')),
        isNull(shifts.privateUntil),
        sql`${shifts.weekday} = ANY(${placeholder('weekdays')})`,
        gte(shifts.hourlyRateCents, placeholder('minimumRate')),
        notExists(skips),
      ),
    )
    .orderBy(shifts.startsAt, shifts.id)
    .limit(PAGE_QUERY_LIMIT);
  const offers = db
    .select(sortKey)
    .from(shifts)
    .where(and(isListable, eq(shifts.offeredToId, candidateId)));

  // Drizzle does not apply snake_case to the columns in the ORDER BY of a union.
  return union(matches, offers)
    .orderBy(sql`starts_at, id`)
    .limit(PAGE_QUERY_LIMIT)
    .prepare('list_feed_ids');
});

/** One page of matching shifts and offers. An offer ignores the radius, skips and filters. */
export async function listFeedShiftIds(
  { db, clock }: Context,
  candidate: CandidateRow,
  { cursor, weekdays = ISO_WEEKDAYS, minimumRate = 0 }: FeedQuery,
): Promise<string[]> {
  const now = clock.now();
  const radiusMeters = candidate.radius * METERS_PER_UNIT[candidate.radiusUnit];
  const [cursorTime, cursorId] = cursor === undefined ? [now, NIL_UUID] : decodeCursor(cursor);
  const rows = await getFeedIdsQuery(db).execute({
    candidateId: candidate.userId,
    profession: candidate.profession,
    lat: candidate.lat,
    lng: candidate.lng,
    radiusMeters,
    weekdays,
    minimumRate,
    now,
    cursorTime,
    cursorId,
    ...calculateBoundingBox(candidate, radiusMeters),
  });
  return rows.map((row) => row.id);
}

export async function listFeed(
  context: Context,
  candidate: CandidateRow,
  query: FeedQuery,
): Promise<Page<FeedShift>> {
  return loadFeedPage(context, candidate, await listFeedShiftIds(context, candidate, query));
}
