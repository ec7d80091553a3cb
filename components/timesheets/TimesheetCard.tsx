import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Card } from '@/components/ui/Card';
import { Divider } from '@/components/ui/Divider';
import { Column, Row } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import type { Timesheet } from '@/shared/schemas/time-entries';
import { DisputeSummary } from './DisputeSummary';
import { ReviewActions } from './ReviewActions';
import { TimeEntryFlags } from './TimeEntryFlags';
import { TimeEntryStats } from './TimeEntryStats';
import { TIME_ENTRY_STATUS_STYLES, TimeEntryStatusBadge } from './TimeEntryStatusBadge';
import { TimesCaption } from './TimesCaption';
import { TimesheetHeader } from './TimesheetHeader';
import { useTimeEntryFormat } from './use-time-entry-format';

/** A timesheet in the office's lists. */
export function TimesheetCard({ timesheet }: { timesheet: Timesheet }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { formatBreak, formatPay } = useTimeEntryFormat();
  const { id, status, shift, original, breakMinutes } = timesheet;
  const isSubmitted = status === 'submitted';
  const statusBadge = <TimeEntryStatusBadge status={status} />;
  return (
    <Card
      gap="md"
      tone={isSubmitted ? undefined : TIME_ENTRY_STATUS_STYLES[status].tone}
      onPress={() => navigation.navigate('Timesheet', { id })}
      footer={isSubmitted && <ReviewActions entry={timesheet} />}
    >
      <TimesheetHeader
        timesheet={timesheet}
        trailing={<Text variant="title">{formatPay(timesheet)}</Text>}
      />
      <Divider />
      <Column gap="xs">
        <TimeEntryStats entry={timesheet} />
        {breakMinutes !== shift.breakMinutes && (
          <Text variant="badge">
            {t('timesheets.times.changedBreak', { breakSummary: formatBreak(breakMinutes) })}
          </Text>
        )}
        <TimesCaption
          label={t('timesheets.times.scheduled')}
          clockInAt={shift.startsAt}
          clockOutAt={shift.endsAt}
          breakMinutes={shift.breakMinutes}
        />
        {original && <TimesCaption label={t('timesheets.times.original')} {...original} />}
      </Column>
      <TimeEntryFlags entry={timesheet} />
      {status === 'disputed' && <DisputeSummary entry={timesheet} leadingBadge={statusBadge} />}
      {(status === 'approved' || status === 'resolved') && <Row>{statusBadge}</Row>}
    </Card>
  );
}
