import type { ReactNode } from 'react';
import { useController, type Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Field } from '@/components/form/Field';
import { Chip } from '@/components/ui/Chip';
import { Row } from '@/components/ui/Stack';
import { useFormat } from '@/lib/i18n/use-format';
import { ISO_WEEKDAYS, type FeedFilters } from '@/shared/schemas/feed';

/** Seven chips do not fit one row, and four fit a 320 pt screen. */
const WEEKDAY_ROWS = [ISO_WEEKDAYS.slice(0, 4), ISO_WEEKDAYS.slice(4)];

export function WeekdaysField({ control }: { control: Control<FeedFilters> }): ReactNode {
  const { t } = useTranslation();
  const { formatWeekday } = useFormat();
  const { value: weekdays, onChange } = useController({ control, name: 'weekdays' }).field;

  function toggleWeekday(weekday: number): void {
    const otherWeekdays = weekdays.filter((selectedWeekday) => selectedWeekday !== weekday);
    onChange(weekdays.includes(weekday) ? otherWeekdays : [...weekdays, weekday].sort());
  }

  return (
    <Field label={t('feed.filters.weekdays')} hint={t('feed.filters.weekdaysHint')}>
      {WEEKDAY_ROWS.map((rowWeekdays) => (
        <Row key={rowWeekdays.join()} wrap>
          {rowWeekdays.map((weekday) => (
            <Chip
              key={weekday}
              label={formatWeekday(weekday)}
              isSelected={weekdays.includes(weekday)}
              onPress={() => toggleWeekday(weekday)}
            />
          ))}
        </Row>
      ))}
    </Field>
  );
}
