import type { ShiftTermsValues } from '@/shared/schemas/postings';
import type { Shift } from '@/shared/schemas/shifts';
import { applyOffsetOf, getLocalDate, getLocalTime } from './calendar';
import { MAX_SHIFT_MINUTES, MIN_SHIFT_MINUTES, getEarliestStart } from './posting';
import { MINUTE_MS, addMilliseconds, calculateWorkedMinutes, type Interval } from './time';

export type PostingPrefill = Partial<ShiftTermsValues> & { date?: string };

const FIRST_POSTING_TERMS: ShiftTermsValues = {
  profession: 'hygienist',
  startTime: '09:00',
  endTime: '17:00',
  breakMinutes: 30,
  hourlyRate: '',
  notes: '',
};

const SUGGESTED_START_STEP_MS = 15 * MINUTE_MS;
/** The suggested start stays valid for at least this long, while the user reads the form. */
const SUGGESTED_START_MARGIN_MS = 5 * MINUTE_MS;

/** A shift's terms as form values, without its date. */
export function getShiftTermsValues(shift: Shift): Required<ShiftTermsValues> {
  return {
    profession: shift.profession,
    startTime: getLocalTime(shift.startsAt),
    endTime: getLocalTime(shift.endsAt),
    breakMinutes: shift.breakMinutes,
    hourlyRate: shift.hourlyRate,
    notes: shift.notes,
  };
}

/** `prefill` over the last posting's terms. The last rate applies only to the same profession. */
export function getInitialPostingValues(
  lastPostedShift: Shift | null,
  { date, ...prefilledTerms }: PostingPrefill,
): ShiftTermsValues & { dates: string[] } {
  const lastTerms = lastPostedShift ? getShiftTermsValues(lastPostedShift) : FIRST_POSTING_TERMS;
  const { profession = lastTerms.profession } = prefilledTerms;
  return {
    ...lastTerms,
    hourlyRate: profession === lastTerms.profession ? lastTerms.hourlyRate : '',
    ...prefilledTerms,
    dates: date ? [date] : [],
  };
}

/** The date and times of the part of `interval` that can be posted. Empty if too little remains. */
export function getPostableTimes(interval: Interval, now: Date, breakMinutes = 0): PostingPrefill {
  const earliestStart = getEarliestStart(
    addMilliseconds(now, SUGGESTED_START_MARGIN_MS),
    SUGGESTED_START_STEP_MS,
  );
  const isStartTooSoon = new Date(interval.startsAt) < earliestStart;
  const remainingMinutes = calculateWorkedMinutes(earliestStart, interval.endsAt, breakMinutes);
  if (isStartTooSoon && remainingMinutes < MIN_SHIFT_MINUTES) return {};

  const startsAt = isStartTooSoon
    ? applyOffsetOf(interval.startsAt, earliestStart)
    : interval.startsAt;
  const latestEnd = addMilliseconds(startsAt, MAX_SHIFT_MINUTES * MINUTE_MS);
  const isTooLong = new Date(interval.endsAt) > latestEnd;
  const endsAt = isTooLong ? applyOffsetOf(interval.endsAt, latestEnd) : interval.endsAt;
  return {
    date: getLocalDate(startsAt),
    startTime: getLocalTime(startsAt),
    endTime: getLocalTime(endsAt),
  };
}

/** The part of a cancelled shift that can still be posted, or only its terms if too little remains. */
export function getRepostPrefill(shift: Shift, now: Date): PostingPrefill {
  return { ...getShiftTermsValues(shift), ...getPostableTimes(shift, now, shift.breakMinutes) };
}
