import { useEffect, type ReactNode } from 'react';
import { useFormContext, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Field } from '@/components/form/Field';
import { SelectField } from '@/components/form/SelectField';
import { TextField } from '@/components/form/TextField';
import { ChipGroup } from '@/components/ui/Chip';
import { usePostalCodeLookup } from '@/hooks/geo';
import { useLanguage } from '@/lib/i18n/use-format';
import { COUNTRIES, type Country } from '@/shared/enums';
import { getRegionName, listRegionOptions } from '@/shared/regions';
import { POSTAL_CODE_EXAMPLES } from '@/shared/rules/postal-code';
import type { LocationFields } from '@/shared/schemas/geo';
import { CityField } from './CityField';

interface PostalLocationFieldsProps {
  /** Shown unless the postal code requires a city from the bundled list. */
  cityTextField?: ReactNode;
}

/** Country, region, postal code and city of the form in the enclosing FormProvider. */
export function PostalLocationFields({ cityTextField }: PostalLocationFieldsProps): ReactNode {
  const { t } = useTranslation();
  const language = useLanguage();
  const { control, setValue, clearErrors } = useFormContext<LocationFields>();
  const [country, region, postalCode] = useWatch({
    control,
    name: ['country', 'region', 'postalCode'],
  });
  const { location, requiresCity } = usePostalCodeLookup(country, postalCode);

  // The server's error on one field is usually corrected in another, which does not revalidate it.
  useEffect(() => clearErrors('postalCode'), [region, clearErrors]);
  useEffect(() => clearErrors('city'), [requiresCity, clearErrors]);

  function selectCountry(newCountry: Country): void {
    if (newCountry === country) return;
    setValue('country', newCountry, { shouldDirty: true });
    setValue('region', '');
    setValue('postalCode', '');
    setValue('city', '');
  }

  return (
    <>
      <Field label={t('profiles.location.country')}>
        <ChipGroup
          options={COUNTRIES.map((value) => ({
            value,
            label: t(`profiles.location.countries.${value}`),
          }))}
          value={country}
          onChange={selectCountry}
        />
      </Field>
      <SelectField
        control={control}
        name="region"
        label={t(`profiles.location.region.${country}`)}
        options={listRegionOptions(country, language)}
      />
      <TextField
        control={control}
        name="postalCode"
        label={t(`profiles.location.postalCode.${country}`)}
        hint={location && `${location.city}, ${getRegionName(location.region, language)}`}
        placeholder={POSTAL_CODE_EXAMPLES[country]}
        inputMode={country === 'US' ? 'numeric' : 'text'}
        autoComplete="postal-code"
        autoCapitalize="characters"
        autoCorrect={false}
      />
      {requiresCity && region !== '' ? (
        <CityField control={control} country={country} region={region} />
      ) : (
        cityTextField
      )}
    </>
  );
}
