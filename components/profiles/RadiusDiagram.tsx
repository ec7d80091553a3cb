import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Circle, Svg } from 'react-native-svg';
import { Icon } from '@/components/ui/Icon';
import { Column } from '@/components/ui/Stack';
import { useColors } from '@/lib/theme/use-colors';
import { RADIUS_RANGE } from '@/shared/schemas/profiles';

const SIZE = 184;
const CENTER = { cx: SIZE / 2, cy: SIZE / 2 };
const HOME_RADIUS = 18;
const OUTER_RADIUS = 90;
const GUIDE_RADII = [42, 66, OUTER_RADIUS];

/** A circle around the home that grows with `radius`. For the navy card. */
export function RadiusDiagram({ radius }: { radius: number }): ReactNode {
  const colors = useColors();
  // A square-root scale keeps the common short radii distinguishable.
  const drawnRadius =
    HOME_RADIUS + (OUTER_RADIUS - HOME_RADIUS) * Math.sqrt(radius / RADIUS_RANGE.max);
  return (
    <Column aria-hidden align="center" justify="center" style={styles.diagram}>
      <Svg width={SIZE} height={SIZE} style={StyleSheet.absoluteFill}>
        {GUIDE_RADII.map((guideRadius) => (
          <Circle
            key={guideRadius}
            {...CENTER}
            r={guideRadius}
            fill="none"
            stroke={colors.brandOverlay}
          />
        ))}
        <Circle
          {...CENTER}
          r={drawnRadius}
          fill={colors.brandAccent}
          fillOpacity={0.18}
          stroke={colors.brandAccent}
          strokeWidth={2}
        />
        <Circle {...CENTER} r={HOME_RADIUS} fill={colors.onBrand} />
      </Svg>
      <Icon name="home" color="brand" />
    </Column>
  );
}

const styles = StyleSheet.create({ diagram: { alignSelf: 'center', width: SIZE, height: SIZE } });
