import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Badge } from '@/components/ui/Badge';
import { Row } from '@/components/ui/Stack';
import type { FeedShift } from '@/shared/schemas/feed';

export function ShiftBadges({ shift }: { shift: FeedShift }): ReactNode {
  const { t } = useTranslation();
  const { hasConflict, workedCount, otherDateCount } = shift;
  const isOffered = shift.offeredToId !== null;
  if (!isOffered && !hasConflict && workedCount === 0 && otherDateCount === 0) return null;

  return (
    <Row wrap>
      {isOffered && <Badge icon="send" tone="info" label={t('feed.badges.offered')} />}
      {hasConflict && (
        <Badge icon="alert-triangle" tone="warning" label={t('feed.badges.conflict')} />
      )}
      {workedCount > 0 && (
        <Badge icon="repeat" label={t('feed.badges.worked', { count: workedCount })} />
      )}
      {otherDateCount > 0 && (
        <Badge icon="calendar" label={t('feed.badges.otherDates', { count: otherDateCount })} />
      )}
    </Row>
  );
}
