import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { IconButton } from '@/components/ui/IconButton';
import { useToday } from '@/hooks/time';
import { getLastAvailabilityDate } from '@/shared/rules/availability';
import { addDays, getWeekStart } from '@/shared/rules/calendar';

interface WeekButtonsProps {
  date: string;
  onSelectDate: (date: string) => void;
}

/** Moves `date` by a week, between today and the last date that can have availability. */
export function WeekButtons({ date, onSelectDate }: WeekButtonsProps): ReactNode {
  const { t } = useTranslation();
  const today = useToday();
  const lastDate = getLastAvailabilityDate(today);
  const previousDate = addDays(date, -7);
  const nextDate = addDays(date, 7);
  return (
    <>
      <IconButton
        icon="chevron-left"
        label={t('common.previousWeek')}
        isDisabled={getWeekStart(date) <= today}
        onPress={() => onSelectDate(previousDate < today ? today : previousDate)}
      />
      <IconButton
        icon="chevron-right"
        label={t('common.nextWeek')}
        isDisabled={getWeekStart(nextDate) > lastDate}
        onPress={() => onSelectDate(nextDate > lastDate ? lastDate : nextDate)}
      />
    </>
  );
}
