import { useNavigation, type StaticScreenProps } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { DashboardJobs } from '@/components/jobs/DashboardJobs';
import { UnreadMessageBanners } from '@/components/messages/UnreadMessageBanners';
import { InboxButton } from '@/components/notifications/InboxButton';
import { PushPermissionBanner } from '@/components/notifications/PushPermissionBanner';
import { DeletionBanner } from '@/components/privacy/DeletionBanner';
import { PendingActionCard } from '@/components/shifts/dashboard/PendingActionCard';
import { WeekOverview } from '@/components/shifts/dashboard/WeekOverview';
import { OfficeShiftList } from '@/components/shifts/OfficeShiftList';
import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import type { IllustrationProps } from '@/components/ui/Illustration';
import { ListGroup, ListRow } from '@/components/ui/ListRow';
import { Screen } from '@/components/ui/Screen';
import { SegmentedControl } from '@/components/ui/SegmentedControl';
import { useOfficeShifts, useShiftSummary } from '@/hooks/shifts';
import { useResponseTime } from '@/hooks/time';
import { useOffice } from '@/hooks/user';
import type { ShiftStatus } from '@/shared/enums';

const SEGMENT_NAMES = ['open', 'filled', 'completed'] as const;

type Segment = (typeof SEGMENT_NAMES)[number];

const SEGMENTS: Record<Segment, { statuses: ShiftStatus[]; icons: IllustrationProps['icons'] }> = {
  open: { statuses: ['open'], icons: ['calendar', 'plus', 'bell'] },
  filled: { statuses: ['filled', 'in_progress'], icons: ['user-check', 'calendar', 'shield'] },
  completed: { statuses: ['completed'], icons: ['check-circle', 'clock', 'repeat'] },
};

export function DashboardScreen({
  route,
}: StaticScreenProps<{ segment: Segment } | undefined>): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const office = useOffice();
  const segment = SEGMENT_NAMES.find((name) => name === route.params?.segment) ?? 'open';
  const summaryQuery = useShiftSummary();
  const summary = summaryQuery.data;
  const responseTime = useResponseTime(summaryQuery);
  const list = useOfficeShifts(SEGMENTS[segment].statuses);

  function createOption(value: Segment, count = 0): { value: Segment; label: string } {
    const name = t(`shifts.dashboard.segments.${value}`);
    return { value, label: count > 0 ? `${name} · ${count}` : name };
  }

  const header = (
    <>
      <DeletionBanner />
      <PendingActionCard weekShifts={summary?.weekShifts} responseTime={responseTime} />
      <UnreadMessageBanners />
      {!office.coordinatesConfirmed && (
        <Banner
          icon="map-pin"
          title={t('shifts.dashboard.confirmCoordinates')}
          body={t('shifts.dashboard.confirmCoordinatesBody')}
          onPress={() => navigation.navigate('OfficeCoordinates')}
        />
      )}
      <PushPermissionBanner />
      <WeekOverview weekShifts={summary?.weekShifts} responseTime={responseTime} />
      <SegmentedControl
        options={[
          createOption('open', summary?.openCount),
          createOption('filled', summary?.filledCount),
          createOption('completed'),
        ]}
        value={segment}
        onChange={(value) => navigation.setParams({ segment: value })}
      />
      {segment === 'completed' && (
        <ListGroup>
          <ListRow
            icon="x-circle"
            title={t('shifts.cancelledShifts')}
            onPress={() => navigation.navigate('CancelledShifts')}
          />
        </ListGroup>
      )}
    </>
  );

  return (
    <Screen
      overline={office.name}
      title={t('shifts.dashboard.title')}
      actions={<InboxButton />}
      isScrollable={false}
      footer={
        <Button
          size="large"
          icon="plus"
          label={t('shifts.post')}
          onPress={() => navigation.navigate('PostShift')}
        />
      }
    >
      <OfficeShiftList
        list={{ ...list, refetch: () => Promise.all([list.refetch(), summaryQuery.refetch()]) }}
        header={header}
        footer={<DashboardJobs />}
        emptyState={
          <EmptyState
            icons={SEGMENTS[segment].icons}
            title={t(`shifts.empty.${segment}.title`)}
            body={t(`shifts.empty.${segment}.body`)}
          />
        }
      />
    </Screen>
  );
}
