import { useNavigation } from '@react-navigation/native';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ApproveAllButton } from '@/components/timesheets/ApproveAllButton';
import { ExportButton } from '@/components/timesheets/ExportButton';
import { TimesheetCard } from '@/components/timesheets/TimesheetCard';
import { EmptyState } from '@/components/ui/EmptyState';
import type { IllustrationProps } from '@/components/ui/Illustration';
import { PagedList } from '@/components/ui/PagedList';
import { Screen } from '@/components/ui/Screen';
import { SegmentedControl } from '@/components/ui/SegmentedControl';
import { useBadgeCounts } from '@/hooks/badges';
import { useToday } from '@/hooks/time';
import { useTimesheets } from '@/hooks/timesheets';
import { useOffice } from '@/hooks/user';
import type { TimeEntryStatus } from '@/shared/enums';
import { getPeriod } from '@/shared/rules/earnings-periods';

const SEGMENT_NAMES = ['submitted', 'disputed', 'approved'] as const;
type Segment = (typeof SEGMENT_NAMES)[number];

const STATUSES_BY_SEGMENT: Record<Segment, TimeEntryStatus[]> = {
  submitted: ['submitted'],
  disputed: ['disputed'],
  approved: ['approved', 'resolved'],
};

const EMPTY_ICONS_BY_SEGMENT: Record<Segment, IllustrationProps['icons']> = {
  submitted: ['check-square', 'clock', 'coffee'],
  disputed: ['thumbs-up', 'message-square', 'check'],
  approved: ['archive', 'check-circle', 'download'],
};

export function TimesheetsScreen(): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const office = useOffice();
  const currentMonth = getPeriod('month', useToday(), 0);
  const { submittedTimeEntries: submittedCount } = useBadgeCounts();
  const [segment, setSegment] = useState<Segment>('submitted');
  const list = useTimesheets(STATUSES_BY_SEGMENT[segment]);

  function getSegmentLabel(name: Segment): string {
    const label = t(`timesheets.segments.${name}`);
    return name === 'submitted' && submittedCount ? `${label} · ${submittedCount}` : label;
  }

  return (
    <Screen
      overline={office.name}
      title={t('timesheets.title')}
      actions={<ExportButton label={t('timesheets.export.payroll')} defaultRange={currentMonth} />}
      isScrollable={false}
    >
      <PagedList
        list={list}
        header={
          <>
            <SegmentedControl
              options={SEGMENT_NAMES.map((value) => ({ value, label: getSegmentLabel(value) }))}
              value={segment}
              onChange={setSegment}
            />
            {segment === 'submitted' && <ApproveAllButton list={list} />}
          </>
        }
        renderItem={(timesheet) => <TimesheetCard timesheet={timesheet} />}
        emptyState={
          <EmptyState
            icons={EMPTY_ICONS_BY_SEGMENT[segment]}
            title={t(`timesheets.empty.${segment}.title`)}
            body={t(`timesheets.empty.${segment}.body`)}
            action={{
              label: t('timesheets.empty.action'),
              onPress: () => navigation.navigate('OfficeTabs', { screen: 'Dashboard' }),
            }}
          />
        }
      />
    </Screen>
  );
}
