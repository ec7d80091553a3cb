import { useEffect, useEffectEvent, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import Animated, { ZoomIn } from 'react-native-reanimated';
import { Card } from '@/components/ui/Card';
import { Icon } from '@/components/ui/Icon';
import { Overlay } from '@/components/ui/Overlay';
import { Column } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { useFormat } from '@/lib/i18n/use-format';
import { MOTION_DURATION_MS, radii, spacing } from '@/lib/theme/tokens';
import { useColors } from '@/lib/theme/use-colors';
import type { Shift } from '@/shared/schemas/shifts';

const VISIBLE_DURATION_MS = 2500;
const CHECK_ANIMATION = ZoomIn.duration(MOTION_DURATION_MS).delay(MOTION_DURATION_MS / 2);

/** Closes itself. Its backdrop keeps a second tap from accepting the card that moves up. */
export function BookedConfirmation({
  shift,
  onClose,
}: {
  shift: Shift;
  onClose: () => void;
}): ReactNode {
  const { t } = useTranslation();
  const { formatSchedule } = useFormat();
  const colors = useColors();
  const closeConfirmation = useEffectEvent(onClose);

  useEffect(() => {
    const timer = setTimeout(() => closeConfirmation(), VISIBLE_DURATION_MS);
    return () => clearTimeout(timer);
  }, []);

  return (
    <Overlay onDismiss={onClose} contentStyle={styles.container}>
      <Card variant="brand" padding="xxl" gap="lg">
        <Animated.View
          entering={CHECK_ANIMATION}
          style={[styles.check, { backgroundColor: colors.brandAccent }]}
        >
          <Icon name="check" size="hero" color="brand" />
        </Animated.View>
        <Text role="heading" variant="screenTitle" align="center">
          {t('feed.booked')}
        </Text>
        <Column gap="xxs">
          <Text variant="cardTitle" align="center">
            {shift.office.name}
          </Text>
          <Text isMuted align="center">
            {formatSchedule(shift.startsAt, shift.endsAt)}
          </Text>
        </Column>
      </Card>
    </Overlay>
  );
}

const styles = StyleSheet.create({
  container: { margin: spacing.xxl, borderRadius: radii.brandCard },
  check: { alignSelf: 'center', padding: spacing.xl, borderRadius: radii.full },
});
