// Positions on a day's timeline, in minutes of local time from the start of that day.
import { subtractIntervals } from './availability';
import { countDaysBetween, getLocalDate, getLocalTime, getMinuteOfDay } from './calendar';
import type { Interval } from './time';

export interface DaySpan {
  startMinute: number;
  endMinute: number;
}

const MINUTES_PER_DAY = 24 * 60;
const DEFAULT_SPAN: DaySpan = { startMinute: 8 * 60, endMinute: 18 * 60 };
export const TIMELINE_STEP_MINUTES = 120;

function getClampedMinute(timestamp: string, date: string): number {
  const dayOffset = countDaysBetween(date, getLocalDate(timestamp));
  const minute = dayOffset * MINUTES_PER_DAY + getMinuteOfDay(getLocalTime(timestamp));
  return Math.min(MINUTES_PER_DAY, Math.max(0, minute));
}

/** The part of the interval that lies on `date`. It has length 0 for an interval on other dates. */
export function getDaySpan({ startsAt, endsAt }: Interval, date: string): DaySpan {
  return {
    startMinute: getClampedMinute(startsAt, date),
    endMinute: getClampedMinute(endsAt, date),
  };
}

export function countMinutesOnDate(interval: Interval, date: string): number {
  const { startMinute, endMinute } = getDaySpan(interval, date);
  return endMinute - startMinute;
}

export function filterByDate<Item extends Interval>(items: Item[], date: string): Item[] {
  return items.filter((item) => countMinutesOnDate(item, date) > 0);
}

/** The minutes of `date` that are inside a block and outside every booking. */
export function countAvailableMinutes(
  blocks: Interval[],
  bookings: Interval[],
  date: string,
): number {
  return blocks
    .flatMap((block) => subtractIntervals(block, bookings))
    .reduce((total, interval) => total + countMinutesOnDate(interval, date), 0);
}

/** 08:00 to 18:00, extended in whole steps until it contains `intervals`, which lie on `date`. */
export function getTimelineSpan(intervals: Interval[], date: string): DaySpan {
  const spans = [DEFAULT_SPAN, ...intervals.map((interval) => getDaySpan(interval, date))];
  const firstMinute = Math.min(...spans.map(({ startMinute }) => startMinute));
  const lastMinute = Math.max(...spans.map(({ endMinute }) => endMinute));
  return {
    startMinute: Math.floor(firstMinute / TIMELINE_STEP_MINUTES) * TIMELINE_STEP_MINUTES,
    endMinute: Math.ceil(lastMinute / TIMELINE_STEP_MINUTES) * TIMELINE_STEP_MINUTES,
  };
}
