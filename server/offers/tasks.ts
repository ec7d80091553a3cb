import { and, eq, inArray, lte } from 'drizzle-orm';
import { shifts } from '@/drizzle/schema/shifts';
import type { Context } from '@/server/core/context';
import type { TaskMap } from '@/server/core/task-queue';

/**
 * Makes open private shifts public at their deadline; createMatchAlerts then alerts them. The
 * candidate keeps the offer, as for any posted shift. A locked shift is left to the next run.
 */
async function publishPrivateShifts({ db, clock }: Context): Promise<void> {
  const dueShiftIds = db
    .select({ id: shifts.id })
    .from(shifts)
    .where(and(eq(shifts.status, 'open'), lte(shifts.privateUntil, clock.now())))
    .for('no key update', { skipLocked: true });
  await db.update(shifts).set({ privateUntil: null }).where(inArray(shifts.id, dueShiftIds));
}

export const offerTasks: TaskMap = { publishPrivateShifts };
