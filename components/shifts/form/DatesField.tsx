import { useState, type ReactNode } from 'react';
import { useController, type Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';
import { Field } from '@/components/form/Field';
import { Button } from '@/components/ui/Button';
import { Chip } from '@/components/ui/Chip';
import { Sheet } from '@/components/ui/Sheet';
import { Column, Row } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { WeekStrip, type DayMark } from '@/components/ui/WeekStrip';
import { useToday } from '@/hooks/time';
import { useFormat } from '@/lib/i18n/use-format';
import { getWeekStart, listDates } from '@/shared/rules/calendar';
import { MAX_DATES_PER_POSTING, getLatestPostingDate } from '@/shared/rules/posting';
import type { PostingValues } from '@/shared/schemas/postings';
import { MonthCalendar } from './MonthCalendar';

// No label: screen readers already announce a selected day as checked.
const SELECTED_MARK: DayMark = { tone: 'info', label: '' };

/** The strip starts today, unless that would hide a prefilled date. */
function getStripStart(today: string, initialDate = today): string {
  return listDates(today, 7).includes(initialDate) ? today : getWeekStart(initialDate);
}

/** Seven days to tap, and a calendar for the others. */
export function DatesField({ control }: { control: Control<PostingValues> }): ReactNode {
  const { t } = useTranslation();
  const { formatDate } = useFormat();
  const today = useToday();
  const { field, fieldState } = useController({ control, name: 'dates' });
  const dates = field.value;
  const [stripStart] = useState(getStripStart(today, dates[0]));
  const [isCalendarOpen, setIsCalendarOpen] = useState(false);
  const datesOutsideStrip = dates.filter((date) => !listDates(stripStart, 7).includes(date));
  const label =
    dates.length > 0
      ? t('shifts.form.selectedDates', { count: dates.length })
      : t('shifts.form.dates');

  function toggleDate(date: string): void {
    field.onChange(
      dates.includes(date) ? dates.filter((other) => other !== date) : [...dates, date].sort(),
    );
  }

  function openCalendar(): void {
    Keyboard.dismiss();
    setIsCalendarOpen(true);
  }

  return (
    <Field error={fieldState.error?.message}>
      <Column>
        <Row wrap justify="space-between">
          <Text variant="overline" isMuted>
            {label}
          </Text>
          <Button
            variant="text"
            icon="calendar"
            label={t('shifts.form.calendar')}
            onPress={openCalendar}
          />
        </Row>
        <WeekStrip
          startDate={stripStart}
          selectedDates={dates}
          getMark={(date) => (dates.includes(date) ? SELECTED_MARK : undefined)}
          onSelectDate={toggleDate}
        />
      </Column>
      {datesOutsideStrip.length > 0 && (
        <Row wrap>
          {datesOutsideStrip.map((date) => (
            <Chip
              key={date}
              label={formatDate(date, 'medium')}
              isSelected
              onPress={() => toggleDate(date)}
            />
          ))}
        </Row>
      )}
      {isCalendarOpen && (
        <Sheet
          title={label}
          body={t('shifts.form.calendarHint', { maximum: MAX_DATES_PER_POSTING })}
          onClose={() => setIsCalendarOpen(false)}
          footer={
            <Button
              size="large"
              label={t('common.done')}
              onPress={() => setIsCalendarOpen(false)}
            />
          }
        >
          <MonthCalendar
            minDate={today}
            maxDate={getLatestPostingDate(today)}
            selectedDates={dates}
            onToggleDate={toggleDate}
          />
        </Sheet>
      )}
    </Field>
  );
}
