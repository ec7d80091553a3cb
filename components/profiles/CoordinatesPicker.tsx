import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { ListRow } from '@/components/ui/ListRow';
import type { LocationResult } from '@/lib/device/location';
import { useServices } from '@/lib/device/services';
import { sizes } from '@/lib/theme/tokens';
import type { Coordinates } from '@/shared/rules/distance';
import type { OfficeAddressValues } from '@/shared/schemas/profiles';

interface CoordinatesPickerProps {
  office: OfficeAddressValues;
  initialCoordinates: Coordinates;
  /** Undefined until the user picks coordinates. */
  value: Coordinates | undefined;
  onChange: (coordinates: Coordinates) => void;
}

/** Picks an office's coordinates on the map, or from the phone's position. */
export function CoordinatesPicker({
  office,
  initialCoordinates,
  value,
  onChange,
}: CoordinatesPickerProps): ReactNode {
  const { t } = useTranslation();
  const services = useServices();
  const { Map } = services;
  const [locationStatus, setLocationStatus] = useState<LocationResult['status'] | 'pending'>();
  const instruction = t(Map ? 'profiles.coordinates.moveHint' : 'profiles.coordinates.noMapHint');

  async function pickCurrentLocation(): Promise<void> {
    setLocationStatus('pending');
    const result = await services.location.getCurrentLocation();
    setLocationStatus(result.status);
    if (result.status === 'found') onChange(result.coordinates);
  }

  return (
    <>
      <Button
        size="large"
        variant="secondary"
        icon="crosshair"
        label={t('profiles.coordinates.useLocation')}
        isLoading={locationStatus === 'pending'}
        onPress={pickCurrentLocation}
      />
      {locationStatus === 'denied' && (
        <Banner
          icon="slash"
          body={t('profiles.coordinates.denied')}
          onPress={() => services.openSystemSettings()}
        />
      )}
      {locationStatus === 'unavailable' && (
        <Banner icon="alert-triangle" body={t('profiles.coordinates.unavailable')} />
      )}
      <Card padding="none" gap="none">
        <ListRow
          icon={value ? 'check' : 'map-pin'}
          tone={value ? 'success' : 'info'}
          title={`${office.address}, ${office.city}`}
          subtitle={value ? t('profiles.coordinates.picked') : instruction}
        />
        {Map && (
          <View style={styles.map}>
            <Map
              coordinates={value ?? initialCoordinates}
              accessibilityLabel={t('profiles.coordinates.mapLabel')}
              onCoordinatesChange={onChange}
            />
          </View>
        )}
      </Card>
    </>
  );
}

const styles = StyleSheet.create({ map: { height: 2 * sizes.map } });
