import { useEffect, type ReactNode } from 'react';
import { useFormContext, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { TextField } from '@/components/form/TextField';
import { TimeRangeField } from '@/components/form/TimeRangeField';
import { Banner } from '@/components/ui/Banner';
import { useRateGuidance } from '@/hooks/shifts';
import { useOffice } from '@/hooks/user';
import { useFormat } from '@/lib/i18n/use-format';
import type { Profession } from '@/shared/enums';
import type { ShiftTermsValues } from '@/shared/schemas/postings';
import { BreakField } from './BreakField';
import { ProfessionField } from './ProfessionField';

interface ShiftTermsFieldsProps {
  dateField: ReactNode;
  /** The dates that are selected in `dateField`. */
  dates: string[];
  /** Hides the profession chips, for an offer to one candidate. */
  isProfessionFixed?: boolean;
}

function RateGuidanceBanner({ profession }: { profession: Profession }): ReactNode {
  const { t } = useTranslation();
  const { formatShortMoney } = useFormat();
  const range = useRateGuidance(profession).data?.range;
  if (!range) return null;

  const low = formatShortMoney(range.low);
  const rates = range.low === range.high ? low : `${low} – ${formatShortMoney(range.high)}`;
  return <Banner icon="trending-up" tone="info" body={t('shifts.form.rateGuidance', { rates })} />;
}

/** The fields that posting and editing share. Needs a FormProvider above it. */
export function ShiftTermsFields({
  dateField,
  dates,
  isProfessionFixed,
}: ShiftTermsFieldsProps): ReactNode {
  const { t } = useTranslation();
  const { currency } = useOffice();
  const { control, clearErrors } = useFormContext<ShiftTermsValues>();
  const [profession, startTime, endTime] = useWatch({
    control,
    name: ['profession', 'startTime', 'endTime'],
  });

  // The server's error on a time or the break is often corrected in another schedule field.
  const scheduleKey = [...dates, startTime, endTime].join();
  useEffect(
    () => clearErrors(['startTime', 'endTime', 'breakMinutes']),
    [scheduleKey, clearErrors],
  );

  return (
    <>
      {!isProfessionFixed && <ProfessionField />}
      {dateField}
      <TimeRangeField control={control} startName="startTime" endName="endTime" />
      <BreakField control={control} />
      <TextField
        control={control}
        name="hourlyRate"
        label={t('shifts.form.hourlyRate')}
        inputMode="decimal"
        suffix={`${currency} ${t('common.perHour')}`}
      />
      <RateGuidanceBanner profession={profession} />
      <TextField
        control={control}
        name="notes"
        label={t('shifts.form.notes')}
        placeholder={t('shifts.form.notesPlaceholder')}
        isOptional
        multiline
      />
    </>
  );
}
