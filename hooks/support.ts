import { useQueryClient } from '@tanstack/react-query';
import { randomUUID } from 'expo-crypto';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { ReasonBody } from '@/shared/schemas/common';
import {
  createTicketSchema,
  type AnswerTicketInput,
  type CoordinatorTicket,
  type CoordinatorTicketDetail,
  type CreateTicketInput,
  type ReportSubject,
  type SupportTicket,
} from '@/shared/schemas/support';
import { useApiAction, type ApiAction } from './api-action';
import { removeCachedItem, useCachedListItem } from './api-cache';
import { useApiForm, type ApiForm } from './api-form';
import { useApiList, useApiQuery, type ApiList, type ApiQuery } from './api-query';

const TICKETS_PATH = '/support-tickets';

export function useOwnTickets(): ApiList<SupportTicket> {
  return useApiList(TICKETS_PATH);
}

export function useOwnTicket(id: string): ApiQuery<SupportTicket> {
  const placeholder = useCachedListItem<SupportTicket>(TICKETS_PATH, id);
  return useApiQuery(`${TICKETS_PATH}/${id}`, { placeholder });
}

/** The form of a message to the coordinator or, with `subject`, of a report. */
export function useTicketForm(
  onSuccess: (ticket: SupportTicket) => void,
  subject?: ReportSubject,
): ApiForm<CreateTicketInput> {
  const { t } = useTranslation();
  const queryClient = useQueryClient();
  const [id] = useState(() => randomUUID());
  const action = useApiAction({
    request: (api, input: CreateTicketInput) => api.post<SupportTicket>(TICKETS_PATH, input),
    successMessage: t('support.sent'),
    onSuccess: (ticket) => queryClient.setQueryData([`${TICKETS_PATH}/${id}`], ticket),
  });
  return useApiForm({
    schema: createTicketSchema,
    defaultValues: { id, message: '', subject },
    action,
    onSuccess,
  });
}

export function useTicketQueue(): ApiList<CoordinatorTicket> {
  return useApiList(TICKETS_PATH);
}

/** `data` is the queue's item until the detail arrives. */
export function useCoordinatorTicket(
  id: string,
): ApiQuery<CoordinatorTicket | CoordinatorTicketDetail> {
  const placeholder = useCachedListItem<CoordinatorTicket>(TICKETS_PATH, id);
  return useApiQuery(`${TICKETS_PATH}/${id}`, { placeholder });
}

function useCloseTicket<Input>(
  id: string,
  decision: 'answer' | 'release' | 'decline',
): ApiAction<Input> {
  const { t } = useTranslation();
  const queryClient = useQueryClient();
  return useApiAction({
    request: (api, input: Input) => api.post(`${TICKETS_PATH}/${id}/${decision}`, input),
    successMessage: t(`support.${decision}.done`),
    onSuccess: () => removeCachedItem(queryClient, TICKETS_PATH, id),
  });
}

export function useAnswerTicket(id: string): ApiAction<AnswerTicketInput> {
  return useCloseTicket(id, 'answer');
}

export function useReleaseCancellation(id: string): ApiAction<void> {
  return useCloseTicket(id, 'release');
}

export function useDeclineCancellation(id: string): ApiAction<ReasonBody> {
  return useCloseTicket(id, 'decline');
}
