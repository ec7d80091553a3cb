import type { SupportTicketRow } from '@/drizzle/schema/support';
import { formatTimestamp } from '@/server/core/time-zone';
import type { SupportTicket } from '@/shared/schemas/support';

export function serializeTicket(ticket: SupportTicketRow, timezone: string): SupportTicket {
  return {
    id: ticket.id,
    type: ticket.type,
    status: ticket.status,
    message: ticket.message,
    subjectType: ticket.subjectType,
    answer: ticket.answer,
    createdAt: formatTimestamp(ticket.createdAt, timezone),
    closedAt: ticket.closedAt && formatTimestamp(ticket.closedAt, timezone),
  };
}
