import { useQueryClient } from '@tanstack/react-query';
import type { InboxNotification } from '@/shared/schemas/notifications';
import { useApiAction, type ApiAction } from './api-action';
import { updateCachedLists } from './api-cache';
import { useApiList, type ApiList } from './api-query';
import { useOpenAppLink } from './links';

const INBOX_PATH = '/notifications';

export function useInbox(): ApiList<InboxNotification> {
  return useApiList(INBOX_PATH);
}

export function useMarkAllRead(): ApiAction<void> {
  const queryClient = useQueryClient();
  return useApiAction({
    request: (api) => api.post('/notifications/read-all'),
    onSuccess: () =>
      updateCachedLists<InboxNotification>(queryClient, INBOX_PATH, (items) =>
        items.map((item) => ({ ...item, isRead: true })),
      ),
  });
}

/** Returns a function that opens a notification's subject and marks the notification as read. */
export function useOpenNotification(): (notification: InboxNotification) => void {
  const openAppLink = useOpenAppLink();
  const markRead = useApiAction<string>({
    request: (api, id) => api.post(`/notifications/${id}/read`),
  });
  return ({ id, link, isRead }) => {
    // A failure leaves the row unread, which needs no toast.
    if (!isRead) markRead.run(id, { onError: () => true });
    openAppLink(link);
  };
}
