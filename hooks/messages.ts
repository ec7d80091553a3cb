import { useIsFocused } from '@react-navigation/native';
import { useQueryClient } from '@tanstack/react-query';
import { useEffect, useEffectEvent } from 'react';
import type {
  Conversation,
  Message,
  SendMessageInput,
  UnreadConversation,
} from '@/shared/schemas/messages';
import { useApiAction, type ApiAction } from './api-action';
import { prependCachedItem } from './api-cache';
import { useApiList, useApiQuery, type ApiList, type ApiQuery } from './api-query';

const MESSAGE_REFETCH_INTERVAL_MS = 5000;

export function useConversation(bookingId: string): ApiQuery<Conversation> {
  return useApiQuery(`/conversations/${bookingId}`);
}

export function useMessages(bookingId: string): ApiList<Message> {
  return useApiList(`/conversations/${bookingId}/messages`, {
    refetchIntervalMs: MESSAGE_REFETCH_INTERVAL_MS,
  });
}

export function useUnreadConversations(): UnreadConversation[] {
  return useApiList<UnreadConversation>('/conversations/unread').data ?? [];
}

export function useUnreadMessageCount(bookingId: string): number {
  return useUnreadConversations().find(({ id }) => id === bookingId)?.unreadCount ?? 0;
}

export function useSendMessage(bookingId: string): ApiAction<SendMessageInput, Message> {
  const queryClient = useQueryClient();
  const path = `/conversations/${bookingId}/messages`;
  return useApiAction({
    request: (api, input) => api.post<Message>(path, input),
    onSuccess: (message) => prependCachedItem(queryClient, path, message),
  });
}

/** Marks the conversation as read each time that a received message appears on screen. */
export function useMarkConversationRead(bookingId: string, messages: Message[] | undefined): void {
  const isFocused = useIsFocused();
  const action = useApiAction({ request: (api) => api.post(`/conversations/${bookingId}/read`) });
  // A failure leaves the messages unread, which needs no toast.
  const markRead = useEffectEvent(() => action.run(undefined, { onError: () => true }));
  const latestReceivedId = messages?.find((message) => !message.isOwn)?.id;

  useEffect(() => {
    if (isFocused && latestReceivedId) markRead();
  }, [isFocused, latestReceivedId]);
}
