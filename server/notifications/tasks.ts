import { and, eq, lt } from 'drizzle-orm';
import { notifications } from '@/drizzle/schema/notifications';
import type { Context } from '@/server/core/context';
import type { TaskMap } from '@/server/core/task-queue';
import { DAY_MS, addMilliseconds } from '@/shared/rules/time';

const MATCH_ALERT_RETENTION_MS = 90 * DAY_MS;

/** Each candidate can receive 10 match alerts a day, so they would dominate the database. */
async function deleteOldMatchAlerts({ db, clock }: Context): Promise<void> {
  const cutoff = addMilliseconds(clock.now(), -MATCH_ALERT_RETENTION_MS);
  await db
    .delete(notifications)
    .where(and(eq(notifications.type, 'match_alert'), lt(notifications.createdAt, cutoff)));
}

export const notificationTasks: TaskMap = { deleteOldMatchAlerts };
