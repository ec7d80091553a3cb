import { createContext, useContext, type ReactNode } from 'react';
import { Text as NativeText, type TextProps as NativeTextProps } from 'react-native';
import { typography, type ColorName, type TextVariant } from '@/lib/theme/tokens';
import { useColors } from '@/lib/theme/use-colors';

/** True on a navy surface, where text, icons and buttons take their light colors. */
export const OnBrandContext = createContext(false);

export interface ForegroundProps {
  color?: ColorName;
  /** Uses the secondary text color of the current surface. */
  isMuted?: boolean;
}

interface TextProps extends NativeTextProps, ForegroundProps {
  variant?: TextVariant;
  align?: 'center' | 'right';
  /** Gives all digits one width, for timers and columns of numbers. */
  isTabular?: boolean;
}

// Text scales to 200%. These variants are already large, and would not fit a phone's width.
const MAX_FONT_SCALES: Partial<Record<TextVariant, number>> = {
  timer: 1.1,
  display: 1.25,
  screenTitle: 1.4,
};

export function useForegroundColor({ color, isMuted }: ForegroundProps): string {
  const colors = useColors();
  const isOnBrand = useContext(OnBrandContext);
  if (color) return colors[color];
  if (isOnBrand) return isMuted ? colors.onBrandVariant : colors.onBrand;
  return isMuted ? colors.onSurfaceVariant : colors.onSurface;
}

export function Text({
  variant = 'body',
  color,
  isMuted,
  align,
  isTabular,
  style,
  ...props
}: TextProps): ReactNode {
  const foregroundColor = useForegroundColor({ color, isMuted });
  return (
    <NativeText
      maxFontSizeMultiplier={MAX_FONT_SCALES[variant] ?? 2}
      {...props}
      style={[
        typography[variant],
        { color: foregroundColor, textAlign: align, flexShrink: 1 },
        isTabular && { fontVariant: ['tabular-nums'] },
        style,
      ]}
    />
  );
}
