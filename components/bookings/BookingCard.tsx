import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { UnreadMessagesBadge } from '@/components/messages/UnreadMessagesBadge';
import { Badge } from '@/components/ui/Badge';
import { Card } from '@/components/ui/Card';
import { CardHeader } from '@/components/ui/CardHeader';
import { Icon } from '@/components/ui/Icon';
import { Row } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import type { TrackedBooking } from '@/lib/clock-queue/track-booking';
import { useFormat } from '@/lib/i18n/use-format';
import { BookingActions } from './BookingActions';
import { useBookingStatus } from './use-booking-status';

export function BookingCard({ booking }: { booking: TrackedBooking }): ReactNode {
  const { formatDuration, formatHourlyRate, formatMoney, formatTimeRange } = useFormat();
  const navigation = useNavigation();
  const status = useBookingStatus(booking);
  const { id, shift, summary, phase } = booking;
  const rate = formatHourlyRate(shift.hourlyRate);
  const times = summary
    ? formatTimeRange(summary.clockInAt, summary.clockOutAt)
    : formatTimeRange(shift.startsAt, shift.endsAt);

  return (
    <Card
      tone={status.tone}
      onPress={() => navigation.navigate('BookingDetail', { id })}
      footer={phase !== 'past' && <BookingActions booking={booking} />}
    >
      <CardHeader
        title={shift.office.name}
        subtitle={`${times} · ${rate}`}
        trailing={<Badge {...status} />}
      />
      {summary && (
        <Row wrap justify="space-between">
          <Row>
            <Icon name="clock" isMuted />
            <Text variant="label">{formatDuration(summary.workedMinutes)}</Text>
          </Row>
          <Text variant="cardTitle" isTabular>
            {formatMoney(summary.pay)}
            <Text variant="caption" isMuted>{` ${shift.currency}`}</Text>
          </Text>
        </Row>
      )}
      <UnreadMessagesBadge bookingId={id} />
    </Card>
  );
}
