import { useQueryClient } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { useServices } from '@/lib/device/services';
import { applyOffsetOf } from '@/shared/rules/calendar';
import { getDeletionDueTime } from '@/shared/rules/deletion';
import type { User } from '@/shared/schemas/auth';
import type { DeletionRequest } from '@/shared/schemas/deletion';
import { useApiAction, type ApiAction } from './api-action';
import { removeCachedItem } from './api-cache';
import { useApiList, type ApiList } from './api-query';
import { useNow, useToday } from './time';
import { useCacheUser, useUser } from './user';

/** The due time of the user's deletion request, or of a request made now. */
export function useDeletionDueTime(): string {
  const { deletionRequestedAt, localTime } = useUser();
  const now = useNow();
  return applyOffsetOf(localTime, getDeletionDueTime(deletionRequestedAt ?? now));
}

export function useRequestDeletion(): ApiAction<void, User> {
  const { t } = useTranslation();
  return useApiAction({
    request: (api) => api.post<User>('/me/deletion-request'),
    successMessage: t('privacy.requested'),
    onSuccess: useCacheUser(),
  });
}

export function useWithdrawDeletion(): ApiAction<void, User> {
  const { t } = useTranslation();
  return useApiAction({
    request: (api) => api.delete<User>('/me/deletion-request'),
    successMessage: t('privacy.withdrawn'),
    onSuccess: useCacheUser(),
  });
}

export function useDownloadData(): ApiAction<void, void> {
  const { share } = useServices();
  const today = useToday();
  return useApiAction({
    request: async (api) =>
      share.shareTextFile({
        name: `cuspday-data-${today}.json`,
        mimeType: 'application/json',
        content: JSON.stringify(await api.get('/me/export'), null, 2),
      }),
  });
}

export function useDeletionRequests(): ApiList<DeletionRequest> {
  return useApiList('/deletion-requests');
}

/** The input is the user's id. */
export function useCompleteDeletion(): ApiAction<string> {
  const { t } = useTranslation();
  const queryClient = useQueryClient();
  return useApiAction({
    request: (api, userId) => api.post(`/deletion-requests/${userId}/complete`),
    successMessage: t('privacy.queue.completed'),
    onSuccess: (_result, userId) => removeCachedItem(queryClient, '/deletion-requests', userId),
  });
}
