import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import Swipeable from 'react-native-gesture-handler/ReanimatedSwipeable';
import { Icon } from '@/components/ui/Icon';
import { Row } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { useSkipShift } from '@/hooks/feed';
import { useIsOnline } from '@/hooks/network';
import { radii, sizes } from '@/lib/theme/tokens';
import { useColors } from '@/lib/theme/use-colors';
import type { FeedShift } from '@/shared/schemas/feed';

const SKIP_THRESHOLD = 2 * sizes.touchTarget;

function SkipBackground(): ReactNode {
  const { t } = useTranslation();
  const colors = useColors();
  return (
    <Row aria-hidden fill justify="flex-end" padding="xl" style={{ backgroundColor: colors.brand }}>
      <Icon name="eye-off" size="large" color="onBrand" />
      <Text variant="button" color="onBrand">
        {t('feed.skip')}
      </Text>
    </Row>
  );
}

/** An offer cannot be swiped, because declining it notifies the office and has no Undo. */
export function SwipeToSkip({
  shift,
  children,
}: {
  shift: FeedShift;
  children: ReactNode;
}): ReactNode {
  const skipShift = useSkipShift();
  const isOnline = useIsOnline();
  return (
    <Swipeable
      enabled={isOnline && shift.offeredToId === null}
      rightThreshold={SKIP_THRESHOLD}
      renderRightActions={() => <SkipBackground />}
      onSwipeableOpen={() => skipShift.run(shift.id)}
      containerStyle={styles.container}
    >
      {children}
    </Swipeable>
  );
}

const styles = StyleSheet.create({ container: { borderRadius: radii.card } });
