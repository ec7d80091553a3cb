import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, {
  clamp,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import { IconButton } from '@/components/ui/IconButton';
import { Row } from '@/components/ui/Stack';
import { OnBrandContext } from '@/components/ui/Text';
import { MOTION_DURATION_MS, spacing } from '@/lib/theme/tokens';
import { useColors } from '@/lib/theme/use-colors';

const MAX_SCALE = 6;
const ZOOM_FACTOR = 2;

/** Limits a translation so that the scaled content still covers a viewport of `length`. */
function clampOffset(offset: number, length: number, scale: number): number {
  'worklet';
  const maxOffset = (length * (scale - 1)) / 2;
  return clamp(offset, -maxOffset, maxOffset);
}

/** A navy area whose content zooms by pinch, double tap or buttons, and pans while zoomed. */
export function ZoomableView({ children }: { children: ReactNode }): ReactNode {
  const { t } = useTranslation();
  const colors = useColors();
  const viewport = useSharedValue({ width: 0, height: 0 });
  const offset = useSharedValue({ x: 0, y: 0 });
  const scale = useSharedValue(1);

  function getVisibleOffset(): { x: number; y: number } {
    'worklet';
    return {
      x: clampOffset(offset.get().x, viewport.get().width, scale.get()),
      y: clampOffset(offset.get().y, viewport.get().height, scale.get()),
    };
  }

  function animateScale(targetScale: number): void {
    'worklet';
    offset.set(getVisibleOffset());
    scale.set(withTiming(clamp(targetScale, 1, MAX_SCALE), { duration: MOTION_DURATION_MS }));
  }

  const gesture = Gesture.Simultaneous(
    Gesture.Pinch().onChange(({ scaleChange }) => {
      scale.set(clamp(scale.get() * scaleChange, 1, MAX_SCALE));
    }),
    Gesture.Pan()
      .averageTouches(true)
      .onChange(({ changeX, changeY }) => {
        const { x, y } = getVisibleOffset();
        offset.set({ x: x + changeX, y: y + changeY });
      }),
    Gesture.Tap()
      .numberOfTaps(2)
      .maxDistance(spacing.xl)
      .onStart(() => animateScale(scale.get() > 1 ? 1 : ZOOM_FACTOR)),
  );

  const contentStyle = useAnimatedStyle(() => {
    const { width, height } = viewport.get();
    return {
      transform: [
        { translateX: clampOffset(offset.get().x, width, scale.get()) },
        { translateY: clampOffset(offset.get().y, height, scale.get()) },
        { scale: scale.get() },
      ],
    };
  });

  return (
    <View style={[styles.viewport, { backgroundColor: colors.brand }]}>
      <GestureDetector gesture={gesture}>
        <View
          collapsable={false}
          onLayout={({ nativeEvent }) => viewport.set(nativeEvent.layout)}
          style={StyleSheet.absoluteFill}
        >
          <Animated.View style={[styles.content, contentStyle]}>
            <OnBrandContext value>{children}</OnBrandContext>
          </Animated.View>
        </View>
      </GestureDetector>
      <Row style={styles.controls}>
        <IconButton
          icon="zoom-out"
          label={t('credentials.viewer.zoomOut')}
          onPress={() => animateScale(scale.get() / ZOOM_FACTOR)}
        />
        <IconButton
          icon="zoom-in"
          label={t('credentials.viewer.zoomIn')}
          onPress={() => animateScale(scale.get() * ZOOM_FACTOR)}
        />
      </Row>
    </View>
  );
}

const styles = StyleSheet.create({
  viewport: { flex: 1, overflow: 'hidden' },
  content: { flex: 1, padding: spacing.sm },
  controls: { position: 'absolute', right: spacing.lg, bottom: spacing.lg },
});
