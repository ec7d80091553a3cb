import type { ReactNode } from 'react';
import { useController, useFormContext } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Field } from '@/components/form/Field';
import { ChipGroup } from '@/components/ui/Chip';
import { useProfessionOptions } from '@/hooks/professions';
import type { Profession } from '@/shared/enums';
import type { ShiftTermsValues } from '@/shared/schemas/postings';

/** Needs a FormProvider above it. */
export function ProfessionField(): ReactNode {
  const { t } = useTranslation();
  const professionOptions = useProfessionOptions();
  const { control, getValues, setValue } = useFormContext<ShiftTermsValues>();
  const { field, formState } = useController({ control, name: 'profession' });

  function selectProfession(profession: Profession): void {
    if (profession === field.value) return;
    // A prefilled rate applies only to the prefilled profession.
    if (getValues('hourlyRate') === formState.defaultValues?.hourlyRate) setValue('hourlyRate', '');
    field.onChange(profession);
  }

  return (
    <Field label={t('shifts.form.profession')}>
      <ChipGroup options={professionOptions} value={field.value} onChange={selectProfession} />
    </Field>
  );
}
