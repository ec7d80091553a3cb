import { useNavigation, type StaticScreenProps } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { AutoApprovalNote } from '@/components/timesheets/AutoApprovalNote';
import { DisputeSection } from '@/components/timesheets/DisputeSection';
import { ReviewActions } from '@/components/timesheets/ReviewActions';
import { TimesheetSummaryCard } from '@/components/timesheets/TimesheetSummaryCard';
import { TimesSection } from '@/components/timesheets/TimesSection';
import { ListGroup, ListRow } from '@/components/ui/ListRow';
import { QueryView } from '@/components/ui/QueryView';
import { Screen } from '@/components/ui/Screen';
import { useTimesheet } from '@/hooks/timesheets';
import { useOffice } from '@/hooks/user';

export function TimesheetScreen({ route }: StaticScreenProps<{ id: string }>): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const office = useOffice();
  const query = useTimesheet(route.params.id);
  return (
    <Screen
      title={t('timesheets.timesheet')}
      onRefresh={query.refetch}
      footer={
        query.data?.status === 'submitted' && <ReviewActions entry={query.data} size="large" />
      }
    >
      <QueryView query={query}>
        {(timesheet) => (
          <>
            <TimesheetSummaryCard timesheet={timesheet} />
            {timesheet.status === 'approved' && <AutoApprovalNote entry={timesheet} />}
            <DisputeSection timesheet={timesheet} />
            <TimesSection timesheet={timesheet} />
            <ListGroup>
              <ListRow
                icon="calendar"
                title={t('timesheets.viewShift')}
                onPress={() => navigation.navigate('OfficeShift', { id: timesheet.shiftId })}
              />
              {!office.coordinatesConfirmed && (
                <ListRow
                  icon="map-pin"
                  tone="warning"
                  title={t('timesheets.confirmCoordinates.title')}
                  subtitle={t('timesheets.confirmCoordinates.subtitle')}
                  onPress={() => navigation.navigate('OfficeCoordinates')}
                />
              )}
            </ListGroup>
          </>
        )}
      </QueryView>
    </Screen>
  );
}
