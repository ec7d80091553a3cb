import { and, eq, isNull, sql } from 'drizzle-orm';
import { notifications, type NotificationRow } from '@/drizzle/schema/notifications';
import { getAccountTimezone, type Account } from '@/server/accounts/account';
import type { Context } from '@/server/core/context';
import { NotFoundError } from '@/server/core/errors';
import { PAGE_QUERY_LIMIT, createKeyset, createPage } from '@/server/core/pagination';
import { formatTimestamp } from '@/server/core/time-zone';
import type { Page } from '@/shared/schemas/common';
import type { InboxNotification } from '@/shared/schemas/notifications';

function serializeNotification(notification: NotificationRow, account: Account): InboxNotification {
  return {
    id: notification.id,
    type: notification.type,
    ...notification.text[account.user.language],
    link: notification.link,
    createdAt: formatTimestamp(notification.createdAt, getAccountTimezone(account)),
    isRead: notification.readAt !== null,
  };
}

export async function listNotifications(
  { db }: Context,
  account: Account,
  cursor: string | undefined,
): Promise<Page<InboxNotification>> {
  const keyset = createKeyset([notifications.createdAt, notifications.id], 'desc', cursor);
  const rows = await db
    .select()
    .from(notifications)
    .where(and(eq(notifications.userId, account.user.id), keyset.condition))
    .orderBy(...keyset.order)
    .limit(PAGE_QUERY_LIMIT);
  return createPage(
    rows,
    (row) => [row.createdAt, row.id],
    (row) => serializeNotification(row, account),
  );
}

export async function markNotificationRead(
  { db, clock }: Context,
  account: Account,
  notificationId: string,
): Promise<InboxNotification> {
  const [notification] = await db
    .update(notifications)
    .set({ readAt: sql`coalesce(${notifications.readAt}, ${clock.now()})` })
    .where(and(eq(notifications.id, notificationId), eq(notifications.userId, account.user.id)))
    .returning();
  if (!notification) throw new NotFoundError('notification', notificationId);
  return serializeNotification(notification, account);
}

export async function markAllNotificationsRead(
  { db, clock }: Context,
  userId: string,
): Promise<void> {
  await db
    .update(notifications)
    .set({ readAt: clock.now() })
    .where(and(eq(notifications.userId, userId), isNull(notifications.readAt)));
}
