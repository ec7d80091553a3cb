import type { Context } from '@/server/core/context';
import { ConflictError } from '@/server/core/errors';
import { notifyUser } from '@/server/notifications/notify-user';
import { closeTicket } from './close-ticket';
import { createAnswerNotification } from './notifications';

export async function answerTicket(
  { db, clock }: Context,
  coordinatorId: string,
  ticketId: string,
  answer: string,
): Promise<void> {
  const now = clock.now();
  await db.transaction(async (tx) => {
    const ticket = await closeTicket(
      tx,
      ticketId,
      { status: 'answered', answer, coordinatorId },
      now,
    );
    if (!ticket) return;
    if (ticket.type === 'late_cancellation') {
      throw new ConflictError(
        'ticket_type_mismatch',
        'a ticket of type late_cancellation must be released or declined',
      );
    }
    await notifyUser(tx, ticket.userId, createAnswerNotification(ticket, answer), now);
  });
}
