import { useContext, type ReactNode } from 'react';
import { ActivityIndicator, StyleSheet } from 'react-native';
import { radii, sizes, spacing, type ColorName } from '@/lib/theme/tokens';
import { useColors } from '@/lib/theme/use-colors';
import { Icon, type IconName } from './Icon';
import { OnBrandContext, Text } from './Text';
import { Touchable } from './Touchable';

type ButtonVariant = 'primary' | 'secondary' | 'tonal' | 'text' | 'destructive';

interface ButtonProps {
  label: string;
  onPress: () => void;
  variant?: ButtonVariant;
  /** 'large' is for footers and sheets. */
  size?: 'medium' | 'large';
  icon?: IconName;
  /** Takes the remaining width of a Row. */
  fill?: boolean;
  isLoading?: boolean;
  isDisabled?: boolean;
}

interface ButtonColors {
  foreground: ColorName;
  background?: ColorName;
  border?: ColorName;
}

const SURFACE_COLORS: Record<ButtonVariant | 'disabled', ButtonColors> = {
  primary: { foreground: 'onPrimary', background: 'primary' },
  secondary: { foreground: 'onSurface', background: 'surface', border: 'cardBorder' },
  tonal: { foreground: 'info', background: 'infoContainer' },
  text: { foreground: 'info' },
  destructive: { foreground: 'onPrimary', background: 'error' },
  disabled: { foreground: 'onSurfaceVariant', background: 'divider' },
};

const BRAND_COLORS: typeof SURFACE_COLORS = {
  ...SURFACE_COLORS,
  primary: { foreground: 'brand', background: 'onBrand' },
  secondary: { foreground: 'onBrand', background: 'brandOverlay' },
  text: { foreground: 'onBrandVariant' },
  disabled: { foreground: 'onBrandVariant', background: 'brandOverlay' },
};

/** Not Paper's Button, which truncates its label: this one wraps at large text sizes. */
export function Button({
  label,
  onPress,
  variant = 'primary',
  size = 'medium',
  icon,
  fill,
  isLoading,
  isDisabled,
}: ButtonProps): ReactNode {
  const colors = useColors();
  const palette = useContext(OnBrandContext) ? BRAND_COLORS : SURFACE_COLORS;
  const { foreground, background, border } = palette[isDisabled ? 'disabled' : variant];
  return (
    <Touchable
      onPress={onPress}
      isDisabled={isDisabled || isLoading}
      aria-label={label}
      aria-busy={isLoading}
      style={[
        styles.button,
        size === 'large' && styles.large,
        fill && styles.fill,
        variant === 'text' ? styles.text : { backgroundColor: background && colors[background] },
        border && { borderWidth: sizes.border, borderColor: colors[border] },
      ]}
    >
      {isLoading && <ActivityIndicator aria-hidden color={colors[foreground]} />}
      {icon && !isLoading && <Icon name={icon} color={foreground} size={size} />}
      <Text variant={size === 'large' ? 'cardTitle' : 'button'} color={foreground} align="center">
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    minHeight: sizes.touchTarget,
    minWidth: sizes.touchTarget,
    maxWidth: '100%',
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.xs,
    borderRadius: radii.control,
  },
  large: { minHeight: sizes.largeControl },
  fill: { flexGrow: 1, flexShrink: 1 },
  text: { paddingHorizontal: spacing.sm },
});
