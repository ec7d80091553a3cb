import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { PagedList } from '@/components/ui/PagedList';
import type { ApiList } from '@/hooks/api-query';
import { useResponseTime, useToday } from '@/hooks/time';
import { countDaysBetween, getLocalDate } from '@/shared/rules/calendar';
import type { OfficeShiftListItem } from '@/shared/schemas/shifts';
import { OfficeShiftCard } from './OfficeShiftCard';

interface OfficeShiftListProps {
  list: ApiList<OfficeShiftListItem>;
  header?: ReactNode;
  footer?: ReactNode;
  emptyState: ReactNode;
}

export function OfficeShiftList(props: OfficeShiftListProps): ReactNode {
  const { t } = useTranslation();
  const today = useToday();
  const responseTime = useResponseTime(props.list);

  function getDayCaption(date: string): string {
    const dayOffset = countDaysBetween(today, date);
    if (dayOffset === 0) return t('shifts.list.today');
    return t(dayOffset > 0 ? 'shifts.list.inDays' : 'shifts.list.daysAgo', {
      count: Math.abs(dayOffset),
    });
  }

  return (
    <PagedList
      {...props}
      renderItem={(shift) => <OfficeShiftCard shift={shift} responseTime={responseTime} />}
      getDate={(shift) => getLocalDate(shift.startsAt)}
      getDayCaption={getDayCaption}
    />
  );
}
