import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { EndReasonBanner } from '@/components/bookings/EndReasonBanner';
import { ContactRows } from '@/components/messages/ContactRows';
import { Badge } from '@/components/ui/Badge';
import { Card } from '@/components/ui/Card';
import { ListRow } from '@/components/ui/ListRow';
import { Column, Row } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import type { TrackedBooking } from '@/lib/clock-queue/track-booking';
import { useFormat } from '@/lib/i18n/use-format';
import type { TimeEntryFlag } from '@/shared/enums';
import { ClockButton } from './ClockButton';
import { ShiftTimer } from './ShiftTimer';

interface RunningShiftProps {
  booking: TrackedBooking;
  clockInAt: string;
}

function LocationBadge({ flags }: { flags: TimeEntryFlag[] }): ReactNode {
  const { t } = useTranslation();
  if (flags.includes('off_site')) {
    return <Badge icon="navigation" tone="warning" label={t('clock.locations.offSite')} />;
  }
  if (flags.includes('no_location')) {
    return <Badge icon="slash" label={t('clock.locations.unknown')} />;
  }
  return <Badge icon="map-pin" tone="success" label={t('clock.locations.onSite')} />;
}

/** The navy card with the timer and Clock out, and the ways to reach the office. */
export function RunningShift({ booking, clockInAt }: RunningShiftProps): ReactNode {
  const { t } = useTranslation();
  const { formatDuration, formatHourlyRate } = useFormat();
  const navigation = useNavigation();
  const { id, shift } = booking;
  const rate = formatHourlyRate(shift.hourlyRate);
  const breakText =
    shift.breakMinutes > 0
      ? t('clock.unpaidBreak', { duration: formatDuration(shift.breakMinutes) })
      : t('timesheets.times.noBreak');

  return (
    <>
      <EndReasonBanner endReason={booking.endReason} />
      <Card variant="brand" gap="md">
        <Row wrap justify="space-between">
          <Text variant="overline" isMuted>
            {t('clock.clock_in.done', { time: clockInAt })}
          </Text>
          <LocationBadge flags={booking.clockInFlags} />
        </Row>
        <ShiftTimer shift={shift} clockInAt={clockInAt} />
        <Column>
          <Text variant="title">{shift.office.name}</Text>
          <Text isMuted>{`${rate} ${shift.currency} · ${breakText}`}</Text>
        </Column>
        <ClockButton booking={booking} type="clock_out" />
      </Card>
      <ContactRows bookingId={id} phone={shift.office.contactPhone}>
        <ListRow
          icon="file-text"
          title={t('bookings.details')}
          onPress={() => navigation.navigate('BookingDetail', { id })}
        />
      </ContactRows>
    </>
  );
}
