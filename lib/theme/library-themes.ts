// Maps the tokens to the themes of React Native Paper and React Navigation.
import type { Theme as NavigationTheme } from '@react-navigation/native';
import type { ProviderProps } from 'react-native-paper';
import { DARK_COLORS, type Colors } from '@/shared/colors';
import { fonts, typography } from './tokens';

export function createPaperTheme(colors: Colors): ProviderProps['theme'] {
  const { surface } = colors;
  return {
    dark: colors === DARK_COLORS,
    colors: {
      ...colors,
      outline: colors.inputBorder,
      elevation: { level1: surface, level2: surface, level3: surface },
    },
    fonts: {
      bodyLarge: typography.input,
      bodyMedium: typography.body,
      bodySmall: typography.caption,
      labelLarge: { ...typography.chip, fontWeight: '400' },
    },
  };
}

export function createNavigationTheme(colors: Colors): NavigationTheme {
  return {
    dark: colors === DARK_COLORS,
    colors: {
      primary: colors.primary,
      background: colors.background,
      card: colors.surface,
      text: colors.onSurface,
      border: colors.divider,
      notification: colors.error,
    },
    fonts: {
      regular: { fontFamily: fonts.regular, fontWeight: 'normal' },
      medium: { fontFamily: fonts.medium, fontWeight: 'normal' },
      bold: { fontFamily: fonts.semibold, fontWeight: 'normal' },
      heavy: { fontFamily: fonts.bold, fontWeight: 'normal' },
    },
  };
}
