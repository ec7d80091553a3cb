import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { FormScreen } from '@/components/form/FormScreen';
import { CoordinatesPicker } from '@/components/profiles/CoordinatesPicker';
import { Banner } from '@/components/ui/Banner';
import { useApiForm } from '@/hooks/api-form';
import { useSaveOffice } from '@/hooks/profiles';
import { useOffice } from '@/hooks/user';
import { coordinatesSchema } from '@/shared/schemas/common';

export function OfficeCoordinatesScreen(): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const office = useOffice();
  const form = useApiForm({
    schema: z.object({ coordinates: coordinatesSchema }),
    defaultValues: { coordinates: undefined },
    action: useSaveOffice(),
    onSuccess: () => navigation.goBack(),
  });
  const { field, fieldState } = useController({ control: form.control, name: 'coordinates' });

  return (
    <FormScreen
      form={form}
      title={t('profiles.coordinates.title')}
      body={t('profiles.coordinates.body')}
      submitLabel={t('profiles.coordinates.confirm')}
      isSubmitDisabled={!field.value}
    >
      {fieldState.error && (
        <Banner icon="alert-circle" tone="error" body={fieldState.error.message} />
      )}
      <CoordinatesPicker
        office={office}
        initialCoordinates={office}
        value={field.value}
        onChange={field.onChange}
      />
    </FormScreen>
  );
}
