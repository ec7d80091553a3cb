import { addDays, getMinuteOfDay, getMonthStart } from './calendar';
import { DAY_MS, HOUR_MS, MINUTE_MS } from './time';

export const MAX_DATES_PER_POSTING = 40;
export const MIN_SHIFT_MINUTES = 60;
export const MAX_SHIFT_MINUTES = 14 * 60;
const MIN_LEAD_TIME_MS = HOUR_MS;
const MINUTES_PER_DAY = DAY_MS / MINUTE_MS;

/** The first multiple of `stepMs` at which a shift that is posted at `now` may start. */
export function getEarliestStart(now: Date, stepMs = MINUTE_MS): Date {
  return new Date(Math.ceil((now.getTime() + MIN_LEAD_TIME_MS) / stepMs) * stepMs);
}

/** The last date that a posting may name: one year after `today`. */
export function getLatestPostingDate(today: string): string {
  return addDays(getMonthStart(today, 12), Number(today.slice(8)) - 1);
}

/** Paid minutes between two "HH:mm" times, on a day without a clock change. */
export function estimatePaidMinutes(
  startTime: string,
  endTime: string,
  breakMinutes: number,
): number {
  const minuteDifference = getMinuteOfDay(endTime) - getMinuteOfDay(startTime);
  return Math.max(0, ((minuteDifference + MINUTES_PER_DAY) % MINUTES_PER_DAY) - breakMinutes);
}
