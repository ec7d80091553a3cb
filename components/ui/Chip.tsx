import type { ReactNode } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { Chip as PaperChip } from 'react-native-paper';
import { radii, sizes, spacing } from '@/lib/theme/tokens';
import { useColors } from '@/lib/theme/use-colors';
import { Row } from './Stack';

export interface Option<Value> {
  value: Value;
  label: string;
}

export interface SelectionProps<Value> {
  options: readonly Option<Value>[];
  value: Value | null | undefined;
  onChange: (value: Value) => void;
}

interface ChipProps {
  label: string;
  isSelected?: boolean;
  onPress: () => void;
}

export function Chip({ label, isSelected = false, onPress }: ChipProps): ReactNode {
  const colors = useColors();
  return (
    <PaperChip
      mode="outlined"
      selected={isSelected}
      showSelectedCheck={false}
      maxFontSizeMultiplier={2}
      rippleColor={isSelected ? colors.brandRipple : undefined}
      onPress={() => onPress()}
      style={[
        styles.chip,
        isSelected
          ? { backgroundColor: colors.brand, borderColor: colors.selectedBorder }
          : { backgroundColor: colors.surface, borderColor: colors.cardBorder },
      ]}
      textStyle={[styles.label, { color: isSelected ? colors.onBrand : colors.onSurface }]}
    >
      {label}
    </PaperChip>
  );
}

/** A single choice. The chips wrap, or with `isScrollable` scroll to the screen's edges. */
export function ChipGroup<Value>({
  options,
  value,
  onChange,
  isScrollable,
}: SelectionProps<Value> & { isScrollable?: boolean }): ReactNode {
  const chips = options.map((option) => (
    <Chip
      key={option.label}
      label={option.label}
      isSelected={option.value === value}
      onPress={() => onChange(option.value)}
    />
  ));

  if (!isScrollable) return <Row wrap>{chips}</Row>;
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.scrollView}
      contentContainerStyle={styles.scrollContent}
    >
      {chips}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  chip: { maxWidth: '100%', borderRadius: radii.sheet },
  label: {
    marginVertical: spacing.md - sizes.border,
    marginLeft: spacing.md,
    marginRight: spacing.md,
  },
  scrollView: { flexGrow: 0, marginHorizontal: -spacing.lg },
  scrollContent: { gap: spacing.sm, paddingHorizontal: spacing.lg },
});
