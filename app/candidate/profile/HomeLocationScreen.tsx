import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { FormScreen } from '@/components/form/FormScreen';
import { HomeLocationFields } from '@/components/profiles/HomeLocationFields';
import { useApiForm } from '@/hooks/api-form';
import { useSaveCandidateProfile } from '@/hooks/profiles';
import { useCandidateProfile } from '@/hooks/user';
import { locationSchema } from '@/shared/schemas/geo';

export function HomeLocationScreen(): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { country, region, postalCode, city } = useCandidateProfile();
  const form = useApiForm({
    schema: locationSchema,
    defaultValues: { country, region, postalCode, city },
    action: useSaveCandidateProfile(),
    onSuccess: () => navigation.goBack(),
  });

  return (
    <FormScreen form={form} title={t('profiles.home.title')} body={t('profiles.home.body')}>
      <HomeLocationFields form={form} />
    </FormScreen>
  );
}
