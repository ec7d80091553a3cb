import { createContext, useEffect, type ReactNode } from 'react';
import { AccessibilityInfo, StyleSheet } from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';
import { Snackbar } from 'react-native-paper';
import type { ToastOptions } from '@/hooks/feedback';
import { radii, sizes, spacing } from '@/lib/theme/tokens';
import { useColors } from '@/lib/theme/use-colors';
import { Button } from './Button';
import { Icon, type IconName } from './Icon';
import { Column, Row } from './Stack';
import { OnBrandContext, Text } from './Text';

const ICONS: Record<ToastOptions['type'], IconName> = {
  success: 'check-circle',
  error: 'alert-circle',
  info: 'info',
};
const SHORT_DURATION_MS = 3500;
const LONG_DURATION_MS = 8000;

/** The area above the home bar or the keyboard that a toast must not cover. */
export interface Clearance {
  height: number;
}

/** Adds a clearance, and returns the function that removes it. */
export const ToastClearanceContext = createContext<(clearance: Clearance) => () => void>(
  () => () => {},
);

interface ToastProps extends ToastOptions {
  clearances: Clearance[];
  onDismiss: () => void;
}

export function Toast({ message, type, action, clearances, onDismiss }: ToastProps): ReactNode {
  const colors = useColors();
  const keyboardHeight = useKeyboardState((state) => (state.isVisible ? state.height : 0));
  const clearanceHeight = Math.max(sizes.tabBar, ...clearances.map(({ height }) => height));
  useEffect(() => AccessibilityInfo.announceForAccessibility(message), [message]);

  return (
    <Snackbar
      visible
      role="alert"
      onDismiss={onDismiss}
      duration={action || type === 'error' ? LONG_DURATION_MS : SHORT_DURATION_MS}
      wrapperStyle={{ bottom: keyboardHeight + clearanceHeight }}
      style={[styles.toast, { backgroundColor: colors.brand }]}
    >
      <OnBrandContext value>
        <Row gap="md">
          <Icon
            name={ICONS[type]}
            size="large"
            color={type === 'success' ? 'brandAccent' : 'onBrand'}
          />
          <Column fill>
            <Text variant="chip">{message}</Text>
          </Column>
          {action && (
            <Column style={styles.action}>
              <Button
                variant="secondary"
                label={action.label}
                onPress={() => {
                  onDismiss();
                  action.onPress();
                }}
              />
            </Column>
          )}
        </Row>
      </OnBrandContext>
    </Snackbar>
  );
}

const styles = StyleSheet.create({
  toast: { marginHorizontal: spacing.lg, borderRadius: radii.card },
  action: { marginVertical: -spacing.sm, marginRight: -spacing.sm },
});
