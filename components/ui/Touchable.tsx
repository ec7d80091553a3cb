import { useContext, type ReactNode } from 'react';
import type { AccessibilityProps, StyleProp, ViewStyle } from 'react-native';
import { TouchableRipple } from 'react-native-paper';
import { useColors } from '@/lib/theme/use-colors';
import { OnBrandContext } from './Text';

interface TouchableProps extends AccessibilityProps {
  onPress: () => void;
  isDisabled?: boolean;
  style?: StyleProp<ViewStyle>;
  children: ReactNode;
}

/** The base of every control: a ripple on Android, a highlight on iOS. */
export function Touchable({
  onPress,
  isDisabled,
  style,
  children,
  ...props
}: TouchableProps): ReactNode {
  const colors = useColors();
  const isOnBrand = useContext(OnBrandContext);
  return (
    <TouchableRipple
      role="button"
      borderless
      disabled={isDisabled}
      rippleColor={isOnBrand ? colors.brandRipple : undefined}
      onPress={() => onPress()}
      style={style}
      {...props}
    >
      <>{children}</>
    </TouchableRipple>
  );
}
