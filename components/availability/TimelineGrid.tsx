import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Divider } from '@/components/ui/Divider';
import { Column, Row } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { useFormat } from '@/lib/i18n/use-format';
import { typography } from '@/lib/theme/tokens';
import { TIMELINE_STEP_MINUTES, type DaySpan } from '@/shared/rules/timeline';

interface TimelineGridProps {
  span: DaySpan;
  height: number;
  /** Absolutely positioned over the grid's lines. */
  children: ReactNode;
}

/** The "HH:mm" time of each grid line. */
function listGridTimes({ startMinute, endMinute }: DaySpan): string[] {
  const lineCount = (endMinute - startMinute) / TIMELINE_STEP_MINUTES + 1;
  return Array.from({ length: lineCount }, (_, index) => {
    const hour = ((startMinute + index * TIMELINE_STEP_MINUTES) / 60) % 24;
    return `${String(hour).padStart(2, '0')}:00`;
  });
}

export function TimelineGrid({ span, height, children }: TimelineGridProps): ReactNode {
  const { formatShortTime } = useFormat();
  const times = listGridTimes(span);
  return (
    <Row gap="md" align="stretch" style={{ height }}>
      <Column aria-hidden justify="space-between" style={styles.labels}>
        {times.map((time, index) => (
          <Text key={index} variant="caption" isMuted maxFontSizeMultiplier={1.2}>
            {formatShortTime(time)}
          </Text>
        ))}
      </Column>
      <Column fill justify="space-between">
        {times.map((_time, index) => (
          <Divider key={index} />
        ))}
        <View style={StyleSheet.absoluteFill}>{children}</View>
      </Column>
    </Row>
  );
}

// Half a line of overhang centers each label on its grid line.
const styles = StyleSheet.create({
  labels: { marginVertical: -typography.caption.lineHeight / 2 },
});
