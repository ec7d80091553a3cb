import type { ReactNode } from 'react';
import { useWatch, type Control, type Path } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import type { z } from 'zod';
import { TextField } from '@/components/form/TextField';
import { TimeRangeField } from '@/components/form/TimeRangeField';
import { Banner } from '@/components/ui/Banner';
import { useFormat } from '@/lib/i18n/use-format';
import { calculatePayCents, convertToCents, convertToDecimal } from '@/shared/rules/money';
import { previewWorkedMinutes } from '@/shared/rules/worked-times';
import type { Shift } from '@/shared/schemas/shifts';
import { workedTimesSchema } from '@/shared/schemas/worked-times';

type WorkedTimesValues = Partial<z.input<typeof workedTimesSchema>>;

interface WorkedTimesFieldsProps<Values extends WorkedTimesValues> {
  control: Control<Values>;
  shift: Pick<Shift, 'startsAt' | 'endsAt' | 'hourlyRate'>;
}

/** The fields of workedTimesSchema, with the hours and pay that they give. */
export function WorkedTimesFields<Values extends WorkedTimesValues>({
  control,
  shift,
}: WorkedTimesFieldsProps<Values>): ReactNode {
  const { t } = useTranslation();
  const { formatDuration, formatMoney } = useFormat();
  const times = workedTimesSchema.safeParse(useWatch({ control })).data;
  const workedMinutes = times ? previewWorkedMinutes(shift, times) : null;

  function describeTotals(minutes: number): string {
    const payCents = calculatePayCents(minutes, convertToCents(shift.hourlyRate));
    return `${formatDuration(minutes)} · ${formatMoney(convertToDecimal(payCents))}`;
  }

  return (
    <>
      <TimeRangeField
        control={control}
        startName={'startTime' as Path<Values>}
        endName={'endTime' as Path<Values>}
        startLabel={t('timesheets.times.in')}
        endLabel={t('timesheets.times.out')}
      />
      <TextField
        control={control}
        name={'breakMinutes' as Path<Values>}
        label={t('timesheets.times.break')}
        inputMode="numeric"
        suffix={t('timesheets.times.minuteUnit')}
      />
      {workedMinutes !== null && (
        <Banner icon="clock" tone="info" title={describeTotals(workedMinutes)} />
      )}
    </>
  );
}
