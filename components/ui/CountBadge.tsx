import type { ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { radii, spacing } from '@/lib/theme/tokens';
import { useColors } from '@/lib/theme/use-colors';
import { Text } from './Text';

const MAX_DISPLAYED_COUNT = 99;
const BADGE_SIZE = 18;

/** Renders nothing for 0. The control around it states the count for screen readers. */
export function CountBadge({
  count,
  style,
}: {
  count: number;
  style?: StyleProp<ViewStyle>;
}): ReactNode {
  const colors = useColors();
  if (count === 0) return null;
  return (
    <View aria-hidden style={[styles.badge, { backgroundColor: colors.primary }, style]}>
      <Text variant="badge" color="onPrimary" maxFontSizeMultiplier={1.2}>
        {count > MAX_DISPLAYED_COUNT ? `${MAX_DISPLAYED_COUNT}+` : count}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    minWidth: BADGE_SIZE,
    minHeight: BADGE_SIZE,
    paddingHorizontal: spacing.xs,
    borderRadius: radii.full,
    alignItems: 'center',
    justifyContent: 'center',
    pointerEvents: 'none',
  },
});
