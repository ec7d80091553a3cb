import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useFormat } from '@/lib/i18n/use-format';
import { radii, spacing, toneColors, type Tone } from '@/lib/theme/tokens';
import { useColors } from '@/lib/theme/use-colors';
import { listDates } from '@/shared/rules/calendar';
import { Card } from './Card';
import { Row } from './Stack';
import { OnBrandContext, Text } from './Text';
import { Touchable } from './Touchable';

export interface DayMark {
  tone: Tone;
  /** What the mark means, for screen readers. */
  label: string;
}

interface DayProps {
  date: string;
  mark: DayMark | undefined;
  isSelected: boolean;
  isDisabled: boolean | undefined;
  onPress: () => void;
}

interface WeekStripProps {
  /** The first of the seven dates. */
  startDate: string;
  selectedDates: readonly string[];
  onSelectDate: (date: string) => void;
  getMark?: (date: string) => DayMark | undefined;
  isDateDisabled?: (date: string) => boolean;
}

function Day({ date, mark, isSelected, isDisabled, onPress }: DayProps): ReactNode {
  const colors = useColors();
  const { formatDate } = useFormat();
  const markColor = mark && colors[isSelected ? 'brandAccent' : toneColors[mark.tone].foreground];
  return (
    <OnBrandContext value={isSelected}>
      <Touchable
        role="checkbox"
        aria-checked={isSelected}
        aria-label={[formatDate(date, 'long'), mark?.label].filter(Boolean).join(', ')}
        isDisabled={isDisabled}
        onPress={onPress}
        style={[
          styles.day,
          isSelected && { backgroundColor: colors.brand },
          isDisabled && styles.disabled,
        ]}
      >
        <Text variant="caption" isMuted maxFontSizeMultiplier={1.2}>
          {formatDate(date, 'weekdayShort')}
        </Text>
        <Text variant="cardTitle" maxFontSizeMultiplier={1.5}>
          {Number(date.slice(8))}
        </Text>
        <View style={[styles.mark, { backgroundColor: markColor }]} />
      </Touchable>
    </OnBrandContext>
  );
}

export function WeekStrip({
  startDate,
  selectedDates,
  onSelectDate,
  getMark,
  isDateDisabled,
}: WeekStripProps): ReactNode {
  return (
    <Card padding="xs">
      <Row gap="xxs">
        {listDates(startDate, 7).map((date) => (
          <Day
            key={date}
            date={date}
            mark={getMark?.(date)}
            isSelected={selectedDates.includes(date)}
            isDisabled={isDateDisabled?.(date)}
            onPress={() => onSelectDate(date)}
          />
        ))}
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({
  day: {
    flex: 1,
    alignItems: 'center',
    gap: spacing.xxs,
    paddingVertical: spacing.sm,
    borderRadius: radii.control,
  },
  disabled: { opacity: 0.4 },
  mark: { width: spacing.lg, height: spacing.xs, borderRadius: radii.full },
});
