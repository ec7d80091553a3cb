import { useState, type ReactNode } from 'react';
import { useController, type FieldValues } from 'react-hook-form';
import { Field, type FormFieldProps } from './Field';
import { TextInput, type InputOptions } from './TextInput';

export function TextField<Values extends FieldValues>({
  control,
  name,
  label,
  hint,
  isOptional,
  ...inputOptions
}: FormFieldProps<Values> & InputOptions): ReactNode {
  const { field, fieldState } = useController({ control, name });
  const [hasFocus, setHasFocus] = useState(false);
  return (
    <Field
      label={label}
      hint={hint}
      isOptional={isOptional}
      error={fieldState.error?.message}
      hasFocus={hasFocus}
    >
      <TextInput
        {...inputOptions}
        label={label}
        value={String(field.value ?? '')}
        hasError={fieldState.invalid}
        onChangeText={field.onChange}
        onFocus={() => setHasFocus(true)}
        onBlur={() => setHasFocus(false)}
      />
    </Field>
  );
}
