import { and, count, eq, exists, isNull, lt, ne, sql } from 'drizzle-orm';
import { alias } from 'drizzle-orm/pg-core';
import { bookings } from '@/drizzle/schema/bookings';
import { offices, type CandidateRow } from '@/drizzle/schema/profiles';
import { shifts } from '@/drizzle/schema/shifts';
import type { Context } from '@/server/core/context';
import { definePreparedQuery } from '@/server/core/database';
import { createPage } from '@/server/core/pagination';
import { serializeCandidateShift, type ShiftWithOffice } from '@/server/shifts/serialize-shift';
import {
  buildNotPrivateCondition,
  buildOpenCondition,
  buildOverlapCondition,
} from '@/server/shifts/shift-conditions';
import type { Page } from '@/shared/schemas/common';
import type { FeedShift } from '@/shared/schemas/feed';

type FeedRow = ShiftWithOffice & Pick<FeedShift, 'hasConflict' | 'workedCount' | 'otherDateCount'>;

const getFeedRowsQuery = definePreparedQuery((db) => {
  const candidateId = sql.placeholder('candidateId');
  const now = sql.placeholder('now');
  const otherShifts = alias(shifts, 'other_shifts');
  const isOtherShift = ne(otherShifts.id, shifts.id);

  const conflictingShifts = db
    .select({ id: otherShifts.id })
    .from(otherShifts)
    .where(and(isOtherShift, buildOverlapCondition(otherShifts, candidateId, shifts)));
  const otherDateCount = db
    .select({ count: count() })
    .from(otherShifts)
    .where(
      and(
        isOtherShift,
        eq(otherShifts.postingId, shifts.postingId),
        buildOpenCondition(otherShifts, now),
        buildNotPrivateCondition(otherShifts, candidateId),
      ),
    );
  const isWorkedBooking = and(
    eq(bookings.officeId, shifts.officeId),
    eq(bookings.candidateId, candidateId),
    lt(bookings.startsAt, now),
    isNull(bookings.endedAt),
  );

  return db
    .select({
      shift: shifts,
      office: offices,
      hasConflict: exists(conflictingShifts).mapWith(Boolean),
      workedCount: db.$count(bookings, isWorkedBooking),
      otherDateCount: sql`${otherDateCount}`.mapWith(Number),
    })
    .from(shifts)
    .innerJoin(offices, eq(offices.id, shifts.officeId))
    .where(sql`${shifts.id} = ANY(${sql.placeholder('shiftIds')})`)
    .orderBy(shifts.startsAt, shifts.id)
    .prepare('load_feed_rows');
});

/** The shifts in order of start time. The caller checks that the candidate may see them. */
export function loadFeedRows(
  { db, clock }: Context,
  candidateId: string,
  shiftIds: string[],
): Promise<FeedRow[]> {
  return getFeedRowsQuery(db).execute({ candidateId, shiftIds, now: clock.now() });
}

export function serializeFeedShift(row: FeedRow, candidate: CandidateRow): FeedShift {
  const { hasConflict, workedCount, otherDateCount } = row;
  return { ...serializeCandidateShift(row, candidate), hasConflict, workedCount, otherDateCount };
}

/** `shiftIds` come from a query that is sorted by start time and limited to PAGE_QUERY_LIMIT. */
export async function loadFeedPage(
  context: Context,
  candidate: CandidateRow,
  shiftIds: string[],
): Promise<Page<FeedShift>> {
  return createPage(
    await loadFeedRows(context, candidate.userId, shiftIds),
    ({ shift }) => [shift.startsAt, shift.id],
    (row) => serializeFeedShift(row, candidate),
  );
}
