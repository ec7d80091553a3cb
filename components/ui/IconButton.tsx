import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { radii, sizes, spacing } from '@/lib/theme/tokens';
import { useColors } from '@/lib/theme/use-colors';
import { CountBadge } from './CountBadge';
import { Icon, type IconName } from './Icon';
import { Touchable } from './Touchable';

interface IconButtonProps {
  icon: IconName;
  label: string;
  onPress: () => void;
  count?: number;
  /** Fills the button, for a filter or favorite that is on. */
  isActive?: boolean;
  isDisabled?: boolean;
}

export function IconButton({
  icon,
  label,
  onPress,
  count = 0,
  isActive,
  isDisabled,
}: IconButtonProps): ReactNode {
  const { t } = useTranslation();
  const colors = useColors();
  const enabledColor = isActive ? 'onPrimary' : 'onSurface';
  return (
    <View>
      <Touchable
        aria-label={count > 0 ? t('common.labelWithCount', { label, count }) : label}
        onPress={onPress}
        isDisabled={isDisabled}
        style={[
          styles.button,
          isActive
            ? { backgroundColor: colors.primary, borderColor: colors.primary }
            : { backgroundColor: colors.surface, borderColor: colors.cardBorder },
        ]}
      >
        <Icon name={icon} size="large" color={isDisabled ? 'inputBorder' : enabledColor} />
      </Touchable>
      <CountBadge count={count} style={styles.count} />
    </View>
  );
}

const styles = StyleSheet.create({
  button: {
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    borderRadius: radii.full,
    borderWidth: sizes.border,
    alignItems: 'center',
    justifyContent: 'center',
  },
  count: { position: 'absolute', top: -spacing.xxs, right: -spacing.xxs },
});
