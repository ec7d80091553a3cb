import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import {
  TIME_ENTRY_STATUS_STYLES,
  TimeEntryStatusBadge,
} from '@/components/timesheets/TimeEntryStatusBadge';
import { useTimeEntryFormat } from '@/components/timesheets/use-time-entry-format';
import { Card } from '@/components/ui/Card';
import { CardHeader } from '@/components/ui/CardHeader';
import { useFormat } from '@/lib/i18n/use-format';
import type { Timesheet } from '@/shared/schemas/time-entries';

export function EarningsEntryCard({ timesheet }: { timesheet: Timesheet }): ReactNode {
  const navigation = useNavigation();
  const { formatDate } = useFormat();
  const { formatClockRange, formatPay, formatWorkedTime } = useTimeEntryFormat();
  const { bookingId, officeName, shift, status, pay, currency } = timesheet;
  const summary =
    pay === null
      ? formatClockRange(timesheet)
      : `${formatWorkedTime(timesheet)} · ${formatPay(timesheet)}\u00a0${currency}`;
  return (
    <Card
      tone={TIME_ENTRY_STATUS_STYLES[status].tone}
      onPress={() => navigation.navigate('BookingDetail', { id: bookingId })}
    >
      <CardHeader
        title={officeName}
        subtitle={`${formatDate(shift.startsAt, 'short')} · ${summary}`}
        trailing={<TimeEntryStatusBadge status={status} />}
      />
    </Card>
  );
}
