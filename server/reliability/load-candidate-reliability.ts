import { eq, inArray, sql, type SQL } from 'drizzle-orm';
import { bookings } from '@/drizzle/schema/bookings';
import { timeEntries } from '@/drizzle/schema/time-entries';
import type { Queryable } from '@/server/core/database';
import type { BookingEndReason } from '@/shared/enums';
import { hasTooFewShifts } from '@/shared/rules/reliability';
import type { CandidateReliability } from '@/shared/schemas/reliability';

const EMPTY_RELIABILITY: CandidateReliability = {
  isNew: true,
  workedShiftCount: 0,
  lateCancellationCount: 0,
  noShowCount: 0,
};

// Hours on an ended booking count only after a coordinator has confirmed them.
const isWorked = sql`(${timeEntries.workedMinutes} > 0
  AND (${bookings.endedAt} IS NULL OR ${timeEntries.status} = 'resolved'))`;

function countUnworkedBookings(endReason: BookingEndReason): SQL<number> {
  return sql`count(*) FILTER (
    WHERE ${bookings.endReason} = ${endReason} AND ${isWorked} IS NOT TRUE
  )`.mapWith(Number);
}

/** The result omits a candidate without bookings. Read it with getCandidateReliability. */
export async function loadCandidateReliabilities(
  db: Queryable,
  candidateIds: string[],
): Promise<Map<string, CandidateReliability>> {
  const rows = await db
    .select({
      candidateId: sql<string>`${bookings.candidateId}`,
      workedShiftCount: sql`count(*) FILTER (WHERE ${isWorked})`.mapWith(Number),
      lateCancellationCount: countUnworkedBookings('late_cancellation'),
      noShowCount: countUnworkedBookings('no_show'),
    })
    .from(bookings)
    .leftJoin(timeEntries, eq(timeEntries.bookingId, bookings.id))
    .where(inArray(bookings.candidateId, candidateIds))
    .groupBy(bookings.candidateId);

  const reliabilities = new Map<string, CandidateReliability>();
  for (const { candidateId, ...counts } of rows) {
    const shiftCount = counts.workedShiftCount + counts.lateCancellationCount + counts.noShowCount;
    reliabilities.set(candidateId, { isNew: hasTooFewShifts(shiftCount), ...counts });
  }
  return reliabilities;
}

export function getCandidateReliability(
  reliabilities: Map<string, CandidateReliability>,
  candidateId: string,
): CandidateReliability {
  return reliabilities.get(candidateId) ?? EMPTY_RELIABILITY;
}
