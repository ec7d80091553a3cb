import { and, eq, isNull, sql } from 'drizzle-orm';
import { isMatchAlert, notifications, type NotificationRow } from '@/drizzle/schema/notifications';
import { users, type UserRow } from '@/drizzle/schema/users';
import type { Context } from '@/server/core/context';

export type ClaimedNotification = Pick<
  NotificationRow,
  'id' | 'userId' | 'type' | 'text' | 'link'
> &
  Pick<UserRow, 'email' | 'language'>;

/**
 * Marks up to `batchSize` notifications as attempted, and returns them. Concurrent callers receive
 * different rows. Match alerts come last, so that a large fan-out delays no other notification.
 */
export function claimNotifications(
  { db, clock }: Context,
  batchSize: number,
): Promise<ClaimedNotification[]> {
  const batchIds = db
    .select({ id: notifications.id })
    .from(notifications)
    .where(isNull(notifications.attemptedAt))
    .orderBy(isMatchAlert, notifications.createdAt)
    .limit(batchSize)
    .for('no key update', { skipLocked: true });
  // ARRAY evaluates the subquery once. With IN, the planner may repeat it and exceed the limit.
  const isInBatch = sql`${notifications.id} = ANY(ARRAY${batchIds})`;

  return db
    .update(notifications)
    .set({ attemptedAt: clock.now() })
    .from(users)
    .where(and(isInBatch, eq(users.id, notifications.userId)))
    .returning({
      id: notifications.id,
      userId: notifications.userId,
      type: notifications.type,
      text: notifications.text,
      link: notifications.link,
      email: users.email,
      language: users.language,
    });
}
