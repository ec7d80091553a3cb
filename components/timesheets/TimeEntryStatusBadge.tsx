import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Badge, type BadgeStyle } from '@/components/ui/Badge';
import type { TimeEntryStatus } from '@/shared/enums';

export const TIME_ENTRY_STATUS_STYLES: Record<TimeEntryStatus, BadgeStyle> = {
  open: { icon: 'play-circle', tone: 'info' },
  submitted: { icon: 'clock', tone: 'warning' },
  approved: { icon: 'check-circle', tone: 'success' },
  disputed: { icon: 'alert-triangle', tone: 'error' },
  resolved: { icon: 'check-square', tone: 'success' },
};

export function TimeEntryStatusBadge({ status }: { status: TimeEntryStatus }): ReactNode {
  const { t } = useTranslation();
  return <Badge {...TIME_ENTRY_STATUS_STYLES[status]} label={t(`timesheets.statuses.${status}`)} />;
}
