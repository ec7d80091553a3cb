/** A point in time: a Date, or an ISO 8601 timestamp with an offset. */
export type Instant = Date | string;

/** `endsAt` is exclusive. */
export interface Interval<Time extends Instant = string> {
  startsAt: Time;
  endsAt: Time;
}

export const MINUTE_MS = 60_000;
export const HOUR_MS = 60 * MINUTE_MS;
export const DAY_MS = 24 * HOUR_MS;

export function addMilliseconds(instant: Instant, durationMs: number): Date {
  return new Date(new Date(instant).getTime() + durationMs);
}

/** Elapsed minutes, with both instants truncated to the minute first, as they are displayed. */
export function countMinutesBetween(start: Instant, end: Instant): number {
  const startMinute = Math.floor(new Date(start).getTime() / MINUTE_MS);
  const endMinute = Math.floor(new Date(end).getTime() / MINUTE_MS);
  return endMinute - startMinute;
}

/** Elapsed minutes less the unpaid break, with a floor of 0. */
export function calculateWorkedMinutes(start: Instant, end: Instant, breakMinutes: number): number {
  return Math.max(0, countMinutesBetween(start, end) - breakMinutes);
}
