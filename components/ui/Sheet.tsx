import { useIsFocused } from '@react-navigation/native';
import { useContext, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import { useKeyboardState } from 'react-native-keyboard-controller';
import { Modal } from 'react-native-paper';
import Animated, { FadeInDown } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { UserContext } from '@/hooks/user';
import { MOTION_DURATION_MS, radii, sizes, spacing, type Tone } from '@/lib/theme/tokens';
import { useColors } from '@/lib/theme/use-colors';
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
  children?: ReactNode;
}

/** A bottom sheet. It is open while it is mounted: `{isOpen && <Sheet … />}`. */
export function Sheet({
  title,
  body,
  icon,
  tone,
  onClose,
  footer,
  children,
}: SheetProps): ReactNode {
  const { t } = useTranslation();
  const colors = useColors();
  const insets = useSafeAreaInsets();
  const user = useContext(UserContext);
  const keyboardHeight = useKeyboardState((state) => (state.isVisible ? state.height : 0));
  const isScreenFocused = useIsFocused();
  const dragGesture = Gesture.Pan()
    .runOnJS(true)
    .onEnd(({ translationY }) => {
      if (translationY > spacing.xxl) onClose();
    });
  if (!isScreenFocused) return null;

  return (
    <Overlay>
      <Modal
        visible
        onDismiss={onClose}
        overlayAccessibilityLabel={t('common.close')}
        style={styles.wrapper}
        contentContainerStyle={styles.container}
      >
        <Animated.View
          role="dialog"
          aria-modal
          aria-label={title}
          entering={FadeInDown.duration(MOTION_DURATION_MS)}
          style={[
            styles.sheet,
            {
              backgroundColor: colors.surface,
              paddingBottom: Math.max(keyboardHeight, insets.bottom),
            },
          ]}
        >
          <GestureDetector gesture={dragGesture}>
            <View collapsable={false} style={styles.handleArea}>
              <View style={[styles.handle, { backgroundColor: colors.cardBorder }]} />
            </View>
          </GestureDetector>
          <UserContext value={user}>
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
            {Boolean(footer) && <View style={styles.footer}>{footer}</View>}
          </UserContext>
        </Animated.View>
      </Modal>
    </Overlay>
  );
}

const styles = StyleSheet.create({
  wrapper: { justifyContent: 'flex-end', marginBottom: 0, paddingTop: spacing.xl },
  container: { flexShrink: 1, borderTopLeftRadius: radii.sheet, borderTopRightRadius: radii.sheet },
  sheet: { flexShrink: 1, borderTopLeftRadius: radii.sheet, borderTopRightRadius: radii.sheet },
  handleArea: { alignItems: 'center', padding: spacing.md },
  handle: { width: sizes.touchTarget, height: spacing.xs, borderRadius: radii.full },
  footer: { gap: spacing.xs, paddingHorizontal: spacing.lg, paddingVertical: spacing.sm },
});
