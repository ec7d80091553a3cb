import { supportTickets, type SupportTicketRow } from '@/drizzle/schema/support';
import type { UserRow } from '@/drizzle/schema/users';
import type { Context } from '@/server/core/context';
import { getSingleRow } from '@/server/core/database';

/** Default: an open message to the coordinator. */
export function insertSupportTicket(
  { db, clock }: Context,
  author: { user: UserRow },
  values: Partial<SupportTicketRow> = {},
): Promise<SupportTicketRow> {
  return db
    .insert(supportTickets)
    .values({
      userId: author.user.id,
      type: 'contact',
      message: 'I’m moving to Ottawa in March. Do I need to upload my license again?',
      createdAt: clock.now(),
      ...values,
    })
    .returning()
    .then(getSingleRow);
}
