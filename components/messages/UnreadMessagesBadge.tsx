import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Badge } from '@/components/ui/Badge';
import { Row } from '@/components/ui/Stack';
import { useUnreadMessageCount } from '@/hooks/messages';

export function UnreadMessagesBadge({ bookingId }: { bookingId: string }): ReactNode {
  const { t } = useTranslation();
  const count = useUnreadMessageCount(bookingId);
  if (count === 0) return null;
  return (
    <Row>
      <Badge icon="message-circle" tone="info" label={t('messages.unread', { count })} />
    </Row>
  );
}
