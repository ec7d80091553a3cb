import { StackActions, useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { FormScreen } from '@/components/form/FormScreen';
import { OfficeAddressFields } from '@/components/profiles/OfficeAddressFields';
import { useApiForm } from '@/hooks/api-form';
import { useSaveOffice } from '@/hooks/profiles';
import { useOffice } from '@/hooks/user';
import { officeAddressSchema } from '@/shared/schemas/profiles';

export function OfficeAddressScreen(): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { country, region, postalCode, city, address } = useOffice();
  const form = useApiForm({
    schema: officeAddressSchema,
    defaultValues: { country, region, postalCode, city, address },
    action: useSaveOffice(),
    onSuccess: ({ coordinatesConfirmed }) =>
      navigation.dispatch(
        coordinatesConfirmed ? StackActions.pop() : StackActions.replace('OfficeCoordinates'),
      ),
  });

  return (
    <FormScreen
      form={form}
      title={t('profiles.address.title')}
      body={t('profiles.address.changeNotice')}
    >
      <OfficeAddressFields form={form} />
    </FormScreen>
  );
}
