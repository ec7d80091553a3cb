import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { WaitingBadge } from '@/components/coordinator/WaitingBadge';
import { DisputeSummary } from '@/components/timesheets/DisputeSummary';
import { TimesheetHeader } from '@/components/timesheets/TimesheetHeader';
import { useTimeEntryFormat } from '@/components/timesheets/use-time-entry-format';
import { Card } from '@/components/ui/Card';
import { Divider } from '@/components/ui/Divider';
import { Text } from '@/components/ui/Text';
import type { Timesheet } from '@/shared/schemas/time-entries';

/** A dispute in the coordinator's queue. */
export function DisputeCard({ timesheet }: { timesheet: Timesheet }): ReactNode {
  const navigation = useNavigation();
  const { formatPay } = useTimeEntryFormat();
  const { id, disputedAt } = timesheet;
  return (
    <Card gap="md" onPress={() => navigation.navigate('Dispute', { id })}>
      <TimesheetHeader
        timesheet={timesheet}
        caption={timesheet.officeName}
        trailing={<Text variant="title">{formatPay(timesheet)}</Text>}
      />
      <Divider />
      <DisputeSummary
        entry={timesheet}
        leadingBadge={disputedAt !== null && <WaitingBadge since={disputedAt} />}
      />
    </Card>
  );
}
