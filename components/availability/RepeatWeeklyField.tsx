import type { ReactNode } from 'react';
import { useController, useWatch, type Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { ListGroup, SwitchRow } from '@/components/ui/ListRow';
import { useToday } from '@/hooks/time';
import { useFormat } from '@/lib/i18n/use-format';
import { listWeeklyDates } from '@/shared/rules/availability';
import type { AvailabilityFormValues } from '@/shared/schemas/availability';

/** Renders nothing when no later week fits in the calendar. */
export function RepeatWeeklyField({
  control,
}: {
  control: Control<AvailabilityFormValues>;
}): ReactNode {
  const { t } = useTranslation();
  const { formatDate } = useFormat();
  const { field } = useController({ control, name: 'repeatsWeekly' });
  const date = useWatch({ control, name: 'date' });
  const lastDate = listWeeklyDates(date, useToday()).pop() ?? date;
  if (lastDate === date) return null;

  return (
    <ListGroup>
      <SwitchRow
        icon="repeat"
        title={t('availability.form.repeat')}
        subtitle={t('availability.form.repeatHint', {
          weekday: formatDate(date, 'weekday'),
          lastDate: formatDate(lastDate, 'short'),
        })}
        isOn={field.value ?? false}
        onChange={field.onChange}
      />
    </ListGroup>
  );
}
