import { useQueryClient } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import type { AuditEvent } from '@/shared/schemas/audit';
import type { ReasonBody } from '@/shared/schemas/common';
import type { DeletionRequest } from '@/shared/schemas/deletion';
import type { CoordinatorTicket } from '@/shared/schemas/support';
import type { UserDetail, UserSummary } from '@/shared/schemas/users';
import { useApiAction, type ApiAction } from './api-action';
import { useCachedListItems } from './api-cache';
import { useApiList, useApiQuery, type ApiList, type ApiQuery } from './api-query';

export function useUserSearch(query: string): ApiList<UserSummary> {
  return useApiList('/users', { params: { query } });
}

/** The user from any cached list of the console, without a request. */
export function useCachedUserSummary(id: string): UserSummary | undefined {
  const searchResults = useCachedListItems<UserSummary>('/users');
  const deletionRequests = useCachedListItems<DeletionRequest>('/deletion-requests');
  const tickets = useCachedListItems<CoordinatorTicket>('/support-tickets');
  return [
    ...searchResults,
    ...deletionRequests.map(({ user }) => user),
    ...tickets.map(({ author }) => author),
    ...tickets.flatMap(({ reportedUser }) => reportedUser ?? []),
  ].find((user) => user.id === id);
}

export function useUserDetail(id: string): ApiQuery<UserDetail> {
  return useApiQuery(`/users/${id}`);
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
