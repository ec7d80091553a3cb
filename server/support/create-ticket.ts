import { supportTickets } from '@/drizzle/schema/support';
import type { Account } from '@/server/accounts/account';
import type { Context } from '@/server/core/context';
import { enforceRateLimit, type RateLimit } from '@/server/core/rate-limit';
import { HOUR_MS } from '@/shared/rules/time';
import type { CreateTicketInput, SupportTicket } from '@/shared/schemas/support';
import { loadOwnTicket } from './own-tickets';
import { resolveReportSubject } from './resolve-report-subject';

const TICKET_RATE_LIMIT: RateLimit = { name: 'tickets_per_user', maxCount: 30, windowMs: HOUR_MS };

export async function createTicket(
  context: Context,
  author: Account,
  { id, message, subject }: CreateTicketInput,
): Promise<SupportTicket> {
  const { db, clock } = context;
  await enforceRateLimit(context, TICKET_RATE_LIMIT, author.user.id);

  await db
    .insert(supportTickets)
    .values({
      id,
      userId: author.user.id,
      type: subject ? 'report' : 'contact',
      message,
      subjectType: subject?.type,
      subjectId: subject?.id,
      ...(subject && (await resolveReportSubject(db, author.user, subject))),
      createdAt: clock.now(),
    })
    .onConflictDoNothing();
  return loadOwnTicket(context, author, id);
}
