import { and, eq, inArray } from 'drizzle-orm';
import { bookings } from '@/drizzle/schema/bookings';
import { offices, type CandidateRow, type OfficeRow } from '@/drizzle/schema/profiles';
import { shifts } from '@/drizzle/schema/shifts';
import { countAvailableCandidates } from '@/server/availability/count-available-candidates';
import type { Context } from '@/server/core/context';
import { PAGE_QUERY_LIMIT, createKeyset, createPage } from '@/server/core/pagination';
import type { ShiftStatus } from '@/shared/enums';
import type { Page } from '@/shared/schemas/common';
import type { ShiftListQuery } from '@/shared/schemas/postings';
import type { CandidateShift, OfficeShiftListItem } from '@/shared/schemas/shifts';
import { serializeOfficeShifts } from './serialize-office-shifts';
import { serializeCandidateShift } from './serialize-shift';
import { isLatestBooking } from './shift-conditions';

/** A list that includes finished shifts starts with the latest, and any other with the soonest. */
function getSortDirection(statuses: ShiftStatus[]): 'asc' | 'desc' {
  return statuses.includes('completed') || statuses.includes('cancelled') ? 'desc' : 'asc';
}

export async function listOfficeShifts(
  { db }: Context,
  office: OfficeRow,
  { status, cursor }: ShiftListQuery,
): Promise<Page<OfficeShiftListItem>> {
  const keyset = createKeyset([shifts.startsAt, shifts.id], getSortDirection(status), cursor);
  const rows = await db
    .select()
    .from(shifts)
    .where(and(eq(shifts.officeId, office.id), inArray(shifts.status, status), keyset.condition))
    .orderBy(...keyset.order)
    .limit(PAGE_QUERY_LIMIT);
  const { items, nextCursor } = createPage(
    rows,
    (shift) => [shift.startsAt, shift.id],
    (shift) => shift,
  );
  const officeShifts = await serializeOfficeShifts(db, office, items);
  const availableCounts = await countAvailableCandidates(db, office, items);
  return {
    items: officeShifts.map((shift) => ({
      ...shift,
      availableCount: availableCounts.get(shift.id) ?? 0,
    })),
    nextCursor,
  };
}

/** The shifts that the candidate holds, worked, or held until they were cancelled. */
export async function listCandidateShifts(
  { db }: Context,
  candidate: CandidateRow,
  { status, cursor }: ShiftListQuery,
): Promise<Page<CandidateShift>> {
  const keyset = createKeyset([bookings.startsAt, bookings.id], getSortDirection(status), cursor);
  const rows = await db
    .select({ booking: bookings, shift: shifts, office: offices })
    .from(bookings)
    .innerJoin(shifts, eq(shifts.id, bookings.shiftId))
    .innerJoin(offices, eq(offices.id, shifts.officeId))
    .where(
      and(
        eq(bookings.candidateId, candidate.userId),
        isLatestBooking,
        inArray(shifts.status, status),
        keyset.condition,
      ),
    )
    .orderBy(...keyset.order)
    .limit(PAGE_QUERY_LIMIT);
  return createPage(
    rows,
    ({ booking }) => [booking.startsAt, booking.id],
    (row) => serializeCandidateShift(row, candidate),
  );
}
