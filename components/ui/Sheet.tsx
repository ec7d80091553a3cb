import { useIsFocused } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import { useReanimatedKeyboardAnimation } from 'react-native-keyboard-controller';
import Animated, { FadeInDown, useAnimatedStyle } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { MOTION_DURATION_MS, radii, sizes, spacing, type Tone } from '@/lib/theme/tokens';
import { useColors } from '@/lib/theme/use-colors';
import { Footer } from './Footer';
import type { IconName } from './Icon';
import { IconTile } from './IconTile';
import { Overlay } from './Overlay';
import { ScrollArea } from './ScrollArea';
import { Column } from './Stack';
import { Text } from './Text';

export interface SheetProps {
  title: string;
  body?: string;
  icon?: IconName;
  tone?: Tone;
  /** Called for a tap outside, a downward drag of the handle, and Android's back button. */
  onClose: () => void;
  /** Buttons that stay visible while `children` scroll. */
  footer?: ReactNode;
  /** For a search, whose box would otherwise move as the results change. */
  isFullHeight?: boolean;
  children?: ReactNode;
}

/** As tall as the keyboard, or as the home bar while the keyboard is closed. */
function KeyboardSpacer(): ReactNode {
  const bottomInset = useSafeAreaInsets().bottom;
  // The library reports the height as a negative translation.
  const { height: keyboardOffset } = useReanimatedKeyboardAnimation();
  const style = useAnimatedStyle(() => ({ height: Math.max(-keyboardOffset.get(), bottomInset) }));
  return <Animated.View style={style} />;
}

/** A bottom sheet. It is open while it is mounted: `{isOpen && <Sheet … />}`. */
export function Sheet({
  title,
  body,
  icon,
  tone,
  onClose,
  footer,
  isFullHeight,
  children,
}: SheetProps): ReactNode {
  const colors = useColors();
  const isScreenFocused = useIsFocused();
  const dragGesture = Gesture.Pan()
    .runOnJS(true)
    .onEnd(({ translationY }) => {
      if (translationY > spacing.xxl) onClose();
    });
  if (!isScreenFocused) return null;

  const sheetStyle = [styles.sheet, isFullHeight && styles.fullHeight];
  return (
    <Overlay onDismiss={onClose} style={styles.wrapper} contentStyle={sheetStyle}>
      <Animated.View
        role="dialog"
        aria-modal
        aria-label={title}
        entering={FadeInDown.duration(MOTION_DURATION_MS)}
        style={[sheetStyle, { backgroundColor: colors.surface }]}
      >
        <GestureDetector gesture={dragGesture}>
          <View collapsable={false} style={styles.handleArea}>
            <View style={[styles.handle, { backgroundColor: colors.cardBorder }]} />
          </View>
        </GestureDetector>
        <ScrollArea>
          {icon && <IconTile icon={icon} tone={tone} size="large" />}
          <Column gap="xxs">
            <Text role="heading" variant="title">
              {title}
            </Text>
            {Boolean(body) && <Text isMuted>{body}</Text>}
          </Column>
          {children}
        </ScrollArea>
        {Boolean(footer) && (
          <Footer gap="xs" verticalPadding="sm">
            {footer}
          </Footer>
        )}
        <KeyboardSpacer />
      </Animated.View>
    </Overlay>
  );
}

const styles = StyleSheet.create({
  wrapper: { justifyContent: 'flex-end', marginBottom: 0, paddingTop: spacing.xl },
  sheet: { flexShrink: 1, borderTopLeftRadius: radii.sheet, borderTopRightRadius: radii.sheet },
  fullHeight: { height: '100%' },
  handleArea: { alignItems: 'center', padding: spacing.md },
  handle: { width: sizes.touchTarget, height: spacing.xs, borderRadius: radii.full },
});
