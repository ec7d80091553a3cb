import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useFormat } from '@/lib/i18n/use-format';
import { radii, sizes } from '@/lib/theme/tokens';
import { useColors } from '@/lib/theme/use-colors';
import { Column, Row } from './Stack';
import { Text } from './Text';

const CIRCLE_SIZE = 28;

export function DayHeader({ date, caption }: { date: string; caption?: string }): ReactNode {
  const colors = useColors();
  const { formatDate } = useFormat();
  // French weekdays are lower case, except at the start of a heading.
  const title = formatDate(date, 'long');
  return (
    <Row>
      <Column
        aria-hidden
        align="center"
        justify="center"
        style={[styles.circle, { borderColor: colors.onSurface }]}
      >
        <Text variant="badge" allowFontScaling={false}>
          {Number(date.slice(8))}
        </Text>
      </Column>
      <Text role="heading" variant="label" style={styles.title}>
        {title.charAt(0).toUpperCase() + title.slice(1)}
      </Text>
      <Text variant="caption" isMuted>
        {caption}
      </Text>
    </Row>
  );
}

const styles = StyleSheet.create({
  circle: {
    width: CIRCLE_SIZE,
    height: CIRCLE_SIZE,
    borderRadius: radii.full,
    borderWidth: sizes.border,
  },
  title: { flexGrow: 1 },
});
