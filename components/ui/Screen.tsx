import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { useContext, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { sizes } from '@/lib/theme/tokens';
import { useColors } from '@/lib/theme/use-colors';
import { Footer } from './Footer';
import { ScreenHeader, type ScreenHeaderProps } from './ScreenHeader';
import { ScrollArea } from './ScrollArea';
import { Column } from './Stack';

interface ScreenProps extends ScreenHeaderProps {
  /** The main action. It stays above the keyboard and the home bar. */
  footer?: ReactNode;
  /** False when the child scrolls itself, as PagedList does. */
  isScrollable?: boolean;
  onRefresh?: () => Promise<unknown>;
  children: ReactNode;
}

export function Screen({
  footer,
  isScrollable = true,
  onRefresh,
  children,
  ...headerProps
}: ScreenProps): ReactNode {
  const colors = useColors();
  const insets = useSafeAreaInsets();
  const isAboveTabBar = useContext(BottomTabBarHeightContext) !== undefined;
  const bottomInset = isAboveTabBar ? 0 : insets.bottom;
  // Above a tab bar, a second white bar would read as part of it.
  const footerColors = !isAboveTabBar && {
    backgroundColor: colors.surface,
    borderColor: colors.divider,
    borderTopWidth: sizes.border,
  };

  return (
    <KeyboardAvoidingView
      behavior="padding"
      // The keyboard covers the home bar, so that inset is not added to its height.
      keyboardVerticalOffset={-bottomInset}
      style={[styles.screen, { paddingTop: insets.top, backgroundColor: colors.background }]}
    >
      <ScreenHeader {...headerProps} />
      <Column fill>
        {isScrollable ? <ScrollArea onRefresh={onRefresh}>{children}</ScrollArea> : children}
      </Column>
      {footer ? (
        <View style={[footerColors, { paddingBottom: bottomInset }]}>
          <Footer gap="sm" verticalPadding="md" bottomOffset={isAboveTabBar ? sizes.tabBar : 0}>
            {footer}
          </Footer>
        </View>
      ) : (
        <View style={{ height: bottomInset }} />
      )}
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({ screen: { flex: 1 } });
