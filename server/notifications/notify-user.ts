import { notifications } from '@/drizzle/schema/notifications';
import type { Queryable } from '@/server/core/database';
import { enqueueTask } from '@/server/core/task-queue';

export type NotificationContent = Pick<
  typeof notifications.$inferInsert,
  'type' | 'text' | 'link' | 'deduplicationKey' | 'subjectUserId'
>;

/**
 * Adds a notification to the user's inbox. It is sent after the transaction commits.
 * `userId` is null for a deleted user, who is not notified.
 */
export async function notifyUser(
  tx: Queryable,
  userId: string | null,
  content: NotificationContent,
  now: Date,
): Promise<void> {
  if (userId === null) return;
  const { rowCount } = await tx
    .insert(notifications)
    .values({ ...content, userId, createdAt: now })
    .onConflictDoNothing();
  if (rowCount === 1) await enqueueTask(tx, 'deliverNotifications');
}
