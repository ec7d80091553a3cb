import { and, eq } from 'drizzle-orm';
import { bookings } from '@/drizzle/schema/bookings';
import { supportTickets } from '@/drizzle/schema/support';
import { releaseBooking } from '@/server/bookings/release-booking';
import type { Context } from '@/server/core/context';
import type { Transaction } from '@/server/core/database';
import { ConflictError } from '@/server/core/errors';
import { notifyUser } from '@/server/notifications/notify-user';
import { isClockInOverdue } from '@/shared/rules/attendance';
import { lockOfficeShift } from './lock-shift';
import { createNoShowNotification } from './notifications';
import { markShiftCancelled } from './transitions';

async function hasCancellationRequest(tx: Transaction, shiftId: string): Promise<boolean> {
  const tickets = await tx
    .select({ id: supportTickets.id })
    .from(supportTickets)
    .innerJoin(bookings, eq(bookings.id, supportTickets.bookingId))
    .where(and(eq(bookings.shiftId, shiftId), eq(supportTickets.status, 'open')));
  return tickets.length > 0;
}

export async function reportNoShow(
  { db, clock }: Context,
  officeId: string,
  shiftId: string,
): Promise<void> {
  await db.transaction(async (tx) => {
    const record = await lockOfficeShift(tx, officeId, shiftId);
    const { status, startsAt } = record.shift;
    const now = clock.now();
    if (status === 'cancelled') return;
    if (status !== 'filled') {
      throw new ConflictError('no_show_not_reportable', `status (${status}) must be filled`);
    }
    if (!isClockInOverdue(startsAt, now)) {
      throw new ConflictError(
        'no_show_too_early',
        `now (${now.toISOString()}) must be at least 15 min after startsAt (${startsAt.toISOString()})`,
      );
    }

    // A candidate whose request to cancel is unanswered gave notice, so this is not a no-show.
    if (await hasCancellationRequest(tx, shiftId)) {
      await releaseBooking(tx, record, 'late_cancellation', now);
      return;
    }

    const { endedBooking } = await markShiftCancelled(tx, shiftId, 'no_show', now);
    if (endedBooking) {
      const content = createNoShowNotification(record, endedBooking.id);
      await notifyUser(tx, endedBooking.candidateId, content, now);
    }
  });
}
