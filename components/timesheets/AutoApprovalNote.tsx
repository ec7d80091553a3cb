import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Text } from '@/components/ui/Text';
import { useToday } from '@/hooks/time';
import { useFormat } from '@/lib/i18n/use-format';
import { countDaysBetween, getLocalDate } from '@/shared/rules/calendar';
import type { TimeEntry } from '@/shared/schemas/time-entries';

/** When a submitted entry will be approved automatically, or that it has been. */
export function AutoApprovalNote({ entry }: { entry: TimeEntry }): ReactNode {
  const { t } = useTranslation();
  const { formatDate, formatTime } = useFormat();
  const today = useToday();
  const { autoApprovesAt, isAutoApproved, status } = entry;
  if (!autoApprovesAt && !(status === 'approved' && isAutoApproved)) return null;

  function describeDeadline(deadline: string): string {
    const time = formatTime(deadline);
    const dayOffset = countDaysBetween(today, getLocalDate(deadline));
    if (dayOffset === 0) return t('timesheets.autoApproval.today', { time });
    if (dayOffset === 1) return t('timesheets.autoApproval.tomorrow', { time });
    return t('timesheets.autoApproval.onDate', { date: formatDate(deadline, 'medium'), time });
  }

  return (
    <Text variant="caption" isMuted align="center">
      {autoApprovesAt ? describeDeadline(autoApprovesAt) : t('timesheets.autoApproval.done')}
    </Text>
  );
}
