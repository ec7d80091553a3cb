import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { NotificationCard } from '@/components/notifications/NotificationCard';
import { PushPermissionBanner } from '@/components/notifications/PushPermissionBanner';
import { EmptyState } from '@/components/ui/EmptyState';
import { IconButton } from '@/components/ui/IconButton';
import { PagedList } from '@/components/ui/PagedList';
import { Screen } from '@/components/ui/Screen';
import { useBadgeCounts } from '@/hooks/badges';
import { useInbox, useMarkAllRead, useOpenNotification } from '@/hooks/notifications';
import { useUser } from '@/hooks/user';
import { getLocalDate } from '@/shared/rules/calendar';

export function InboxScreen(): ReactNode {
  const { t } = useTranslation();
  const { role } = useUser();
  const { unreadNotifications = 0 } = useBadgeCounts();
  const inbox = useInbox();
  const markAllRead = useMarkAllRead();
  const openNotification = useOpenNotification();

  return (
    <Screen
      title={t('common.inbox')}
      isScrollable={false}
      actions={
        unreadNotifications > 0 && (
          <IconButton
            icon="check"
            label={t('notifications.markAllRead')}
            isDisabled={markAllRead.isPending}
            onPress={() => markAllRead.run()}
          />
        )
      }
    >
      <PagedList
        list={inbox}
        skeleton="rows"
        header={<PushPermissionBanner />}
        getDate={(notification) => getLocalDate(notification.createdAt)}
        renderItem={(notification) => (
          <NotificationCard
            notification={notification}
            onPress={() => openNotification(notification)}
          />
        )}
        emptyState={
          <EmptyState
            icons={['inbox', 'bell', 'check']}
            title={t('notifications.empty.title')}
            body={t(`notifications.empty.${role}`)}
          />
        }
      />
    </Screen>
  );
}
