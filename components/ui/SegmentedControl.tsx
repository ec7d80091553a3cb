import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { radii, sizes, spacing } from '@/lib/theme/tokens';
import { useColors } from '@/lib/theme/use-colors';
import { Card } from './Card';
import type { SelectionProps } from './Chip';
import { Row } from './Stack';
import { Text } from './Text';
import { Touchable } from './Touchable';

export function SegmentedControl<Value extends string>({
  options,
  value,
  onChange,
}: SelectionProps<Value>): ReactNode {
  const colors = useColors();
  return (
    <Card padding="xxs">
      <Row role="tablist" wrap gap="none" align="stretch">
        {options.map((option) => {
          const isSelected = option.value === value;
          return (
            <Touchable
              key={option.value}
              role="tab"
              aria-selected={isSelected}
              onPress={() => onChange(option.value)}
              style={[styles.segment, isSelected && { backgroundColor: colors.brand }]}
            >
              <Text
                variant="label"
                align="center"
                color={isSelected ? 'onBrand' : 'onSurfaceVariant'}
                maxFontSizeMultiplier={1.5}
              >
                {option.label}
              </Text>
            </Touchable>
          );
        })}
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({
  segment: {
    flexGrow: 1,
    flexShrink: 1,
    justifyContent: 'center',
    minHeight: sizes.touchTarget,
    paddingHorizontal: spacing.xs,
    borderRadius: radii.card - spacing.xxs - sizes.border,
  },
});
