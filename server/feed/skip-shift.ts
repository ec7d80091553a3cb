import { and, eq } from 'drizzle-orm';
import { shiftSkips } from '@/drizzle/schema/feed';
import type { CandidateRow } from '@/drizzle/schema/profiles';
import { shifts } from '@/drizzle/schema/shifts';
import { buildNotBlockedCondition } from '@/server/blocks/check-block';
import type { Context } from '@/server/core/context';
import { PAGE_QUERY_LIMIT, createKeyset } from '@/server/core/pagination';
import { buildNotPrivateCondition, buildOpenCondition } from '@/server/shifts/shift-conditions';
import type { Page } from '@/shared/schemas/common';
import type { FeedShift, FeedShiftDetail } from '@/shared/schemas/feed';
import { loadFeedShiftDetail } from './load-feed-shift-detail';
import { loadFeedPage } from './load-feed-shifts';

export async function skipShift(
  context: Context,
  candidate: CandidateRow,
  shiftId: string,
): Promise<FeedShiftDetail> {
  const shift = await loadFeedShiftDetail(context, candidate, shiftId);
  await context.db
    .insert(shiftSkips)
    .values({ candidateId: candidate.userId, shiftId, at: context.clock.now() })
    .onConflictDoNothing();
  return { ...shift, isSkipped: true };
}

export async function restoreShift(
  context: Context,
  candidate: CandidateRow,
  shiftId: string,
): Promise<FeedShiftDetail> {
  const shift = await loadFeedShiftDetail(context, candidate, shiftId);
  await context.db
    .delete(shiftSkips)
    .where(and(eq(shiftSkips.candidateId, candidate.userId), eq(shiftSkips.shiftId, shiftId)));
  return { ...shift, isSkipped: false };
}

/** The skipped shifts that the candidate can still accept. */
export async function listSkippedShifts(
  context: Context,
  candidate: CandidateRow,
  cursor: string | undefined,
): Promise<Page<FeedShift>> {
  const keyset = createKeyset([shifts.startsAt, shifts.id], 'asc', cursor);
  const rows = await context.db
    .select({ id: shifts.id })
    .from(shiftSkips)
    .innerJoin(shifts, eq(shifts.id, shiftSkips.shiftId))
    .where(
      and(
        eq(shiftSkips.candidateId, candidate.userId),
        eq(shifts.profession, candidate.profession),
        buildOpenCondition(shifts, context.clock.now()),
        buildNotPrivateCondition(shifts, candidate.userId),
        buildNotBlockedCondition(candidate.userId, shifts.officeId),
        keyset.condition,
      ),
    )
    .orderBy(...keyset.order)
    .limit(PAGE_QUERY_LIMIT);
  const shiftIds = rows.map(({ id }) => id);
  return loadFeedPage(context, candidate, shiftIds);
}
