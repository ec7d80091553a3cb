import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { FormScreen } from '@/components/form/FormScreen';
import { TextField } from '@/components/form/TextField';
import { SoftwareField } from '@/components/profiles/SoftwareField';
import { useApiForm } from '@/hooks/api-form';
import { useSaveCandidateProfile } from '@/hooks/profiles';
import { useCandidateProfile } from '@/hooks/user';
import { candidateExperienceSchema } from '@/shared/schemas/profiles';

export function ExperienceScreen(): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { yearsOfExperience, software, introduction } = useCandidateProfile();
  const form = useApiForm({
    schema: candidateExperienceSchema,
    defaultValues: { yearsOfExperience: String(yearsOfExperience ?? ''), software, introduction },
    action: useSaveCandidateProfile(),
    onSuccess: () => navigation.goBack(),
  });

  return (
    <FormScreen
      form={form}
      title={t('profiles.experience.title')}
      body={t('profiles.experience.body')}
    >
      <TextField
        control={form.control}
        name="yearsOfExperience"
        label={t('profiles.experience.years')}
        inputMode="numeric"
      />
      <SoftwareField control={form.control} />
      <TextField
        control={form.control}
        name="introduction"
        label={t('profiles.experience.introduction')}
        placeholder={t('profiles.experience.introductionPlaceholder')}
        multiline
      />
    </FormScreen>
  );
}
