import { useState, type ReactNode } from 'react';
import { useController, type Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Field } from '@/components/form/Field';
import { TextField } from '@/components/form/TextField';
import { ChipGroup } from '@/components/ui/Chip';
import type { ShiftTermsValues } from '@/shared/schemas/postings';

const PRESET_MINUTES = [0, 30, 45, 60];

/** Common break lengths as chips, and a text box for any other. */
export function BreakField({ control }: { control: Control<ShiftTermsValues> }): ReactNode {
  const { t } = useTranslation();
  const { field, fieldState } = useController({ control, name: 'breakMinutes' });
  const [isCustom, setIsCustom] = useState(!PRESET_MINUTES.includes(Number(field.value)));
  const presetOptions = PRESET_MINUTES.map((minutes) => ({
    value: minutes,
    label: minutes === 0 ? t('shifts.form.noBreak') : `${minutes} min`,
  }));

  function selectOption(value: number | string): void {
    setIsCustom(value === 'custom');
    if (value !== 'custom') field.onChange(value);
  }

  return (
    <>
      <Field
        label={t('shifts.form.break')}
        error={isCustom ? undefined : fieldState.error?.message}
      >
        <ChipGroup
          isScrollable
          options={[...presetOptions, { value: 'custom', label: t('shifts.form.otherBreak') }]}
          value={isCustom ? 'custom' : field.value}
          onChange={selectOption}
        />
      </Field>
      {isCustom && (
        <TextField
          control={control}
          name="breakMinutes"
          label={t('shifts.form.breakLength')}
          inputMode="numeric"
          suffix="min"
        />
      )}
    </>
  );
}
