import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { NotificationCard } from '@/components/notifications/NotificationCard';
import { PushPermissionBanner } from '@/components/notifications/PushPermissionBanner';
import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { PagedList } from '@/components/ui/PagedList';
import { Screen } from '@/components/ui/Screen';
import { Row } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { useBadgeCounts } from '@/hooks/badges';
import { useInbox, useMarkAllRead, useOpenNotification } from '@/hooks/notifications';
import { useUser } from '@/hooks/user';
import { getLocalDate } from '@/shared/rules/calendar';

function UnreadSummary(): ReactNode {
  const { t } = useTranslation();
  const { unreadNotifications: count = 0 } = useBadgeCounts();
  const markAllRead = useMarkAllRead();
  if (count === 0) return null;
  return (
    <Row wrap justify="space-between">
      <Text variant="overline" isMuted>
        {t('notifications.unreadCount', { count })}
      </Text>
      <Button
        variant="text"
        icon="check"
        label={t('notifications.markAllRead')}
        isLoading={markAllRead.isPending}
        onPress={() => markAllRead.run()}
      />
    </Row>
  );
}

export function InboxScreen(): ReactNode {
  const { t } = useTranslation();
  const { role } = useUser();
  const inbox = useInbox();
  const openNotification = useOpenNotification();

  return (
    <Screen title={t('common.inbox')} isScrollable={false}>
      <PagedList
        list={inbox}
        skeleton="rows"
        header={
          <>
            <PushPermissionBanner />
            <UnreadSummary />
          </>
        }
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
