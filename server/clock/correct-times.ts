import type { CandidateRow } from '@/drizzle/schema/profiles';
import type { TimeEntryRow } from '@/drizzle/schema/time-entries';
import { lockOwnBooking, type LockedBooking } from '@/server/bookings/lock-booking';
import type { Context } from '@/server/core/context';
import { ConflictError, ValidationError } from '@/server/core/errors';
import { lockCandidate } from '@/server/profiles/lock-profile';
import { serializeTimeEntry } from '@/server/timesheets/serialize-time-entry';
import {
  hasSameTimes,
  isSameMinute,
  resolveWorkedTimes,
  type WorkedTimes,
} from '@/server/timesheets/worked-times';
import type { TimeEntryFlag } from '@/shared/enums';
import { hasCorrectionPeriodStarted } from '@/shared/rules/corrections';
import { getCorrectionDeadline } from '@/shared/rules/deadlines';
import { countMinutesBetween } from '@/shared/rules/time';
import type { CorrectionInput } from '@/shared/schemas/clock';
import type { TimeEntry } from '@/shared/schemas/time-entries';
import { saveTimeEntry } from './save-time-entry';

function assertCorrectable({ shift, entry }: LockedBooking, now: Date): void {
  if (entry?.status === 'resolved') {
    throw new ConflictError('correction_after_resolution', `time entry (${entry.id}) is resolved`);
  }
  if (!hasCorrectionPeriodStarted(shift, entry, now)) {
    const message = `without a clock-out, endsAt (${shift.endsAt.toISOString()}) must have passed`;
    throw new ConflictError('correction_too_early', message);
  }
  const deadline = getCorrectionDeadline(shift.endsAt);
  if (now > deadline) {
    const message = `correctionDeadlineAt (${deadline.toISOString()}) has passed`;
    throw new ConflictError('correction_period_ended', message);
  }
}

function assertValidTimes({ clockInAt, clockOutAt, breakMinutes }: WorkedTimes, now: Date): void {
  const durationMinutes = countMinutesBetween(clockInAt, clockOutAt);
  if (clockOutAt > now) {
    const message = `clockOutAt (${clockOutAt.toISOString()}) must not be in the future`;
    throw new ValidationError({ endTime: { code: 'correction_in_future', message } });
  }
  if (breakMinutes >= durationMinutes) {
    const message = `breakMinutes (${breakMinutes}) must be less than durationMinutes (${durationMinutes})`;
    throw new ValidationError({ breakMinutes: { code: 'correction_without_work', message } });
  }
}

/** `auto` remains only while the clock-out is the automatic one. */
function getCorrectedFlags(entry: TimeEntryRow | undefined, times: WorkedTimes): TimeEntryFlag[] {
  if (!entry) return ['edited'];
  const isClockOutKept = isSameMinute(entry.clockOutAt, times.clockOutAt);
  return [...entry.flags.filter((flag) => flag !== 'auto' || isClockOutKept), 'edited'];
}

/** Corrects the booking's time entry, or creates it for hours that were never clocked. */
export function correctTimes(
  { db, clock }: Context,
  candidate: CandidateRow,
  bookingId: string,
  input: CorrectionInput,
): Promise<TimeEntry> {
  return db.transaction(async (tx) => {
    await lockCandidate(tx, candidate.userId);
    const locked = await lockOwnBooking(tx, candidate, bookingId);
    const { entry } = locked;
    const times = resolveWorkedTimes(input, locked.shift);
    if (entry && hasSameTimes(entry, times)) {
      const isRepeatedRequest = entry.editReason === input.reason;
      if (isRepeatedRequest) return serializeTimeEntry(entry, locked.shift);
      throw new ConflictError('correction_unchanged', 'the times and breakMinutes are unchanged');
    }

    const now = clock.now();
    assertCorrectable(locked, now);
    assertValidTimes(times, now);
    const changes = { ...times, flags: getCorrectedFlags(entry, times), editReason: input.reason };
    return serializeTimeEntry(await saveTimeEntry(tx, locked, changes, now), locked.shift);
  });
}
