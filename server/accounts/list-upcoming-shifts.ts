import { and, asc, gt, inArray } from 'drizzle-orm';
import { shifts } from '@/drizzle/schema/shifts';
import type { Queryable } from '@/server/core/database';
import { buildAccountCondition, type Account } from './account';

/** The shifts that have not started and that the office posted or the candidate holds. */
export async function listUpcomingShiftIds(
  db: Queryable,
  account: Account,
  now: Date,
): Promise<string[]> {
  const rows = await db
    .select({ id: shifts.id })
    .from(shifts)
    .where(
      and(
        buildAccountCondition(shifts, account),
        inArray(shifts.status, ['open', 'filled']),
        gt(shifts.startsAt, now),
      ),
    )
    .orderBy(asc(shifts.id));
  return rows.map(({ id }) => id);
}
