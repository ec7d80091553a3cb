import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Card } from '@/components/ui/Card';
import { Icon, type IconName } from '@/components/ui/Icon';
import { IconTile } from '@/components/ui/IconTile';
import { Column, Row } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { useFormat } from '@/lib/i18n/use-format';
import type { InboxNotification } from '@/shared/schemas/notifications';

const ICONS_BY_LINK_SEGMENT: Partial<Record<string, IconName>> = {
  shifts: 'calendar',
  bookings: 'clock',
  messages: 'message-circle',
  timesheets: 'check-square',
  jobs: 'briefcase',
  credentials: 'shield',
  requests: 'life-buoy',
  disputes: 'flag',
};

function getLinkIcon(link: string): IconName {
  const icons = link.split('/').map((segment) => ICONS_BY_LINK_SEGMENT[segment]);
  return icons.find(Boolean) ?? 'bell';
}

export function NotificationCard({
  notification,
  onPress,
}: {
  notification: InboxNotification;
  onPress: () => void;
}): ReactNode {
  const { t } = useTranslation();
  const { formatTime } = useFormat();
  const { title, body, link, createdAt, isRead } = notification;
  return (
    <Card tone={isRead ? undefined : 'info'} onPress={onPress}>
      <Row>
        <Row fill gap="md" align="flex-start">
          <IconTile icon={getLinkIcon(link)} tone={isRead ? 'neutral' : 'info'} />
          <Column fill gap="xxs">
            <Text variant="button">{title}</Text>
            <Text isMuted>{body}</Text>
            <Row wrap>
              <Text variant="caption" isMuted>
                {formatTime(createdAt)}
              </Text>
              {!isRead && (
                <Text variant="badge" color="info">
                  {t('notifications.unread')}
                </Text>
              )}
            </Row>
          </Column>
        </Row>
        <Icon name="chevron-right" size="large" isMuted />
      </Row>
    </Card>
  );
}
