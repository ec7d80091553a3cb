import type { TimeEntryFlag } from '@/shared/enums';
import { getClockInCloseTime, getClockInOpenTime } from './deadlines';
import {
  MINUTE_MS,
  addMilliseconds,
  countMinutesBetween,
  type Instant,
  type Interval,
} from './time';

const MAX_ON_SITE_DISTANCE_METERS = 300;
const MAX_CLOCK_SKEW_MS = 5 * MINUTE_MS;
const MAX_SEND_DELAY_MS = 5 * MINUTE_MS;
const MAX_USUAL_REMAINING_MINUTES = 60;
const MIN_USUAL_ELAPSED_MINUTES = 5;

export function getClockInWindowState(
  { startsAt, endsAt }: Interval<Instant>,
  time: Date,
): 'not_open' | 'open' | 'closed' {
  if (time < getClockInOpenTime(startsAt)) return 'not_open';
  return time <= getClockInCloseTime(endsAt) ? 'open' : 'closed';
}

/** A clock-out that may be a mistake: long before the shift's end, or a double tap on Clock in. */
export function isEarlyClockOut(clockInAt: Instant, endsAt: Instant, time: Instant): boolean {
  return (
    countMinutesBetween(time, endsAt) > MAX_USUAL_REMAINING_MINUTES ||
    countMinutesBetween(clockInAt, time) < MIN_USUAL_ELAPSED_MINUTES
  );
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
