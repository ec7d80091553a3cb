import { useIsFocused } from '@react-navigation/native';
import { useQueryClient } from '@tanstack/react-query';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import type { Profession, ShiftStatus } from '@/shared/enums';
import { getLocalDate } from '@/shared/rules/calendar';
import type { PostingValues, RateGuidance, ShiftEditValues } from '@/shared/schemas/postings';
import type {
  OfficeShift,
  OfficeShiftDetail,
  OfficeShiftListItem,
  ShiftSummary,
} from '@/shared/schemas/shifts';
import { useApiAction, type ApiAction } from './api-action';
import { updateCachedLists, useCachedListItem } from './api-cache';
import { useApiList, useApiQuery, type ApiList, type ApiQuery } from './api-query';
import { useToday } from './time';

const SUMMARY_PATH = '/shifts/summary';
const ALERT_POLL_INTERVAL_MS = 1500;

/** Refetches shortly after each response while `isAlertPending`, so that the count appears soon. */
function useAlertPolling(
  { refetch, dataUpdatedAt }: ApiQuery<unknown>,
  isAlertPending = false,
): void {
  const isFocused = useIsFocused();
  useEffect(() => {
    if (!isAlertPending || !isFocused) return;
    const timer = setTimeout(() => void refetch(), ALERT_POLL_INTERVAL_MS);
    return () => clearTimeout(timer);
  }, [isAlertPending, isFocused, refetch, dataUpdatedAt]);
}

/** A stored summary can be from an earlier day, so shifts that ended before today are omitted. */
export function useShiftSummary(): ApiQuery<ShiftSummary> {
  const today = useToday();
  const query = useApiQuery<ShiftSummary>(SUMMARY_PATH);
  if (!query.data) return query;
  const weekShifts = query.data.weekShifts.filter(({ endsAt }) => getLocalDate(endsAt) >= today);
  return { ...query, data: { ...query.data, weekShifts } };
}

export function useOfficeShifts(statuses: ShiftStatus[]): ApiList<OfficeShiftListItem> {
  const list = useApiList<OfficeShiftListItem>('/shifts', { params: { status: statuses.join() } });
  useAlertPolling(
    list,
    list.data?.some((shift) => shift.isAlertPending),
  );
  return list;
}

export function useOfficeShift(id: string): ApiQuery<OfficeShiftDetail> {
  const listItem = useCachedListItem<OfficeShift>('/shifts', id);
  const summary = useQueryClient().getQueryData<ShiftSummary>([SUMMARY_PATH]);
  const cachedShift = summary?.weekShifts.find((shift) => shift.id === id) ?? listItem;
  const query = useApiQuery<OfficeShiftDetail>(`/shifts/${id}`, {
    placeholder: cachedShift && { ...cachedShift, candidateDetails: null },
  });
  useAlertPolling(query, query.data?.isAlertPending);
  return query;
}

export function useRateGuidance(profession: Profession): ApiQuery<RateGuidance> {
  return useApiQuery('/shifts/rate-guidance', { params: { profession } });
}

export function usePostShifts(): ApiAction<PostingValues, { items: OfficeShift[] }> {
  const { t } = useTranslation();
  const queryClient = useQueryClient();
  return useApiAction({
    request: (api, values) => api.post('/shifts', values),
    successMessage: ({ items }) =>
      items[0]?.offeredTo
        ? t('offers.sentToast', { name: items[0].offeredTo.name })
        : t('shifts.toasts.posted', { count: items.length }),
    onSuccess: ({ items }) => {
      for (const shift of items) {
        queryClient.setQueryData([`/shifts/${shift.id}`], { ...shift, candidateDetails: null });
      }
    },
  });
}

/** Returns a function that stores a changed shift. A changed status removes it from its cached lists. */
export function useCacheShift(): (shift: OfficeShiftDetail) => void {
  const queryClient = useQueryClient();
  return (shift) => {
    queryClient.setQueryData([`/shifts/${shift.id}`], shift);
    updateCachedLists<OfficeShiftListItem>(queryClient, '/shifts', (items) =>
      items
        .filter((item) => item.id !== shift.id || item.status === shift.status)
        .map((item) => (item.id === shift.id ? { ...item, ...shift } : item)),
    );
  };
}

export function useEditShift(id: string): ApiAction<ShiftEditValues, OfficeShiftDetail> {
  const { t } = useTranslation();
  return useApiAction({
    request: (api, values) => api.put(`/shifts/${id}`, values),
    successMessage: t('shifts.toasts.edited'),
    onSuccess: useCacheShift(),
  });
}

export function useCancelShift(id: string): ApiAction<void, OfficeShiftDetail> {
  const { t } = useTranslation();
  return useApiAction({
    request: (api) => api.post(`/shifts/${id}/cancel`),
    successMessage: t('shifts.toasts.cancelled'),
    onSuccess: useCacheShift(),
  });
}

export function useReportNoShow(id: string): ApiAction<void, OfficeShiftDetail> {
  const { t } = useTranslation();
  return useApiAction({
    request: (api) => api.post(`/shifts/${id}/no-show`),
    successMessage: t('shifts.toasts.noShowReported'),
    onSuccess: useCacheShift(),
  });
}
