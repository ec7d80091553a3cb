import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { FormScreen } from '@/components/form/FormScreen';
import { IdentityFields } from '@/components/profiles/IdentityFields';
import { Banner } from '@/components/ui/Banner';
import { useApiForm } from '@/hooks/api-form';
import { useSaveCandidateProfile } from '@/hooks/profiles';
import { useCandidateProfile } from '@/hooks/user';
import { formatPhoneNumber } from '@/shared/rules/phone';
import { candidateIdentitySchema } from '@/shared/schemas/profiles';

export function PersonalDetailsScreen(): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { firstName, lastName, profession, phone } = useCandidateProfile();
  const form = useApiForm({
    schema: candidateIdentitySchema,
    defaultValues: { firstName, lastName, profession, phone: formatPhoneNumber(phone ?? '') },
    action: useSaveCandidateProfile(),
    onSuccess: () => navigation.goBack(),
  });
  const selectedProfession = useWatch({ control: form.control, name: 'profession' });

  return (
    <FormScreen form={form} title={t('profiles.identity.title')} body={t('profiles.identity.body')}>
      <IdentityFields control={form.control} />
      {selectedProfession !== profession && (
        <Banner icon="alert-triangle" body={t('profiles.identity.professionWarning')} />
      )}
    </FormScreen>
  );
}
