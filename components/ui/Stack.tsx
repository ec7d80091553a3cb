import type { ReactNode } from 'react';
import { PixelRatio, View, type ViewProps, type ViewStyle } from 'react-native';
import { spacing, type SpacingName } from '@/lib/theme/tokens';

interface StackProps extends ViewProps {
  gap?: SpacingName;
  padding?: SpacingName;
  align?: ViewStyle['alignItems'];
  justify?: ViewStyle['justifyContent'];
  /** Takes the space that its siblings leave. */
  fill?: boolean;
}

export function Column({
  gap = 'none',
  padding,
  align,
  justify,
  fill,
  style,
  ...props
}: StackProps): ReactNode {
  return (
    <View
      {...props}
      style={[
        {
          gap: spacing[gap],
          padding: padding && spacing[padding],
          alignItems: align,
          justifyContent: justify,
        },
        fill && { flex: 1 },
        style,
      ]}
    />
  );
}

export function Row({
  gap = 'sm',
  align = 'center',
  wrap,
  style,
  ...props
}: StackProps & { wrap?: boolean }): ReactNode {
  return (
    <Column
      {...props}
      gap={gap}
      align={align}
      style={[{ flexDirection: 'row' }, wrap && { flexWrap: 'wrap' }, style]}
    />
  );
}

/**
 * The text of a wrapping Row. Siblings move to the next line rather than leave it under about half
 * of the width. That share grows with the text size, because a phone breaks a word that does not fit.
 */
export function TextColumn(props: Pick<StackProps, 'gap' | 'children'>): ReactNode {
  const minWidthPercent = Math.min(85, 45 * PixelRatio.getFontScale());
  return <Column {...props} style={{ flexGrow: 1, flexBasis: `${minWidthPercent}%` }} />;
}
