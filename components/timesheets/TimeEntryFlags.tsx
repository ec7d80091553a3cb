import type { TFunction } from 'i18next';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner } from '@/components/ui/Banner';
import type { IconName } from '@/components/ui/Icon';
import { Column } from '@/components/ui/Stack';
import { useDistanceUnit } from '@/hooks/user';
import { useFormat } from '@/lib/i18n/use-format';
import type { TimeEntryFlag } from '@/shared/enums';
import { METERS_PER_UNIT } from '@/shared/rules/distance';
import type { OffSiteDistance, TimeEntry, Timesheet } from '@/shared/schemas/time-entries';

interface FlagsProps {
  /** A plain TimeEntry has no distances, so its off-site flag gets a general text. */
  entry: TimeEntry & Partial<Pick<Timesheet, 'offSiteClockIn' | 'offSiteClockOut'>>;
}

interface DistanceBannerProps {
  event: 'clockIn' | 'clockOut';
  distance: OffSiteDistance;
  reason: string | null;
}

const FLAG_ICONS: Record<TimeEntryFlag, IconName> = {
  off_site: 'map-pin',
  no_location: 'slash',
  auto: 'log-out',
  offline: 'wifi-off',
  edited: 'edit-2',
  clock_skew: 'watch',
};

function quoteReasons(t: TFunction, ...reasons: (string | null)[]): string {
  return reasons
    .filter(Boolean)
    .map((text) => t('timesheets.quote', { text }))
    .join(' ');
}

function DistanceBanner({ event, distance, reason }: DistanceBannerProps): ReactNode {
  const { t } = useTranslation();
  const { formatDistance } = useFormat();
  const unit = useDistanceUnit();

  function describeDistance(): string {
    if (distance.type === 'coordinates_unconfirmed') return '';
    if (distance.type === 'exact') return formatDistance(distance.meters, unit);
    return `${Math.floor(distance.meters / METERS_PER_UNIT[unit])}\u00a0${unit}`;
  }

  return (
    <Banner
      icon={FLAG_ICONS.off_site}
      title={t(`timesheets.flags.${event}.${distance.type}`, { distance: describeDistance() })}
      body={quoteReasons(t, reason)}
    />
  );
}

function OffSiteBanners({ entry }: FlagsProps): ReactNode {
  const { t } = useTranslation();
  const { offSiteClockIn, offSiteClockOut, reason, clockOutReason } = entry;
  if (!offSiteClockIn && !offSiteClockOut) {
    return (
      <Banner
        icon={FLAG_ICONS.off_site}
        title={t('timesheets.flags.offSite')}
        body={quoteReasons(t, reason, clockOutReason)}
      />
    );
  }
  return (
    <>
      {offSiteClockIn && (
        <DistanceBanner event="clockIn" distance={offSiteClockIn} reason={reason} />
      )}
      {offSiteClockOut && (
        <DistanceBanner event="clockOut" distance={offSiteClockOut} reason={clockOutReason} />
      )}
    </>
  );
}

function FlagBanner({ flag, entry }: FlagsProps & { flag: TimeEntryFlag }): ReactNode {
  const { t } = useTranslation();
  if (flag === 'off_site') return <OffSiteBanners entry={entry} />;
  if (flag === 'edited') {
    return (
      <Banner
        icon={FLAG_ICONS.edited}
        title={t(
          entry.original ? 'timesheets.flags.corrected' : 'timesheets.flags.enteredManually',
        )}
        body={quoteReasons(t, entry.editReason)}
      />
    );
  }
  return (
    <Banner
      icon={FLAG_ICONS[flag]}
      title={t(`timesheets.flags.${flag}.title`)}
      body={t(`timesheets.flags.${flag}.body`)}
    />
  );
}

/** Each of the entry's flags in plain words. */
export function TimeEntryFlags({ entry }: FlagsProps): ReactNode {
  if (entry.flags.length === 0) return null;
  return (
    <Column gap="sm">
      {entry.flags.map((flag) => (
        <FlagBanner key={flag} flag={flag} entry={entry} />
      ))}
    </Column>
  );
}
