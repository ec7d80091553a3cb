import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Card } from '@/components/ui/Card';
import { Icon } from '@/components/ui/Icon';
import { Column, Row, TextColumn } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { useDistanceUnit } from '@/hooks/user';
import { useFormat } from '@/lib/i18n/use-format';
import type { FeedShift } from '@/shared/schemas/feed';
import { ShiftBadges } from './ShiftBadges';

export function FeedShiftCard({
  shift,
  footer,
}: {
  shift: FeedShift;
  footer: ReactNode;
}): ReactNode {
  const { t } = useTranslation();
  const { formatDate, formatDistance, formatMoney, formatShortTimeRange } = useFormat();
  const navigation = useNavigation();
  const distance = formatDistance(shift.distanceMeters, useDistanceUnit());
  const { office, startsAt, endsAt } = shift;

  return (
    <Card
      tone={shift.offeredToId ? 'info' : undefined}
      onPress={() => navigation.navigate('ShiftDetail', { id: shift.id })}
      footer={footer}
    >
      <Row wrap align="flex-start">
        <TextColumn>
          <Text variant="cardTitle">{office.name}</Text>
          <Text isMuted>{`${office.city} · ${distance}`}</Text>
        </TextColumn>
        <Column align="flex-end">
          <Text variant="title">
            {formatMoney(shift.hourlyRate)}
            <Text variant="badge" isMuted>{`\u00a0${t('common.perHour')}`}</Text>
          </Text>
          <Text variant="caption" isMuted>
            {shift.currency}
          </Text>
        </Column>
      </Row>
      <Row wrap justify="space-between">
        <Row style={styles.schedule}>
          <Icon name="clock" isMuted />
          <Text variant="label">{`${formatDate(startsAt, 'short')} · ${formatShortTimeRange(startsAt, endsAt)}`}</Text>
        </Row>
        <Text isMuted>
          {t('feed.estimate')} <Text variant="label">{formatMoney(shift.estimatedTotal)}</Text>
        </Text>
      </Row>
      <ShiftBadges shift={shift} />
    </Card>
  );
}

const styles = StyleSheet.create({
  schedule: { flexShrink: 1 },
});
