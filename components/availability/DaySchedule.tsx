import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { DayHeader } from '@/components/ui/DayHeader';
import { EmptyState } from '@/components/ui/EmptyState';
import { useToday } from '@/hooks/time';
import { useFormat } from '@/lib/i18n/use-format';
import { countAvailableMinutes, filterByDate } from '@/shared/rules/timeline';
import type { AvailabilityBlock, AvailabilityCalendar } from '@/shared/schemas/availability';
import { DayTimeline } from './DayTimeline';

interface DayScheduleProps {
  date: string;
  calendar: AvailabilityCalendar;
  onEditBlock: (block: AvailabilityBlock) => void;
}

export function DaySchedule({ date, calendar, onEditBlock }: DayScheduleProps): ReactNode {
  const { t } = useTranslation();
  const { formatDuration } = useFormat();
  const isPast = date < useToday();
  const blocks = filterByDate(calendar.blocks, date);
  const bookings = filterByDate(calendar.bookings, date);
  const availableMinutes = countAvailableMinutes(blocks, bookings, date);
  const duration = formatDuration(availableMinutes);

  return (
    <>
      <DayHeader
        date={date}
        caption={
          availableMinutes > 0 ? t('availability.availableDuration', { duration }) : undefined
        }
      />
      {blocks.length + bookings.length > 0 ? (
        <DayTimeline date={date} blocks={blocks} bookings={bookings} onEditBlock={onEditBlock} />
      ) : (
        <EmptyState
          icons={['calendar', 'sun', 'clock']}
          title={t('availability.emptyDay.title')}
          body={t(isPast ? 'availability.emptyDay.pastBody' : 'availability.emptyDay.body')}
        />
      )}
    </>
  );
}
