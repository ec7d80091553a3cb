import type { ReactNode } from 'react';
import type { Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { TextField } from '@/components/form/TextField';
import type { OfficeContactValues } from '@/shared/schemas/profiles';

export function OfficeContactFields({
  control,
}: {
  control: Control<OfficeContactValues>;
}): ReactNode {
  const { t } = useTranslation();
  return (
    <>
      <TextField
        control={control}
        name="name"
        label={t('profiles.contact.name')}
        autoComplete="organization"
        autoCapitalize="words"
      />
      <TextField
        control={control}
        name="contactPhone"
        label={t('profiles.contact.phone')}
        hint={t('profiles.contact.phoneHint')}
        inputMode="tel"
        autoComplete="tel"
      />
    </>
  );
}
