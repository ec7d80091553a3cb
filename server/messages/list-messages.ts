import { and, eq } from 'drizzle-orm';
import { messages, type MessageRow } from '@/drizzle/schema/messages';
import type { Participant } from '@/server/auth/require-user';
import type { Context } from '@/server/core/context';
import { PAGE_QUERY_LIMIT, createKeyset, createPage } from '@/server/core/pagination';
import { formatTimestamp } from '@/server/core/time-zone';
import type { Page } from '@/shared/schemas/common';
import type { Message } from '@/shared/schemas/messages';
import { loadConversation } from './load-conversation';

export function serializeMessage(
  message: MessageRow,
  caller: Participant,
  timezone: string,
): Message {
  return {
    id: message.id,
    bookingId: message.bookingId,
    text: message.text,
    isOwn: message.senderUserId === caller.user.id,
    createdAt: formatTimestamp(message.createdAt, timezone),
  };
}

/** Newest first. */
export async function listMessages(
  context: Context,
  caller: Participant,
  bookingId: string,
  cursor: string | undefined,
): Promise<Page<Message>> {
  const { shift } = await loadConversation(context, caller, bookingId);
  const keyset = createKeyset([messages.createdAt, messages.id], 'desc', cursor);
  const rows = await context.db
    .select()
    .from(messages)
    .where(and(eq(messages.bookingId, bookingId), keyset.condition))
    .orderBy(...keyset.order)
    .limit(PAGE_QUERY_LIMIT);
  return createPage(
    rows,
    (row) => [row.createdAt, row.id],
    (row) => serializeMessage(row, caller, shift.timezone),
  );
}
