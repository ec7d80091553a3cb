import { and, desc, eq, sql } from 'drizzle-orm';
import { bookings } from '@/drizzle/schema/bookings';
import { offices } from '@/drizzle/schema/profiles';
import { shifts } from '@/drizzle/schema/shifts';
import { timeEntries } from '@/drizzle/schema/time-entries';
import type { Account } from '@/server/accounts/account';
import type { Context } from '@/server/core/context';
import { getSingleRow, type Queryable } from '@/server/core/database';
import { NotFoundError } from '@/server/core/errors';
import { CANCELLATION_NOTICE_MS } from '@/shared/rules/deadlines';
import { hasTooFewShifts } from '@/shared/rules/reliability';
import type { OfficeReliability } from '@/shared/schemas/reliability';

const RECENT_APPROVAL_COUNT = 50;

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

/**
 * An office reads only its own record. A blocked candidate gets the same answer as any other,
 * because a different one would reveal the block.
 */
export async function loadOfficeReliability(
  { db }: Context,
  viewer: Account,
  officeId: string,
): Promise<OfficeReliability> {
  const isVisible =
    viewer.user.role === 'office'
      ? viewer.office?.id === officeId
      : (await db.$count(offices, eq(offices.id, officeId))) > 0;
  if (!isVisible) throw new NotFoundError('office', officeId);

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
