import type { ReactNode } from 'react';
import type { Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { ChipField } from '@/components/form/ChipField';
import { TextField } from '@/components/form/TextField';
import { PROFESSIONS } from '@/shared/enums';
import type { CandidateIdentityValues } from '@/shared/schemas/profiles';

export function IdentityFields({
  control,
}: {
  control: Control<CandidateIdentityValues>;
}): ReactNode {
  const { t } = useTranslation();
  return (
    <>
      <TextField
        control={control}
        name="firstName"
        label={t('profiles.identity.firstName')}
        autoComplete="given-name"
        autoCapitalize="words"
        autoCorrect={false}
      />
      <TextField
        control={control}
        name="lastName"
        label={t('profiles.identity.lastName')}
        autoComplete="family-name"
        autoCapitalize="words"
        autoCorrect={false}
      />
      <ChipField
        control={control}
        name="profession"
        label={t('profiles.identity.profession')}
        options={PROFESSIONS.map((value) => ({ value, label: t(`common.professions.${value}`) }))}
      />
      <TextField
        control={control}
        name="phone"
        label={t('profiles.identity.phone')}
        hint={t('profiles.identity.phoneHint')}
        isOptional
        inputMode="tel"
        autoComplete="tel"
      />
    </>
  );
}
