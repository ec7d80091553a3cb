// A booking that ends or is clocked into closes its ticket under the shift's lock. While that lock
// is held, an open ticket therefore means that its author still holds the filled shift.
import { eq } from 'drizzle-orm';
import { bookings } from '@/drizzle/schema/bookings';
import { supportTickets } from '@/drizzle/schema/support';
import { releaseBooking } from '@/server/bookings/release-booking';
import type { Context } from '@/server/core/context';
import type { Transaction } from '@/server/core/database';
import { NotFoundError } from '@/server/core/errors';
import { notifyUser } from '@/server/notifications/notify-user';
import { lockShift } from '@/server/shifts/lock-shift';
import type { ShiftWithOffice } from '@/server/shifts/serialize-shift';
import { closeTicket } from './close-ticket';
import {
  createBookingKeptNotification,
  createCancellationDeclinedNotification,
} from './notifications';

async function lockTicketShift(tx: Transaction, ticketId: string): Promise<ShiftWithOffice> {
  const [booking] = await tx
    .select({ shiftId: bookings.shiftId })
    .from(supportTickets)
    .innerJoin(bookings, eq(bookings.id, supportTickets.bookingId))
    .where(eq(supportTickets.id, ticketId));
  if (!booking) throw new NotFoundError('late cancellation', ticketId);
  return lockShift(tx, booking.shiftId);
}

export async function releaseCancellation(
  { db, clock }: Context,
  coordinatorId: string,
  ticketId: string,
): Promise<void> {
  const now = clock.now();
  await db.transaction(async (tx) => {
    const bookedShift = await lockTicketShift(tx, ticketId);
    const decision = { status: 'released', answer: null, coordinatorId } as const;
    const ticket = await closeTicket(tx, ticketId, decision, now);
    if (ticket) await releaseBooking(tx, bookedShift, 'late_cancellation', now);
  });
}

export async function declineCancellation(
  { db, clock }: Context,
  coordinatorId: string,
  ticketId: string,
  reason: string,
): Promise<void> {
  const now = clock.now();
  await db.transaction(async (tx) => {
    const bookedShift = await lockTicketShift(tx, ticketId);
    const decision = { status: 'declined', answer: reason, coordinatorId } as const;
    const ticket = await closeTicket(tx, ticketId, decision, now);
    if (!ticket) return;

    const candidateNotification = createCancellationDeclinedNotification(
      bookedShift,
      ticket,
      reason,
    );
    const officeNotification = createBookingKeptNotification(bookedShift.shift);
    await notifyUser(tx, ticket.userId, candidateNotification, now);
    await notifyUser(tx, bookedShift.office.ownerUserId, officeNotification, now);
  });
}
