import { and, eq, gt, lte, notExists, sql } from 'drizzle-orm';
import { notifications } from '@/drizzle/schema/notifications';
import { offices } from '@/drizzle/schema/profiles';
import { shifts } from '@/drizzle/schema/shifts';
import type { Context } from '@/server/core/context';
import type { TaskMap } from '@/server/core/task-queue';
import { notifyUser } from '@/server/notifications/notify-user';
import { UNFILLED_WARNING_LEAD_MS } from '@/shared/rules/attendance';
import { addMilliseconds } from '@/shared/rules/time';
import { lockShift } from './lock-shift';
import { createStillOpenNotification, createUnfilledNotification } from './notifications';
import { markShiftCancelled } from './transitions';

async function cancelUnfilledShifts({ db, clock }: Context): Promise<void> {
  const now = clock.now();
  const startedShifts = await db
    .select({ id: shifts.id })
    .from(shifts)
    .where(and(eq(shifts.status, 'open'), lte(shifts.startsAt, now)));

  for (const { id } of startedShifts) {
    await db.transaction(async (tx) => {
      const { shift, office } = await lockShift(tx, id);
      if (shift.status !== 'open' || shift.startsAt > now) return;
      await markShiftCancelled(tx, id, 'unfilled', now);
      await notifyUser(tx, office.ownerUserId, createUnfilledNotification(shift), now);
    });
  }
}

/** Warns once per start time: 24 h before it, or halfway from the posting to it if that is later. */
async function warnAboutUnfilledShifts({ db, clock }: Context): Promise<void> {
  const now = clock.now();
  const warningKey = sql<string>`'shift_still_open:' || ${shifts.id} || ':' || extract(epoch FROM ${shifts.startsAt})`;
  const dueWarnings = await db
    .select({ shift: shifts, office: offices, deduplicationKey: warningKey })
    .from(shifts)
    .innerJoin(offices, eq(offices.id, shifts.officeId))
    .where(
      and(
        eq(shifts.status, 'open'),
        gt(shifts.startsAt, now),
        lte(shifts.startsAt, addMilliseconds(now, UNFILLED_WARNING_LEAD_MS)),
        sql`${shifts.startsAt} - ${now} <= ${now} - ${shifts.createdAt}`,
        notExists(
          db.select().from(notifications).where(eq(notifications.deduplicationKey, warningKey)),
        ),
      ),
    );

  for (const { shift, office, deduplicationKey } of dueWarnings) {
    const content = { ...createStillOpenNotification(shift), deduplicationKey };
    await notifyUser(db, office.ownerUserId, content, now);
  }
}

export const shiftTasks: TaskMap = { cancelUnfilledShifts, warnAboutUnfilledShifts };
