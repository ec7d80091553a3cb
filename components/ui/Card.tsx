import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { radii, sizes, spacing, toneColors, type SpacingName, type Tone } from '@/lib/theme/tokens';
import { useColors } from '@/lib/theme/use-colors';
import { OnBrandContext } from './Text';
import { Touchable } from './Touchable';

interface CardProps {
  /** 'brand' is the navy card. A screen has at most one. */
  variant?: 'surface' | 'brand';
  /** Draws a status bar on the left edge. */
  tone?: Tone;
  gap?: SpacingName;
  padding?: SpacingName;
  /** Makes `children` one button. Other controls go in `footer`, since buttons cannot nest. */
  onPress?: () => void;
  footer?: ReactNode;
  children: ReactNode;
}

export function Card({
  variant = 'surface',
  tone,
  gap = 'sm',
  padding = 'lg',
  onPress,
  footer,
  children,
}: CardProps): ReactNode {
  const colors = useColors();
  const isBrand = variant === 'brand';
  const bodyStyle = [
    { gap: spacing[gap], padding: spacing[padding] },
    Boolean(footer) && styles.bodyAboveFooter,
  ];
  return (
    <OnBrandContext value={isBrand}>
      <View
        style={
          isBrand
            ? [styles.brandCard, { backgroundColor: colors.brand }]
            : [styles.card, { backgroundColor: colors.surface, borderColor: colors.cardBorder }]
        }
      >
        {onPress ? (
          <Touchable onPress={onPress} style={bodyStyle}>
            {children}
          </Touchable>
        ) : (
          <View style={bodyStyle}>{children}</View>
        )}
        {Boolean(footer) && <View style={styles.footer}>{footer}</View>}
        {tone && (
          <View
            style={[styles.statusBar, { backgroundColor: colors[toneColors[tone].foreground] }]}
          />
        )}
      </View>
    </OnBrandContext>
  );
}

const styles = StyleSheet.create({
  card: { borderRadius: radii.card, borderWidth: sizes.border, overflow: 'hidden' },
  brandCard: { borderRadius: radii.brandCard, overflow: 'hidden' },
  bodyAboveFooter: { paddingBottom: spacing.md },
  footer: { gap: spacing.sm, paddingHorizontal: spacing.lg, paddingBottom: spacing.lg },
  statusBar: { position: 'absolute', top: 0, bottom: 0, left: 0, width: sizes.statusBar },
});
