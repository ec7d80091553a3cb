import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Row } from '@/components/ui/Stack';
import { Stat } from '@/components/ui/Stat';
import { useFormat } from '@/lib/i18n/use-format';
import type { TimeEntry } from '@/shared/schemas/time-entries';
import { useTimeEntryFormat } from './use-time-entry-format';

interface TimeEntryStatsProps {
  entry: Pick<TimeEntry, 'clockInAt' | 'clockOutAt' | 'workedMinutes'>;
}

export function TimeEntryStats({ entry }: TimeEntryStatsProps): ReactNode {
  const { t } = useTranslation();
  const { formatTime } = useFormat();
  const { formatClockOut, formatWorkedTime } = useTimeEntryFormat();
  return (
    <Row wrap align="flex-start">
      <Stat label={t('timesheets.times.in')} value={formatTime(entry.clockInAt)} />
      <Stat label={t('timesheets.times.out')} value={formatClockOut(entry)} />
      <Stat label={t('timesheets.times.worked')} value={formatWorkedTime(entry)} />
    </Row>
  );
}
