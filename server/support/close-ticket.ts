import { eq } from 'drizzle-orm';
import { auditEvents } from '@/drizzle/schema/audit';
import { supportTickets, type SupportTicketRow } from '@/drizzle/schema/support';
import type { Transaction } from '@/server/core/database';
import { ConflictError, NotFoundError } from '@/server/core/errors';

const AUDIT_ACTIONS = {
  answered: 'ticket_answered',
  released: 'cancellation_released',
  declined: 'cancellation_declined',
} as const;

interface TicketDecision {
  status: keyof typeof AUDIT_ACTIONS;
  answer: string | null;
  coordinatorId: string;
}

/** Records the decision. Returns undefined when the ticket already has the same decision. */
export async function closeTicket(
  tx: Transaction,
  ticketId: string,
  { status, answer, coordinatorId }: TicketDecision,
  now: Date,
): Promise<SupportTicketRow | undefined> {
  const hasTicketId = eq(supportTickets.id, ticketId);
  const [ticket] = await tx.select().from(supportTickets).where(hasTicketId).for('no key update');
  if (!ticket) throw new NotFoundError('support ticket', ticketId);
  if (ticket.status === status && ticket.answer === answer) return undefined;
  if (ticket.status !== 'open') {
    throw new ConflictError('ticket_closed', `ticket status (${ticket.status}) must be open`);
  }

  await tx.update(supportTickets).set({ status, answer, closedAt: now }).where(hasTicketId);
  await tx.insert(auditEvents).values({
    action: AUDIT_ACTIONS[status],
    actorUserId: coordinatorId,
    subjectUserId: ticket.userId,
    recordId: ticketId,
    createdAt: now,
  });
  return ticket;
}
