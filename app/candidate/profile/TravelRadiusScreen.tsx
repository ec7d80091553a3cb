import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { FormScreen } from '@/components/form/FormScreen';
import { RadiusField } from '@/components/profiles/RadiusField';
import { useApiForm } from '@/hooks/api-form';
import { useSaveCandidateProfile } from '@/hooks/profiles';
import { useCandidateProfile } from '@/hooks/user';
import { travelRadiusSchema } from '@/shared/schemas/profiles';

export function TravelRadiusScreen(): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const profile = useCandidateProfile();
  const form = useApiForm({
    schema: travelRadiusSchema,
    defaultValues: { radius: profile.radius },
    action: useSaveCandidateProfile(),
    onSuccess: () => navigation.goBack(),
  });

  return (
    <FormScreen form={form} title={t('profiles.radius.title')} body={t('profiles.radius.body')}>
      <RadiusField control={form.control} unit={profile.radiusUnit} home={profile} />
    </FormScreen>
  );
}
