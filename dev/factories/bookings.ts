import { bookings, type BookingRow } from '@/drizzle/schema/bookings';
import type { CandidateRow, OfficeRow } from '@/drizzle/schema/profiles';
import type { ShiftRow } from '@/drizzle/schema/shifts';
import { timeEntries, type TimeEntryRow } from '@/drizzle/schema/time-entries';
import { pickTerms } from '@/server/bookings/booked-terms';
import type { Context } from '@/server/core/context';
import { getSingleRow } from '@/server/core/database';
import { calculateEntryTotals } from '@/server/timesheets/worked-times';
import { insertShift, type ShiftValues } from './shifts';

interface BookedShift {
  shift: ShiftRow;
  booking: BookingRow;
}

/** Inserts a filled shift with its booking. */
export async function insertBookedShift(
  context: Context,
  office: OfficeRow,
  candidate: CandidateRow,
  values: ShiftValues = {},
): Promise<BookedShift> {
  const candidateId = candidate.userId;
  const shift = await insertShift(context, office, {
    status: 'filled',
    profession: candidate.profession,
    candidateId,
    ...values,
  });
  const booking = await context.db
    .insert(bookings)
    .values({
      shiftId: shift.id,
      candidateId,
      officeId: office.id,
      ...pickTerms(shift),
      createdAt: shift.createdAt,
    })
    .returning()
    .then(getSingleRow);
  return { shift, booking };
}

/** Inserts a completed shift with a time entry: submitted, at the scheduled times, by default. */
export async function insertWorkedShift(
  context: Context,
  office: OfficeRow,
  candidate: CandidateRow,
  shiftValues: ShiftValues = {},
  entryValues: Partial<TimeEntryRow> = {},
): Promise<BookedShift & { entry: TimeEntryRow }> {
  const { shift, booking } = await insertBookedShift(context, office, candidate, {
    status: 'completed',
    ...shiftValues,
  });
  const clockInAt = entryValues.clockInAt ?? shift.startsAt;
  const clockOutAt = entryValues.clockOutAt ?? shift.endsAt;
  const breakMinutes = entryValues.breakMinutes ?? shift.breakMinutes;
  const entry = await context.db
    .insert(timeEntries)
    .values({
      bookingId: booking.id,
      shiftId: shift.id,
      candidateId: candidate.userId,
      officeId: office.id,
      shiftStartsAt: shift.startsAt,
      status: 'submitted',
      clockInAt,
      clockOutAt,
      breakMinutes,
      ...calculateEntryTotals({ clockInAt, clockOutAt, breakMinutes }, shift.hourlyRateCents),
      submittedAt: clockOutAt,
      ...entryValues,
    })
    .returning()
    .then(getSingleRow);
  return { shift, booking, entry };
}
