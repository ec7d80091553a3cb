import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';
import { MOTION_DURATION_MS, radii } from '@/lib/theme/tokens';
import { useColors } from '@/lib/theme/use-colors';

const THUMB_SIZE = 24;
const THUMB_TRAVEL = 20;
const TRACK_PADDING = 3;

/** The picture of a switch. SwitchRow is the control. */
export function SwitchIndicator({ isOn }: { isOn: boolean }): ReactNode {
  const colors = useColors();
  const thumbStyle = useAnimatedStyle(() => ({
    transform: [
      { translateX: withTiming(isOn ? THUMB_TRAVEL : 0, { duration: MOTION_DURATION_MS }) },
    ],
  }));
  return (
    <View style={[styles.track, { backgroundColor: isOn ? colors.primary : colors.inputBorder }]}>
      <Animated.View style={[styles.thumb, { backgroundColor: colors.onBrand }, thumbStyle]} />
    </View>
  );
}

const styles = StyleSheet.create({
  track: {
    width: THUMB_SIZE + THUMB_TRAVEL + 2 * TRACK_PADDING,
    padding: TRACK_PADDING,
    borderRadius: radii.full,
  },
  thumb: { width: THUMB_SIZE, height: THUMB_SIZE, borderRadius: radii.full },
});
