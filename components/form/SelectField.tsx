import { useState, type ReactNode } from 'react';
import { useController, type FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import type { Option, SelectionProps } from '@/components/ui/Chip';
import { ListGroup, OptionRow } from '@/components/ui/ListRow';
import { Sheet } from '@/components/ui/Sheet';
import { Text } from '@/components/ui/Text';
import { normalizeSearchText } from '@/shared/rules/search-text';
import { Field, type FormFieldProps } from './Field';
import { PickerButton } from './PickerButton';
import { TextInput } from './TextInput';

interface OptionSheetProps extends SelectionProps<string> {
  title: string;
  onClose: () => void;
}

function OptionSheet({ title, options, value, onChange, onClose }: OptionSheetProps): ReactNode {
  const { t } = useTranslation();
  const [query, setQuery] = useState('');
  const matchingOptions = options.filter((option) =>
    normalizeSearchText(`${option.label} ${option.value}`).includes(normalizeSearchText(query)),
  );
  return (
    <Sheet isFullHeight title={title} onClose={onClose}>
      <TextInput
        label={t('common.search')}
        placeholder={t('common.search')}
        value={query}
        onChangeText={setQuery}
        autoCorrect={false}
      />
      {matchingOptions.length === 0 ? (
        <Text isMuted>{t('common.noMatches')}</Text>
      ) : (
        <ListGroup>
          {matchingOptions.map((option) => (
            <OptionRow
              key={option.value}
              title={option.label}
              isSelected={option.value === value}
              onPress={() => {
                onChange(option.value);
                onClose();
              }}
            />
          ))}
        </ListGroup>
      )}
    </Sheet>
  );
}

/** A single choice from a long list, in a searchable sheet. */
export function SelectField<Values extends FieldValues>({
  control,
  name,
  options,
  ...labelProps
}: FormFieldProps<Values> & { options: readonly Option<string>[] }): ReactNode {
  const { field, fieldState } = useController({ control, name });
  const [isOpen, setIsOpen] = useState(false);
  return (
    <Field {...labelProps} error={fieldState.error?.message}>
      <PickerButton
        label={labelProps.label}
        text={options.find((option) => option.value === field.value)?.label}
        icon="chevron-down"
        isOpen={isOpen}
        hasError={fieldState.invalid}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <OptionSheet
          title={labelProps.label}
          options={options}
          value={field.value}
          onChange={field.onChange}
          onClose={() => setIsOpen(false)}
        />
      )}
    </Field>
  );
}
