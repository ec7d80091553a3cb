import { and, eq } from 'drizzle-orm';
import { bookings } from '@/drizzle/schema/bookings';
import { candidateProfiles, offices, type CandidateRow } from '@/drizzle/schema/profiles';
import { shifts } from '@/drizzle/schema/shifts';
import { buildAccountCondition } from '@/server/accounts/account';
import type { Participant } from '@/server/auth/require-user';
import { isBlocked } from '@/server/blocks/check-block';
import { BOOKED_SHIFT_COLUMNS } from '@/server/bookings/booked-terms';
import type { Context } from '@/server/core/context';
import { NotFoundError } from '@/server/core/errors';
import { serializeTimeRange } from '@/server/core/time-zone';
import { getFullName } from '@/server/profiles/serialize-candidate';
import type { ShiftWithOffice } from '@/server/shifts/serialize-shift';
import { DAY_MS, addMilliseconds } from '@/shared/rules/time';
import type { Conversation } from '@/shared/schemas/messages';

const MESSAGING_PERIOD_MS = 7 * DAY_MS;

export interface ConversationRecord extends ShiftWithOffice {
  bookingId: string;
  candidate: CandidateRow | null;
  isOpen: boolean;
}

/** Throws 404 unless `caller` is the booking's candidate or office. */
export async function loadConversation(
  { db, clock }: Context,
  caller: Participant,
  bookingId: string,
): Promise<ConversationRecord> {
  const [row] = await db
    .select({ shift: BOOKED_SHIFT_COLUMNS, office: offices, candidate: candidateProfiles })
    .from(bookings)
    .innerJoin(shifts, eq(shifts.id, bookings.shiftId))
    .innerJoin(offices, eq(offices.id, bookings.officeId))
    .leftJoin(candidateProfiles, eq(candidateProfiles.userId, bookings.candidateId))
    .where(and(eq(bookings.id, bookingId), buildAccountCondition(bookings, caller)));
  if (!row) throw new NotFoundError('booking', bookingId);

  const { shift, office, candidate } = row;
  const isOpen =
    candidate !== null &&
    office.ownerUserId !== null &&
    clock.now() <= addMilliseconds(shift.endsAt, MESSAGING_PERIOD_MS) &&
    !(await isBlocked(db, candidate.userId, office.id));
  return { ...row, bookingId, isOpen };
}

export function serializeConversation(
  { bookingId, shift, office, candidate, isOpen }: ConversationRecord,
  caller: Participant,
): Conversation {
  return {
    id: bookingId,
    otherPartyName: caller.role === 'candidate' ? office.name : candidate && getFullName(candidate),
    ...serializeTimeRange(shift, shift.timezone),
    isOpen,
  };
}
