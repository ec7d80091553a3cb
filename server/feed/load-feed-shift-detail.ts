import { and, eq, isNull, ne } from 'drizzle-orm';
import { bookings } from '@/drizzle/schema/bookings';
import { shiftSkips } from '@/drizzle/schema/feed';
import type { CandidateRow } from '@/drizzle/schema/profiles';
import { shifts, type ShiftRow } from '@/drizzle/schema/shifts';
import type { Context } from '@/server/core/context';
import { NotFoundError } from '@/server/core/errors';
import { buildNotPrivateCondition, buildOpenCondition } from '@/server/shifts/shift-conditions';
import type { FeedShift, FeedShiftDetail } from '@/shared/schemas/feed';
import { loadFeedRows, serializeFeedShift } from './load-feed-shifts';
import { assertShiftVisible } from './shift-visibility';

async function listOtherDates(
  context: Context,
  candidate: CandidateRow,
  shift: ShiftRow,
): Promise<FeedShift[]> {
  const otherShifts = await context.db
    .select({ id: shifts.id })
    .from(shifts)
    .where(
      and(
        eq(shifts.postingId, shift.postingId),
        ne(shifts.id, shift.id),
        buildOpenCondition(shifts, context.clock.now()),
        buildNotPrivateCondition(shifts, candidate.userId),
      ),
    );
  const shiftIds = otherShifts.map(({ id }) => id);
  const rows = await loadFeedRows(context, candidate.userId, shiftIds);
  return rows.map((row) => serializeFeedShift(row, candidate));
}

export async function loadFeedShiftDetail(
  context: Context,
  candidate: CandidateRow,
  shiftId: string,
): Promise<FeedShiftDetail> {
  const { db } = context;
  const candidateId = candidate.userId;
  const [row] = await loadFeedRows(context, candidateId, [shiftId]);
  if (!row) throw new NotFoundError('shift', shiftId);
  await assertShiftVisible(db, candidate, row);

  const [booking] = await db
    .select({ id: bookings.id })
    .from(bookings)
    .where(
      and(
        eq(bookings.shiftId, shiftId),
        eq(bookings.candidateId, candidateId),
        isNull(bookings.endedAt),
      ),
    );
  const skipCount = await db.$count(
    shiftSkips,
    and(eq(shiftSkips.candidateId, candidateId), eq(shiftSkips.shiftId, shiftId)),
  );
  return {
    ...serializeFeedShift(row, candidate),
    bookingId: booking?.id ?? null,
    isSkipped: skipCount > 0,
    otherDates: row.otherDateCount > 0 ? await listOtherDates(context, candidate, row.shift) : [],
  };
}
