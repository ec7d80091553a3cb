import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform, View } from 'react-native';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { ListRow } from '@/components/ui/ListRow';
import { useOpenUrl } from '@/hooks/links';
import { useDistanceUnit } from '@/hooks/user';
import { useServices } from '@/lib/device/services';
import { useFormat } from '@/lib/i18n/use-format';
import { sizes } from '@/lib/theme/tokens';
import { formatAddress } from '@/shared/rules/address';
import type { Office } from '@/shared/schemas/profiles';

/** Uses the street address, because unconfirmed coordinates are only a postal centroid. */
function createDirectionsUrl(office: Office): string {
  const destination = encodeURIComponent(formatAddress(office));
  return Platform.OS === 'ios'
    ? `https://maps.apple.com/?daddr=${destination}`
    : `https://www.google.com/maps/dir/?api=1&destination=${destination}`;
}

/** An office's map, address and Directions, as a candidate sees them. */
export function OfficeLocationCard({
  office,
  distanceMeters,
}: {
  office: Office;
  distanceMeters: number;
}): ReactNode {
  const { t } = useTranslation();
  const { Map } = useServices();
  const { formatDistance } = useFormat();
  const openUrl = useOpenUrl();
  const distance = formatDistance(distanceMeters, useDistanceUnit());
  if (office.isDeleted) return null;

  return (
    <Card padding="none" gap="none">
      {Map && (
        <View style={{ height: sizes.map }}>
          <Map coordinates={office} accessibilityLabel={t('common.mapOf', { name: office.name })} />
        </View>
      )}
      <ListRow
        title={office.address}
        subtitle={`${office.city}, ${office.region} · ${t('common.distanceFromHome', { distance })}`}
        trailing={
          <Button
            variant="text"
            icon="navigation"
            label={t('common.directions')}
            onPress={() => openUrl(createDirectionsUrl(office))}
          />
        }
      />
    </Card>
  );
}
