import { useNavigation } from '@react-navigation/native';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { EarningsCard } from '@/components/earnings/EarningsCard';
import { EarningsEntryCard } from '@/components/earnings/EarningsEntryCard';
import { OwnReliabilitySection } from '@/components/reliability/OwnReliabilitySection';
import { ExportButton } from '@/components/timesheets/ExportButton';
import { EmptyState } from '@/components/ui/EmptyState';
import { PagedList } from '@/components/ui/PagedList';
import { Screen } from '@/components/ui/Screen';
import { SegmentedControl } from '@/components/ui/SegmentedControl';
import { useEarnings } from '@/hooks/earnings';
import { useToday } from '@/hooks/time';
import { usePeriodTimesheets } from '@/hooks/timesheets';
import {
  PERIOD_UNITS,
  getChartEndOffset,
  getPeriod,
  type PeriodUnit,
} from '@/shared/rules/earnings-periods';

export function EarningsScreen(): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const today = useToday();
  const [unit, setUnit] = useState<PeriodUnit>('week');
  const [offset, setOffset] = useState(0);
  const period = getPeriod(unit, today, offset);
  const lastChartPeriod = getPeriod(unit, today, getChartEndOffset(offset));
  const earnings = useEarnings({ unit, date: lastChartPeriod.startDate });
  const timesheets = usePeriodTimesheets(period);
  // The totals and the entries share one loading state, one error and one refresh.
  const list = {
    ...timesheets,
    data: earnings.data && timesheets.data,
    error: earnings.error ?? timesheets.error,
    refetch: () => Promise.all([earnings.refetch(), timesheets.refetch()]),
  };

  function selectUnit(selectedUnit: PeriodUnit): void {
    setUnit(selectedUnit);
    setOffset(0);
  }

  return (
    <Screen
      title={t('earnings.title')}
      actions={<ExportButton label={t('earnings.export')} defaultRange={period} />}
      isScrollable={false}
    >
      <PagedList
        list={list}
        skeleton="rows"
        header={
          <>
            <SegmentedControl
              options={PERIOD_UNITS.map((value) => ({
                value,
                label: t(`earnings.units.${value}`),
              }))}
              value={unit}
              onChange={selectUnit}
            />
            <EarningsCard
              earnings={earnings.data}
              unit={unit}
              offset={offset}
              onOffsetChange={setOffset}
            />
          </>
        }
        renderItem={(timesheet) => <EarningsEntryCard timesheet={timesheet} />}
        footer={list.data && <OwnReliabilitySection />}
        emptyState={
          <EmptyState
            icons={['bar-chart-2', 'clock', 'dollar-sign']}
            title={t(`earnings.empty.${unit}`)}
            body={t('earnings.empty.body')}
            action={{
              label: t('bookings.findShifts'),
              onPress: () =>
                navigation.navigate('CandidateTabs', { screen: 'ShiftFeed' }, { pop: true }),
            }}
          />
        }
      />
    </Screen>
  );
}
