import type { ReactNode } from 'react';
import { useFormContext, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { ChipField } from '@/components/form/ChipField';
import { TextField } from '@/components/form/TextField';
import { TimeRangeField } from '@/components/form/TimeRangeField';
import { Banner } from '@/components/ui/Banner';
import { useProfessionOptions } from '@/hooks/professions';
import { useRateGuidance } from '@/hooks/shifts';
import { useOffice } from '@/hooks/user';
import { useFormat } from '@/lib/i18n/use-format';
import type { Profession } from '@/shared/enums';
import type { ShiftTermsValues } from '@/shared/schemas/postings';
import { BreakField } from './BreakField';

interface ShiftTermsFieldsProps {
  dateField: ReactNode;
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
  isProfessionFixed,
}: ShiftTermsFieldsProps): ReactNode {
  const { t } = useTranslation();
  const { currency } = useOffice();
  const professionOptions = useProfessionOptions();
  const { control } = useFormContext<ShiftTermsValues>();
  const profession = useWatch({ control, name: 'profession' });
  return (
    <>
      {!isProfessionFixed && (
        <ChipField
          control={control}
          name="profession"
          label={t('shifts.form.profession')}
          options={professionOptions}
        />
      )}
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
