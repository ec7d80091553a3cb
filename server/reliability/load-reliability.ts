import { and, desc, eq, inArray, sql, type SQL } from 'drizzle-orm';
import { bookings } from '@/drizzle/schema/bookings';
import { shifts } from '@/drizzle/schema/shifts';
import { timeEntries } from '@/drizzle/schema/time-entries';
import { getSingleRow, type Queryable } from '@/server/core/database';
import type { BookingEndReason } from '@/shared/enums';
import { CANCELLATION_NOTICE_MS } from '@/shared/rules/deadlines';
import { hasTooFewShifts } from '@/shared/rules/reliability';
import type { CandidateReliability, OfficeReliability } from '@/shared/schemas/reliability';

const RECENT_APPROVAL_COUNT = 50;

const EMPTY_RELIABILITY: CandidateReliability = {
  isNew: true,
  workedShiftCount: 0,
  lateCancellationCount: 0,
  noShowCount: 0,
};

// Hours on an ended booking count only after a coordinator has confirmed them.
const IS_WORKED = sql`(${timeEntries.workedMinutes} > 0
  AND (${bookings.endedAt} IS NULL OR ${timeEntries.status} = 'resolved'))`;

function countUnworkedBookings(endReason: BookingEndReason): SQL<number> {
  return sql`count(*) FILTER (
    WHERE ${bookings.endReason} = ${endReason} AND ${IS_WORKED} IS NOT TRUE
  )`.mapWith(Number);
}

/** The result has a value for every id in `candidateIds`. */
export async function loadCandidateReliabilities(
  db: Queryable,
  candidateIds: string[],
): Promise<Map<string, CandidateReliability>> {
  const rows = await db
    .select({
      candidateId: sql<string>`${bookings.candidateId}`,
      workedShiftCount: sql`count(*) FILTER (WHERE ${IS_WORKED})`.mapWith(Number),
      lateCancellationCount: countUnworkedBookings('late_cancellation'),
      noShowCount: countUnworkedBookings('no_show'),
    })
    .from(bookings)
    .leftJoin(timeEntries, eq(timeEntries.bookingId, bookings.id))
    .where(inArray(bookings.candidateId, candidateIds))
    .groupBy(bookings.candidateId);

  const reliabilities = new Map(candidateIds.map((id) => [id, EMPTY_RELIABILITY]));
  for (const { candidateId, ...counts } of rows) {
    const shiftCount = counts.workedShiftCount + counts.lateCancellationCount + counts.noShowCount;
    reliabilities.set(candidateId, { isNew: hasTooFewShifts(shiftCount), ...counts });
  }
  return reliabilities;
}

/** Reads one candidate from the result of loadCandidateReliabilities. */
export function getCandidateReliability(
  reliabilities: Map<string, CandidateReliability>,
  candidateId: string,
): CandidateReliability {
  return reliabilities.get(candidateId) ?? EMPTY_RELIABILITY;
}

async function loadMedianApprovalMinutes(db: Queryable, officeId: string): Promise<number | null> {
  const delay = sql`${timeEntries.approvedAt} - ${timeEntries.submittedAt}`;
  const approvals = db
    .select({ minutes: sql`extract(epoch FROM ${delay}) / 60`.as('minutes') })
    .from(timeEntries)
    .where(and(eq(timeEntries.officeId, officeId), eq(timeEntries.status, 'approved')))
    .orderBy(desc(timeEntries.shiftStartsAt))
    .limit(RECENT_APPROVAL_COUNT)
    .as('approvals');
  const median = sql`percentile_cont(0.5) WITHIN GROUP (ORDER BY ${approvals.minutes})`;
  const { minutes } = await db
    .select({ minutes: sql<number | null>`round(${median})` })
    .from(approvals)
    .then(getSingleRow);
  return minutes;
}

export async function loadOfficeReliability(
  db: Queryable,
  officeId: string,
): Promise<OfficeReliability> {
  const completedShiftCount = await db.$count(
    shifts,
    and(eq(shifts.officeId, officeId), eq(shifts.status, 'completed')),
  );
  const noticeMs = sql`extract(epoch FROM ${bookings.startsAt} - ${bookings.endedAt}) * 1000`;
  const lateCancellationCount = await db.$count(
    bookings,
    and(
      eq(bookings.officeId, officeId),
      eq(bookings.endReason, 'office_cancelled'),
      sql`${noticeMs} < ${CANCELLATION_NOTICE_MS}`,
    ),
  );
  return {
    isNew: hasTooFewShifts(completedShiftCount + lateCancellationCount),
    completedShiftCount,
    lateCancellationCount,
    medianApprovalMinutes: await loadMedianApprovalMinutes(db, officeId),
  };
}
