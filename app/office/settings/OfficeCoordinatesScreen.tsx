import { useNavigation } from '@react-navigation/native';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { CoordinatesPicker } from '@/components/profiles/CoordinatesPicker';
import { Button } from '@/components/ui/Button';
import { Screen } from '@/components/ui/Screen';
import { Text } from '@/components/ui/Text';
import { useSaveOffice } from '@/hooks/profiles';
import { useOffice } from '@/hooks/user';
import type { Coordinates } from '@/shared/rules/distance';

export function OfficeCoordinatesScreen(): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const office = useOffice();
  const saveOffice = useSaveOffice();
  const [coordinates, setCoordinates] = useState<Coordinates>();

  return (
    <Screen
      title={t('profiles.coordinates.title')}
      footer={
        <Button
          size="large"
          label={t('profiles.coordinates.confirm')}
          isLoading={saveOffice.isPending}
          isDisabled={!coordinates}
          onPress={() => saveOffice.run({ coordinates }, { onSuccess: () => navigation.goBack() })}
        />
      }
    >
      <Text isMuted>{t('profiles.coordinates.body')}</Text>
      <CoordinatesPicker
        office={office}
        initialCoordinates={office}
        value={coordinates}
        onChange={setCoordinates}
      />
    </Screen>
  );
}
