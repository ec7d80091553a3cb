import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Card } from '@/components/ui/Card';
import { Icon } from '@/components/ui/Icon';
import { Column, Row } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { useNow } from '@/hooks/time';
import type { TrackedBooking } from '@/lib/clock-queue/track-booking';
import { useFormat } from '@/lib/i18n/use-format';
import { countMinutesBetween } from '@/shared/rules/time';

const MAX_COUNTDOWN_MINUTES = 3 * 60;

interface CountdownCardProps {
  booking: TrackedBooking;
  title: string;
  subtitle: string;
  footer?: ReactNode;
}

/** A navy card that opens a current booking, and says how soon it starts. */
export function CountdownCard({ booking, title, subtitle, footer }: CountdownCardProps): ReactNode {
  const { t } = useTranslation();
  const { formatDuration } = useFormat();
  const navigation = useNavigation();
  const minutesToStart = countMinutesBetween(useNow(), booking.shift.startsAt);

  function getOverline(): string {
    if (booking.phase === 'in_progress') return t('bookings.phases.in_progress');
    if (minutesToStart > MAX_COUNTDOWN_MINUTES) return t('bookings.nextShift');
    if (minutesToStart === 0) return t('bookings.startsNow');
    const duration = formatDuration(Math.abs(minutesToStart));
    return t(minutesToStart > 0 ? 'bookings.startsIn' : 'bookings.startedAgo', { duration });
  }

  return (
    <Card
      variant="brand"
      onPress={() => navigation.navigate('BookingDetail', { id: booking.id })}
      footer={footer}
    >
      <Row>
        <Column fill gap="xxs">
          <Text variant="overline" isMuted>
            {getOverline()}
          </Text>
          <Text variant="title">{title}</Text>
          <Text isMuted>{subtitle}</Text>
        </Column>
        <Icon name="chevron-right" size="large" />
      </Row>
    </Card>
  );
}
