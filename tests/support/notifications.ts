import { notifications, type NotificationRow } from '@/drizzle/schema/notifications';
import type { UserRow } from '@/drizzle/schema/users';
import { createLink } from '@/shared/links';
import type { AppDriver } from './app-driver';
import type { TestHarness } from './test-harness';

/** Inserts `count` unattempted match alerts, unless `values` says otherwise. */
export function insertNotifications(
  server: TestHarness,
  account: { user: UserRow },
  { count = 1, ...values }: Partial<NotificationRow> & { count?: number } = {},
) {
  const notification = {
    userId: account.user.id,
    type: 'match_alert',
    text: { en: { title: 'Title', body: 'Body' }, fr: { title: 'Titre', body: 'Corps' } },
    link: createLink('ShiftFeed'),
    createdAt: server.clock.now(),
    ...values,
  };
  return server.db.insert(notifications).values(Array(count).fill(notification)).returning();
}

export function tapPushNotification({ page }: AppDriver, link: string) {
  return page.evaluate(
    (detail) => window.dispatchEvent(new CustomEvent('push-opened', { detail })),
    link,
  );
}
