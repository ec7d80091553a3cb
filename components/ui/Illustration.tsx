import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Circle, Svg } from 'react-native-svg';
import { radii, sizes, spacing, toneColors, type Tone } from '@/lib/theme/tokens';
import { useColors } from '@/lib/theme/use-colors';
import { Icon, type IconName } from './Icon';
import { Column } from './Stack';

export interface IllustrationProps {
  /** The subject, then two related icons that sit on the ring. */
  icons: [IconName, IconName, IconName];
  tone?: Tone;
}

const SIZE = 152;
const CENTER = SIZE / 2;

export function Illustration({
  icons: [mainIcon, upperIcon, lowerIcon],
  tone = 'info',
}: IllustrationProps): ReactNode {
  const colors = useColors();
  const { foreground } = toneColors[tone];
  const ringIconStyle = [
    styles.ringIcon,
    { backgroundColor: colors.surface, borderColor: colors.cardBorder },
  ];
  return (
    <Column aria-hidden align="center" justify="center" style={styles.illustration}>
      <Svg width={SIZE} height={SIZE} style={StyleSheet.absoluteFill}>
        <Circle
          cx={CENTER}
          cy={CENTER}
          r={73}
          fill="none"
          stroke={colors.inputBorder}
          strokeDasharray="3 6"
        />
        <Circle cx={CENTER} cy={CENTER} r={50} fill={colors[foreground]} opacity={0.14} />
        <Circle cx={CENTER} cy={CENTER} r={30} fill={colors.surface} />
      </Svg>
      <Icon name={mainIcon} size="hero" color={foreground} />
      <View style={[ringIconStyle, styles.upperIcon]}>
        <Icon name={upperIcon} isMuted />
      </View>
      <View style={[ringIconStyle, styles.lowerIcon]}>
        <Icon name={lowerIcon} isMuted />
      </View>
    </Column>
  );
}

const styles = StyleSheet.create({
  illustration: { width: SIZE, height: SIZE },
  ringIcon: {
    position: 'absolute',
    padding: spacing.sm,
    borderRadius: radii.control,
    borderWidth: sizes.border,
  },
  upperIcon: { top: spacing.md, right: spacing.xxs, transform: [{ rotate: '8deg' }] },
  lowerIcon: { bottom: spacing.lg, left: 0, transform: [{ rotate: '-8deg' }] },
});
