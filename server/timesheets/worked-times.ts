import type { ShiftRow } from '@/drizzle/schema/shifts';
import type { TimeEntryRow } from '@/drizzle/schema/time-entries';
import { ValidationError } from '@/server/core/errors';
import { resolveTimeRange, serializeTimeRange } from '@/server/core/time-zone';
import { calculatePayCents } from '@/shared/rules/money';
import { calculateWorkedMinutes, countMinutesBetween } from '@/shared/rules/time';
import { getClockInDate } from '@/shared/rules/worked-times';
import type { WorkedTimesInput } from '@/shared/schemas/worked-times';

export interface WorkedTimes {
  clockInAt: Date;
  clockOutAt: Date;
  breakMinutes: number;
}

/** Above any duration that clock events can record. It catches a clock-out of 05:00 for 17:00. */
const MAX_DURATION_HOURS = 19;

/** Converts typed local times to instants in the shift's zone. */
export function resolveWorkedTimes(
  { startTime, endTime, breakMinutes }: WorkedTimesInput,
  shift: ShiftRow,
): WorkedTimes {
  const { timezone } = shift;
  const date = getClockInDate(serializeTimeRange(shift, timezone), startTime);
  const { startsAt, endsAt } = resolveTimeRange({ date, startTime, endTime }, timezone);

  const durationMinutes = countMinutesBetween(startsAt, endsAt);
  if (durationMinutes > MAX_DURATION_HOURS * 60) {
    const message = `durationMinutes (${durationMinutes}) must be at most ${MAX_DURATION_HOURS * 60}`;
    const params = { hours: MAX_DURATION_HOURS };
    throw new ValidationError({ endTime: { code: 'correction_too_long', message, params } });
  }
  return { clockInAt: startsAt, clockOutAt: endsAt, breakMinutes };
}

/** Typed times have no seconds, so they are compared with recorded ones by the minute. */
export function isSameMinute(recordedAt: Date | null, typedAt: Date): boolean {
  return recordedAt !== null && countMinutesBetween(recordedAt, typedAt) === 0;
}

export function hasSameTimes(entry: TimeEntryRow, times: WorkedTimes): boolean {
  return (
    isSameMinute(entry.clockInAt, times.clockInAt) &&
    isSameMinute(entry.clockOutAt, times.clockOutAt) &&
    entry.breakMinutes === times.breakMinutes
  );
}

/** The columns of a time entry that derive from its times. */
export function calculateEntryTotals(
  { clockInAt, clockOutAt, breakMinutes }: WorkedTimes,
  hourlyRateCents: number,
): { workedMinutes: number; payCents: number } {
  const workedMinutes = calculateWorkedMinutes(clockInAt, clockOutAt, breakMinutes);
  return { workedMinutes, payCents: calculatePayCents(workedMinutes, hourlyRateCents) };
}

/** The columns that keep the entry's current times as those before its first change. */
export function copyOriginalTimes(entry: TimeEntryRow): Partial<TimeEntryRow> {
  return {
    originalClockInAt: entry.clockInAt,
    originalClockOutAt: entry.clockOutAt,
    originalBreakMinutes: entry.breakMinutes,
  };
}
