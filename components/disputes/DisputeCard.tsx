import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { WaitingBadge } from '@/components/coordinator/WaitingBadge';
import { TimesheetHeader } from '@/components/timesheets/TimesheetHeader';
import { useEntryFormat } from '@/components/timesheets/use-entry-format';
import { Badge } from '@/components/ui/Badge';
import { Card } from '@/components/ui/Card';
import { Divider } from '@/components/ui/Divider';
import { Row } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import type { Timesheet } from '@/shared/schemas/time-entries';

/** A dispute in the coordinator's queue. */
export function DisputeCard({ timesheet }: { timesheet: Timesheet }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { formatPay } = useEntryFormat();
  const { id, disputeCause, disputeReason, disputeReply, disputedAt } = timesheet;
  const summary =
    disputeCause === null || disputeCause === 'office'
      ? t('timesheets.quote', { text: disputeReason })
      : t(`timesheets.statements.causes.${disputeCause}`);
  return (
    <Card gap="md" onPress={() => navigation.navigate('Dispute', { id })}>
      <TimesheetHeader
        timesheet={timesheet}
        caption={timesheet.officeName}
        trailing={<Text variant="title">{formatPay(timesheet)}</Text>}
      />
      <Divider />
      <Text numberOfLines={2}>{summary}</Text>
      <Row wrap>
        {disputedAt !== null && <WaitingBadge since={disputedAt} />}
        <Badge
          icon="message-square"
          tone={disputeReply ? 'info' : 'neutral'}
          label={t(disputeReply ? 'timesheets.queue.replied' : 'timesheets.queue.notReplied')}
        />
      </Row>
    </Card>
  );
}
