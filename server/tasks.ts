import { createMatchAlerts } from './alerts/create-match-alerts';
import { authTasks } from './auth/tasks';
import { availabilityTasks } from './availability/tasks';
import { bookingTasks } from './bookings/tasks';
import { clockTasks } from './clock/tasks';
import type { Context } from './core/context';
import { deleteExpiredRateLimits } from './core/rate-limit';
import { runTasks, startTaskRunner, type TaskMap, type TaskRunner } from './core/task-queue';
import { credentialTasks } from './credentials/tasks';
import { deliverNotifications } from './notifications/deliver-notifications';
import { notificationTasks } from './notifications/tasks';
import { offerTasks } from './offers/tasks';
import { privacyTasks } from './privacy/tasks';
import { shiftTasks } from './shifts/tasks';
import { timesheetTasks } from './timesheets/tasks';

// createMatchAlerts is last because earlier tasks reopen shifts and end private offers.
const SCHEDULED_TASKS: TaskMap = {
  ...credentialTasks,
  ...offerTasks,
  ...bookingTasks,
  ...shiftTasks,
  ...clockTasks,
  ...timesheetTasks,
  ...privacyTasks,
  ...availabilityTasks,
  ...notificationTasks,
  ...authTasks,
  deleteExpiredRateLimits,
  createMatchAlerts,
};

export const ALL_TASKS: TaskMap = { ...SCHEDULED_TASKS, deliverNotifications };

async function runScheduledTasks(context: Context): Promise<void> {
  await runTasks(context, SCHEDULED_TASKS);
}

/** Runs every task once, and throws if any failed. */
export async function runAllTasks(context: Context): Promise<void> {
  const { failedTaskNames } = await runTasks(context, ALL_TASKS);
  if (failedTaskNames.length > 0) throw new Error(`tasks failed: ${failedTaskNames.join(', ')}`);
}

/** Delivery has its own runner, so that a slow gateway or SMTP server delays no other task. */
export async function startTaskRunners(context: Context): Promise<TaskRunner[]> {
  return [
    await startTaskRunner(
      context,
      { runScheduledTasks, createMatchAlerts },
      '* * * * * runScheduledTasks ?max=1',
    ),
    await startTaskRunner(
      context,
      { deliverNotifications },
      '* * * * * deliverNotifications ?max=1',
    ),
  ];
}
