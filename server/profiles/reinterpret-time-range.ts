import { resolveTimeRange, serializeTimeRange, type TimeRange } from '@/server/core/time-zone';
import { getLocalDate, getLocalTime } from '@/shared/rules/calendar';

/** The instants in `newTimezone` with the local date and times that `range` has in `oldTimezone`. */
export function reinterpretTimeRange(
  range: TimeRange,
  oldTimezone: string,
  newTimezone: string,
): TimeRange {
  const { startsAt, endsAt } = serializeTimeRange(range, oldTimezone);
  return resolveTimeRange(
    {
      date: getLocalDate(startsAt),
      startTime: getLocalTime(startsAt),
      endTime: getLocalTime(endsAt),
    },
    newTimezone,
  );
}
