// The only module that converts between instants and local times. It uses moment-timezone's
// bundled rules: those in Node, PostgreSQL and phones are outdated for western Canada.
import moment from 'moment-timezone';
import {
  addDays,
  formatWithOffset,
  getEndDate,
  getLocalDate,
  type OffsetTransition,
} from '@/shared/rules/calendar';
import type { Interval } from '@/shared/rules/time';
import { ValidationError } from './errors';

interface LocalTimeRange {
  date: string;
  startTime: string;
  endTime: string;
}

export type TimeRange = Interval<Date>;

function getZone(timezone: string): moment.MomentZone {
  const zone = moment.tz.zone(timezone);
  if (!zone) throw new Error(`timezone (${timezone}) is not in the time zone data`);
  return zone;
}

/** "2027-01-15T08:00:00-07:00" */
export function formatTimestamp(instant: Date, timezone: string): string {
  // A page of shifts has over 100 timestamps, and a moment object for each is several times slower.
  return formatWithOffset(instant, -getZone(timezone).utcOffset(instant.getTime()));
}

export function serializeTimeRange({ startsAt, endsAt }: TimeRange, timezone: string): Interval {
  return {
    startsAt: formatTimestamp(startsAt, timezone),
    endsAt: formatTimestamp(endsAt, timezone),
  };
}

export function getDateInZone(instant: Date, timezone: string): string {
  return getLocalDate(formatTimestamp(instant, timezone));
}

/**
 * A local time that occurs twice resolves to its first occurrence.
 * One that does not exist throws a ValidationError on `field`.
 */
export function resolveLocalTime(
  date: string,
  time: string,
  timezone: string,
  field: string,
): Date {
  const localTime = moment.tz(`${date}T${time}`, timezone);
  if (localTime.format('HH:mm') !== time) {
    throw new ValidationError({
      [field]: {
        code: 'nonexistent_time',
        message: `${field} (${time}) does not exist on ${date} in ${timezone}`,
        params: { date, time },
      },
    });
  }
  return localTime.toDate();
}

export function resolveTimeRange(
  { date, startTime, endTime }: LocalTimeRange,
  timezone: string,
): TimeRange {
  return {
    startsAt: resolveLocalTime(date, startTime, timezone, 'startTime'),
    endsAt: resolveLocalTime(getEndDate(date, startTime, endTime), endTime, timezone, 'endTime'),
  };
}

/** From the start of `startDate` to the end of `endDate`. `endsAt` is exclusive. */
export function resolveDateRange(startDate: string, endDate: string, timezone: string): TimeRange {
  return {
    startsAt: moment.tz(startDate, timezone).toDate(),
    endsAt: moment.tz(addDays(endDate, 1), timezone).toDate(),
  };
}

export function listOffsetTransitions(
  { startsAt, endsAt }: TimeRange,
  timezone: string,
): OffsetTransition[] {
  const zone = getZone(timezone);
  return zone.untils
    .filter((timeMs) => timeMs >= startsAt.getTime() && timeMs < endsAt.getTime())
    .map((timeMs) => {
      const previousOffset = -zone.utcOffset(timeMs - 1);
      const nextOffset = -zone.utcOffset(timeMs);
      return {
        localDateTime: formatWithOffset(new Date(timeMs), previousOffset).slice(0, 16),
        offsetChangeMinutes: nextOffset - previousOffset,
      };
    });
}
