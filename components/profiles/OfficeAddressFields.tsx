import type { ReactNode } from 'react';
import { FormProvider, type UseFormReturn } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { TextField } from '@/components/form/TextField';
import type { OfficeAddressValues } from '@/shared/schemas/profiles';
import { PostalLocationFields } from './PostalLocationFields';

export function OfficeAddressFields({
  form,
}: {
  form: UseFormReturn<OfficeAddressValues>;
}): ReactNode {
  const { t } = useTranslation();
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
