import { and, eq } from 'drizzle-orm';
import { supportTickets } from '@/drizzle/schema/support';
import { getAccountTimezone, type Account } from '@/server/accounts/account';
import type { Context } from '@/server/core/context';
import { NotFoundError } from '@/server/core/errors';
import { PAGE_QUERY_LIMIT, createKeyset, createPage } from '@/server/core/pagination';
import type { Page } from '@/shared/schemas/common';
import type { SupportTicket } from '@/shared/schemas/support';
import { serializeTicket } from './serialize-ticket';

export async function loadOwnTicket(
  { db }: Context,
  author: Account,
  ticketId: string,
): Promise<SupportTicket> {
  const [ticket] = await db
    .select()
    .from(supportTickets)
    .where(and(eq(supportTickets.id, ticketId), eq(supportTickets.userId, author.user.id)));
  if (!ticket) throw new NotFoundError('support ticket', ticketId);
  return serializeTicket(ticket, getAccountTimezone(author));
}

/** Newest first. */
export async function listOwnTickets(
  { db }: Context,
  author: Account,
  cursor: string | undefined,
): Promise<Page<SupportTicket>> {
  const keyset = createKeyset([supportTickets.createdAt, supportTickets.id], 'desc', cursor);
  const tickets = await db
    .select()
    .from(supportTickets)
    .where(and(eq(supportTickets.userId, author.user.id), keyset.condition))
    .orderBy(...keyset.order)
    .limit(PAGE_QUERY_LIMIT);
  return createPage(
    tickets,
    (ticket) => [ticket.createdAt, ticket.id],
    (ticket) => serializeTicket(ticket, getAccountTimezone(author)),
  );
}
