import type { ReactNode } from 'react';
import { Card } from '@/components/ui/Card';
import { Divider } from '@/components/ui/Divider';
import { Row } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { useFormat } from '@/lib/i18n/use-format';
import type { Timesheet } from '@/shared/schemas/time-entries';
import { TimeEntryStats } from './TimeEntryStats';
import { TimeEntryStatusBadge } from './TimeEntryStatusBadge';
import { TimesheetHeader } from './TimesheetHeader';
import { useTimeEntryFormat } from './use-time-entry-format';

interface TimesheetSummaryCardProps {
  timesheet: Timesheet;
  caption?: string;
}

/** The navy card at the top of a timesheet's screen. */
export function TimesheetSummaryCard({ timesheet, caption }: TimesheetSummaryCardProps): ReactNode {
  const { formatHourlyRate } = useFormat();
  const { formatPay } = useTimeEntryFormat();
  const rate = formatHourlyRate(timesheet.hourlyRate);
  return (
    <Card variant="brand" gap="md">
      <TimesheetHeader
        timesheet={timesheet}
        caption={caption}
        trailing={<TimeEntryStatusBadge status={timesheet.status} />}
      />
      <Row wrap justify="space-between" align="baseline">
        <Text variant="display">{formatPay(timesheet)}</Text>
        <Text isMuted>{`${rate} ${timesheet.currency}`}</Text>
      </Row>
      <Divider />
      <TimeEntryStats entry={timesheet} />
    </Card>
  );
}
