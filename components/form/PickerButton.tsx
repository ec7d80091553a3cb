import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, StyleSheet } from 'react-native';
import { Icon, type IconName } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { radii, sizes, spacing } from '@/lib/theme/tokens';
import { useColors } from '@/lib/theme/use-colors';

interface PickerButtonProps {
  label: string;
  /** The formatted value, or undefined before a choice. */
  text: string | undefined;
  icon: IconName;
  isOpen: boolean;
  hasError?: boolean;
  onPress: () => void;
}

/** Looks like a text box, and opens a picker. */
export function PickerButton({
  label,
  text,
  icon,
  isOpen,
  hasError,
  onPress,
}: PickerButtonProps): ReactNode {
  const { t } = useTranslation();
  const colors = useColors();
  const displayedText = text ?? t('common.choose');
  const validBorderColor = isOpen ? colors.primary : colors.inputBorder;
  return (
    <Touchable
      aria-label={`${label}, ${displayedText}`}
      aria-expanded={isOpen}
      onPress={() => {
        Keyboard.dismiss();
        onPress();
      }}
      style={[
        styles.button,
        {
          backgroundColor: colors.surface,
          borderColor: hasError ? colors.error : validBorderColor,
        },
      ]}
    >
      <Text variant="input" color={text === undefined ? 'placeholder' : 'onSurface'}>
        {displayedText}
      </Text>
      <Icon name={icon} isMuted />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: spacing.xs,
    minHeight: sizes.largeControl,
    paddingHorizontal: spacing.lg,
    borderRadius: radii.control,
    borderWidth: sizes.border,
  },
});
