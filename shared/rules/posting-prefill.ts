import type { ShiftTermsValues } from '@/shared/schemas/postings';
import type { Shift } from '@/shared/schemas/shifts';
import { applyOffsetOf, getLocalDate, getLocalTime } from './calendar';
import { MIN_SHIFT_MINUTES, getEarliestStart } from './posting';
import { MINUTE_MS, addMilliseconds, calculateWorkedMinutes } from './time';

export type PostingPrefill = Partial<ShiftTermsValues> & { date?: string };

const FIRST_POSTING_TERMS: ShiftTermsValues = {
  profession: 'hygienist',
  startTime: '09:00',
  endTime: '17:00',
  breakMinutes: 30,
  hourlyRate: '',
  notes: '',
};

const REPOST_START_STEP_MS = 15 * MINUTE_MS;
/** The suggested start stays valid for at least this long, while the user reads the form. */
const REPOST_MARGIN_MS = 5 * MINUTE_MS;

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

/** The part of a cancelled shift that can still be posted, or only its terms if too little remains. */
export function getRepostPrefill(shift: Shift, now: Date): PostingPrefill {
  const terms = getShiftTermsValues(shift);
  const earliestStart = getEarliestStart(
    addMilliseconds(now, REPOST_MARGIN_MS),
    REPOST_START_STEP_MS,
  );
  if (new Date(shift.startsAt) >= earliestStart) {
    return { ...terms, date: getLocalDate(shift.startsAt) };
  }
  if (calculateWorkedMinutes(earliestStart, shift.endsAt, shift.breakMinutes) < MIN_SHIFT_MINUTES) {
    return terms;
  }
  const startsAt = applyOffsetOf(shift.startsAt, earliestStart);
  return { ...terms, date: getLocalDate(startsAt), startTime: getLocalTime(startsAt) };
}
