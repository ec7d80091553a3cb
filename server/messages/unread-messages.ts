import { and, count, desc, eq, isNull, max } from 'drizzle-orm';
import { bookings } from '@/drizzle/schema/bookings';
import { messages } from '@/drizzle/schema/messages';
import { notifications } from '@/drizzle/schema/notifications';
import { candidateProfiles, offices } from '@/drizzle/schema/profiles';
import type { Participant } from '@/server/auth/require-user';
import type { Context } from '@/server/core/context';
import { getFullName } from '@/server/profiles/serialize-candidate';
import { createLink } from '@/shared/links';
import type { Conversation, UnreadConversation } from '@/shared/schemas/messages';
import { loadConversation, serializeConversation } from './load-conversation';

export async function listUnreadConversations(
  { db }: Context,
  caller: Participant,
): Promise<UnreadConversation[]> {
  const rows = await db
    .select({
      id: bookings.id,
      officeName: offices.name,
      candidate: candidateProfiles,
      unreadCount: count(),
    })
    .from(messages)
    .innerJoin(bookings, eq(bookings.id, messages.bookingId))
    .innerJoin(offices, eq(offices.id, bookings.officeId))
    .innerJoin(candidateProfiles, eq(candidateProfiles.userId, bookings.candidateId))
    .where(and(eq(messages.recipientUserId, caller.user.id), isNull(messages.readAt)))
    .groupBy(bookings.id, offices.id, candidateProfiles.userId)
    .orderBy(desc(max(messages.createdAt)));
  return rows.map(({ id, officeName, candidate, unreadCount }) => ({
    id,
    otherPartyName: caller.role === 'candidate' ? officeName : getFullName(candidate),
    unreadCount,
  }));
}

/** Marks the caller's received messages, and their inbox rows, as read. */
export async function markConversationRead(
  context: Context,
  caller: Participant,
  bookingId: string,
): Promise<Conversation> {
  const conversation = await loadConversation(context, caller, bookingId);
  const userId = caller.user.id;
  const readAt = context.clock.now();
  await context.db.transaction(async (tx) => {
    await tx
      .update(messages)
      .set({ readAt })
      .where(
        and(
          eq(messages.recipientUserId, userId),
          eq(messages.bookingId, bookingId),
          isNull(messages.readAt),
        ),
      );
    await tx
      .update(notifications)
      .set({ readAt })
      .where(
        and(
          eq(notifications.userId, userId),
          eq(notifications.link, createLink('Conversation', bookingId)),
          isNull(notifications.readAt),
        ),
      );
  });
  return serializeConversation(conversation, caller);
}
