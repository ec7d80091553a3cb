import { and, eq, isNotNull, isNull, or, type SQL } from 'drizzle-orm';
import { bookings, type BookingRow } from '@/drizzle/schema/bookings';
import { offices, type CandidateRow } from '@/drizzle/schema/profiles';
import { shifts } from '@/drizzle/schema/shifts';
import { supportTickets } from '@/drizzle/schema/support';
import { timeEntries, type TimeEntryRow } from '@/drizzle/schema/time-entries';
import type { Queryable } from '@/server/core/database';
import { NotFoundError } from '@/server/core/errors';
import { PAGE_QUERY_LIMIT, createKeyset, createPage } from '@/server/core/pagination';
import { formatTimestamp } from '@/server/core/time-zone';
import { serializeCandidateShift, type ShiftWithOffice } from '@/server/shifts/serialize-shift';
import { isHeldShift } from '@/server/shifts/shift-conditions';
import { serializeTimeEntry } from '@/server/timesheets/serialize-time-entry';
import { getCorrectionDeadline } from '@/shared/rules/deadlines';
import type { Booking, BookingListQuery } from '@/shared/schemas/bookings';
import type { Page } from '@/shared/schemas/common';
import { BOOKED_SHIFT_COLUMNS } from './booked-terms';

interface JoinedRow extends ShiftWithOffice {
  booking: BookingRow;
  entry: TimeEntryRow | null;
  ticket: Booking['cancellationTicket'];
}

function selectBookings(
  db: Queryable,
  condition: SQL | undefined,
  order: SQL[] = [],
): Promise<JoinedRow[]> {
  return db
    .select({
      booking: bookings,
      shift: BOOKED_SHIFT_COLUMNS,
      office: offices,
      entry: timeEntries,
      ticket: { id: supportTickets.id, status: supportTickets.status },
    })
    .from(bookings)
    .innerJoin(shifts, eq(shifts.id, bookings.shiftId))
    .innerJoin(offices, eq(offices.id, bookings.officeId))
    .leftJoin(timeEntries, eq(timeEntries.bookingId, bookings.id))
    .leftJoin(
      supportTickets,
      and(eq(supportTickets.bookingId, bookings.id), eq(supportTickets.type, 'late_cancellation')),
    )
    .where(condition)
    .orderBy(...order)
    .limit(PAGE_QUERY_LIMIT);
}

function serializeBooking(row: JoinedRow, candidate: CandidateRow): Booking {
  const { booking, shift, entry, ticket } = row;
  return {
    id: booking.id,
    shift: serializeCandidateShift(row, candidate),
    endReason: booking.endReason,
    timeEntry: entry && serializeTimeEntry(entry, shift),
    cancellationTicket: ticket,
    correctionDeadlineAt: formatTimestamp(getCorrectionDeadline(shift.endsAt), shift.timezone),
  };
}

function buildPeriodCondition(
  candidateId: string,
  period: BookingListQuery['period'],
): SQL | undefined {
  if (period === 'past') {
    return and(
      eq(bookings.candidateId, candidateId),
      or(isNotNull(bookings.endedAt), eq(shifts.status, 'completed')),
    );
  }
  // Matches the partial index of shifts_no_overlap, so that no past booking is read.
  return and(eq(shifts.candidateId, candidateId), isHeldShift, isNull(bookings.endedAt));
}

export async function listBookings(
  db: Queryable,
  candidate: CandidateRow,
  { period, cursor }: BookingListQuery,
): Promise<Page<Booking>> {
  const direction = period === 'past' ? 'desc' : 'asc';
  const keyset = createKeyset([bookings.startsAt, bookings.id], direction, cursor);
  const condition = and(buildPeriodCondition(candidate.userId, period), keyset.condition);
  return createPage(
    await selectBookings(db, condition, keyset.order),
    ({ booking }) => [booking.startsAt, booking.id],
    (row) => serializeBooking(row, candidate),
  );
}

export async function loadBooking(
  db: Queryable,
  candidate: CandidateRow,
  bookingId: string,
): Promise<Booking> {
  const [row] = await selectBookings(
    db,
    and(eq(bookings.id, bookingId), eq(bookings.candidateId, candidate.userId)),
  );
  if (!row) throw new NotFoundError('booking', bookingId);
  return serializeBooking(row, candidate);
}
