import { useContext, type ReactNode } from 'react';
import { Platform, type AccessibilityProps, type StyleProp, type ViewStyle } from 'react-native';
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
  role = 'button',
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
      // iOS has no trait for a tab, so VoiceOver would read one as plain text.
      role={role === 'tab' && Platform.OS === 'ios' ? 'button' : role}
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
