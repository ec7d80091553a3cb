import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { CoordinatesPicker } from '@/components/profiles/CoordinatesPicker';
import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { Screen } from '@/components/ui/Screen';
import { Text } from '@/components/ui/Text';
import { useApiForm, useDiscardGuard } from '@/hooks/api-form';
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
  useDiscardGuard(form);
  const { field, fieldState } = useController({ control: form.control, name: 'coordinates' });

  return (
    <Screen
      title={t('profiles.coordinates.title')}
      footer={
        <Button
          size="large"
          label={t('profiles.coordinates.confirm')}
          isLoading={form.isPending}
          isDisabled={!field.value}
          onPress={form.submit}
        />
      }
    >
      <Text isMuted>{t('profiles.coordinates.body')}</Text>
      {fieldState.error && (
        <Banner icon="alert-circle" tone="error" body={fieldState.error.message} />
      )}
      <CoordinatesPicker
        office={office}
        initialCoordinates={office}
        value={field.value}
        onChange={field.onChange}
      />
    </Screen>
  );
}
