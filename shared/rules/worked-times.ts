import {
  addDays,
  applyOffsetOf,
  getEndDate,
  getLocalDate,
  getLocalTime,
  getMinuteOfDay,
} from './calendar';
import { DAY_MS, MINUTE_MS, calculateWorkedMinutes, type Interval } from './time';

interface RecordedTimes {
  clockInAt: string;
  clockOutAt: string;
  breakMinutes: number;
}

/**
 * Converts timestamps to a form's local times. An automatic clock-out can precede the clock-in,
 * which a form would read as the next day, so the clock-in replaces it.
 */
export function getWorkedTimesValues({
  clockInAt,
  clockOutAt,
  breakMinutes,
}: RecordedTimes): Record<'startTime' | 'endTime' | 'breakMinutes', string> {
  const isReversed = new Date(clockOutAt) < new Date(clockInAt);
  return {
    startTime: getLocalTime(clockInAt),
    endTime: getLocalTime(isReversed ? clockInAt : clockOutAt),
    breakMinutes: String(breakMinutes),
  };
}

/**
 * The local date of a typed clock-in time: the one nearest to the middle of the shift.
 * For a 22:00 to 06:00 shift, "00:15" is on the second day.
 */
export function getClockInDate(shift: Interval, startTime: string): string {
  const midpointMs = (Date.parse(shift.startsAt) + Date.parse(shift.endsAt)) / 2;
  const midpoint = applyOffsetOf(shift.startsAt, new Date(midpointMs));
  const minuteDifference = getMinuteOfDay(getLocalTime(midpoint)) - getMinuteOfDay(startTime);
  return addDays(getLocalDate(midpoint), Math.round((minuteDifference * MINUTE_MS) / DAY_MS));
}

/**
 * The worked minutes that typed local times give, for a form's preview.
 * Null when the clocks change during the shift: only the server has the zone's rules.
 */
export function previewWorkedMinutes(
  shift: Interval,
  {
    startTime,
    endTime,
    breakMinutes,
  }: { startTime: string; endTime: string; breakMinutes: number },
): number | null {
  const hasOneOffset = applyOffsetOf(shift.startsAt, shift.endsAt) === shift.endsAt;
  if (!hasOneOffset) return null;

  const date = getClockInDate(shift, startTime);
  const endDate = getEndDate(date, startTime, endTime);
  return calculateWorkedMinutes(`${date}T${startTime}Z`, `${endDate}T${endTime}Z`, breakMinutes);
}
