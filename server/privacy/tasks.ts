import { lte } from 'drizzle-orm';
import { users } from '@/drizzle/schema/users';
import type { Context } from '@/server/core/context';
import type { TaskMap } from '@/server/core/task-queue';
import { AUTO_DELETION_DELAY_MS } from '@/shared/rules/deletion';
import { addMilliseconds } from '@/shared/rules/time';
import { completeDeletion } from './complete-deletion';

/** A failure for one user does not delay the deletion of the others. */
async function completeDueDeletions(context: Context): Promise<void> {
  const latestRequestTime = addMilliseconds(context.clock.now(), -AUTO_DELETION_DELAY_MS);
  const dueUsers = await context.db
    .select({ id: users.id })
    .from(users)
    .where(lte(users.deletionRequestedAt, latestRequestTime));

  const errors: unknown[] = [];
  for (const { id } of dueUsers) {
    await completeDeletion(context, id, null).catch((error: unknown) => errors.push(error));
  }
  if (errors.length > 0) throw new Error(`${errors.length} deletions failed`, { cause: errors[0] });
}

export const privacyTasks: TaskMap = { completeDueDeletions };
