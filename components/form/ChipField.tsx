import type { ReactNode } from 'react';
import { useController, type FieldValues } from 'react-hook-form';
import { ChipGroup, type Option } from '@/components/ui/Chip';
import { Field, type FormFieldProps } from './Field';

interface ChipFieldProps<Values extends FieldValues> extends FormFieldProps<Values> {
  options: readonly Option<string | number>[];
}

/** A single choice. In an optional field, a tap on the selected chip sets the value to null. */
export function ChipField<Values extends FieldValues>({
  control,
  name,
  options,
  ...labelProps
}: ChipFieldProps<Values>): ReactNode {
  const { field, fieldState } = useController({ control, name });
  return (
    <Field {...labelProps} error={fieldState.error?.message}>
      <ChipGroup
        options={options}
        value={field.value}
        onChange={(value) =>
          field.onChange(labelProps.isOptional && value === field.value ? null : value)
        }
      />
    </Field>
  );
}
