import type { TextStyle } from 'react-native';
import type { Colors } from '@/shared/colors';

export type ColorName = keyof Colors;

export const spacing = { none: 0, xxs: 2, xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32 } as const;
export type SpacingName = keyof typeof spacing;

export const radii = { control: 10, card: 14, brandCard: 16, sheet: 24, full: 999 } as const;

export const sizes = {
  touchTarget: 44,
  largeControl: 52,
  tabBar: 60,
  border: 1,
  statusBar: 4,
  iconTile: 36,
  avatar: 44,
  map: 132,
} as const;

export const iconSizes = { small: 13, medium: 16, large: 20, tab: 22, hero: 26 } as const;

export const MOTION_DURATION_MS = 200;

export const fonts = {
  regular: 'Inter_400Regular',
  medium: 'Inter_500Medium',
  semibold: 'Inter_600SemiBold',
  bold: 'Inter_700Bold',
} as const;

export const typography = {
  timer: { fontFamily: fonts.bold, fontSize: 48, lineHeight: 56, letterSpacing: -1 },
  display: { fontFamily: fonts.bold, fontSize: 36, lineHeight: 42, letterSpacing: -0.8 },
  screenTitle: { fontFamily: fonts.bold, fontSize: 26, lineHeight: 32, letterSpacing: -0.5 },
  title: { fontFamily: fonts.bold, fontSize: 18, lineHeight: 24, letterSpacing: -0.2 },
  cardTitle: { fontFamily: fonts.semibold, fontSize: 16, lineHeight: 22 },
  input: { fontFamily: fonts.regular, fontSize: 16, lineHeight: 24 },
  button: { fontFamily: fonts.semibold, fontSize: 15, lineHeight: 20 },
  label: { fontFamily: fonts.semibold, fontSize: 14, lineHeight: 20 },
  chip: { fontFamily: fonts.medium, fontSize: 14, lineHeight: 20 },
  body: { fontFamily: fonts.regular, fontSize: 14, lineHeight: 20 },
  caption: { fontFamily: fonts.regular, fontSize: 12, lineHeight: 16 },
  badge: { fontFamily: fonts.semibold, fontSize: 12, lineHeight: 16 },
  tab: { fontFamily: fonts.medium, fontSize: 11, lineHeight: 14, letterSpacing: -0.2 },
  overline: {
    fontFamily: fonts.bold,
    fontSize: 11,
    lineHeight: 14,
    letterSpacing: 1.3,
    textTransform: 'uppercase',
  },
} satisfies Record<string, TextStyle>;
export type TextVariant = keyof typeof typography;

export type Tone = 'neutral' | 'info' | 'success' | 'warning' | 'error';

export const toneColors: Record<Tone, { foreground: ColorName; container: ColorName }> = {
  neutral: { foreground: 'onSurfaceVariant', container: 'surfaceVariant' },
  info: { foreground: 'info', container: 'infoContainer' },
  success: { foreground: 'success', container: 'successContainer' },
  warning: { foreground: 'warning', container: 'warningContainer' },
  error: { foreground: 'error', container: 'errorContainer' },
};
