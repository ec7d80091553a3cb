import { eq } from 'drizzle-orm';
import { bookings } from '@/drizzle/schema/bookings';
import { credentials } from '@/drizzle/schema/credentials';
import { offices } from '@/drizzle/schema/profiles';
import { shifts } from '@/drizzle/schema/shifts';
import { supportTickets } from '@/drizzle/schema/support';
import { timeEntries } from '@/drizzle/schema/time-entries';
import { users } from '@/drizzle/schema/users';
import { formatTimestamp } from '@/server/core/time-zone';
import { getLocalDate, getLocalTime } from '@/shared/rules/calendar';
import { HOUR_MS, addMilliseconds } from '@/shared/rules/time';
import type { TestHarness } from '@/tests/support/test-harness';

/** Reads the state that commands choose from. The order of each list depends only on the seed. */
export async function loadModel({ db, clock }: TestHarness) {
  const [userRows, credentialRows, shiftRows, bookingRows] = await Promise.all([
    db.select().from(users).orderBy(users.createdAt),
    db.select().from(credentials).orderBy(credentials.createdAt, credentials.type),
    db
      .select({ shift: shifts, ownerUserId: offices.ownerUserId })
      .from(shifts)
      .innerJoin(offices, eq(offices.id, shifts.officeId))
      .orderBy(shifts.createdAt, shifts.startsAt),
    db
      .select({ booking: bookings, entry: timeEntries, ticket: supportTickets })
      .from(bookings)
      .leftJoin(timeEntries, eq(timeEntries.bookingId, bookings.id))
      .leftJoin(supportTickets, eq(supportTickets.bookingId, bookings.id))
      .orderBy(bookings.createdAt),
  ]);
  const modelShifts = shiftRows.map(({ shift, ownerUserId }) => ({ ...shift, ownerUserId }));
  return {
    now: clock.now(),
    users: userRows,
    credentials: credentialRows,
    shifts: modelShifts,
    bookings: bookingRows.map(({ booking, entry, ticket }) => ({
      ...booking,
      entry,
      ticket,
      shift: modelShifts.find(({ id }) => id === booking.shiftId)!,
    })),
  };
}

export type Model = Awaited<ReturnType<typeof loadModel>>;
export type ModelShift = Model['shifts'][number];
export type ModelBooking = Model['bookings'][number];

/** The fields whose values the commands predict. */
export function selectPredictedFields(model: Model) {
  return {
    userIds: model.users.map(({ id }) => id),
    shifts: model.shifts.map(({ status, cancelReason, candidateId, offeredToId }) => ({
      status,
      cancelReason,
      candidateId,
      offeredToId,
    })),
    bookings: model.bookings.map(({ candidateId, endReason, entry, ticket }) => ({
      candidateId,
      endReason,
      entryStatus: entry?.status,
      ticketStatus: ticket?.status,
    })),
  };
}

export function addHours(instant: Date, hours: number) {
  return addMilliseconds(instant, hours * HOUR_MS);
}

/** Every account of the model is in Toronto. */
export function getLocalParts(instant: Date) {
  const timestamp = formatTimestamp(instant, 'America/Toronto');
  return { date: getLocalDate(timestamp), time: getLocalTime(timestamp) };
}

export function isActiveUser(model: Model, userId: string | null) {
  const user = model.users.find(({ id }) => id === userId);
  return user !== undefined && !user.suspendedAt && !user.deletionRequestedAt;
}

/** An expired credential was verified, and still covers a shift that started on its last day. */
export function hasCredentials(model: Model, candidateId: string | null, shift: ModelShift) {
  const validCredentials = model.credentials.filter(
    (credential) =>
      credential.candidateId === candidateId &&
      credential.status !== 'rejected' &&
      credential.expiresOn >= getLocalParts(shift.startsAt).date,
  );
  return new Set(validCredentials.map(({ type }) => type)).size === 2;
}

export function isHeld({ status }: ModelShift) {
  return status === 'filled' || status === 'in_progress';
}

/** Whether the candidate holds another shift during `shift`. */
export function hasOverlappingShift(model: Model, candidateId: string | null, shift: ModelShift) {
  return model.shifts.some(
    (other) =>
      other !== shift &&
      other.candidateId === candidateId &&
      isHeld(other) &&
      other.startsAt < shift.endsAt &&
      shift.startsAt < other.endsAt,
  );
}
