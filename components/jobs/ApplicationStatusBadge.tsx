import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Badge, type BadgeStyle } from '@/components/ui/Badge';
import type { ApplicationStatus } from '@/shared/enums';

export const APPLICATION_STATUS_STYLES: Record<ApplicationStatus, BadgeStyle> = {
  applied: { icon: 'send', tone: 'info' },
  shortlisted: { icon: 'star', tone: 'warning' },
  hired: { icon: 'check-circle', tone: 'success' },
  rejected: { icon: 'x-circle', tone: 'error' },
  withdrawn: { icon: 'corner-up-left', tone: 'neutral' },
};

export function ApplicationStatusBadge({ status }: { status: ApplicationStatus }): ReactNode {
  const { t } = useTranslation();
  return (
    <Badge {...APPLICATION_STATUS_STYLES[status]} label={t(`jobs.applicationStatuses.${status}`)} />
  );
}
