import type { TimeEntryFlag } from '@/shared/enums';
import { getClockInCloseTime, getClockInOpenTime } from './deadlines';
import { MINUTE_MS, addMilliseconds, type Instant } from './time';

const MAX_ON_SITE_DISTANCE_METERS = 300;
const MAX_CLOCK_SKEW_MS = 5 * MINUTE_MS;
const MAX_SEND_DELAY_MS = 5 * MINUTE_MS;

export function getClockInWindowState(
  { startsAt, endsAt }: { startsAt: Instant; endsAt: Instant },
  time: Date,
): 'not_open' | 'open' | 'closed' {
  if (time < getClockInOpenTime(startsAt)) return 'not_open';
  return time <= getClockInCloseTime(endsAt) ? 'open' : 'closed';
}

/** `distanceMeters` is from the office, and undefined for an event without a position. */
export function getLocationFlags(distanceMeters: number | undefined): TimeEntryFlag[] {
  if (distanceMeters === undefined) return ['no_location'];
  return distanceMeters > MAX_ON_SITE_DISTANCE_METERS ? ['off_site'] : [];
}

/** Converts the phone's time of a tap to the server's clock. */
export function resolveEventTime(
  { occurredAt, sentAt }: { occurredAt: Date; sentAt: Date },
  receivedAt: Date,
): { occurredAt: Date; flags: TimeEntryFlag[] } {
  const isDelayed = sentAt.getTime() - occurredAt.getTime() > MAX_SEND_DELAY_MS;
  const flags: TimeEntryFlag[] = isDelayed ? ['offline'] : [];
  const skewMs = receivedAt.getTime() - sentAt.getTime();
  if (Math.abs(skewMs) <= MAX_CLOCK_SKEW_MS) return { occurredAt, flags };
  return { occurredAt: addMilliseconds(occurredAt, skewMs), flags: [...flags, 'clock_skew'] };
}
