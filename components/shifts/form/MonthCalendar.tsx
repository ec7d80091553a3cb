import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { IconButton } from '@/components/ui/IconButton';
import { Column, Row } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { useFormat } from '@/lib/i18n/use-format';
import { radii, sizes } from '@/lib/theme/tokens';
import { useColors } from '@/lib/theme/use-colors';
import { addDays, getMonthStart, getWeekStart, listDates } from '@/shared/rules/calendar';

interface DayCellProps {
  date: string;
  isSelected: boolean;
  isDisabled: boolean;
  onPress: () => void;
}

interface MonthCalendarProps {
  minDate: string;
  maxDate: string;
  selectedDates: string[];
  onToggleDate: (date: string) => void;
}

// Every month takes six rows, so that the month buttons do not move between taps.
const WEEK_COUNT = 6;

function listWeeks(monthStart: string): string[][] {
  return Array.from({ length: WEEK_COUNT }, (_, index) =>
    listDates(addDays(getWeekStart(monthStart), index * 7), 7),
  );
}

function DayCell({ date, isSelected, isDisabled, onPress }: DayCellProps): ReactNode {
  const colors = useColors();
  const { formatDate } = useFormat();
  const enabledColor = isSelected ? 'onBrand' : 'onSurface';
  return (
    <Touchable
      role="checkbox"
      aria-checked={isSelected}
      aria-label={formatDate(date, 'long')}
      isDisabled={isDisabled}
      onPress={onPress}
      style={[styles.day, isSelected && { backgroundColor: colors.brand }]}
    >
      <Text
        variant="cardTitle"
        color={isDisabled ? 'inputBorder' : enabledColor}
        maxFontSizeMultiplier={1.5}
      >
        {Number(date.slice(8))}
      </Text>
    </Touchable>
  );
}

/** Selects several dates. The platform's date pickers select only one. */
export function MonthCalendar({
  minDate,
  maxDate,
  selectedDates,
  onToggleDate,
}: MonthCalendarProps): ReactNode {
  const { t } = useTranslation();
  const { formatDate } = useFormat();
  const [monthStart, setMonthStart] = useState(getMonthStart(selectedDates[0] ?? minDate));
  return (
    <Column gap="sm">
      <Row justify="space-between">
        <IconButton
          icon="chevron-left"
          label={t('shifts.form.previousMonth')}
          isDisabled={monthStart <= minDate}
          onPress={() => setMonthStart(getMonthStart(monthStart, -1))}
        />
        <Text variant="cardTitle" aria-live="polite">
          {formatDate(monthStart, 'monthYear')}
        </Text>
        <IconButton
          icon="chevron-right"
          label={t('shifts.form.nextMonth')}
          isDisabled={getMonthStart(monthStart, 1) > maxDate}
          onPress={() => setMonthStart(getMonthStart(monthStart, 1))}
        />
      </Row>
      <Row aria-hidden gap="xxs">
        {listDates(getWeekStart(monthStart), 7).map((date) => (
          <Column key={date} fill>
            <Text variant="caption" align="center" isMuted maxFontSizeMultiplier={1.2}>
              {formatDate(date, 'weekdayShort')}
            </Text>
          </Column>
        ))}
      </Row>
      <Column gap="xxs">
        {listWeeks(monthStart).map((week) => (
          <Row key={week[0]} gap="xxs" style={styles.week}>
            {week.map((date) => (
              <Column key={date} fill>
                {getMonthStart(date) === monthStart && (
                  <DayCell
                    date={date}
                    isSelected={selectedDates.includes(date)}
                    isDisabled={date < minDate || date > maxDate}
                    onPress={() => onToggleDate(date)}
                  />
                )}
              </Column>
            ))}
          </Row>
        ))}
      </Column>
    </Column>
  );
}

const styles = StyleSheet.create({
  week: { height: sizes.touchTarget },
  day: {
    height: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.control,
  },
});
