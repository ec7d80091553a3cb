import { and, asc, eq, gt, inArray } from 'drizzle-orm';
import { shifts } from '@/drizzle/schema/shifts';
import type { Account } from '@/server/auth/require-user';
import type { Queryable } from '@/server/core/database';

/** The shifts that have not started and that the office posted or the candidate holds. */
export async function listUpcomingShiftIds(
  db: Queryable,
  { user, office }: Account,
  now: Date,
): Promise<string[]> {
  const rows = await db
    .select({ id: shifts.id })
    .from(shifts)
    .where(
      and(
        office ? eq(shifts.officeId, office.id) : eq(shifts.candidateId, user.id),
        inArray(shifts.status, ['open', 'filled']),
        gt(shifts.startsAt, now),
      ),
    )
    .orderBy(asc(shifts.id));
  return rows.map(({ id }) => id);
}
