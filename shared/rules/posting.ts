import { addYear, getEndDate, type OffsetTransition } from './calendar';
import { HOUR_MS, MINUTE_MS, countMinutesBetween } from './time';

interface LocalSchedule {
  date: string;
  startTime: string;
  endTime: string;
  breakMinutes: number;
}

export const MAX_DATES_PER_POSTING = 40;
export const MIN_SHIFT_MINUTES = 60;
export const MAX_SHIFT_MINUTES = 14 * 60;
const MIN_LEAD_TIME_MS = HOUR_MS;

/** The first multiple of `stepMs` at which a shift that is posted at `now` may start. */
export function getEarliestStart(now: Date, stepMs = MINUTE_MS): Date {
  return new Date(Math.ceil((now.getTime() + MIN_LEAD_TIME_MS) / stepMs) * stepMs);
}

/** The last date that a posting may name: one year after `today`. */
export function getLatestPostingDate(today: string): string {
  return addYear(today);
}

/** The paid minutes that the server will compute for a shift, for a form's live total. */
export function estimatePaidMinutes(
  { date, startTime, endTime, breakMinutes }: LocalSchedule,
  offsetTransitions: OffsetTransition[],
): number {
  const start = `${date}T${startTime}`;
  const end = `${getEndDate(date, startTime, endTime)}T${endTime}`;
  const transition = offsetTransitions.find(
    ({ localDateTime }) => start < localDateTime && localDateTime <= end,
  );
  const elapsedMinutes =
    countMinutesBetween(`${start}Z`, `${end}Z`) - (transition?.offsetChangeMinutes ?? 0);
  return Math.max(0, elapsedMinutes - breakMinutes);
}
