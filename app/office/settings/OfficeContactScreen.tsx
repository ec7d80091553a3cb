import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { FormScreen } from '@/components/form/FormScreen';
import { OfficeContactFields } from '@/components/profiles/OfficeContactFields';
import { useApiForm } from '@/hooks/api-form';
import { useSaveOffice } from '@/hooks/profiles';
import { useOffice } from '@/hooks/user';
import { formatPhoneNumber } from '@/shared/rules/phone';
import { officeContactSchema } from '@/shared/schemas/profiles';

export function OfficeContactScreen(): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { name, contactPhone } = useOffice();
  const form = useApiForm({
    schema: officeContactSchema,
    defaultValues: { name, contactPhone: formatPhoneNumber(contactPhone) },
    action: useSaveOffice(),
    onSuccess: () => navigation.goBack(),
  });

  return (
    <FormScreen form={form} title={t('profiles.contact.title')} body={t('profiles.contact.body')}>
      <OfficeContactFields control={form.control} />
    </FormScreen>
  );
}
