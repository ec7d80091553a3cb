import { and, eq } from 'drizzle-orm';
import { clockEvents } from '@/drizzle/schema/clock-events';
import type { CandidateRow, OfficeRow } from '@/drizzle/schema/profiles';
import { timeEntries } from '@/drizzle/schema/time-entries';
import { lockOwnBookingOfShift } from '@/server/bookings/lock-booking';
import type { Context } from '@/server/core/context';
import { getSingleRow, type Transaction } from '@/server/core/database';
import { ConflictError } from '@/server/core/errors';
import { lockCandidate } from '@/server/profiles/lock-profile';
import { serializeTimeEntry } from '@/server/timesheets/serialize-time-entry';
import { getLocationFlags, resolveEventTime } from '@/shared/rules/clock';
import { calculateDistanceMeters } from '@/shared/rules/distance';
import type { ClockEventInput } from '@/shared/schemas/clock';
import type { TimeEntry } from '@/shared/schemas/time-entries';
import { applyClockIn, applyClockOut, type ResolvedClockEvent } from './apply-clock-event';
import { saveTimeEntry } from './save-time-entry';

function resolveClockEvent(
  input: ClockEventInput,
  office: OfficeRow,
  now: Date,
): ResolvedClockEvent {
  const { lat, lng } = input;
  const { occurredAt, flags } = resolveEventTime(input, now);
  const position =
    typeof lat === 'number' && typeof lng === 'number'
      ? { lat, lng, distanceMeters: calculateDistanceMeters(office, { lat, lng }) }
      : undefined;
  return {
    occurredAt,
    flags: [...getLocationFlags(position?.distanceMeters), ...flags],
    position,
    reason: input.reason || null,
  };
}

/** Returns false for a repeated delivery. */
async function insertClockEvent(
  tx: Transaction,
  values: typeof clockEvents.$inferInsert,
): Promise<boolean> {
  const { rowCount } = await tx.insert(clockEvents).values(values).onConflictDoNothing();
  if (rowCount === 1) return true;

  const { id, bookingId, type } = values;
  const matchCount = await tx.$count(
    clockEvents,
    and(eq(clockEvents.id, id), eq(clockEvents.bookingId, bookingId), eq(clockEvents.type, type)),
  );
  if (matchCount === 0) {
    throw new ConflictError('clock_event_id_in_use', `eventId (${id}) identifies another event`);
  }
  return false;
}

export function recordClockEvent(
  { db, clock }: Context,
  candidate: CandidateRow,
  input: ClockEventInput,
): Promise<TimeEntry> {
  const now = clock.now();
  return db.transaction(async (tx) => {
    // Lock the candidate row first: concurrent exclusion-constraint checks deadlock (40P01).
    await lockCandidate(tx, candidate.userId);
    const locked = await lockOwnBookingOfShift(tx, candidate, input.shiftId);
    const event = resolveClockEvent(input, locked.office, now);

    const isFirstDelivery = await insertClockEvent(tx, {
      id: input.eventId,
      bookingId: locked.booking.id,
      candidateId: candidate.userId,
      type: input.type,
      occurredAt: event.occurredAt,
      rawOccurredAt: input.occurredAt,
      sentAt: input.sentAt,
      receivedAt: now,
    });
    if (isFirstDelivery) {
      const applyEvent = input.type === 'clock_in' ? applyClockIn : applyClockOut;
      const changes = applyEvent(locked, event);
      if (changes) await saveTimeEntry(tx, locked, changes, now);
    }

    const entry = await tx
      .select()
      .from(timeEntries)
      .where(eq(timeEntries.bookingId, locked.booking.id))
      .then(getSingleRow);
    return serializeTimeEntry(entry, locked.shift);
  });
}
