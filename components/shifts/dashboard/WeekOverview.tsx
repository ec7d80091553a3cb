import { useNavigation } from '@react-navigation/native';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/ui/Button';
import { Section } from '@/components/ui/Section';
import { Sheet } from '@/components/ui/Sheet';
import { WeekStrip, type DayMark } from '@/components/ui/WeekStrip';
import { useToday } from '@/hooks/time';
import { useFormat } from '@/lib/i18n/use-format';
import { getLocalDate } from '@/shared/rules/calendar';
import type { OfficeShift } from '@/shared/schemas/shifts';
import { DayShiftList } from './DayShiftList';

interface DaySheetProps {
  date: string;
  /** Undefined until the week is loaded. */
  shifts: OfficeShift[] | undefined;
  responseTime: Date;
  onClose: () => void;
}

interface WeekOverviewProps {
  weekShifts: OfficeShift[] | undefined;
  responseTime: Date;
}

function DaySheet({ date, shifts, responseTime, onClose }: DaySheetProps): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { formatDate } = useFormat();

  function openPostShift(): void {
    onClose();
    navigation.navigate('PostShift', { prefill: { date } });
  }

  return (
    <Sheet
      title={formatDate(date, 'long')}
      body={shifts?.length === 0 ? t('shifts.dashboard.emptyDay') : undefined}
      onClose={onClose}
      footer={
        <Button
          size="large"
          icon="plus"
          label={t('shifts.dashboard.postOnDay')}
          onPress={openPostShift}
        />
      }
    >
      {shifts && shifts.length > 0 && <DayShiftList shifts={shifts} responseTime={responseTime} />}
    </Sheet>
  );
}

/** The next seven days with a mark each, and the people who are booked today. */
export function WeekOverview({ weekShifts, responseTime }: WeekOverviewProps): ReactNode {
  const { t } = useTranslation();
  const today = useToday();
  const [openDate, setOpenDate] = useState<string>();
  const bookedToday = (weekShifts ?? []).filter(
    (shift) => shift.booking && getLocalDate(shift.startsAt) <= today,
  );

  function listShiftsOn(date: string): OfficeShift[] | undefined {
    return weekShifts?.filter((shift) => getLocalDate(shift.startsAt) === date);
  }

  function getMark(date: string): DayMark | undefined {
    const shifts = listShiftsOn(date) ?? [];
    if (shifts.length === 0) return undefined;
    return shifts.some((shift) => shift.status === 'open')
      ? { tone: 'warning', label: t('shifts.dashboard.hasOpenShifts') }
      : { tone: 'success', label: t('shifts.dashboard.allFilled') };
  }

  return (
    <>
      <WeekStrip
        startDate={today}
        selectedDates={[openDate ?? today]}
        getMark={getMark}
        onSelectDate={setOpenDate}
      />
      {bookedToday.length > 0 && (
        <Section title={t('shifts.dashboard.workingToday')}>
          <DayShiftList shifts={bookedToday} responseTime={responseTime} />
        </Section>
      )}
      {openDate && (
        <DaySheet
          date={openDate}
          shifts={listShiftsOn(openDate)}
          responseTime={responseTime}
          onClose={() => setOpenDate(undefined)}
        />
      )}
    </>
  );
}
