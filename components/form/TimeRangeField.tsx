import { useState, type ReactNode } from 'react';
import { useController, type Control, type FieldValues, type Path } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Row, TextColumn } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { useServices } from '@/lib/device/services';
import { useFormat, useLanguage } from '@/lib/i18n/use-format';
import { Field } from './Field';
import { PickerButton } from './PickerButton';

interface TimeRangeFieldProps<Values extends FieldValues> {
  control: Control<Values>;
  startName: Path<Values>;
  endName: Path<Values>;
  startLabel?: string;
  endLabel?: string;
}

/** Two "HH:mm" values side by side. It says so when the range ends on the next day. */
export function TimeRangeField<Values extends FieldValues>({
  control,
  startName,
  endName,
  startLabel,
  endLabel,
}: TimeRangeFieldProps<Values>): ReactNode {
  const { t } = useTranslation();
  const { DateTimePicker } = useServices();
  const { formatTime } = useFormat();
  const language = useLanguage();
  const start = {
    ...useController({ control, name: startName }),
    label: startLabel ?? t('common.start'),
  };
  const end = { ...useController({ control, name: endName }), label: endLabel ?? t('common.end') };
  const [openName, setOpenName] = useState<string>();
  const openSide = [start, end].find(({ field }) => field.name === openName);

  return (
    <Field
      error={(start.fieldState.error ?? end.fieldState.error)?.message}
      hint={end.field.value < start.field.value ? t('common.endsNextDay') : undefined}
      hasFocus={openSide !== undefined}
    >
      <Row wrap align="flex-end">
        {[start, end].map(({ field, fieldState, label }) => (
          <TextColumn key={field.name} gap="sm">
            <Text variant="overline" isMuted>
              {label}
            </Text>
            <PickerButton
              label={label}
              text={formatTime(field.value)}
              icon="clock"
              isOpen={field.name === openName}
              hasError={fieldState.invalid}
              onPress={() => setOpenName(field.name === openName ? undefined : field.name)}
            />
          </TextColumn>
        ))}
      </Row>
      {openSide && (
        <DateTimePicker
          key={openName}
          mode="time"
          label={openSide.label}
          language={language}
          value={openSide.field.value}
          onChange={openSide.field.onChange}
          onClose={() => setOpenName(undefined)}
        />
      )}
    </Field>
  );
}
