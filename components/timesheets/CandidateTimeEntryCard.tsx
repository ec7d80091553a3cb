import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { CardHeader } from '@/components/ui/CardHeader';
import { Divider } from '@/components/ui/Divider';
import { Row } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { useFormat } from '@/lib/i18n/use-format';
import type { TimeEntry } from '@/shared/schemas/time-entries';
import { AutoApprovalNote } from './AutoApprovalNote';
import { DisputeReplySheet } from './DisputeReplySheet';
import { DisputeStatements } from './DisputeStatements';
import { TimeEntryFlags } from './TimeEntryFlags';
import { TimeEntryStats } from './TimeEntryStats';
import { TIME_ENTRY_STATUS_STYLES, TimeEntryStatusBadge } from './TimeEntryStatusBadge';
import { TimesCaption } from './TimesCaption';
import { useTimeEntryFormat } from './use-time-entry-format';

/** A candidate's own timesheet: times, pay, flags, and a dispute with its Reply. */
export function CandidateTimeEntryCard({ entry }: { entry: TimeEntry }): ReactNode {
  const { t } = useTranslation();
  const { formatHourlyRate } = useFormat();
  const { formatBreak, formatPay } = useTimeEntryFormat();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const rate = formatHourlyRate(entry.hourlyRate);
  return (
    <>
      <Card gap="md" tone={TIME_ENTRY_STATUS_STYLES[entry.status].tone}>
        <CardHeader
          title={t('timesheets.timesheet')}
          trailing={<TimeEntryStatusBadge status={entry.status} />}
        />
        <TimeEntryStats entry={entry} />
        {entry.original && (
          <TimesCaption label={t('timesheets.times.original')} {...entry.original} />
        )}
        <Divider />
        <Row wrap gap="xs" justify="space-between">
          <Text isMuted>{`${rate} ${entry.currency} · ${formatBreak(entry.breakMinutes)}`}</Text>
          <Text variant="title">{formatPay(entry)}</Text>
        </Row>
        <TimeEntryFlags entry={entry} />
        {entry.disputeCause !== null && (
          <>
            <Divider />
            <DisputeStatements entry={entry} />
          </>
        )}
        {entry.status === 'disputed' && (
          <Button
            variant={entry.disputeReply ? 'secondary' : 'primary'}
            icon="message-square"
            label={t(entry.disputeReply ? 'timesheets.reply.edit' : 'timesheets.reply.action')}
            onPress={() => setIsSheetOpen(true)}
          />
        )}
        <AutoApprovalNote entry={entry} />
      </Card>
      {isSheetOpen && <DisputeReplySheet entry={entry} onClose={() => setIsSheetOpen(false)} />}
    </>
  );
}
