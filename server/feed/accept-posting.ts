import { and, eq } from 'drizzle-orm';
import { shifts, type ShiftRow } from '@/drizzle/schema/shifts';
import type { Context } from '@/server/core/context';
import type { Transaction } from '@/server/core/database';
import { HttpError, NotFoundError } from '@/server/core/errors';
import { notifyUser } from '@/server/notifications/notify-user';
import { lockCandidate, lockOffice } from '@/server/profiles/lock-profile';
import type { AcceptPostingInput, AcceptResult } from '@/shared/schemas/feed';
import { bookShift } from './book-shift';
import { createShiftFilledNotification } from './notifications';

async function loadPostingOfficeId(tx: Transaction, postingId: string): Promise<string> {
  const [shift] = await tx
    .select({ officeId: shifts.officeId })
    .from(shifts)
    .where(eq(shifts.postingId, postingId))
    .limit(1);
  if (!shift) throw new NotFoundError('posting', postingId);
  return shift.officeId;
}

/** Accepts several dates of a posting. A refused date does not affect the others. */
export function acceptPosting(
  { db, clock }: Context,
  candidateId: string,
  postingId: string,
  input: AcceptPostingInput,
): Promise<AcceptResult[]> {
  return db.transaction(async (tx) => {
    // The office's lock prevents a deadlock with a statement that updates all of its shifts.
    const office = await lockOffice(tx, await loadPostingOfficeId(tx, postingId));
    const candidate = await lockCandidate(tx, candidateId);
    const postingShifts = await tx
      .select()
      .from(shifts)
      .where(and(eq(shifts.postingId, postingId), eq(shifts.officeId, office.id)))
      .orderBy(shifts.id)
      .for('no key update');
    const now = clock.now();

    const results: AcceptResult[] = [];
    const bookedShifts: ShiftRow[] = [];
    for (const { id, expectedVersion } of input.shifts) {
      try {
        const shift = postingShifts.find((postingShift) => postingShift.id === id);
        if (!shift) throw new NotFoundError('shift', id);
        const lockedShift = { shift, office };
        const { isNewBooking } = await bookShift(tx, candidate, lockedShift, expectedVersion, now);
        if (isNewBooking) bookedShifts.push(shift);
        results.push({ shiftId: id, error: null });
      } catch (error) {
        if (!(error instanceof HttpError)) throw error;
        const { code, message, params } = error;
        results.push({ shiftId: id, error: { code, message, params } });
      }
    }
    if (results.every(({ error }) => error?.code === 'not_found')) {
      throw new NotFoundError('posting', postingId);
    }

    const [firstShift] = bookedShifts.sort(
      (first, second) => first.startsAt.getTime() - second.startsAt.getTime(),
    );
    if (firstShift) {
      const notification = createShiftFilledNotification(
        firstShift,
        candidate,
        bookedShifts.length,
      );
      await notifyUser(tx, office.ownerUserId, notification, now);
    }
    return results;
  });
}
