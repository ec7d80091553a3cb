import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useBookingStatus } from '@/components/bookings/use-booking-status';
import { TimeEntryStats } from '@/components/timesheets/TimeEntryStats';
import { Badge } from '@/components/ui/Badge';
import { Card } from '@/components/ui/Card';
import { Divider } from '@/components/ui/Divider';
import { ListGroup, ListRow } from '@/components/ui/ListRow';
import { Column, Row } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import type { TrackedBooking, WorkSummary } from '@/lib/clock-queue/track-booking';
import { useFormat } from '@/lib/i18n/use-format';
import { CorrectionRow } from './CorrectionRow';

interface FinishedShiftProps {
  booking: TrackedBooking;
  summary: WorkSummary;
}

/** The navy card with the hours and pay of a shift that was just clocked out of. */
export function FinishedShift({ booking, summary }: FinishedShiftProps): ReactNode {
  const { t } = useTranslation();
  const { formatMoney } = useFormat();
  const navigation = useNavigation();
  const status = useBookingStatus(booking);
  const { id, shift } = booking;
  return (
    <>
      <Card variant="brand" gap="md">
        <Row wrap justify="space-between">
          <Text variant="overline" color="brandAccent">
            {t('clock.summary.title')}
          </Text>
          <Badge {...status} />
        </Row>
        <Column>
          <Row wrap align="baseline">
            <Text variant="display">{formatMoney(summary.pay)}</Text>
            <Text isMuted>{shift.currency}</Text>
          </Row>
          <Text isMuted>{shift.office.name}</Text>
        </Column>
        <Divider />
        <TimeEntryStats entry={summary} />
      </Card>
      {!booking.hasUnsentEvents && (
        <ListGroup>
          <ListRow
            icon="file-text"
            tone="info"
            title={t('clock.summary.viewTimesheet')}
            onPress={() => navigation.navigate('BookingDetail', { id })}
          />
          <CorrectionRow booking={booking} />
        </ListGroup>
      )}
    </>
  );
}
