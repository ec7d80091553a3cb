import { and, eq } from 'drizzle-orm';
import { messages } from '@/drizzle/schema/messages';
import type { Participant } from '@/server/auth/require-user';
import type { Context } from '@/server/core/context';
import { ConflictError, NotFoundError } from '@/server/core/errors';
import { enforceRateLimit, type RateLimit } from '@/server/core/rate-limit';
import { notifyUser } from '@/server/notifications/notify-user';
import { HOUR_MS } from '@/shared/rules/time';
import type { Message, SendMessageInput } from '@/shared/schemas/messages';
import { serializeMessage } from './list-messages';
import { loadConversation } from './load-conversation';
import { createMessageNotification } from './notifications';

const MESSAGE_RATE_LIMIT: RateLimit = {
  name: 'messages_per_user',
  maxCount: 120,
  windowMs: HOUR_MS,
};

export async function sendMessage(
  context: Context,
  sender: Participant,
  bookingId: string,
  { id, text }: SendMessageInput,
): Promise<Message> {
  const { shift, office, candidate, isOpen } = await loadConversation(context, sender, bookingId);
  const senderUserId = sender.user.id;
  const recipientUserId = sender.role === 'office' ? candidate?.userId : office.ownerUserId;
  // A block gives the same error as the end of the messaging period, so that it stays silent.
  if (!isOpen || !recipientUserId) {
    throw new ConflictError(
      'conversation_closed',
      `booking (${bookingId}) accepts no more messages`,
    );
  }
  await enforceRateLimit(context, MESSAGE_RATE_LIMIT, senderUserId);

  const now = context.clock.now();
  return context.db.transaction(async (tx) => {
    const { rowCount } = await tx
      .insert(messages)
      .values({ id, bookingId, senderUserId, recipientUserId, text, createdAt: now })
      .onConflictDoNothing();
    if (rowCount === 1)
      await notifyUser(
        tx,
        recipientUserId,
        createMessageNotification(sender, bookingId, text),
        now,
      );

    const [message] = await tx
      .select()
      .from(messages)
      .where(
        and(
          eq(messages.id, id),
          eq(messages.bookingId, bookingId),
          eq(messages.senderUserId, senderUserId),
        ),
      );
    if (!message) throw new NotFoundError('message', id);
    return serializeMessage(message, sender, shift.timezone);
  });
}
