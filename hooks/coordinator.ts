import { useQueryClient } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import type { AuditEvent } from '@/shared/schemas/audit';
import type { ReasonBody } from '@/shared/schemas/common';
import type { UserDetail, UserSummary } from '@/shared/schemas/users';
import { useApiAction, type ApiAction } from './api-action';
import {
  useApiList,
  useApiQuery,
  useCachedListItem,
  type ApiList,
  type ApiQuery,
} from './api-query';

export function useUserSearch(query: string): ApiList<UserSummary> {
  return useApiList('/users', { params: { query } });
}

/** `data` is the search result's summary until the detail arrives. */
export function useUserDetail(id: string): ApiQuery<UserSummary | UserDetail> {
  const placeholder = useCachedListItem<UserSummary>('/users', id);
  return useApiQuery(`/users/${id}`, { placeholder });
}

export function useChangeSuspension(
  userId: string,
  change: 'suspend' | 'restore',
): ApiAction<ReasonBody, UserDetail> {
  const { t } = useTranslation();
  const queryClient = useQueryClient();
  return useApiAction({
    request: (api, input: ReasonBody) => api.post<UserDetail>(`/users/${userId}/${change}`, input),
    successMessage: t(`coordinator.${change}.done`),
    onSuccess: (user) => queryClient.setQueryData([`/users/${userId}`], user),
  });
}

export function useAuditEvents(subjectUserId: string | undefined): ApiList<AuditEvent> {
  return useApiList('/audit-events', { params: { subjectUserId } });
}
