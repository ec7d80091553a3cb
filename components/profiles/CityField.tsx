import { useState, type ReactNode } from 'react';
import { useController, type Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Field } from '@/components/form/Field';
import { PickerButton } from '@/components/form/PickerButton';
import { TextInput } from '@/components/form/TextInput';
import { ListGroup, ListRow } from '@/components/ui/ListRow';
import { QueryView } from '@/components/ui/QueryView';
import { Sheet } from '@/components/ui/Sheet';
import { Text } from '@/components/ui/Text';
import { useDebouncedValue } from '@/hooks/debounce';
import { useCitySearch } from '@/hooks/geo';
import type { LocationFields } from '@/shared/schemas/geo';

type CityFilter = Pick<LocationFields, 'country' | 'region'>;

interface CitySheetProps extends CityFilter {
  onSelect: (name: string) => void;
  onClose: () => void;
}

function CitySheet({ country, region, onSelect, onClose }: CitySheetProps): ReactNode {
  const { t } = useTranslation();
  const [query, setQuery] = useState('');
  const citiesQuery = useCitySearch(country, region, useDebouncedValue(query));
  return (
    <Sheet isFullHeight title={t('profiles.location.city')} onClose={onClose}>
      <TextInput
        label={t('common.search')}
        placeholder={t('common.search')}
        value={query}
        onChangeText={setQuery}
        autoCorrect={false}
        autoFocus
      />
      <QueryView query={citiesQuery} skeleton="rows">
        {(cities) =>
          cities.length === 0 ? (
            <Text isMuted>{t('profiles.location.noCities')}</Text>
          ) : (
            <ListGroup>
              {cities.map(({ name }) => (
                <ListRow key={name} title={name} trailing={null} onPress={() => onSelect(name)} />
              ))}
            </ListGroup>
          )
        }
      </QueryView>
    </Sheet>
  );
}

/** A choice from the bundled cities of `region`. */
export function CityField({
  control,
  ...filter
}: CityFilter & { control: Control<LocationFields> }): ReactNode {
  const { t } = useTranslation();
  const { field, fieldState } = useController({ control, name: 'city' });
  const [isOpen, setIsOpen] = useState(false);
  const label = t('profiles.location.city');

  function selectCity(name: string): void {
    field.onChange(name);
    setIsOpen(false);
  }

  return (
    <Field label={label} hint={t('profiles.location.cityHint')} error={fieldState.error?.message}>
      <PickerButton
        label={label}
        text={field.value || undefined}
        icon="search"
        isOpen={isOpen}
        hasError={fieldState.invalid}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && <CitySheet {...filter} onSelect={selectCity} onClose={() => setIsOpen(false)} />}
    </Field>
  );
}
