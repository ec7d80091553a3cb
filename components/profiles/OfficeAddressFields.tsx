import { useEffect, useRef, type ReactNode } from 'react';
import { FormProvider, useWatch, type UseFormReturn } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { TextField } from '@/components/form/TextField';
import { usePostalCodeLookup } from '@/hooks/geo';
import type { OfficeAddressValues } from '@/shared/schemas/profiles';
import { PostalLocationFields } from './PostalLocationFields';

/** Fills in the postal code's city, unless the field has another one that was typed or saved. */
function useCityAutofill({
  control,
  getValues,
  setValue,
}: UseFormReturn<OfficeAddressValues>): void {
  const [country, postalCode] = useWatch({ control, name: ['country', 'postalCode'] });
  const postalCity = usePostalCodeLookup(country, postalCode).location?.city;
  const autofilledCityRef = useRef('');

  useEffect(() => {
    const city = getValues('city');
    if (!postalCity || (city !== '' && city !== autofilledCityRef.current)) return;
    autofilledCityRef.current = postalCity;
    setValue('city', postalCity, { shouldValidate: true });
  }, [postalCity, getValues, setValue]);
}

export function OfficeAddressFields({
  form,
}: {
  form: UseFormReturn<OfficeAddressValues>;
}): ReactNode {
  const { t } = useTranslation();
  useCityAutofill(form);
  return (
    <FormProvider {...form}>
      <PostalLocationFields
        cityTextField={
          <TextField
            control={form.control}
            name="city"
            label={t('profiles.location.city')}
            autoCapitalize="words"
            autoCorrect={false}
          />
        }
      />
      <TextField
        control={form.control}
        name="address"
        label={t('profiles.address.street')}
        autoComplete="street-address"
        autoCapitalize="words"
        autoCorrect={false}
      />
    </FormProvider>
  );
}
