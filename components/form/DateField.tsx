import { useState, type ReactNode } from 'react';
import { useController, type FieldValues } from 'react-hook-form';
import { useToday } from '@/hooks/time';
import { useServices } from '@/lib/device/services';
import { useFormat, useLanguage } from '@/lib/i18n/use-format';
import { Field, type FormFieldProps } from './Field';
import { PickerButton } from './PickerButton';

/** The value is "2027-01-15", or "" before a choice. */
export function DateField<Values extends FieldValues>({
  control,
  name,
  ...labelProps
}: FormFieldProps<Values>): ReactNode {
  const { DateTimePicker } = useServices();
  const { formatDate } = useFormat();
  const language = useLanguage();
  const today = useToday();
  const { field, fieldState } = useController({ control, name });
  const [isOpen, setIsOpen] = useState(false);
  return (
    <Field {...labelProps} error={fieldState.error?.message} hasFocus={isOpen}>
      <PickerButton
        label={labelProps.label}
        text={field.value ? formatDate(field.value, 'withYear') : undefined}
        icon="calendar"
        isOpen={isOpen}
        hasError={fieldState.invalid}
        onPress={() => setIsOpen(!isOpen)}
      />
      {isOpen && (
        <DateTimePicker
          mode="date"
          label={labelProps.label}
          language={language}
          value={field.value || today}
          onChange={field.onChange}
          onClose={() => setIsOpen(false)}
        />
      )}
    </Field>
  );
}
