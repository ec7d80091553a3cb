import { isDeepStrictEqual } from 'node:util';
import { eq } from 'drizzle-orm';
import { shifts, type ShiftRow } from '@/drizzle/schema/shifts';
import { assertVersion } from '@/server/core/check-version';
import type { Context } from '@/server/core/context';
import { ConflictError } from '@/server/core/errors';
import { enqueueTask } from '@/server/core/task-queue';
import { assertProfileActive } from '@/server/profiles/lock-profile';
import { getPrivateOfferDeadline } from '@/shared/rules/deadlines';
import type { ShiftEditInput } from '@/shared/schemas/postings';
import { lockOfficeShift } from './lock-shift';
import { assertStartInRange, resolveShiftTerms, type ShiftTerms } from './resolve-shift-terms';
import { createFanOutColumns } from './transitions';

/** How new terms change who sees the shift. */
function getAudienceChanges(shift: ShiftRow, terms: ShiftTerms, now: Date): Partial<ShiftRow> {
  // Another profession has other candidates: the offer ends, and they are alerted.
  if (terms.profession !== shift.profession) {
    return { ...createFanOutColumns(), declinedById: null };
  }
  // An earlier start can shorten a private offer. No edit extends one.
  const deadline = getPrivateOfferDeadline(now, terms.startsAt);
  return shift.privateUntil && deadline < shift.privateUntil ? { privateUntil: deadline } : {};
}

export async function editShift(
  { db, clock }: Context,
  officeId: string,
  shiftId: string,
  input: ShiftEditInput,
): Promise<void> {
  await db.transaction(async (tx) => {
    const { shift, office } = await lockOfficeShift(tx, officeId, shiftId);
    const terms = resolveShiftTerms(input, input.date, office.timezone);
    const isUnchanged = isDeepStrictEqual({ ...shift, ...terms }, shift);
    if (isUnchanged) return;

    const now = clock.now();
    assertProfileActive(office);
    if (shift.status !== 'open') {
      throw new ConflictError('shift_not_editable', `status (${shift.status}) must be open`);
    }
    assertVersion(shift, input.expectedVersion, 'shift_edit_conflict');
    // A shift that keeps its start can be edited in its last hour, to raise the rate for example.
    if (terms.startsAt.getTime() !== shift.startsAt.getTime()) {
      assertStartInRange(terms.startsAt, now, office.timezone, 'date');
    }

    const audienceChanges = getAudienceChanges(shift, terms, now);
    await tx
      .update(shifts)
      .set({ ...terms, ...audienceChanges, version: shift.version + 1 })
      .where(eq(shifts.id, shiftId));
    if (audienceChanges.fanOutId) await enqueueTask(tx, 'createMatchAlerts');
  });
}
