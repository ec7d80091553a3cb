import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Badge } from '@/components/ui/Badge';
import { useNow } from '@/hooks/time';
import { countMinutesBetween } from '@/shared/rules/time';

const OVERDUE_HOURS = 48;

/** How long an item has been in a coordinator's queue. */
export function WaitingBadge({ since }: { since: string }): ReactNode {
  const { t } = useTranslation();
  const minutes = Math.max(1, countMinutesBetween(since, useNow()));
  const hours = Math.floor(minutes / 60);

  if (hours >= OVERDUE_HOURS) {
    const label = t('coordinator.waiting.days', { count: Math.floor(hours / 24) });
    return <Badge icon="alert-circle" tone="error" label={label} />;
  }
  const label =
    hours > 0
      ? t('coordinator.waiting.hours', { count: hours })
      : t('coordinator.waiting.minutes', { count: minutes });
  return <Badge icon="clock" tone="warning" label={label} />;
}
