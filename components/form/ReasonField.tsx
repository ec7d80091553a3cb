import type { ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { ChipGroup, type Option } from '@/components/ui/Chip';
import type { ApiForm } from '@/hooks/api-form';
import type { ReasonBody } from '@/shared/schemas/common';
import { TextField } from './TextField';
import type { InputOptions } from './TextInput';

/** A chip that fills the field. An Option shows its `label` and enters its `value`. */
export type Suggestion = string | Option<string>;

interface ReasonFieldProps extends InputOptions {
  form: ApiForm<ReasonBody>;
  label?: string;
  suggestions?: Suggestion[];
}

function createOption(suggestion: Suggestion): Option<string> {
  return typeof suggestion === 'string' ? { label: suggestion, value: suggestion } : suggestion;
}

export function ReasonField({
  form,
  label,
  suggestions,
  ...inputOptions
}: ReasonFieldProps): ReactNode {
  const { t } = useTranslation();
  const reason = useWatch({ control: form.control, name: 'reason' });
  return (
    <>
      {suggestions && (
        <ChipGroup
          options={suggestions.map(createOption)}
          value={reason}
          onChange={(value) => form.setValue('reason', value, { shouldValidate: true })}
        />
      )}
      <TextField
        {...inputOptions}
        control={form.control}
        name="reason"
        label={label ?? t('common.reason')}
      />
    </>
  );
}
