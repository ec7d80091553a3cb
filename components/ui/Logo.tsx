import type { ReactNode } from 'react';
import { Path, Svg } from 'react-native-svg';
import { useColors } from '@/lib/theme/use-colors';
import { LIGHT_COLORS } from '@/shared/colors';

const TOOTH_PATH =
  'M35 24h26c8.5 0 14 6 14 14.5 0 6.5-2.2 11-4 17-1.9 6.4-2.4 23-10 23-7.3 0-5.5-15-13-15s-5.7 15-13 15c-7.6 0-8.1-16.6-10-23-1.8-6-4-10.5-4-17C21 30 26.5 24 35 24z';
const RINGS_PATH = 'M37 18v11M59 18v11';
const CHECK_PATH = 'M39 46.5l6.5 6.5L58 41';

/** The mark of assets/logo.svg, for a navy background. */
export function Logo(): ReactNode {
  const colors = useColors();
  return (
    <Svg
      aria-hidden
      width={48}
      height={58}
      viewBox="20 12 56 68"
      fill="none"
      strokeLinecap="round"
      strokeLinejoin="round"
    >
      <Path d={TOOTH_PATH} fill={colors.onBrand} />
      <Path d={RINGS_PATH} stroke={colors.brand} strokeWidth={10} />
      <Path d={RINGS_PATH} stroke={colors.brandAccent} strokeWidth={5} />
      <Path d={CHECK_PATH} stroke={LIGHT_COLORS.primary} strokeWidth={5} />
    </Svg>
  );
}
