import type { ShiftRow } from '@/drizzle/schema/shifts';
import { ValidationError } from '@/server/core/errors';
import { formatTimestamp, getDateInZone, resolveTimeRange } from '@/server/core/time-zone';
import { getIsoWeekday } from '@/shared/rules/calendar';
import {
  MAX_SHIFT_MINUTES,
  MIN_SHIFT_MINUTES,
  getEarliestStart,
  getLatestPostingDate,
} from '@/shared/rules/posting';
import { countMinutesBetween } from '@/shared/rules/time';
import type { ShiftTermsInput } from '@/shared/schemas/postings';

export type ShiftTerms = Pick<
  ShiftRow,
  | 'profession'
  | 'startsAt'
  | 'endsAt'
  | 'timezone'
  | 'weekday'
  | 'breakMinutes'
  | 'hourlyRateCents'
  | 'notes'
>;

function assertValidDuration(durationMinutes: number, breakMinutes: number): void {
  if (durationMinutes < MIN_SHIFT_MINUTES || durationMinutes > MAX_SHIFT_MINUTES) {
    throw new ValidationError({
      endTime: {
        code: 'shift_length_out_of_range',
        message: `durationMinutes (${durationMinutes}) must be from ${MIN_SHIFT_MINUTES} to ${MAX_SHIFT_MINUTES}`,
        params: { minimum: MIN_SHIFT_MINUTES / 60, maximum: MAX_SHIFT_MINUTES / 60 },
      },
    });
  }
  if (breakMinutes >= durationMinutes) {
    throw new ValidationError({
      breakMinutes: {
        code: 'shift_break_too_long',
        message: `breakMinutes (${breakMinutes}) must be less than durationMinutes (${durationMinutes})`,
      },
    });
  }
}

/** The columns of a shift on the local `date`. Throws a ValidationError for an invalid duration. */
export function resolveShiftTerms(
  { profession, startTime, endTime, breakMinutes, hourlyRate, notes }: ShiftTermsInput,
  date: string,
  timezone: string,
): ShiftTerms {
  const { startsAt, endsAt } = resolveTimeRange({ date, startTime, endTime }, timezone);
  assertValidDuration(countMinutesBetween(startsAt, endsAt), breakMinutes);
  return {
    profession,
    startsAt,
    endsAt,
    timezone,
    weekday: getIsoWeekday(date),
    breakMinutes,
    hourlyRateCents: hourlyRate,
    notes,
  };
}

/** Throws a ValidationError unless `startsAt` is from one hour to one year after `now`. */
export function assertStartInRange(
  startsAt: Date,
  now: Date,
  timezone: string,
  dateField: 'date' | 'dates',
): void {
  if (startsAt < getEarliestStart(now)) {
    const earliestStart = formatTimestamp(getEarliestStart(now), timezone);
    throw new ValidationError({
      startTime: {
        code: 'shift_start_too_soon',
        message: `startsAt (${formatTimestamp(startsAt, timezone)}) must be ${earliestStart} or later`,
        params: { earliestStart },
      },
    });
  }

  const date = getDateInZone(startsAt, timezone);
  const latestDate = getLatestPostingDate(getDateInZone(now, timezone));
  if (date > latestDate) {
    throw new ValidationError({
      [dateField]: {
        code: 'shift_date_too_far',
        message: `date (${date}) must be ${latestDate} or earlier`,
        params: { latestDate },
      },
    });
  }
}
