import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { IconName } from '@/components/ui/Icon';
import { ListGroup, ListRow } from '@/components/ui/ListRow';
import { Section } from '@/components/ui/Section';
import { useDistanceUnit } from '@/hooks/user';
import { useServices } from '@/lib/device/services';
import { useFormat } from '@/lib/i18n/use-format';
import { sizes } from '@/lib/theme/tokens';
import type { CoordinatorTimesheet } from '@/shared/schemas/time-entries';

interface PositionRowProps {
  icon: IconName;
  label: string;
  lat: number | null;
  lng: number | null;
  distanceMeters: number | null;
  isOffSite: boolean;
}

const COORDINATE_DECIMALS = 5;

function PositionRow({
  icon,
  label,
  lat,
  lng,
  distanceMeters,
  isOffSite,
}: PositionRowProps): ReactNode {
  const { t } = useTranslation();
  const { Map } = useServices();
  const { formatDistance } = useFormat();
  const unit = useDistanceUnit();
  if (lat === null || lng === null || distanceMeters === null) {
    return <ListRow icon={icon} title={label} subtitle={t('clock.locations.unknown')} />;
  }

  const distanceText = isOffSite
    ? t('timesheets.positions.distance', { distance: formatDistance(distanceMeters, unit) })
    : t('clock.locations.onSite');
  const coordinatesText = `${lat.toFixed(COORDINATE_DECIMALS)}, ${lng.toFixed(COORDINATE_DECIMALS)}`;
  return (
    <>
      <ListRow
        icon={icon}
        tone={isOffSite ? 'warning' : 'success'}
        title={label}
        subtitle={`${distanceText} · ${coordinatesText}`}
      />
      {Map && isOffSite && (
        <View style={{ height: sizes.map }}>
          <Map coordinates={{ lat, lng }} accessibilityLabel={t('common.mapOf', { name: label })} />
        </View>
      )}
    </>
  );
}

export function ClockPositionsSection({
  timesheet,
}: {
  timesheet: CoordinatorTimesheet;
}): ReactNode {
  const { t } = useTranslation();
  return (
    <Section title={t('timesheets.positions.title')}>
      <ListGroup>
        <PositionRow
          icon="log-in"
          label={t('timesheets.positions.clockIn')}
          lat={timesheet.inLat}
          lng={timesheet.inLng}
          distanceMeters={timesheet.inDistanceMeters}
          isOffSite={timesheet.offSiteClockIn !== null}
        />
        <PositionRow
          icon="log-out"
          label={t('timesheets.positions.clockOut')}
          lat={timesheet.outLat}
          lng={timesheet.outLng}
          distanceMeters={timesheet.outDistanceMeters}
          isOffSite={timesheet.offSiteClockOut !== null}
        />
      </ListGroup>
    </Section>
  );
}
