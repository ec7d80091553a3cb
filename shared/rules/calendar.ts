// Arithmetic on local dates ("2027-01-15") and times ("08:00"). Nothing here uses time zone data.
import { DAY_MS, MINUTE_MS, addMilliseconds, type Instant } from './time';

/** A change of a zone's UTC offset. */
export interface OffsetTransition {
  /** "2027-03-14T02:00", in the offset that ends. */
  localDateTime: string;
  /** 60 when daylight saving time starts, and -60 when it ends. */
  offsetChangeMinutes: number;
}

export function addDays(date: string, dayCount: number): string {
  return getLocalDate(addMilliseconds(date, dayCount * DAY_MS).toISOString());
}

/** The first day of the month that is `monthOffset` months from the month of `date`. */
export function getMonthStart(date: string, monthOffset = 0): string {
  const monthStart = new Date(date);
  monthStart.setUTCMonth(monthStart.getUTCMonth() + monthOffset, 1);
  return getLocalDate(monthStart.toISOString());
}

export function countDaysBetween(startDate: string, endDate: string): number {
  return (Date.parse(endDate) - Date.parse(startDate)) / DAY_MS;
}

/** The same day of the next year. Feb 29 gives Mar 1. */
export function addYear(date: string): string {
  return addDays(getMonthStart(date, 12), countDaysBetween(getMonthStart(date), date));
}

/** 1 for Monday to 7 for Sunday. */
export function getIsoWeekday(date: string): number {
  return new Date(date).getUTCDay() || 7;
}

/** The Monday of the week that contains `date`. */
export function getWeekStart(date: string): string {
  return addDays(date, 1 - getIsoWeekday(date));
}

export function listDates(startDate: string, dayCount: number): string[] {
  return Array.from({ length: dayCount }, (_, index) => addDays(startDate, index));
}

/** The date part of `timestamp`, in the timestamp's own offset. */
export function getLocalDate(timestamp: string): string {
  return timestamp.slice(0, 10);
}

/** The "HH:mm" part of `timestamp`, in the timestamp's own offset. */
export function getLocalTime(timestamp: string): string {
  return timestamp.slice(11, 16);
}

export function getMinuteOfDay(time: string): number {
  return Number(time.slice(0, 2)) * 60 + Number(time.slice(3, 5));
}

/** The date on which a time range ends: an `endTime` before `startTime` means the next day. */
export function getEndDate(date: string, startTime: string, endTime: string): string {
  return endTime < startTime ? addDays(date, 1) : date;
}

/** "2027-01-15T08:00:00-07:00" for an `offsetMinutes` of -420. */
export function formatWithOffset(instant: Instant, offsetMinutes: number): string {
  const localTime = addMilliseconds(instant, offsetMinutes * MINUTE_MS).toISOString();
  const hours = String(Math.floor(Math.abs(offsetMinutes) / 60)).padStart(2, '0');
  const minutes = String(Math.abs(offsetMinutes) % 60).padStart(2, '0');
  return `${localTime.slice(0, 19)}${offsetMinutes < 0 ? '-' : '+'}${hours}:${minutes}`;
}

/** Writes `instant` with the offset of `referenceTimestamp`, which ends in "±HH:mm". */
export function applyOffsetOf(referenceTimestamp: string, instant: Instant): string {
  const offset = referenceTimestamp.slice(-6);
  const offsetMinutes = getMinuteOfDay(offset.slice(1)) * (offset.startsWith('-') ? -1 : 1);
  return formatWithOffset(instant, offsetMinutes);
}
