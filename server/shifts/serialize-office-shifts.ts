import { and, eq, exists, inArray } from 'drizzle-orm';
import { bookings } from '@/drizzle/schema/bookings';
import { candidateProfiles, type OfficeRow } from '@/drizzle/schema/profiles';
import { shifts, type ShiftRow } from '@/drizzle/schema/shifts';
import { supportTickets } from '@/drizzle/schema/support';
import { timeEntries } from '@/drizzle/schema/time-entries';
import type { Queryable } from '@/server/core/database';
import { formatTimestamp } from '@/server/core/time-zone';
import {
  getAbbreviatedName,
  serializeCandidateSummary,
} from '@/server/profiles/serialize-candidate';
import { serializeTimeEntry } from '@/server/timesheets/serialize-time-entry';
import type { CandidateReference, OfficeBooking, OfficeShift } from '@/shared/schemas/shifts';
import { serializeShift } from './serialize-shift';
import { isLatestBooking } from './shift-conditions';

async function loadBookingsByShiftId(
  db: Queryable,
  office: OfficeRow,
  shiftIds: string[],
): Promise<Map<string, OfficeBooking>> {
  const openTickets = db
    .select()
    .from(supportTickets)
    .where(and(eq(supportTickets.bookingId, bookings.id), eq(supportTickets.status, 'open')));
  const rows = await db
    .select({
      booking: bookings,
      shift: shifts,
      candidate: candidateProfiles,
      entry: timeEntries,
      hasCancellationRequest: exists(openTickets).mapWith(Boolean),
    })
    .from(bookings)
    .innerJoin(shifts, eq(shifts.id, bookings.shiftId))
    .leftJoin(candidateProfiles, eq(candidateProfiles.userId, bookings.candidateId))
    .leftJoin(timeEntries, eq(timeEntries.bookingId, bookings.id))
    .where(and(inArray(bookings.shiftId, shiftIds), isLatestBooking));
  return new Map(
    rows.map(({ booking, shift, candidate, entry, hasCancellationRequest }) => [
      booking.shiftId,
      {
        id: booking.id,
        endReason: booking.endReason,
        candidate: candidate && serializeCandidateSummary(candidate, office, 'full'),
        hasCancellationRequest,
        timeEntry: entry && serializeTimeEntry(entry, shift),
      },
    ]),
  );
}

async function listOfferRecipients(db: Queryable, rows: ShiftRow[]): Promise<CandidateReference[]> {
  const candidateIds = rows
    .flatMap((shift) => [shift.offeredToId, shift.declinedById])
    .filter((id) => id !== null);
  if (candidateIds.length === 0) return [];
  const candidates = await db
    .select()
    .from(candidateProfiles)
    .where(inArray(candidateProfiles.userId, candidateIds));
  return candidates.map((candidate) => ({
    id: candidate.userId,
    name: getAbbreviatedName(candidate),
  }));
}

/** Adds each shift's booking and offer, in at most two queries for any number of `rows`. */
export async function serializeOfficeShifts(
  db: Queryable,
  office: OfficeRow,
  rows: ShiftRow[],
): Promise<OfficeShift[]> {
  const shiftIds = rows.map((shift) => shift.id);
  const bookingsByShiftId = await loadBookingsByShiftId(db, office, shiftIds);
  const recipients = await listOfferRecipients(db, rows);
  return rows.map((shift) => ({
    ...serializeShift({ shift, office }),
    offeredTo: recipients.find(({ id }) => id === shift.offeredToId) ?? null,
    declinedBy: recipients.find(({ id }) => id === shift.declinedById) ?? null,
    privateUntil: shift.privateUntil && formatTimestamp(shift.privateUntil, shift.timezone),
    alertedCount: shift.alertedCount,
    isAlertPending: shift.status === 'open' && !shift.alertedAt && !shift.privateUntil,
    booking: bookingsByShiftId.get(shift.id) ?? null,
  }));
}
