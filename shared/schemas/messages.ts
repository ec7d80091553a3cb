import { z } from 'zod';
import { createRequiredTextSchema, idSchema } from './common';

export const sendMessageSchema = z.object({ id: idSchema, text: createRequiredTextSchema(1000) });

export type SendMessageInput = z.output<typeof sendMessageSchema>;

export interface Message {
  id: string;
  bookingId: string;
  text: string;
  isOwn: boolean;
  /** With the shift's offset. */
  createdAt: string;
}

/** `id` is the booking's id. */
export interface Conversation {
  id: string;
  /** Null after the candidate's deletion. */
  otherPartyName: string | null;
  startsAt: string;
  endsAt: string;
  isOpen: boolean;
}

export interface UnreadConversation {
  id: string;
  otherPartyName: string;
  unreadCount: number;
}
