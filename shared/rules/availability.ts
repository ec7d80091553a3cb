import { addDays, countDaysBetween } from './calendar';
import { countMinutesBetween, type Instant, type Interval } from './time';

export const SEARCH_RADIUS_METERS = 50_000;
export const MIN_BLOCK_MINUTES = 30;
/** A block spans less than 24 h of local time, and a clock change adds at most 1 h. */
export const MAX_BLOCK_HOURS = 25;
/** The count of a shift's available candidates stops here, which bounds its cost in a dense city. */
export const MAX_AVAILABLE_COUNT = 10;

const MAX_DAYS_AHEAD = 60;

/** The last date on which a block may start. */
export function getLastAvailabilityDate(today: string): string {
  return addDays(today, MAX_DAYS_AHEAD);
}

/** `firstDate` and each later date with its weekday, up to getLastAvailabilityDate. */
export function listWeeklyDates(firstDate: string, today: string): string[] {
  const weekCount = Math.floor(countDaysBetween(firstDate, getLastAvailabilityDate(today)) / 7) + 1;
  return Array.from({ length: weekCount }, (_, weekIndex) => addDays(firstDate, weekIndex * 7));
}

export function countIntervalMinutes({ startsAt, endsAt }: Interval<Instant>): number {
  return countMinutesBetween(startsAt, endsAt);
}

export function hasOverlap(first: Interval<Instant>, second: Interval<Instant>): boolean {
  return (
    new Date(first.startsAt) < new Date(second.endsAt) &&
    new Date(second.startsAt) < new Date(first.endsAt)
  );
}

/** The parts of `interval` that are outside all `exclusions`, in chronological order. */
export function subtractIntervals<Time extends Instant>(
  { startsAt, endsAt }: Interval<Time>,
  exclusions: Interval<Time>[],
): Interval<Time>[] {
  if (countMinutesBetween(startsAt, endsAt) <= 0) return [];
  const exclusion = exclusions.find((interval) => hasOverlap(interval, { startsAt, endsAt }));
  if (!exclusion) return [{ startsAt, endsAt }];
  return [
    ...subtractIntervals({ startsAt, endsAt: exclusion.startsAt }, exclusions),
    ...subtractIntervals({ startsAt: exclusion.endsAt, endsAt }, exclusions),
  ];
}
