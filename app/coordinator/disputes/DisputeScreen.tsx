import { useNavigation, type StaticScreenProps } from '@react-navigation/native';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ClockPositionsSection } from '@/components/disputes/ClockPositionsSection';
import { PartiesSection } from '@/components/disputes/PartiesSection';
import { ResolveSheet } from '@/components/disputes/ResolveSheet';
import { DisputeSection } from '@/components/timesheets/DisputeSection';
import { TimesheetSummaryCard } from '@/components/timesheets/TimesheetSummaryCard';
import { TimesSection } from '@/components/timesheets/TimesSection';
import { Button } from '@/components/ui/Button';
import { QueryView } from '@/components/ui/QueryView';
import { Screen } from '@/components/ui/Screen';
import { useTimesheet } from '@/hooks/timesheets';
import type { CoordinatorTimesheet } from '@/shared/schemas/time-entries';

export function DisputeScreen({ route }: StaticScreenProps<{ id: string }>): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const query = useTimesheet<CoordinatorTimesheet>(route.params.id);
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  return (
    <Screen
      title={t('timesheets.resolve.screenTitle')}
      onRefresh={query.refetch}
      footer={
        query.data?.status === 'disputed' && (
          <Button
            size="large"
            label={t('timesheets.resolve.action')}
            onPress={() => setIsSheetOpen(true)}
          />
        )
      }
    >
      <QueryView query={query}>
        {(timesheet) => (
          <>
            <TimesheetSummaryCard timesheet={timesheet} caption={timesheet.officeName} />
            <DisputeSection timesheet={timesheet} />
            <TimesSection timesheet={timesheet} />
            <ClockPositionsSection timesheet={timesheet} />
            <PartiesSection timesheet={timesheet} />
            {isSheetOpen && (
              <ResolveSheet
                timesheet={timesheet}
                onClose={() => setIsSheetOpen(false)}
                onResolved={() => navigation.goBack()}
              />
            )}
          </>
        )}
      </QueryView>
    </Screen>
  );
}
