import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { WeekButtons } from '@/components/availability/WeekButtons';
import { ChipGroup } from '@/components/ui/Chip';
import { DayHeader } from '@/components/ui/DayHeader';
import { Column, Row } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { WeekStrip, type DayMark } from '@/components/ui/WeekStrip';
import { useWeekTitle } from '@/hooks/availability';
import { useAvailabilityCounts } from '@/hooks/candidates';
import { useProfessionOptions } from '@/hooks/professions';
import { useToday } from '@/hooks/time';
import type { Profession } from '@/shared/enums';
import { getLastAvailabilityDate } from '@/shared/rules/availability';
import { getWeekStart } from '@/shared/rules/calendar';

interface SearchFiltersProps {
  profession: Profession;
  date: string;
  onSelectProfession: (profession: Profession) => void;
  onSelectDate: (date: string) => void;
}

export function SearchFilters({
  profession,
  date,
  onSelectProfession,
  onSelectDate,
}: SearchFiltersProps): ReactNode {
  const { t } = useTranslation();
  const today = useToday();
  const professionOptions = useProfessionOptions();
  const weekTitle = useWeekTitle(date);
  const counts = useAvailabilityCounts(profession, getWeekStart(date));

  function getMark(markDate: string): DayMark | undefined {
    const count = counts[markDate];
    return count
      ? { tone: 'info', label: t('availability.search.candidateCount', { count }) }
      : undefined;
  }

  return (
    <>
      <ChipGroup
        isScrollable
        options={professionOptions}
        value={profession}
        onChange={onSelectProfession}
      />
      <Column gap="sm">
        <Row>
          <Column fill>
            <Text variant="overline" isMuted>
              {weekTitle}
            </Text>
          </Column>
          <WeekButtons date={date} onSelectDate={onSelectDate} />
        </Row>
        <WeekStrip
          startDate={getWeekStart(date)}
          selectedDates={[date]}
          onSelectDate={onSelectDate}
          getMark={getMark}
          isDateDisabled={(stripDate) =>
            stripDate < today || stripDate > getLastAvailabilityDate(today)
          }
        />
      </Column>
      <DayHeader date={date} caption={getMark(date)?.label} />
    </>
  );
}
