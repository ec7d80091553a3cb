import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { AvailabilitySheet } from '@/components/availability/AvailabilitySheet';
import { BroadcastSwitch } from '@/components/availability/BroadcastSwitch';
import { DaySchedule } from '@/components/availability/DaySchedule';
import { WeekButtons } from '@/components/availability/WeekButtons';
import { Button } from '@/components/ui/Button';
import { QueryView } from '@/components/ui/QueryView';
import { Screen } from '@/components/ui/Screen';
import { WeekStrip, type DayMark } from '@/components/ui/WeekStrip';
import { useAvailabilityCalendar, useWeekTitle } from '@/hooks/availability';
import { useToday } from '@/hooks/time';
import { getLastAvailabilityDate } from '@/shared/rules/availability';
import { getLocalDate, getWeekStart } from '@/shared/rules/calendar';
import { filterByDate } from '@/shared/rules/timeline';
import type { AvailabilityBlock } from '@/shared/schemas/availability';

export function AvailabilityScreen(): ReactNode {
  const { t } = useTranslation();
  const today = useToday();
  const calendarQuery = useAvailabilityCalendar();
  const [selectedDate, setSelectedDate] = useState(today);
  const [sheet, setSheet] = useState<{ block?: AvailabilityBlock }>();
  // The screen can stay mounted past the end of the selected week.
  const date = selectedDate < getWeekStart(today) ? today : selectedDate;
  const weekTitle = useWeekTitle(date);

  function getMark(markDate: string): DayMark | undefined {
    const { blocks = [], bookings = [] } = calendarQuery.data ?? {};
    if (filterByDate(bookings, markDate).length > 0) {
      return { tone: 'success', label: t('availability.booked') };
    }
    const [block] = filterByDate(blocks, markDate);
    if (block?.broadcast) return { tone: 'info', label: t('availability.available') };
    return block && { tone: 'neutral', label: t('availability.notBroadcast') };
  }

  function showSavedBlock(block: AvailabilityBlock): void {
    setSelectedDate(getLocalDate(block.startsAt));
    setSheet(undefined);
  }

  return (
    <Screen
      overline={weekTitle}
      title={t('availability.title')}
      actions={<WeekButtons date={date} onSelectDate={setSelectedDate} />}
      onRefresh={calendarQuery.refetch}
      footer={
        <Button
          size="large"
          icon="plus"
          label={t('availability.add')}
          onPress={() => setSheet({})}
        />
      }
    >
      <WeekStrip
        startDate={getWeekStart(date)}
        selectedDates={[date]}
        onSelectDate={setSelectedDate}
        getMark={getMark}
        isDateDisabled={(stripDate) => stripDate > getLastAvailabilityDate(today)}
      />
      <BroadcastSwitch />
      <QueryView query={calendarQuery}>
        {(calendar) => (
          <DaySchedule
            date={date}
            calendar={calendar}
            onEditBlock={(block) => setSheet({ block })}
          />
        )}
      </QueryView>
      {sheet && (
        <AvailabilitySheet
          block={sheet.block}
          date={date < today ? today : date}
          onSaved={showSavedBlock}
          onClose={() => setSheet(undefined)}
        />
      )}
    </Screen>
  );
}
